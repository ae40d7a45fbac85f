from fastapi import APIRouter, Request

from panelwise.corrections import service
from panelwise.corrections.schemas import CorrectionsRequest, CorrectionsResponse
from panelwise.dependencies import ProviderDependency
from panelwise.error_responses import GENERATION_ERROR_TYPES, describe_error_responses
from panelwise.generation import run_generation
from panelwise.rate_limits.dependencies import TextQuotaDependency
from panelwise.uploads.route_classes import BoundedBodyRoute

router = APIRouter(route_class=BoundedBodyRoute)


@router.post("/v1/corrections", responses=describe_error_responses(*GENERATION_ERROR_TYPES))
async def find_corrections(
    body: CorrectionsRequest,
    request: Request,
    provider: ProviderDependency,
    quota: TextQuotaDependency,
) -> CorrectionsResponse:
    """Rewrites the texts that still state, in any wording, what the edits corrected."""
    return await run_generation(request, service.find_corrections(body, provider, quota))
