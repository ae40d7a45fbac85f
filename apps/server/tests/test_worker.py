import os

import pytest

from panelwise.maintenance import CLEANUP_TASK_NAME, create_worker
from panelwise.settings import DatabaseSettings
from tests.support.databases import (
    create_temporary_database,
    execute_sql,
    render_url,
    start_database,
    stop_database,
    upgrade_database,
)
from tests.support.servers import run_module, wait_until


@pytest.fixture(scope="module")
def worker_database_url():
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="module")
async def run_cleanup(worker_database_url, tmp_path_factory):
    """Starts the production worker, and yields a function that runs the task through the queue."""
    url = render_url(worker_database_url)
    log_path = tmp_path_factory.mktemp("worker") / "worker.log"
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


def test_schedules_a_task_that_the_worker_has():
    worker = create_worker(DatabaseSettings(database_url="postgresql:///unused"))

    [entry] = worker.conf.beat_schedule.values()

    assert entry["task"] in worker.tasks


async def test_deletes_only_expired_counters(worker_database_url, run_cleanup):
    insert_counter(worker_database_url, "expired", "-1 second")
    insert_counter(worker_database_url, "current", "1 hour")

    await run_cleanup()

    assert list_counter_keys(worker_database_url) == ["current"]


async def test_deletes_the_brokers_consumed_messages(worker_database_url, run_cleanup):
    await run_cleanup()

    assert execute_sql(worker_database_url, "SELECT count(*) FROM kombu_message") == [0]


async def test_runs_the_cleanup_after_the_database_returns(worker_database_url, run_cleanup):
    insert_counter(worker_database_url, "expired", "-1 second")
    stop_database(worker_database_url)
    start_database(worker_database_url)

    await run_cleanup()

    assert "expired" not in list_counter_keys(worker_database_url)
