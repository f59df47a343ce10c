from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from creel.schemas import ApiModel

Email = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(ApiModel):
    email: Email


class CodeReceipt(ApiModel):
    resend_after_seconds: int
    expires_after_seconds: int


class VerifyRequest(ApiModel):
    email: Email
    code: str = Field(max_length=32, description="Six digits; spaces and hyphens are ignored.")


class SignIn(ApiModel):
    token: str
    user_id: UUID
    email: str | None = Field(description="Null for an Apple account without a verified address.")
    is_new_account: bool


class AuthMethods(ApiModel):
    apple: bool
