import asyncio
import gc
import json
import re
from contextlib import asynccontextmanager

import pytest

from panelwise.lessons.schemas import LessonRequest
from tests.support.api import (
    EVENT_STREAM_HEADERS,
    get_error,
    parse_events,
    parse_log,
    post_flashcards,
    post_lesson,
    stream_lesson,
)
from tests.support.factories import create_lesson_output, create_lesson_request
from tests.support.mock_openai import create_error_reply, create_final_event, create_output_reply
from tests.support.provider_stream import ProviderStream
from tests.support.servers import wait_until

LESSON_TEXT = json.dumps(create_lesson_output())
FIRST_PANEL_TEXT = re.match(r'.*?"figure": null}', LESSON_TEXT)[0]
INVALID_PANEL_TEXT = ', {"caption": " "}'
FIRST_PANEL_EVENT_TYPES = ["title", "section_start", "panel"]


@pytest.fixture
def provider_stream(mock_openai):
    stream = ProviderStream()
    mock_openai.reply = stream.reply
    return stream


@asynccontextmanager
async def open_stream(client, **overrides):
    body = create_lesson_request(**overrides)
    async with client.stream(
        "POST", "/v1/lesson", json=body, headers=EVENT_STREAM_HEADERS
    ) as reply:
        yield reply.aiter_lines()


async def find_line(lines, substring):
    async for line in lines:
        if substring in line:
            return line
    return None


def list_event_types(response):
    return [event["type"] for event in parse_events(response)]


async def test_sends_the_parts_in_reading_order(client, provider_stream):
    provider_stream.send_text(*LESSON_TEXT)
    provider_stream.send_completion()

    response = await stream_lesson(client)

    section_types = ["section_start", "panel", "panel", "section_end"]
    assert list_event_types(response) == ["title", *section_types * 3, "complete"]


async def test_the_last_event_holds_the_json_reply(client):
    events = parse_events(await stream_lesson(client))

    assert events[-1]["lesson"] == (await post_lesson(client)).json()


@pytest.mark.parametrize(("part", "field"), [("panel", "panels"), ("section", "sections")])
async def test_the_last_event_changes_no_part(client, part, field):
    events = parse_events(await stream_lesson(client))

    assert [event[part] for event in events if part in event] == events[-1]["lesson"][field]


async def test_tells_a_proxy_not_to_buffer(client):
    response = await stream_lesson(client)

    assert response.headers["x-accel-buffering"] == "no"


async def test_sends_a_panel_before_the_provider_writes_more(network_client, provider_stream):
    provider_stream.send_text(FIRST_PANEL_TEXT)

    async with open_stream(network_client) as lines:
        assert await find_line(lines, '"panelIndex":0')


async def test_sends_keep_alives_while_the_provider_is_silent(
    network_client, provider_stream, monkeypatch
):
    monkeypatch.setattr("panelwise.lessons.responses.KEEP_ALIVE_INTERVAL_SECONDS", 0.05)
    provider_stream.send_text(FIRST_PANEL_TEXT)

    async with open_stream(network_client) as lines:
        assert await find_line(lines, ": ping")


async def test_an_open_stream_does_not_retain_the_request(network_client, provider_stream):
    provider_stream.send_text(FIRST_PANEL_TEXT)

    async with open_stream(network_client, focus="retained") as lines:
        await find_line(lines, '"panelIndex":0')
        gc.collect()
        requests = [value for value in gc.get_objects() if type(value) is LessonRequest]

    assert "retained" not in [request.focus for request in requests]


async def test_a_disconnect_closes_the_provider_stream(network_client, provider_stream, log_stream):
    provider_stream.send_text(FIRST_PANEL_TEXT)

    async with open_stream(network_client) as lines:
        await find_line(lines, '"panelIndex":0')
    await wait_until(lambda: "client_disconnected" in log_stream.getvalue())

    assert provider_stream.is_closed


