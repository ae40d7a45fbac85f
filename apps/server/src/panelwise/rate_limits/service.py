"""Fixed-window request limits, shared by every process through PostgreSQL."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from math import ceil
from typing import Literal

from sqlalchemy import text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from panelwise.database import begin_transaction
from panelwise.errors import DailyLimitExceededError, RateLimitedError
from panelwise.rate_limits.models import RequestCounter

WINDOW_SECONDS = {"minute": 60, "day": 24 * 60 * 60}
ERROR_TYPES = {"minute": RateLimitedError, "day": DailyLimitExceededError}

INCREMENT_STATEMENT = (
    insert(RequestCounter)
    .values(request_count=1)
    .on_conflict_do_update(
        index_elements=[RequestCounter.counter_key, RequestCounter.expires_at],
        set_={"request_count": RequestCounter.request_count + 1},
    )
    .returning(RequestCounter.request_count)
)
# Every request locks the global counter's row, so its commit must not wait for the disk.
ASYNCHRONOUS_COMMIT_STATEMENT = text("SET LOCAL synchronous_commit = off")


@dataclass(frozen=True)
class Limit:
    scope: Literal["client", "global"]
    window: Literal["minute", "day"]
    max_request_count: int


@dataclass(frozen=True)
class RequestQuota:
    """The limits that apply to one request."""

    engine: AsyncEngine
    kind: Literal["text", "image"]
    client_key: str
    request_time: datetime
    client_limits: Sequence[Limit]
    global_limit: Limit

    async def count_client_request(self) -> None:
        await self._increment_counters(self.client_limits)

    @asynccontextmanager
    async def count_provider_call(self) -> AsyncIterator[None]:
        """Counts toward the global limit. A call that the provider rate-limits is refunded."""
        await self._increment_counters([self.global_limit])
        try:
            yield
        except RateLimitedError:
            await self._refund_daily_counters()
            raise

    async def _increment_counters(self, limits: Sequence[Limit]) -> None:
        """Increments every counter or, by rolling back when one is over its limit, none."""
        async with begin_transaction(self.engine) as connection:
            await connection.execute(ASYNCHRONOUS_COMMIT_STATEMENT)
            for limit in limits:
                result = await connection.execute(INCREMENT_STATEMENT, self._get_primary_key(limit))
                if result.scalar_one() > limit.max_request_count:
                    remaining_time = self._get_window_end(limit) - self.request_time
                    raise ERROR_TYPES[limit.window](
                        f"request_count exceeds {self._get_name(limit)}={limit.max_request_count}",
                        retry_after_seconds=ceil(remaining_time.total_seconds()),
                    )

    async def _refund_daily_counters(self) -> None:
        async with begin_transaction(self.engine) as connection:
            for limit in (*self.client_limits, self.global_limit):
                if limit.window == "day":
                    await connection.execute(
                        update(RequestCounter)
                        .filter_by(**self._get_primary_key(limit))
                        .values(request_count=RequestCounter.request_count - 1)
                    )

    def _get_name(self, limit: Limit) -> str:
        return f"{limit.scope}_{self.kind}_requests_per_{limit.window}".upper()

    def _get_window_end(self, limit: Limit) -> datetime:
        window_seconds = WINDOW_SECONDS[limit.window]
        window_index = self.request_time.timestamp() // window_seconds
        return datetime.fromtimestamp((window_index + 1) * window_seconds, UTC)

    def _get_primary_key(self, limit: Limit) -> dict[str, str | datetime]:
        name = self._get_name(limit)
        return {
            "counter_key": f"{name}:{self.client_key}" if limit.scope == "client" else name,
            "expires_at": self._get_window_end(limit),
        }
