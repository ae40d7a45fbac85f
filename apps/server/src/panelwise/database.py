import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from alembic import command
from alembic.config import Config
from sqlalchemy import URL
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from panelwise.errors import UnavailableError

POOL_SIZE = 5
TRANSACTION_TIMEOUT_SECONDS = 5

# Without these, a connection that the network dropped silently looks open for hours.
CONNECTION_OPTIONS = {
    "connect_timeout": str(TRANSACTION_TIMEOUT_SECONDS),
    "keepalives_idle": "10",
    "keepalives_interval": "5",
    "tcp_user_timeout": "20000",
}


class Base(DeclarativeBase):
    pass


def create_database_engine(url: URL) -> AsyncEngine:
    return create_async_engine(
        url.set(query={**CONNECTION_OPTIONS, **url.query}),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
    )


@asynccontextmanager
async def begin_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncConnection]:
    """Raises `UnavailableError` if PostgreSQL fails or does not answer in time."""
    try:
        async with asyncio.timeout(TRANSACTION_TIMEOUT_SECONDS), engine.begin() as connection:
            yield connection
    except DBAPIError as error:
        raise UnavailableError(f"database failed with {type(error.orig).__name__}") from error
    except TimeoutError as error:
        raise UnavailableError(
            f"database exceeded timeout_seconds={TRANSACTION_TIMEOUT_SECONDS}"
        ) from error


def upgrade_database(url: URL) -> None:
    """Does what `alembic upgrade head` does, without alembic.ini."""
    config = Config(attributes={"url": url})
    config.set_main_option("script_location", "panelwise:migrations")
    command.upgrade(config, "head")
