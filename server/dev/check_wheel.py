"""`python -m dev.check_wheel` builds the wheel and runs it in a clean environment.

It needs the package index, so it is a command of its own and not part of pytest.
"""

import subprocess
import sys
import venv
from importlib.metadata import distributions
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import ZipFile

import httpx
import typer

from creel.settings import Settings
from dev.database import create_temporary_database
from dev.environment import DATASET_DIRECTORY, SERVER_DIRECTORY
from dev.sample_map import SAMPLE_ARCHIVE_PATH
from dev.server_process import build_environment, start_server_process
from dev.settings import create_isolated_settings
from dev.smtp_sink import SmtpSink, run_smtp_sink

BACKBONE_DIRECTORY = DATASET_DIRECTORY / "backbone"
SPECIES_ID = "micropterus-nigricans"
PHOTO_PATH = DATASET_DIRECTORY / f"fish-photos/images/{SPECIES_ID}/a5116be2a8.webp"


def install_wheel(directory: Path) -> Path:
    """Installs the wheel with this environment's package versions. Returns its `creel` command."""
    venv.create(directory / "venv", with_pip=True)
    pip = [str(directory / "venv/bin/pip"), "--quiet", "--disable-pip-version-check"]
    subprocess.run([*pip, "wheel", "--no-deps", SERVER_DIRECTORY], cwd=directory, check=True)
    [wheel_path] = directory.glob("*.whl")
    with ZipFile(wheel_path) as wheel:
        dev_file_names = [name for name in wheel.namelist() if "dev" in Path(name).parts]
    if dev_file_names:
        sys.exit(f"The wheel holds files from dev/: {dev_file_names}")

    constraints_path = directory / "constraints.txt"
    constraints_path.write_text(
        "\n".join(f"{package.name}=={package.version}" for package in distributions())
    )
    subprocess.run(
        [*pip, "install", "--no-compile", "-c", constraints_path, wheel_path], check=True
    )
    return directory / "venv/bin/creel"


def check_api(settings: Settings, command: Path, smtp_sink: SmtpSink) -> None:
    email = "angler@example.com"
    with (
        start_server_process(settings, command) as server,
        httpx.Client(base_url=server.url, timeout=60) as client,
    ):
        client.get("/species").raise_for_status()
        client.get("/map/tiles/light/14/13462/9726.png").raise_for_status()
        client.get("/tides?lat=37.8&lon=-122.5&date=2026-06-15").raise_for_status()
        client.post("/auth/code", json={"email": email}).raise_for_status()
        body = {"email": email, "code": smtp_sink.codes_by_email[email]}
        token = client.post("/auth/verify", json=body).json()["token"]
        if not settings.backbone_path.exists():
            typer.echo(f"Identification is not checked: {BACKBONE_DIRECTORY} does not exist.")
            return
        response = client.post(
            "/identify",
            files={"photo": PHOTO_PATH.read_bytes()},
            headers={"Authorization": f"Bearer {token}"},
        )
        if response.raise_for_status().json()["matches"][0]["speciesId"] != SPECIES_ID:
            sys.exit(f"Expected {SPECIES_ID} as the first match: {response.text}")


def check_wheel() -> None:
    with (
        TemporaryDirectory() as directory_name,
        create_temporary_database(is_migrated=False) as database_url,
        run_smtp_sink() as smtp_sink,
    ):
        directory = Path(directory_name)
        command = install_wheel(directory)
        settings = create_isolated_settings(
            database_url,
            directory,
            smtp_port=smtp_sink.port,
            model_directory=directory / "models",
            backbone_source=str(BACKBONE_DIRECTORY),
        )
        environment = build_environment(settings)
        subprocess.run([command, "migrate-database"], env=environment, check=True)
        subprocess.run([command, "import-map", SAMPLE_ARCHIVE_PATH], env=environment, check=True)
        if BACKBONE_DIRECTORY.is_dir():
            subprocess.run([command, "download-backbone"], env=environment, check=True)
        check_api(settings, command, smtp_sink)
    typer.echo("The wheel installs, migrates and serves.")


if __name__ == "__main__":
    typer.run(check_wheel)
