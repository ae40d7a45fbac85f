from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from panelwise.database import acquire_connection
from panelwise.dependencies import EngineDependency
from panelwise.error_responses import describe_error_responses
from panelwise.errors import UnavailableError
from panelwise.rate_limits.models import RequestCounter
from panelwise.schemas import ApiModel

router = APIRouter()


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_error_responses(UnavailableError))
async def get_health(engine: EngineDependency) -> HealthResponse:
    """Succeeds when the database answers and is migrated."""
    async with acquire_connection(engine) as connection:
        await connection.execute(select(RequestCounter).limit(0))
    return HealthResponse(status="ok")
