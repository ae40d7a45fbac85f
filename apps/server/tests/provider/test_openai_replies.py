import json
from functools import partial

import httpx2
import pytest

from tests.support.api import (
    get_error,
    parse_log,
    post_flashcards,
    post_image,
    post_lesson,
    stream_lesson,
)
from tests.support.factories import create_lesson_output
from tests.support.mock_openai import (
    create_delta_event,
    create_error_reply,
    create_failed_reply,
    create_final_event,
    create_incomplete_reply,
    create_refusal_reply,
    create_stream_reply,
    create_text_reply,
)

SAFETY = (422, "safety")
RATE_LIMITED = (429, "rate_limited")
BAD_OUTPUT = (502, "bad_output")
PROVIDER_ERROR = (502, "provider_error")
UNAVAILABLE = (503, "unavailable")

REQUEST_FAILURES = {
    "invalid_prompt": (create_error_reply(400, "invalid_prompt"), SAFETY),
    "bio_policy": (create_error_reply(400, "bio_policy"), SAFETY),
    "cyber_policy": (create_error_reply(400, "cyber_policy"), SAFETY),
    "content_filter": (create_error_reply(400, "content_filter"), SAFETY),
    "image policy": (create_error_reply(400, "image_content_policy_violation"), SAFETY),
    "moderation_blocked": (create_error_reply(400, "moderation_blocked"), SAFETY),
    "rate_limit_exceeded": (create_error_reply(429, "rate_limit_exceeded"), RATE_LIMITED),
    "slow_down": (create_error_reply(429, "slow_down"), RATE_LIMITED),
    "out of credit": (create_error_reply(429, type="insufficient_quota"), PROVIDER_ERROR),
    "spend limit": (create_error_reply(429, "project_spend_limit_exceeded"), PROVIDER_ERROR),
    "unverified organization": (create_error_reply(403), PROVIDER_ERROR),
    "unknown model": (create_error_reply(404, "model_not_found"), PROVIDER_ERROR),
    "unknown parameter": (create_error_reply(400, "unknown_parameter"), PROVIDER_ERROR),
    "invalid key": (create_error_reply(401, "invalid_api_key"), PROVIDER_ERROR),
    "server error": (create_error_reply(500), UNAVAILABLE),
    "malformed error": (create_error_reply(500, {}, type=[], param={}), UNAVAILABLE),
    "null with status 200": (httpx2.Response(200, text="null"), UNAVAILABLE),
    "invalid UTF-8": (httpx2.Response(200, content=b"data: \xff\n\n"), UNAVAILABLE),
    "HTML error page": (httpx2.Response(502, html="<h1>Bad Gateway</h1>"), UNAVAILABLE),
    "HTML page with status 200": (httpx2.Response(200, html="<h1>Sign in</h1>"), UNAVAILABLE),
    "connection refused": (httpx2.ConnectError("refused"), UNAVAILABLE),
    "connection timeout": (httpx2.ConnectTimeout("timed out"), (504, "timeout")),
}
STREAM_FAILURES = {
    "refusal": (create_refusal_reply(), SAFETY),
    "content filter": (create_incomplete_reply("content_filter"), SAFETY),
    "output limit": (create_incomplete_reply("max_output_tokens"), BAD_OUTPUT),
    "text that is not JSON": (create_text_reply("Here is your lesson"), BAD_OUTPUT),
    "failed status": (create_failed_reply("server_error"), UNAVAILABLE),
    "failed status by policy": (create_failed_reply("bio_policy"), SAFETY),
    "misalignment": (create_failed_reply("misalignment_policy_violation"), SAFETY),
    "error event": (create_stream_reply({"type": "error", "code": "slow_down"}), RATE_LIMITED),
    "nested error event": (
        create_stream_reply({"type": "error", "error": {"code": "invalid_prompt"}}),
        SAFETY,
    ),
    "null event": (httpx2.Response(200, text="data: null\n\n"), UNAVAILABLE),
    "null delta": (create_stream_reply(create_delta_event(None)), UNAVAILABLE),
    "null response": (
        create_stream_reply({"type": "response.completed", "response": None}),
        UNAVAILABLE,
    ),
    "null error": (create_stream_reply(create_final_event("failed", error=None)), UNAVAILABLE),
    "no final event": (create_stream_reply({"type": "response.created"}), UNAVAILABLE),
    "event that is not JSON": (httpx2.Response(200, text="data: {\n\n"), UNAVAILABLE),
}


