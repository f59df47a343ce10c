from creel.errors import ApiError


class QuotaExhaustedError(ApiError):
    status_code = 402
    code = "quota_exhausted"


class IdentificationInProgressError(ApiError):
    status_code = 409
    code = "identification_in_progress"

    def __init__(self) -> None:
        super().__init__(
            "The request with this Idempotency-Key is still running.", retry_after_seconds=2
        )


class ModelUnavailableError(ApiError):
    status_code = 503
    code = "model_unavailable"
