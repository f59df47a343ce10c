import sys
from pathlib import Path
from typing import Annotated

import typer

from creel.map.errors import InvalidArchiveError
from creel.map.importer import import_archive
from creel.map.settings import MapSettings

commands = typer.Typer()


@commands.command()
def import_map(
    file: Annotated[
        Path,
        typer.Argument(exists=True, dir_okay=False, help="A Protomaps basemap in PMTiles format."),
    ],
) -> None:
    """Install the map archive in MAP_DIRECTORY. A failed import changes nothing."""
    map_directory = MapSettings().map_directory
    if map_directory is None:
        sys.exit("Set MAP_DIRECTORY to the directory that the API reads.")
    try:
        bounds = import_archive(file, map_directory).get_bounds()
    except (InvalidArchiveError, OSError) as error:
        sys.exit(f"{file.name} was not imported. {error}")
    typer.echo(
        f"Imported {file.name}: latitude {bounds.south:.3f} to {bounds.north:.3f},"
        f" longitude {bounds.west:.3f} to {bounds.east:.3f}."
    )
