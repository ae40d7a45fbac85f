from datetime import UTC, datetime
from functools import partial
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from panelwise.dependencies import DatabaseDependency, SettingsDependency
from panelwise.rate_limits.client_key import UNKNOWN_ADDRESS, derive_client_key
from panelwise.rate_limits.counter import WindowCounter
from panelwise.rate_limits.service import ClientQuota, RequestQuota


async def get_request_time() -> datetime:
    return datetime.now(UTC)


RequestTimeDependency = Annotated[datetime, Depends(get_request_time)]


async def get_client_key(
    connection: HTTPConnection, settings: SettingsDependency, request_time: RequestTimeDependency
) -> str:
    # uvicorn has applied X-Forwarded-For if the peer is in FORWARDED_ALLOW_IPS.
    host = connection.client.host if connection.client else UNKNOWN_ADDRESS
    secret = settings.rate_limit_secret.get_secret_value()
    return derive_client_key(host, request_time.date(), secret)


ClientKeyDependency = Annotated[str, Depends(get_client_key)]


async def get_text_quota(
    database: DatabaseDependency,
    settings: SettingsDependency,
    client_key: ClientKeyDependency,
    request_time: RequestTimeDependency,
) -> RequestQuota:
    create_counter = partial(WindowCounter, "text", request_time)
    return RequestQuota(
        database,
        create_counter("minute", settings.client_text_requests_per_minute, client_key),
        create_counter("day", settings.client_text_requests_per_day, client_key),
        create_counter("day", settings.global_text_requests_per_day),
    )


async def get_image_quota(
    database: DatabaseDependency,
    settings: SettingsDependency,
    client_key: ClientKeyDependency,
    request_time: RequestTimeDependency,
) -> RequestQuota:
    create_counter = partial(WindowCounter, "image", request_time)
    return RequestQuota(
        database,
        create_counter("minute", settings.client_image_requests_per_minute, client_key),
        create_counter("day", settings.client_image_requests_per_day, client_key),
        create_counter("day", settings.global_image_requests_per_day),
    )


async def get_outline_quota(
    database: DatabaseDependency,
    settings: SettingsDependency,
    client_key: ClientKeyDependency,
    request_time: RequestTimeDependency,
) -> ClientQuota:
    """Has the text limits but its own counters, so that choosing pages uses up no lesson."""
    create_counter = partial(WindowCounter, "outline", request_time)
    return ClientQuota(
        database,
        create_counter("minute", settings.client_text_requests_per_minute, client_key),
        create_counter("day", settings.client_text_requests_per_day, client_key),
    )


TextQuotaDependency = Annotated[RequestQuota, Depends(get_text_quota)]
ImageQuotaDependency = Annotated[RequestQuota, Depends(get_image_quota)]
OutlineQuotaDependency = Annotated[ClientQuota, Depends(get_outline_quota)]
