import re

import pytest

from tests.sources.pdfs import list_page_texts
from tests.sources.provider_requests import (
    get_sent_text,
    list_sent_files,
    list_sent_image_sizes,
    list_sent_images,
)
from tests.support.api import get_error, post_lesson
from tests.support.factories import SOURCE_DIRECTORY, load_file_source

OSMOSIS_SENTENCE = "Osmosis moves water across a membrane towards the saltier side."
FORCES_SLIDES = [
    "An unbalanced force causes acceleration\n[Speaker notes]\nStress that inertia is not a force.",
    "Quantity | Unit\nForce | newton\nEnergy | joule",
    "Friction opposes sliding",
    "Metres per second squared: Moon = 1.62; Mars = 3.71; Earth = 9.81",
    "Doubling the speed quadruples the energy: E=(1/2)mv²",
    "Light travels at 3 x 10⁸ metres per second",
]


def load_text_source(file_name):
    return {"type": "text", "text": (SOURCE_DIRECTORY / file_name).read_bytes().decode()}


@pytest.mark.parametrize(
    "file_name",
    [
        "water-cycle.pdf",
        "pages-60.pdf",
        "copy-restricted.pdf",
        "scanned.pdf",
        "typed-cover-then-scans.pdf",
    ],
)
async def test_makes_a_lesson_from_the_whole_pdf(client, mock_openai, file_name):
    response = await post_lesson(client, source=load_file_source(file_name))

    assert response.status_code == 200
    assert list_sent_files(mock_openai) == [(SOURCE_DIRECTORY / file_name).read_bytes()]


@pytest.mark.parametrize(
    ("file_name", "expected_code"),
    [
        ("blank.pdf", "empty_source"),
        ("blank.pptx", "empty_source"),
        ("pages-61.pdf", "too_many_pages"),
        ("password.pdf", "password_protected"),
        ("login-page.pdf", "unreadable_file"),
        ("truncated.pptx", "unreadable_file"),
    ],
)
async def test_refuses_a_file_without_a_provider_request(
    client, mock_openai, file_name, expected_code
):
    response = await post_lesson(client, source=load_file_source(file_name))

    assert get_error(response) == (422, expected_code)
    assert mock_openai.requests == []


async def test_refuses_whitespace_without_a_provider_request(client, mock_openai):
    response = await post_lesson(client, source=load_text_source("whitespace.txt"))

    assert get_error(response) == (422, "empty_source")
    assert mock_openai.requests == []


async def test_sends_text_under_50_characters(client, mock_openai):
    source = load_text_source("short.txt")

    await post_lesson(client, source=source)

    assert source["text"].strip() in get_sent_text(mock_openai)


@pytest.mark.parametrize("file_name", ["celula.md", "CELULA-WINDOWS.TXT"])
async def test_sends_the_same_accented_text_for_any_line_ending(client, mock_openai, file_name):
    expected = load_text_source("celula.md")["text"].strip()

    await post_lesson(client, source=load_text_source(file_name))

    assert f"\n{expected}\n" in get_sent_text(mock_openai)


async def test_sends_the_content_of_each_slide_in_order(client, mock_openai):
    await post_lesson(client, source=load_file_source("forces.pptx"))

    slide_pattern = "|".join(map(re.escape, FORCES_SLIDES))
    assert re.findall(slide_pattern, get_sent_text(mock_openai)) == FORCES_SLIDES


async def test_sends_the_images_of_a_presentation_without_text(client, mock_openai):
    await post_lesson(client, source=load_file_source("pictures-only.pptx"))

    assert len(set(list_sent_images(mock_openai))) == 3


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("strikethrough.pptx", "A human cell has [Struck out: 48]46 chromosomes."),
        ("omitted-picture-with-alt-text.pptx", "[Alt text: Enzyme activity peaks at 37 degrees.]"),
        ("slide-show.ppsx", OSMOSIS_SENTENCE),
    ],
)
async def test_sends_the_text_of_a_presentation(client, mock_openai, file_name, expected):
    await post_lesson(client, source=load_file_source(file_name))

    assert expected in get_sent_text(mock_openai)


@pytest.mark.parametrize(
    ("file_name", "expected_size"),
    [("cropped-picture.pptx", (400, 200)), ("mac-pasted-pdf-figure.pptx", (1536, 1152))],
)
async def test_sends_the_visible_part_of_a_figure(client, mock_openai, file_name, expected_size):
    await post_lesson(client, source=load_file_source(file_name))

    assert list_sent_image_sizes(mock_openai) == [expected_size]


async def test_labels_both_hidden_slides(client, mock_openai):
    await post_lesson(client, source=load_file_source("hidden-slides.pptx"))

    assert get_sent_text(mock_openai).count("[Hidden slide]") == 2


@pytest.mark.parametrize("file_name", ["lecture-1.2-osmosis", "eof-missing.pdf"])
async def test_sends_a_misnamed_or_malformed_pdf_as_a_valid_one(client, mock_openai, file_name):
    await post_lesson(client, source=load_file_source(file_name))

    assert list_page_texts(*list_sent_files(mock_openai)) == [OSMOSIS_SENTENCE]


async def test_sends_only_the_last_overlay_of_each_slide(client, mock_openai):
    await post_lesson(client, source=load_file_source("overlays-21-slides-61-pages.pdf"))

    texts = list_page_texts(*list_sent_files(mock_openai))
    assert [text.splitlines()[-1] for text in texts] == ["Point three"] * 20 + ["Point one"]


async def test_labels_the_embedded_image_of_a_markdown_file(client, mock_openai):
    await post_lesson(client, source=load_text_source("embedded-picture-20kb.md"))

    expected = f"{OSMOSIS_SENTENCE}\n\n![][image1]\n\n[image1]: <[Omitted image]>\n"
    assert expected in get_sent_text(mock_openai)
