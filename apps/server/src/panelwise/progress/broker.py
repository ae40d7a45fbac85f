from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from panelwise.database import begin_transaction
from panelwise.progress.schemas import ProgressStep

CHANNEL_NAME = "lesson_progress"


class ProgressBroker:
    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine

    async def publish_step(self, progress_id: str | None, step: ProgressStep) -> None:
        if progress_id is None:
            return
        async with begin_transaction(self._engine) as connection:
            await connection.execute(select(func.pg_notify(CHANNEL_NAME, f"{progress_id} {step}")))
