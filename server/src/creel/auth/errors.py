from creel.errors import ApiError


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class CodeWrongError(ApiError):
    status_code = 400
    code = "code_wrong"


class CodeExpiredError(ApiError):
    status_code = 400
    code = "code_expired"


class CodeUsedError(ApiError):
    status_code = 400
    code = "code_used"


class TooManyAttemptsError(ApiError):
    status_code = 429
    code = "too_many_attempts"


class EmailRefusedError(ApiError):
    status_code = 422
    code = "email_refused"


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"


class AppleNotConfiguredError(ApiError):
    status_code = 404
    code = "apple_not_configured"


class AppleSignInFailedError(ApiError):
    status_code = 400
    code = "apple_sign_in_failed"
