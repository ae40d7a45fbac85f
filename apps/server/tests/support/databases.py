"""Creates test databases on the server at DATABASE_URL."""

import io
import uuid
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import MetaData, NullPool, create_engine, select, text

from panelwise.settings import DatabaseSettings


class DatabaseServerSettings(DatabaseSettings):
    database_url: str = "postgresql:///panelwise_dev"


ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"
SERVER_URL = DatabaseServerSettings().sqlalchemy_url.set(database="postgres")


def execute_sql(url, statement, **parameters):
    engine = create_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        result = connection.execute(text(statement), parameters)
        return result.scalars().all() if result.returns_rows else None


@contextmanager
def create_temporary_database():
    name = f"panelwise_test_{uuid.uuid4().hex}"
    execute_sql(SERVER_URL, f"CREATE DATABASE {name}")
    try:
        yield SERVER_URL.set(database=name)
    finally:
        execute_sql(SERVER_URL, f"DROP DATABASE {name} WITH (FORCE)")


def run_alembic(url, run_command, *arguments):
    """Returns what the command prints."""
    output = io.StringIO()
    run_command(Config(ALEMBIC_CONFIG_PATH, stdout=output, attributes={"url": url}), *arguments)
    return output.getvalue()


def upgrade_database(url):
    run_alembic(url, command.upgrade, "head")


def stop_database(url):
    """Closes and refuses the connections to one database, as a stopped server would."""
    execute_sql(SERVER_URL, f"ALTER DATABASE {url.database} ALLOW_CONNECTIONS false")
    execute_sql(
        SERVER_URL,
        "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = :name",
        name=url.database,
    )


def start_database(url):
    execute_sql(SERVER_URL, f"ALTER DATABASE {url.database} ALLOW_CONNECTIONS true")


def dump_tables(url):
    metadata = MetaData()
    with create_engine(url, poolclass=NullPool).connect() as connection:
        metadata.reflect(connection)
        return repr([connection.execute(select(table)).all() for table in metadata.sorted_tables])


def render_url(url):
    return url.render_as_string(hide_password=False)
