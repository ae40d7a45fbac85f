import pytest

from tests.support.api import get_error, post_lesson
from tests.support.factories import create_lesson_output, create_section, load_file_source
from tests.support.mock_openai import create_output_reply

UNREADABLE_OUTPUT = {"isSourceReadable": False, "lesson": None}
BUBBLE = {"speaker": "Finn", "text": "Aye!"}
INVALID_OUTPUTS = {
    "2 sections": create_lesson_output(sections=[create_section()] * 2),
    "9 sections": create_lesson_output(sections=[create_section()] * 9),
    "5 panels": create_lesson_output(section_indexes=[0, 0, 1, 1, 2]),
    "17 panels": create_lesson_output(section_indexes=[0] * 15 + [1, 2]),
    "4 bubbles": create_lesson_output(panel={"bubbles": [BUBBLE] * 4}),
    "long title": create_lesson_output(title="x" * 81),
    "long caption": create_lesson_output(panel={"caption": "x" * 201}),
    "long bubble": create_lesson_output(panel={"bubbles": [{**BUBBLE, "text": "x" * 141}]}),
    "long slide caption": create_lesson_output(panel={"slideCaption": "x" * 121}),
    "section index out of range": create_lesson_output(section_indexes=[0, 0, 1, 1, 2, 3]),
    "section index out of order": create_lesson_output(section_indexes=[0, 1, 0, 1, 2, 2]),
    "section without a panel": create_lesson_output(section_indexes=[0, 0, 0, 2, 2, 2]),
    "blank text": create_lesson_output(section={"bodyText": " \n"}),
    "form feed": create_lesson_output(summary="\frac{1}{2}"),
    "tab": create_lesson_output(summary="2 \times 3"),
    "lone surrogate": create_lesson_output(summary="\ud83d"),
    "language name": create_lesson_output(languageTag="English"),
    "missing lesson": {"isSourceReadable": True, "lesson": None},
}


async def test_returns_the_generated_lesson(client):
    expected = create_lesson_output(section={"narration": "A leaf splits H₂O."})["lesson"]

    response = await post_lesson(client)

    assert response.json() == expected


async def test_keeps_a_narration_that_differs_from_the_body_text(client, mock_openai):
    output = create_lesson_output(section={"narration": "A leaf splits water."})
    mock_openai.reply = create_output_reply(output)

    response = await post_lesson(client)

    assert response.json()["sections"][0]["narration"] == "A leaf splits water."


async def test_drops_source_pages_outside_the_document(client, mock_openai):
    output = create_lesson_output(section={"sourcePages": [61, 60, 0, 2, 2, -1]})
    mock_openai.reply = create_output_reply(output)

    response = await post_lesson(client, source=load_file_source("pages-60.pdf"))

    assert response.json()["sections"][0]["sourcePages"] == [2, 60]


@pytest.mark.parametrize("source_type", ["prompt", "text"])
async def test_a_source_without_pages_has_no_source_pages(client, mock_openai, source_type):
    mock_openai.reply = create_output_reply(create_lesson_output(section={"sourcePages": [1]}))

    response = await post_lesson(client, source={"type": source_type, "text": "Osmosis"})

    assert response.json()["sections"][0]["sourcePages"] == []


@pytest.mark.parametrize("output", INVALID_OUTPUTS.values(), ids=INVALID_OUTPUTS)
async def test_invalid_output_is_bad_output(client, mock_openai, output):
    mock_openai.reply = create_output_reply(output)

    response = await post_lesson(client)

    assert get_error(response) == (502, "bad_output")


@pytest.mark.parametrize(
    ("character_count", "expected"), [(49, (422, "empty_source")), (50, (502, "bad_output"))]
)
async def test_a_source_reported_as_unreadable_is_empty_only_under_50_characters(
    client, mock_openai, character_count, expected
):
    mock_openai.reply = create_output_reply(UNREADABLE_OUTPUT)

    response = await post_lesson(client, source={"type": "text", "text": "x" * character_count})

    assert get_error(response) == expected


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"source": {"type": "prompt", "text": "ab"}}, "source.prompt.text: string_too_short"),
        ({"source": {"type": "prompt", "text": "x" * 2001}}, "source.prompt.text: string_too_long"),
        ({"source": {"type": "url"}}, "source: union_tag_invalid"),
        ({"focus": "x" * 301}, "focus: string_too_long"),
        ({"characters": []}, "characters: too_short"),
    ],
)
async def test_an_invalid_request_names_the_field(client, overrides, expected_message):
    response = await post_lesson(client, **overrides)

    assert response.status_code == 422
    assert response.json() == {"code": "invalid_request", "message": f"body.{expected_message}"}
