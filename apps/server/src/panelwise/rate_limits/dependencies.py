from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from panelwise.dependencies import EngineDependency, SettingsDependency
from panelwise.rate_limits.client_key import derive_client_key, get_client_address
from panelwise.rate_limits.service import Limit, RequestQuota


async def get_request_time() -> datetime:
    return datetime.now(UTC)


RequestTimeDependency = Annotated[datetime, Depends(get_request_time)]


async def get_client_key(
    connection: HTTPConnection, settings: SettingsDependency, request_time: RequestTimeDependency
) -> str:
    host = get_client_address(connection, has_trusted_proxy=bool(settings.forwarded_allow_ips))
    secret = settings.rate_limit_secret.get_secret_value()
    return derive_client_key(host, request_time.date(), secret)


ClientKeyDependency = Annotated[str, Depends(get_client_key)]


# Daily limits come first, so that a client over both is not told to retry in a minute.
async def get_text_quota(
    engine: EngineDependency,
    settings: SettingsDependency,
    client_key: ClientKeyDependency,
    request_time: RequestTimeDependency,
) -> RequestQuota:
    client_limits = (
        Limit("client", "day", settings.client_text_requests_per_day),
        Limit("client", "minute", settings.client_text_requests_per_minute),
    )
    global_limit = Limit("global", "day", settings.global_text_requests_per_day)
    return RequestQuota(engine, "text", client_key, request_time, client_limits, global_limit)


async def get_image_quota(
    engine: EngineDependency,
    settings: SettingsDependency,
    client_key: ClientKeyDependency,
    request_time: RequestTimeDependency,
) -> RequestQuota:
    client_limits = (
        Limit("client", "day", settings.client_image_requests_per_day),
        Limit("client", "minute", settings.client_image_requests_per_minute),
    )
    global_limit = Limit("global", "day", settings.global_image_requests_per_day)
    return RequestQuota(engine, "image", client_key, request_time, client_limits, global_limit)


TextQuotaDependency = Annotated[RequestQuota, Depends(get_text_quota)]
ImageQuotaDependency = Annotated[RequestQuota, Depends(get_image_quota)]
