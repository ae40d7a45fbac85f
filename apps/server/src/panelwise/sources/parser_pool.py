"""Runs file parsers in worker processes, which can be killed where a thread cannot."""

import asyncio
import gc
import logging
import sys
from collections.abc import Callable
from typing import TypeVar

from anyio import BrokenWorkerProcess, CapacityLimiter, to_process
from anyio.lowlevel import RunVar

from panelwise.errors import PanelwiseError, SourceTooLargeError, UnreadableFileError
from panelwise.sources.limits import MEBIBYTE

MAX_PARSER_MEMORY_BYTES = 320 * MEBIBYTE

ResultT = TypeVar("ResultT")


class ParserPool:
    """Runs at most `process_count` parsers at once and queues the others."""

    def __init__(self, process_count: int) -> None:
        self._process_count = process_count
        self._limiter = RunVar[CapacityLimiter]("parser_limiter")

    async def run_parser(
        self, parser: Callable[[bytes], ResultT], data: bytes, timeout_seconds: float
    ) -> ResultT:
        """`timeout_seconds` excludes queue time, so that load never makes a file too large."""
        try:
            async with self._get_limiter(), asyncio.timeout(timeout_seconds):
                # AnyIO's default limiter would add a second queue, inside the timeout.
                return await to_process.run_sync(
                    _run_in_worker, parser, data, cancellable=True, limiter=CapacityLimiter(1)
                )
        except TimeoutError:
            raise SourceTooLargeError(
                f"Parsing exceeded timeout_seconds={timeout_seconds}"
            ) from None
        except BrokenWorkerProcess as error:
            raise UnreadableFileError("The parser process exited without a result") from error

    def _get_limiter(self) -> CapacityLimiter:
        # A limiter belongs to one event loop.
        if self._limiter.get(None) is None:
            self._limiter.set(CapacityLimiter(self._process_count))
        return self._limiter.get()


def _run_in_worker(parser: Callable[[bytes], ResultT], data: bytes) -> ResultT:
    # The parsing libraries quote the file in their log records and exception messages.
    logging.disable()
    _limit_memory()
    # The previous deck is a reference cycle that would count against the memory limit.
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
