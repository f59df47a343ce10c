"""Estimates with 95% intervals. Photos are treated as independent."""

from collections.abc import Callable, Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from scipy import stats

BIN_COUNT = 10
RESAMPLE_COUNT = 2000

Values = NDArray[np.float64]


class Estimate(NamedTuple):
    value: float
    low: float
    high: float
    photo_count: int
    decimal_count: int = 1


def estimate_percentage(outcomes: Sequence[bool]) -> Estimate | None:
    """With the Wilson interval. Like the other estimates, None without photos."""
    if not outcomes:
        return None
    test = stats.binomtest(sum(outcomes), len(outcomes))
    low, high = test.proportion_ci(method="wilson")
    return Estimate(100 * test.statistic, 100 * low, 100 * high, len(outcomes))


def estimate_loss(before: Sequence[bool], after: Sequence[bool]) -> Estimate | None:
    """The percentage points lost between paired outcomes."""
    rows = np.column_stack([before, after]).astype(float)
    return bootstrap_rows(rows, lambda sample: float(100 * np.mean(sample[:, 0] - sample[:, 1])))


def estimate_mean(values: Sequence[float]) -> Estimate | None:
    return bootstrap_rows(np.array(values), lambda sample: float(sample.mean()), decimal_count=2)


def estimate_calibration_error(
    confidences: Sequence[float], outcomes: Sequence[bool]
) -> Estimate | None:
    """The expected calibration error, over BIN_COUNT bins of equal width."""

    def compute_error(sample: Values) -> float:
        bins = np.minimum(sample[:, 0] * BIN_COUNT, BIN_COUNT - 1).astype(int)
        return float(np.abs(np.bincount(bins, sample[:, 0] - sample[:, 1])).sum() / len(sample))

    return bootstrap_rows(np.column_stack([confidences, outcomes]), compute_error, decimal_count=3)


def bootstrap_rows(
    rows: Values, compute_statistic: Callable[[Values], float], decimal_count: int = 1
) -> Estimate | None:
    if not len(rows):
        return None
    random = np.random.default_rng(0)
    resampled = [compute_statistic(random.choice(rows, len(rows))) for _ in range(RESAMPLE_COUNT)]
    low, high = np.percentile(resampled, [2.5, 97.5])
    return Estimate(compute_statistic(rows), low, high, len(rows), decimal_count)
