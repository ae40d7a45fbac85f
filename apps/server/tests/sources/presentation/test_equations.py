# ruff: noqa: RUF001

import pytest

from tests.sources.presentations import create_run, create_shape


def create_text(text):
    return f"<m:r><a:rPr/><m:t>{text}</m:t></m:r>"


def create_arguments(name, *contents):
    """Each of `contents` is OMML or plain text."""
    return "".join(
        f"<m:{name}>{content if content.startswith('<') else create_text(content)}</m:{name}>"
        for content in contents
    )


def create_structure(name, properties=None, **arguments):
    values = "".join(f'<m:{key} m:val="{value}"/>' for key, value in (properties or {}).items())
    children = "".join(create_arguments(*argument) for argument in arguments.items())
    return f"<m:{name}><m:{name}Pr>{values}</m:{name}Pr>{children}</m:{name}>"


HALF = create_structure("f", num="1", den="2")
MATRIX_ROWS = create_arguments(
    "mr", create_arguments("e", "1", "2"), create_arguments("e", "3", "4")
)
EQUATIONS = {
    "fraction": (HALF, "1/2"),
    "fraction of sums": (create_structure("f", num="a+b", den="2c"), "(a+b)/(2c)"),
    "fraction before a factor": (HALF + create_text("m"), "(1/2)m"),
    "fraction after a number": (create_text("3") + HALF, "3(1/2)"),
    "nested fraction": (create_structure("f", num=HALF, den="3"), "(1/2)/3"),
    "fraction without a bar": (
        create_structure("f", {"type": "noBar"}, num="n", den="k"),
        "n atop k",
    ),
    "power": (create_structure("sSup", e="v", sup="2"), "v²"),
    "power of a fraction": (create_structure("sSup", e=HALF, sup="2"), "(1/2)²"),
    "fractional power": (create_structure("sSup", e="x", sup=HALF), "x^(1/2)"),
    "subscript": (create_structure("sSub", e="k", sub="B"), "k_(B)"),
    "both scripts": (create_structure("sSubSup", e="x", sub="1", sup="2"), "x₁²"),
    "prescripts": (create_structure("sPre", sub="6", sup="14", e="C"), "₆¹⁴C"),
    "square root": (create_structure("rad", deg="", e="2gh"), "√(2gh)"),
    "cube root": (create_structure("rad", deg="3", e="x"), "(³√(x))"),
    "sum": (create_structure("nary", {"chr": "∑"}, sub="i=1", sup="n", e="i"), "∑ᵢ₌₁ⁿ i"),
    "integral": (create_structure("nary", sub="0", sup="∞", e="x dx"), "∫₀^(∞) x dx"),
    "parentheses": (create_structure("d", e="a+b"), "(a+b)"),
    "one delimiter": (create_structure("d", {"begChr": "{", "endChr": ""}, e="x"), "{x"),
    "separator": (f"<m:d>{create_arguments('e', 'A', 'B')}</m:d>", "(A|B)"),
    "matrix": (f"<m:m>{MATRIX_ROWS}</m:m>", "[1, 2; 3, 4]"),
    "equation array": (
        f"<m:eqArr>{create_arguments('e', 'x&amp;=1', 'y=2')}</m:eqArr>",
        "x=1; y=2",
    ),
    "function": (create_text("d") + create_structure("func", fName="sin", e="θ"), "d sin(θ)"),
    "accent": (create_structure("acc", {"chr": "\u20d7"}, e="F"), "F\u20d7"),
    "overline": (create_structure("bar", {"pos": "top"}, e="AB"), "(AB)\u0305"),
    "lower limit": (create_structure("limLow", e="lim", lim="x→0"), "lim_(x→0)"),
    "upper limit": (create_structure("limUpp", e="=", lim="def"), "=^(def)"),
    "reaction arrow": (create_structure("groupChr", {"chr": "→"}, e="heat"), "→(heat)"),
    "hidden phantom": (create_text("x") + create_structure("phant", {"show": "off"}, e="y"), "x"),
    "border": (create_structure("borderBox", e="x=1"), "x=1"),
    "italic letters": (create_text("𝐸=ℎ𝜈"), "E=hν"),
    "number set": (create_text("𝑥∈ℝ"), "x∈ℝ"),
}


@pytest.mark.parametrize(("equation", "expected"), EQUATIONS.values(), ids=EQUATIONS)
def test_writes_an_equation_as_linear_text(presentation, equation, expected):
    presentation.add_slide(create_shape(f"<a:p><a14:m><m:oMath>{equation}</m:oMath></a14:m></a:p>"))

    assert presentation.read_lines() == [expected]


def test_keeps_an_equation_inside_its_sentence(presentation):
    equation = f"<a14:m><m:oMath>{HALF}</m:oMath></a14:m>"
    presentation.add_slide(
        create_shape(f"<a:p>{create_run('Add ')}{equation}{create_run(' cup')}</a:p>")
    )

    assert presentation.read_lines() == ["Add 1/2 cup"]


def test_writes_each_display_equation_on_its_own_line(presentation):
    equations = f"<m:oMathPara>{create_arguments('oMath', 'x=1', '2y=4')}</m:oMathPara>"
    presentation.add_slide(create_shape(f"<a:p><a14:m>{equations}</a14:m></a:p>"))

    assert presentation.read_lines() == ["x=1", "2y=4"]
