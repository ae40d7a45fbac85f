import asyncio
import os
import sys

import pytest

from panelwise.errors import SourceTooLargeError, UnreadableFileError
from panelwise.sources.parser_pool import MIN_LARGE_FILE_BYTES, ParserPool
from tests.sources import parsers
from tests.support.servers import wait_until

TIMEOUT_SECONDS = 60


@pytest.fixture
def pool():
    return ParserPool(process_count=1)


async def test_runs_a_parser_in_another_process(pool):
    assert await pool.run_parser(parsers.get_process_id, b"", TIMEOUT_SECONDS) != os.getpid()


async def test_starts_no_more_processes_than_process_count():
    pool = ParserPool(process_count=2)

    process_ids = await asyncio.gather(
        *(pool.run_parser(parsers.sleep_for_seconds, b"0.05", TIMEOUT_SECONDS) for _ in range(10))
    )

    assert len(set(process_ids)) == 2


async def test_parses_large_files_one_at_a_time():
    pool = ParserPool(process_count=2)
    data = bytes(MIN_LARGE_FILE_BYTES)

    process_ids = await asyncio.gather(
        *(pool.run_parser(parsers.get_process_id, data, TIMEOUT_SECONDS) for _ in range(3))
    )

    assert len(set(process_ids)) == 1


async def test_excludes_queue_time_from_the_timeout(pool):
    first_process_id, queued_process_id = await asyncio.gather(
        pool.run_parser(parsers.sleep_for_seconds, b"3", TIMEOUT_SECONDS),
        pool.run_parser(parsers.get_process_id, b"", timeout_seconds=2.9),
    )

    assert queued_process_id == first_process_id


async def test_excludes_start_up_time_from_the_timeout(pool):
    parser = parsers.SlowLoadingParser(delay_seconds=3)

    assert await pool.run_parser(parser, b"data", timeout_seconds=2.9) == 4


async def test_reports_a_timeout_as_source_too_large(pool):
    with pytest.raises(SourceTooLargeError, match=r"timeout_seconds=0\.5"):
        await pool.run_parser(parsers.sleep_for_seconds, b"600", timeout_seconds=0.5)


async def test_kills_the_parser_of_a_cancelled_request(pool, tmp_path):
    path = tmp_path / "process-id"
    path.touch()
    task = asyncio.create_task(
        pool.run_parser(parsers.write_process_id_and_block, bytes(path), TIMEOUT_SECONDS)
    )
    await wait_until(path.read_text)

    task.cancel()
    await asyncio.wait([task])

    with pytest.raises(ProcessLookupError):
        os.kill(int(path.read_text()), 0)


@pytest.mark.skipif(sys.platform != "linux", reason="The memory limit applies only on Linux")
async def test_reports_excess_memory_as_source_too_large(pool):
    with pytest.raises(SourceTooLargeError, match="MAX_PARSER_MEMORY_BYTES"):
        await pool.run_parser(parsers.allocate_mebibytes, b"400", TIMEOUT_SECONDS)


async def test_omits_the_content_from_a_parser_error(pool):
    with pytest.raises(UnreadableFileError, match=r"^raise_with_content raised ValueError$"):
        await pool.run_parser(parsers.raise_with_content, b"private notes", TIMEOUT_SECONDS)


async def test_disables_logging_in_the_parser_process(pool):
    assert await pool.run_parser(parsers.is_logging_enabled, b"", TIMEOUT_SECONDS) is False


async def test_reports_a_crashed_parser_as_unreadable_file(pool):
    with pytest.raises(UnreadableFileError, match="exited"):
        await pool.run_parser(parsers.exit_process, b"", TIMEOUT_SECONDS)
