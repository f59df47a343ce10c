"""Writes Darwin Core Archives with the descriptor of a real GBIF download."""

import io
import zipfile
from collections.abc import Iterable, Mapping
from pathlib import Path
from xml.etree import ElementTree

Row = Mapping[str, str]


def read_columns(descriptor_path: Path) -> dict[str, list[str]]:
    """The short term names of each data file, in column order."""
    columns_by_file = {}
    for element in ElementTree.parse(descriptor_path).getroot():
        fields = [field for field in element.findall("{*}field") if "index" in field.attrib]
        fields.sort(key=lambda field: int(field.attrib["index"]))
        file_name = element.findtext("{*}files/{*}location", "")
        columns_by_file[file_name] = [field.attrib["term"].rsplit("/")[-1] for field in fields]
    return columns_by_file


def write_archive(
    path: Path, descriptor_path: Path, occurrences: Iterable[Row], images: Iterable[Row]
) -> None:
    rows_by_file = {"occurrence.txt": occurrences, "multimedia.txt": images}
    with zipfile.ZipFile(path, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.write(descriptor_path, "meta.xml")
        for file_name, columns in read_columns(descriptor_path).items():
            with io.TextIOWrapper(archive.open(file_name, "w"), "utf-8", newline="") as file:
                file.write("\t".join(columns) + "\n")
                for row in rows_by_file.get(file_name, []):
                    file.write("\t".join([row.get(column, "") for column in columns]) + "\n")
