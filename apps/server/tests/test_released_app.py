"""Released apps stay installed, and reject a reply that does not match their schema.

The models below are the schemas of version 1.0.
"""

from typing import Annotated

import pytest
from pydantic import BaseModel, Field, PositiveInt
from pydantic.alias_generators import to_camel

from tests.support.api import post_explanation, post_lesson
from tests.support.factories import CHARACTERS, create_equations_figure, create_lesson_output
from tests.support.mock_openai import IMAGE_DATA, create_output_reply

AXIOS_HEADERS = {"accept": "application/json, text/plain, */*"}
FIGURE_KINDS_OF_2_0 = {"equations", "process", "timeline", "comparison", "line_chart", "bar_chart"}
LONG_TEXT = "Leaves use light. " * 200

Text = Annotated[str, Field(min_length=1, max_length=2000)]


class ReleasedModel(BaseModel, alias_generator=to_camel, strict=True):
    pass


class Bubble(ReleasedModel):
    speaker: str = Field(min_length=1, max_length=100)
    text: str = Field(min_length=1, max_length=140)


class Panel(ReleasedModel):
    section_index: int = Field(ge=0, le=7)
    caption: str = Field(min_length=1, max_length=200)
    bubbles: list[Bubble] = Field(max_length=3)
    slide_caption: str = Field(min_length=1, max_length=120)
    narration: Text
    scene_description: Text


class Section(ReleasedModel):
    heading: str = Field(min_length=1, max_length=100)
    body_text: Text
    narration: Text
    source_pages: list[PositiveInt]


class Lesson(ReleasedModel):
    title: str = Field(min_length=1, max_length=80)
    language_tag: Text
    summary: Text
    sections: list[Section] = Field(min_length=3, max_length=8)
    panels: list[Panel] = Field(min_length=6, max_length=16)


class Card(ReleasedModel):
    question: Text
    answer: Text
    explanation: Text
    hint: Text
    section_index: int = Field(ge=0, le=7)


class Deck(ReleasedModel):
    cards: list[Card]


async def test_a_lesson_with_figures_and_overlong_text_matches_the_schema(client, mock_openai):
    panel = dict.fromkeys(["caption", "slideCaption", "narration", "sceneDescription"], LONG_TEXT)
    panel["bubbles"] = [{"speakerRole": "guide", "text": LONG_TEXT}]
    panel["figure"] = create_equations_figure("x = 1")
    section = {"heading": LONG_TEXT, "bodyText": LONG_TEXT}
    output = create_lesson_output(section, panel, title=LONG_TEXT, summary=LONG_TEXT)
    mock_openai.reply = create_output_reply(output)
    body = {
        "source": {"type": "prompt", "text": "Explain photosynthesis"},
        "themeId": "pirates",
        "storyVoice": "A captain teaches a deckhand at sea.",
        "characters": CHARACTERS,
        "focus": None,
        "progressId": "progress-1",
    }

    response = await client.post("/v1/lesson", json=body, headers=AXIOS_HEADERS)

    assert len(Lesson.model_validate_json(response.content).panels) == 6


async def test_an_image_request_returns_the_image(client):
    body = {
        "imagePrompt": "Bold ink and bright seas.",
        "caption": "Leaves use light.",
        "sceneDescription": "Finn lifts a lime tree into the sun.",
        "themeId": "pirates",
        "characters": CHARACTERS,
        "panelIndex": 0,
        "redrawInstruction": None,
        "imageFormat": "webp",
    }

    response = await client.post("/v1/image", json=body, headers=AXIOS_HEADERS)

    assert response.content == IMAGE_DATA


async def test_a_deck_matches_the_schema(client):
    section = {"heading": "Leaves catch light", "bodyText": "Chlorophyll absorbs red and blue."}
    body = {"summary": "Plants make sugar.", "sections": [section], "cardCount": 10}

    response = await client.post("/v1/flashcards", json=body, headers=AXIOS_HEADERS)

    assert len(Deck.model_validate_json(response.content).cards) == 10


@pytest.mark.parametrize("post_request", [post_lesson, post_explanation])
async def test_the_model_can_write_only_the_figure_kinds_that_2_0_draws(
    client, mock_openai, post_request
):
    await post_request(client)

    definitions = mock_openai.last_body["text"]["format"]["schema"]["$defs"].values()
    kinds = {item["properties"].get("kind", {}).get("const") for item in definitions}
    assert kinds - {None} == FIGURE_KINDS_OF_2_0
