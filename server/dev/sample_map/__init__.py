"""The sample map: north-west Perth, from the Protomaps basemap.

perth.pmtiles is © OpenStreetMap contributors, under the Open Database License 1.0.
"""

from pathlib import Path

from creel.map.archive import open_installed_archive
from creel.map.importer import import_archive

SAMPLE_ARCHIVE_PATH = Path(__file__).with_name("perth.pmtiles")


def seed_map(map_directory: Path | None) -> None:
    """Installs the sample, unless the developer has imported an archive."""
    if map_directory is not None and open_installed_archive(map_directory) is None:
        import_archive(SAMPLE_ARCHIVE_PATH, map_directory)
