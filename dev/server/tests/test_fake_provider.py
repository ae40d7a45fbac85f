from io import BytesIO
from unittest.mock import AsyncMock

import pytest
from PIL import Image

from panelwise.lessons.schemas import LessonRequest
from panelwise.schemas import Character
from panelwise.sources.material import SourceMaterial, SourcePage
from panelwise_dev.fake_provider import FakeProvider, build_lesson_output
from panelwise_dev.scene_images import SCENE_DIRECTORY
from tests.support import (
    CHARACTERS,
    PROMPT_SOURCE,
    THEME_FIELDS,
    create_material,
    post_flashcards,
    post_image,
    post_lesson,
)

CAST = [Character(**character) for character in CHARACTERS]


def get_speakers(lesson):
    return {bubble["speaker"] for panel in lesson["panels"] for bubble in panel["bubbles"]}


def test_speakers_are_the_requested_characters(client):
    lesson = post_lesson(client).json()

    assert get_speakers(lesson) == {"Miso", "Bean"}


def test_single_character_speaks_both_roles(client):
    lesson = post_lesson(client, characters=CHARACTERS[1:]).json()

    assert get_speakers(lesson) == {"Bean"}


def test_sample_prompt_ignores_case_and_punctuation(client):
    lesson = post_lesson(client, {"type": "prompt", "text": " explain PHOTOSYNTHESIS. "}).json()

    assert lesson["title"] == "The Treasure of Photosynthesis"


def test_unknown_prompt_states_that_no_key_is_set(client):
    lesson = post_lesson(client, {"type": "prompt", "text": "Explain tides"}).json()

    assert lesson["panels"][0]["caption"].startswith("No AI key is set")


def test_scan_returns_the_study_lesson():
    material = SourceMaterial(kind="pdf", pages=(SourcePage(""),), pdf_data=b"%PDF")

    output = build_lesson_output(material, CAST)

    assert output.lesson.title == "How to Make It Stick"


def test_blank_source_is_unreadable():
    output = build_lesson_output(create_material(" \n"), CAST)

    assert not output.is_source_readable


async def test_lesson_reports_the_start_of_writing_once():
    request = LessonRequest(source=PROMPT_SOURCE, **THEME_FIELDS)
    on_writing_started = AsyncMock()
    provider = FakeProvider()
    provider.fault_configuration.text_delay_seconds = 0

    await provider.generate_lesson(request, create_material("Tides"), on_writing_started)

    on_writing_started.assert_awaited_once_with()


def test_edited_sample_lesson_returns_cards_from_the_edited_text(client):
    lesson = post_lesson(client).json()
    lesson["sections"][0]["bodyText"] = "Leaves need magnesium."

    cards = post_flashcards(client, lesson).json()["cards"]

    assert cards[0]["answer"] == "magnesium"


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        pytest.param({"panelIndex": 1}, "pirates/scene-2.webp", id="panel index"),
        pytest.param({"panelIndex": 6}, "pirates/scene-1.webp", id="index past the last scene"),
        pytest.param({"redrawInstruction": "Add rain"}, "pirates/scene-2.webp", id="redraw"),
        pytest.param({"themeId": "unknown"}, "tiny-cats/scene-1.webp", id="unknown theme"),
    ],
)
def test_image_is_the_selected_scene(client, fields, expected_path):
    response = post_image(client, **fields)

    assert response.content == (SCENE_DIRECTORY / expected_path).read_bytes()


@pytest.mark.parametrize("image_format", ["png", "webp"])
def test_image_has_the_requested_format(client, image_format):
    response = post_image(client, imageFormat=image_format)

    assert Image.open(BytesIO(response.content)).format == image_format.upper()
