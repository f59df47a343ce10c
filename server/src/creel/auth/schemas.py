from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from creel.schemas import ApiModel


def normalize_email(email: str) -> str:
    # In a mail header this starts an encoded word, which would decode to another address.
    if "=?" in email:
        raise ValueError("an address must not contain '=?'")
    return email.lower()


Email = Annotated[EmailStr, AfterValidator(normalize_email)]


class CodeRequest(ApiModel):
    email: Email


class CodeReceipt(ApiModel):
    resend_after_seconds: int
    expires_after_seconds: int


class VerifyRequest(ApiModel):
    email: Email
    code: str = Field(max_length=32, description="Six digits; spaces and hyphens are ignored.")
    attempt_id: str | None = Field(
        default=None,
        pattern=r"^[\x21-\x7e]{16,128}$",
        description="A random value. A request that repeats it and the code gets the same reply.",
    )


class SignIn(ApiModel):
    token: str
    user_id: UUID
    email: str | None = Field(description="Null for an Apple account without a verified address.")
    is_new_account: bool


class SessionStatus(ApiModel):
    state: Literal["active", "expired", "account_deleted"] = Field(
        description="`expired` includes a revoked session."
    )


class AuthMethods(ApiModel):
    apple: bool
