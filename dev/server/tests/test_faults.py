import pytest

from panelwise.errors import ErrorCode
from tests.support import (
    create_partial_lesson,
    post_flashcards,
    post_image,
    post_lesson,
    put_faults,
    stream_lesson,
)

IMAGE_FAULT = {"route": "image", "kind": "unavailable"}


def list_panel_indexes(events):
    return [event["panelIndex"] for event in events if event["type"] == "panel"]


@pytest.mark.parametrize("code", ErrorCode)
def test_fault_returns_its_error(client, code):
    put_faults(client, {"route": "lesson", "kind": code})

    assert post_lesson(client).json()["code"] == code


def test_mid_stream_fault_follows_its_panel_count(client):
    put_faults(client, {"route": "lesson", "kind": "safety", "afterPanelCount": 4})

    events = stream_lesson(client)

    assert (list_panel_indexes(events), events[-1]["code"]) == ([0, 1, 2, 3], "safety")


def test_mid_stream_fault_counts_the_saved_panels(client):
    fault = {"route": "lesson", "kind": "unavailable"}
    put_faults(client, fault | {"afterPanelCount": 2}, fault | {"afterPanelCount": 5})

    events = stream_lesson(client, partialLesson=create_partial_lesson(stream_lesson(client)))

    assert list_panel_indexes(events) == [2, 3, 4]


def test_rate_limit_fault_sends_retry_after(client):
    put_faults(client, {"route": "image", "kind": "rate_limited", "retryAfterSeconds": 7})

    assert post_image(client).headers["Retry-After"] == "7"


def test_fault_ends_after_request_count(client):
    put_faults(client, IMAGE_FAULT | {"requestCount": 2})

    assert [post_image(client).status_code for _ in range(3)] == [503, 503, 200]


def test_fault_affects_only_its_route(client):
    put_faults(client, {"route": "flashcards", "kind": "unavailable"})

    lesson_response = post_lesson(client)
    cards_response = post_flashcards(client, lesson_response.json())

    assert (lesson_response.status_code, cards_response.status_code) == (200, 503)


@pytest.mark.parametrize(
    ("panel_filter", "expected_statuses"),
    [({"panelIndex": 1}, [200, 503, 200]), ({"minPanelIndex": 1}, [200, 503, 503])],
)
def test_fault_affects_only_matching_panels(client, panel_filter, expected_statuses):
    put_faults(client, IMAGE_FAULT | panel_filter | {"requestCount": 3})

    statuses = [post_image(client, panelIndex=index).status_code for index in range(3)]

    assert statuses == expected_statuses


def test_configuration_without_faults_removes_them(client):
    put_faults(client, IMAGE_FAULT)

    client.put("/dev/faults", json={"imageDelaySeconds": 0})

    assert post_image(client).status_code == 200


@pytest.mark.parametrize(
    "fields", [{"panel": 1}, {"afterPanelCount": 1}, {"route": "lesson", "panelIndex": 1}]
)
def test_invalid_fault_is_rejected(client, fields):
    assert put_faults(client, IMAGE_FAULT | fields).status_code == 422


@pytest.mark.parametrize(
    ("post_request", "delay_field"),
    [(post_lesson, "textDelaySeconds"), (post_image, "imageDelaySeconds")],
)
def test_response_waits_for_the_configured_delay(client, post_request, delay_field):
    put_faults(client, **{delay_field: 0.2})

    assert post_request(client).elapsed.total_seconds() >= 0.2


def test_text_arrives_at_the_configured_pace(client):
    put_faults(client, charactersPerSecond=40_000)

    assert post_lesson(client).elapsed.total_seconds() >= 0.5


@pytest.mark.parametrize("fields", [{}, {"afterPanelCount": 2}])
def test_slow_reply_finishes_after_its_delay(client, fields):
    put_faults(client, {"route": "lesson", "kind": "slow_reply", "delaySeconds": 0.5, **fields})

    response = post_lesson(client)

    assert response.elapsed.total_seconds() >= 0.5
    assert len(response.json()["panels"]) == 10
