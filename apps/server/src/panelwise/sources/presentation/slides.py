"""Reads one slide: its shapes' text in reading order, its speaker notes and its images."""

from collections.abc import Iterator
from dataclasses import dataclass, replace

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
    remove_elements,
)
from panelwise.sources.ooxml.graphic_frames import read_graphic_frame
from panelwise.sources.ooxml.image_references import (
    ImageReference,
    list_image_references,
    read_image_reference,
)
from panelwise.sources.ooxml.package import find_part_by_type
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
class SlideContent:
    text: str
    images: tuple[ImageReference, ...] = ()
    is_hidden: bool = False

    @property
    def character_count(self) -> int:
        return SourcePage(self.text).character_count


def read_slide(slide_part: Part, layout_bounds: LayoutBounds, slide_area: Bounds) -> SlideContent:
    slide = _SlideReader(slide_part, layout_bounds)
    slide.remove_shapes_outside(slide_area)
    notes_part = find_part_by_type(slide_part, RELATIONSHIP_TYPE.NOTES_SLIDE)
    notes = _SlideReader(notes_part, layout_bounds={}).read_text() if notes_part else ""
    text = f"{slide.read_text()}\n{add_label(ContentLabel.SPEAKER_NOTES, notes)}".strip("\n")
    return SlideContent(text, tuple(slide.iterate_images()), slide.is_hidden)


class _SlideReader:
    """Reads the shape tree of a slide or of its notes page."""

    def __init__(self, part: Part, layout_bounds: LayoutBounds) -> None:
        self._part = part
        self._layout_bounds = layout_bounds
        self._root = parse_part(part)

    @property
    def is_hidden(self) -> bool:
        return self._root.get("show") in FALSE_VALUES

    def remove_shapes_outside(self, slide_area: Bounds) -> None:
        """Keeps a shape with a motion path, which can bring it onto the slide."""
        motion_targets = find_elements(self._root, "p:timing//p:animMotion//p:spTgt")
        moving_ids = {target.get("spid") for target in motion_targets}
        remove_elements(
            [
                shape
                for shape in _find_content_shapes(self._root, "p:cSld/p:spTree//p:*")
                if self._get_slide_bounds(shape).is_outside(slide_area)
                and moving_ids.isdisjoint(_list_shape_and_group_ids(shape))
            ]
        )

    def read_text(self) -> str:
        if not find_elements(self._root, "p:cSld"):
            return ContentLabel.UNREADABLE
        return self._read_shapes(_find_content_shapes(self._root, "p:cSld/p:spTree/*"))

    def iterate_images(self) -> Iterator[ImageReference]:
        for shape in _find_content_shapes(self._root, "p:cSld/p:spTree//p:*"):
            bounds = self._get_slide_bounds(shape)
            for image in _list_shape_images(shape, self._part):
                yield replace(image, displayed_area=bounds.width * bounds.height)
        # A background is usually decoration, so it gets no area and ranks below other images.
        for background in find_elements(self._root, "p:cSld/p:bg"):
            yield from list_image_references(background, self._part)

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
            case _:
                return "\n".join(map(read_text_body, find_elements(shape, "p:txBody")))

    def _get_slide_bounds(self, shape: Element) -> Bounds:
        bounds = read_shape_bounds(shape)
        if bounds is None and (placeholder := read_placeholder(shape)):
            bounds = find_inherited_bounds(placeholder, self._layout_bounds)
        if bounds is None:
            return Bounds()
        for group in shape.iterancestors("{*}grpSp"):
            bounds = apply_group_transform(bounds, group)
        return bounds


def _find_content_shapes(element: Element, path: str) -> list[Element]:
    return [
        shape
        for shape in find_elements(element, path)
        if get_local_name(shape) in SHAPE_NAMES and not _is_placeholder(shape, HEADER_FOOTER_TYPES)
    ]


def _list_shape_and_group_ids(shape: Element) -> list[str]:
    owners = [shape, *shape.iterancestors("{*}grpSp")]
    return [find_attribute(owner, "*/p:cNvPr", "id") for owner in owners]


def _is_placeholder(shape: Element, types: tuple[str, ...]) -> bool:
    placeholder = read_placeholder(shape)
    return placeholder is not None and placeholder.type in types


def _list_shape_images(shape: Element, part: Part) -> list[ImageReference]:
    if get_local_name(shape) != "grpSp":
        return list_image_references(shape, part)
    # A group's fill is visible only in the children that use it.
    fills = find_elements(shape, "p:grpSpPr/a:blipFill")
    is_fill_visible = bool(fills and find_elements(shape, ".//a:grpFill"))
    return [read_image_reference(fill, part) for fill in fills if is_fill_visible]
