"""Valid sync records and photos for tests and benchmarks. Keyword arguments replace fields."""

from io import BytesIO
from typing import Any
from uuid import uuid4

from PIL import Image

JsonObject = dict[str, Any]

UPDATED_AT = "2026-06-15T10:00:00.000Z"


def build_catch(**fields: Any) -> JsonObject:
    return {
        "id": str(uuid4()),
        "speciesId": "esox-lucius",
        "speciesText": None,
        "photoKey": None,
        "lengthCm": 72.5,
        "weightKg": 3.4,
        "bait": "spoon",
        "lat": 52.37,
        "lon": 4.9,
        "caughtAt": "2026-06-15T06:00:00.000Z",
        "timeZone": "Europe/Amsterdam",
        "notes": "Took it on the drop beside the reeds.",
        "privacy": "hidden",
        "approximateLat": None,
        "approximateLon": None,
        "disposition": None,
        "updatedAt": UPDATED_AT,
        "fieldUpdatedAt": {},
        **fields,
    }


def build_snapshot(catch: JsonObject, **fields: Any) -> JsonObject:
    """A pending snapshot for the time and position of `catch`."""
    weather_fields = ["tempC", "pressureMb", "pressureTrend", "windKph", "windDir", "cloudPct"]
    return {
        "catchId": catch["id"],
        "caughtAt": catch["caughtAt"],
        "lat": catch["lat"],
        "lon": catch["lon"],
        "status": "pending",
        **dict.fromkeys([*weather_fields, "tideState", "fetchedAt", "staleValues"]),
        **fields,
    }


def build_waypoint(**fields: Any) -> JsonObject:
    return {
        "id": str(uuid4()),
        "name": "Reed bay",
        "note": "",
        "lat": 52.4,
        "lon": 4.8,
        "createdAt": UPDATED_AT,
        "updatedAt": UPDATED_AT,
        "fieldUpdatedAt": {},
        **fields,
    }


def build_change(record: JsonObject, time_of_day: str, **fields: Any) -> JsonObject:
    """An edit of only `fields`, made at `time_of_day` (hh:mm) on the day of UPDATED_AT."""
    return {"id": record["id"], "updatedAt": format_time(time_of_day), **fields}


def format_time(time_of_day: str) -> str:
    return f"2026-06-15T{time_of_day}:00.000Z"


def build_tombstone(record: JsonObject, **fields: Any) -> JsonObject:
    kind = "catch" if "caughtAt" in record else "waypoint"
    return {"kind": kind, "id": record["id"], "updatedAt": record["updatedAt"], **fields}


def create_photo_key() -> str:
    return f"{uuid4()}.jpg"


def create_photo(size: tuple[int, int] = (64, 48), **save_options: Any) -> bytes:
    """A JPEG, unless `save_options` names another format."""
    output = BytesIO()
    image = Image.effect_mandelbrot(size, (-2, -1.2, 1, 1.2), 40).convert("RGB")
    image.save(output, **{"format": "JPEG", "quality": 80, **save_options})
    return output.getvalue()
