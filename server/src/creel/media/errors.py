from creel.errors import ApiError


class PhotoLimitReachedError(ApiError):
    status_code = 403
    code = "photo_limit_reached"


class PhotoExistsError(ApiError):
    status_code = 409
    code = "photo_exists"
