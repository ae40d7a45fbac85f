import json
from io import BytesIO

import pytest
from PIL import Image

from panelwise.lessons.prompt import LessonTask
from panelwise.lessons.schemas import LessonRequest
from panelwise.sources.material import SourceMaterial
from panelwise_dev.fake_replies import build_lesson_reply
from panelwise_dev.scene_images import SCENE_DIRECTORY
from tests.support import (
    CHARACTERS,
    PROMPT_SOURCE,
    THEME_FIELDS,
    create_material,
    create_partial_lesson,
    post_flashcards,
    post_image,
    post_lesson,
    stream_lesson,
)

REQUEST = LessonRequest(source=PROMPT_SOURCE, **THEME_FIELDS)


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

    assert "Photosynthesis" in lesson["title"]


def test_unknown_prompt_states_that_no_key_is_set(client):
    lesson = post_lesson(client, {"type": "prompt", "text": "Explain tides"}).json()

    assert lesson["panels"][0]["caption"].startswith("No AI key is set")


def test_scan_returns_the_study_lesson():
    material = SourceMaterial(kind="pdf", pdf_data=b"%PDF")

    output = json.loads(build_lesson_reply(REQUEST, material))

    assert output["lesson"]["title"] == "How to Make It Stick"


def test_blank_source_is_unreadable():
    output = json.loads(build_lesson_reply(REQUEST, create_material(" \n")))

    assert output["outcome"] == "unreadable"


def test_a_continuation_from_every_cut_sends_exactly_the_remaining_events(client):
    events = stream_lesson(client)

    for cut_index in range(1, len(events)):
        partial_lesson = create_partial_lesson(events[:cut_index])
        assert stream_lesson(client, partialLesson=partial_lesson) == events[cut_index:]


def test_the_reply_to_every_cut_matches_the_requested_schema(client):
    events = stream_lesson(client)
    material = create_material(PROMPT_SOURCE["text"], kind="prompt")

    for cut_index in range(len(events)):
        partial_lesson = create_partial_lesson(events[:cut_index]) if cut_index else None
        request = LessonRequest(source=PROMPT_SOURCE, partial_lesson=partial_lesson, **THEME_FIELDS)
        reply = build_lesson_reply(request, material)
        output = LessonTask(request, material).get_output_type().model_validate_json(reply)
        assert output.model_dump_json() == reply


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


@pytest.mark.parametrize(("shot", "expected"), [("wide", (1536, 1024)), ("splash", (1024, 1536))])
def test_image_has_the_size_of_its_shot(client, shot, expected):
    response = post_image(client, shot=shot)

    assert Image.open(BytesIO(response.content)).size == expected
