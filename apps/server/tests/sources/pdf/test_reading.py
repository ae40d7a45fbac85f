import re
from contextlib import suppress
from io import BytesIO

import pytest
from pypdf import PdfReader, PdfWriter
from pypdf.annotations import FreeText
from pypdf.generic import ContentStream

from panelwise.errors import PasswordProtectedError, TooManyPagesError, UnreadableFileError
from panelwise.sources import service
from panelwise.sources.schemas import FileSource
from tests.sources.pdfs import create_pdf, save_pdf
from tests.support.factories import SOURCE_DIRECTORY, create_file_source

WATER_CYCLE_DATA = (SOURCE_DIRECTORY / "water-cycle.pdf").read_bytes()
RECOVERABLE_FILES = {
    "wrong startxref": re.sub(rb"startxref\s+\d+", b"startxref\n7", WATER_CYCLE_DATA),
    "wrong xref entries": re.sub(rb"\d{10} 00000 n", b"0000000001 00000 n", WATER_CYCLE_DATA),
    "shifted objects": WATER_CYCLE_DATA.replace(b"\n", b"\n% inserted comment\n", 1),
    "bytes after the end": WATER_CYCLE_DATA + b"<html></html>" * 200,
}


async def read_file(data):
    return await service.read_source(FileSource.model_validate(create_file_source(data)))


def extract_texts(data):
    return [page.extract_text() for page in PdfReader(BytesIO(data)).pages]


def create_pdf_with_content(operations):
    writer = PdfWriter()
    writer.append(BytesIO(WATER_CYCLE_DATA), pages=[0])
    content = ContentStream(None, writer)
    content.set_data(operations)
    writer.pages[0].replace_contents(content)
    return save_pdf(writer)


def create_encrypted_pdf(user_password, algorithm):
    writer = PdfWriter(clone_from=BytesIO(WATER_CYCLE_DATA))
    writer.encrypt(user_password, owner_password="owner", algorithm=algorithm)
    return save_pdf(writer)


async def test_removes_bytes_before_the_header():
    material = await read_file(b"<b>Notice</b>\r\n" * 100 + WATER_CYCLE_DATA)

    assert material == await read_file(WATER_CYCLE_DATA)


@pytest.mark.parametrize("data", RECOVERABLE_FILES.values(), ids=RECOVERABLE_FILES)
async def test_reads_a_recoverable_file_like_an_intact_one(data):
    material = await read_file(data)

    assert extract_texts(material.pdf_data) == extract_texts(WATER_CYCLE_DATA)


async def test_refuses_an_incomplete_download():
    with pytest.raises(UnreadableFileError):
        await read_file(WATER_CYCLE_DATA[:1000])


async def test_counts_the_pages_of_a_file_that_declares_too_few():
    data = (SOURCE_DIRECTORY / "pages-61.pdf").read_bytes().replace(b"/Count 61", b"/Count 01")

    with pytest.raises(TooManyPagesError, match="page_count=61"):
        await read_file(data)


@pytest.mark.parametrize("algorithm", ["RC4-128", "AES-128", "AES-256"])
async def test_reads_a_file_with_only_an_owner_password(algorithm):
    material = await read_file(create_encrypted_pdf("", algorithm))

    assert extract_texts(material.pdf_data) == extract_texts(WATER_CYCLE_DATA)


@pytest.mark.parametrize("algorithm", ["RC4-128", "AES-128", "AES-256"])
async def test_refuses_a_file_with_a_user_password(algorithm):
    with pytest.raises(PasswordProtectedError):
        await read_file(create_encrypted_pdf("secret", algorithm))


async def test_a_file_without_pages_is_unreadable_after_a_protected_file():
    with suppress(PasswordProtectedError):
        await read_file(create_encrypted_pdf("secret", "AES-128"))

    with pytest.raises(UnreadableFileError):
        await read_file(create_pdf())


async def test_keeps_a_file_whose_blank_check_fails():
    data = create_pdf_with_content(b"BT /F1 12 Tf (unterminated")

    assert (await read_file(data)).pdf_data == data


async def test_keeps_a_file_whose_blank_check_times_out(monkeypatch):
    monkeypatch.setattr(service, "MAX_BLANK_CHECK_SECONDS", 0.05)
    data = create_pdf_with_content(b"q Q\n" * 500_000)

    assert (await read_file(data)).pdf_data == data


async def test_keeps_a_page_of_vector_handwriting():
    data = create_pdf_with_content(b"10 10 m 90 90 l S")

    assert (await read_file(data)).pdf_data == data


async def test_keeps_a_page_that_has_only_annotations():
    writer = PdfWriter(clone_from=SOURCE_DIRECTORY / "blank.pdf")
    writer.add_annotation(0, FreeText(text="Osmosis", rect=(10, 10, 200, 50)))
    data = save_pdf(writer)

    assert (await read_file(data)).pdf_data == data
