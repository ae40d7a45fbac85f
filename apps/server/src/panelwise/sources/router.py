from fastapi import APIRouter, Request

from panelwise.error_responses import describe_error_responses
from panelwise.errors import (
    DailyLimitExceededError,
    DeadlineExceededError,
    EmptySourceError,
    InvalidRequestError,
    LegacyFormatError,
    PasswordProtectedError,
    RateLimitedError,
    SourceTooLargeError,
    UnavailableError,
    UnreadableFileError,
)
from panelwise.generation import run_generation
from panelwise.rate_limits.dependencies import OutlineQuotaDependency
from panelwise.sources import service
from panelwise.sources.schemas import PdfOutlineRequest, PdfOutlineResponse
from panelwise.uploads.route_classes import UploadRoute

router = APIRouter(route_class=UploadRoute)


@router.post(
    "/v1/pdf/outline",
    responses=describe_error_responses(
        EmptySourceError,
        InvalidRequestError,
        LegacyFormatError,
        PasswordProtectedError,
        UnreadableFileError,
        SourceTooLargeError,
        RateLimitedError,
        DailyLimitExceededError,
        UnavailableError,
        DeadlineExceededError,
    ),
)
async def read_pdf_outline(
    body: PdfOutlineRequest, request: Request, quota: OutlineQuotaDependency
) -> PdfOutlineResponse:
    """Returns a PDF's page count and two levels of bookmarks, without calling the provider."""
    await quota.count_client_request()
    return await run_generation(request, service.read_pdf_outline(body.data_base64))
