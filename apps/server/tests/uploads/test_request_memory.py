import asyncio
import gc

import pytest

from panelwise.sources.material import SourcePage
from panelwise.sources.schemas import TextSource
from panelwise.uploads import request_memory
from tests.support.api import get_error, post_lesson
from tests.support.factories import load_file_source
from tests.support.mock_openai import create_error_reply
from tests.support.provider_stream import ProviderStream
from tests.support.servers import create_client, wait_until

LARGE_TEXT = {"type": "text", "text": "x" * 300_000}
SMALL_TEXT = {"type": "text", "text": "x" * 250_000}
PRESENTATION = load_file_source("pictures-only.pptx")

for_each_source = pytest.mark.parametrize(
    "source", [LARGE_TEXT, SMALL_TEXT, PRESENTATION], ids=["large", "small", "parser_result"]
)


@pytest.fixture
async def client(start_app, monkeypatch):
    """A client of an API whose budgets fit one of each source."""
    monkeypatch.setattr(request_memory, "LARGE_BODY_BUDGET_BYTES", 200_000)
    monkeypatch.setattr(request_memory, "SMALL_BODY_BUDGET_BYTES", 200_000)
    monkeypatch.setattr(request_memory, "PARSER_RESULT_BUDGET_BYTES", 1_000)
    return create_client(await start_app())


@pytest.fixture
async def start_lesson(client, mock_openai):
    """Its reply never ends. While `mock_openai.may_reply` is clear, it does not begin either."""
    tasks = []

    async def start_lesson(source):
        mock_openai.reply = ProviderStream().reply
        tasks.append(asyncio.create_task(post_lesson(client, source=source)))
        await wait_until(lambda: mock_openai.requests)
        mock_openai.reply = None

    yield start_lesson
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)


@for_each_source
async def test_a_source_that_waits_too_long_for_memory_is_unavailable(
    client, mock_openai, start_lesson, monkeypatch, source
):
    mock_openai.may_reply.clear()
    await start_lesson(source)
    monkeypatch.setattr(request_memory, "QUEUE_TIMEOUT_SECONDS", 0.05)

    response = await post_lesson(client, source=source)

    assert get_error(response) == (503, "unavailable")


async def test_a_small_request_does_not_wait_for_uploads(client, mock_openai, start_lesson):
    mock_openai.may_reply.clear()
    await start_lesson(LARGE_TEXT)

    response = await post_lesson(client, source={"type": "text", "text": " " * 200_000})

    assert get_error(response) == (422, "empty_source")


@for_each_source
async def test_a_failed_request_releases_its_reservation(client, mock_openai, source):
    mock_openai.reply = create_error_reply(500)
    await post_lesson(client, source=source)
    mock_openai.reply = None

    response = await post_lesson(client, source=source)

    assert response.status_code == 200


@for_each_source
async def test_a_lesson_that_is_being_written_holds_no_reservation(client, start_lesson, source):
    await start_lesson(source)

    response = await post_lesson(client, source=source)

    assert response.status_code == 200


async def test_a_lesson_that_is_being_written_does_not_hold_its_source(client, start_lesson):
    await start_lesson({"type": "text", "text": "A source to release"})
    await client.get("/health")

    sources = [item for item in gc.get_objects() if type(item) in {TextSource, SourcePage}]

    assert "A source to release" not in [source.text for source in sources]
