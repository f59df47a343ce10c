import csv
import json
from pathlib import Path

import pytest
from typer.testing import CliRunner

pytest.importorskip("sklearn", reason="the optional training group is not installed")

from creel.classifier.model import Model
from training.__main__ import commands
from training.folds import split_sources
from training.manifest import Photo, TrainingDataError, read_manifest
from training.metrics import estimate_calibration_error, estimate_loss, estimate_percentage
from training.train import check_species

SPECIES_NAMES = ["Esox lucius", "Lepomis macrochirus"]


def write_manifest(directory, text):
    (directory / "a.jpg").touch()
    (directory / "manifest.csv").write_text(text)
    return directory / "manifest.csv"


@pytest.fixture(scope="module")
def run_command(model_settings, images_directory, tmp_path_factory):
    """Runs a command on a manifest with four training sources and one validation photo a class."""
    directory = tmp_path_factory.mktemp("training")
    rows = [["path", "scientific_name", "split", "source", "license"]]
    for name in [*SPECIES_NAMES, ""]:
        paths = sorted((images_directory / (name.lower().replace(" ", "-") or "no-fish")).iterdir())
        rows += [[paths[index], name, "train", f"source {index}", "CC BY"] for index in range(4)]
        rows.append([paths[4], name, "validation", "source 4", "CC BY"])
    rows.append([min((images_directory / "gadus-morhua").iterdir()), "Gadus morhua", "train"])
    with (directory / "manifest.csv").open("w", newline="") as file:
        csv.writer(file).writerows(rows)

    def run(command, *options):
        arguments = [command, directory / "manifest.csv", "--cache-directory", directory, *options]
        environment = {"MODEL_DIRECTORY": str(model_settings.model_directory)}
        return CliRunner().invoke(
            commands, list(map(str, arguments)), env=environment, catch_exceptions=False
        )

    return run


@pytest.fixture(scope="module")
def weights_directory(run_command, tmp_path_factory):
    directory = tmp_path_factory.mktemp("weights")
    run_command("train", "--split", "train", "--license", "^cc", "--output-directory", directory)
    return directory


def test_training_keeps_only_the_photos_with_a_matching_license(weights_directory):
    species_ids = Model.load(weights_directory).species_ids.tolist()

    assert species_ids == ["esox-lucius", "lepomis-macrochirus"]


def test_training_writes_look_alikes_for_every_species(weights_directory):
    look_alikes = json.loads((weights_directory / "look_alikes.json").read_text())

    assert list(look_alikes) == ["esox-lucius", "lepomis-macrochirus"]


def test_evaluation_skips_the_photos_that_the_model_trained_on(run_command, weights_directory):
    result = run_command("evaluate", "--weights-directory", weights_directory)

    assert "4 photos; skipped 12 used in training" in result.stdout


def test_manifest_accepts_a_byte_order_mark_spaces_and_any_case(tmp_path):
    manifest = write_manifest(tmp_path, "\ufeffpath,scientific_name\n a.jpg , ESOX  Lucius \n")

    assert [photo.species_id for photo in read_manifest(manifest)] == ["esox-lucius"]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("file,name\na.jpg,Esox lucius\n", "needs the columns"),
        ("path,scientific_name\nb.jpg,Esox lucius\n", "line 2: .*b.jpg does not exist"),
        ("path,scientific_name,latitude\na.jpg,Esox lucius,91\n", "line 2: latitude"),
    ],
)
def test_invalid_manifest_names_the_cause(tmp_path, text, expected_message):
    with pytest.raises(TrainingDataError, match=expected_message):
        read_manifest(write_manifest(tmp_path, text))


def test_species_outside_the_library_is_named():
    photos = [Photo(path=Path("a.jpg"), scientific_name="Esox imaginarius")]

    with pytest.raises(TrainingDataError, match="esox-imaginarius"):
        check_species(photos)


def test_each_fold_holds_out_whole_sources():
    folds = split_sources(["a", "b", "c", "d"] * 2)

    assert all(list(is_held_out[:4]) == list(is_held_out[4:]) for is_held_out in folds)


def test_dominant_source_is_never_held_out():
    folds = split_sources(["a", "b", "large", "large", "large"])

    assert not any(is_held_out[2:].any() for is_held_out in folds)


def test_single_source_is_refused():
    with pytest.raises(TrainingDataError, match="source column"):
        split_sources(["a"] * 5)


def test_percentage_has_the_wilson_interval():
    estimate = estimate_percentage([True] * 8 + [False] * 2)

    assert estimate[:3] == pytest.approx((80, 49.0, 94.3), abs=0.05)


def test_loss_is_the_drop_in_points():
    assert estimate_loss([True, True, True, False], [True, False, False, False]).value == 50


def test_calibration_error_weighs_each_bin_by_its_photos():
    estimate = estimate_calibration_error([0.25] * 3 + [1], [False] * 3 + [True])

    assert estimate.value == pytest.approx(0.75 * 0.25)
