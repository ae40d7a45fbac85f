"""Merges the SVG elements that ziamath draws into one filled path."""

import math
import re
from itertools import pairwise
from xml.etree.ElementTree import Element

COMMAND_PATTERN = re.compile(r" ?([MLQCZ]) ?")

Point = tuple[float, float]


def convert_to_path_data(group: Element) -> str:
    return COMMAND_PATTERN.sub(r"\1", convert_element(group))


def convert_element(element: Element) -> str:
    stroke_width = float(element.get("stroke-width", 0))
    match element.tag:
        case "g":
            return "".join(map(convert_element, element))
        case "path" if stroke_width:
            x1, y1, x2, y2 = map(float, COMMAND_PATTERN.sub(" ", element.attrib["d"]).split())
            return outline_segment((x1, y1), (x2, y2), stroke_width)
        case "path":
            return element.attrib["d"]
        case "rect" if stroke_width:
            corners = list_corners(element)
            sides = pairwise([*corners, corners[0]])
            return "".join(outline_segment(start, end, stroke_width) for start, end in sides)
        case "rect":
            return format_polygon(list_corners(element))
    raise ValueError(f"tag={element.tag} cannot be converted to a path")


def list_corners(rect: Element) -> list[Point]:
    x, y, width, height = (float(rect.attrib[name]) for name in ("x", "y", "width", "height"))
    return [(x, y), (x + width, y), (x + width, y + height), (x, y + height)]


def outline_segment(start: Point, end: Point, stroke_width: float) -> str:
    """Outlines a stroke with square caps."""
    (x1, y1), (x2, y2) = start, end
    scale = stroke_width / 2 / math.dist(start, end)
    dx, dy = (x2 - x1) * scale, (y2 - y1) * scale
    return format_polygon(
        [
            (x1 - dx + dy, y1 - dy - dx),
            (x2 + dx + dy, y2 + dy - dx),
            (x2 + dx - dy, y2 + dy + dx),
            (x1 - dx - dy, y1 - dy + dx),
        ]
    )


def format_polygon(points: list[Point]) -> str:
    """`points` run clockwise, as the font's outlines do, so that overlaps stay filled."""
    return f"M{'L'.join(f'{x:.2f} {y:.2f}' for x, y in points)}Z"
