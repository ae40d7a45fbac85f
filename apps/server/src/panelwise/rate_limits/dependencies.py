from dataclasses import dataclass
from datetime import UTC, datetime
from functools import partial
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from panelwise.dependencies import DatabaseDependency, SettingsDependency
from panelwise.rate_limits.client_key import UNKNOWN_ADDRESS, derive_client_key
from panelwise.rate_limits.counter import RequestKind, WindowCounter
from panelwise.rate_limits.service import RequestQuota
from panelwise.settings import Settings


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


@dataclass(frozen=True)
class QuotaFactory:
    """A dependency. Each `kind` of request has its own counters."""

    kind: RequestKind

    async def __call__(
        self,
        database: DatabaseDependency,
        settings: SettingsDependency,
        client_key: ClientKeyDependency,
        request_time: RequestTimeDependency,
    ) -> RequestQuota:
        client_minute_limit, client_day_limit, global_day_limit = get_limits(settings, self.kind)
        create_counter = partial(WindowCounter, self.kind, request_time)
        return RequestQuota(
            database,
            create_counter("minute", client_minute_limit, client_key),
            create_counter("day", client_day_limit, client_key),
            create_counter("day", global_day_limit),
        )


def get_limits(settings: Settings, kind: RequestKind) -> tuple[int, int, int]:
    if kind == "image":
        return (
            settings.client_image_requests_per_minute,
            settings.client_image_requests_per_day,
            settings.global_image_requests_per_day,
        )
    return (
        settings.client_text_requests_per_minute,
        settings.client_text_requests_per_day,
        settings.global_text_requests_per_day,
    )


TextQuotaDependency = Annotated[RequestQuota, Depends(QuotaFactory("text"))]
ImageQuotaDependency = Annotated[RequestQuota, Depends(QuotaFactory("image"))]
# Counted apart from text, so that choosing pages uses up no lesson.
OutlineQuotaDependency = Annotated[RequestQuota, Depends(QuotaFactory("outline"))]
