"""Limits as they hold in real uvicorn processes."""

import asyncio
import time
from collections import Counter

import pytest

from panelwise.rate_limits.counter import WINDOW_SECONDS
from tests.support.api import post_forwarded_images, post_image
from tests.support.servers import WAIT_TIMEOUT_SECONDS


@pytest.fixture(autouse=True)
async def avoid_day_boundary():
    """These servers use the real clock, and their daily counters reset at midnight UTC."""
    seconds_until_midnight = -time.time() % WINDOW_SECONDS["day"]
    if seconds_until_midnight < WAIT_TIMEOUT_SECONDS:
        await asyncio.sleep(seconds_until_midnight)


@pytest.mark.parametrize("scope", ["CLIENT", "GLOBAL"])
async def test_a_limit_is_exact_across_two_workers(start_production_server, scope):
    limits = {f"{scope}_IMAGE_REQUESTS_PER_DAY": "25"}
    servers = [await start_production_server(**limits) for _ in range(2)]

    responses = await asyncio.gather(*(post_image(server.client) for server in servers * 50))

    assert Counter(response.status_code for response in responses) == {200: 25, 429: 75}


async def test_a_client_cannot_choose_its_address_with_a_header(start_production_server):
    server = await start_production_server(CLIENT_IMAGE_REQUESTS_PER_DAY="1")

    status_codes = await post_forwarded_images(server.client, "", "203.0.113.1", "203.0.113.2")

    assert status_codes == [200, 429, 429]


async def test_only_the_address_that_a_trusted_proxy_appends_counts(start_production_server):
    server = await start_production_server(
        CLIENT_IMAGE_REQUESTS_PER_DAY="1", FORWARDED_ALLOW_IPS="127.0.0.1"
    )

    status_codes = await post_forwarded_images(
        server.client, "203.0.113.1", "203.0.113.2", "203.0.113.3, 203.0.113.1"
    )

    assert status_codes == [200, 200, 429]
