import asyncio

import pytest

from panelwise.uploads import budget, request_memory
from tests.support.api import get_error, post_lesson
from tests.support.factories import load_file_source
from tests.support.mock_openai import create_error_reply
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
async def start_unanswered_lesson(client, mock_openai):
    tasks = []

    async def start_unanswered_lesson(source):
        mock_openai.may_reply.clear()
        tasks.append(asyncio.create_task(post_lesson(client, source=source)))
        await wait_until(lambda: mock_openai.requests)

    yield start_unanswered_lesson
    mock_openai.may_reply.set()
    await asyncio.gather(*tasks)


@for_each_source
async def test_a_source_that_waits_too_long_for_memory_is_unavailable(
    client, start_unanswered_lesson, monkeypatch, source
):
    await start_unanswered_lesson(source)
    monkeypatch.setattr(budget, "QUEUE_TIMEOUT_SECONDS", 0.05)

    response = await post_lesson(client, source=source)

    assert get_error(response) == (503, "unavailable")


async def test_a_small_request_does_not_wait_for_uploads(client, start_unanswered_lesson):
    await start_unanswered_lesson(LARGE_TEXT)

    response = await post_lesson(client, source={"type": "text", "text": " " * 200_000})

    assert get_error(response) == (422, "empty_source")


@for_each_source
async def test_a_failed_request_releases_its_reservation(client, mock_openai, source):
    mock_openai.reply = create_error_reply(500)
    await post_lesson(client, source=source)
    mock_openai.reply = None

    response = await post_lesson(client, source=source)

    assert response.status_code == 200
