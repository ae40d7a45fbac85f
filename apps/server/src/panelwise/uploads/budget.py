import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from panelwise.errors import UnavailableError

# Under the app's 90 s, so that the app receives the error.
QUEUE_TIMEOUT_SECONDS = 85


class ByteBudget:
    """Bounds the total size of what the requests of one process hold at once."""

    def __init__(self, capacity_bytes: int) -> None:
        self._capacity_bytes = capacity_bytes
        self._reserved_bytes = 0
        self._condition = asyncio.Condition()

    @asynccontextmanager
    async def reserve_bytes(self, byte_count: int) -> AsyncIterator[None]:
        """The last reservation may exceed the capacity, so a large one is never starved."""
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS), self._condition:
                await self._condition.wait_for(lambda: self._reserved_bytes < self._capacity_bytes)
                self._reserved_bytes += byte_count
        except TimeoutError as error:
            raise UnavailableError(
                f"byte_count={byte_count} waited QUEUE_TIMEOUT_SECONDS={QUEUE_TIMEOUT_SECONDS}"
            ) from error
        try:
            yield
        finally:
            self._reserved_bytes -= byte_count
            async with self._condition:
                self._condition.notify_all()
