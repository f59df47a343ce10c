from collections import Counter
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import track

from creel.species.library import load_species
from training.photo_import.archive import open_candidates
from training.photo_import.downloader import PhotoDownloader, create_client
from training.photo_import.importer import ImportOutcome, PhotoImporter
from training.photo_import.licenses import DEFAULT_LICENSES, License
from training.photo_import.names import SpeciesNameIndex
from training.photo_import.photo_set import PhotoSet

DEFAULT_OUTPUT_DIRECTORY = Path(__file__).resolve().parents[2] / "var" / "photos"


def import_photos(
    archive: Annotated[Path, typer.Argument(exists=True, help="A ZIP file or its directory.")],
    output_directory: Annotated[Path, typer.Option(file_okay=False)] = DEFAULT_OUTPUT_DIRECTORY,
    licenses: Annotated[
        list[License] | None,
        typer.Option("--license", case_sensitive=False, help="Repeatable. Default: cc0 and cc-by."),
    ] = None,
    max_per_species: Annotated[int, typer.Option(min=1)] = 100,
    max_per_photographer: Annotated[int, typer.Option(min=1, help="For each species.")] = 5,
    delay_seconds: Annotated[float, typer.Option(min=0, help="Before each request.")] = 0.5,
) -> None:
    """Download the licensed photos of a Darwin Core ARCHIVE and write their manifest.

    Running it again continues an interrupted import. The exit status is 1 while photos remain
    unreachable.
    """
    console = Console(stderr=True)
    names = SpeciesNameIndex(load_species())
    console.print(f"Reading {archive}", markup=False)
    with (
        open_candidates(archive, names, licenses or DEFAULT_LICENSES) as candidates,
        create_client() as client,
    ):
        photo_set = PhotoSet(output_directory)
        downloader = PhotoDownloader(client, delay_seconds)
        importer = PhotoImporter(photo_set, downloader, max_per_species, max_per_photographer)
        progress = track(candidates, "Downloading", len(candidates), console=console)
        counts = Counter(map(importer.import_photo, progress))

    typer.echo(f"{counts.total()} images of library species have an accepted license")
    for outcome, count in counts.most_common():
        typer.echo(f"  {count} {outcome}")
    photo_counts = photo_set.counts_by_species
    typer.echo(
        f"{photo_set.manifest_path} has {photo_counts.total()} photos "
        f"of {len(photo_counts)} species"
    )
    if counts[ImportOutcome.UNREACHABLE]:
        raise typer.Exit(1)
