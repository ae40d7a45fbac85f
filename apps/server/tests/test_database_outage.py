import asyncio
from unittest.mock import patch

import pytest

from panelwise import database
from tests.support.api import get_error, post_flashcards, post_image, post_lesson
from tests.support.database_proxy import serve_database_proxy
from tests.support.databases import start_database, stop_database
from tests.support.servers import create_client

# How long psycopg waits for an unresponsive server to confirm a cancellation.
DRIVER_CANCELLATION_SECONDS = 10


async def get_health(client):
    return await client.get("/health")


async def test_health_is_ok_while_the_database_is_up(client):
    response = await get_health(client)

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_health_is_unavailable_before_the_migrations(start_app, empty_database_url):
    client = create_client(await start_app(empty_database_url))

    response = await get_health(client)

    assert get_error(response) == (503, "unavailable")


@pytest.mark.parametrize("send_request", [get_health, post_lesson, post_image, post_flashcards])
async def test_routes_are_unavailable_while_the_database_is_down(
    start_app, isolated_database_url, mock_openai, send_request
):
    stop_database(isolated_database_url)
    client = create_client(await start_app(isolated_database_url))

    response = await send_request(client)

    assert get_error(response) == (503, "unavailable")
    assert mock_openai.requests == []


@pytest.mark.parametrize("send_request", [get_health, post_lesson])
async def test_routes_recover_without_a_restart(start_app, isolated_database_url, send_request):
    client = create_client(await start_app(isolated_database_url))

    responses = [await send_request(client)]
    stop_database(isolated_database_url)
    responses.append(await send_request(client))
    start_database(isolated_database_url)
    responses.append(await send_request(client))

    assert [response.status_code for response in responses] == [200, 503, 200]


async def test_a_restart_between_requests_fails_none(start_app, isolated_database_url):
    client = create_client(await start_app(isolated_database_url))
    await post_image(client)
    stop_database(isolated_database_url)
    start_database(isolated_database_url)

    response = await post_image(client)

    assert response.status_code == 200


@pytest.fixture
async def database_proxy(database_url):
    async with serve_database_proxy(database_url) as proxy:
        yield proxy


async def get_health_while_unresponsive(client, database_proxy):
    """Sends the request on a pooled connection whose server has stopped answering."""
    await get_health(client)
    database_proxy.may_forward.clear()
    with patch.object(database, "DATABASE_TIMEOUT_SECONDS", 0.1):
        response = await asyncio.wait_for(get_health(client), DRIVER_CANCELLATION_SECONDS)
    database_proxy.may_forward.set()
    return response


async def test_an_unresponsive_database_is_unavailable_at_the_timeout(start_app, database_proxy):
    client = create_client(await start_app(database_proxy.url))

    response = await get_health_while_unresponsive(client, database_proxy)

    assert get_error(response) == (503, "unavailable")


async def test_timeouts_do_not_exhaust_the_pool(start_app, database_proxy):
    client = create_client(await start_app(database_proxy.url))
    for _ in range(database.POOL_SIZE):
        await get_health_while_unresponsive(client, database_proxy)

    response = await get_health(client)

    assert response.status_code == 200