@pytest.mark.parametrize("post_request", [post_lesson, stream_lesson, post_flashcards])
async def test_a_disconnect_before_the_first_delta_closes_the_provider_stream(
    network_client, mock_openai, provider_stream, log_stream, post_request
):
    request_task = asyncio.create_task(post_request(network_client))
    await wait_until(lambda: mock_openai.requests)

    request_task.cancel()
    await wait_until(lambda: "client_disconnected" in log_stream.getvalue())

    assert provider_stream.is_closed


async def test_a_dropped_provider_connection_is_unavailable(client, provider_stream):
    provider_stream.send_text(FIRST_PANEL_TEXT)
    provider_stream.drop_connection()

    response = await stream_lesson(client)

    assert parse_events(response)[-1]["code"] == "unavailable"


async def test_logs_the_cause_of_a_dropped_provider_connection(client, provider_stream, log_stream):
    provider_stream.drop_connection()

    await stream_lesson(client)

    assert parse_log(log_stream.getvalue())[-1]["provider_error_type"] == "APIConnectionError"


async def test_a_failure_before_the_provider_answers_keeps_its_status(client, mock_openai):
    mock_openai.reply = create_error_reply(429, "rate_limit_exceeded")

    assert get_error(await stream_lesson(client)) == (429, "rate_limited")


async def test_a_refusal_in_mid_stream_is_the_last_event(client, provider_stream):
    provider_stream.send_text(FIRST_PANEL_TEXT)
    details = {"reason": "content_filter"}
    provider_stream.send_event(create_final_event("incomplete", incomplete_details=details))

    response = await stream_lesson(client)

    assert list_event_types(response) == [*FIRST_PANEL_EVENT_TYPES, "error"]
    assert parse_events(response)[-1]["code"] == "safety"


async def test_an_invalid_part_is_bad_output(client, provider_stream):
    provider_stream.send_text(FIRST_PANEL_TEXT, INVALID_PANEL_TEXT)

    response = await stream_lesson(client)

    assert parse_events(response)[-1]["code"] == "bad_output"


async def test_an_invalid_part_closes_the_provider_stream(client, provider_stream):
    provider_stream.send_text(FIRST_PANEL_TEXT, INVALID_PANEL_TEXT)

    await stream_lesson(client)

    assert provider_stream.is_closed


async def test_an_unexpected_exception_is_the_last_event(client, monkeypatch):
    monkeypatch.setattr("panelwise.lessons.parser.parse_panel", None)

    response = await stream_lesson(client)

    assert parse_events(response)[-1]["message"] == "unexpected TypeError"


async def test_logs_the_code_of_an_error_event(client, mock_openai, log_stream):
    mock_openai.reply = create_output_reply({"outcome": "unreadable", "lesson": None})

    await stream_lesson(client)

    assert parse_log(log_stream.getvalue())[-1]["code"] == "empty_source"


async def test_a_silent_provider_times_out(client, provider_stream, monkeypatch):
    monkeypatch.setattr("panelwise.generation.TEXT_TIMEOUT_SECONDS", 2)
    provider_stream.send_text(FIRST_PANEL_TEXT)

    response = await stream_lesson(client)

    assert parse_events(response)[-1]["code"] == "timeout"


async def test_a_provider_that_keeps_writing_times_out(client, provider_stream, monkeypatch):
    monkeypatch.setattr("panelwise.lessons.service.LESSON_TIMEOUT_SECONDS", 0.3)
    provider_stream.event_interval_seconds = 0.01
    provider_stream.send_text(*LESSON_TEXT)
    provider_stream.send_completion()

    assert get_error(await post_lesson(client)) == (504, "timeout")


async def test_16_panels_that_take_twice_the_silence_limit_finish_in_one_request(
    client, mock_openai, provider_stream, monkeypatch
):
    monkeypatch.setattr("panelwise.generation.TEXT_TIMEOUT_SECONDS", 2)
    lesson_text = json.dumps(create_lesson_output(panel_counts=[4, 4, 4, 4]))
    provider_stream.event_interval_seconds = 0.25
    provider_stream.send_text(*re.split('(?={"shot")', lesson_text))
    provider_stream.send_completion()

    events = parse_events(await stream_lesson(client))

    assert (len(events[-1]["lesson"]["panels"]), len(mock_openai.requests)) == (16, 1)
