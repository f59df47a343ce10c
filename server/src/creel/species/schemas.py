from typing import Annotated, Literal, NamedTuple

from pydantic import Field, computed_field

from creel.schemas import ApiModel

Color = Annotated[str, Field(pattern=r"^#[0-9A-F]{6}$")]


class Marking(ApiModel):
    kind: str = Field(description="A pattern that the app can draw, such as `bars`.")
    color: Color = Field(alias="colour")


class IllustrationColors(ApiModel):
    back: Color
    flank: Color
    belly: Color
    fins: Color


class Illustration(ApiModel):
    shape: str
    colors: IllustrationColors = Field(alias="colours")
    markings: list[Marking]


class Danger(ApiModel):
    kind: Literal["venom", "toxin", "ciguatera", "bite", "injury"]
    text: str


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
    danger: Danger | None = Field(
        description="A risk of envenomation, poisoning or serious injury."
    )
    handling_tip: str | None = Field(description="How to avoid a minor cut or puncture.")
    description: str
    illustration: Illustration

    @computed_field(description="`danger.text` and `handlingTip`, joined.")  # type: ignore[prop-decorator]
    @property
    def warning(self) -> str | None:
        sentences = [self.danger.text if self.danger else None, self.handling_tip]
        return " ".join(filter(None, sentences)) or None


class Box(NamedTuple):
    """Degrees. `east` exceeds 180 in a box that crosses the antimeridian."""

    south: float
    north: float
    west: float
    east: float
