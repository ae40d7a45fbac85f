import pytest

from tests.support.api import get_error, post_flashcards
from tests.support.factories import create_deck_output
from tests.support.mock_openai import create_output_reply
from tests.support.prompts import find_delimited_texts

INVALID_OUTPUTS = {
    "too few cards": create_deck_output(7),
    "section index out of range": create_deck_output(sectionIndex=2),
    "blank hint": create_deck_output(hint=" "),
    "control character": create_deck_output(answer="caf\0"),
}


@pytest.mark.parametrize("card_count", [10, 20, 30])
async def test_returns_the_generated_cards(client, mock_openai, card_count):
    output = create_deck_output(card_count)
    mock_openai.reply = create_output_reply(output)

    response = await post_flashcards(client, cardCount=card_count)

    assert response.json() == {"cards": output["cards"]}


async def test_refuses_another_card_count(client):
    response = await post_flashcards(client, cardCount=15)

    assert get_error(response) == (422, "invalid_request")


async def test_the_prompt_holds_every_section_in_order(client, mock_openai):
    await post_flashcards(client)

    assert find_delimited_texts(mock_openai.last_message_parts[0]["text"], "section") == [
        "Leaves catch light\n\nChlorophyll absorbs red and blue.",
        "Sugar stores energy\n\nThe Calvin cycle builds glucose.",
    ]


@pytest.mark.parametrize("output", INVALID_OUTPUTS.values(), ids=INVALID_OUTPUTS)
async def test_invalid_output_is_bad_output(client, mock_openai, output):
    mock_openai.reply = create_output_reply(output)

    response = await post_flashcards(client)

    assert get_error(response) == (502, "bad_output")


@pytest.mark.parametrize(
    "defect",
    [{"question": "QUESTION  0?"}, {"hint": " "}, {"sectionIndex": 2}],
    ids=["question repeated in other case and spacing", "blank hint", "unknown section"],
)
async def test_a_spare_card_replaces_a_defective_card(client, mock_openai, defect):
    output = create_deck_output()
    output["cards"][9] |= defect
    mock_openai.reply = create_output_reply(output)

    response = await post_flashcards(client)

    assert response.json()["cards"] == [*output["cards"][:9], output["spareCards"][0]]
