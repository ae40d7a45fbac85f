import asyncio

import httpx2
import pytest

from tests.support.api import get_error, post_flashcards, post_image, post_lesson, stream_lesson
from tests.support.mock_openai import (
    create_error_reply,
    create_failed_reply,
    create_refusal_reply,
    create_text_reply,
)
from tests.support.servers import create_client, serve_app, wait_until

LIMIT_EXCEEDED = (429, "daily_limit_exceeded")
REFUNDED_REPLIES = {
    "rate limit": create_error_reply(429),
    "invalid key": create_error_reply(401),
    "outage": create_error_reply(500),
    "connection refused": httpx2.ConnectError("refused"),
    "failure after status 200": create_failed_reply("server_error"),
}
CHARGED_REPLIES = {
    "policy error": create_error_reply(400, "invalid_prompt"),
    "refusal": create_refusal_reply(),
    "unusable reply": create_text_reply("Here is your lesson"),
}


@pytest.fixture
async def app(start_app):
    """Allows one request of each kind, so a second needs a refund to both daily limits."""
    return await start_app(
        client_text_requests_per_day=1,
        global_text_requests_per_day=1,
        client_image_requests_per_day=1,
        global_image_requests_per_day=1,
    )


@pytest.mark.parametrize("post_request", [stream_lesson, post_image, post_flashcards])
@pytest.mark.parametrize("reply", REFUNDED_REPLIES.values(), ids=REFUNDED_REPLIES)
async def test_refunds_a_call_that_the_provider_fails(app, mock_openai, post_request, reply):
    mock_openai.reply = reply
    await post_request(create_client(app))
    mock_openai.reply = None

    response = await post_request(create_client(app))

    assert response.status_code == 200


async def test_refunds_a_call_that_the_provider_leaves_unanswered(app, mock_openai, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("panelwise.generation.TEXT_TIMEOUT_SECONDS", 0.05)
        mock_openai.may_reply.clear()
        await post_lesson(create_client(app))
    mock_openai.may_reply.set()

    response = await post_lesson(create_client(app))

    assert response.status_code == 200


@pytest.mark.parametrize("reply", CHARGED_REPLIES.values(), ids=CHARGED_REPLIES)
async def test_does_not_refund_a_call_that_the_provider_serves(app, mock_openai, reply):
    mock_openai.reply = reply
    await stream_lesson(create_client(app))

    response = await post_lesson(create_client(app))

    assert get_error(response) == LIMIT_EXCEEDED


async def test_does_not_refund_a_call_that_the_client_abandons(app, mock_openai, log_stream):
    mock_openai.may_reply.clear()
    async with serve_app(app) as client:
        request_task = asyncio.create_task(post_lesson(client))
        await wait_until(lambda: mock_openai.requests)
        request_task.cancel()
        await wait_until(lambda: "client_disconnected" in log_stream.getvalue())
        mock_openai.may_reply.set()

        response = await post_lesson(client)

    assert get_error(response) == LIMIT_EXCEEDED
