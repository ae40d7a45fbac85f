from functools import partial

from fastapi import APIRouter, Request, Response

from panelwise.dependencies import ProgressBrokerDependency, ProviderDependency
from panelwise.error_responses import GENERATION_ERROR_TYPES, describe_error_responses
from panelwise.errors import (
    EmptySourceError,
    LearnerAtRiskError,
    LegacyFormatError,
    PasswordProtectedError,
    TooManyPagesError,
    UnreadableFileError,
)
from panelwise.generation import run_generation
from panelwise.lessons import service
from panelwise.lessons.responses import (
    EVENT_STREAM_MEDIA_TYPE,
    JsonLessonResponse,
    StreamedLessonResponse,
)
from panelwise.lessons.schemas import LessonRequest, LessonResponse
from panelwise.rate_limits.dependencies import TextQuotaDependency
from panelwise.uploads.route_classes import UploadRoute

EVENT_STREAM_CONTENT = {
    EVENT_STREAM_MEDIA_TYPE: {"schema": {"$ref": "#/components/schemas/LessonEvent"}}
}

router = APIRouter(route_class=UploadRoute)


@router.post(
    "/v1/lesson",
    response_model=LessonResponse,
    responses={
        200: {"content": EVENT_STREAM_CONTENT},
        **describe_error_responses(
            *GENERATION_ERROR_TYPES,
            LearnerAtRiskError,
            EmptySourceError,
            LegacyFormatError,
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
) -> Response:
    """Writes a lesson from a question, a text or a file, or the rest of `partialLesson`.

    With `Accept: text/event-stream`, it sends each part as soon as it is complete.
    """
    report_step = partial(progress_broker.publish_step, body.progress_id)
    events = await run_generation(
        request, service.open_lesson_stream(body, provider, quota, report_step)
    )
    if EVENT_STREAM_MEDIA_TYPE in request.headers.get("accept", ""):
        return StreamedLessonResponse(events)
    return JsonLessonResponse(events)
