import pytest

from panelwise.sources.file_format import COMPOUND_FILE_SIGNATURE
from panelwise.sources.ooxml.archive import identify_archive
from tests.sources.documents import create_document, create_paragraph
from tests.sources.presentations import write_members
from tests.sources.provider_requests import get_sent_text, list_sent_files
from tests.support.api import get_error, post_lesson
from tests.support.factories import (
    PDF_MIME_TYPE,
    PPTX_MIME_TYPE,
    create_file_source,
    load_file_source,
)


def create_compound_file(stream_name):
    return COMPOUND_FILE_SIGNATURE.ljust(512, b"\0") + stream_name.encode("utf-16-le")


REFUSED_FILES = {
    "no bytes": (b"", "empty_source"),
    "encrypted PPTX or DOCX": (create_compound_file("EncryptedPackage"), "password_protected"),
    "renamed PPT": (create_compound_file("PowerPoint Document"), "legacy_format"),
    "renamed DOC": (create_compound_file("WordDocument"), "legacy_format"),
    "renamed RTF": (rb"{\rtf1\ansi Osmosis}", "legacy_format"),
    "incomplete DOCX": (create_document(create_paragraph("Osmosis"))[:-100], "unreadable_file"),
    "ZIP archive of a PDF": (write_members({"a.pdf": b"%PDF-1.7"}), "unreadable_file"),
    "renamed Keynote file": (write_members({"Index/Document.iwa": b"\0"}), "unreadable_file"),
    "only a PDF header": (b"%PDF-1.7\n", "unreadable_file"),
}


@pytest.mark.parametrize(("data", "expected_code"), REFUSED_FILES.values(), ids=REFUSED_FILES)
async def test_refuses_a_file_by_its_content(client, mock_openai, data, expected_code):
    response = await post_lesson(client, source=create_file_source(data, PPTX_MIME_TYPE))

    assert get_error(response) == (422, expected_code)
    assert mock_openai.requests == []


@pytest.mark.parametrize("data_base64", ["not base64!", "QUJ", "é"])
async def test_refuses_invalid_base64(client, data_base64):
    source = {**create_file_source(b""), "dataBase64": data_base64}

    assert get_error(await post_lesson(client, source=source)) == (422, "invalid_request")


async def test_reads_a_presentation_whose_mime_type_is_pdf(client, mock_openai):
    await post_lesson(client, source={**load_file_source("forces.pptx"), "mimeType": PDF_MIME_TYPE})

    assert "Friction opposes sliding" in get_sent_text(mock_openai)


async def test_sends_a_pdf_whose_mime_type_is_pptx(client, mock_openai):
    await post_lesson(
        client, source={**load_file_source("scanned.pdf"), "mimeType": PPTX_MIME_TYPE}
    )

    assert len(list_sent_files(mock_openai)) == 1


async def test_reads_a_document_whose_mime_type_is_unknown(client, mock_openai):
    data = create_document(create_paragraph("Osmosis moves water"))

    await post_lesson(client, source=create_file_source(data, "application/octet-stream"))

    assert "Osmosis moves water" in get_sent_text(mock_openai)


async def test_reads_a_document_with_bytes_before_its_header(client, mock_openai):
    data = b"\r\n" + create_document(create_paragraph("Osmosis moves water"))

    await post_lesson(client, source=create_file_source(data))

    assert "Osmosis moves water" in get_sent_text(mock_openai)


@pytest.mark.parametrize(
    ("subtype", "expected"),
    [
        ("openxmlformats-officedocument.presentationml.template", "pptx"),
        ("ms-powerpoint.slideshow.macroEnabled", "pptx"),
        ("openxmlformats-officedocument.wordprocessingml.template", "docx"),
        ("ms-word.document.macroEnabled", "docx"),
        ("ms-word.template.macroEnabledTemplate", "docx"),
    ],
)
def test_identifies_a_variant_by_its_main_part(subtype, expected):
    content_types = f'<Override ContentType="application/vnd.{subtype}.main+xml"/>'

    assert identify_archive(write_members({"[Content_Types].xml": content_types})) == expected
