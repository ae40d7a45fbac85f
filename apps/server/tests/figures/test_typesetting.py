from panelwise.figures.schemas import EquationText
from panelwise.figures.service import typeset_lines


def create_lines(*latex_lines):
    return [EquationText(latex=latex, plain_text="x", note="Solve.") for latex in latex_lines]


async def test_an_invalid_line_leaves_the_other_lines_typeset():
    lines = await typeset_lines(create_lines("x^2", r"\ce{H2O}"))

    assert [line.typeset is not None for line in lines] == [True, False]


async def test_a_line_over_the_cpu_limit_is_not_typeset(monkeypatch):
    monkeypatch.setattr("panelwise.figures.service.MAX_TYPESETTING_CPU_SECONDS", 0.2)

    [line] = await typeset_lines(create_lines(r"\sqrt{1+" * 24 + "x" + "}" * 24))

    assert line.typeset is None
