from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

from creel.videos.schemas import VideoTag
from dev.sample_videos.tackle_scenes import (
    draw_bass_field_marks,
    draw_carolina_rig,
    draw_clinch_knot,
)
from dev.sample_videos.water_scenes import draw_float_fishing, draw_jig_retrieve, draw_pike_catch

SAMPLE_DIRECTORY = Path(__file__).parent


@dataclass(frozen=True)
class SampleClip:
    title: str
    tag: VideoTag
    draw_frame: Callable[[float], str]
    duration_s: int
    thumbnail_at_s: float

    @property
    def path(self) -> Path:
        return SAMPLE_DIRECTORY / "clips" / f"{self.draw_frame.__name__.removeprefix('draw_')}.mp4"


# Newest first.
SAMPLE_CLIPS = (
    SampleClip("Hop a jig for autumn perch", VideoTag.TECHNIQUE, draw_jig_retrieve, 12, 7.5),
    SampleClip("Tie the improved clinch knot", VideoTag.RIG, draw_clinch_knot, 15, 8.4),
    SampleClip("An 86 cm pike at the weed edge", VideoTag.CATCH, draw_pike_catch, 13, 4.8),
    SampleClip("Three ways to know a largemouth", VideoTag.SPECIES, draw_bass_field_marks, 11, 9),
    SampleClip("Read your float for bluegill", VideoTag.TECHNIQUE, draw_float_fishing, 11, 5.2),
    SampleClip("The Carolina rig, piece by piece", VideoTag.RIG, draw_carolina_rig, 12, 9),
)
