"""Reads a PPTX file as text and pictures, a page per slide."""

from functools import cache
from io import BytesIO
from zipfile import ZipFile

from pptx.opc.constants import RELATIONSHIP_TYPE

from panelwise.errors import EmptySourceError, SourceTooLargeError
from panelwise.sources.deck.package import find_part_by_type, read_slide_parts
from panelwise.sources.deck.picture_selection import select_pictures
from panelwise.sources.deck.placeholders import read_layout_bounds
from panelwise.sources.deck.slides import SlideContent, read_slide
from panelwise.sources.limits import MAX_SOURCE_TEXT_LENGTH
from panelwise.sources.material import SourceMaterial, SourcePage


def read_deck(data: bytes) -> SourceMaterial:
    with ZipFile(BytesIO(data)) as archive:
        slides = _read_slides(archive)
        _validate_character_count(slides)
        pictures_by_slide = select_pictures(archive, slides)
    pages = tuple(
        SourcePage(slide.text, tuple(pictures))
        for slide, pictures in zip(slides, pictures_by_slide, strict=True)
    )
    if not any(page.text or page.pictures for page in pages):
        raise EmptySourceError(f"No slide has text or a raster picture, slide_count={len(pages)}")
    return SourceMaterial(kind="pptx", pages=pages)


def _read_slides(archive: ZipFile) -> list[SlideContent]:
    get_layout_bounds = cache(read_layout_bounds)
    slides = []
    for slide_part in read_slide_parts(archive):
        if slide_part is None:
            slides.append(SlideContent())
            continue
        layout_part = find_part_by_type(slide_part, RELATIONSHIP_TYPE.SLIDE_LAYOUT)
        slides.append(read_slide(slide_part, get_layout_bounds(layout_part)))
    return slides


def _validate_character_count(slides: list[SlideContent]) -> None:
    character_count = sum(SourcePage(slide.text).character_count for slide in slides)
    if character_count > MAX_SOURCE_TEXT_LENGTH:
        raise SourceTooLargeError(
            f"character_count={character_count} exceeds "
            f"MAX_SOURCE_TEXT_LENGTH={MAX_SOURCE_TEXT_LENGTH}"
        )
