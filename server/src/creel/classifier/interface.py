"""The contract between the identification route and a classifier."""

from dataclasses import dataclass
from typing import Literal, Protocol

FailureReason = Literal["no_fish", "no_match"]
QualityHint = Literal["blurred", "dark"]


@dataclass(frozen=True)
class Position:
    latitude: float
    longitude: float


@dataclass(frozen=True)
class Match:
    species_id: str
    confidence: float


@dataclass(frozen=True)
class FamilyMatch:
    family: str
    confidence: float


@dataclass(frozen=True)
class Classification:
    """`matches` is sorted by confidence, and empty exactly when `failure_reason` is set."""

    matches: list[Match]
    failure_reason: FailureReason | None = None
    quality_hint: QualityHint | None = None
    # Set when one family is likely although no single species is.
    likely_family: FamilyMatch | None = None


class Classifier(Protocol):
    @property
    def is_sample(self) -> bool:
        """True when the matches are canned and do not depend on the fish in the photo."""

    def classify(self, photo: bytes, position: Position | None) -> Classification:
        """Blocks for the inference and is thread-safe. Raises ApiError for an invalid `photo`."""
