"""Writes a table as one line per row."""

from panelwise.sources.ooxml.elements import TRUE_VALUES, Element, find_elements
from panelwise.sources.ooxml.text import read_single_line


def read_table(table: Element) -> str:
    lines = []
    cells_above: dict[int, str] = {}
    for row in find_elements(table, "a:tr"):
        cells = [
            _read_cell(cell, text_above=cells_above.get(column_index, ""))
            for column_index, cell in enumerate(find_elements(row, "a:tc"))
        ]
        if any(cells):
            lines.append(" | ".join(cells).strip())
        cells_above = dict(enumerate(cells))
    return "\n".join(lines)


def _read_cell(cell: Element, text_above: str) -> str:
    # A cell that spans rows is repeated, so that each row is complete on its own.
    if cell.get("vMerge") in TRUE_VALUES:
        return text_above
    if cell.get("hMerge") in TRUE_VALUES:
        return ""
    return read_single_line(cell, "a:txBody")
