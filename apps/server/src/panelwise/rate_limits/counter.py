from dataclasses import dataclass
from datetime import UTC, datetime
from math import ceil
from typing import Literal

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from panelwise.errors import DailyLimitExceededError, PanelwiseError, RateLimitedError
from panelwise.rate_limits.models import RequestCounter

WINDOW_SECONDS = {"minute": 60, "day": 24 * 60 * 60}
ERROR_TYPES = {"minute": RateLimitedError, "day": DailyLimitExceededError}

# The check and the increment are one statement, so a limit is exact under concurrency.
INCREMENT_STATEMENT = (
    insert(RequestCounter)
    .values(request_count=1)
    .on_conflict_do_update(
        index_elements=[RequestCounter.counter_key, RequestCounter.expires_at],
        set_={"request_count": RequestCounter.request_count + 1},
        where=RequestCounter.request_count < bindparam("limit"),
    )
    .returning(RequestCounter.request_count)
)

RequestKind = Literal["text", "image", "outline"]


@dataclass(frozen=True)
class WindowCounter:
    """The count of the UTC minute or day of `request_time`. Without `client_key` it is global."""

    kind: RequestKind
    request_time: datetime
    window: Literal["minute", "day"]
    limit: int
    client_key: str | None = None

    @property
    def name(self) -> str:
        scope = "client" if self.client_key else "global"
        return f"{scope}_{self.kind}_requests_per_{self.window}".upper()

    @property
    def expires_at(self) -> datetime:
        window_seconds = WINDOW_SECONDS[self.window]
        window_index = self.request_time.timestamp() // window_seconds
        return datetime.fromtimestamp((window_index + 1) * window_seconds, UTC)

    @property
    def primary_key(self) -> dict[str, str | datetime]:
        counter_key = f"{self.name}:{self.client_key}" if self.client_key else self.name
        return {"counter_key": counter_key, "expires_at": self.expires_at}

    async def increment_count(self, connection: AsyncConnection) -> None:
        """Raises, and changes nothing, if the count has reached the limit."""
        parameters = {**self.primary_key, "limit": self.limit}
        if await connection.scalar(INCREMENT_STATEMENT, parameters) is None:
            raise self._create_limit_error()

    async def validate_count(self, connection: AsyncConnection) -> None:
        """Raises if the count has reached the limit."""
        statement = select(RequestCounter.request_count).filter_by(**self.primary_key)
        if (await connection.scalar(statement) or 0) >= self.limit:
            raise self._create_limit_error()

    async def decrement_count(self, connection: AsyncConnection) -> None:
        await connection.execute(
            update(RequestCounter)
            .filter_by(**self.primary_key)
            .values(request_count=RequestCounter.request_count - 1)
        )

    def _create_limit_error(self) -> PanelwiseError:
        return ERROR_TYPES[self.window](
            f"{self.name}={self.limit} is reached",
            retry_after_seconds=ceil((self.expires_at - self.request_time).total_seconds()),
        )
