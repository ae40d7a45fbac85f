import os

import pytest

from panelwise.maintenance import CLEANUP_TASK_NAME, create_worker
from panelwise.settings import DatabaseSettings
from tests.support.databases import execute_sql, render_url, start_database, stop_database
from tests.support.servers import run_module, wait_until


@pytest.fixture
async def run_cleanup(isolated_database_url, tmp_path):
    """Starts the production worker, and yields a function that runs the task through the queue."""
    url = render_url(isolated_database_url)
    log_path = tmp_path / "worker.log"
    arguments = ["celery", "--app=panelwise.worker", "worker", "--loglevel=INFO"]

    async def run_cleanup():
        with create_worker(DatabaseSettings(database_url=url)) as producer:
            task = producer.send_task(CLEANUP_TASK_NAME)
        await wait_until(lambda: f"[{task.id}] succeeded" in log_path.read_text())

    async with run_module(arguments, os.environ | {"DATABASE_URL": url}, log_path):
        await wait_until(lambda: " ready." in log_path.read_text())
        yield run_cleanup


def insert_counter(url, counter_key, expires_in):
    execute_sql(
        url,
        "INSERT INTO request_counters VALUES (:key, now() + CAST(:expires_in AS interval), 1)",
        key=counter_key,
        expires_in=expires_in,
    )


def list_counter_keys(url):
    return execute_sql(url, "SELECT counter_key FROM request_counters")


def test_schedules_the_cleanup_once_every_hour():
    worker = create_worker(DatabaseSettings(database_url="postgresql:///unused"))

    [entry] = worker.conf.beat_schedule.values()

    assert entry["task"] in worker.tasks
    assert (len(entry["schedule"].minute), len(entry["schedule"].hour)) == (1, 24)


async def test_deletes_only_expired_counters(isolated_database_url, run_cleanup):
    insert_counter(isolated_database_url, "expired", "-1 second")
    insert_counter(isolated_database_url, "current", "1 hour")

    await run_cleanup()

    assert list_counter_keys(isolated_database_url) == ["current"]


async def test_deletes_the_brokers_consumed_messages(isolated_database_url, run_cleanup):
    await run_cleanup()

    assert execute_sql(isolated_database_url, "SELECT count(*) FROM kombu_message") == [0]


async def test_runs_the_cleanup_after_the_database_returns(isolated_database_url, run_cleanup):
    insert_counter(isolated_database_url, "expired", "-1 second")
    stop_database(isolated_database_url)
    start_database(isolated_database_url)

    await run_cleanup()

    assert list_counter_keys(isolated_database_url) == []