@pytest.mark.parametrize("post_request", [post_lesson, post_image])
@pytest.mark.parametrize(("reply", "expected"), REQUEST_FAILURES.values(), ids=REQUEST_FAILURES)
async def test_maps_a_failed_request(client, mock_openai, post_request, reply, expected):
    mock_openai.reply = reply

    response = await post_request(client)

    assert get_error(response) == expected


@pytest.mark.parametrize("post_request", [post_lesson, post_flashcards])
@pytest.mark.parametrize(("reply", "expected"), STREAM_FAILURES.values(), ids=STREAM_FAILURES)
async def test_maps_a_failed_stream(client, mock_openai, post_request, reply, expected):
    mock_openai.reply = reply

    response = await post_request(client)

    assert get_error(response) == expected


@pytest.mark.parametrize(
    ("code", "expected"),
    [
        ("context_length_exceeded", (413, "source_too_large")),
        ("invalid_file", (422, "unreadable_file")),
        ("unsupported_file", (422, "unreadable_file")),
    ],
)
@pytest.mark.parametrize("create_reply", [partial(create_error_reply, 400), create_failed_reply])
async def test_maps_a_rejected_source(client, mock_openai, create_reply, code, expected):
    mock_openai.reply = create_reply(code)

    response = await post_lesson(client)

    assert get_error(response) == expected


@pytest.mark.parametrize(
    "data", [None, "text", [], [None], [{}], [{"b64_json": 1}], [{"b64_json": "not basé64"}]]
)
async def test_a_reply_without_an_image_is_bad_output(client, mock_openai, data):
    mock_openai.reply = httpx2.Response(200, json={"data": data})

    response = await post_image(client)

    assert get_error(response) == BAD_OUTPUT


@pytest.mark.parametrize(("headers", "expected"), [({"retry-after": "7"}, "7"), ({}, "20")])
async def test_a_rate_limit_has_retry_after(client, mock_openai, headers, expected):
    mock_openai.reply = create_error_reply(429, "rate_limit_exceeded", headers)

    response = await post_image(client)

    assert response.headers["retry-after"] == expected


async def test_only_the_operator_learns_that_the_account_has_no_credit(
    client, mock_openai, log_stream
):
    mock_openai.reply = create_error_reply(429, type="insufficient_quota")

    response = await post_lesson(client)

    assert parse_log(log_stream.getvalue())[-1]["provider_error_type"] == "insufficient_quota"
    assert "insufficient_quota" not in response.text


async def test_an_outage_passes_retry_after_on(client, mock_openai):
    mock_openai.reply = create_error_reply(503, headers={"retry-after": "7"})

    response = await post_image(client)

    assert response.headers["retry-after"] == "7"


async def test_logs_the_parameter_that_the_provider_rejects(client, mock_openai, log_stream):
    mock_openai.reply = create_error_reply(400, "unknown_parameter", param="reasoning.effort")

    await post_lesson(client)

    assert parse_log(log_stream.getvalue())[-1]["provider_error_param"] == "reasoning.effort"


@pytest.mark.parametrize("post_request", [post_lesson, post_image])
@pytest.mark.parametrize("status_code", [200, 500])
async def test_logs_the_providers_request_id(
    client, mock_openai, log_stream, post_request, status_code
):
    mock_openai.reply = httpx2.Response(status_code, headers={"x-request-id": "req_1"})

    await post_request(client)

    assert parse_log(log_stream.getvalue())[-1]["provider_request_id"] == "req_1"


async def test_logs_a_broken_stream_as_an_error(client, mock_openai, log_stream):
    mock_openai.reply = create_failed_reply("server_error")

    await stream_lesson(client)

    assert parse_log(log_stream.getvalue())[-1]["level"] == "error"


def create_message_events(phase, text):
    item = {"type": "message", "phase": phase}
    return [{"type": "response.output_item.added", "item": item}, create_delta_event(text)]


@pytest.mark.parametrize("final_phase", ["final_answer", None])
async def test_ignores_commentary_before_the_lesson(client, mock_openai, final_phase):
    mock_openai.reply = create_stream_reply(
        *create_message_events("commentary", 'First, I will plan the "sections".'),
        *create_message_events(final_phase, json.dumps(create_lesson_output())),
        create_final_event("completed"),
    )

    response = await post_lesson(client)

    assert response.status_code == 200


@pytest.mark.parametrize("field_name", ["output", "usage", "error", "incomplete_details"])
@pytest.mark.parametrize("value", [None, 1, [None, {"type": "message", "content": None}]])
async def test_a_malformed_field_does_not_fail_a_completed_lesson(
    client, mock_openai, field_name, value
):
    mock_openai.reply = create_text_reply(json.dumps(create_lesson_output()), **{field_name: value})

    response = await post_lesson(client)

    assert response.status_code == 200
