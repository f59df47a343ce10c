"""What the classifier answered for labelled photos, and the table rows that summarize it."""

from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import NamedTuple

from creel.classifier.interface import Classification
from creel.classifier.ranking import LIKELY_CONFIDENCE, Ranking
from creel.species.library import load_species
from training.manifest import Photo
from training.metrics import Estimate, estimate_calibration_error, estimate_percentage


class Row(NamedTuple):
    name: str
    estimate: Estimate | None
    target: str = ""


@dataclass(frozen=True)
class Outcome:
    photo: Photo
    # None when the detector found no fish, which is a miss for a photo of one.
    ranking: Ranking | None

    def get_classification(self) -> Classification:
        return self.ranking.create_classification() if self.ranking else Classification([])

    def get_top_confidence(self) -> float:
        return self.ranking.candidates[0].confidence if self.ranking else 0

    def is_in_top(self, count: int) -> bool:
        """Before the confidence cut."""
        candidates = self.ranking.candidates[:count] if self.ranking else []
        return any(match.species_id == self.photo.species_id for match in candidates)

    def is_listed(self) -> bool:
        matches = self.get_classification().matches
        return any(match.species_id == self.photo.species_id for match in matches)

    def is_confidently_wrong(self) -> bool:
        return self.get_top_confidence() >= LIKELY_CONFIDENCE and not self.is_in_top(1)


def select_subset(outcomes: Sequence[Outcome], subset: str) -> list[Outcome]:
    return [outcome for outcome in outcomes if outcome.photo.subset == subset]


def check_top(outcomes: Sequence[Outcome], count: int) -> list[bool]:
    return [outcome.is_in_top(count) for outcome in outcomes]


def estimate_listed(outcomes: Sequence[Outcome]) -> Estimate | None:
    return estimate_percentage([outcome.is_listed() for outcome in outcomes])


def measure_trained_species(outcomes: Sequence[Outcome]) -> Iterator[Row]:
    """`outcomes` are for species that have training photos."""
    angler, world = select_subset(outcomes, "angler"), select_subset(outcomes, "world")
    yield Row("angler: top-1, %", estimate_percentage(check_top(angler, 1)), "≥ 72")
    yield Row("angler: top-5, %", estimate_percentage(check_top(angler, 5)))
    yield Row("angler: in the list, %", estimate_listed(angler), "≥ 89")
    yield Row("world: top-1, %", estimate_percentage(check_top(world, 1)), "≥ 57")
    yield Row("world: top-5, %", estimate_percentage(check_top(world, 5)))
    confidences = [outcome.get_top_confidence() for outcome in angler]
    error = estimate_calibration_error(confidences, check_top(angler, 1))
    yield Row("angler: expected calibration error", error, "≤ 0.08")

    families_by_id = {species.id: species.family for species in load_species()}
    family_hits = [
        family_match.family == families_by_id[outcome.photo.species_id]
        for outcome in outcomes
        if (family_match := outcome.get_classification().likely_family)
    ]
    yield Row("Family right where it is shown, %", estimate_percentage(family_hits), "≥ 95")


def measure_untrained_species(outcomes: Sequence[Outcome], label: str) -> Iterator[Row]:
    """`outcomes` are for species without training photos."""
    yield Row(f"{label}: in the list, %", estimate_listed(outcomes), "≥ 40")
    wrong = estimate_percentage([outcome.is_confidently_wrong() for outcome in outcomes])
    yield Row(f"{label}: a wrong species scores ≥ 0.8, %", wrong, "≤ 8")


def count_confusions(outcomes: Sequence[Outcome]) -> Counter[tuple[str, str]]:
    """Counts pairs of the right species and the wrong top match."""
    return Counter(
        (outcome.photo.species_id, outcome.ranking.candidates[0].species_id)
        for outcome in outcomes
        if outcome.photo.species_id and outcome.ranking and not outcome.is_in_top(1)
    )
