from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text

from dev.records import build_catch
from tests.api_calls import post_sync


@contextmanager
def open_subscription(client):
    with client.websocket_connect("/sync/events") as websocket:
        websocket.send_json({"token": client.headers["Authorization"].removeprefix("Bearer ")})
        websocket.receive_json()
        yield websocket


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_push_to_another_api_instance_tells_the_phone_to_pull(authenticated_client, start_client):
    with open_subscription(authenticated_client) as websocket:
        page = post_sync(
            start_client(), headers=authenticated_client.headers, catches=[build_catch()]
        )

        assert websocket.receive_json() == {"type": "pull", "cursor": page["cursor"]}


def test_push_of_another_account_sends_nothing(authenticated_client, create_auth_headers, clock):
    with open_subscription(authenticated_client) as websocket:
        post_sync(authenticated_client, headers=create_auth_headers(), catches=[build_catch()])
        clock.advance(seconds=1)
        own_cursor = post_sync(authenticated_client, catches=[build_catch()])["cursor"]

        assert websocket.receive_json()["cursor"] == own_cursor


def test_change_during_a_lost_database_connection_is_announced(
    authenticated_client, session_factory
):
    with open_subscription(authenticated_client) as websocket:
        with session_factory.begin() as session:
            session.execute(
                text(
                    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                    " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
                )
            )
        cursor = post_sync(authenticated_client, catches=[build_catch()])["cursor"]

        assert websocket.receive_json()["cursor"] == cursor


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/account")])
def test_revocation_closes_the_socket(authenticated_client, method, path):
    with open_subscription(authenticated_client) as websocket:
        authenticated_client.request(method, path)

        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(("message", "close_code"), [('{"token": "x"}', 4401), ("hello", 1008)])
def test_socket_needs_a_valid_token_first(client, message, close_code):
    with client.websocket_connect("/sync/events") as websocket:
        websocket.send_text(message)

        assert receive_close_code(websocket) == close_code
