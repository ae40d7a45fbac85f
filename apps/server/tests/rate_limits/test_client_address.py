"""uvicorn applies X-Forwarded-For only for a trusted proxy, by default one on loopback."""

from tests.support.api import post_forwarded_images
from tests.support.servers import serve_app


async def test_only_the_address_that_a_trusted_proxy_appends_counts(start_app):
    async with serve_app(await start_app(client_image_requests_per_day=1)) as client:
        status_codes = await post_forwarded_images(
            client, "203.0.113.1", "203.0.113.2", "203.0.113.3, 203.0.113.1"
        )

    assert status_codes == [200, 200, 429]


async def test_an_untrusted_peer_cannot_choose_its_address(start_app, monkeypatch):
    monkeypatch.setenv("FORWARDED_ALLOW_IPS", "198.51.100.1")

    async with serve_app(await start_app(client_image_requests_per_day=1)) as client:
        status_codes = await post_forwarded_images(client, "", "203.0.113.1", "203.0.113.2:4000")

    assert status_codes == [200, 429, 429]
