"""Reads a DrawingML text body, the text container of shapes, table cells, charts and SmartArt."""

from collections.abc import Iterator
from itertools import groupby

from panelwise.sources.ooxml.characters import (
    RunFormat,
    decode_symbol_fonts,
)
from panelwise.sources.ooxml.elements import (
    NO_STRIKE,
    Element,
    find_attribute,
    find_elements,
    find_integer,
    find_percentage,
    find_text,
    get_local_name,
)
from panelwise.sources.ooxml.equations import format_equation
from panelwise.sources.ooxml.numbering import ListNumbering

LEVEL_INDENT = "  "
MAX_LIST_LEVEL = 8
# Presentations converted from PDF shift ordinary text by a few percent.
MIN_SCRIPT_OFFSET_PERCENT = 5


def read_text_body(body: Element) -> str:
    """Returns a line per paragraph or line break, indented by list level."""
    return "\n".join(_iterate_lines(body))


def read_single_line(element: Element, body_path: str) -> str:
    """Joins the lines of the text bodies at `body_path` into one."""
    bodies = find_elements(element, body_path)
    return " / ".join(line.strip() for body in bodies for line in _iterate_lines(body))


def _iterate_lines(body: Element) -> Iterator[str]:
    numbering = ListNumbering()
    for paragraph in find_elements(body, "a:p"):
        text = _read_paragraph(paragraph).strip()
        if not text or text == find_text(paragraph, "a:fld[@type='slidenum']/a:t"):
            continue
        level = _get_level(paragraph)
        for line in (numbering.create_marker(paragraph, level) + text).splitlines():
            if line.strip():
                yield LEVEL_INDENT * level + line.strip()


def _get_level(paragraph: Element) -> int:
    return max(0, min(find_integer(paragraph, "a:pPr", "lvl"), MAX_LIST_LEVEL))


def _read_paragraph(paragraph: Element) -> str:
    runs = [run for run in paragraph if not get_local_name(run).endswith("Pr")]
    list_style_path = f"../a:lstStyle/a:lvl{_get_level(paragraph) + 1}pPr/a:defRPr"
    list_strike = find_attribute(paragraph, list_style_path, "strike", NO_STRIKE)
    default_strike = find_attribute(paragraph, "a:pPr/a:defRPr", "strike", list_strike)
    # Editors split a word or an exponent into runs at any character.
    groups = groupby(runs, lambda run: _read_format(run, default_strike))
    return "".join(
        run_format.format_text("".join(map(_read_run, adjacent_runs)))
        for run_format, adjacent_runs in groups
    )


def _read_format(run: Element, default_strike: str) -> RunFormat:
    offset_percent = find_percentage(run, "a:rPr", "baseline")
    return RunFormat(
        is_superscript=offset_percent >= MIN_SCRIPT_OFFSET_PERCENT,
        is_subscript=offset_percent <= -MIN_SCRIPT_OFFSET_PERCENT,
        is_struck=find_attribute(run, "a:rPr", "strike", default_strike) != NO_STRIKE,
    )


def _read_run(run: Element) -> str:
    match get_local_name(run):
        case "r" | "fld":
            return decode_symbol_fonts(
                find_text(run, "a:t"),
                latin_typeface=find_attribute(run, "a:rPr/a:latin", "typeface"),
                symbol_typeface=find_attribute(run, "a:rPr/a:sym", "typeface"),
            )
        case "br":
            return "\n"
        case _:
            return "\n".join(map(format_equation, run.iter("{*}oMath")))
