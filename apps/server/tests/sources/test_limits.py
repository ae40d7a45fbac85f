import asyncio

import pytest
from PIL import Image

from panelwise.sources import service
from panelwise.sources.limits import MEBIBYTE
from panelwise.sources.parser_pool import ParserPool
from tests.sources.pdfs import create_pdf_with_size
from tests.sources.presentations import (
    PresentationBuilder,
    create_image,
    create_text_box,
    read_members,
    save_image,
    write_members,
)
from tests.sources.provider_requests import get_sent_text, list_sent_files, list_sent_images
from tests.support.api import get_error, post_lesson
from tests.support.factories import (
    PPTX_MIME_TYPE,
    SOURCE_DIRECTORY,
    create_file_source,
    load_file_source,
)
from tests.support.servers import WAIT_TIMEOUT_SECONDS


def create_presentation_with_length(character_count):
    presentation = PresentationBuilder()
    presentation.add_slide(create_text_box("Content"))
    members = read_members(presentation.build_file())
    text = ("é" * character_count).encode()
    members["ppt/slides/slide1.xml"] = members["ppt/slides/slide1.xml"].replace(b"Content", text)
    return create_file_source(write_members(members), PPTX_MIME_TYPE)


def create_presentation_with_uncompressed_size(byte_count):
    members = read_members((SOURCE_DIRECTORY / "forces.pptx").read_bytes())
    members["ppt/media/video.mp4"] = bytes(byte_count - sum(map(len, members.values())))
    return create_file_source(write_members(members), PPTX_MIME_TYPE)


def create_presentation_with_image_slides(slide_count):
    presentation = PresentationBuilder()
    for index in range(slide_count):
        presentation.add_image_slide(create_image(width=index + 1))
    return create_file_source(presentation.build_file(), PPTX_MIME_TYPE)


@pytest.mark.parametrize(
    ("create_source", "size"),
    [
        (create_presentation_with_length, 400_001),
        (create_presentation_with_length, 11_000_000),
        (create_presentation_with_uncompressed_size, 200 * MEBIBYTE + 1),
        (create_presentation_with_image_slides, 61),
    ],
)
async def test_refuses_a_presentation_past_a_limit(client, mock_openai, create_source, size):
    response = await post_lesson(client, source=create_source(size))

    assert get_error(response) == (413, "source_too_large")
    assert mock_openai.requests == []


async def test_sends_a_file_of_20_mebibytes(client, mock_openai):
    await post_lesson(client, source=create_file_source(create_pdf_with_size(20 * MEBIBYTE)))

    assert [len(data) for data in list_sent_files(mock_openai)] == [20 * MEBIBYTE]


async def test_sends_a_presentation_of_400_000_characters_whole(client, mock_openai):
    await post_lesson(client, source=create_presentation_with_length(400_000))

    assert get_sent_text(mock_openai).count("é") == 400_000


async def test_reads_a_presentation_of_200_mebibytes_uncompressed(client, mock_openai):
    await post_lesson(client, source=create_presentation_with_uncompressed_size(200 * MEBIBYTE))

    assert "Friction opposes sliding" in get_sent_text(mock_openai)


async def test_sends_an_image_for_each_of_60_slides_without_text(client, mock_openai):
    await post_lesson(client, source=create_presentation_with_image_slides(60))

    assert len(list_sent_images(mock_openai)) == 60


async def test_sends_a_48_megapixel_image_within_the_memory_limit(
    client, mock_openai, presentation
):
    presentation.add_image_slide(save_image(Image.new("RGB", (8000, 6000)), compress_level=1))

    await post_lesson(client, source=create_file_source(presentation.build_file(), PPTX_MIME_TYPE))

    assert len(list_sent_images(mock_openai)) == 1


async def test_reads_a_presentation_whose_freeform_outlines_together_exceed_the_memory_limit(
    client, mock_openai
):
    members = read_members((SOURCE_DIRECTORY / "forces.pptx").read_bytes())
    segment = b'<a:lnTo><a:pt x="1000" y="1000"/></a:lnTo>'
    outline = b"<a:custGeom>" + segment * (5 * MEBIBYTE // len(segment)) + b"</a:custGeom>"
    for slide_number in range(1, 7):
        name = f"ppt/slides/slide{slide_number}.xml"
        members[name] = members[name].replace(
            b"</p:spTree>", b"<p:sp>%b</p:sp></p:spTree>" % outline
        )

    await post_lesson(client, source=create_file_source(write_members(members), PPTX_MIME_TYPE))

    assert "Friction opposes sliding" in get_sent_text(mock_openai)


async def test_refuses_a_presentation_that_exceeds_the_parse_timeout(
    client, mock_openai, monkeypatch
):
    monkeypatch.setattr(service, "MAX_PARSE_SECONDS", 0.001)

    response = await post_lesson(client, source=load_file_source("forces.pptx"))

    assert get_error(response) == (413, "source_too_large")
    assert mock_openai.requests == []


async def test_refuses_the_page_limit_without_a_free_extraction_process(client, monkeypatch):
    monkeypatch.setattr(service, "_extraction_pool", ParserPool(process_count=0))

    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        response = await post_lesson(client, source=load_file_source("pages-61.pdf"))

    assert get_error(response) == (422, "too_many_pages")
