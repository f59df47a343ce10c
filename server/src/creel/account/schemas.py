from uuid import UUID

from pydantic import Field

from creel.auth.models import Units
from creel.entitlements.schemas import Entitlement
from creel.identification.schemas import Quota
from creel.schemas import ApiModel


class Account(ApiModel):
    id: UUID
    email: str | None
    units: Units | None = Field(description="Null until chosen; the phone's region then decides.")
    entitlement: Entitlement
    quota: Quota


class AccountUpdate(ApiModel):
    units: Units
