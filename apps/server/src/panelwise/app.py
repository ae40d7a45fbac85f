import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from panelwise.api import create_api
from panelwise.database import Database
from panelwise.logs import configure_logging
from panelwise.progress.broker import ProgressBroker
from panelwise.provider.protocol import Provider
from panelwise.settings import Settings
from panelwise.uploads.request_memory import MemoryBudgets


def create_app(settings: Settings, provider: Provider) -> FastAPI:
    """Builds the API. It starts even if PostgreSQL is down, and connects when it can."""
    configure_logging()
    database = Database(settings.sqlalchemy_url)
    # A client needs one socket for each lesson that it may start.
    progress_broker = ProgressBroker(database, settings.client_text_requests_per_minute)

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as task_group:
            relay_task = task_group.create_task(progress_broker.relay_steps())
            yield
            relay_task.cancel()
        await database.engine.dispose()

    app = create_api(run_lifespan)
    app.state.settings = settings
    app.state.provider = provider
    app.state.database = database
    app.state.progress_broker = progress_broker
    app.state.memory_budgets = MemoryBudgets()
    return app
