"""Gives routes the resources of `create_app`. FastAPI would run a plain `def` in a thread."""

from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection

from panelwise.database import Database
from panelwise.progress.broker import ProgressBroker
from panelwise.provider.protocol import Provider
from panelwise.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_database(connection: HTTPConnection) -> Database:
    return cast(Database, connection.app.state.database)


async def get_provider(connection: HTTPConnection) -> Provider:
    return cast(Provider, connection.app.state.provider)


async def get_progress_broker(connection: HTTPConnection) -> ProgressBroker:
    return cast(ProgressBroker, connection.app.state.progress_broker)


SettingsDependency = Annotated[Settings, Depends(get_settings)]
DatabaseDependency = Annotated[Database, Depends(get_database)]
ProviderDependency = Annotated[Provider, Depends(get_provider)]
ProgressBrokerDependency = Annotated[ProgressBroker, Depends(get_progress_broker)]
