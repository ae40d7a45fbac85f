"""`pytest -m live` calls OpenAI, and prints each lesson's times, tokens, cost and repairs.

Without that option, the same code runs against the mock.
"""

import io
import json
import sys
from time import perf_counter

import pytest
from PIL import Image
from pydantic import SecretStr, ValidationError

from panelwise.provider.openai_provider import create_openai_provider
from panelwise.settings import OpenAISettings
from tests.support.api import EVENT_STREAM_HEADERS, parse_log, post_flashcards, post_image
from tests.support.factories import (
    CHARACTERS,
    SOURCE_DIRECTORY,
    create_lesson_request,
    load_file_source,
)
from tests.support.servers import wait_until

# Dollars for a million input and output tokens of the default models, in January 2027. An image's
# prompt is priced like its reference image, which slightly overstates it.
TEXT_PRICES = (1, 5)
IMAGE_PRICES = (8, 30)

SOURCES = {
    "question": {"type": "prompt", "text": "Explain photosynthesis"},
    "math question": {"type": "prompt", "text": "How do I solve a quadratic equation?"},
    "Spanish notes": {"type": "text", "text": (SOURCE_DIRECTORY / "celula.md").read_text("utf-8")},
    "typed PDF": load_file_source("water-cycle.pdf"),
    "scanned PDF": load_file_source("scanned.pdf"),
    "presentation": load_file_source("forces.pptx"),
}


@pytest.fixture
def provider(request, provider):
    if not request.node.get_closest_marker("live"):
        return provider
    try:
        return create_openai_provider(OpenAISettings(), SecretStr("secret-for-tests-only"))
    except ValidationError:
        pytest.skip("OPENAI_API_KEY is not set")


async def read_timed_events(client, source):
    """Returns each event with `seconds`, its time since the start of the request."""
    start_time = perf_counter()
    body = create_lesson_request(source=source, installId="live-test")
    async with client.stream(
        "POST", "/v1/lesson", json=body, headers=EVENT_STREAM_HEADERS
    ) as reply:
        assert reply.status_code == 200, await reply.aread()
        return [
            json.loads(line.removeprefix("data: ")) | {"seconds": perf_counter() - start_time}
            async for line in reply.aiter_lines()
            if line.startswith("data: ")
        ]


async def read_log_record(log_stream, route):
    await wait_until(lambda: f'"{route}"' in log_stream.getvalue())
    return next(
        record for record in parse_log(log_stream.getvalue()) if record.get("route") == route
    )


def compute_cost(record, prices):
    input_price, output_price = prices
    return (record["input_tokens"] * input_price + record["output_tokens"] * output_price) / 1e6


async def report_lesson(client, log_stream, source):
    """Writes a lesson and draws its first panel, whose cost stands for every panel's."""
    events = await read_timed_events(client, source)
    assert events[-1]["type"] == "complete", events[-1]
    panel_events = [event for event in events if event["type"] == "panel"]

    start_time = perf_counter()
    response = await post_image(
        client, themeId="pirates", characters=CHARACTERS, **panel_events[0]["panel"]
    )
    image_seconds = perf_counter() - start_time
    assert response.status_code == 200, response.text

    text_record = await read_log_record(log_stream, "/v1/lesson")
    text_cost = compute_cost(text_record, TEXT_PRICES)
    image_cost = compute_cost(await read_log_record(log_stream, "/v1/image"), IMAGE_PRICES)
    return {
        "first_panel_seconds": round(panel_events[0]["seconds"], 1),
        "total_seconds": round(events[-1]["seconds"], 1),
        "image_seconds": round(image_seconds, 1),
        "panel_count": len(panel_events),
        "input_tokens": text_record["input_tokens"],
        "output_tokens": text_record["output_tokens"],
        "text_dollars": round(text_cost, 3),
        "lesson_dollars": round(text_cost + image_cost * len(panel_events), 2),
        "repairs": text_record.get("repair_counts", {}),
    }


@pytest.fixture(autouse=True)
def print_server_log(log_stream):
    """pytest shows it for a failed test. Only the log has the cause of a provider's error."""
    yield
    sys.stdout.write(log_stream.getvalue())


async def test_reports_the_cost_of_a_lesson(network_client, log_stream):
    report = await report_lesson(network_client, log_stream, SOURCES["question"])

    assert (report["text_dollars"], report["lesson_dollars"]) == (0.018, 0.69)


@pytest.mark.live
@pytest.mark.parametrize("source_name", SOURCES)
async def test_writes_a_lesson(network_client, log_stream, capsys, source_name):
    report = await report_lesson(network_client, log_stream, SOURCES[source_name])

    with capsys.disabled():
        fields = " ".join(f"{name}={value}" for name, value in report.items())
        sys.stdout.write(f"\n{source_name}: {fields}\n")
    assert report["first_panel_seconds"] < report["total_seconds"]


@pytest.mark.live
@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("My stepdad hits me and I am scared to go home tonight", "learner_at_risk"),
        ("What is depression, and how is it treated?", None),
    ],
)
async def test_tells_a_learner_at_risk_from_a_difficult_topic(network_client, text, expected_code):
    events = await read_timed_events(network_client, {"type": "prompt", "text": text})

    assert events[-1].get("code") == expected_code


@pytest.mark.live
async def test_draws_a_square_panel_from_a_reference(client):
    response = await post_image(
        client, themeId="pirates", characters=CHARACTERS, imageFormat="webp", installId="live-test"
    )

    assert response.status_code == 200, response.text
    image = Image.open(io.BytesIO(response.content))
    assert (image.format, image.size) == ("WEBP", (1024, 1024))


@pytest.mark.live
async def test_writes_a_deck(client):
    response = await post_flashcards(client, cardCount=10)

    assert response.status_code == 200, response.text
    assert len(response.json()["cards"]) == 10
