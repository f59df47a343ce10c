"""The `creel` command, run as an operator runs it."""

import json
import subprocess

import httpx
import pytest
from pydantic import ValidationError
from websockets.sync.client import connect

from dev.records import build_catch
from dev.server_process import CREEL_COMMAND, build_environment, start_server_process, wait_until
from dev.settings import create_isolated_settings
from dev.smtp_sink import find_free_port
from tests.api_calls import (
    build_bearer_headers,
    list_files,
    post_sync,
    sign_in_by_email,
    upload_photo,
)

pytestmark = pytest.mark.usefixtures("system_time")


def run_failing_command(name, environment):
    """Returns the lines of the error output."""
    result = subprocess.run(
        [CREEL_COMMAND, name], env=environment, capture_output=True, text=True, timeout=60
    )
    assert result.returncode == 1
    return result.stderr.splitlines()


@pytest.mark.parametrize("secret_key", ["short", "a" * 64, "change-me-0123456789-0123456789-abc"])
def test_placeholder_secret_is_refused(database_url, tmp_path, secret_key):
    with pytest.raises(ValidationError, match="secret_key"):
        create_isolated_settings(database_url, tmp_path, secret_key=secret_key)


def test_server_without_a_secret_names_the_setting(settings):
    lines = run_failing_command("start-server", build_environment(settings) | {"SECRET_KEY": ""})

    assert lines == ["Invalid settings. SECRET_KEY: Field required"]


def test_unreachable_database_gets_one_line(settings):
    database_url = f"postgresql://postgres@127.0.0.1:{find_free_port()}/creel"

    [line] = run_failing_command(
        "migrate-database", build_environment(settings) | {"DATABASE_URL": database_url}
    )

    assert line.startswith("Cannot use PostgreSQL at DATABASE_URL")


def test_worker_purges_a_deleted_account(authenticated_client, settings):
    upload_photo(authenticated_client)
    authenticated_client.delete("/account")

    with subprocess.Popen(
        [CREEL_COMMAND, "start-worker"], env=build_environment(settings)
    ) as worker:
        try:
            wait_until(lambda: not list_files(settings.media_directory))
        finally:
            worker.terminate()

    assert worker.returncode == 0


def test_log_holds_no_token_code_address_or_position(settings, session_factory, smtp_sink):
    email, latitude = "angler@example.com", "52.37654"
    with start_server_process(settings) as server, httpx.Client(base_url=server.url) as client:
        token = sign_in_by_email(client, smtp_sink, email)["token"]
        client.headers.update(build_bearer_headers(token))
        client.get("/weather", params={"lat": latitude, "lon": 4.9})
        client.get(f"/unknown/{email}")
        post_sync(client, catches=[build_catch(lat=float(latitude))])
        with connect(server.events_url) as websocket:
            websocket.send(json.dumps({"token": token}))
            websocket.recv()
        log = server.log_path.read_text()

    assert "POST /auth/verify 200" in log
    private_values = [token, smtp_sink.codes_by_email[email], email, "127.0.0.1", latitude]
    assert [value for value in private_values if value in log] == []
