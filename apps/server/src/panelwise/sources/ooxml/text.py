"""Reads a DrawingML text body, the text container of shapes, table cells, charts and SmartArt."""

from collections.abc import Callable, Iterator
from itertools import groupby

from panelwise.sources.ooxml.characters import (
    decode_symbol_fonts,
    format_subscript,
    format_superscript,
)
from panelwise.sources.ooxml.elements import (
    Element,
    find_attribute,
    find_elements,
    find_integer,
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
        level = min(find_integer(paragraph, "a:pPr", "lvl"), MAX_LIST_LEVEL)
        for line in (numbering.create_marker(paragraph, level) + text).splitlines():
            if line.strip():
                yield LEVEL_INDENT * level + line.strip()


def _read_paragraph(paragraph: Element) -> str:
    runs = [run for run in paragraph if not get_local_name(run).endswith("Pr")]
    # Editors split a word or an exponent into runs at any character.
    return "".join(
        format_script("".join(map(_read_run, adjacent_runs)))
        for format_script, adjacent_runs in groupby(runs, _select_script_formatter)
    )


def _select_script_formatter(run: Element) -> Callable[[str], str]:
    offset_percent = _parse_percentage(find_attribute(run, "a:rPr", "baseline", "0"))
    if offset_percent >= MIN_SCRIPT_OFFSET_PERCENT:
        return format_superscript
    if offset_percent <= -MIN_SCRIPT_OFFSET_PERCENT:
        return format_subscript
    return str


def _parse_percentage(value: str) -> float:
    """Strict OOXML writes "30%" where Transitional writes "30000"."""
    try:
        return float(value[:-1]) if value.endswith("%") else float(value) / 1000
    except ValueError:
        return 0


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
