"""Writes openapi.json from the production routes. It needs no database."""

import json
import sys
from pathlib import Path
from typing import Annotated

import typer

from creel.app import create_app
from creel.services import create_services
from dev.environment import DATABASE_URL, SERVER_DIRECTORY
from dev.settings import create_isolated_settings

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def export_openapi(
    check: Annotated[bool, typer.Option(help="Fail if the file is stale; write nothing.")] = False,
) -> None:
    settings = create_isolated_settings(DATABASE_URL, Path(SERVER_DIRECTORY, "var"))
    document = create_app(settings, create_services(settings)).openapi()
    content = json.dumps(document, indent=2) + "\n"
    if not check:
        OPENAPI_PATH.write_text(content)
    elif OPENAPI_PATH.read_text() != content:
        sys.exit("server/openapi.json is stale. Run `npm run generate:api`.")


if __name__ == "__main__":
    typer.run(export_openapi)
