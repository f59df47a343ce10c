"""Kills a real server process in the middle of a request, which a table lock holds there."""

from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
from sqlalchemy import text

from dev.records import build_catch, build_snapshot, create_photo_key
from dev.server_process import start_server_process, wait_until
from tests.api_calls import PHOTO, post_sync

pytestmark = pytest.mark.usefixtures("system_time")


@pytest.fixture
def kill_server_during(authenticated_client, settings, session_factory):
    """Sends a request, and kills the server when that request first needs `table_name`."""

    def send_request(table_name, method, path, **options):
        waiter_query = text(
            "SELECT count(*) FROM pg_locks WHERE NOT granted AND relation = to_regclass(:name)"
            " AND database = (SELECT oid FROM pg_database WHERE datname = current_database())"
        )
        with (
            ThreadPoolExecutor() as pool,
            start_server_process(settings) as server,
            session_factory.begin() as session,
        ):
            session.execute(text(f"LOCK TABLE {table_name} IN EXCLUSIVE MODE"))
            url = server.url + path
            request = pool.submit(
                httpx.request,
                method,
                url,
                headers=authenticated_client.headers,
                timeout=60,
                **options,
            )
            wait_until(lambda: session.scalar(waiter_query, {"name": table_name}))
            server.kill()
        assert isinstance(request.exception(), httpx.TransportError)

    return send_request


@pytest.fixture
def killed_push(kill_server_during):
    """The batches of a push that was killed after it had written the catch."""
    catch = build_catch()
    batches = {"catches": [catch], "snapshots": [build_snapshot(catch)]}
    kill_server_during("snapshots", "POST", "/sync", json={"cursor": 0, **batches})
    return batches


@pytest.fixture
def killed_upload_path(kill_server_during):
    """The path of an upload that was killed after it had staged the file."""
    path = f"/media/{create_photo_key()}"
    kill_server_during("photos", "PUT", path, content=PHOTO)
    return path


@pytest.mark.usefixtures("killed_push")
def test_killed_push_stores_nothing(authenticated_client):
    assert post_sync(authenticated_client)["catches"] == []


def test_killed_push_can_be_repeated(authenticated_client, killed_push):
    assert post_sync(authenticated_client, **killed_push)["catches"] == killed_push["catches"]


def test_killed_upload_stores_no_photo(authenticated_client, killed_upload_path):
    assert authenticated_client.get(killed_upload_path).status_code == 404


def test_killed_upload_can_be_repeated(authenticated_client, killed_upload_path):
    authenticated_client.put(killed_upload_path, content=PHOTO)

    assert authenticated_client.get(killed_upload_path).content == PHOTO
