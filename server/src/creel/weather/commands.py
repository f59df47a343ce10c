import sys
from datetime import UTC, datetime
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress

from creel.weather.epoch_hours import from_epoch_hours
from creel.weather.errors import WeatherImportError
from creel.weather.importer import DEFAULT_MAX_STEP, ImportOptions, import_weather
from creel.weather.settings import WeatherSettings
from creel.weather.store import WeatherStore

commands = typer.Typer()


@commands.command("import-weather")
def run_weather_import(
    sources: Annotated[
        list[str] | None,
        typer.Argument(
            help=(
                "GRIB2 files, directories, or one URL: the root of NOAA's GFS tree, or a template"
                " with {date}, {hour} and {step}."
            ),
            show_default="WEATHER_SOURCE",
        ),
    ] = None,
    run: Annotated[
        datetime | None,
        typer.Option(
            formats=["%Y%m%d%H"],
            help="The UTC date and hour of the run to fetch from a URL.",
            show_default="the latest complete run",
        ),
    ] = None,
    max_step: Annotated[
        int, typer.Option(min=0, max=384, help="The last forecast hour to import.")
    ] = DEFAULT_MAX_STEP,
) -> None:
    """Import NOAA GFS forecasts into WEATHER_DIRECTORY. A failed import changes nothing."""
    settings = WeatherSettings()
    if not sources:
        if settings.weather_source is None:
            sys.exit("Pass a file, a directory or a URL, or set WEATHER_SOURCE.")
        sources = [settings.weather_source]
    options = ImportOptions(max_step=max_step, run_time=run.replace(tzinfo=UTC) if run else None)

    columns = (*Progress.get_default_columns(), MofNCompleteColumn())
    try:
        with Progress(*columns, console=Console(stderr=True)) as progress:
            task = progress.add_task("Importing steps", total=None)
            model_runs = import_weather(
                WeatherStore(settings),
                sources,
                options,
                datetime.now(UTC),
                lambda completed, total: progress.update(task, completed=completed, total=total),
            )
    except WeatherImportError as error:
        sys.exit(f"The weather import failed. {error}")
    for model_run in model_runs:
        typer.echo(
            f"Imported the run of {from_epoch_hours(model_run.run_hour):%Y-%m-%d %H:%M} UTC,"
            f" steps {model_run.steps[0]} to {model_run.steps[-1]}."
        )
