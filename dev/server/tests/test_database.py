from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from alembic.runtime.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from panelwise_dev.database import main, prepare_database
from panelwise_dev.settings import DevSettings


@pytest.fixture
def missing_database_url():
    url = DevSettings().sqlalchemy_url.set(database=f"panelwise_test_{uuid4().hex}")
    yield url
    with connect_to_database(url.set(database="postgres")) as connection:
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {url.database} WITH (FORCE)")


@pytest.fixture
def unreachable_database_url(tmp_path):
    return f"postgresql://learner:secret-password@/notes?host={tmp_path}"


def connect_to_database(url):
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def get_current_revision(url):
    with connect_to_database(url) as connection:
        return MigrationContext.configure(connection).get_current_revision()


def get_exit_message(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)
    with pytest.raises(SystemExit) as exit_info:
        main()
    return exit_info.value.code


def test_a_missing_database_reaches_a_revision(missing_database_url):
    prepare_database(missing_database_url)

    assert get_current_revision(missing_database_url) is not None


def test_concurrent_preparations_succeed(missing_database_url):
    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(prepare_database, missing_database_url) for _ in range(3)]

    assert [future.exception() for future in futures] == [None, None, None]


def test_unreachable_server_exits_with_one_line_of_advice(monkeypatch, unreachable_database_url):
    [line] = get_exit_message(monkeypatch, unreachable_database_url).splitlines()

    assert "start PostgreSQL, or set DATABASE_URL" in line


def test_exit_message_omits_the_password(monkeypatch, unreachable_database_url):
    assert "secret-password" not in get_exit_message(monkeypatch, unreachable_database_url)


def test_malformed_url_exits_with_the_setting_name(monkeypatch):
    assert get_exit_message(monkeypatch, "not a URL").startswith("Correct DATABASE_URL")
