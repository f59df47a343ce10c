"""The `creel` command."""

import sys

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from creel import database
from creel.app import create_app
from creel.auth.service import revoke_all_credentials
from creel.classifier.commands import commands as classifier_commands
from creel.classifier.loader import load_classifier
from creel.map.commands import commands as map_commands
from creel.server import run_server
from creel.services import create_services
from creel.settings import DatabaseSettings, Settings
from creel.videos.commands import commands as video_commands
from creel.weather.commands import commands as weather_commands
from creel.worker import create_worker, run_worker

commands = typer.Typer(
    help="Runs and maintains the Creel server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
commands.add_typer(classifier_commands)
commands.add_typer(weather_commands)
commands.add_typer(video_commands)
commands.add_typer(map_commands)


@commands.command()
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    database.migrate_database(DatabaseSettings().database_url)
    typer.echo("The database schema is up to date.")


@commands.command()
def revoke_sessions() -> None:
    """Sign every phone out. Run it after a restore, which brings revoked sessions back."""
    session_factory = database.create_session_factory(DatabaseSettings().database_url)
    typer.echo(f"Sessions revoked: {revoke_all_credentials(session_factory)}")


@commands.command()
def start_server(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the HTTP API."""
    settings = Settings()
    services = create_services(settings, load_classifier(settings))
    run_server(create_app(settings, services), settings, host, port)


@commands.command()
def start_worker() -> None:
    """Run the background jobs on their schedule."""
    settings = Settings()
    run_worker(create_worker(settings, create_services(settings)))


def run_commands(application: typer.Typer) -> None:
    """Runs `application`, and reports a bad setting or an unreachable database in one line."""
    try:
        application()
    except ValidationError as error:
        if not error.title.endswith("Settings"):
            raise
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit(f"Invalid settings. {'; '.join(problems)}")
    except OperationalError as error:
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL: {str(error.orig).splitlines()[0]}")


def main() -> None:
    run_commands(commands)
