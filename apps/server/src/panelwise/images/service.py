from panelwise.generation import IMAGE_TIMEOUT_SECONDS, enforce_timeout
from panelwise.images.schemas import ImageRequest
from panelwise.provider.protocol import Provider
from panelwise.rate_limits.service import RequestQuota


async def generate_image(request: ImageRequest, provider: Provider, quota: RequestQuota) -> bytes:
    await quota.count_client_request()
    async with quota.count_provider_call(), enforce_timeout(IMAGE_TIMEOUT_SECONDS):
        return await provider.generate_image(request)
