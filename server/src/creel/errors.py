"""Errors that the API reports as `{code, message}`."""

from collections import defaultdict
from typing import Any, ClassVar

from pydantic import BaseModel


class ApiError(Exception):
    """Base class. A subclass is named for the broken rule and sets `status_code` and `code`."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, *, retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.retry_after_seconds = retry_after_seconds


class MalformedRequestError(ApiError):
    status_code = 400
    code = "malformed_request"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class RequestTimeoutError(ApiError):
    status_code = 408
    code = "request_timeout"


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"


class RangeNotSatisfiableError(ApiError):
    status_code = 416
    code = "range_not_satisfiable"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"


class ServerBusyError(ApiError):
    status_code = 503
    code = "server_busy"

    RETRY_AFTER_SECONDS = 5

    def __init__(self, message: str) -> None:
        super().__init__(message, retry_after_seconds=self.RETRY_AFTER_SECONDS)


class StorageUnavailableError(ApiError):
    status_code = 503
    code = "storage_unavailable"


COMMON_ERRORS: tuple[type[ApiError], ...] = (
    MalformedRequestError,
    RequestTimeoutError,
    BodyTooLargeError,
    InvalidRequestError,
    DatabaseUnavailableError,
    StorageUnavailableError,
    ServerBusyError,
)


class ErrorBody(BaseModel):
    code: str
    message: str


def document_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """The `responses` argument of a route that raises `error_types` beside the common errors."""
    codes_by_status: dict[int, list[str]] = defaultdict(list)
    for error_type in dict.fromkeys((*error_types, *COMMON_ERRORS)):
        codes_by_status[error_type.status_code].append(f"`{error_type.code}`")
    return {
        status_code: {"model": ErrorBody, "description": ", ".join(codes)}
        for status_code, codes in sorted(codes_by_status.items())
    }
