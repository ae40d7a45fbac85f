"""Extracts a PDF's text. The model receives the PDF itself, so the text only describes it."""

from io import BytesIO

from pypdf import PageObject, PdfReader

from panelwise.errors import (
    EmptySourceError,
)
from panelwise.sources.material import SourcePage

PATH_OPERATORS = {b"S", b"s", b"f", b"F", b"f*", b"B", b"B*", b"b", b"b*", b"sh"}
TEXT_OPERATORS = {b"Tj", b"TJ", b"'", b'"'}
IMAGE_OPERATORS = {b"Do", b"INLINE IMAGE"}
PAINTING_OPERATORS = PATH_OPERATORS | TEXT_OPERATORS | IMAGE_OPERATORS


def extract_pdf_pages(data: bytes) -> tuple[SourcePage, ...]:
    pdf_pages = PdfReader(BytesIO(data)).pages
    if all(_is_blank(page) for page in pdf_pages):
        raise EmptySourceError(f"Every page is blank, page_count={len(pdf_pages)}")
    return tuple(SourcePage(text=_extract_text(page)) for page in pdf_pages)


def _extract_text(page: PageObject) -> str:
    # A faulty ToUnicode map yields lone surrogates, which no JSON encoder accepts.
    return page.extract_text().encode(errors="replace").decode().strip()


def _is_blank(page: PageObject) -> bool:
    # Note-taking apps store handwriting as annotations.
    if page.annotations:
        return False
    contents = page.get_contents()
    return contents is None or not any(
        operator in PAINTING_OPERATORS for _, operator in contents.operations
    )
