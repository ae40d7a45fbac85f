"""Calls OpenAI for one lesson, image and presentation. Run with `pytest -m live`."""

import io

import pytest
from PIL import Image
from pydantic import ValidationError

from panelwise.provider.openai_provider import create_openai_provider
from panelwise.settings import OpenAISettings
from tests.support.api import post_flashcards, post_image, post_lesson
from tests.support.factories import CHARACTERS, load_file_source

pytestmark = pytest.mark.live


@pytest.fixture
def provider():
    try:
        return create_openai_provider(OpenAISettings())
    except ValidationError:
        pytest.skip("OPENAI_API_KEY is not set")


async def test_writes_a_lesson_from_a_pdf(client):
    response = await post_lesson(client, source=load_file_source("water-cycle.pdf"))

    assert response.status_code == 200, response.text
    assert "evapora" in response.text.lower()


async def test_draws_a_square_panel_from_a_reference(client):
    response = await post_image(
        client, themeId="pirates", characters=CHARACTERS, imageFormat="webp"
    )

    assert response.status_code == 200, response.text
    image = Image.open(io.BytesIO(response.content))
    assert (image.format, image.size) == ("WEBP", (1024, 1024))


async def test_writes_a_deck(client):
    response = await post_flashcards(client, cardCount=10)

    assert response.status_code == 200, response.text
    assert len(response.json()["cards"]) == 10
