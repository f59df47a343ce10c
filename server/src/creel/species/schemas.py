from typing import Annotated, Literal

from pydantic import Field

from creel.schemas import ApiModel

Colour = Annotated[str, Field(pattern=r"^#[0-9A-F]{6}$")]

MarkingKind = Literal[
    "bars",
    "wide-bars",
    "three-bars",
    "stripe",
    "stripes",
    "band",
    "blotchy-stripe",
    "spots",
    "speckles",
    "dashes",
    "mottling",
    "saddles",
    "wavy-lines",
    "tail-spot",
    "shoulder-spot",
    "flank-spot",
    "ear-flap",
    "eye-bar",
    "tail",
    "lower-fins",
    "fin-tips",
    "head",
]


class Marking(ApiModel):
    kind: MarkingKind
    colour: Colour


class IllustrationColours(ApiModel):
    back: Colour
    flank: Colour
    belly: Colour
    fins: Colour


class Illustration(ApiModel):
    shape: str
    colours: IllustrationColours
    markings: list[Marking]


class Species(ApiModel):
    id: str = Field(description="The slug of the scientific name at first release. Never changes.")
    common_name: str
    scientific_name: str
    other_names: list[str]
    family: str
    water: Literal["fresh", "salt", "both"]
    min_length_cm: int = Field(description="The lower end of what anglers typically land.")
    max_length_cm: int = Field(description="The upper end of what anglers typically land.")
    regions: list[str] = Field(description="FAO fishing areas, such as `atlantic-nw`.")
    is_popular: bool
    warning: str | None = Field(description="How to handle a venomous or dangerous species.")
    description: str
    illustration: Illustration
