import re

import pytest

from panelwise.figures.latex import typeset_latex

EQUATIONS = [
    r"x = \frac{-b \pm \sqrt{b^{2} - 4ac}}{2a}",
    r"6\,\mathrm{CO_2} \overset{\text{light}}{\longrightarrow} \mathrm{C_6H_{12}O_6}",
    r"\int_0^\infty e^{-x^2}\,dx = \lim_{n\to\infty}\sum_{i=1}^n a_i",
    r"\begin{pmatrix}1&2\\3&4\\5&6\\7&8\\9&0\\1&2\end{pmatrix}\vec{v}",
    r"\underbrace{a + b + c + d}_{n}",
    r"\boxed{5\,\cancel{\mathrm{km}}}",
]


@pytest.mark.parametrize("latex", EQUATIONS)
def test_the_path_has_only_absolute_commands_and_plain_numbers(latex):
    assert re.fullmatch(r"M[MLQCZ\d .-]+Z", typeset_latex(latex).path_data)


@pytest.mark.parametrize("latex", EQUATIONS)
def test_the_path_stays_inside_its_size(latex):
    typeset = typeset_latex(latex)

    numbers = [float(number) for number in re.findall(r"-?[\d.]+", typeset.path_data)]
    assert min(numbers) > -0.5
    assert max(numbers[::2]) < typeset.width + 0.5
    assert max(numbers[1::2]) < typeset.height + 0.5


@pytest.mark.parametrize(
    ("latex", "equivalent_latex"),
    [
        ("(-15)", "({-15})"),
        ("x = -5", "x = {-5}"),
        ("(a) - 5", "{(a)} - 5"),
        ("$x = 1$", "x = 1"),
        (r"\[x = 1\]", "x = 1"),
        ("50% + x", r"50\% + x"),
    ],
)
def test_equivalent_latex_has_the_same_width(latex, equivalent_latex):
    assert typeset_latex(latex).width == typeset_latex(equivalent_latex).width


@pytest.mark.parametrize(
    "latex",
    [
        pytest.param(r"\ce{H2O}", id="unknown command"),
        pytest.param(r"v = \text{速さ}", id="Japanese glyph"),
        pytest.param(r"v = \text{سرعة}", id="Arabic glyph"),
        pytest.param(r"\frac{1}{", id="unclosed group"),
        pytest.param("2 \neq 3", id="command without its escape"),
        pytest.param(r"\quad", id="no glyph"),
        pytest.param(r"\colorbox{yellow}{y}", id="background"),
        pytest.param(r"\hspace{9999em}x", id="excessive width"),
    ],
)
def test_latex_that_would_render_wrongly_is_not_typeset(latex):
    assert typeset_latex(latex) is None
