from typing import Literal

from pydantic import BaseModel, Field

from creel.schemas import ApiModel


class AuthorizationRequest(BaseModel):
    """The OAuth 2 parameters that expo-auth-session sends."""

    redirect_uri: str = Field(pattern=r"^creel://[A-Za-z0-9/_-]{0,64}$")
    state: str = Field(min_length=1, max_length=128)
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method: Literal["S256"]


class AppleCallback(BaseModel):
    """The form that Apple posts."""

    state: str
    code: str = ""
    id_token: str = ""
    error: str = ""


class AppleTokenRequest(ApiModel):
    code: str = Field(max_length=128)
    code_verifier: str = Field(max_length=128)
