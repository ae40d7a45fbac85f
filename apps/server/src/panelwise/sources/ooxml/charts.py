"""Writes a chart as its titles and one line per series, from the values cached in its part.

Charts from Office 2016 on (waterfall, treemap, histogram and others) have their own schema,
chartEx, with the prefix `cx`.
"""

from collections.abc import Iterator
from datetime import datetime

from panelwise.sources.ooxml.elements import (
    TRUE_VALUES,
    Element,
    find_attribute,
    find_elements,
    find_integer,
    find_text,
    get_local_name,
)
from panelwise.sources.ooxml.number_formats import EPOCH_1900, EPOCH_1904, format_chart_value
from panelwise.sources.ooxml.text import read_single_line

MISSING_VALUE = "no value"

# Values by point index. An empty cell has no entry.
Points = dict[int, str]


def read_chart(chart: Element) -> str:
    is_1904_system = find_attribute(chart, "c:date1904", "val") in TRUE_VALUES
    epoch = EPOCH_1904 if is_1904_system else EPOCH_1900
    axis_titles = map(_read_name, find_elements(chart, "{*}chart/{*}plotArea/*/{*}title"))
    lines = [
        *map(_read_name, find_elements(chart, "{*}chart/{*}title")),
        *(f"Axis: {title}" for title in axis_titles if title),
        *(_read_series(series, epoch) for series in find_elements(chart, ".//c:ser")),
        *_iterate_extended_series(chart),
    ]
    return "\n".join(filter(None, lines))


def _read_name(element: Element) -> str:
    """Reads the rich text or the cached cell text of a title, series or data label."""
    cell_texts = (value.text or "" for value in find_elements(element, "{*}tx//{*}v"))
    return read_single_line(element, "{*}tx/{*}rich") or " ".join(cell_texts).strip()


def _read_series(series: Element, epoch: datetime) -> str:
    categories = _read_dimension(series, "c:cat", epoch)
    values = _read_dimension(series, "c:val", epoch) or _read_coordinates(series, epoch)
    for index, label in _read_custom_labels(series).items():
        values[index] = f"{values.get(index, MISSING_VALUE)} ({label})"
    return _format_series(_read_name(series), categories, values)


def _read_custom_labels(series: Element) -> Points:
    """Reads the data labels that the author typed or took from cells."""
    labels: Points = {}
    for cache in find_elements(series, ".//{*}dlblRangeCache"):
        labels |= _read_points(cache)
    for label in find_elements(series, "c:dLbls/c:dLbl"):
        # A label's fields hold only stand-in text, such as "[VALUE]".
        if not find_elements(label, ".//a:fld") and (text := _read_name(label)):
            labels[find_integer(label, "c:idx", "val")] = text
    return labels


def _read_coordinates(series: Element, epoch: datetime) -> Points:
    """Reads the points of a scatter or bubble series."""
    x_values = _read_dimension(series, "c:xVal", epoch)
    sizes = _read_dimension(series, "c:bubbleSize", epoch)
    coordinates = {}
    for index, y_value in _read_dimension(series, "c:yVal", epoch).items():
        # A series without x values is plotted at 1, 2, 3 and so on.
        x_value = x_values.get(index, "?") if x_values else index + 1
        size = f", size {sizes[index]}" if index in sizes else ""
        coordinates[index] = f"({x_value}, {y_value}{size})"
    return coordinates


def _read_dimension(series: Element, path: str, epoch: datetime) -> Points:
    levels = []
    for cache in find_elements(series, f"{path}//*[c:pt]"):
        if get_local_name(cache) in ("numCache", "numLit"):
            levels.append(_read_numbers(cache, find_text(cache, "c:formatCode"), epoch))
        else:
            levels.append(_read_points(cache))
    return _merge_levels(levels)


def _iterate_extended_series(chart: Element) -> Iterator[str]:
    data_by_id = {data.get("id"): data for data in find_elements(chart, "cx:chartData/cx:data")}
    for series in find_elements(chart, ".//cx:series"):
        data = data_by_id.get(find_attribute(series, "cx:dataId", "val"))
        if data is None:
            continue
        categories = _merge_levels(list(map(_read_points, find_elements(data, "cx:strDim/cx:lvl"))))
        for level in find_elements(data, "cx:numDim/cx:lvl"):
            values = _read_numbers(level, level.get("formatCode", ""), EPOCH_1900)
            yield _format_series(_read_name(series), categories, values)


def _read_points(cache: Element) -> Points:
    return {
        find_integer(point, ".", "idx"): text
        for point in find_elements(cache, "{*}pt")
        if (text := " ".join("".join(point.itertext()).split()))
    }


def _read_numbers(cache: Element, format_code: str, epoch: datetime) -> Points:
    return {
        index: format_chart_value(value, format_code, epoch)
        for index, value in _read_points(cache).items()
    }


def _merge_levels(levels: list[Points]) -> Points:
    """Joins category levels, innermost first. An outer label is stored only at its first index."""
    merged = {}
    outer_labels = [""] * len(levels[1:])
    for index in sorted(set().union(*levels)):
        outer_labels = [
            level.get(index, label) for level, label in zip(levels[1:], outer_labels, strict=True)
        ]
        merged[index] = " / ".join(filter(None, [*reversed(outer_labels), levels[0].get(index)]))
    return merged


def _format_series(name: str, categories: Points, values: Points) -> str:
    points = []
    for index in sorted(categories.keys() | values.keys()):
        value = values.get(index, MISSING_VALUE)
        points.append(f"{categories[index]} = {value}" if index in categories else value)
    return ": ".join(filter(None, [name, "; ".join(points)]))
