"""Figures as the model writes them."""

from typing import Literal

from pydantic import Field

from panelwise.figures.schemas import (
    MAX_EQUATION_LINE_COUNT,
    MAX_SYMBOL_COUNT,
    BaseFigure,
    EquationSymbol,
    EquationText,
    PlainTextFigure,
)


class GeneratedEquationsFigure(BaseFigure):
    kind: Literal["equations"]
    lines: list[EquationText] = Field(min_length=1, max_length=MAX_EQUATION_LINE_COUNT)
    symbols: list[EquationSymbol] = Field(max_length=MAX_SYMBOL_COUNT)


# A discriminator would produce `oneOf`, which structured output rejects.
GeneratedFigure = GeneratedEquationsFigure | PlainTextFigure
