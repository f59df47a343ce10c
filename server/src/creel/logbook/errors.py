from creel.errors import ApiError


class CursorUnknownError(ApiError):
    status_code = 409
    code = "cursor_unknown"
