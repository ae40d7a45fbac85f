import asyncio
import os
import sys

import psutil
import pytest

from panelwise.errors import SourceTooLargeError, UnavailableError, UnreadableFileError
from panelwise.sources import parser_process
from panelwise.sources.limits import MAX_FILE_BYTES
from panelwise.sources.parser_pool import MIN_LARGE_FILE_BYTES, ParserPool
from tests.sources import parsers
from tests.support.servers import wait_until

MAX_CPU_SECONDS = 60
requires_memory_limit = pytest.mark.skipif(sys.platform != "linux", reason="Linux only")


@pytest.fixture
def pool():
    return ParserPool(process_count=1)


def list_workers():
    children = psutil.Process().children()
    return [child for child in children if "anyio.to_process" in child.cmdline()]


async def kill_idle_workers():
    workers = list_workers()
    for worker in workers:
        worker.kill()
    await wait_until(lambda: not any(worker.is_running() for worker in workers))
    # The event loop learns of an exit just after the process is gone.
    await asyncio.sleep(0.1)


async def test_runs_a_parser_in_another_process(pool):
    assert await pool.run_parser(parsers.get_process_id, b"", MAX_CPU_SECONDS) != os.getpid()


async def test_starts_no_more_processes_than_process_count():
    pool = ParserPool(process_count=2)

    process_ids = await asyncio.gather(
        *(
            pool.run_parser(parsers.get_process_id, bytes(size), MAX_CPU_SECONDS)
            for size in range(10)
        )
    )

    assert len(set(process_ids)) == 2


async def test_parses_large_files_one_at_a_time():
    pool = ParserPool(process_count=2)
    files = [bytes(MIN_LARGE_FILE_BYTES + index) for index in range(3)]

    process_ids = await asyncio.gather(
        *(pool.run_parser(parsers.get_process_id, data, MAX_CPU_SECONDS) for data in files)
    )

    assert len(set(process_ids)) == 1


async def test_parses_the_same_file_once_for_concurrent_requests(pool):
    files = [b"class notes", b"class notes", b"other notes"]

    first_id, same_file_id, other_file_id = await asyncio.gather(
        *(pool.run_parser(parsers.create_unique_id, data, MAX_CPU_SECONDS) for data in files)
    )

    assert first_id == same_file_id != other_file_id


async def test_a_cancelled_request_does_not_fail_one_that_shares_its_parse(pool):
    first_task, second_task = (
        asyncio.create_task(pool.run_parser(parsers.sleep_for_seconds, b"0.2", MAX_CPU_SECONDS))
        for _ in range(2)
    )
    await asyncio.sleep(0.05)

    first_task.cancel()

    assert await second_task in [worker.pid for worker in list_workers()]


async def test_counts_only_cpu_time(pool):
    assert await pool.run_parser(parsers.sleep_for_seconds, b"0.3", max_cpu_seconds=0.1)


async def test_reports_excess_cpu_time_as_source_too_large(pool):
    with pytest.raises(SourceTooLargeError, match=r"max_cpu_seconds=0\.05"):
        await pool.run_parser(parsers.compute_and_ignore_errors, b"", max_cpu_seconds=0.05)


async def test_reports_a_stalled_parser_as_unavailable(pool, monkeypatch):
    await pool.run_parser(parsers.get_process_id, b"", MAX_CPU_SECONDS)
    monkeypatch.setattr(parser_process, "WALL_TIMEOUT_SECONDS", 0.1)

    with pytest.raises(UnavailableError, match="WALL_TIMEOUT_SECONDS"):
        await pool.run_parser(parsers.sleep_for_seconds, b"600", MAX_CPU_SECONDS)


async def test_reuses_a_process_that_was_starting_when_its_request_was_cancelled(pool):
    await kill_idle_workers()
    task = asyncio.create_task(pool.run_parser(parsers.get_process_id, b"", MAX_CPU_SECONDS))
    await wait_until(list_workers)

    task.cancel()
    process_id = await pool.run_parser(parsers.get_process_id, b"", MAX_CPU_SECONDS)

    assert [worker.pid for worker in list_workers()] == [process_id]


@requires_memory_limit
async def test_reports_excess_memory_as_source_too_large(pool):
    with pytest.raises(SourceTooLargeError, match="MAX_PARSER_MEMORY_BYTES"):
        await pool.run_parser(parsers.allocate_mebibytes, b"400", MAX_CPU_SECONDS)


@requires_memory_limit
async def test_reads_a_large_file_after_a_parse_that_reached_the_memory_limit(pool):
    await pool.run_parser(parsers.fill_memory_with_garbage, b"", MAX_CPU_SECONDS)

    assert await pool.run_parser(len, bytes(MAX_FILE_BYTES), MAX_CPU_SECONDS) == MAX_FILE_BYTES


async def test_omits_the_content_from_a_parser_error(pool):
    with pytest.raises(UnreadableFileError, match=r"^The parser raised ValueError$"):
        await pool.run_parser(parsers.raise_with_content, b"private notes", MAX_CPU_SECONDS)


async def test_disables_logging_in_the_parser_process(pool):
    assert await pool.run_parser(parsers.is_logging_enabled, b"", MAX_CPU_SECONDS) is False


async def test_reports_a_killed_parser_as_unavailable(pool):
    with pytest.raises(UnavailableError, match="killed"):
        await pool.run_parser(parsers.kill_process, b"", MAX_CPU_SECONDS)
