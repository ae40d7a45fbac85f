import pytest

from tests.support.api import get_error, post_image
from tests.support.factories import CHARACTERS
from tests.support.mock_openai import IMAGE_DATA
from tests.support.prompts import find_delimited_texts


async def test_returns_png_bytes_by_default(client):
    response = await post_image(client)

    assert (response.headers["content-type"], response.content) == ("image/png", IMAGE_DATA)


async def test_returns_webp_on_request(client):
    response = await post_image(client, imageFormat="webp")

    assert response.headers["content-type"] == "image/webp"


@pytest.mark.parametrize(
    ("overrides", "tag", "expected"),
    [
        ({"imagePrompt": "Watercolour"}, "style", "Watercolour"),
        ({"caption": "Ice floats."}, "caption", "Ice floats."),
        ({"sceneDescription": "An iceberg"}, "scene", "An iceberg"),
        ({"redrawInstruction": "At night"}, "correction", "At night"),
        ({"characters": CHARACTERS[1:]}, "cast", "Finn (learner): A deckhand in a striped shirt."),
    ],
)
async def test_the_prompt_delimits_each_field(client, mock_openai, overrides, tag, expected):
    await post_image(client, **overrides)

    assert find_delimited_texts(mock_openai.last_body["prompt"], tag) == [expected]


@pytest.mark.parametrize(("theme_id", "expected"), [("pirates", True), (None, False)])
async def test_the_prompt_mentions_a_reference_only_if_one_is_attached(
    client, mock_openai, theme_id, expected
):
    await post_image(client, themeId=theme_id)

    assert (b"The attached picture" in mock_openai.requests[0].content) is expected


async def test_refuses_a_redraw_instruction_over_300_characters(client):
    response = await post_image(client, redrawInstruction="x" * 301)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("overrides", "expected_size"),
    [
        ({}, "1024x1024"),
        ({"shot": "wide"}, "1536x1024"),
        ({"shot": "close_up"}, "1536x1024"),
        ({"shot": "insert"}, "1024x1024"),
        ({"shot": "splash"}, "1024x1536"),
    ],
)
async def test_requests_the_size_of_the_shot(client, mock_openai, overrides, expected_size):
    await post_image(client, **overrides)

    assert mock_openai.last_body["size"] == expected_size


@pytest.mark.parametrize(
    ("overrides", "expected_names"),
    [
        ({"shot": "wide"}, ["Captain Marlow", "Finn"]),
        ({"shot": "close_up", "speakerRole": "learner"}, ["Finn"]),
        ({"shot": "close_up"}, ["Captain Marlow"]),
        ({"shot": "insert"}, []),
    ],
)
async def test_the_prompt_describes_only_the_visible_characters(
    client, mock_openai, overrides, expected_names
):
    await post_image(client, characters=CHARACTERS, **overrides)

    prompt = mock_openai.last_body["prompt"]
    assert [item["name"] for item in CHARACTERS if item["name"] in prompt] == expected_names


@pytest.mark.parametrize(("role", "expected_side"), [("guide", "left"), ("learner", "right")])
async def test_a_close_up_is_on_its_speakers_side(client, mock_openai, role, expected_side):
    await post_image(client, shot="close_up", speakerRole=role)

    assert f"{role}'s face, in the {expected_side} half" in mock_openai.last_body["prompt"]
