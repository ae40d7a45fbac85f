"""Finds overlays: the pages in which a Beamer slide builds up, a line at a time."""

import re
import time
import zlib
from collections import defaultdict
from collections.abc import Hashable, Sequence
from contextlib import closing
from ctypes import c_uint
from dataclasses import dataclass
from functools import lru_cache
from itertools import pairwise

from pypdfium2 import PdfDocument, PdfImage, PdfObject, PdfPage, raw

# Half of a parser's time. Pages that are not compared by then are kept.
MAX_COMPARISON_SECONDS = 7
POSITION_TOLERANCE_POINTS = 0.5
MAX_BULLET_SIZE_POINTS = 8
TOKEN_PATTERN = re.compile(r"\w+|\S")


@dataclass(frozen=True)
class _PageObject:
    type: int
    # The type and size, with a path's colors or an image's checksum.
    signature: Hashable
    left: float
    bottom: float
    right: float
    top: float

    def covers_object(self, other: "_PageObject") -> bool:
        return (
            self.left <= other.left <= other.right <= self.right
            and self.bottom <= other.bottom <= other.top <= self.top
        )


@dataclass(frozen=True)
class _PageContent:
    tokens: list[str]
    objects: set[_PageObject]
    has_markup_annotations: bool


def list_overlay_candidates(document: PdfDocument, page_numbers: Sequence[int]) -> list[int]:
    """Lists the pages whose next page is also in `page_numbers` and has the same page label."""
    labels = {number: document.get_page_label(number - 1) for number in page_numbers}
    return [
        number
        for number, next_number in pairwise(page_numbers)
        if next_number == number + 1 and labels[number] and labels[number] == labels[next_number]
    ]


def list_overlay_pages(document: PdfDocument, page_numbers: Sequence[int]) -> list[int]:
    """Lists the candidates whose whole content is repeated on the next page."""

    @lru_cache(maxsize=1)
    def read_content(page_number: int) -> _PageContent:
        with closing(document[page_number - 1]) as page:
            return _read_page_content(page)

    deadline = time.process_time() + MAX_COMPARISON_SECONDS
    return [
        number
        for number in list_overlay_candidates(document, page_numbers)
        if time.process_time() < deadline
        and _is_contained(read_content(number), read_content(number + 1))
    ]


def _is_contained(content: _PageContent, next_content: _PageContent) -> bool:
    # `in` consumes the iterator, so the tokens must also keep their order.
    next_tokens = iter(next_content.tokens)
    return (
        not content.has_markup_annotations
        and all(token in next_tokens for token in content.tokens)
        and _contains_graphics(next_content.objects, content.objects)
        and not _has_covering_image(next_content.objects, content.objects)
    )


def _has_covering_image(next_objects: set[_PageObject], objects: set[_PageObject]) -> bool:
    added_images = [item for item in next_objects - objects if item.type == raw.FPDF_PAGEOBJ_IMAGE]
    repeated_objects = next_objects & objects
    return any(image.covers_object(item) for image in added_images for item in repeated_objects)


def _contains_graphics(next_objects: set[_PageObject], objects: set[_PageObject]) -> bool:
    moved_objects = objects - next_objects
    matches_by_signature = defaultdict(list)
    for item in next_objects:
        matches_by_signature[item.signature].append(item)

    def list_vertical_shifts(item: _PageObject) -> list[float]:
        return [
            match.top - item.top
            for match in matches_by_signature[item.signature]
            if abs(match.left - item.left) <= POSITION_TOLERANCE_POINTS
        ]

    # An added line re-centers the slide, so a graphic may move, but only as far as some text did.
    text_shifts = {
        min(list_vertical_shifts(item), key=abs, default=0)
        for item in moved_objects
        if item.type == raw.FPDF_PAGEOBJ_TEXT
    }
    return all(
        any(
            abs(shift - text_shift) <= POSITION_TOLERANCE_POINTS
            for shift in list_vertical_shifts(item)
            for text_shift in (0, *text_shifts)
        )
        for item in moved_objects
        if item.type != raw.FPDF_PAGEOBJ_TEXT
    )


def _read_page_content(page: PdfPage) -> _PageContent:
    page_box = page.get_bbox()
    objects = (_read_object(item, page_box) for item in page.get_objects())
    return _PageContent(
        tokens=TOKEN_PATTERN.findall(page.get_textpage().get_text_bounded()),
        objects=set(filter(None, objects)),
        has_markup_annotations=_has_markup_annotations(page),
    )


def _read_object(item: PdfObject, page_box: tuple[float, ...]) -> _PageObject | None:
    """Returns None for a container, and for what Beamer hides by moving it off the page."""
    if item.type == raw.FPDF_PAGEOBJ_FORM:
        return None
    bounds, container = item.get_bounds(), item.container
    while container is not None:
        bounds, container = container.get_matrix().on_rect(*bounds), container.container
    left, bottom, right, top = bounds
    page_left, page_bottom, page_right, page_top = page_box
    if left > page_right or right < page_left or bottom > page_top or top < page_bottom:
        return None
    size = round(right - left), round(top - bottom)
    signature = item.type, size, _read_appearance(item, size)
    return _PageObject(item.type, signature, *bounds)


def _read_appearance(item: PdfObject, size: tuple[int, int]) -> Hashable:
    """Ignores the color of text, rules and bullets, with which a slide highlights or dims lines."""
    if isinstance(item, PdfImage):
        return zlib.crc32(item.get_data())
    if item.type != raw.FPDF_PAGEOBJ_PATH or min(size) <= MAX_BULLET_SIZE_POINTS:
        return None
    channels = [c_uint() for _ in range(8)]
    raw.FPDFPageObj_GetFillColor(item, *channels[:4])
    raw.FPDFPageObj_GetStrokeColor(item, *channels[4:])
    return tuple(channel.value for channel in channels)


def _has_markup_annotations(page: PdfPage) -> bool:
    """A learner's highlights and handwriting exist only on the page where they were made."""
    for index in range(raw.FPDFPage_GetAnnotCount(page)):
        annotation = raw.FPDFPage_GetAnnot(page, index)
        subtype = raw.FPDFAnnot_GetSubtype(annotation)
        raw.FPDFPage_CloseAnnot(annotation)
        if subtype != raw.FPDF_ANNOT_LINK:
            return True
    return False
