"""Resolves the bounds that a placeholder inherits from its slide's layout and master."""

from dataclasses import dataclass

from pptx.opc.constants import RELATIONSHIP_TYPE
from pptx.opc.package import Part

from panelwise.sources.ooxml.elements import Element, find_element, find_elements, parse_part
from panelwise.sources.ooxml.package import find_part_by_type
from panelwise.sources.presentation.geometry import Bounds, read_shape_bounds

TITLE_TYPES = ("title", "ctrTitle")
HEADER_FOOTER_TYPES = ("hdr", "ftr", "dt", "sldNum")


@dataclass(frozen=True)
class Placeholder:
    type: str
    index: str

    @property
    def master_type(self) -> str:
        """The type of the master's placeholder that this one inherits from."""
        if self.type in HEADER_FOOTER_TYPES:
            return self.type
        return "title" if self.type in TITLE_TYPES else "body"


LayoutBounds = dict[Placeholder, Bounds]


def read_placeholder(shape: Element) -> Placeholder | None:
    element = find_element(shape, "*/p:nvPr/p:ph")
    if element is None:
        return None
    return Placeholder(type=element.get("type", "obj"), index=element.get("idx", "0"))


def read_layout_bounds(layout_part: Part | None) -> LayoutBounds:
    if layout_part is None:
        return {}
    master_part = find_part_by_type(layout_part, RELATIONSHIP_TYPE.SLIDE_MASTER)
    master_bounds = _read_placeholder_bounds(master_part, {}) if master_part else {}
    return _read_placeholder_bounds(layout_part, master_bounds)


def find_inherited_bounds(placeholder: Placeholder, layout_bounds: LayoutBounds) -> Bounds | None:
    for candidate, bounds in layout_bounds.items():
        if (
            candidate.index == placeholder.index
            and candidate.master_type == placeholder.master_type
        ):
            return bounds
    return _find_bounds_by_type(placeholder, layout_bounds)


def _find_bounds_by_type(placeholder: Placeholder, parent_bounds: LayoutBounds) -> Bounds | None:
    for candidate, bounds in parent_bounds.items():
        if candidate.master_type == placeholder.master_type:
            return bounds
    return None


def _read_placeholder_bounds(part: Part, parent_bounds: LayoutBounds) -> LayoutBounds:
    placeholder_bounds = {}
    for shape in find_elements(parse_part(part), "p:cSld/p:spTree/*"):
        placeholder = read_placeholder(shape)
        if placeholder is None:
            continue
        if bounds := read_shape_bounds(shape) or _find_bounds_by_type(placeholder, parent_bounds):
            placeholder_bounds[placeholder] = bounds
    return placeholder_bounds
