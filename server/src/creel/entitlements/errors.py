from creel.errors import ApiError


class ReceiptInvalidError(ApiError):
    status_code = 422
    code = "receipt_invalid"


class ReceiptInUseError(ApiError):
    status_code = 409
    code = "receipt_in_use"


class TrialUsedError(ApiError):
    status_code = 409
    code = "trial_used"
