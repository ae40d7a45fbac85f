"""Runs file parsers in worker processes, which can be killed where a thread cannot."""

import asyncio
import gc
import logging
import signal
import sys
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import AsyncExitStack, asynccontextmanager, contextmanager
from functools import partial
from typing import NoReturn, TypeVar

from anyio import BrokenWorkerProcess, CapacityLimiter, to_process
from anyio.lowlevel import RunVar

from panelwise.errors import (
    PanelwiseError,
    SourceTooLargeError,
    UnavailableError,
    UnreadableFileError,
)
from panelwise.sources.limits import MEBIBYTE

MAX_PARSER_MEMORY_BYTES = 320 * MEBIBYTE
# Large uploads already hold hundreds of megabytes in the server process, which leaves room under
# 1 GB for only one parser at its memory limit.
MIN_LARGE_FILE_BYTES = 10 * MEBIBYTE
# Ends a parser that gets no CPU time, or whose native code never lets the signal handler run.
WALL_TIMEOUT_SECONDS = 120

ResultT = TypeVar("ResultT")


class CpuTimeExceeded(BaseException):
    """Not an `Exception`, which parsers catch to skip a damaged slide or image."""


class ParserPool:
    """Runs at most `process_count` parsers at once, at most one of them on a large file."""

    def __init__(self, process_count: int) -> None:
        self._process_count = process_count
        # A limiter belongs to one event loop.
        self._process_limiter = RunVar[CapacityLimiter]("process_limiter")
        self._large_file_limiter = RunVar[CapacityLimiter]("large_file_limiter")

    async def run_parser(
        self, parser: Callable[[bytes], ResultT], data: bytes, max_cpu_seconds: float
    ) -> ResultT:
        """The limit is on CPU time, so an idle and a busy server give a file the same answer."""
        async with self._reserve_process(len(data)):
            function = partial(_run_with_limits, parser, data, max_cpu_seconds)
            task = asyncio.create_task(_run_in_worker(function))
            try:
                # AnyIO leaks a process whose start is cancelled, so a started parser runs on.
                return await asyncio.shield(task)
            finally:
                await asyncio.wait([task])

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


async def _run_in_worker(function: Callable[[], ResultT]) -> ResultT:
    try:
        async with asyncio.timeout(WALL_TIMEOUT_SECONDS):
            # AnyIO's default limiter would add a second queue, inside the timeout.
            return await to_process.run_sync(function, cancellable=True, limiter=CapacityLimiter(1))
    except TimeoutError:
        raise UnavailableError(
            f"The parser exceeded WALL_TIMEOUT_SECONDS={WALL_TIMEOUT_SECONDS}"
        ) from None
    except (BrokenWorkerProcess, OSError) as error:
        raise UnavailableError("The parser process did not start or was killed") from error


def _run_with_limits(
    parser: Callable[[bytes], ResultT], data: bytes, max_cpu_seconds: float
) -> ResultT:
    # The parsing libraries quote the file in their log records and exception messages.
    logging.disable()
    _limit_memory()
    # The previous presentation is a reference cycle that would count against the memory limit.
    gc.collect()
    try:
        with _limit_cpu_time(max_cpu_seconds):
            return parser(data)
    except PanelwiseError:
        raise
    except CpuTimeExceeded:
        raise SourceTooLargeError(f"Parsing exceeded max_cpu_seconds={max_cpu_seconds}") from None
    except MemoryError:
        raise SourceTooLargeError(
            f"Parsing exceeded MAX_PARSER_MEMORY_BYTES={MAX_PARSER_MEMORY_BYTES}"
        ) from None
    except Exception as error:
        raise UnreadableFileError(f"The parser raised {type(error).__name__}") from None


@contextmanager
def _limit_cpu_time(max_cpu_seconds: float) -> Iterator[None]:
    def raise_cpu_time_exceeded(_signal_number: int, _frame: object) -> NoReturn:
        raise CpuTimeExceeded

    signal.signal(signal.SIGPROF, raise_cpu_time_exceeded)
    signal.setitimer(signal.ITIMER_PROF, max_cpu_seconds)
    try:
        yield
    finally:
        signal.setitimer(signal.ITIMER_PROF, 0)


def _limit_memory() -> None:
    # Only Linux applies RLIMIT_DATA to memory mappings.
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_DATA, (MAX_PARSER_MEMORY_BYTES, MAX_PARSER_MEMORY_BYTES))
