from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import select

from panelwise.database import begin_transaction
from panelwise.error_responses import describe_error_responses
from panelwise.errors import UnavailableError
from panelwise.schemas import ApiModel

router = APIRouter()


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_error_responses(UnavailableError))
async def get_health(request: Request) -> HealthResponse:
    """Succeeds when the database answers and is migrated."""
    async with begin_transaction(request.app.state.engine) as connection:
        await connection.execute(select(1))
    return HealthResponse(status="ok")
