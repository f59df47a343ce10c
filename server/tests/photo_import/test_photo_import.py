import csv
import zipfile

import pytest
from typer.testing import CliRunner

pytest.importorskip("dwca", reason="the optional training group is not installed")

from creel.species.library import load_species
from dev.darwin_core import write_archive
from dev.photo_server import Response, create_noise_photo
from training.__main__ import commands
from training.manifest import TrainingDataError, read_manifest
from training.photo_import.licenses import License, parse_license
from training.photo_import.names import SpeciesNameIndex

CC_BY = "http://creativecommons.org/licenses/by/4.0/"
CC_BY_NC = "http://creativecommons.org/licenses/by-nc/4.0/"
CC0 = "http://creativecommons.org/publicdomain/zero/1.0/"
PIKE = {"gbifID": "1", "scientificName": "Esox lucius Linnaeus, 1758", "license": "CC_BY_4_0"}


def run_command(archive_path, output_directory, *options):
    arguments = [archive_path, "--output-directory", output_directory, "--delay-seconds", 0]
    return CliRunner().invoke(
        commands, ["import-photos", *map(str, [*arguments, *options])], catch_exceptions=False
    )


@pytest.fixture
def create_image(photo_server):
    def create(name, **fields):
        return {
            "gbifID": "1",
            "type": "StillImage",
            "identifier": f"{photo_server.url}/{name}",
            "creator": "Photographer A",
            "license": CC_BY,
            **fields,
        }

    return create


@pytest.fixture
def import_photos(dataset_directory, tmp_path):
    """Imports an archive of `images` and `occurrences`, and returns the manifest's rows."""

    def run(images, *options, occurrences=(PIKE,)):
        descriptor_path = dataset_directory / "darwin-core" / "meta.xml"
        write_archive(tmp_path / "archive.zip", descriptor_path, occurrences, images)
        run_command(tmp_path / "archive.zip", tmp_path / "photos", *options)
        with (tmp_path / "photos" / "manifest.csv").open(encoding="utf-8", newline="") as file:
            return list(csv.DictReader(file))

    return run


def get_names(rows):
    return [row["url"].rsplit("/")[-1] for row in rows]


def test_training_reads_the_manifest(import_photos, create_image, tmp_path):
    import_photos([create_image("a")])

    [photo] = read_manifest(tmp_path / "photos" / "manifest.csv")

    assert photo.species_id == "esox-lucius"


def test_author_and_license_are_recorded(import_photos, create_image):
    [row] = import_photos([create_image("a", creator='Ø "Pike", B')])

    expected = {"author": 'Ø "Pike", B', "license": "cc-by", "license_text": CC_BY}
    assert row.items() >= expected.items()


@pytest.mark.parametrize(("text", "expected"), [("52.374", "52.4"), ("91", ""), ("nan", "")])
def test_latitude_is_rounded_or_dropped(import_photos, create_image, text, expected):
    [row] = import_photos([create_image("a")], occurrences=[PIKE | {"decimalLatitude": text}])

    assert row["latitude"] == expected


def test_default_licenses_are_cc0_and_cc_by(import_photos, create_image):
    licenses = {"by": CC_BY, "nc": CC_BY_NC, "zero": CC0, "own": "© All rights reserved", "no": ""}

    rows = import_photos([create_image(name, license=text) for name, text in licenses.items()])

    assert get_names(rows) == ["by", "zero"]


def test_license_option_replaces_the_default(import_photos, create_image):
    images = [create_image("by"), create_image("nc", license=CC_BY_NC)]

    assert get_names(import_photos(images, "--license", "cc-by-nc")) == ["nc"]


def test_cc_by_image_without_an_author_is_skipped(import_photos, create_image):
    images = [create_image("by", creator=""), create_image("zero", creator="", license=CC0)]

    assert get_names(import_photos(images)) == ["zero"]


@pytest.mark.parametrize(
    "fields",
    [{"type": "Sound", "format": "audio/mpeg"}, {"identifier": "photo.jpg"}, {"gbifID": "2"}],
)
def test_unusable_multimedia_row_is_skipped(import_photos, create_image, fields):
    assert import_photos([create_image("a", **fields)]) == []


