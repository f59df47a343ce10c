from datetime import datetime, timedelta


class FakeClock:
    """A clock that changes only through `time` and `advance`."""

    def __init__(self, time: datetime) -> None:
        self.time = time

    def now(self) -> datetime:
        return self.time

    def advance(self, **duration: float) -> None:
        """`duration` takes the keyword arguments of `timedelta`."""
        self.time += timedelta(**duration)
