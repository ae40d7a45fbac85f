"""Queues files for a bounded number of parser processes."""

import asyncio
import pickle
from collections.abc import AsyncIterator, Callable
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass, field
from typing import Any, Generic
from weakref import WeakValueDictionary

from anyio import CapacityLimiter
from anyio.lowlevel import RunVar

from panelwise.sources.limits import MEBIBYTE
from panelwise.sources.parser_process import ParserResult, ResultT, run_in_process
from panelwise.uploads.request_memory import reserve_parser_result_memory

# Large uploads already hold hundreds of megabytes in the server process, which leaves room under
# 1 GB for only one parser at its memory limit.
MIN_LARGE_FILE_BYTES = 10 * MEBIBYTE


@dataclass
class _SharedParse(Generic[ResultT]):
    """Exists only while requests wait for it. If one of them fails, the next parses again."""

    lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    result: ParserResult[ResultT] | None = None


class ParserPool:
    """Runs at most `process_count` parsers at once, at most one of them on a large file."""

    def __init__(self, process_count: int) -> None:
        self._process_count = process_count
        # A limiter belongs to one event loop.
        self._process_limiter = RunVar[CapacityLimiter]("process_limiter")
        self._large_file_limiter = RunVar[CapacityLimiter]("large_file_limiter")
        self._shared_parses = WeakValueDictionary[tuple[bytes, bytes], _SharedParse[Any]]()

    async def run_parser(
        self, parser: Callable[[bytes], ResultT], data: bytes, max_cpu_seconds: float
    ) -> ResultT:
        """The limit is on CPU time, so an idle and a busy server give a file the same answer."""
        # A class sends the same file at the same time, and one parse serves them all.
        key = (pickle.dumps(parser), data)
        parse: _SharedParse[ResultT] = self._shared_parses.setdefault(key, _SharedParse())
        async with parse.lock:
            if parse.result is None:
                parse.result = await self._parse_file(parser, data, max_cpu_seconds)
            return parse.result.value

    async def _parse_file(
        self, parser: Callable[[bytes], ResultT], data: bytes, max_cpu_seconds: float
    ) -> ParserResult[ResultT]:
        async with self._reserve_process(len(data)):
            task = asyncio.create_task(run_in_process(parser, data, max_cpu_seconds))
            try:
                # AnyIO leaks a process whose start is cancelled, so a started parser runs on.
                result = await asyncio.shield(task)
            finally:
                await asyncio.wait([task])
            # The process stays reserved meanwhile, so results cannot pile up outside the budget.
            await reserve_parser_result_memory(result.byte_count)
            return result

    @asynccontextmanager
    async def _reserve_process(self, byte_count: int) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            if byte_count >= MIN_LARGE_FILE_BYTES:
                await stack.enter_async_context(_get_limiter(self._large_file_limiter, capacity=1))
            async with _get_limiter(self._process_limiter, self._process_count):
                yield


def _get_limiter(variable: RunVar[CapacityLimiter], capacity: int) -> CapacityLimiter:
    if variable.get(None) is None:
        variable.set(CapacityLimiter(capacity))
    return variable.get()
