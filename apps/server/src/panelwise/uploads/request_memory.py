"""Reserves memory for a request's body and parser results, until the provider has them."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from contextvars import ContextVar
from dataclasses import dataclass

from panelwise.errors import UnavailableError
from panelwise.sources.limits import MEBIBYTE

MAX_SMALL_BODY_BYTES = 256 * 1024

# A file takes about three times its body's size. A text takes up to twelve times, because Python
# stores every character of a string with an emoji in 4 bytes.
LARGE_BODY_BUDGET_BYTES = 48 * MEBIBYTE
SMALL_BODY_BUDGET_BYTES = 16 * MEBIBYTE
# Independent of the body's size: a presentation of 2 MB can yield 20 MB of images.
PARSER_RESULT_BUDGET_BYTES = 96 * MEBIBYTE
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


class MemoryBudgets:
    def __init__(self) -> None:
        self.large_bodies = ByteBudget(LARGE_BODY_BUDGET_BYTES)
        # Separate, so that a question or an image never queues behind uploads.
        self.small_bodies = ByteBudget(SMALL_BODY_BUDGET_BYTES)
        self.parser_results = ByteBudget(PARSER_RESULT_BUDGET_BYTES)


@dataclass(frozen=True)
class RequestMemory:
    budgets: MemoryBudgets
    reservations: AsyncExitStack


request_memory: ContextVar[RequestMemory] = ContextVar("request_memory")


@asynccontextmanager
async def reserve_body_memory(budgets: MemoryBudgets, byte_count: int) -> AsyncIterator[None]:
    budget = budgets.large_bodies if byte_count > MAX_SMALL_BODY_BYTES else budgets.small_bodies
    async with AsyncExitStack() as reservations:
        await reservations.enter_async_context(budget.reserve_bytes(byte_count))
        token = request_memory.set(RequestMemory(budgets, reservations))
        try:
            yield
        finally:
            request_memory.reset(token)


async def reserve_parser_result_memory(byte_count: int) -> None:
    """Adds to the current request's reservation, if there is a request."""
    if memory := request_memory.get(None):
        reservation = memory.budgets.parser_results.reserve_bytes(byte_count)
        await memory.reservations.enter_async_context(reservation)
