"""Shape bounds in English Metric Units (EMU), and the transforms of groups."""

import cmath
import math
from dataclasses import dataclass

from panelwise.sources.ooxml.elements import (
    ROTATION_UNITS_PER_DEGREE,
    TRUE_VALUES,
    Element,
    find_element,
    find_integer,
)

TRANSFORM_PATHS = ("p:spPr/a:xfrm", "p:grpSpPr/a:xfrm", "p:xfrm")


@dataclass(frozen=True)
class Bounds:
    left: float = 0
    top: float = 0
    width: float = 0
    height: float = 0

    @property
    def center(self) -> complex:
        return complex(self.left + self.width / 2, self.top + self.height / 2)

    def is_outside(self, other: "Bounds") -> bool:
        return (
            self.left > other.left + other.width
            or self.top > other.top + other.height
            or self.left + self.width < other.left
            or self.top + self.height < other.top
        )


def read_shape_bounds(shape: Element) -> Bounds | None:
    """Returns the bounds in the parent's coordinates, or None if the shape has no transform."""
    transform = _find_transform(shape)
    if transform is None:
        return None
    frame = _read_rectangle(transform, "a:off", "a:ext")
    return _flip_and_rotate(frame, transform, frame.center)


def apply_group_transform(bounds: Bounds, group: Element) -> Bounds:
    """Converts the `bounds` of a child of `group` to the coordinates of the group's parent."""
    transform = _find_transform(group)
    if transform is None:
        return bounds
    frame = _read_rectangle(transform, "a:off", "a:ext")
    child_frame = _read_rectangle(transform, "a:chOff", "a:chExt")
    scale_x = frame.width / child_frame.width if child_frame.width else 1
    scale_y = frame.height / child_frame.height if child_frame.height else 1
    scaled_bounds = Bounds(
        left=frame.left + (bounds.left - child_frame.left) * scale_x,
        top=frame.top + (bounds.top - child_frame.top) * scale_y,
        width=bounds.width * scale_x,
        height=bounds.height * scale_y,
    )
    return _flip_and_rotate(scaled_bounds, transform, frame.center)


def _find_transform(shape: Element) -> Element | None:
    transforms = (find_element(shape, f"{path}[a:off]") for path in TRANSFORM_PATHS)
    return next((transform for transform in transforms if transform is not None), None)


def _read_rectangle(transform: Element, offset_path: str, extent_path: str) -> Bounds:
    return Bounds(
        left=find_integer(transform, offset_path, "x"),
        top=find_integer(transform, offset_path, "y"),
        width=find_integer(transform, extent_path, "cx"),
        height=find_integer(transform, extent_path, "cy"),
    )


def _flip_and_rotate(bounds: Bounds, transform: Element, pivot: complex) -> Bounds:
    offset = bounds.center - pivot
    if transform.get("flipH") in TRUE_VALUES:
        offset = complex(-offset.real, offset.imag)
    if transform.get("flipV") in TRUE_VALUES:
        offset = complex(offset.real, -offset.imag)
    angle = math.radians(find_integer(transform, ".", "rot") / ROTATION_UNITS_PER_DEGREE)
    center = pivot + offset * cmath.rect(1, angle)
    width = abs(bounds.width * math.cos(angle)) + abs(bounds.height * math.sin(angle))
    height = abs(bounds.width * math.sin(angle)) + abs(bounds.height * math.cos(angle))
    return Bounds(center.real - width / 2, center.imag - height / 2, width, height)
