"""`python -m dev` starts the API, and `python -m dev worker` the worker."""

import os
import secrets
from dataclasses import replace

import typer

from creel.app import create_app
from creel.cli import run_commands
from creel.server import run_server
from creel.services import create_services
from creel.settings import DatabaseSettings, Settings
from creel.worker import create_worker, run_worker
from dev.classifier import load_dev_classifier
from dev.database import prepare_database
from dev.environment import DATABASE_URL, SERVER_DIRECTORY
from dev.receipts import FakeReceiptVerifier
from dev.router import add_dev_routes
from dev.sample_map import seed_map
from dev.settings import SMTP_SINK_SETTINGS
from dev.smtp_sink import run_smtp_sink
from dev.videos import seed_videos
from dev.weather import add_sample_weather

VAR_DIRECTORY = SERVER_DIRECTORY / "var"
DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": DATABASE_URL,
    "MEDIA_DIRECTORY": str(VAR_DIRECTORY / "media"),
    "WEATHER_DIRECTORY": str(VAR_DIRECTORY / "weather"),
    "MAP_DIRECTORY": str(VAR_DIRECTORY / "map"),
    # Parallel end-to-end tests share one IP address and repeat on one database.
    "CODES_PER_IP_PER_HOUR": "100000",
    "CODES_PER_EMAIL_PER_DAY": "1000",
}

commands = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def load_secret_key() -> str:
    """A random key that is stored in VAR_DIRECTORY, so that sessions survive a restart."""
    path = VAR_DIRECTORY / "secret-key"
    if not path.exists():
        path.parent.mkdir(exist_ok=True)
        path.write_text(secrets.token_hex())
    return path.read_text()


def print_code(email: str, code: str) -> None:
    typer.echo(f"Sign-in code for {email}: {code}")


@commands.callback(invoke_without_command=True)
def start_api(context: typer.Context) -> None:
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
    if context.invoked_subcommand is not None:
        return
    with run_smtp_sink(print_code) as smtp_sink:
        settings = Settings(
            secret_key=load_secret_key(), smtp_port=smtp_sink.port, **SMTP_SINK_SETTINGS
        )
        prepare_database(settings.database_url)
        services = add_sample_weather(create_services(settings, load_dev_classifier(settings)))
        services = replace(services, receipt_verifier=FakeReceiptVerifier())
        seed_videos(settings, services)
        seed_map(settings.map_directory)
        app = create_app(settings, services)
        add_dev_routes(app, smtp_sink)
        # All interfaces, so that a phone on the same network reaches the API.
        run_server(app, settings, "0.0.0.0", int(os.environ.get("API_PORT", "8000")))


@commands.command("prepare")
def prepare_dev_database() -> None:
    """Creates and migrates the database, and does nothing else."""
    prepare_database(DatabaseSettings().database_url)


@commands.command("worker")
def start_worker() -> None:
    # The worker signs no token and sends no mail.
    settings = Settings(secret_key=secrets.token_hex(), **SMTP_SINK_SETTINGS)
    prepare_database(settings.database_url)
    run_worker(create_worker(settings, add_sample_weather(create_services(settings))))


if __name__ == "__main__":
    run_commands(commands)
