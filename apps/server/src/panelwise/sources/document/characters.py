"""Reads the children of a run that stand for characters."""

import re

from panelwise.sources.ooxml.characters import decode_symbol_fonts
from panelwise.sources.ooxml.elements import (
    Element,
    find_attribute,
    find_elements,
    find_integer,
    get_local_name,
    is_toggle_on,
)

FIXED_CHARACTERS = {"br": "\n", "cr": "\n", "tab": "\t", "ptab": "\t", "noBreakHyphen": "-"}
# Excludes surrogates, which no JSON encoder accepts.
CODE_POINT_PATTERN = re.compile(r"(?!d[89a-f]..)[0-9a-f]{2,4}", re.IGNORECASE)


def read_characters(element: Element, typeface: str) -> str:
    """Returns "" for an element without text, such as run properties or a field code."""
    match get_local_name(element):
        case "t":
            # Word shows a line feed inside `w:t` as a space.
            text = (element.text or "").replace("\n", " ")
            return decode_symbol_fonts(text, latin_typeface=typeface, symbol_typeface="")
        case "sym":
            return _read_symbol(element)
        case "fldChar":
            return _read_form_field(element)
        case name:
            return FIXED_CHARACTERS.get(name, "")


def _read_symbol(symbol: Element) -> str:
    code = find_attribute(symbol, ".", "w:char")
    if not CODE_POINT_PATTERN.fullmatch(code):
        return ""
    typeface = find_attribute(symbol, ".", "w:font")
    return decode_symbol_fonts(chr(int(code, 16)), typeface, typeface)


def _read_form_field(field_mark: Element) -> str:
    """Reads a check box or a drop-down list, whose field stores a state instead of a result."""
    if find_elements(field_mark, "w:ffData/w:checkBox"):
        states = find_elements(field_mark, "w:ffData/w:checkBox/w:checked") or find_elements(
            field_mark, "w:ffData/w:checkBox/w:default"
        )
        return "☒" if any(map(is_toggle_on, states)) else "☐"
    entries = dict(enumerate(find_elements(field_mark, "w:ffData/w:ddList/w:listEntry")))
    entry = entries.get(find_integer(field_mark, "w:ffData/w:ddList/w:result", "w:val"))
    return "" if entry is None else find_attribute(entry, ".", "w:val")
