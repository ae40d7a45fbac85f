"""Fixed-window request limits, shared by every process through PostgreSQL."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from panelwise.database import Database
from panelwise.errors import (
    DeadlineExceededError,
    ProviderError,
    RateLimitedError,
    UnavailableError,
)
from panelwise.rate_limits.counter import WindowCounter

# A refusal, an unusable reply or a cancellation is paid for, and a client can cause it at will.
REFUNDED_ERROR_TYPES = (DeadlineExceededError, ProviderError, RateLimitedError, UnavailableError)


@dataclass(frozen=True)
class RequestQuota:
    """The limits that apply to one request."""

    database: Database
    client_minute_counter: WindowCounter
    client_day_counter: WindowCounter
    global_day_counter: WindowCounter

    async def count_client_request(self) -> None:
        async with self.database.acquire_connection() as connection:
            try:
                await self.client_minute_counter.increment_count(connection)
            except RateLimitedError:
                # A client at its daily limit must not be told to retry in a minute.
                await self.client_day_counter.validate_count(connection)
                raise
            await self.client_day_counter.increment_count(connection)

    @asynccontextmanager
    async def count_provider_call(self) -> AsyncIterator[None]:
        """Counts toward the global limit. A call that the provider fails to serve is refunded."""
        async with self.database.acquire_connection() as connection:
            await self.global_day_counter.increment_count(connection)
        try:
            yield
        except REFUNDED_ERROR_TYPES:
            async with self.database.acquire_connection() as connection:
                await self.client_day_counter.decrement_count(connection)
                await self.global_day_counter.decrement_count(connection)
            raise
