"""Reads the licensed photos of library species from a Darwin Core Archive.

An archive keeps occurrences and their images in separate files. They are joined in a temporary
SQLite file, so that memory use does not grow with the archive.
"""

import sqlite3
import zipfile
from collections.abc import Collection, Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from typing import NamedTuple
from xml.etree.ElementTree import ParseError

from dwca.exceptions import InvalidArchive
from dwca.files import CSVDataFile
from dwca.read import DwCAReader

from training.manifest import TrainingDataError
from training.photo_import.licenses import License, parse_license
from training.photo_import.names import SpeciesNameIndex

DWC = "http://rs.tdwg.org/dwc/terms/"
GBIF = "http://rs.gbif.org/terms/1.0/"
DUBLIN_CORE = "http://purl.org/dc/terms/"
MULTIMEDIA_ROW_TYPE = f"{GBIF}Multimedia"
OCCURRENCE_TERMS = {
    "id": "id",
    "publisher_name": f"{GBIF}verbatimScientificName",
    "scientific_name": f"{DWC}scientificName",
    "accepted_name": f"{GBIF}species",
    "latitude": f"{DWC}decimalLatitude",
    "longitude": f"{DWC}decimalLongitude",
    "observer": f"{DWC}recordedBy",
    "basis": f"{DWC}basisOfRecord",
    "life_stage": f"{DWC}lifeStage",
}
IMAGE_TERMS = {
    "occurrence_id": "coreid",
    "url": f"{DUBLIN_CORE}identifier",
    "type": f"{DUBLIN_CORE}type",
    "format": f"{DUBLIN_CORE}format",
    "license": f"{DUBLIN_CORE}license",
    "creator": f"{DUBLIN_CORE}creator",
    "rights_holder": f"{DUBLIN_CORE}rightsHolder",
}
EXCLUDED_LIFE_STAGES = {"egg", "embryo", "larva"}

SCHEMA = """
    CREATE TABLE occurrences (
        id TEXT PRIMARY KEY, scientific_name TEXT, latitude REAL, longitude REAL, observer TEXT
    );
    CREATE TABLE images (
        url TEXT PRIMARY KEY, occurrence_id TEXT, author TEXT, license TEXT, license_text TEXT
    );
    CREATE VIEW candidates AS
        SELECT url, scientific_name, latitude, longitude,
            coalesce(nullif(author, ''), observer), license, license_text
        FROM images JOIN occurrences ON occurrences.id = occurrence_id
        ORDER BY images.rowid;
"""


class Candidate(NamedTuple):
    url: str
    scientific_name: str
    latitude: float | None
    longitude: float | None
    author: str
    license: str
    # The license as the archive states it, usually a URL with its version.
    license_text: str


class CandidateTable:
    """Each URL once, in the order of the archive."""

    def __init__(self, database: sqlite3.Connection) -> None:
        self._database = database

    def __len__(self) -> int:
        return int(self._database.execute("SELECT count(*) FROM candidates").fetchone()[0])

    def __iter__(self) -> Iterator[Candidate]:
        return map(Candidate._make, self._database.execute("SELECT * FROM candidates"))


def read_rows(file: CSVDataFile, terms_by_name: dict[str, str]) -> Iterator[dict[str, str]]:
    """A term that the file lacks has an empty value."""
    available_terms = {*file.file_descriptor.terms, "id", "coreid"}
    names = [name for name, term in terms_by_name.items() if term in available_terms]
    empty_row = dict.fromkeys(terms_by_name, "")
    for values in file.iter_terms([terms_by_name[name] for name in names]):
        yield empty_row | dict(zip(names, map(str.strip, values), strict=True))


def parse_coordinate(text: str, limit: float) -> float | None:
    """Rounded to one decimal, like the position that the app sends."""
    try:
        value = float(text)
    except ValueError:
        return None
    return round(value, 1) if abs(value) <= limit else None


def read_occurrences(file: CSVDataFile, names: SpeciesNameIndex) -> Iterator[tuple[object, ...]]:
    for row in read_rows(file, OCCURRENCE_TERMS):
        if "fossil" in row["basis"].lower() or row["life_stage"].lower() in EXCLUDED_LIFE_STAGES:
            continue
        record_names = (row["publisher_name"], row["scientific_name"], row["accepted_name"])
        if species := names.find_species(record_names):
            latitude = parse_coordinate(row["latitude"], 90)
            longitude = parse_coordinate(row["longitude"], 180)
            yield row["id"], species.scientific_name, latitude, longitude, row["observer"]


def read_images(file: CSVDataFile, licenses: Collection[License]) -> Iterator[tuple[object, ...]]:
    """An image's own license counts; its occurrence's license covers only the data."""
    for row in read_rows(file, IMAGE_TERMS):
        is_image = row["type"].endswith("StillImage") or row["format"].startswith("image/")
        is_web_url = row["url"].lower().startswith(("http://", "https://"))
        image_license = parse_license(row["license"])
        if is_image and is_web_url and image_license in licenses:
            author = row["creator"] or row["rights_holder"]
            yield row["url"], row["occurrence_id"], author, image_license, row["license"]


def find_multimedia_file(reader: DwCAReader) -> CSVDataFile:
    for file in reader.extension_files:
        if file.file_descriptor.type == MULTIMEDIA_ROW_TYPE:
            return file
    raise InvalidArchive("it has no multimedia extension")


@contextmanager
def open_candidates(
    archive_path: Path, names: SpeciesNameIndex, licenses: Collection[License]
) -> Iterator[CandidateTable]:
    """`archive_path` is a ZIP file, or the directory that it was extracted to."""
    if not (archive_path.is_dir() or zipfile.is_zipfile(archive_path)):
        raise TrainingDataError(f"{archive_path} is not a complete ZIP file")
    # An empty file name gives a database on disk that is deleted when it is closed.
    with closing(sqlite3.connect("")) as database:
        database.executescript(SCHEMA)
        try:
            with DwCAReader(str(archive_path), ["verbatim.txt"], skip_metadata=True) as reader:
                images = read_images(find_multimedia_file(reader), licenses)
                occurrences = read_occurrences(reader.core_file, names)
                database.executemany("INSERT OR IGNORE INTO images VALUES (?,?,?,?,?)", images)
                database.executemany(
                    "INSERT OR IGNORE INTO occurrences VALUES (?,?,?,?,?)", occurrences
                )
        except (InvalidArchive, ParseError, FileNotFoundError) as error:
            raise TrainingDataError(
                f"{archive_path} is not a Darwin Core Archive with images: {error}"
            ) from error
        yield CandidateTable(database)
