import io
from pathlib import Path

from alembic import command
from alembic.config import Config

from tests.support.databases import execute_sql

CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"
NO_CHANGES_MESSAGE = "No new upgrade operations detected.\n"


def run_alembic(url, run_command, *arguments):
    output = io.StringIO()
    run_command(Config(CONFIG_PATH, stdout=output, attributes={"url": url}), *arguments)
    return output.getvalue()


def test_the_migrations_match_the_models(empty_database_url):
    run_alembic(empty_database_url, command.upgrade, "head")

    assert run_alembic(empty_database_url, command.check) == NO_CHANGES_MESSAGE


def test_the_comparison_ignores_the_brokers_tables(isolated_database_url):
    execute_sql(isolated_database_url, "CREATE TABLE kombu_message (id integer)")

    assert run_alembic(isolated_database_url, command.check) == NO_CHANGES_MESSAGE


def test_a_downgrade_removes_the_counters_table(isolated_database_url):
    run_alembic(isolated_database_url, command.downgrade, "base")

    assert execute_sql(isolated_database_url, "SELECT to_regclass('request_counters')") == [None]
