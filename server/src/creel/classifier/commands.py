import json
import math
import sys
from dataclasses import asdict
from pathlib import Path
from typing import Annotated, Any

import typer

from creel.classifier.errors import BackboneSourceError
from creel.classifier.interface import Classifier, Position
from creel.classifier.loader import load_classifier
from creel.classifier.settings import ModelSettings
from creel.errors import ApiError

commands = typer.Typer()


@commands.command()
def download_backbone() -> None:
    """Fetch the backbone from BACKBONE_SOURCE, verify it and write it to MODEL_DIRECTORY."""
    # Imported here, since the converter's onnx package would stay in every API process' memory.
    from creel.classifier.download import install_backbone

    settings = ModelSettings()
    try:
        path = install_backbone(settings.backbone_source, settings.model_directory)
    except BackboneSourceError as error:
        sys.exit(f"Cannot use BACKBONE_SOURCE: {error}")
    except OSError as error:
        sys.exit(f"Cannot write to MODEL_DIRECTORY: {error}")
    typer.echo(f"Wrote {path}")


@commands.command()
def identify_photos(
    photo_paths: Annotated[list[str], typer.Argument(metavar="PHOTO...")],
    latitude: Annotated[float | None, typer.Option("--lat", min=-90, max=90)] = None,
    longitude: Annotated[float | None, typer.Option("--lon", min=-180, max=180)] = None,
) -> None:
    """Identify each photo without an account or quota, and print one JSON line for it.

    An unreadable or invalid photo gets its line too, and makes the exit status 1.
    """
    position = parse_position(latitude, longitude)
    settings = ModelSettings()
    classifier = load_classifier(settings)
    if classifier is None:
        sys.exit(f"{settings.backbone_path} does not exist. Run `creel download-backbone` first.")
    exit_code = 0
    for photo_path in photo_paths:
        try:
            result = identify_photo(classifier, Path(photo_path), position)
        except (ApiError, OSError) as error:
            typer.echo(f"{photo_path}: {error}", err=True)
            reason = error.code if isinstance(error, ApiError) else "unreadable_file"
            result = {"status": "failed", "failureReason": reason, "matches": []}
            exit_code = 1
        typer.echo(json.dumps({"photoPath": photo_path, **result}))
    raise typer.Exit(exit_code)


def parse_position(latitude: float | None, longitude: float | None) -> Position | None:
    if latitude is None and longitude is None:
        return None
    if latitude is None or longitude is None or math.isnan(latitude + longitude):
        raise typer.BadParameter("--lat and --lon must both be numbers, or both be left out")
    return Position(latitude, longitude)


def identify_photo(classifier: Classifier, path: Path, position: Position | None) -> dict[str, Any]:
    classification = classifier.classify(path.read_bytes(), position)
    result: dict[str, Any] = {
        "status": "failed" if classification.failure_reason else "done",
        "failureReason": classification.failure_reason,
        "matches": [
            {"speciesId": match.species_id, "confidence": match.confidence}
            for match in classification.matches
        ],
    }
    if classification.likely_family:
        result["likelyFamily"] = asdict(classification.likely_family)
    return result
