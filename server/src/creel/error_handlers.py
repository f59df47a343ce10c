"""Turns every exception into a `{code, message}` response."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from creel.errors import (
    ApiError,
    BodyTooLargeError,
    DatabaseUnavailableError,
    InternalError,
    InvalidRequestError,
    MalformedRequestError,
    RangeNotSatisfiableError,
)

logger = logging.getLogger(__name__)

CODES_BY_STATUS = {
    error.status_code: error.code
    for error in (MalformedRequestError, BodyTooLargeError, RangeNotSatisfiableError)
}


def create_error_response(error: ApiError) -> JSONResponse:
    response = JSONResponse({"code": error.code, "message": error.message}, error.status_code)
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first = error.errors()[0]
        location = ".".join(str(part) for part in first["loc"])
        return create_error_response(InvalidRequestError(f"{location}: {first['msg']}"))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_STATUS.get(error.status_code, HTTPStatus(error.status_code).name.lower())
        return JSONResponse(
            {"code": code, "message": error.detail}, error.status_code, error.headers
        )

    @app.exception_handler(ClientDisconnect)
    async def handle_client_disconnect(request: Request, error: ClientDisconnect) -> JSONResponse:
        return create_error_response(MalformedRequestError("The request body ended early."))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.warning("Database unavailable: %s", str(error).splitlines()[0])
        return create_error_response(
            DatabaseUnavailableError("The database is unavailable.", retry_after_seconds=5)
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return create_error_response(InternalError("The request failed on the server."))
