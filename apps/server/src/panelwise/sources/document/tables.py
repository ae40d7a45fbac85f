"""Writes a document's table as one line per row."""

from collections.abc import Callable

from panelwise.sources.ooxml.elements import (
    Element,
    find_attribute,
    find_elements,
    find_integer,
    iterate_outermost,
)

# Word's own limit.
MAX_COLUMN_COUNT = 63


def read_table(table: Element, read_cell: Callable[[Element], str]) -> str:
    lines = []
    cells_above: dict[int, str] = {}
    for row in iterate_outermost(table, ("tr",)):
        cells = [""] * _get_column_count(row, "w:trPr/w:gridBefore")
        for cell in iterate_outermost(row, ("tc",)):
            # A cell that spans rows is repeated, so that each row is complete on its own.
            text = cells_above.get(len(cells), "") if _continues_above(cell) else read_cell(cell)
            cells += [text] + [""] * (_get_column_count(cell, "w:tcPr/w:gridSpan") - 1)
        if any(cells):
            lines.append(" | ".join(cells).strip())
        cells_above = dict(enumerate(cells))
    return "\n".join(lines)


def _get_column_count(element: Element, path: str) -> int:
    return min(find_integer(element, path, "w:val"), MAX_COLUMN_COUNT)


def _continues_above(cell: Element) -> bool:
    merges = find_elements(cell, "w:tcPr/w:vMerge")
    return any(find_attribute(merge, ".", "w:val") != "restart" for merge in merges)
