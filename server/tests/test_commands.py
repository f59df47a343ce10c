"""The `creel` command, run as an operator runs it."""

import json
import subprocess

import httpx
import psutil
import pytest
from pydantic import ValidationError
from websockets.sync.client import connect

from dev.records import build_catch
from dev.server_process import CREEL_COMMAND, build_environment, start_server_process, wait_until
from dev.settings import create_isolated_settings
from dev.smtp_sink import find_free_port
from tests.api_calls import (
    build_bearer_headers,
    get_error,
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


@pytest.mark.parametrize(
    "sender",
    [
        "Creel",
        "creel@",
        "Creel <creel@example.com",
        "a@example.com, b@example.com",
        "a@b.c\nBcc: d",
    ],
)
def test_invalid_mail_sender_is_refused(database_url, tmp_path, sender):
    with pytest.raises(ValidationError, match="mail_sender"):
        create_isolated_settings(database_url, tmp_path, mail_sender=sender)


@pytest.mark.parametrize(
    "sender", ["creel@localhost", "Creel Inc. <creel@example.com>", "Crëel <creel@example.com>"]
)
def test_valid_mail_sender_is_accepted(database_url, tmp_path, sender):
    settings = create_isolated_settings(database_url, tmp_path, mail_sender=sender)

    assert settings.mail_sender == sender


def test_server_without_a_secret_names_the_setting(settings):
    lines = run_failing_command("start-server", build_environment(settings) | {"SECRET_KEY": ""})

    assert lines == ["Invalid settings. SECRET_KEY: Field required"]


def test_unreachable_database_gets_one_line(settings):
    database_url = f"postgresql://postgres@127.0.0.1:{find_free_port()}/creel"

    [line] = run_failing_command(
        "migrate-database", build_environment(settings) | {"DATABASE_URL": database_url}
    )

    assert line.startswith("Cannot use PostgreSQL at DATABASE_URL")


def test_revoke_sessions_invalidates_existing_tokens(authenticated_client, settings):
    subprocess.run([CREEL_COMMAND, "revoke-sessions"], env=build_environment(settings), check=True)

    assert get_error(authenticated_client.get("/account")) == (401, "unauthorized")


@pytest.fixture
def worker_process(authenticated_client, settings):
    """`creel start-worker`, once its schedule has erased the photo of a deleted account."""
    upload_photo(authenticated_client)
    authenticated_client.delete("/account")
    with psutil.Popen([CREEL_COMMAND, "start-worker"], env=build_environment(settings)) as process:
        try:
            wait_until(lambda: not list_files(settings.media_directory))
            yield process
        finally:
            if process.is_running():
                process.kill()


def test_worker_exits_cleanly_on_sigterm(worker_process):
    worker_process.terminate()

    assert worker_process.wait(timeout=60) == 0


def test_worker_has_no_child_process_that_could_outlive_it(worker_process):
    assert worker_process.children() == []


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
