from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from panelwise.progress.broker import ProgressBroker


async def get_progress_broker(connection: HTTPConnection) -> ProgressBroker:
    progress_broker: ProgressBroker = connection.app.state.progress_broker
    return progress_broker


ProgressBrokerDependency = Annotated[ProgressBroker, Depends(get_progress_broker)]
