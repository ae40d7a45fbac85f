"""With FORWARDED_ALLOW_IPS unset, X-Forwarded-For gives no client a second quota."""

import pytest

from tests.support.api import post_forwarded_images
from tests.support.servers import CLIENT_ADDRESS, LOOPBACK_ADDRESS, create_client


@pytest.mark.parametrize("header_value", [CLIENT_ADDRESS, LOOPBACK_ADDRESS, "198.51.100.1:4000"])
async def test_a_direct_client_keeps_its_counter(start_app, header_value):
    client = create_client(await start_app(client_image_requests_per_day=1))

    assert await post_forwarded_images(client, "", header_value) == [200, 429]


async def test_refuses_a_direct_client_that_forwards_its_own_address_with_a_port(client):
    assert await post_forwarded_images(client, f"{CLIENT_ADDRESS}:4000") == [422]


@pytest.mark.parametrize("header_value", ["203.0.113.1:4000", "[2001:db8::1]:4000"])
async def test_refuses_a_loopback_client_that_forwards_a_port(network_client, header_value):
    assert await post_forwarded_images(network_client, header_value) == [422]
