"""Errors that the API reports as `{code, message}`."""

from typing import ClassVar


class ApiError(Exception):
    """Base class. A subclass is named for the broken rule and sets `status_code` and `code`."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, *, retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.retry_after_seconds = retry_after_seconds
