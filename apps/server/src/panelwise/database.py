import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from sqlalchemy import URL, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from panelwise.errors import UnavailableError

POOL_SIZE = 5
DATABASE_TIMEOUT_SECONDS = 5
QUEUE_TIMEOUT_SECONDS = 30

# Without these, a connection that the network dropped silently looks open for hours.
CONNECTION_OPTIONS = {
    "connect_timeout": str(DATABASE_TIMEOUT_SECONDS),
    "keepalives_idle": "10",
    "keepalives_interval": "5",
    "tcp_user_timeout": "20000",
}


class Base(DeclarativeBase):
    pass


def create_database_engine(url: URL) -> AsyncEngine:
    engine = create_async_engine(
        url.set(query={**CONNECTION_OPTIONS, **url.query}),
        isolation_level="AUTOCOMMIT",
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
    )
    event.listen(engine.sync_engine, "connect", disable_synchronous_commit)
    return engine


def disable_synchronous_commit(connection: DBAPIConnection, _connection_record: object) -> None:
    # Every request locks the global counter's row, so its commit must not wait for the disk.
    connection.cursor().execute("SET synchronous_commit = off")


class Database:
    def __init__(self, url: URL) -> None:
        self.engine = create_database_engine(url)
        # Requests queue here, outside the timeout, so that a burst is not taken for an outage.
        self._connection_semaphore = asyncio.Semaphore(POOL_SIZE)

    @asynccontextmanager
    async def acquire_connection(self) -> AsyncIterator[AsyncConnection]:
        """Raises `UnavailableError` if PostgreSQL fails or does not answer in time."""
        await self._wait_for_free_connection()
        try:
            # asyncio.timeout cancels only once, and psycopg then waits 10 s more for the server.
            with anyio.fail_after(DATABASE_TIMEOUT_SECONDS):
                async with self.engine.connect() as connection:
                    yield connection
        except DBAPIError as error:
            raise UnavailableError(f"database failed with {type(error.orig).__name__}") from error
        except TimeoutError as error:
            raise UnavailableError(
                f"database exceeded timeout_seconds={DATABASE_TIMEOUT_SECONDS}"
            ) from error
        finally:
            self._connection_semaphore.release()

    async def _wait_for_free_connection(self) -> None:
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
                await self._connection_semaphore.acquire()
        except TimeoutError as error:
            raise UnavailableError(
                f"no connection was free within QUEUE_TIMEOUT_SECONDS={QUEUE_TIMEOUT_SECONDS}"
            ) from error
