from datetime import timedelta

import pytest

from tests.support.api import get_error, post_explanation, post_flashcards, post_image, post_lesson
from tests.support.factories import load_file_source
from tests.support.servers import create_client

OTHER_ADDRESS = "203.0.113.8"


@pytest.mark.parametrize(
    ("setting", "post_request", "expected_code"),
    [
        ("client_text_requests_per_minute", post_lesson, "rate_limited"),
        ("client_text_requests_per_day", post_lesson, "daily_limit_exceeded"),
        ("global_text_requests_per_day", post_lesson, "daily_limit_exceeded"),
        ("client_image_requests_per_minute", post_image, "rate_limited"),
        ("client_image_requests_per_day", post_image, "daily_limit_exceeded"),
        ("global_image_requests_per_day", post_image, "daily_limit_exceeded"),
    ],
)
async def test_a_request_over_a_limit_does_not_reach_the_provider(
    start_app, mock_openai, setting, post_request, expected_code
):
    client = create_client(await start_app(**{setting: 2}))

    responses = [await post_request(client) for _ in range(3)]

    assert get_error(responses[-1]) == (429, expected_code)
    assert len(mock_openai.requests) == 2


@pytest.mark.parametrize("window", ["minute", "day"])
@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 429), (0, 200)])
async def test_retry_after_is_the_time_until_the_window_ends(
    start_app, clock, window, offset_seconds, expected_status
):
    client = create_client(await start_app(**{f"client_image_requests_per_{window}": 1}))
    await post_image(client)
    retry_after_seconds = int((await post_image(client)).headers["retry-after"])
    clock.now += timedelta(seconds=retry_after_seconds + offset_seconds)

    response = await post_image(client)

    assert response.status_code == expected_status


async def test_a_client_over_both_limits_is_told_of_the_daily_one(start_app):
    app = await start_app(client_image_requests_per_minute=1, client_image_requests_per_day=1)
    await post_image(create_client(app))

    response = await post_image(create_client(app))

    assert get_error(response) == (429, "daily_limit_exceeded")


@pytest.mark.parametrize(("scope", "expected_status"), [("client", 200), ("global", 429)])
async def test_clients_share_only_the_global_limit(start_app, scope, expected_status):
    app = await start_app(**{f"{scope}_image_requests_per_day": 1})
    await post_image(create_client(app))

    response = await post_image(create_client(app, OTHER_ADDRESS))

    assert response.status_code == expected_status


@pytest.mark.parametrize("scope", ["client", "global"])
@pytest.mark.parametrize(
    ("post_request", "expected_status"),
    [(post_flashcards, 429), (post_explanation, 429), (post_image, 200)],
)
async def test_lessons_share_a_limit_with_other_text_but_not_images(
    start_app, scope, post_request, expected_status
):
    client = create_client(await start_app(**{f"{scope}_text_requests_per_day": 1}))
    await post_lesson(client)

    response = await post_request(client)

    assert response.status_code == expected_status


@pytest.mark.parametrize("scope", ["client", "global"])
async def test_a_request_over_the_minute_limit_uses_no_daily_limit(start_app, clock, scope):
    limits = {"client_image_requests_per_minute": 1, f"{scope}_image_requests_per_day": 2}
    client = create_client(await start_app(**limits))
    for _ in range(5):
        await post_image(client)
    clock.now += timedelta(minutes=1)

    response = await post_image(client)

    assert response.status_code == 200


@pytest.mark.parametrize("source", [load_file_source("pages-61.pdf"), {"type": "unknown"}])
async def test_a_refused_source_does_not_use_the_global_limit(start_app, source):
    client = create_client(await start_app(global_text_requests_per_day=1))
    await post_lesson(client, source=source)

    response = await post_lesson(client)

    assert response.status_code == 200
