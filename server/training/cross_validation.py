"""Measures the recipe on held-out sources. Settings are chosen by these figures."""

from collections.abc import Iterator, Sequence

from creel.classifier.ranking import RankingBuilder
from creel.species.schemas import Species
from training.calibration import Coefficients
from training.folds import MIN_TRAINING_PHOTO_COUNT, Fold
from training.metrics import estimate_loss, estimate_percentage
from training.outcomes import (
    Outcome,
    Row,
    check_top,
    measure_trained_species,
    measure_untrained_species,
)


def measure_folds(
    folds: Sequence[Fold], coefficients: Coefficients, library: Sequence[Species]
) -> Iterator[Row]:
    builder = RankingBuilder(library)
    trained: list[Outcome] = []
    untrained: list[Outcome] = []
    trained_with_all_views: list[Outcome] = []
    early_stops = []
    for fold in folds:
        first = coefficients.compute_probabilities(fold, fold.first_view_similarities, library)
        final = coefficients.compute_probabilities(fold, fold.similarities, library)
        photo_counts = fold.get_training_photo_counts()
        for row, photo in enumerate(fold.photos):
            first_ranking, final_ranking = map(builder.build_ranking, (first[row], final[row]))
            outcome = Outcome(photo, first_ranking if first_ranking.is_clear() else final_ranking)
            if photo_counts[row] >= MIN_TRAINING_PHOTO_COUNT:
                trained.append(outcome)
                trained_with_all_views.append(Outcome(photo, final_ranking))
                early_stops.append(first_ranking.is_clear())
            elif photo_counts[row] == 0:
                untrained.append(outcome)

    yield from measure_trained_species(trained)
    yield from measure_untrained_species(untrained, "Species not in training")
    yield Row("Stopped after two views, %", estimate_percentage(early_stops))
    loss = estimate_loss(check_top(trained_with_all_views, 1), check_top(trained, 1))
    yield Row("Top-1 lost by stopping early, points", loss, "< 0.5")
