"""Write the UTC offsets of every IANA time zone to assets/data/timeZones.json."""

import json
import zoneinfo
from datetime import UTC, datetime, timedelta
from pathlib import Path

import tzdata

OUTPUT_PATH = Path(__file__).parents[2] / "assets/data/timeZones.json"
FIRST_MINUTE = int(datetime(2000, 1, 1, tzinfo=UTC).timestamp()) // 60
LAST_MINUTE = int(datetime(2040, 1, 1, tzinfo=UTC).timestamp()) // 60
# Shorter than the shortest interval between two transitions of one zone.
SCAN_STEP_MINUTES = 24 * 60


def get_offset_minutes(zone: zoneinfo.ZoneInfo, epoch_minute: int) -> int:
    offset = datetime.fromtimestamp(epoch_minute * 60, zone).utcoffset()
    assert offset is not None
    return offset // timedelta(minutes=1)


def find_transition_minute(zone: zoneinfo.ZoneInfo, before: int, after: int) -> int:
    """Return the first epoch minute in (before, after] that has the offset of `after`."""
    old_offset = get_offset_minutes(zone, before)
    while after - before > 1:
        middle = (before + after) // 2
        if get_offset_minutes(zone, middle) == old_offset:
            before = middle
        else:
            after = middle
    return after


def build_history(zone: zoneinfo.ZoneInfo) -> tuple[int, ...]:
    """Return (offset, transition epoch minute, offset, ...)."""
    history = [get_offset_minutes(zone, FIRST_MINUTE)]
    for minute in range(FIRST_MINUTE, LAST_MINUTE, SCAN_STEP_MINUTES):
        next_minute = minute + SCAN_STEP_MINUTES
        offset = get_offset_minutes(zone, next_minute)
        if offset != history[-1]:
            history += [find_transition_minute(zone, minute, next_minute), offset]
    return tuple(history)


def main() -> None:
    # An empty search path selects the pinned tzdata package over the system's database.
    zoneinfo.reset_tzpath([])
    history_indices: dict[tuple[int, ...], int] = {}
    zones = {}
    for name in sorted(zoneinfo.available_timezones()):
        history = build_history(zoneinfo.ZoneInfo(name))
        zones[name] = history_indices.setdefault(history, len(history_indices))
    table = {"version": tzdata.IANA_VERSION, "zones": zones, "histories": list(history_indices)}
    OUTPUT_PATH.write_text(json.dumps(table, separators=(",", ":")) + "\n")
    print(f"{OUTPUT_PATH.name}: {len(zones)} zones, IANA {tzdata.IANA_VERSION}")


if __name__ == "__main__":
    main()
