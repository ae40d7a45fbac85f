"""Runs file parsers in worker processes, which can be killed where a thread cannot."""

import asyncio
import gc
import logging
import sys
from collections.abc import AsyncIterator, Callable
from contextlib import AsyncExitStack, asynccontextmanager
from typing import TypeVar

from anyio import BrokenWorkerProcess, CapacityLimiter, to_process
from anyio.lowlevel import RunVar

from panelwise.errors import PanelwiseError, SourceTooLargeError, UnreadableFileError
from panelwise.sources.limits import MEBIBYTE

MAX_PARSER_MEMORY_BYTES = 320 * MEBIBYTE
# Large uploads already hold hundreds of megabytes in the server process, which leaves room under
# 1 GB for only one parser at its memory limit.
MIN_LARGE_FILE_BYTES = 10 * MEBIBYTE

ResultT = TypeVar("ResultT")


class ParserPool:
    """Runs at most `process_count` parsers at once, at most one of them on a large file."""

    def __init__(self, process_count: int) -> None:
        self._process_count = process_count
        # A limiter belongs to one event loop.
        self._process_limiter = RunVar[CapacityLimiter]("process_limiter")
        self._large_file_limiter = RunVar[CapacityLimiter]("large_file_limiter")

    async def run_parser(
        self, parser: Callable[[bytes], ResultT], data: bytes, timeout_seconds: float
    ) -> ResultT:
        """`timeout_seconds` excludes queue and start-up time, which the file does not cause."""
        # AnyIO's default limiter would add a second queue, inside the timeout.
        limiter = CapacityLimiter(1)
        try:
            async with self._reserve_process(len(data)):
                await to_process.run_sync(_import_parser, parser, cancellable=True, limiter=limiter)
                async with asyncio.timeout(timeout_seconds):
                    return await to_process.run_sync(
                        _run_in_worker, parser, data, cancellable=True, limiter=limiter
                    )
        except TimeoutError:
            raise SourceTooLargeError(
                f"Parsing exceeded timeout_seconds={timeout_seconds}"
            ) from None
        except BrokenWorkerProcess as error:
            raise UnreadableFileError("The parser process exited without a result") from error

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


def _import_parser(_parser: object) -> None:
    """Unpickling `_parser` imports its module. AnyIO gives the next call to the same process."""


def _run_in_worker(parser: Callable[[bytes], ResultT], data: bytes) -> ResultT:
    # The parsing libraries quote the file in their log records and exception messages.
    logging.disable()
    _limit_memory()
    # The previous presentation is a reference cycle that would count against the memory limit.
    gc.collect()
    try:
        return parser(data)
    except PanelwiseError:
        raise
    except MemoryError:
        raise SourceTooLargeError(
            f"Parsing exceeded MAX_PARSER_MEMORY_BYTES={MAX_PARSER_MEMORY_BYTES}"
        ) from None
    except Exception as error:
        raise UnreadableFileError(f"{parser.__name__} raised {type(error).__name__}") from None


def _limit_memory() -> None:
    # Only Linux applies RLIMIT_DATA to memory mappings.
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_DATA, (MAX_PARSER_MEMORY_BYTES, MAX_PARSER_MEMORY_BYTES))
