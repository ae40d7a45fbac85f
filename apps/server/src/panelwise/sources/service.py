"""Turns a request's source into material for the provider, or raises the error that refuses it."""

import binascii
from contextlib import suppress
from functools import partial

from panelwise.errors import (
    EmptySourceError,
    InvalidRequestError,
    SourceTooLargeError,
    UnreadableFileError,
)
from panelwise.sources.document.reader import read_document
from panelwise.sources.file_format import PDF_SIGNATURE, detect_file_format
from panelwise.sources.limits import MAX_FILE_BYTES, MAX_PARSE_SECONDS
from panelwise.sources.material import SourceMaterial, SourcePage
from panelwise.sources.ooxml.archive import identify_archive
from panelwise.sources.parser_pool import ParserPool
from panelwise.sources.pdf.blank_pages import validate_pdf_content
from panelwise.sources.pdf.outline import read_outline
from panelwise.sources.pdf.selection import select_pages, validate_requested_pages
from panelwise.sources.photos import read_photos
from panelwise.sources.plain_text import normalize_text
from panelwise.sources.presentation.reader import read_presentation
from panelwise.sources.schemas import (
    FileSource,
    ImagesSource,
    PageRange,
    PdfOutlineResponse,
    Source,
)

MAX_BLANK_CHECK_SECONDS = 2

# Separate pools, so that refusing a file past a limit never waits for slow extractions.
_validation_pool = ParserPool(process_count=1)
_extraction_pool = ParserPool(process_count=2)


async def read_source(source: Source) -> SourceMaterial:
    if isinstance(source, FileSource):
        return await _read_file(_decode_file(source.data_base64), source.page_ranges)
    if isinstance(source, ImagesSource):
        return await _read_photos([_decode_file(image.data_base64) for image in source.images])
    material = SourceMaterial(kind=source.type, pages=(SourcePage(normalize_text(source.text)),))
    if material.character_count == 0:
        raise EmptySourceError("source.text is blank")
    return material


async def read_pdf_outline(data_base64: str) -> PdfOutlineResponse:
    data = _decode_file(data_base64)
    if (file_format := detect_file_format(data)) != "pdf":
        raise UnreadableFileError(f"file_format={file_format} is not a PDF")
    return await _extraction_pool.run_parser(read_outline, _trim_pdf(data), MAX_PARSE_SECONDS)


def _decode_file(data_base64: str) -> bytes:
    try:
        data = binascii.a2b_base64(data_base64, strict_mode=True)
    except ValueError:
        raise InvalidRequestError("dataBase64 is not valid base64") from None
    if not data:
        raise EmptySourceError("dataBase64 is empty")
    _validate_byte_count(len(data))
    return data


def _validate_byte_count(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise SourceTooLargeError(
            f"byte_count={byte_count} exceeds MAX_FILE_BYTES={MAX_FILE_BYTES}"
        )


def _trim_pdf(data: bytes) -> bytes:
    return data[data.index(PDF_SIGNATURE) :]


async def _read_file(data: bytes, page_ranges: list[PageRange] | None) -> SourceMaterial:
    file_format = detect_file_format(data)
    if file_format == "pdf":
        return await _read_pdf(_trim_pdf(data), page_ranges)
    if page_ranges:
        raise InvalidRequestError(f"source.pageRanges needs a PDF, not file_format={file_format}")
    return await (_read_photos([data]) if file_format == "image" else _read_archive(data))


async def _read_photos(files: list[bytes]) -> SourceMaterial:
    byte_counts = list(map(len, files))
    _validate_byte_count(sum(byte_counts))
    return await _extraction_pool.run_parser(
        partial(read_photos, byte_counts=byte_counts), b"".join(files), MAX_PARSE_SECONDS
    )


async def _read_archive(data: bytes) -> SourceMaterial:
    archive_format = await _validation_pool.run_parser(identify_archive, data, MAX_PARSE_SECONDS)
    parser = read_presentation if archive_format == "pptx" else read_document
    return await _extraction_pool.run_parser(parser, data, MAX_PARSE_SECONDS)


async def _read_pdf(data: bytes, page_ranges: list[PageRange] | None) -> SourceMaterial:
    await _validation_pool.run_parser(
        partial(validate_requested_pages, page_ranges=page_ranges), data, MAX_PARSE_SECONDS
    )
    selection = await _extraction_pool.run_parser(
        partial(select_pages, page_ranges=page_ranges), data, MAX_PARSE_SECONDS
    )
    pdf_data = selection.excerpt or data
    # Content that pypdf cannot parse, or not in time, is left for the model to judge.
    with suppress(SourceTooLargeError, UnreadableFileError):
        await _extraction_pool.run_parser(validate_pdf_content, pdf_data, MAX_BLANK_CHECK_SECONDS)
    return SourceMaterial("pdf", pdf_data=pdf_data, source_page_numbers=selection.page_numbers)
