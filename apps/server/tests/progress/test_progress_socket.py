import asyncio
import json

import pytest
from websockets import InvalidStatus

from panelwise.lessons import service
from panelwise.progress import broker, router
from tests.support.api import post_lesson
from tests.support.databases import start_database, stop_database
from tests.support.mock_openai import create_error_reply
from tests.support.servers import (
    WAIT_TIMEOUT_SECONDS,
    create_client,
    open_progress_socket,
    serve_app,
    wait_until,
)

ALL_STEPS = ["reading", "structuring", "writing"]
BLANK_SOURCE = {"type": "text", "text": " "}


async def receive_steps(socket, step_count):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        return [json.loads(await socket.recv())["step"] for _ in range(step_count)]


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), WAIT_TIMEOUT_SECONDS)
    return socket.close_code


async def is_socket_accepted(client, progress_id="probe"):
    try:
        async with open_progress_socket(client, progress_id):
            return True
    except InvalidStatus:
        return False


async def test_sends_the_steps_in_order(network_client):
    async with open_progress_socket(network_client, "lesson-1") as socket:
        await post_lesson(network_client, progressId="lesson-1")

        assert await receive_steps(socket, 3) == ALL_STEPS


async def test_does_not_send_writing_if_no_text_arrives(network_client, mock_openai):
    mock_openai.reply = create_error_reply(500)

    async with open_progress_socket(network_client, "lesson-1") as socket:
        await post_lesson(network_client, progressId="lesson-1")
        steps = await receive_steps(socket, 2)
        await post_lesson(network_client, progressId="lesson-1")
        steps += await receive_steps(socket, 1)

    assert steps == ["reading", "structuring", "reading"]


async def test_does_not_send_the_steps_of_another_lesson(network_client):
    async with open_progress_socket(network_client, "lesson-1") as socket:
        await post_lesson(network_client, progressId="lesson-2", source=BLANK_SOURCE)
        await post_lesson(network_client, progressId="lesson-1")

        assert await receive_steps(socket, 3) == ALL_STEPS


async def test_sends_the_steps_of_a_request_to_another_replica(network_client, start_app):
    replica_client = create_client(await start_app())

    async with open_progress_socket(network_client, "lesson-1") as socket:
        await post_lesson(replica_client, progressId="lesson-1")

        assert await receive_steps(socket, 3) == ALL_STEPS


async def test_sends_steps_after_the_database_returns(start_app, isolated_database_url):
    app = await start_app(isolated_database_url)
    async with serve_app(app) as client, open_progress_socket(client, "lesson-1") as socket:
        stop_database(isolated_database_url)
        start_database(isolated_database_url)
        await wait_until(lambda: is_socket_accepted(client))

        await post_lesson(client, progressId="lesson-1")

        assert await receive_steps(socket, 3) == ALL_STEPS


async def test_refuses_a_socket_over_the_process_limit(network_client, monkeypatch):
    monkeypatch.setattr(broker, "MAX_SUBSCRIPTION_COUNT", 1)

    async with open_progress_socket(network_client, "lesson-1"):
        assert not await is_socket_accepted(network_client)


async def test_refuses_a_socket_over_the_client_limit(start_app):
    app = await start_app(client_text_requests_per_minute=1)

    async with serve_app(app) as client, open_progress_socket(client, "lesson-1"):
        assert not await is_socket_accepted(client)


async def test_a_closed_socket_no_longer_counts(start_app):
    async with serve_app(await start_app(client_text_requests_per_minute=1)) as client:
        assert await is_socket_accepted(client)

        await wait_until(lambda: is_socket_accepted(client))


@pytest.mark.parametrize("progress_id", ["a b", "x" * 101])
async def test_refuses_an_invalid_progress_id(network_client, progress_id):
    assert not await is_socket_accepted(network_client, progress_id)


async def test_closes_a_socket_at_the_end_of_its_lifetime(network_client, monkeypatch):
    monkeypatch.setattr(router, "MAX_SOCKET_LIFETIME_SECONDS", 0.05)

    async with open_progress_socket(network_client, "lesson-1") as socket:
        assert await wait_for_close_code(socket) == 1000


async def test_closes_a_socket_whose_client_sends_a_message(network_client):
    async with open_progress_socket(network_client, "lesson-1") as socket:
        await socket.send("message")

        assert await wait_for_close_code(socket) == 1000


async def test_repeats_the_reading_step_while_the_source_waits(network_client, monkeypatch):
    monkeypatch.setattr(service, "STEP_REPEAT_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr(service, "read_source", lambda _source: asyncio.Event().wait())

    async with open_progress_socket(network_client, "lesson-1") as socket:
        request_task = asyncio.create_task(post_lesson(network_client, progressId="lesson-1"))
        steps = await receive_steps(socket, 3)
        request_task.cancel()

    assert steps == ["reading"] * 3
