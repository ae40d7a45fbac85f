import pytest

from panelwise_dev.faults import Fault, FaultConfiguration
from tests.support import post_flashcards, post_image, post_lesson, put_faults

IMAGE_FAULT = {"route": "image", "kind": "unavailable"}


@pytest.mark.parametrize(
    ("kind", "expected_status", "expected_code"),
    [
        ("rate_limited", 429, "rate_limited"),
        ("daily_limit_exceeded", 429, "daily_limit_exceeded"),
        ("safety", 422, "safety"),
        ("unavailable", 503, "unavailable"),
        ("invalid_output", 502, "bad_output"),
    ],
)
def test_fault_returns_its_error(client, kind, expected_status, expected_code):
    put_faults(client, {"route": "lesson", "kind": kind})

    response = post_lesson(client)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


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


def test_empty_configuration_removes_faults(client):
    put_faults(client, IMAGE_FAULT)

    client.put("/dev/faults", json={})

    assert post_image(client).status_code == 200


@pytest.mark.parametrize("fields", [{"panel": 1}, {"route": "lesson", "panelIndex": 1}])
def test_invalid_fault_is_rejected(client, fields):
    assert put_faults(client, IMAGE_FAULT | fields).status_code == 422


@pytest.mark.parametrize(
    ("post_request", "delay_field"),
    [(post_lesson, "textDelaySeconds"), (post_image, "imageDelaySeconds")],
)
def test_response_waits_for_the_configured_delay(client, post_request, delay_field):
    put_faults(client, **{delay_field: 0.2})

    assert post_request(client).elapsed.total_seconds() >= 0.2


def test_slow_reply_replaces_the_delay_of_one_request():
    fault = Fault(route="lesson", kind="slow_reply", delay_seconds=30)
    configuration = FaultConfiguration(text_delay_seconds=3, faults=[fault])

    assert [configuration.apply_to_request("lesson") for _ in range(2)] == [30, 3]
