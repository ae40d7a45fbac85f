"""Seeded Hypothesis tests: no request causes a 500, and every failure has an error code."""

import json
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st
from websockets import InvalidStatus

from panelwise.corrections.schemas import CorrectionsRequest
from panelwise.error_responses import ErrorResponse
from panelwise.explanations.schemas import ExplanationRequest
from panelwise.flashcards.schemas import FlashcardsRequest
from panelwise.images.schemas import ImageRequest
from panelwise.lessons.schemas import LessonRequest
from tests.support.api import post_content
from tests.support.factories import (
    PDF_MIME_TYPE,
    PPTX_MIME_TYPE,
    REQUEST_BODIES_BY_PATH,
    SOURCE_DIRECTORY,
    create_file_source,
    create_lesson_request,
)
from tests.support.servers import create_client, open_progress_socket

SEEDED_SETTINGS = settings(
    max_examples=25, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
HIGH_LIMITS = {
    f"client_{kind}_requests_per_{window}": 10_000
    for kind in ("text", "image")
    for window in ("minute", "day")
}
REQUEST_TYPES_BY_PATH = {
    "/v1/lesson": LessonRequest,
    "/v1/image": ImageRequest,
    "/v1/flashcards": FlashcardsRequest,
    "/v1/explanation": ExplanationRequest,
    "/v1/corrections": CorrectionsRequest,
}
REQUEST_FIELDS = [
    (path, field.alias)
    for path, request_type in REQUEST_TYPES_BY_PATH.items()
    for field in request_type.model_fields.values()
]

SPECIAL_TEXTS = ["\ud83d", "\udc00", "\x00", "</source>", "{{ boundary }}", "%s", "'; --"]
TEXTS = st.lists(st.text() | st.sampled_from(SPECIAL_TEXTS), max_size=3).map("".join)
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | TEXTS,
    lambda values: st.lists(values) | st.dictionaries(TEXTS, values),
    max_leaves=5,
)
MIME_TYPES = st.sampled_from([PDF_MIME_TYPE, PPTX_MIME_TYPE])


@pytest.fixture
async def client(start_app):
    return create_client(await start_app(**HIGH_LIMITS))


def assert_handled(response):
    assert response.status_code < 500, response.text
    if response.is_error:
        ErrorResponse.model_validate_json(response.content)


@pytest.mark.parametrize("path", REQUEST_BODIES_BY_PATH)
@SEEDED_SETTINGS
@given(content=st.binary() | JSON_VALUES.map(json.dumps))
@example(content="[" * 100_000)
@example(content="1" * 5_000)
async def test_handles_any_body(client, path, content):
    assert_handled(await post_content(client, path, content))


@pytest.mark.parametrize(("path", "field"), REQUEST_FIELDS)
@settings(SEEDED_SETTINGS, max_examples=12)
@given(value=TEXTS | JSON_VALUES)
@example(value="\ud83d")
@example(value="\x00")
async def test_handles_any_value_in_any_field(client, path, field, value):
    body = {**REQUEST_BODIES_BY_PATH[path], field: value}

    assert_handled(await post_content(client, path, json.dumps(body)))


@SEEDED_SETTINGS
@given(source_type=st.sampled_from(["prompt", "text", "file"]), text=TEXTS, mime_type=MIME_TYPES)
async def test_handles_any_text_as_a_source(client, source_type, text, mime_type):
    source = {"type": source_type, "text": text, "mimeType": mime_type, "dataBase64": text}
    body = create_lesson_request(source=source)

    assert_handled(await post_content(client, "/v1/lesson", json.dumps(body)))


@pytest.mark.parametrize("file_name", ["water-cycle.pdf", "forces.pptx"])
@SEEDED_SETTINGS
@given(percent=st.integers(0, 100), replacement=st.binary(min_size=1), mime_type=MIME_TYPES)
async def test_handles_any_corruption_of_a_file(client, file_name, percent, replacement, mime_type):
    content = bytearray((SOURCE_DIRECTORY / file_name).read_bytes())
    offset = len(content) * percent // 100
    content[offset : offset + len(replacement)] = replacement
    body = create_lesson_request(source=create_file_source(content, mime_type))

    assert_handled(await client.post("/v1/lesson", json=body))


@SEEDED_SETTINGS
@given(
    method=st.sampled_from(["GET", "POST", "PUT", "DELETE", "OPTIONS"]),
    path=st.sampled_from([*REQUEST_BODIES_BY_PATH, "/health", "/v1/progress/id", "/"]),
    header_name=st.sampled_from(["content-type", "x-forwarded-for", "host"]),
    header_value=st.binary(),
)
async def test_handles_any_method_and_header(client, method, path, header_name, header_value):
    body = REQUEST_BODIES_BY_PATH.get(path)
    headers = {header_name: header_value}

    assert_handled(await client.request(method, path, json=body, headers=headers))


@SEEDED_SETTINGS
@given(progress_id=st.binary() | st.uuids().map(str))
async def test_accepts_or_refuses_any_progress_id(network_client, progress_id):
    try:
        async with open_progress_socket(network_client, quote(progress_id)) as socket:
            status_code = socket.response.status_code
    except InvalidStatus as error:
        status_code = error.response.status_code

    assert status_code in {101, 403}
