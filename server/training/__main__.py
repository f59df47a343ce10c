"""The commands of `python -m training`, which runs in server/."""

import os
import re
import sys
from collections.abc import Iterable
from enum import StrEnum
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.table import Table

from creel.classifier.backbone import Backbone
from creel.classifier.model import WEIGHTS_DIRECTORY, WEIGHTS_FILE_NAME, Model
from creel.classifier.settings import ModelSettings
from training.evaluate import Evaluator
from training.extraction import ArrayCache, PhotoMapper
from training.manifest import Photo, TrainingDataError, compute_digest, read_manifest, sample_photos
from training.outcomes import Row, count_confusions
from training.photo_import.command import import_photos
from training.probes import create_extractor
from training.train import check_species, train_model

DEFAULT_CACHE_DIRECTORY = Path(__file__).resolve().parents[1] / "var" / "feature-cache"
DEFAULT_THREAD_COUNT = os.cpu_count() or 1
TABLE_WIDTH = 120
CONFUSED_PAIR_COUNT = 10
TIMED_PHOTO_COUNT = 100


class Split(StrEnum):
    TRAIN = "train"
    VALIDATION = "validation"
    ALL = "all"


Manifest = Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CSV file.")]
CacheDirectory = Annotated[Path, typer.Option(help="Holds features between runs.")]
ThreadCount = Annotated[int, typer.Option(min=1)]

commands = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
commands.command("import-photos")(import_photos)


def load_backbone() -> Backbone:
    path = ModelSettings().backbone_path
    if not path.is_file():
        sys.exit(f"{path} does not exist. Run `creel download-backbone` first.")
    return Backbone(path)


def read_split(manifest: Path, split: Split) -> list[Photo]:
    photos = [photo for photo in read_manifest(manifest) if split in (Split.ALL, photo.split)]
    if not photos:
        raise TrainingDataError(f"{manifest} has no photos for --split {split}")
    return photos


def parse_pattern(text: str) -> re.Pattern[str]:
    try:
        return re.compile(text, re.IGNORECASE)
    except re.error as error:
        raise typer.BadParameter(str(error), param_hint="--license") from error


@commands.command("train")
def run_training(
    manifest: Manifest,
    split: Split = Split.ALL,
    license_pattern: Annotated[
        str,
        typer.Option("--license", help="Keep the photos whose license matches this regex."),
    ] = "",
    excluded_ids: Annotated[
        list[str] | None, typer.Option("--exclude-species", help="A species id. Repeatable.")
    ] = None,
    output_directory: Path = WEIGHTS_DIRECTORY,
    cache_directory: CacheDirectory = DEFAULT_CACHE_DIRECTORY,
    thread_count: ThreadCount = DEFAULT_THREAD_COUNT,
) -> None:
    """Train the classifier on the photos of MANIFEST."""
    pattern = parse_pattern(license_pattern)
    photos = [photo for photo in read_split(manifest, split) if pattern.search(photo.license)]
    labelled_photos = [photo for photo in photos if photo.species_id not in (excluded_ids or [])]
    check_species(labelled_photos)
    mapper = PhotoMapper(thread_count)
    extractor = create_extractor(photos, load_backbone(), mapper, ArrayCache(cache_directory))
    rows = train_model(labelled_photos, extractor, mapper, output_directory)
    Console(width=TABLE_WIDTH).print(create_table("Cross-validation over sources", rows))
    typer.echo(f"Wrote the weights to {output_directory}")


@commands.command("evaluate")
def run_evaluation(
    manifest: Manifest,
    split: Split = Split.ALL,
    weights_directory: Path = WEIGHTS_DIRECTORY,
    cache_directory: CacheDirectory = DEFAULT_CACHE_DIRECTORY,
    thread_count: ThreadCount = DEFAULT_THREAD_COUNT,
) -> None:
    """Measure a model on those photos of MANIFEST that it did not train on."""
    if not (weights_directory / WEIGHTS_FILE_NAME).is_file():
        raise typer.BadParameter(f"holds no {WEIGHTS_FILE_NAME}", param_hint="--weights-directory")
    model = Model.load(weights_directory)
    trained_digests = set(model.training_photo_digests.tolist())
    all_photos = read_split(manifest, split)
    photos = [photo for photo in all_photos if compute_digest(photo) not in trained_digests]
    if not photos:
        raise TrainingDataError("the model trained on all of them; train one with --split train")
    typer.echo(f"{len(photos)} photos; skipped {len(all_photos) - len(photos)} used in training")

    cache, mapper = ArrayCache(cache_directory), PhotoMapper(thread_count)
    evaluator = Evaluator(load_backbone(), model, cache, mapper)
    outcomes = evaluator.predict_photos(photos)
    fish_photos = [photo for photo in photos if photo.species_id]
    timing = evaluator.measure_cpu_time(sample_photos(fish_photos, TIMED_PHOTO_COUNT))
    table = create_table("Evaluation", [*evaluator.measure_rows(outcomes), timing])

    confusions = Table("Species", "Taken for", "Photos", title="Most confused pairs")
    for pair, count in count_confusions(outcomes).most_common(CONFUSED_PAIR_COUNT):
        confusions.add_row(*pair, str(count))
    Console(width=TABLE_WIDTH).print(table, confusions)


def create_table(title: str, rows: Iterable[Row]) -> Table:
    table = Table("Measurement", "Value", "95% interval", "Photos", "Target", title=title)
    for row in rows:
        table.add_row(*format_row(row))
    return table


def format_row(row: Row) -> list[str]:
    name, estimate, target = row
    if estimate is None:
        return [name, "", "", "0", target]
    value, low, high = (f"{number:.{estimate.decimal_count}f}" for number in estimate[:3])
    return [name, value, f"{low} to {high}", str(estimate.photo_count), target]


if __name__ == "__main__":
    try:
        commands()
    except TrainingDataError as error:
        sys.exit(f"Cannot use these photos: {error}")
