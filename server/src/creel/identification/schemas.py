from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from creel.classifier.interface import FailureReason, QualityHint
from creel.schemas import ApiModel

IDEMPOTENCY_KEY_PATTERN = r"^[\x21-\x7e]{1,128}$"


class Quota(ApiModel):
    used: int
    limit: int
    window_start: datetime
    window_end: datetime


class Match(ApiModel):
    species_id: str
    confidence: float


class FamilyMatch(ApiModel):
    family: str = Field(description="A `family` of the species library, such as `Esocidae`.")
    confidence: float = Field(description="The sum over all of the family's species.")


class Identification(ApiModel):
    id: UUID
    status: Literal["done", "failed"]
    failure_reason: FailureReason | None
    matches: list[Match] = Field(description="At most 5, best first, each at 0.05 or more.")
    likely_family: FamilyMatch | None = Field(
        None, description="Set when one family is likely although no single species is."
    )
    quality_hint: QualityHint | None
    is_sample: bool = Field(description="True for the development server's canned matches.")
    quota: Quota
