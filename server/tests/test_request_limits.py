"""Slow, stalled and excessive clients, against a server process."""

import json
import resource
import socket
from contextlib import ExitStack, suppress
from http.client import HTTPResponse

import httpx
import psutil
import pytest

from creel.services import create_services
from dev.accounts import build_auth_headers, create_account
from dev.records import create_photo_key
from dev.server_process import start_server_process, wait_until
from dev.settings import create_isolated_settings
from tests.api_calls import PHOTO, get_error

CLIENT_TIMEOUT_SECONDS = 2
MAX_CONNECTIONS = 20
LARGE_BODY_BYTES = 1_000_000
PHOTO_ROUTE = "PUT /media/00000000-0000-4000-8000-000000000000.jpg"
LARGE_BODY_ROUTES = ["POST /sync", "POST /identify", PHOTO_ROUTE]


@pytest.fixture(scope="module")
def server_settings(database_url, tmp_path_factory):
    return create_isolated_settings(
        database_url,
        tmp_path_factory.mktemp("server"),
        client_timeout_seconds=CLIENT_TIMEOUT_SECONDS,
        max_connections=MAX_CONNECTIONS,
    )


@pytest.fixture(scope="module")
def server(server_settings):
    with start_server_process(server_settings) as server:
        yield server


@pytest.fixture
def auth_headers(server_settings):
    return build_auth_headers(create_account(server_settings, create_services(server_settings)))


@pytest.fixture
def connect(server):
    with ExitStack() as stack:
        address = ("127.0.0.1", server.port)
        yield lambda: stack.enter_context(socket.create_connection(address, timeout=60))
    wait_until(server.is_ready)


def send_headers(connection, route, headers):
    lines = [f"{route} HTTP/1.1", "Host: localhost"]
    lines += [f"{name}: {value}" for name, value in headers.items()]
    connection.sendall("\r\n".join([*lines, "", ""]).encode())


def read_error(connection):
    response = HTTPResponse(connection)
    response.begin()
    return response.status, json.load(response)["code"]


def wait_for_close(connection):
    """Returns the number of bytes that arrived before the server closed `connection`."""
    byte_count = 0
    with suppress(ConnectionResetError):
        while chunk := connection.recv(1 << 20):
            byte_count += len(chunk)
    return byte_count


def list_client_connections(server):
    connections = psutil.Process(server.process.pid).net_connections()
    return [
        connection
        for connection in connections
        if connection.raddr and connection.laddr.port == server.port
    ]


@pytest.mark.parametrize("route", LARGE_BODY_ROUTES)
@pytest.mark.parametrize(
    "headers", [{"Content-Length": LARGE_BODY_BYTES}, {"Transfer-Encoding": "chunked"}], ids=list
)
def test_tokenless_request_is_refused_before_its_body(connect, route, headers):
    connection = connect()

    send_headers(connection, route, headers)

    assert read_error(connection) == (401, "unauthorized")


def test_revoked_token_is_refused_before_the_body(connect, server, auth_headers):
    httpx.post(f"{server.url}/auth/sign-out", headers=auth_headers, timeout=60)
    connection = connect()

    send_headers(connection, "POST /sync", auth_headers | {"Content-Length": LARGE_BODY_BYTES})

    assert read_error(connection) == (401, "unauthorized")


@pytest.mark.parametrize("route", ["POST /sync", PHOTO_ROUTE])
def test_stalled_upload_times_out(connect, auth_headers, route):
    connection = connect()

    send_headers(connection, route, auth_headers | {"Content-Length": LARGE_BODY_BYTES})
    connection.sendall(bytes(1000))

    assert read_error(connection) == (408, "request_timeout")


def test_connection_with_incomplete_headers_is_closed(connect):
    connection = connect()

    connection.sendall(b"GET /health HTTP/1.1\r\n")

    assert wait_for_close(connection) == 0


def test_connection_with_an_unread_response_is_closed(connect, server, server_settings):
    video_bytes = 64 * 1024 * 1024
    path = create_services(server_settings).media_store.get_video_path("large.mp4")
    path.parent.mkdir(parents=True)
    with path.open("wb") as file:
        file.truncate(video_bytes)
    connection = connect()

    send_headers(connection, "GET /media/videos/large.mp4", {})
    connection.recv(1)
    wait_until(lambda: not list_client_connections(server))

    assert wait_for_close(connection) < video_bytes


def test_excess_connections_cause_one_log_line(connect, server):
    for connection in [connect() for _ in range(5 * MAX_CONNECTIONS)]:
        wait_for_close(connection)

    assert server.log_path.read_text().count("Refusing connections") == 1


def test_descriptor_limit_causes_no_traceback(connect, server):
    process = psutil.Process(server.process.pid)
    soft_limit, hard_limit = process.rlimit(resource.RLIMIT_NOFILE)
    process.rlimit(resource.RLIMIT_NOFILE, (process.num_fds() + 2, hard_limit))

    for connection in [connect() for _ in range(MAX_CONNECTIONS)]:
        wait_for_close(connection)
    process.rlimit(resource.RLIMIT_NOFILE, (soft_limit, hard_limit))

    assert "Traceback" not in server.log_path.read_text()


@pytest.fixture
def upload_padded_photo(start_client, create_auth_headers):
    """Uploads to an API that buffers at most 1 MB."""
    client = start_client(request_buffer_mb=1)
    client.headers.update(create_auth_headers())
    return lambda size: client.put(f"/media/{create_photo_key()}", content=PHOTO.ljust(size, b"\0"))


def test_body_that_exceeds_the_request_buffer_is_refused(upload_padded_photo):
    assert get_error(upload_padded_photo(1_500_000)) == (503, "server_busy")


def test_finished_request_frees_its_part_of_the_request_buffer(upload_padded_photo):
    upload_padded_photo(LARGE_BODY_BYTES)

    assert upload_padded_photo(LARGE_BODY_BYTES).status_code == 204
