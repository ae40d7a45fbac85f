"""Refuses a PDF that draws nothing, before it costs a provider call."""

from io import BytesIO

from pypdf import PageObject, PdfReader

from panelwise.errors import EmptySourceError

PATH_OPERATORS = {b"S", b"s", b"f", b"F", b"f*", b"B", b"B*", b"b", b"b*", b"sh"}
TEXT_OPERATORS = {b"Tj", b"TJ", b"'", b'"'}
IMAGE_OPERATORS = {b"Do", b"INLINE IMAGE"}
PAINTING_OPERATORS = PATH_OPERATORS | TEXT_OPERATORS | IMAGE_OPERATORS


def validate_pdf_content(data: bytes) -> None:
    pages = PdfReader(BytesIO(data)).pages
    if all(map(_is_blank, pages)):
        raise EmptySourceError(f"Every page is blank, page_count={len(pages)}")


def _is_blank(page: PageObject) -> bool:
    # Note-taking apps store handwriting as annotations.
    if page.annotations:
        return False
    contents = page.get_contents()
    return contents is None or not any(
        operator in PAINTING_OPERATORS for _, operator in contents.operations
    )
