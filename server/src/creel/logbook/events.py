"""The WebSocket that tells a device to pull."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from creel.auth.errors import UnauthorizedError
from creel.auth.service import authenticate_token
from creel.logbook.listener import ChangeListener
from creel.logbook.schemas import Subscribe
from creel.services import Services
from creel.settings import Settings

SUBSCRIBE_TIMEOUT_SECONDS = 10
CLOSE_UNAUTHORIZED = 4401


async def serve_events(
    websocket: WebSocket, settings: Settings, services: Services, listener: ChangeListener
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            message = await asyncio.wait_for(websocket.receive(), SUBSCRIBE_TIMEOUT_SECONDS)
            if message["type"] == "websocket.receive":
                token = Subscribe.model_validate_json(message.get("text") or "").token
                await send_pull_messages(websocket, settings, services, listener, token)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except UnauthorizedError:
            await websocket.close(CLOSE_UNAUTHORIZED)
        except OperationalError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def send_pull_messages(
    websocket: WebSocket,
    settings: Settings,
    services: Services,
    listener: ChangeListener,
    token: str,
) -> None:
    caller = await run_in_threadpool(authenticate_token, settings, services, token)
    with listener.subscribe(caller.user.id) as changed:
        disconnect = asyncio.create_task(wait_for_disconnect(websocket))
        disconnect.add_done_callback(lambda _: changed.set())
        try:
            sent_cursor = None
            while not disconnect.done():
                changed.clear()
                # Reads the latest revision, and ends the socket of a revoked session.
                caller = await run_in_threadpool(authenticate_token, settings, services, token)
                if caller.user.sync_revision != sent_cursor and not disconnect.done():
                    sent_cursor = caller.user.sync_revision
                    await websocket.send_json({"type": "pull", "cursor": sent_cursor})
                await changed.wait()
        finally:
            disconnect.cancel()


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
