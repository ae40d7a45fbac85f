import json

from tests.support.factories import (
    create_explanation_request,
    create_flashcards_request,
    create_image_request,
    create_lesson_request,
)

EVENT_STREAM_HEADERS = {"accept": "text/event-stream"}


async def post_lesson(client, **overrides):
    return await client.post("/v1/lesson", json=create_lesson_request(**overrides))


async def stream_lesson(client, **overrides):
    body = create_lesson_request(**overrides)
    return await client.post("/v1/lesson", json=body, headers=EVENT_STREAM_HEADERS)


def parse_events(response):
    lines = response.text.split("\n")
    return [json.loads(line.removeprefix("data: ")) for line in lines if line.startswith("data: ")]


async def post_image(client, **overrides):
    return await client.post("/v1/image", json=create_image_request(**overrides))


async def post_flashcards(client, **overrides):
    return await client.post("/v1/flashcards", json=create_flashcards_request(**overrides))


async def post_explanation(client, **overrides):
    return await client.post("/v1/explanation", json=create_explanation_request(**overrides))


async def post_forwarded_images(client, *header_values):
    """Posts one image request with each X-Forwarded-For value, and returns the status codes."""
    body = create_image_request()
    return [
        (await client.post("/v1/image", json=body, headers={"x-forwarded-for": value})).status_code
        for value in header_values
    ]


async def post_content(client, path, content, **headers):
    headers = {"content-type": "application/json", **headers}
    return await client.post(path, content=content, headers=headers)


def get_error(response):
    return response.status_code, response.json()["code"]


def parse_log(log_text):
    return [json.loads(line) for line in log_text.splitlines()]
