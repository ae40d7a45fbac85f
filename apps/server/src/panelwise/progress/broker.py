"""Carries progress steps between processes by LISTEN/NOTIFY. Delivery is best effort."""

import asyncio
from collections import Counter
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import psycopg
import structlog
from pydantic import BaseModel, ValidationError
from sqlalchemy import text

from panelwise.database import Database
from panelwise.errors import UnavailableError
from panelwise.progress.schemas import ProgressStep

CHANNEL_NAME = "lesson_progress"
MAX_SUBSCRIPTION_COUNT = 500
MAX_QUEUED_STEP_COUNT = 16
RECONNECT_DELAY_SECONDS = 1
LISTENER_TIMEOUT_SECONDS = 2
NOTIFY_STATEMENT = text(
    f"SELECT pg_notify('{CHANNEL_NAME}', payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)

logger = structlog.get_logger(__name__)


class ProgressNotification(BaseModel):
    progress_id: str
    step: ProgressStep


class ProgressBroker:
    def __init__(self, database: Database, max_subscriptions_per_client: int) -> None:
        self._database = database
        self._max_subscriptions_per_client = max_subscriptions_per_client
        self._progress_id_by_queue: dict[asyncio.Queue[ProgressStep], str] = {}
        self._subscription_counts: Counter[str] = Counter()
        self._is_listening = asyncio.Event()
        self._pending_payloads = asyncio.Queue[str]()

    async def publish_step(self, progress_id: str | None, step: ProgressStep) -> None:
        if progress_id is not None:
            notification = ProgressNotification(progress_id=progress_id, step=step)
            await self._pending_payloads.put(notification.model_dump_json())

    @asynccontextmanager
    async def subscribe_to_steps(
        self, progress_id: str, client_key: str
    ) -> AsyncIterator[asyncio.Queue[ProgressStep]]:
        try:
            await asyncio.wait_for(self._is_listening.wait(), LISTENER_TIMEOUT_SECONDS)
        except TimeoutError as error:
            raise UnavailableError("the progress listener is not connected") from error
        if len(self._progress_id_by_queue) >= MAX_SUBSCRIPTION_COUNT:
            raise UnavailableError(f"MAX_SUBSCRIPTION_COUNT={MAX_SUBSCRIPTION_COUNT} is reached")
        if self._subscription_counts[client_key] >= self._max_subscriptions_per_client:
            raise UnavailableError(
                f"max_subscriptions_per_client={self._max_subscriptions_per_client} is reached"
            )

        queue = asyncio.Queue[ProgressStep](MAX_QUEUED_STEP_COUNT)
        self._progress_id_by_queue[queue] = progress_id
        self._subscription_counts += Counter([client_key])
        try:
            yield queue
        finally:
            del self._progress_id_by_queue[queue]
            self._subscription_counts -= Counter([client_key])

    async def relay_steps(self) -> None:
        """Runs until it is cancelled, reconnecting whenever PostgreSQL is lost."""
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(self._run_publisher())
            task_group.create_task(self._run_listener())

    async def _run_publisher(self) -> None:
        # One statement sends all pending steps, so a burst of lessons costs few round trips.
        while True:
            payloads = [await self._pending_payloads.get()]
            while not self._pending_payloads.empty():
                payloads.append(self._pending_payloads.get_nowait())
            with suppress(UnavailableError):
                async with self._database.acquire_connection() as connection:
                    await connection.execute(NOTIFY_STATEMENT, {"payloads": payloads})

    async def _run_listener(self) -> None:
        url = self._database.engine.url.set(drivername="postgresql")
        while True:
            with suppress(psycopg.Error):
                await self._receive_notifications(url.render_as_string(hide_password=False))
            if self._is_listening.is_set():
                self._is_listening.clear()
                logger.warning("progress_listener_disconnected")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self, url: str) -> None:
        async with await psycopg.AsyncConnection.connect(url, autocommit=True) as connection:
            await connection.execute(f"LISTEN {CHANNEL_NAME}")
            self._is_listening.set()
            async for message in connection.notifies():
                with suppress(ValidationError):
                    self._deliver_step(ProgressNotification.model_validate_json(message.payload))

    def _deliver_step(self, notification: ProgressNotification) -> None:
        for queue, progress_id in self._progress_id_by_queue.items():
            if progress_id == notification.progress_id and not queue.full():
                queue.put_nowait(notification.step)
