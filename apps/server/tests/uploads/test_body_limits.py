import asyncio

import pytest

from panelwise.sources.limits import MEBIBYTE
from panelwise.uploads import route_classes
from tests.support.api import get_error, post_content, post_lesson
from tests.support.factories import REQUEST_BODIES_BY_PATH, create_file_source

TOO_LARGE = (413, "source_too_large")


async def generate_endless_body():
    while True:
        yield b" " * MEBIBYTE


async def generate_stalled_body():
    yield b"{"
    await asyncio.Event().wait()


@pytest.mark.parametrize("excess_bytes", [1, 1024, 5 * MEBIBYTE])
async def test_refuses_a_file_over_20_mebibytes(client, excess_bytes):
    source = create_file_source(bytes(20 * MEBIBYTE + excess_bytes))

    response = await post_lesson(client, source=source)

    assert get_error(response) == TOO_LARGE


async def test_refuses_a_text_over_400_000_characters(client):
    response = await post_lesson(client, source={"type": "text", "text": "x" * 400_001})

    assert get_error(response) == TOO_LARGE


@pytest.mark.parametrize("character", [",", "水"])
async def test_sends_a_text_of_400_000_characters_whole(client, mock_openai, character):
    text = character * 400_000

    await post_lesson(client, source={"type": "text", "text": text})

    assert text in mock_openai.last_message_parts[0]["text"]


@pytest.mark.parametrize("path", REQUEST_BODIES_BY_PATH)
async def test_refuses_a_declared_length_without_waiting_for_the_body(client, path):
    headers = {"content-length": str(30 * MEBIBYTE)}

    response = await post_content(client, path, generate_stalled_body(), **headers)

    assert get_error(response) == TOO_LARGE


@pytest.mark.parametrize("path", REQUEST_BODIES_BY_PATH)
async def test_refuses_a_chunked_body_over_the_limit(client, path):
    response = await post_content(client, path, generate_endless_body())

    assert get_error(response) == TOO_LARGE


async def test_refuses_a_body_of_a_million_json_values(client):
    response = await client.post("/v1/lesson", json=[[]] * 1_000_000)

    assert get_error(response) == TOO_LARGE


async def test_a_stalled_body_times_out(client, monkeypatch):
    monkeypatch.setattr(route_classes, "IDLE_TIMEOUT_SECONDS", 0.05)

    response = await post_content(client, "/v1/lesson", generate_stalled_body())

    assert get_error(response) == (504, "timeout")
