from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from panelwise.dependencies import DatabaseDependency
from panelwise.error_responses import describe_error_responses
from panelwise.errors import UnavailableError
from panelwise.rate_limits.models import RequestCounter
from panelwise.schemas import ApiModel

router = APIRouter()


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_error_responses(UnavailableError))
async def get_health(database: DatabaseDependency) -> HealthResponse:
    """Succeeds when the database answers and is migrated."""
    async with database.acquire_connection() as connection:
        await connection.execute(select(RequestCounter).limit(0))
    return HealthResponse(status="ok")
