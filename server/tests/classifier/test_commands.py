import json

import pytest
from typer.testing import CliRunner

from creel.classifier.commands import commands
from creel.classifier.settings import ModelSettings


def run_command(*arguments, **environment):
    variables = {name: str(value) for name, value in environment.items()}
    return CliRunner().invoke(commands, list(map(str, arguments)), env=variables)


@pytest.fixture
def identify_photos(model_settings):
    def run(*arguments):
        directory = model_settings.model_directory
        return run_command("identify-photos", *arguments, MODEL_DIRECTORY=directory)

    return run


def parse_lines(result):
    return [json.loads(line) for line in result.stdout.splitlines()]


def test_download_backbone_writes_the_model(dataset_directory, tmp_path):
    source = dataset_directory / "backbone"

    run_command("download-backbone", BACKBONE_SOURCE=source, MODEL_DIRECTORY=tmp_path)

    assert list(tmp_path.iterdir()) == [ModelSettings(model_directory=tmp_path).backbone_path]


def test_download_backbone_names_an_unusable_source(tmp_path):
    result = run_command("download-backbone", BACKBONE_SOURCE=tmp_path, MODEL_DIRECTORY=tmp_path)

    assert result.exit_code == 1
    assert "Cannot use BACKBONE_SOURCE" in result.output


def test_identify_photos_prints_one_line_for_each_photo(identify_photos, bass_path, no_fish_path):
    bass, no_fish = parse_lines(identify_photos("--lat", 38, "--lon", -90, bass_path, no_fish_path))

    assert bass["matches"][0]["speciesId"] == "micropterus-nigricans"
    assert no_fish == {
        "photoPath": str(no_fish_path),
        "status": "failed",
        "failureReason": "no_fish",
        "matches": [],
    }


def test_identify_photos_continues_after_a_bad_file(identify_photos, bass_path, tmp_path):
    result = identify_photos(tmp_path / "missing.jpg", __file__, bass_path)

    reasons = [line["failureReason"] for line in parse_lines(result)]
    assert reasons == ["unreadable_file", "invalid_photo", None]
    assert result.exit_code == 1


@pytest.mark.parametrize(
    "options", [("--lat", 38), ("--lat", 91, "--lon", 0), ("--lat", "nan", "--lon", 0)]
)
def test_identify_photos_refuses_an_invalid_position(options):
    result = run_command("identify-photos", *options, "photo.jpg")

    assert result.exit_code == 2


def test_identify_photos_without_a_backbone_names_the_remedy(tmp_path):
    result = run_command("identify-photos", "photo.jpg", MODEL_DIRECTORY=tmp_path)

    assert "creel download-backbone" in result.output
