import asyncio
from contextlib import suppress

import psutil
import pytest

from panelwise.sources.limits import MAX_FILE_BYTES
from panelwise.uploads import budget
from tests.sources.pdfs import create_pdf_with_size
from tests.support.api import get_error, post_lesson
from tests.support.factories import create_file_source
from tests.support.mock_openai import create_error_reply
from tests.support.servers import POLL_INTERVAL_SECONDS, create_client, wait_until

LARGE_SOURCE = {"type": "text", "text": "x" * 300_000}


@pytest.fixture
async def client(start_app, monkeypatch):
    """A client of an API whose budget fits one LARGE_SOURCE."""
    monkeypatch.setattr(budget, "UPLOAD_BUDGET_BYTES", 400_000)
    return create_client(await start_app())


@pytest.fixture
async def pending_upload(client, mock_openai):
    mock_openai.may_reply.clear()
    upload_task = asyncio.create_task(post_lesson(client, source=LARGE_SOURCE))
    await wait_until(lambda: mock_openai.requests)
    yield
    mock_openai.may_reply.set()
    await upload_task


async def measure_peak_memory(pid, future):
    """Samples the resident bytes of a process and its children until `future` is done."""
    process = psutil.Process(pid)
    peak_bytes = 0
    while not future.done():
        with suppress(psutil.NoSuchProcess):
            processes = [process, *process.children(recursive=True)]
            peak_bytes = max(peak_bytes, sum(member.memory_info().rss for member in processes))
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    return peak_bytes


@pytest.mark.usefixtures("pending_upload")
async def test_an_upload_that_waits_too_long_is_unavailable(client, monkeypatch):
    monkeypatch.setattr(budget, "QUEUE_TIMEOUT_SECONDS", 0.05)

    response = await post_lesson(client, source=LARGE_SOURCE)

    assert get_error(response) == (503, "unavailable")


@pytest.mark.usefixtures("pending_upload")
async def test_a_small_request_does_not_wait_for_uploads(client):
    response = await post_lesson(client, source={"type": "text", "text": " " * 200_000})

    assert get_error(response) == (422, "empty_source")


async def test_a_failed_upload_releases_its_bytes(client, mock_openai):
    mock_openai.reply = create_error_reply(500)
    await post_lesson(client, source=LARGE_SOURCE)
    mock_openai.reply = None

    response = await post_lesson(client, source=LARGE_SOURCE)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("reply", "expected_status"), [(None, 200), (create_error_reply(500), 503)]
)
async def test_ten_largest_uploads_keep_the_server_under_1_gigabyte(
    start_production_server, mock_openai, reply, expected_status
):
    server = await start_production_server()
    source = create_file_source(create_pdf_with_size(MAX_FILE_BYTES))
    mock_openai.reply = reply
    mock_openai.delay_seconds = 1

    uploads = asyncio.gather(*(post_lesson(server.client, source=source) for _ in range(10)))
    peak_bytes = await measure_peak_memory(server.pid, uploads)

    assert [response.status_code for response in await uploads] == [expected_status] * 10
    assert peak_bytes < 1_000_000_000
