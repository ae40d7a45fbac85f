"""Turns a request's source into material for the provider, or raises the error that refuses it."""

import binascii

from panelwise.errors import (
    EmptySourceError,
    InvalidRequestError,
    SourceTooLargeError,
    UnreadableFileError,
)
from panelwise.sources.file_format import PDF_SIGNATURE, detect_file_format
from panelwise.sources.limits import MAX_FILE_BYTES, MAX_PARSE_SECONDS
from panelwise.sources.material import SourceMaterial, SourcePage
from panelwise.sources.ooxml.archive import validate_uncompressed_size
from panelwise.sources.parser_pool import ParserPool
from panelwise.sources.pdf.outline import read_outline
from panelwise.sources.pdf.pages import count_pdf_pages, extract_pdf_pages
from panelwise.sources.presentation.reader import read_presentation
from panelwise.sources.schemas import FileSource, ImagesSource, PdfOutlineResponse, Source

# The model reads the PDF itself, so its text is not worth a long wait.
MAX_PDF_EXTRACTION_SECONDS = 5

# Separate pools, so that refusing a file past a limit never waits for slow extractions.
_validation_pool = ParserPool(process_count=1)
_extraction_pool = ParserPool(process_count=2)


async def read_source(source: Source) -> SourceMaterial:
    if isinstance(source, FileSource):
        return await _read_file(_decode_file(source.data_base64))
    if isinstance(source, ImagesSource):
        raise UnreadableFileError("source.type=images has no reader")
    material = SourceMaterial(kind=source.type, pages=(SourcePage(_normalize_text(source.text)),))
    if material.character_count == 0:
        raise EmptySourceError("source.text is blank")
    return material


async def read_pdf_outline(data_base64: str) -> PdfOutlineResponse:
    data = _decode_file(data_base64)
    return await _extraction_pool.run_parser(read_outline, data, MAX_PARSE_SECONDS)


def _normalize_text(text: str) -> str:
    return "\n".join(text.removeprefix("\N{BYTE ORDER MARK}").splitlines()).strip()


def _decode_file(data_base64: str) -> bytes:
    try:
        data = binascii.a2b_base64(data_base64, strict_mode=True)
    except ValueError:
        raise InvalidRequestError("source.dataBase64 is not valid base64") from None
    if not data:
        raise EmptySourceError("source.dataBase64 is empty")
    if len(data) > MAX_FILE_BYTES:
        raise SourceTooLargeError(f"byte_count={len(data)} exceeds MAX_FILE_BYTES={MAX_FILE_BYTES}")
    return data


async def _read_file(data: bytes) -> SourceMaterial:
    if detect_file_format(data) == "pptx":
        return await _read_pptx(data)
    return await _read_pdf(data[data.index(PDF_SIGNATURE) :])


async def _read_pptx(data: bytes) -> SourceMaterial:
    await _validation_pool.run_parser(validate_uncompressed_size, data, MAX_PARSE_SECONDS)
    return await _extraction_pool.run_parser(read_presentation, data, MAX_PARSE_SECONDS)


async def _read_pdf(data: bytes) -> SourceMaterial:
    page_count = await _validation_pool.run_parser(count_pdf_pages, data, MAX_PARSE_SECONDS)
    try:
        pages = await _extraction_pool.run_parser(
            extract_pdf_pages, data, MAX_PDF_EXTRACTION_SECONDS
        )
    except (SourceTooLargeError, UnreadableFileError):
        pages = (SourcePage(text=""),) * page_count
    return SourceMaterial(kind="pdf", pages=pages, pdf_data=data)
