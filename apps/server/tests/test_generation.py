import asyncio

import pytest

from tests.support.api import get_error, post_explanation, post_flashcards, post_image, post_lesson
from tests.support.servers import wait_until


@pytest.mark.parametrize(
    "post_request", [post_lesson, post_image, post_flashcards, post_explanation]
)
async def test_a_disconnect_cancels_the_provider_call(
    network_client, mock_openai, log_stream, post_request
):
    mock_openai.may_reply.clear()
    request_task = asyncio.create_task(post_request(network_client))
    await wait_until(lambda: mock_openai.requests)

    request_task.cancel()
    await wait_until(lambda: "client_disconnected" in log_stream.getvalue())

    assert mock_openai.cancelled_count == 1


@pytest.mark.parametrize(
    ("post_request", "timeout_name"),
    [
        (post_lesson, "generation.TEXT_TIMEOUT_SECONDS"),
        (post_image, "images.service.IMAGE_TIMEOUT_SECONDS"),
        (post_flashcards, "generation.TEXT_TIMEOUT_SECONDS"),
    ],
)
async def test_a_generation_past_its_deadline_times_out(
    client, mock_openai, monkeypatch, post_request, timeout_name
):
    monkeypatch.setattr(f"panelwise.{timeout_name}", 0.2)
    mock_openai.may_reply.clear()

    response = await post_request(client)

    assert get_error(response) == (504, "timeout")


async def test_provider_calls_hold_no_database_connection(client, mock_openai):
    mock_openai.may_reply.clear()
    lessons = asyncio.gather(*(post_lesson(client) for _ in range(20)))
    await wait_until(lambda: len(mock_openai.requests) == 20)

    response = await client.get("/health")
    mock_openai.may_reply.set()
    await lessons

    assert response.status_code == 200
