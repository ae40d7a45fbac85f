from alembic import command

from tests.support.databases import execute_sql, run_alembic

NO_CHANGES_MESSAGE = "No new upgrade operations detected.\n"


def test_the_migrations_match_the_models(isolated_database_url):
    assert run_alembic(isolated_database_url, command.check) == NO_CHANGES_MESSAGE


def test_the_comparison_ignores_the_brokers_tables(isolated_database_url):
    execute_sql(isolated_database_url, "CREATE TABLE kombu_message (id integer)")

    assert run_alembic(isolated_database_url, command.check) == NO_CHANGES_MESSAGE


def test_a_downgrade_removes_the_counters_table(isolated_database_url):
    run_alembic(isolated_database_url, command.downgrade, "base")

    assert execute_sql(isolated_database_url, "SELECT to_regclass('request_counters')") == [None]
