import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from panelwise.errors import UnavailableError

# A request holds about five times its body's size in memory until the provider has answered.
UPLOAD_BUDGET_BYTES = 64 * 1024 * 1024
QUEUE_TIMEOUT_SECONDS = 60


class UploadBudget:
    """Bounds the total size of the request bodies that one process handles at once."""

    def __init__(self) -> None:
        self._available_bytes = UPLOAD_BUDGET_BYTES
        self._condition = asyncio.Condition()

    @asynccontextmanager
    async def reserve_bytes(self, byte_count: int) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS), self._condition:
                await self._condition.wait_for(lambda: byte_count <= self._available_bytes)
                self._available_bytes -= byte_count
        except TimeoutError as error:
            raise UnavailableError(
                f"byte_count={byte_count} waited QUEUE_TIMEOUT_SECONDS={QUEUE_TIMEOUT_SECONDS}"
            ) from error
        try:
            yield
        finally:
            self._available_bytes += byte_count
            async with self._condition:
                self._condition.notify_all()
