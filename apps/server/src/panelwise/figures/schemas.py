from typing import Annotated, Literal

from pydantic import Field, FiniteFloat

from panelwise.schemas import ApiModel, Label, Paragraph, Phrase, Sentence

MAX_EQUATION_LINE_COUNT = 6
MAX_SYMBOL_COUNT = 6
MAX_TYPESET_POINTS = 4_000
MAX_PATH_DATA_LENGTH = 100_000


class Typeset(ApiModel):
    """An equation as one filled SVG path, in points at font size 22, with its origin top left."""

    width: float = Field(gt=0, le=MAX_TYPESET_POINTS)
    height: float = Field(gt=0, le=MAX_TYPESET_POINTS)
    path_data: str = Field(max_length=MAX_PATH_DATA_LENGTH)


class EquationText(ApiModel):
    latex: Paragraph
    plain_text: Sentence
    note: Phrase


class EquationLine(EquationText):
    typeset: Typeset | None = Field(description="Null if `latex` cannot be typeset.")


class EquationSymbol(ApiModel):
    symbol: Label
    meaning: Phrase


class ProcessStep(ApiModel):
    label: Label
    detail: Phrase


class TimelineEvent(ApiModel):
    date: Label
    label: Label


class ComparisonRow(ApiModel):
    label: Label
    cells: list[Phrase] = Field(min_length=2, max_length=3)


class ChartPoint(ApiModel):
    x: FiniteFloat
    y: FiniteFloat


class ChartMarker(ChartPoint):
    label: Label


class ChartSeries(ApiModel):
    name: Label
    is_curved: bool
    points: list[ChartPoint] = Field(min_length=2, max_length=12)


class ChartBar(ApiModel):
    label: Label
    value: FiniteFloat


class BaseFigure(ApiModel):
    # Declared here so that it is the first field that the model writes.
    kind: str
    title: Label
    guide_comment: Phrase
    narration: Paragraph


class EquationsFigure(BaseFigure):
    kind: Literal["equations"]
    lines: list[EquationLine] = Field(min_length=1, max_length=MAX_EQUATION_LINE_COUNT)
    symbols: list[EquationSymbol] = Field(max_length=MAX_SYMBOL_COUNT)


class ProcessFigure(BaseFigure):
    kind: Literal["process"]
    steps: list[ProcessStep] = Field(min_length=3, max_length=6)
    is_cycle: bool


class TimelineFigure(BaseFigure):
    kind: Literal["timeline"]
    events: list[TimelineEvent] = Field(min_length=3, max_length=7)


class ComparisonFigure(BaseFigure):
    kind: Literal["comparison"]
    columns: list[Label] = Field(min_length=2, max_length=3)
    rows: list[ComparisonRow] = Field(min_length=2, max_length=5)


class LineChartFigure(BaseFigure):
    kind: Literal["line_chart"]
    x_label: Label
    y_label: Label
    series: list[ChartSeries] = Field(min_length=1, max_length=3)
    markers: list[ChartMarker] = Field(max_length=3)


class BarChartFigure(BaseFigure):
    kind: Literal["bar_chart"]
    unit: Label
    bars: list[ChartBar] = Field(min_length=2, max_length=7)


PlainTextFigure = (
    ProcessFigure | TimelineFigure | ComparisonFigure | LineChartFigure | BarChartFigure
)
Figure = Annotated[EquationsFigure | PlainTextFigure, Field(discriminator="kind")]
