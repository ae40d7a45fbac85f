"""`python -m panelwise_dev.database` creates the dev database if it is missing, and migrates it."""

import sys

from alembic import command
from alembic.config import Config
from pydantic import ValidationError
from sqlalchemy import URL, Connection, NullPool, create_engine, func, select, text
from sqlalchemy.exc import DBAPIError

from panelwise_dev.settings import DevSettings

CONNECT_TIMEOUT_SECONDS = 5


def prepare_database(url: URL) -> None:
    """Creates and migrates the database of `url`. Exits with a one-line message on failure."""
    maintenance_engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    try:
        with maintenance_engine.connect() as connection:
            # Serializes servers that start at the same time. Closing the connection releases it.
            connection.execute(select(func.pg_advisory_lock(func.hashtext(url.database))))
            if url.database:
                create_missing_database(connection, url.database)
            upgrade_database(url)
    except DBAPIError as error:
        reason = str(error.orig).partition("\n")[0]
        sys.exit(
            f"Cannot prepare database {url.database}: start PostgreSQL, or set DATABASE_URL in"
            f" .env to a running server and a role that can create databases ({reason})"
        )


def create_missing_database(connection: Connection, database_name: str) -> None:
    query = text("SELECT 1 FROM pg_database WHERE datname = :database_name")
    if connection.scalar(query, {"database_name": database_name}) is None:
        quoted_name = connection.dialect.identifier_preparer.quote(database_name)
        connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


def upgrade_database(url: URL) -> None:
    """Does what `alembic upgrade head` does, from any working directory."""
    config = Config(attributes={"url": url})
    config.set_main_option("script_location", "panelwise:migrations")
    command.upgrade(config, "head")


def main() -> None:
    try:
        settings = DevSettings()
    except ValidationError as error:
        detail = error.errors()[0]
        sys.exit(f"Correct {str(detail['loc'][0]).upper()} in .env ({detail['msg']})")
    prepare_database(settings.sqlalchemy_url)


if __name__ == "__main__":
    main()
