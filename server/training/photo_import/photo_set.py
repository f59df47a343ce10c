"""The output directory of an import: photos, their manifest, and the URLs that were rejected.

Each row is appended when its photo is complete, so a run continues where the last one stopped.
"""

import csv
import hashlib
from collections import Counter
from collections.abc import Iterator, Mapping
from pathlib import Path

from training.manifest import TrainingDataError, create_slug
from training.photo_import.archive import Candidate

MANIFEST_COLUMNS = [
    "path",
    "scientific_name",
    "split",
    "subset",
    "source",
    "latitude",
    "longitude",
    "license",
    "license_text",
    "author",
    "url",
]
REJECTED_COLUMNS = ["url", "reason"]
# One photographer in this many goes to the validation split, with all of their photos.
VALIDATION_INTERVAL = 10


def load_rows(path: Path, columns: list[str]) -> Iterator[dict[str, str]]:
    """Creates the file if there is none."""
    if not path.exists():
        path.write_text(",".join(columns) + "\n")
    with path.open(encoding="utf-8-sig", newline="") as file:
        reader = csv.DictReader(file, restval="")
        if reader.fieldnames != columns:
            raise TrainingDataError(f"{path} exists and was not written by import-photos")
        yield from reader


def append_row(path: Path, columns: list[str], row: Mapping[str, object]) -> None:
    with path.open("a", encoding="utf-8", newline="") as file:
        csv.DictWriter(file, columns, lineterminator="\n").writerow(row)


def get_source(candidate: Candidate) -> str:
    return " ".join(candidate.author.casefold().split()) or "unknown"


def choose_split(source: str) -> str:
    source_hash = int.from_bytes(hashlib.sha256(source.encode()).digest())
    return "validation" if source_hash % VALIDATION_INTERVAL == 0 else "train"


def get_file_name(jpeg: bytes) -> str:
    return f"{hashlib.sha256(jpeg).hexdigest()[:16]}.jpg"


class PhotoSet:
    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self.manifest_path = directory / "manifest.csv"
        self.rejected_path = directory / "rejected.csv"
        self.counts_by_species: Counter[str] = Counter()
        self.counts_by_species_and_source: Counter[tuple[str, str]] = Counter()
        self.processed_urls: set[str] = set()
        self._file_names: set[str] = set()
        for row in load_rows(self.manifest_path, MANIFEST_COLUMNS):
            self._index_photo(row["url"], row["path"], row["scientific_name"], row["source"])
        self.processed_urls |= {
            row["url"] for row in load_rows(self.rejected_path, REJECTED_COLUMNS)
        }

    def _index_photo(self, url: str, path: str, scientific_name: str, source: str) -> None:
        self.processed_urls.add(url)
        self._file_names.add(Path(path).name)
        self.counts_by_species[scientific_name] += 1
        self.counts_by_species_and_source[scientific_name, source] += 1

    def has_photo(self, jpeg: bytes) -> bool:
        return get_file_name(jpeg) in self._file_names

    def add_photo(self, candidate: Candidate, jpeg: bytes) -> None:
        relative_path = f"images/{create_slug(candidate.scientific_name)}/{get_file_name(jpeg)}"
        path = self.manifest_path.parent / relative_path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(jpeg)
        source = get_source(candidate)
        row = candidate._asdict() | {
            "path": relative_path,
            "split": choose_split(source),
            "subset": "world",
            "source": source,
        }
        append_row(self.manifest_path, MANIFEST_COLUMNS, row)
        self._index_photo(candidate.url, relative_path, candidate.scientific_name, source)

    def reject_url(self, url: str, reason: str) -> None:
        append_row(self.rejected_path, REJECTED_COLUMNS, {"url": url, "reason": reason})
        self.processed_urls.add(url)
