"""Computes list markers, which a document shows and refers to but does not store."""

import re
from collections import defaultdict

from panelwise.sources.document.styles import Properties, get_property_value
from panelwise.sources.ooxml.elements import (
    Element,
    find_attribute,
    find_elements,
    find_integer,
    get_local_name,
)
from panelwise.sources.ooxml.numbering import format_list_number
from panelwise.sources.ooxml.text import LEVEL_INDENT, MAX_LIST_LEVEL

NUMBERING_SCHEMES = {
    "lowerLetter": "alphaLc",
    "upperLetter": "alphaUc",
    "lowerRoman": "romanLc",
    "upperRoman": "romanUc",
}
LEVEL_PLACEHOLDER_PATTERN = re.compile(r"%([1-9])")


class ListMarkers:
    """The list counters of one document. `definitions` are the children of its numbering part."""

    def __init__(self, definitions: list[Element]) -> None:
        self._lists = _index_definitions(definitions, "num", ".", "w:numId")
        self._templates = _index_definitions(definitions, "abstractNum", ".", "w:abstractNumId")
        self._templates_by_style = _index_definitions(
            definitions, "abstractNum", "w:styleLink", "w:val"
        )
        # Lists that share a template continue each other's numbers.
        self._numbers_by_template: defaultdict[Element, dict[int, int]] = defaultdict(dict)
        self._started_levels: set[tuple[str, int]] = set()

    def create_marker(self, properties: Properties) -> str:
        """Returns the next paragraph's indented marker, such as "  2.1 ", or "" outside a list."""
        list_id = get_property_value(properties, "numId")
        template = self._find_template(list_id)
        if template is None:
            return ""
        index = find_integer(properties["ilvl"], ".", "w:val") if "ilvl" in properties else 0
        overrides = find_elements(self._lists[list_id], "w:lvlOverride/w:lvl")
        levels = {
            find_integer(level, ".", "w:ilvl"): level
            for level in [*find_elements(template, "w:lvl"), *overrides]
        }
        if index not in levels:
            return ""

        numbers = self._numbers_by_template[template]
        numbers[index] = numbers[index] + 1 if index in numbers else _get_start(levels[index])
        if (list_id, index) not in self._started_levels:
            self._started_levels.add((list_id, index))
            path = f"w:lvlOverride[@w:ilvl='{index}']/w:startOverride"
            numbers[index] = find_integer(self._lists[list_id], path, "w:val", numbers[index])
        for nested_index in [other for other in numbers if other > index]:
            del numbers[nested_index]

        marker = _format_marker(levels, index, numbers)
        return f"{LEVEL_INDENT * min(index, MAX_LIST_LEVEL)}{marker} " if marker else ""

    def _find_template(self, list_id: str) -> Element | None:
        if list_id not in self._lists:
            return None
        template_id = find_attribute(self._lists[list_id], "w:abstractNumId", "w:val")
        template = self._templates.get(template_id)
        if template is None:
            return None
        style_id = find_attribute(template, "w:numStyleLink", "w:val")
        return self._templates_by_style.get(style_id, template)


def _index_definitions(
    definitions: list[Element], local_name: str, key_path: str, key_attribute: str
) -> dict[str, Element]:
    return {
        key: definition
        for definition in definitions
        if get_local_name(definition) == local_name
        and (key := find_attribute(definition, key_path, key_attribute))
    }


def _get_start(level: Element) -> int:
    return find_integer(level, "w:start", "w:val", default=1)


def _format_marker(levels: dict[int, Element], index: int, numbers: dict[int, int]) -> str:
    def format_placeholder(match: re.Match[str]) -> str:
        placeholder_index = int(match[1]) - 1
        level = levels.get(placeholder_index, levels[index])
        number_format = find_attribute(level, "w:numFmt", "w:val")
        if number_format == "none":
            return ""
        number = numbers.get(placeholder_index, _get_start(level))
        return format_list_number(number, NUMBERING_SCHEMES.get(number_format, "arabic"))

    if find_attribute(levels[index], "w:numFmt", "w:val") == "bullet":
        return "-"
    pattern = find_attribute(levels[index], "w:lvlText", "w:val")
    return LEVEL_PLACEHOLDER_PATTERN.sub(format_placeholder, pattern).strip()
