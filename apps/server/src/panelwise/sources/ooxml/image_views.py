"""Reads the crop and orientation of an image, in DrawingML or in its predecessor, VML."""

from panelwise.sources.imaging.view import Crop, ImageView, Orientation
from panelwise.sources.ooxml.elements import (
    FALSE_VALUES,
    ROTATION_UNITS_PER_DEGREE,
    TRUE_VALUES,
    Element,
    find_attribute,
    find_elements,
    find_integer,
    find_percentage,
)

VML_UNIT_DIVISORS = {"fd": 65_536, "f": 65_536, "%": 100}


def read_fill_view(fill: Element) -> ImageView:
    """`fill` is the `blipFill` of a picture, shape, table cell or background."""
    left, right = _read_insets(fill, "l", "r")
    top, bottom = _read_insets(fill, "t", "b")
    # A padded image is smaller than its shape, whose outline then cuts less of it.
    is_padded = min(left, top, right, bottom) < 0
    is_elliptical = find_attribute(fill, "..//a:prstGeom", "prst") == "ellipse" and not is_padded
    return ImageView(Crop(left, top, right, bottom), _read_orientation(fill), is_elliptical)


def _read_insets(fill: Element, *edge_names: str) -> list[float]:
    source_insets = [find_percentage(fill, "a:srcRect", name) / 100 for name in edge_names]
    source_extent = 1 - sum(source_insets)
    # A negative `fillRect` inset stretches the source rectangle past the shape, which clips it.
    fill_insets = [find_percentage(fill, "a:stretch/a:fillRect", name) / 100 for name in edge_names]
    fill_extent = 1 - sum(fill_insets)
    if fill_extent <= 0:
        return source_insets
    return [
        source_inset + source_extent * max(0, -fill_inset) / fill_extent
        for source_inset, fill_inset in zip(source_insets, fill_insets, strict=True)
    ]


def _read_orientation(fill: Element) -> Orientation:
    orientation = Orientation()
    is_shape_fill = bool(find_elements(fill, "../a:blipFill"))
    if is_shape_fill and fill.get("rotWithShape") in FALSE_VALUES:
        return orientation
    for ancestor in fill.iterancestors("{*}pic", "{*}sp", "{*}wsp", "{*}grpSp", "{*}wgp"):
        for transform in find_elements(ancestor, "*/a:xfrm"):
            orientation = orientation.add_transform(
                flips_horizontally=transform.get("flipH") in TRUE_VALUES,
                flips_vertically=transform.get("flipV") in TRUE_VALUES,
                clockwise_degrees=find_integer(transform, ".", "rot") / ROTATION_UNITS_PER_DEGREE,
            )
    return orientation


def read_vml_view(image_data: Element) -> ImageView:
    """`image_data` is a `v:imagedata`, which Word writes in compatibility mode."""
    edge_names = ("cropleft", "croptop", "cropright", "cropbottom")
    crop = Crop(*(_parse_vml_number(image_data.get(name, "")) for name in edge_names))
    orientation = Orientation()
    for ancestor in image_data.iterancestors("{*}shape", "{*}rect", "{*}group"):
        style = read_vml_style(ancestor)
        orientation = orientation.add_transform(
            flips_horizontally="x" in style.get("flip", ""),
            flips_vertically="y" in style.get("flip", ""),
            clockwise_degrees=_parse_vml_number(style.get("rotation", "")),
        )
    return ImageView(crop, orientation)


def read_vml_style(shape: Element) -> dict[str, str]:
    declarations = (item.partition(":") for item in find_attribute(shape, ".", "style").split(";"))
    return {name.strip(): value.strip() for name, _, value in declarations}


def _parse_vml_number(value: str) -> float:
    number = value.rstrip("fd%")
    try:
        return float(number) / VML_UNIT_DIVISORS.get(value.removeprefix(number), 1)
    except ValueError:
        return 0
