import pytest

from tests.support.api import get_error
from tests.support.factories import create_corrections_request
from tests.support.mock_openai import create_output_reply
from tests.support.prompts import find_delimited_texts

REPLACEMENT = {"textIndex": 1, "oldPassage": "seventy-six", "newPassage": "eighty"}
UNUSABLE_REPLACEMENTS = {
    "unknown text": {"textIndex": 2},
    "absent passage": {"oldPassage": "ninety"},
    "ambiguous passage": {"oldPassage": "in"},
    "unchanged passage": {"newPassage": "seventy-six"},
    "result over the limit": {"newPassage": "x" * 2_000},
}


async def post_corrections(client, **overrides):
    return await client.post("/v1/corrections", json=create_corrections_request(**overrides))


def create_reply(*replacements):
    return create_output_reply({"replacements": replacements})


async def test_returns_only_the_rewritten_texts(client, mock_openai):
    mock_openai.reply = create_reply(REPLACEMENT)

    response = await post_corrections(client)

    assert response.json() == {
        "texts": [{"id": "narration", "text": "It ended in Italy in four eighty."}]
    }


async def test_combines_the_replacements_of_one_text(client, mock_openai):
    second_replacement = {"textIndex": 1, "oldPassage": "Italy", "newPassage": "Dalmatia"}
    mock_openai.reply = create_reply(REPLACEMENT, second_replacement)

    response = await post_corrections(client)

    assert response.json()["texts"][0]["text"] == "It ended in Dalmatia in four eighty."


@pytest.mark.parametrize("defect", UNUSABLE_REPLACEMENTS.values(), ids=UNUSABLE_REPLACEMENTS)
async def test_drops_an_unusable_replacement(client, mock_openai, defect):
    mock_openai.reply = create_reply(REPLACEMENT | defect)

    response = await post_corrections(client)

    assert response.json() == {"texts": []}


async def test_a_control_character_in_a_passage_is_bad_output(client, mock_openai):
    mock_openai.reply = create_reply(REPLACEMENT | {"newPassage": "eight\0"})

    response = await post_corrections(client)

    assert get_error(response) == (502, "bad_output")


@pytest.mark.parametrize(
    ("tag", "expected_texts"),
    [
        ("before", ["Rome fell in 476."]),
        ("after", ["Rome fell in 480."]),
        ("text", ["The East lasted.", "It ended in Italy in four seventy-six."]),
    ],
)
async def test_the_prompt_delimits_the_request(client, mock_openai, tag, expected_texts):
    await post_corrections(client)

    assert find_delimited_texts(mock_openai.last_message_parts[0]["text"], tag) == expected_texts


@pytest.mark.parametrize("field", ["edits", "texts"])
async def test_refuses_an_empty_list(client, field):
    response = await post_corrections(client, **{field: []})

    assert get_error(response) == (422, "invalid_request")
