import asyncio
from collections import Counter
from contextlib import AsyncExitStack

from panelwise import database
from tests.support.api import get_error, post_flashcards, post_image, post_lesson
from tests.support.servers import create_client

LEARNER_COUNT = 30


async def count_status_codes(requests):
    return Counter(response.status_code for response in await asyncio.gather(*requests))


async def hold_connection(app, seconds):
    async with app.state.database.acquire_connection():
        await asyncio.sleep(seconds)


async def test_a_limit_is_exact_across_two_replicas(start_app):
    clients = [create_client(await start_app(global_image_requests_per_day=10)) for _ in range(2)]

    status_counts = await count_status_codes(map(post_image, clients * 20))

    assert status_counts == {200: 10, 429: 30}


async def test_a_class_gets_lessons_and_flashcards_in_the_same_minute(client):
    requests = [post(client) for post in [post_lesson, post_flashcards] * LEARNER_COUNT]

    assert await count_status_codes(requests) == {200: 2 * LEARNER_COUNT}


async def test_waiting_behind_a_burst_does_not_count_as_a_database_timeout(start_app, monkeypatch):
    app = await start_app()
    await asyncio.gather(*(hold_connection(app, 0) for _ in range(database.POOL_SIZE)))
    monkeypatch.setattr(database, "DATABASE_TIMEOUT_SECONDS", 1)
    burst = asyncio.gather(*(hold_connection(app, 0.006) for _ in range(1_000)))

    response = await post_image(create_client(app))

    await burst
    assert response.status_code == 200


async def test_a_request_that_gets_no_connection_is_unavailable(start_app, monkeypatch):
    app = await start_app()
    monkeypatch.setattr(database, "QUEUE_TIMEOUT_SECONDS", 0.01)

    async with AsyncExitStack() as stack:
        for _ in range(database.POOL_SIZE):
            await stack.enter_async_context(app.state.database.acquire_connection())
        response = await post_image(create_client(app))

    assert get_error(response) == (503, "unavailable")
