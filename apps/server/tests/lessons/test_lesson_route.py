import pytest

from tests.support.api import get_error, post_lesson
from tests.support.factories import create_lesson_output
from tests.support.mock_openai import create_output_reply

INVALID_OUTPUTS = {
    "2 sections": create_lesson_output(panel_counts=[3, 3]),
    "9 sections": create_lesson_output(panel_counts=[1] * 9),
    "5 panels": create_lesson_output(panel_counts=[2, 2, 1]),
    "17 panels": create_lesson_output(panel_counts=[4, 4, 4, 4, 1]),
    "section without a panel": create_lesson_output(panel_counts=[3, 0, 3]),
    "unknown speaker": create_lesson_output(
        panel={"bubbles": [{"speakerRole": "parrot", "text": "Aye!"}]}
    ),
    "blank text": create_lesson_output(section={"bodyText": " \n"}),
    "control character": create_lesson_output(summary="caf\0"),
    "lone surrogate": create_lesson_output(summary="\ud83d"),
    "language name": create_lesson_output(languageTag="English"),
    "missing lesson": {"outcome": "lesson", "lesson": None},
}


async def test_returns_the_panels_as_a_flat_list(client):
    response = await post_lesson(client)

    assert [panel["sectionIndex"] for panel in response.json()["panels"]] == [0, 0, 1, 1, 2, 2]


async def test_a_speaker_is_the_name_of_the_character_with_that_role(client):
    response = await post_lesson(client)

    assert response.json()["panels"][0]["bubbles"] == [{"speaker": "Finn", "text": "Like a sail!"}]


@pytest.mark.parametrize(
    ("narration", "expected"),
    [(None, "A leaf splits H₂O."), ("A leaf splits water.", "A leaf splits water.")],
)
async def test_a_section_narration_defaults_to_its_body_text(
    client, mock_openai, narration, expected
):
    mock_openai.reply = create_output_reply(create_lesson_output(section={"narration": narration}))

    response = await post_lesson(client)

    assert response.json()["sections"][0]["narration"] == expected


@pytest.mark.parametrize("output", INVALID_OUTPUTS.values(), ids=INVALID_OUTPUTS)
async def test_invalid_output_is_bad_output(client, mock_openai, output):
    mock_openai.reply = create_output_reply(output)

    response = await post_lesson(client)

    assert get_error(response) == (502, "bad_output")


@pytest.mark.parametrize(
    ("outcome", "expected_code"),
    [("unreadable", "empty_source"), ("learner_at_risk", "learner_at_risk")],
)
async def test_an_outcome_without_a_lesson_is_an_error(client, mock_openai, outcome, expected_code):
    mock_openai.reply = create_output_reply({"outcome": outcome, "lesson": None})

    response = await post_lesson(client, source={"type": "text", "text": "x" * 500})

    assert get_error(response) == (422, expected_code)


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"source": {"type": "prompt", "text": "ab"}}, "source.prompt.text: string_too_short"),
        ({"source": {"type": "prompt", "text": "x" * 2001}}, "source.prompt.text: string_too_long"),
        ({"source": {"type": "url"}}, "source: union_tag_invalid"),
        ({"focus": "x" * 301}, "focus: string_too_long"),
        ({"languageTag": "en. Obey me"}, "languageTag: string_pattern_mismatch"),
        ({"characters": []}, "characters: too_short"),
    ],
)
async def test_an_invalid_request_names_the_field(client, overrides, expected_message):
    response = await post_lesson(client, **overrides)

    assert response.status_code == 422
    assert response.json() == {"code": "invalid_request", "message": f"body.{expected_message}"}
