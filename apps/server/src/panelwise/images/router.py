from typing import get_args

from fastapi import APIRouter, Request, Response

from panelwise.dependencies import ProviderDependency
from panelwise.error_responses import GENERATION_ERROR_TYPES, describe_error_responses
from panelwise.generation import run_generation
from panelwise.images import service
from panelwise.images.schemas import ImageFormat, ImageRequest
from panelwise.rate_limits.dependencies import ImageQuotaDependency
from panelwise.uploads.route_classes import BoundedBodyRoute

IMAGE_CONTENT = {
    f"image/{image_format}": {"schema": {"type": "string", "format": "binary"}}
    for image_format in get_args(ImageFormat)
}

router = APIRouter(route_class=BoundedBodyRoute)


@router.post(
    "/v1/image",
    response_class=Response,
    responses={
        200: {"content": IMAGE_CONTENT},
        **describe_error_responses(*GENERATION_ERROR_TYPES),
    },
)
async def generate_image(
    body: ImageRequest, request: Request, provider: ProviderDependency, quota: ImageQuotaDependency
) -> Response:
    """Draws one panel in the size of its shot, without lettering."""
    image = await run_generation(request, service.generate_image(body, provider, quota))
    return Response(image, media_type=f"image/{body.image_format}")
