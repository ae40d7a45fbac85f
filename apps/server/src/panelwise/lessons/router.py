from functools import partial

from fastapi import APIRouter, Request

from panelwise.dependencies import ProgressBrokerDependency, ProviderDependency
from panelwise.error_responses import GENERATION_ERROR_TYPES, describe_error_responses
from panelwise.errors import (
    EmptySourceError,
    LearnerAtRiskError,
    PasswordProtectedError,
    TooManyPagesError,
    UnreadableFileError,
)
from panelwise.generation import TEXT_TIMEOUT_SECONDS, run_generation
from panelwise.lessons import service
from panelwise.lessons.schemas import LessonRequest, LessonResponse
from panelwise.rate_limits.dependencies import TextQuotaDependency
from panelwise.uploads.route_classes import UploadRoute

EVENT_STREAM_CONTENT = {
    "text/event-stream": {"schema": {"$ref": "#/components/schemas/LessonEvent"}}
}

router = APIRouter(route_class=UploadRoute)


@router.post(
    "/v1/lesson",
    responses={
        200: {"content": EVENT_STREAM_CONTENT},
        **describe_error_responses(
            *GENERATION_ERROR_TYPES,
            LearnerAtRiskError,
            EmptySourceError,
            PasswordProtectedError,
            TooManyPagesError,
            UnreadableFileError,
        ),
    },
)
async def generate_lesson(
    body: LessonRequest,
    request: Request,
    provider: ProviderDependency,
    quota: TextQuotaDependency,
    progress_broker: ProgressBrokerDependency,
) -> LessonResponse:
    """Writes a lesson's sections and panels from a question, a text or a file."""
    report_step = partial(progress_broker.publish_step, body.progress_id)
    return await run_generation(
        request, service.generate_lesson(body, provider, quota, report_step), TEXT_TIMEOUT_SECONDS
    )
