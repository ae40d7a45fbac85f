from alembic import context
from sqlalchemy import NullPool, create_engine

from panelwise.rate_limits.models import RequestCounter
from panelwise.settings import DatabaseSettings


def include_name(name: str | None, _type: str, _parent_names: object) -> bool:
    # Celery's broker creates and owns the kombu_* tables.
    return not (name or "").startswith("kombu_")


url = context.config.attributes.get("url") or DatabaseSettings().sqlalchemy_url

with create_engine(url, poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection, target_metadata=RequestCounter.metadata, include_name=include_name
    )
    with context.begin_transaction():
        context.run_migrations()
