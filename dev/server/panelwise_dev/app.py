"""The server's application with the additions that development needs."""

from http import HTTPStatus

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from panelwise.app import create_app
from panelwise.provider.protocol import Provider
from panelwise.settings import Settings
from panelwise_dev.fake_provider import FakeProvider
from panelwise_dev.faults import FaultConfiguration

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_app_with_cors(settings: Settings, provider: Provider) -> FastAPI:
    app = create_app(settings, provider)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )

    @app.get("/dev/provider", include_in_schema=False)
    async def describe_provider() -> dict[str, bool]:
        return {"isFake": isinstance(provider, FakeProvider)}

    return app


def create_app_with_fake_provider(settings: Settings) -> FastAPI:
    provider = FakeProvider()
    app = create_app_with_cors(settings, provider)

    @app.put("/dev/faults", status_code=HTTPStatus.NO_CONTENT, include_in_schema=False)
    async def replace_faults(configuration: FaultConfiguration) -> None:
        provider.fault_configuration = configuration

    return app