@pytest.mark.parametrize(
    "fields",
    [
        {"scientificName": "Ardea cinerea"},
        {"basisOfRecord": "FOSSIL_SPECIMEN"},
        {"lifeStage": "Larva"},
    ],
)
def test_unusable_occurrence_is_skipped(import_photos, create_image, fields):
    assert import_photos([create_image("a")], occurrences=[PIKE | fields]) == []


def test_species_cap_limits_the_requests(import_photos, create_image, photo_server):
    import_photos([create_image(name) for name in "abc"], "--max-per-species", 2)

    assert photo_server.requested_paths == ["/a", "/b"]


def test_photographer_cap_leaves_room_for_others(import_photos, create_image):
    images = [create_image("a"), create_image("b"), create_image("c", creator="Photographer B")]

    assert get_names(import_photos(images, "--max-per-photographer", 1)) == ["a", "c"]


@pytest.mark.parametrize("response", [Response(404), Response(body=b"<html>")])
def test_unusable_download_does_not_count_towards_the_cap(
    import_photos, create_image, photo_server, response
):
    photo_server.queued_responses["/a"].append(response)

    rows = import_photos([create_image("a"), create_image("b")], "--max-per-species", 1)

    assert get_names(rows) == ["b"]


def test_repeated_url_is_imported_once(import_photos, create_image):
    assert get_names(import_photos([create_image("a"), create_image("a")])) == ["a"]


def test_same_image_at_another_url_is_dropped(import_photos, create_image, photo_server):
    photo_server.queued_responses["/copy"].append(Response(body=create_noise_photo("/a")))

    assert get_names(import_photos([create_image("a"), create_image("copy")])) == ["a"]


def test_second_run_requests_only_the_remaining_images(import_photos, create_image, photo_server):
    photo_server.queued_responses["/missing"].append(Response(404))
    images = [create_image("missing"), create_image("a"), create_image("b")]
    import_photos(images, "--max-per-species", 1)
    photo_server.requested_paths.clear()

    import_photos(images)

    assert photo_server.requested_paths == ["/b"]


def test_caps_count_the_photos_of_earlier_runs(import_photos, create_image):
    import_photos([create_image("a")])

    assert get_names(import_photos([create_image("b")], "--max-per-species", 1)) == ["a"]


def test_foreign_manifest_is_not_modified(import_photos, create_image, tmp_path):
    (tmp_path / "photos").mkdir()
    (tmp_path / "photos" / "manifest.csv").write_text("path,scientific_name\n")

    with pytest.raises(TrainingDataError, match="not written by import-photos"):
        import_photos([create_image("a")])


def test_file_that_is_not_a_zip_is_refused(tmp_path):
    (tmp_path / "archive.zip").write_text("<html>")

    with pytest.raises(TrainingDataError, match="not a complete ZIP file"):
        run_command(tmp_path / "archive.zip", tmp_path / "photos")


def test_download_without_multimedia_is_refused(tmp_path):
    with zipfile.ZipFile(tmp_path / "archive.zip", "w") as archive:
        archive.writestr("0001.csv", "gbifID\tspecies\n1\tEsox lucius\n")

    with pytest.raises(TrainingDataError, match="no multimedia extension"):
        run_command(tmp_path / "archive.zip", tmp_path / "photos")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("https://creativecommons.org/licenses/by/2.0/legalcode", License.BY),
        ("CC BY 4.0", License.BY),
        ("CC0_1_0", License.CC0),
        ("cc-by-nc-sa", License.BY_NC_SA),
        ("http://creativecommons.org/licenses/by-nd/4.0/", None),
        ("Photo by A, all rights reserved", None),
    ],
)
def test_license_is_parsed(text, expected):
    assert parse_license(text) == expected


@pytest.mark.parametrize(
    ("names", "expected_id"),
    [
        (["Abalistes stellaris (Bloch & Schneider, 1801)"], "abalistes-stellatus"),
        (["Salmo trutta fario Linnaeus, 1758"], "salmo-trutta"),
        (["Micropterus nigricans", "Micropterus salmoides"], "micropterus-nigricans"),
        (["", "Esox lucius"], "esox-lucius"),
        (["Lepomis cyanellus \N{MULTIPLICATION SIGN} macrochirus", "Lepomis cyanellus"], None),
        (["Esox Linnaeus, 1758"], None),
    ],
)
def test_record_names_map_to_a_species(names, expected_id):
    species = SpeciesNameIndex(load_species()).find_species(names)

    assert (species and species.id) == expected_id
