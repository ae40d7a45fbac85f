"""Reads a PPTX file as text and images, a page per slide."""

import math
from collections.abc import Callable
from functools import cache
from io import BytesIO
from zipfile import ZipFile

from pptx.opc.constants import RELATIONSHIP_TYPE
from pptx.opc.package import Part

from panelwise.errors import UnreadableFileError
from panelwise.sources.material import ContentLabel, SourceMaterial
from panelwise.sources.ooxml.elements import (
    find_attribute,
    find_elements,
    find_integer,
    get_local_name,
    parse_part,
)
from panelwise.sources.ooxml.package import find_part_by_id, find_part_by_type, open_main_part
from panelwise.sources.ooxml.validation import validate_character_count, validate_pages
from panelwise.sources.presentation.geometry import Bounds
from panelwise.sources.presentation.placeholders import LayoutBounds, read_layout_bounds
from panelwise.sources.presentation.slide_images import attach_images
from panelwise.sources.presentation.slides import SlideContent, read_slide

UNREADABLE_SLIDE = SlideContent(ContentLabel.UNREADABLE)


def read_presentation(data: bytes) -> SourceMaterial:
    with ZipFile(BytesIO(data)) as archive:
        slides = _read_slides(archive)
        validate_character_count(sum(slide.character_count for slide in slides))
        pages = attach_images(archive, slides)
    validate_pages(pages)
    return SourceMaterial("pptx", pages, source_page_numbers=tuple(range(1, len(pages) + 1)))


def _read_slides(archive: ZipFile) -> list[SlideContent]:
    presentation_part = open_main_part(archive)
    presentation = parse_part(presentation_part)
    if get_local_name(presentation) != "presentation":
        raise UnreadableFileError("The file is an Office document other than a presentation")
    slide_area = Bounds(
        width=find_integer(presentation, "p:sldSz", "cx") or math.inf,
        height=find_integer(presentation, "p:sldSz", "cy") or math.inf,
    )
    slide_parts = [
        find_part_by_id(presentation_part, find_attribute(slide_id, ".", "r:id"))
        for slide_id in find_elements(presentation, "p:sldIdLst/p:sldId")
    ]
    get_layout_bounds = cache(read_layout_bounds)
    return [_read_slide_part(part, get_layout_bounds, slide_area) for part in slide_parts]


def _read_slide_part(
    slide_part: Part | None,
    get_layout_bounds: Callable[[Part | None], LayoutBounds],
    slide_area: Bounds,
) -> SlideContent:
    if slide_part is None:
        return UNREADABLE_SLIDE
    layout_part = find_part_by_type(slide_part, RELATIONSHIP_TYPE.SLIDE_LAYOUT)
    try:
        return read_slide(slide_part, get_layout_bounds(layout_part), slide_area)
    except MemoryError:
        raise
    except Exception:
        # Well-formed XML can still hold any value or depth, and no slide may fail the presentation.
        return UNREADABLE_SLIDE
