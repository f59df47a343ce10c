from creel.errors import ApiError


class QuotaExhaustedError(ApiError):
    status_code = 402
    code = "quota_exhausted"


class IdentificationInProgressError(ApiError):
    status_code = 409
    code = "identification_in_progress"


class ModelUnavailableError(ApiError):
    status_code = 503
    code = "model_unavailable"
