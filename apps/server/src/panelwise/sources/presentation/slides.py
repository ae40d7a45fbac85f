"""Reads one slide: its shapes' text in reading order, its speaker notes and its images."""

from collections.abc import Iterator
from dataclasses import dataclass

from pptx.opc.constants import RELATIONSHIP_TYPE
from pptx.opc.package import Part

from panelwise.sources.material import ContentLabel, SourcePage, add_label
from panelwise.sources.ooxml.elements import (
    FALSE_VALUES,
    Element,
    find_attribute,
    find_elements,
    get_local_name,
    parse_part,
)
from panelwise.sources.ooxml.graphic_frames import find_diagram_part, read_graphic_frame
from panelwise.sources.ooxml.package import find_part_by_id, find_part_by_type
from panelwise.sources.ooxml.text import read_text_body
from panelwise.sources.presentation.geometry import Bounds, apply_group_transform, read_shape_bounds
from panelwise.sources.presentation.placeholders import (
    HEADER_FOOTER_TYPES,
    TITLE_TYPES,
    LayoutBounds,
    find_inherited_bounds,
    read_placeholder,
)
from panelwise.sources.presentation.reading_order import TextBlock, join_in_reading_order

SHAPE_NAMES = ("sp", "grpSp", "graphicFrame", "pic", "cxnSp")


@dataclass(frozen=True)
class ImageReference:
    member_name: str
    displayed_area: float


@dataclass(frozen=True)
class SlideContent:
    text: str
    images: tuple[ImageReference, ...] = ()

    @property
    def character_count(self) -> int:
        return SourcePage(self.text).character_count


def read_slide(slide_part: Part, layout_bounds: LayoutBounds) -> SlideContent:
    slide = _SlideReader(slide_part, layout_bounds)
    notes_part = find_part_by_type(slide_part, RELATIONSHIP_TYPE.NOTES_SLIDE)
    notes = _SlideReader(notes_part, layout_bounds={}).read_text() if notes_part else ""
    text = f"{slide.read_text()}\n{add_label(ContentLabel.SPEAKER_NOTES, notes)}".strip("\n")
    return SlideContent(
        text=add_label(ContentLabel.HIDDEN_SLIDE, text) if slide.is_hidden else text,
        images=tuple(slide.iterate_images()),
    )


class _SlideReader:
    """Reads the shape tree of a slide or of its notes page."""

    def __init__(self, part: Part, layout_bounds: LayoutBounds) -> None:
        self._part = part
        self._layout_bounds = layout_bounds
        self._root = parse_part(part)

    @property
    def is_hidden(self) -> bool:
        return self._root.get("show") in FALSE_VALUES

    def read_text(self) -> str:
        if not find_elements(self._root, "p:cSld"):
            return ContentLabel.UNREADABLE
        return self._read_shapes(_find_content_shapes(self._root, "p:cSld/p:spTree/*"))

    def iterate_images(self) -> Iterator[ImageReference]:
        for shape in _find_content_shapes(self._root, "p:cSld/p:spTree//p:*"):
            if get_local_name(shape) == "grpSp":
                continue
            bounds = self._get_slide_bounds(shape)
            for name in _list_image_names(shape, self._part):
                yield ImageReference(name, displayed_area=bounds.width * bounds.height)
        # A background is usually decoration, so it ranks below the images in front of it.
        for background in find_elements(self._root, "p:cSld/p:bg"):
            for name in _list_image_names(background, self._part):
                yield ImageReference(name, displayed_area=0)

    def _read_shapes(self, shapes: list[Element]) -> str:
        blocks = [
            TextBlock(text, self._get_slide_bounds(shape), _is_placeholder(shape, TITLE_TYPES))
            for shape in shapes
            if (text := self._read_shape(shape))
        ]
        return join_in_reading_order(blocks)

    def _read_shape(self, shape: Element) -> str:
        match get_local_name(shape):
            case "grpSp":
                return self._read_shapes(_find_content_shapes(shape, "*"))
            case "graphicFrame":
                return read_graphic_frame(shape, self._part)
            case "pic" if not _list_image_names(shape, self._part):
                return ContentLabel.OMITTED_IMAGE
            case _:
                return "\n".join(map(read_text_body, find_elements(shape, "p:txBody")))

    def _get_slide_bounds(self, shape: Element) -> Bounds:
        bounds = read_shape_bounds(shape)
        if bounds is None and (placeholder := read_placeholder(shape)):
            bounds = find_inherited_bounds(placeholder, self._layout_bounds)
        bounds = bounds or Bounds()
        for group in shape.iterancestors("{*}grpSp"):
            bounds = apply_group_transform(bounds, group)
        return bounds


def _find_content_shapes(element: Element, path: str) -> list[Element]:
    return [
        shape
        for shape in find_elements(element, path)
        if get_local_name(shape) in SHAPE_NAMES and not _is_placeholder(shape, HEADER_FOOTER_TYPES)
    ]


def _is_placeholder(shape: Element, types: tuple[str, ...]) -> bool:
    placeholder = read_placeholder(shape)
    return placeholder is not None and placeholder.type in types


def _list_image_names(element: Element, part: Part) -> list[str]:
    """Lists the archive members of the embedded images and image fills in `element`."""
    names = [
        image_part.partname.membername
        for blip in find_elements(element, ".//{*}blipFill/a:blip")
        if (image_part := find_part_by_id(part, find_attribute(blip, ".", "r:embed")))
    ]
    if diagram_part := find_diagram_part(element, part):
        names += _list_image_names(parse_part(diagram_part), diagram_part)
    return names
