import asyncio
import json

from panelwise.errors import PanelwiseError
from panelwise.figures.latex import typeset_latex_lines
from panelwise.figures.output import GeneratedEquationsFigure, GeneratedFigure
from panelwise.figures.schemas import (
    ComparisonFigure,
    EquationLine,
    EquationsFigure,
    EquationText,
    Figure,
)
from panelwise.model_output import record_repair
from panelwise.sources.parser_pool import ParserPool

MAX_TYPESETTING_CPU_SECONDS = 5
TYPESETTING_QUEUE_TIMEOUT_SECONDS = 30

_typesetting_pool = ParserPool(process_count=1)


async def complete_figure(figure: GeneratedFigure) -> Figure | None:
    """Typesets equations. Returns None for a figure whose parts do not agree."""
    match figure:
        case GeneratedEquationsFigure():
            return EquationsFigure(**dict(figure) | {"lines": await typeset_lines(figure.lines)})
        case ComparisonFigure() if {len(row.cells) for row in figure.rows} != {len(figure.columns)}:
            record_repair("dropped_figure")
            return None
    return figure


async def typeset_lines(lines: list[EquationText]) -> list[EquationLine]:
    lines_json = json.dumps([line.latex for line in lines]).encode()
    try:
        async with asyncio.timeout(TYPESETTING_QUEUE_TIMEOUT_SECONDS):
            typesets = await _typesetting_pool.run_parser(
                typeset_latex_lines, lines_json, MAX_TYPESETTING_CPU_SECONDS
            )
    except (PanelwiseError, TimeoutError):
        typesets = [None] * len(lines)
    record_repair("plain_text_equation", typesets.count(None))
    return [
        EquationLine(**dict(line), typeset=typeset)
        for line, typeset in zip(lines, typesets, strict=True)
    ]
