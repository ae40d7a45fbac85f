import hmac
import io
from email import message_from_bytes

import pytest
from PIL import Image

from tests.conftest import RATE_LIMIT_SECRET
from tests.support.api import post_explanation, post_flashcards, post_image, post_lesson
from tests.support.factories import load_file_source
from tests.support.mock_openai import create_error_reply


def parse_form(request):
    header = f"Content-Type: {request.headers['content-type']}\r\n\r\n".encode()
    return {
        part.get_param("name", header="content-disposition"): part.get_payload(decode=True)
        for part in message_from_bytes(header + request.content).get_payload()
    }


@pytest.mark.parametrize("post_request", [post_lesson, post_flashcards, post_explanation])
async def test_asks_openai_not_to_store_the_response(client, mock_openai, post_request):
    await post_request(client)

    assert mock_openai.last_body["store"] is False


@pytest.mark.parametrize(
    ("post_request", "setting", "parameter", "value"),
    [
        (post_lesson, "text_model", "model", "newer-text-model"),
        (post_image, "image_model", "model", "newer-image-model"),
        (post_image, "image_quality", "quality", "low"),
    ],
)
async def test_sends_a_configured_value(
    client, mock_openai, openai_settings, post_request, setting, parameter, value
):
    setattr(openai_settings, setting, value)

    await post_request(client)

    assert mock_openai.last_body[parameter] == value


async def test_asks_for_streamed_output(client, mock_openai):
    await post_lesson(client)

    assert mock_openai.last_body["stream"] is True


async def test_constrains_the_output_to_the_schema_of_the_task(client, mock_openai):
    await post_lesson(client)

    output_format = mock_openai.last_body["text"]["format"]
    assert output_format["strict"] is True
    assert output_format["schema"]["required"] == ["outcome", "lesson"]


async def test_the_deck_schema_fixes_the_card_count(client, mock_openai):
    await post_flashcards(client, cardCount=20)

    cards_schema = mock_openai.last_body["text"]["format"]["schema"]["properties"]["cards"]
    assert (cards_schema["minItems"], cards_schema["maxItems"]) == (20, 20)


@pytest.mark.parametrize(
    "post_request", [post_lesson, post_image, post_flashcards, post_explanation]
)
async def test_does_not_retry(client, mock_openai, post_request):
    mock_openai.reply = create_error_reply(500)

    await post_request(client)

    assert len(mock_openai.requests) == 1


async def test_sends_a_pdf_as_a_data_url(client, mock_openai):
    source = load_file_source("water-cycle.pdf")

    await post_lesson(client, source=source)

    file_data = mock_openai.last_message_parts[0]["file_data"]
    assert file_data == f"data:application/pdf;base64,{source['dataBase64']}"


@pytest.mark.parametrize("file_name", ["water-cycle.pdf", "scanned.pdf"])
async def test_sends_a_pdf_at_high_detail(client, mock_openai, file_name):
    await post_lesson(client, source=load_file_source(file_name))

    assert mock_openai.last_message_parts[0]["detail"] == "high"


async def test_turns_the_implicit_prompt_cache_off(client, mock_openai):
    await post_lesson(client)

    assert mock_openai.last_body["prompt_cache_options"] == {"mode": "explicit"}


@pytest.mark.parametrize(
    "post_request", [post_lesson, post_image, post_flashcards, post_explanation]
)
async def test_the_safety_identifier_is_an_hmac_of_the_install_id(
    client, mock_openai, post_request
):
    await post_request(client, installId="install-1")

    expected = hmac.new(RATE_LIMIT_SECRET.encode(), b"install-1", "sha256").hexdigest()
    assert mock_openai.last_body["safety_identifier"] == expected


@pytest.mark.parametrize(
    "post_request", [post_lesson, post_image, post_flashcards, post_explanation]
)
async def test_does_not_send_the_install_id(client, mock_openai, post_request):
    await post_request(client, installId="install-1")

    assert b"install-1" not in mock_openai.requests[0].content


@pytest.mark.parametrize("post_request", [post_lesson, post_image])
async def test_sends_no_safety_identifier_without_an_install_id(client, mock_openai, post_request):
    await post_request(client)

    assert mock_openai.last_body.get("safety_identifier") is None


async def test_sends_each_slide_image_after_its_slide_number(client, mock_openai):
    await post_lesson(client, source=load_file_source("pictures-only.pptx"))

    attachments = [part.get("text", part["type"]) for part in mock_openai.last_message_parts[:-1]]
    assert attachments == [
        *("Picture on slide 1:", "input_image"),
        *("Picture on slide 2:", "input_image"),
        *("Picture on slide 3:", "input_image"),
    ]


async def test_attaches_the_themes_cast_sheet(client, mock_openai):
    await post_image(client, themeId="pirates")

    request = mock_openai.requests[0]
    assert request.url.path == "/v1/images/edits"
    assert Image.open(io.BytesIO(parse_form(request)["image[]"])).size == (768, 512)


async def test_each_theme_has_its_own_reference(client, mock_openai):
    await post_image(client, themeId="pirates")
    await post_image(client, themeId="space")

    assert len({parse_form(request)["image[]"] for request in mock_openai.requests}) == 2


@pytest.mark.parametrize("theme_id", [None, "newer-theme", "../references/pirates"])
async def test_draws_without_a_reference_for_an_unknown_theme(client, mock_openai, theme_id):
    await post_image(client, themeId=theme_id)

    assert mock_openai.requests[0].url.path == "/v1/images/generations"


@pytest.mark.parametrize("image_format", ["png", "webp"])
async def test_asks_for_the_requested_image_format(client, mock_openai, image_format):
    await post_image(client, imageFormat=image_format)

    assert mock_openai.last_body["output_format"] == image_format


@pytest.mark.parametrize(("image_format", "is_compressed"), [("png", False), ("webp", True)])
async def test_compresses_only_webp(client, mock_openai, image_format, is_compressed):
    await post_image(client, imageFormat=image_format)

    assert ("output_compression" in mock_openai.last_body) is is_compressed


async def test_the_schema_allows_longer_text_than_the_api(client, mock_openai):
    await post_lesson(client)

    definitions = mock_openai.last_body["text"]["format"]["schema"]["$defs"]
    assert definitions["GeneratedBubble"]["properties"]["text"]["maxLength"] == 280
