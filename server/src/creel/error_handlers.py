"""Turns every exception into a `{code, message}` response."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from creel.database import DATABASE_ERRORS
from creel.errors import (
    ApiError,
    BodyTooLargeError,
    DatabaseUnavailableError,
    InternalError,
    InvalidRequestError,
    MalformedRequestError,
    RangeNotSatisfiableError,
    ServerBusyError,
)

logger = logging.getLogger(__name__)

CODES_BY_STATUS = {
    error.status_code: error.code
    for error in (
        MalformedRequestError,
        BodyTooLargeError,
        RangeNotSatisfiableError,
        ServerBusyError,
    )
}


def create_error_response(error: ApiError) -> JSONResponse:
    response = JSONResponse({"code": error.code, "message": error.message}, error.status_code)
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    return create_error_response(error)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    first_error = error.errors()[0]
    location = ".".join(str(part) for part in first_error["loc"])
    return create_error_response(InvalidRequestError(f"{location}: {first_error['msg']}"))


async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    code = CODES_BY_STATUS.get(error.status_code, HTTPStatus(error.status_code).name.lower())
    return JSONResponse({"code": code, "message": error.detail}, error.status_code, error.headers)


async def handle_client_disconnect(request: Request, error: ClientDisconnect) -> JSONResponse:
    return create_error_response(MalformedRequestError("The request body ended early."))


async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
    logger.warning("Database unavailable: %s", str(error).splitlines()[0])
    return create_error_response(
        DatabaseUnavailableError("The database is unavailable.", retry_after_seconds=5)
    )


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    return create_error_response(InternalError("The request failed on the server."))


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(ClientDisconnect)(handle_client_disconnect)
    for error_type in DATABASE_ERRORS:
        app.exception_handler(error_type)(handle_database_error)
    app.exception_handler(Exception)(handle_unexpected_error)
