"""Passes PostgreSQL notifications to this process's WebSockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg

from creel.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from creel.notifications import CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 2


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        url = parse_database_url(database_url).set(drivername="postgresql")
        self.connection_string = url.render_as_string(hide_password=False)
        self.events_by_user_id: dict[str, set[asyncio.Event]] = defaultdict(set)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self.listen_forever())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yields an event that is set whenever the user's rows or sessions may have changed."""
        event = asyncio.Event()
        events = self.events_by_user_id[str(user_id)]
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self.events_by_user_id[str(user_id)]

    def wake_subscribers(self, user_id: str) -> None:
        for event in self.events_by_user_id.get(user_id, ()):
            event.set()

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.listen()
            except psycopg.OperationalError:
                logger.warning("Not listening for changes: the database is unavailable")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self.connection_string,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            # The connection never sends, so only TCP keepalives reveal a lost peer.
            keepalives_idle=30,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications that were sent while there was no connection are lost.
            for user_id in self.events_by_user_id:
                self.wake_subscribers(user_id)
            async for notification in connection.notifies():
                self.wake_subscribers(notification.payload)
