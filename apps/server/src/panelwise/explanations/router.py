from fastapi import APIRouter, Request

from panelwise.dependencies import ProviderDependency
from panelwise.error_responses import GENERATION_ERROR_TYPES, describe_error_responses
from panelwise.errors import LearnerAtRiskError
from panelwise.explanations import service
from panelwise.explanations.schemas import ExplanationRequest, ExplanationResponse
from panelwise.generation import run_generation
from panelwise.rate_limits.dependencies import TextQuotaDependency
from panelwise.uploads.route_classes import BoundedBodyRoute

router = APIRouter(route_class=BoundedBodyRoute)


@router.post(
    "/v1/explanation",
    responses=describe_error_responses(*GENERATION_ERROR_TYPES, LearnerAtRiskError),
)
async def generate_explanation(
    body: ExplanationRequest,
    request: Request,
    provider: ProviderDependency,
    quota: TextQuotaDependency,
) -> ExplanationResponse:
    """Explains a panel, figure or card in another way, or answers a question about it."""
    return await run_generation(request, service.generate_explanation(body, provider, quota))
