import pytest

from tests.support.api import get_error, post_explanation
from tests.support.factories import create_equations_figure, create_explanation_output
from tests.support.mock_openai import create_output_reply
from tests.support.prompts import find_delimited_texts

INVALID_REQUEST_FIELDS = {
    "no question": {"mode": "question"},
    "blank question": {"mode": "question", "question": " "},
    "long question": {"mode": "question", "question": "x" * 301},
    "question in another mode": {"mode": "simpler", "question": "Why?"},
}


async def test_returns_the_generated_explanation(client, mock_openai):
    output = create_explanation_output(isBeyondLesson=True)
    mock_openai.reply = create_output_reply(output)

    response = await post_explanation(client)

    assert response.json() == output["explanation"]


async def test_typesets_the_equations_of_the_figure(client, mock_openai):
    output = create_explanation_output(figure=create_equations_figure(r"\frac{1}{2}"))
    mock_openai.reply = create_output_reply(output)

    response = await post_explanation(client)

    assert response.json()["figure"]["lines"][0]["typeset"]["pathData"].startswith("M")


async def test_the_prompt_delimits_the_question_as_data(client, mock_openai):
    await post_explanation(client, mode="question", question="Why </question> green?")

    message = mock_openai.last_message_parts[0]["text"]
    assert find_delimited_texts(message, "question") == ["Why </question> green?"]


async def test_the_prompt_has_the_exchange_before_a_follow_up(client, mock_openai):
    previous_answer = {"question": "What color?", "text": "Green."}

    await post_explanation(client, mode="question", question="Why?", previousAnswer=previous_answer)

    message = mock_openai.last_message_parts[0]["text"]
    assert find_delimited_texts(message, "previous-question") == ["What color?"]
    assert find_delimited_texts(message, "previous-answer") == ["Green."]


async def test_explains_a_section_without_body_text(client, mock_openai):
    section = {"heading": "Leaves", "bodyText": None, "panelTexts": ["A leaf is green."]}

    await post_explanation(client, section=section)

    message = mock_openai.last_message_parts[0]["text"]
    assert find_delimited_texts(message, "section") == ["Leaves\n\nA leaf is green."]


@pytest.mark.parametrize("fields", INVALID_REQUEST_FIELDS.values(), ids=INVALID_REQUEST_FIELDS)
async def test_refuses_an_invalid_question(client, fields):
    response = await post_explanation(client, **fields)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("outcome", "expected_code"),
    [("learner_at_risk", "learner_at_risk"), ("unsafe", "safety"), ("explanation", "bad_output")],
)
async def test_an_outcome_without_an_explanation_is_an_error(
    client, mock_openai, outcome, expected_code
):
    mock_openai.reply = create_output_reply({"outcome": outcome, "explanation": None})

    response = await post_explanation(client)

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize("field", ["figure", "card"])
async def test_drops_only_the_invalid_part(client, mock_openai, field):
    output = create_explanation_output(**{field: {"kind": "unknown"}})
    mock_openai.reply = create_output_reply(output)

    response = await post_explanation(client)

    assert response.json() == output["explanation"] | {field: None}


@pytest.mark.parametrize("bubbles", [[], [" "], ["caf\0"]])
async def test_invalid_bubbles_are_bad_output(client, mock_openai, bubbles):
    mock_openai.reply = create_output_reply(create_explanation_output(bubbles=bubbles))

    response = await post_explanation(client)

    assert get_error(response) == (502, "bad_output")
