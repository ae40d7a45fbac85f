"""Runs a file parser in a worker process, whose memory and CPU time can be limited."""

import asyncio
import gc
import logging
import pickle
import resource
import signal
import sys
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial
from typing import Generic, NoReturn, TypeVar

from anyio import BrokenWorkerProcess, CapacityLimiter, to_process

from panelwise.errors import (
    PanelwiseError,
    SourceTooLargeError,
    UnavailableError,
    UnreadableFileError,
)
from panelwise.sources.limits import MEBIBYTE

MAX_PARSER_MEMORY_BYTES = 320 * MEBIBYTE
# Ends a parser that gets no CPU time, or whose native code never lets the signal handler run.
WALL_TIMEOUT_SECONDS = 120

ResultT = TypeVar("ResultT")


class CpuTimeExceeded(BaseException):
    """Not an `Exception`, which parsers catch to skip a damaged slide or image."""


@dataclass(frozen=True)
class ParserResult(Generic[ResultT]):
    value: ResultT
    byte_count: int


async def run_in_process(
    parser: Callable[[bytes], ResultT], data: bytes, max_cpu_seconds: float
) -> ParserResult[ResultT]:
    function = partial(_run_with_limits, parser, data, max_cpu_seconds)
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
) -> ParserResult[ResultT]:
    # The parsing libraries quote the file in their log records and exception messages.
    logging.disable()
    # The previous presentation is a reference cycle that would count against the memory limit.
    gc.collect()
    # What remains is the imported modules, which would take 50 ms to scan before every file.
    gc.freeze()
    try:
        with _limit_memory(), _limit_cpu_time(max_cpu_seconds):
            value = parser(data)
        return ParserResult(value, len(pickle.dumps(value)))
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


@contextmanager
def _limit_memory() -> Iterator[None]:
    """Ends with the parse: a worker that cannot receive the next file reads it as commands."""
    # Only Linux applies RLIMIT_DATA to memory mappings.
    if sys.platform != "linux":
        yield
        return
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_DATA)
    resource.setrlimit(resource.RLIMIT_DATA, (MAX_PARSER_MEMORY_BYTES, hard_limit))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_DATA, (soft_limit, hard_limit))
