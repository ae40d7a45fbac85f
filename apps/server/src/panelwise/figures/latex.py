"""Typesets LaTeX. It runs in a worker process, because layout time is exponential in nesting."""

import json
import re
from collections.abc import Iterator
from functools import lru_cache
from itertools import pairwise
from xml.etree import ElementTree

from ziamath.config import config
from ziamath.drawable import Drawable, Glyph
from ziamath.tex import tex2mml
from ziamath.zmath import Math

from panelwise.figures.path_data import convert_to_path_data
from panelwise.figures.schemas import Typeset

FONT_SIZE = 22
MARGIN = 1
MISSING_GLYPH_INDEX = 0
SIGNS = frozenset("+\N{MINUS SIGN}±∓")
POSTFIX_OPERATORS = frozenset(")]}|‖⟩⌋⌉!%°∞…⋯")
DELIMITED_MATH_PATTERN = re.compile(r"^(?:\$+|\\[(\[])(.+?)(?:\$+|\\[)\]])$")
# LaTeX would drop the rest of the line as a comment.
UNESCAPED_PERCENT_PATTERN = re.compile(r"(?<!\\)%")

# Draws each glyph as a path instead of a reference to a symbol.
config.svg2 = False
config.precision = 2


def typeset_latex_lines(lines_json: bytes) -> list[Typeset | None]:
    return [typeset_latex(latex) for latex in json.loads(lines_json)]


# The lessons of one class repeat the same formulas.
@lru_cache(maxsize=128)
def typeset_latex(latex: str) -> Typeset | None:
    """Returns None if `latex` is malformed or has an unknown command or glyph."""
    # In JSON, an unescaped \neq is a line feed followed by "eq".
    if not latex.isprintable():
        return None
    try:
        equation = Math(convert_to_mathml(normalize_latex(latex)), size=FONT_SIZE)
        glyphs = list(list_glyphs(equation.node))
        return draw_equation(equation) if glyphs and all(map(is_known_glyph, glyphs)) else None
    # ziamath and latex2mathml have no base class for their errors.
    except Exception:
        return None


def normalize_latex(latex: str) -> str:
    return UNESCAPED_PERCENT_PATTERN.sub(r"\\%", DELIMITED_MATH_PATTERN.sub(r"\1", latex.strip()))


def convert_to_mathml(latex: str) -> str:
    """Marks each sign as a prefix. ziamath would space the minus of "(-15)" as a subtraction."""
    root = ElementTree.fromstring(tex2mml(latex))
    if root.findall(".//*[@mathbackground]"):
        raise ValueError("a background would cover the equation, which has one color")
    for row in root.iterfind(".//{*}mrow"):
        elements = [child for child in row if not child.tag.endswith("}mspace")]
        for previous, element in pairwise(elements):
            follows_operator = (
                previous.tag.endswith("}mo") and previous.text not in POSTFIX_OPERATORS
            )
            if element.text in SIGNS and follows_operator:
                element.set("form", "prefix")
    return ElementTree.tostring(root, encoding="unicode")


def list_glyphs(node: Drawable) -> Iterator[Glyph]:
    if isinstance(node, Glyph):
        yield node
    for child in node.nodes:
        yield from list_glyphs(child)


def is_known_glyph(glyph: Glyph) -> bool:
    # ziamath prints an unknown command as text, with its backslash.
    return glyph.char != "\\" and glyph.glyph.index != MISSING_GLYPH_INDEX


def draw_equation(equation: Math) -> Typeset:
    width, height = equation.getsize()
    group = equation.drawon(
        ElementTree.Element("svg"), x=MARGIN - equation.node.bbox.xmin, y=MARGIN, valign="top"
    )
    return Typeset(
        width=round(width + 2 * MARGIN, 2),
        height=round(height + 2 * MARGIN, 2),
        path_data=convert_to_path_data(group),
    )
