"""Backslashes in plain text: code and paths are kept, and LaTeX only where it is the subject."""

import json

import pytest

from tests.support.api import post_explanation, post_flashcards, post_lesson
from tests.support.factories import (
    create_corrections_request,
    create_deck_output,
    create_equations_figure,
    create_explanation_output,
    create_lesson_output,
)
from tests.support.mock_openai import create_output_reply, create_text_reply

LATEX_TEXT = r"Type \frac{1}{2} for a half."
LATEX_TITLE = "Fractions in LaTeX"
LATEX_REPLACEMENT = {"textIndex": 0, "oldPassage": "The East lasted.", "newPassage": LATEX_TEXT}
QUOTED_TEXTS = {
    "indented code": "if ok:\r\n\tprint('a\\n')\t# one line\n\t\treturn",
    "aligned code": "MOV\tAX, 1",
    "absolute path": r"Open C:\race\times\text.txt",
    "relative path": r"Copy Fonts\times.ttf",
    "network path": r"Open \\school\times",
    "regular expression": r"^\d{3}\.\w+\b$",
    "prices": "It fell from $5 to $3.",
}


def create_unescaped_reply(output):
    """Each backslash is written once, so JSON reads it as the start of an escape."""
    return create_text_reply(json.dumps(output).replace("\\\\", "\\"))


@pytest.mark.parametrize("text", QUOTED_TEXTS.values(), ids=QUOTED_TEXTS)
async def test_a_lesson_keeps_quoted_text(client, mock_openai, text):
    mock_openai.reply = create_output_reply(create_lesson_output(panel={"caption": text}))

    response = await post_lesson(client)

    assert response.json()["panels"][0]["caption"] == text


async def test_a_lesson_about_latex_keeps_quoted_latex(client, mock_openai):
    output = create_lesson_output(title=LATEX_TITLE, panel={"caption": LATEX_TEXT})
    mock_openai.reply = create_output_reply(output)

    response = await post_lesson(client)

    assert response.json()["panels"][0]["caption"] == LATEX_TEXT


@pytest.mark.parametrize("create_reply", [create_output_reply, create_unescaped_reply])
@pytest.mark.parametrize(
    "text", [r"Half is \frac{1}{2}", r"2 \times 3", r"Density is \rho", r"\bar{x}", r"\forall x"]
)
async def test_latex_in_another_subject_is_bad_output(client, mock_openai, create_reply, text):
    output = create_lesson_output(title="How latex stretches", panel={"caption": text})
    mock_openai.reply = create_reply(output)

    response = await post_lesson(client)

    assert response.json()["code"] == "bad_output"


async def test_latex_in_an_explanation_of_another_subject_is_bad_output(client, mock_openai):
    mock_openai.reply = create_output_reply(create_explanation_output(bubbles=[LATEX_TEXT]))

    response = await post_explanation(client)

    assert response.json()["code"] == "bad_output"


async def test_latex_in_the_cards_of_another_subject_is_bad_output(client, mock_openai):
    mock_openai.reply = create_output_reply(create_deck_output(answer=LATEX_TEXT))

    response = await post_flashcards(client)

    assert response.json()["code"] == "bad_output"


async def test_latex_in_a_correction_of_another_subject_is_bad_output(client, mock_openai):
    mock_openai.reply = create_output_reply({"replacements": [LATEX_REPLACEMENT]})

    response = await client.post("/v1/corrections", json=create_corrections_request())

    assert response.json()["code"] == "bad_output"


async def test_a_card_about_latex_keeps_quoted_latex(client, mock_openai):
    mock_openai.reply = create_output_reply(create_deck_output(answer=LATEX_TEXT))

    response = await post_flashcards(client, summary=LATEX_TITLE)

    assert response.json()["cards"][0]["answer"] == LATEX_TEXT


async def test_an_explanation_about_latex_keeps_quoted_latex(client, mock_openai):
    mock_openai.reply = create_output_reply(create_explanation_output(bubbles=[LATEX_TEXT]))

    response = await post_explanation(client, mode="question", question="And in LaTeX?")

    assert response.json()["bubbles"] == [LATEX_TEXT]


async def test_a_correction_keeps_the_latex_of_its_edit(client, mock_openai):
    mock_openai.reply = create_output_reply({"replacements": [LATEX_REPLACEMENT]})
    request = create_corrections_request(edits=[{"oldText": "Type 1/2.", "newText": LATEX_TEXT}])

    response = await client.post("/v1/corrections", json=request)

    assert response.json()["texts"][0]["text"] == LATEX_TEXT


@pytest.mark.parametrize(
    "text", [r"\frac{1}{2}", r"2 \times \rho", r"\textbf{bold}", r"C:\temp\files", r"\bword\b"]
)
async def test_restores_a_backslash_that_the_model_did_not_escape(client, mock_openai, text):
    mock_openai.reply = create_unescaped_reply(
        create_lesson_output(title=LATEX_TITLE, summary=text)
    )

    response = await post_lesson(client)

    assert response.json()["summary"] == text


async def test_typesets_an_equation_that_the_model_did_not_escape(client, mock_openai):
    figure = create_equations_figure(r"2 \times \frac{1}{2}")
    mock_openai.reply = create_unescaped_reply(create_explanation_output(figure=figure))

    response = await post_explanation(client)

    assert response.json()["figure"]["lines"][0]["typeset"] is not None
