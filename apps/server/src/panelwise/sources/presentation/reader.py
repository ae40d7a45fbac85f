"""Reads a PPTX file as text and images, a page per slide."""

from collections.abc import Callable
from functools import cache
from io import BytesIO
from zipfile import ZipFile

from pptx.opc.constants import RELATIONSHIP_TYPE
from pptx.opc.package import Part

from panelwise.errors import EmptySourceError, SourceTooLargeError, UnreadableFileError
from panelwise.sources.limits import MAX_SOURCE_TEXT_LENGTH
from panelwise.sources.material import ContentLabel, SourceMaterial, SourcePage
from panelwise.sources.ooxml.package import find_part_by_type, read_slide_parts
from panelwise.sources.presentation.placeholders import LayoutBounds, read_layout_bounds
from panelwise.sources.presentation.slide_images import attach_images
from panelwise.sources.presentation.slides import SlideContent, read_slide

UNREADABLE_SLIDE = SlideContent(ContentLabel.UNREADABLE)


def read_presentation(data: bytes) -> SourceMaterial:
    with ZipFile(BytesIO(data)) as archive:
        slides = _read_slides(archive)
        _validate_character_count(slides)
        pages = attach_images(archive, slides)
    _validate_content(pages)
    return SourceMaterial(kind="pptx", pages=pages)


def _read_slides(archive: ZipFile) -> list[SlideContent]:
    get_layout_bounds = cache(read_layout_bounds)
    return [_read_slide_part(part, get_layout_bounds) for part in read_slide_parts(archive)]


def _read_slide_part(
    slide_part: Part | None, get_layout_bounds: Callable[[Part | None], LayoutBounds]
) -> SlideContent:
    if slide_part is None:
        return UNREADABLE_SLIDE
    layout_part = find_part_by_type(slide_part, RELATIONSHIP_TYPE.SLIDE_LAYOUT)
    try:
        return read_slide(slide_part, get_layout_bounds(layout_part))
    except MemoryError:
        raise
    except Exception:
        # Well-formed XML can still hold any value or depth, and no slide may fail the presentation.
        return UNREADABLE_SLIDE


def _validate_character_count(slides: list[SlideContent]) -> None:
    character_count = sum(slide.character_count for slide in slides)
    if character_count > MAX_SOURCE_TEXT_LENGTH:
        raise SourceTooLargeError(
            f"character_count={character_count} exceeds "
            f"MAX_SOURCE_TEXT_LENGTH={MAX_SOURCE_TEXT_LENGTH}"
        )


def _validate_content(pages: tuple[SourcePage, ...]) -> None:
    if any(page.character_count or page.images for page in pages):
        return
    has_missing_content_label = any(page.text for page in pages)
    error_type = UnreadableFileError if has_missing_content_label else EmptySourceError
    raise error_type(f"No slide has readable text or a raster image, slide_count={len(pages)}")
