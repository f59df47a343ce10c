from creel.errors import ApiError


class CursorAheadError(ApiError):
    status_code = 409
    code = "cursor_ahead"
