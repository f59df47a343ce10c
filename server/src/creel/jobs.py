from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from creel.services import Services


@dataclass(frozen=True)
class Job:
    """An idempotent sweep. It runs when the worker starts and then every `interval`."""

    run: Callable[[Services], None]
    interval: timedelta
