"""The API under test has a real database and the real `OpenAIProvider` on a mock transport."""

import io
import os
from contextlib import AsyncExitStack, redirect_stderr, suppress
from datetime import UTC, datetime
from types import SimpleNamespace

import httpx2
import pytest
from anyio import BrokenWorkerProcess, to_process
from openai import AsyncOpenAI
from pydantic import SecretStr

from panelwise.app import create_app
from panelwise.provider.openai_provider import OpenAIProvider
from panelwise.rate_limits.dependencies import get_request_time
from panelwise.settings import OpenAISettings, Settings
from tests.support.databases import (
    create_temporary_database,
    execute_sql,
    render_url,
    upgrade_database,
)
from tests.support.mock_openai import MockOpenAI
from tests.support.production_server import install_wheel, run_production_server
from tests.support.servers import (
    WAIT_TIMEOUT_SECONDS,
    create_client,
    serve_app,
)

RATE_LIMIT_SECRET = "secret-for-tests-only"


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session", autouse=True)
async def share_event_loop(anyio_backend):  # noqa: ARG001
    """Keeps one event loop open, so that every test reuses its parser processes."""
    # AnyIO kills its workers when the fixture or test that first uses one ends, and can then hand
    # a dying worker to the next. So the first use is here, and leaves no worker.
    with suppress(BrokenWorkerProcess):
        await to_process.run_sync(os._exit, 0)


@pytest.fixture(autouse=True)
def extend_timeouts(monkeypatch):
    """A busy machine can exceed the production values. A test of a timeout sets its own."""
    for name in (
        "database.DATABASE_TIMEOUT_SECONDS",
        "progress.broker.LISTENER_TIMEOUT_SECONDS",
        "sources.service.MAX_PARSE_SECONDS",
        "sources.service.MAX_BLANK_CHECK_SECONDS",
    ):
        monkeypatch.setattr(f"panelwise.{name}", WAIT_TIMEOUT_SECONDS)


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture
def database_url(migrated_database_url):
    execute_sql(migrated_database_url, "DELETE FROM request_counters")
    return migrated_database_url


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def isolated_database_url(empty_database_url):
    upgrade_database(empty_database_url)
    return empty_database_url


@pytest.fixture
async def exit_stack():
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def mock_openai():
    return MockOpenAI()


@pytest.fixture
def openai_settings():
    return OpenAISettings.model_construct()


@pytest.fixture
def provider(mock_openai, openai_settings):
    http_client = httpx2.AsyncClient(transport=httpx2.MockTransport(mock_openai.handle_request))
    return OpenAIProvider(
        AsyncOpenAI(api_key="test", base_url="http://127.0.0.1/v1", http_client=http_client),
        openai_settings,
        SecretStr(RATE_LIMIT_SECRET),
    )


@pytest.fixture
def clock():
    return SimpleNamespace(now=datetime(2030, 1, 1, 12, 0, 15, tzinfo=UTC))


@pytest.fixture
def log_stream():
    return io.StringIO()


@pytest.fixture
def start_app(exit_stack, database_url, provider, clock, log_stream):
    async def start_app(url=database_url, **setting_overrides):
        settings = Settings(
            _env_file=None,
            database_url=render_url(url),
            rate_limit_secret=RATE_LIMIT_SECRET,
            **setting_overrides,
        )
        with redirect_stderr(log_stream):
            app = create_app(settings, provider)
        app.dependency_overrides[get_request_time] = lambda: clock.now
        await exit_stack.enter_async_context(app.router.lifespan_context(app))
        return app

    return start_app


@pytest.fixture
async def client(start_app):
    return create_client(await start_app())


@pytest.fixture
async def network_client(start_app, exit_stack):
    return await exit_stack.enter_async_context(serve_app(await start_app()))


@pytest.fixture(scope="session")
async def production_server(migrated_database_url, tmp_path_factory):
    """The built wheel in its own process, with the SDK's most verbose logging."""
    directory = tmp_path_factory.mktemp("production")
    install_wheel(directory)
    async with run_production_server(
        migrated_database_url, directory, PYTHONPATH=str(directory), OPENAI_LOG="debug"
    ) as server:
        yield server
