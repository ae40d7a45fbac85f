"""Resolves the properties of paragraphs and runs through a document's styles."""

import re
from functools import cache

from panelwise.sources.ooxml.elements import (
    Element,
    find_attribute,
    find_elements,
    find_integer,
    get_local_name,
)

HEADING_NAME_PATTERN = re.compile(r"title|heading ([1-9])", re.IGNORECASE)
BODY_TEXT_OUTLINE_LEVEL = 9
# Includes descendants, because `w:numId` and `w:ilvl` are inherited separately.
PARAGRAPH_PROPERTIES_PATH = "w:pPr//*"
RUN_PROPERTIES_PATH = "w:rPr/*"

# Property elements by local name.
Properties = dict[str, Element]


def get_property_value(properties: Properties, name: str, attribute: str = "w:val") -> str:
    return find_attribute(properties[name], ".", attribute) if name in properties else ""


class StyleSheet:
    def __init__(self, styles: list[Element]) -> None:
        self._styles_by_id = {find_attribute(style, ".", "w:styleId"): style for style in styles}
        self._get_style_properties = cache(self._read_style_properties)

    def get_paragraph_properties(self, paragraph: Element) -> Properties:
        inherited = self._get_style_properties(get_style_id(paragraph), PARAGRAPH_PROPERTIES_PATH)
        return inherited | _read_properties(paragraph, PARAGRAPH_PROPERTIES_PATH)

    def get_run_properties(self, run: Element, paragraph_style_id: str) -> Properties:
        direct = _read_properties(run, RUN_PROPERTIES_PATH)
        return (
            self._get_style_properties(paragraph_style_id, RUN_PROPERTIES_PATH)
            | self._get_style_properties(get_property_value(direct, "rStyle"), RUN_PROPERTIES_PATH)
            | direct
        )

    def get_heading_level(self, paragraph: Element) -> int:
        """Returns 1 to 9 for a heading, and 0 for body text."""
        if (outline := self.get_paragraph_properties(paragraph).get("outlineLvl")) is not None:
            level = find_integer(outline, ".", "w:val")
            return level + 1 if 0 <= level < BODY_TEXT_OUTLINE_LEVEL else 0
        # A built-in style has an English name in every language, unlike its ID.
        style = self._styles_by_id.get(get_style_id(paragraph))
        name = "" if style is None else find_attribute(style, "w:name", "w:val")
        match = HEADING_NAME_PATTERN.fullmatch(name)
        return int(match[1] or 1) if match else 0

    def _read_style_properties(self, style_id: str, path: str) -> Properties:
        properties: Properties = {}
        visited_ids = set()
        while style_id in self._styles_by_id and style_id not in visited_ids:
            visited_ids.add(style_id)
            style = self._styles_by_id[style_id]
            properties = _read_properties(style, path) | properties
            style_id = find_attribute(style, "w:basedOn", "w:val")
        return properties


def get_style_id(paragraph: Element) -> str:
    return find_attribute(paragraph, "w:pPr/w:pStyle", "w:val")


def _read_properties(element: Element, path: str) -> Properties:
    return {get_local_name(child): child for child in find_elements(element, path)}
