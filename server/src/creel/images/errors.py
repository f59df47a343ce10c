from creel.errors import ApiError


class InvalidPhotoError(ApiError):
    status_code = 422
    code = "invalid_photo"


class PhotoTooLargeError(ApiError):
    status_code = 413
    code = "photo_too_large"


PHOTO_ERRORS = (InvalidPhotoError, PhotoTooLargeError)
