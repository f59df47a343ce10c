"""`python -m dev` starts the API, and `python -m dev worker` the worker."""

import os

import typer
from fastapi.middleware.cors import CORSMiddleware

from creel.app import create_app
from creel.cli import run_commands
from creel.server import run_server
from creel.services import create_services
from creel.settings import Settings
from creel.worker import create_worker, run_worker
from dev.classifier import load_dev_classifier
from dev.database import prepare_database
from dev.environment import DATABASE_URL, SERVER_DIRECTORY
from dev.videos import seed_videos
from dev.weather import seed_weather

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": DATABASE_URL,
    "MEDIA_DIRECTORY": str(SERVER_DIRECTORY / "var/media"),
    "WEATHER_DIRECTORY": str(SERVER_DIRECTORY / "var/weather"),
}

commands = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def load_settings() -> Settings:
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
    return Settings()


@commands.callback(invoke_without_command=True)
def start_api(context: typer.Context) -> None:
    if context.invoked_subcommand is not None:
        return
    settings = load_settings()
    prepare_database(settings.database_url)
    services = create_services(settings, load_dev_classifier(settings))
    seed_weather(services)
    seed_videos(settings, services)
    app = create_app(settings, services)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    # All interfaces, so that a phone on the same network reaches the API.
    run_server(app, "0.0.0.0", int(os.environ.get("API_PORT", "8000")))


@commands.command("worker")
def start_worker() -> None:
    settings = load_settings()
    prepare_database(settings.database_url)
    run_worker(create_worker(settings, create_services(settings)))


if __name__ == "__main__":
    run_commands(commands)
