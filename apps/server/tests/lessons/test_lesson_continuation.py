import pytest

from tests.support.api import get_error, parse_events, post_lesson, stream_lesson
from tests.support.factories import (
    create_lesson_output,
    create_panel,
    create_section,
    load_file_source,
)
from tests.support.mock_openai import create_output_reply
from tests.support.prompts import find_delimited_texts

COMPLETE_SECTION = create_section([], heading="Saved section", narration="Saved narration.")
OPEN_SECTION = create_section([], heading="Open section", bodyText="", narration="", question=None)


def create_partial_lesson(
    sections=(COMPLETE_SECTION, OPEN_SECTION), section_indexes=(0, 0, 1), **panel_overrides
):
    bubbles = [{"speaker": "Finn", "text": "Saved bubble"}]
    panels = [
        create_panel(sectionIndex=index, bubbles=bubbles, **panel_overrides)
        for index in section_indexes
    ]
    return {"languageTag": "es", "title": "Saved title", "sections": sections, "panels": panels}


@pytest.fixture(autouse=True)
def reply_with_the_rest(mock_openai):
    lesson = create_lesson_output(panel_counts=[1, 2])["lesson"]
    open_section = lesson["sections"].pop(0)
    del lesson["sectionCount"], lesson["languageTag"], lesson["title"], open_section["heading"]
    rest = {"sectionCount": 3, "openSection": open_section, **lesson}
    mock_openai.reply = create_output_reply({"outcome": "lesson", "lesson": rest})


async def test_sends_only_the_new_parts_with_absolute_indexes(client):
    events = parse_events(await stream_lesson(client, partialLesson=create_partial_lesson()))

    assert [
        (item["type"], item.get("panelIndex", item.get("sectionIndex"))) for item in events
    ] == [
        ("panel", 3),
        ("section_end", 1),
        ("section_start", 2),
        ("panel", 4),
        ("panel", 5),
        ("section_end", 2),
        ("complete", None),
    ]


async def test_does_not_reshuffle_a_saved_question(client):
    response = await post_lesson(client, partialLesson=create_partial_lesson())

    assert response.json()["sections"][0]["question"] == COMPLETE_SECTION["question"]


@pytest.mark.parametrize(
    "edit",
    [{"caption": "a\tb \\frac{1}{2}"}, {"slideCaption": "x" * 200}, {"narration": "x" * 2_500}],
    ids=["tab and LaTeX", "long slide caption", "long narration"],
)
async def test_accepts_text_that_the_learner_edited(client, edit):
    response = await post_lesson(client, partialLesson=create_partial_lesson(**edit))

    assert response.status_code == 200


async def test_the_message_lists_each_saved_panel_under_its_section(client, mock_openai):
    await post_lesson(client, partialLesson=create_partial_lesson(caption="MARKER"))

    [saved_text] = find_delimited_texts(mock_openai.last_message_parts[-1]["text"], "saved-lesson")
    assert [text.count("MARKER") for text in saved_text.split("Section 2: Open section")] == [2, 1]


async def test_the_instructions_hold_no_saved_text(client, mock_openai):
    await post_lesson(client, partialLesson=create_partial_lesson(caption="MARKER"))

    assert "MARKER" not in mock_openai.last_body["instructions"]


async def test_continues_in_the_saved_language(client, mock_openai):
    await post_lesson(client, partialLesson=create_partial_lesson(), languageTag="fr")

    assert "BCP 47 tag is es," in mock_openai.last_body["instructions"]


async def test_the_schema_holds_the_remaining_counts(client, mock_openai):
    sections = [*[COMPLETE_SECTION] * 4, OPEN_SECTION]
    section_indexes = [0] * 4 + [1] * 4 + [2] * 3 + [3] * 3 + [4]

    await post_lesson(client, partialLesson=create_partial_lesson(sections, section_indexes))

    definitions = mock_openai.last_body["text"]["format"]["schema"]["$defs"]
    assert {name for name in definitions if "Of" in name} == {
        "LessonOf5",
        "OpenSectionOf0To1",
        "LessonOf6",
        "OpenSectionOf0To0",
        "SectionOf1To1",
    }


@pytest.mark.parametrize(
    ("sections", "section_indexes"),
    [
        pytest.param([OPEN_SECTION, COMPLETE_SECTION], [0, 1], id="open section first"),
        pytest.param([COMPLETE_SECTION, OPEN_SECTION], [1, 0], id="panels out of order"),
        pytest.param([COMPLETE_SECTION], [0, 1], id="panel without a section"),
        pytest.param([COMPLETE_SECTION], [], id="section without a panel"),
        pytest.param([COMPLETE_SECTION], [0] * 16, id="no panel left for a required section"),
    ],
)
async def test_refuses_parts_that_cannot_be_continued(client, sections, section_indexes):
    partial_lesson = create_partial_lesson(sections, section_indexes)

    response = await post_lesson(client, partialLesson=partial_lesson)

    assert get_error(response) == (422, "invalid_request")


async def test_gives_the_model_saved_source_pages_in_its_own_numbering(client, mock_openai):
    source = {**load_file_source("pages-61.pdf"), "pageRanges": [{"firstPage": 41, "lastPage": 43}]}
    sections = ({**COMPLETE_SECTION, "sourcePages": [41, 43]}, OPEN_SECTION)

    await stream_lesson(client, source=source, partialLesson=create_partial_lesson(sections))

    assert "Source pages: 1, 3" in mock_openai.last_message_parts[-1]["text"]
