from fastapi import APIRouter, Request

from panelwise.dependencies import ProviderDependency
from panelwise.error_responses import GENERATION_ERROR_TYPES, describe_error_responses
from panelwise.flashcards import service
from panelwise.flashcards.schemas import FlashcardsRequest, FlashcardsResponse
from panelwise.generation import run_generation
from panelwise.rate_limits.dependencies import TextQuotaDependency
from panelwise.uploads.route_classes import BoundedBodyRoute

router = APIRouter(route_class=BoundedBodyRoute)


@router.post("/v1/flashcards", responses=describe_error_responses(*GENERATION_ERROR_TYPES))
async def generate_flashcards(
    body: FlashcardsRequest,
    request: Request,
    provider: ProviderDependency,
    quota: TextQuotaDependency,
) -> FlashcardsResponse:
    """Writes flashcards from a lesson's summary and sections."""
    return await run_generation(request, service.generate_flashcards(body, provider, quota))
