"""The hourly clean-up, on Celery with PostgreSQL as its broker. No material enters the queue."""

from celery import Celery
from celery.schedules import crontab
from sqlalchemy import URL, NullPool, column, create_engine, delete, func, table

from panelwise.rate_limits.models import RequestCounter
from panelwise.settings import DatabaseSettings

CLEANUP_TASK_NAME = "panelwise.delete_expired_rows"

# The broker marks a consumed message as not visible and never deletes it.
BROKER_MESSAGE_TABLE = table("kombu_message", column("visible"))


def delete_expired_rows(url: URL) -> None:
    with create_engine(url, poolclass=NullPool).begin() as connection:
        connection.execute(delete(RequestCounter).where(RequestCounter.expires_at <= func.now()))
        connection.execute(
            delete(BROKER_MESSAGE_TABLE).where(BROKER_MESSAGE_TABLE.c.visible.is_(False))
        )


def create_worker(settings: DatabaseSettings) -> Celery:
    url = settings.sqlalchemy_url
    worker = Celery("panelwise", broker=f"sqla+{url.render_as_string(hide_password=False)}")
    worker.conf.update(
        # Not on the hour: a request that began before midnight still needs that day's counters.
        beat_schedule={
            CLEANUP_TASK_NAME: {"task": CLEANUP_TASK_NAME, "schedule": crontab(minute=5)}
        },
        broker_connection_max_retries=None,
        worker_concurrency=1,
    )

    @worker.task(name=CLEANUP_TASK_NAME, shared=False)
    def run_cleanup() -> None:
        delete_expired_rows(url)

    return worker
