from datetime import datetime
from typing import Literal

from pydantic import Field

from creel.entitlements.models import Plan
from creel.schemas import ApiModel


class Entitlement(ApiModel):
    status: Literal["free", "trial", "premium", "expired"]
    plan: Literal[Plan, "none"] = Field(description="The last plan, also when it has expired.")
    period_start: datetime | None
    period_end: datetime | None
    will_renew: bool
    is_trial_available: bool


class ReceiptRequest(ApiModel):
    receipt: str = Field(min_length=1, max_length=32_768)
