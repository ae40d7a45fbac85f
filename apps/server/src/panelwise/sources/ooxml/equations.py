"""Writes an Office Math (OMML) equation as linear Unicode text, such as E=(1/2)mv²."""

import re
import unicodedata
from collections.abc import Callable

from panelwise.sources.material import format_struck_text
from panelwise.sources.ooxml.characters import format_subscript, format_superscript
from panelwise.sources.ooxml.elements import (
    FALSE_VALUES,
    NO_STRIKE,
    Element,
    find_attribute,
    find_elements,
    find_text,
    get_local_name,
    is_toggle_on,
)

# PowerPoint stores variables as mathematical bold or italic letters, Latin and Greek.
STYLED_LETTER_PATTERN = re.compile("[\U0001d400-\U0001d49b\U0001d6a4-\U0001d7d7\u210e]")
# A number or one character, with any superscripts, subscripts and accents.
SIMPLE_OPERAND_PATTERN = re.compile(r"([\d.]+|.?)[²³¹\u2070-\u209c\u0300-\u036f\u20d0-\u20ff]*")
PARENTHESIZED_PATTERN = re.compile(r"\([^()]*\)")
TERM_SEPARATORS = " =≈≠<>≤≥→⇒+-\N{MINUS SIGN}±,;"


def format_equation(element: Element) -> str:
    """Formats an `m:oMath` element, or an argument of one of its structures."""
    children = [child for child in element if not get_local_name(child).endswith("Pr")]
    texts = [FORMATTERS.get(get_local_name(child), format_equation)(child) for child in children]
    equation = ""
    for index, (child, text) in enumerate(zip(children, texts, strict=True)):
        follows_factor = equation[-1:] not in TERM_SEPARATORS
        precedes_factor = "".join(texts[index + 1 :])[:1] not in TERM_SEPARATORS
        if get_local_name(child) == "f" and (follows_factor or precedes_factor):
            equation += _group_operand(text)
        elif get_local_name(child) == "func" and follows_factor:
            equation += f" {text}"
        else:
            equation += text
    return equation


def _format_arguments(element: Element, path: str) -> list[str]:
    return [format_equation(argument).strip() for argument in find_elements(element, path)]


def _format_argument(element: Element, path: str) -> str:
    return "".join(_format_arguments(element, path))


def _get_property(element: Element, name: str, default: str) -> str:
    return find_attribute(element, f"m:{get_local_name(element)}Pr/{name}", "m:val", default)


def _add_parentheses(text: str) -> str:
    return text if PARENTHESIZED_PATTERN.fullmatch(text) else f"({text})"


def _group_operand(text: str) -> str:
    return text if SIMPLE_OPERAND_PATTERN.fullmatch(text) else _add_parentheses(text)


def _format_run(element: Element) -> str:
    text = STYLED_LETTER_PATTERN.sub(
        lambda match: unicodedata.normalize("NFKC", match[0]), find_text(element, "{*}t")
    )
    return format_struck_text(text) if _is_struck_run(element) else text


def _is_struck_run(run: Element) -> bool:
    """A math run has DrawingML properties in a presentation, and Word's in a document."""
    word_toggles = find_elements(run, "w:rPr/w:strike") + find_elements(run, "w:rPr/w:dstrike")
    drawing_strike = find_attribute(run, "a:rPr", "strike", NO_STRIKE)
    return drawing_strike != NO_STRIKE or any(map(is_toggle_on, word_toggles))


def _format_border_box(element: Element) -> str:
    """Formats a boxed term, or a cancelled one, which is stored as a box with a line across it."""
    is_struck = any(
        get_local_name(toggle).startswith("strike") and is_toggle_on(toggle)
        for toggle in find_elements(element, "m:borderBoxPr/*")
    )
    text = _format_argument(element, "m:e")
    return format_struck_text(text) if is_struck else text


def _format_fraction(element: Element) -> str:
    numerator = _group_operand(_format_argument(element, "m:num"))
    denominator = _group_operand(_format_argument(element, "m:den"))
    # A binomial coefficient is stored as a fraction without a bar.
    operator = " atop " if _get_property(element, "m:type", "bar") == "noBar" else "/"
    return f"{numerator}{operator}{denominator}"


def _format_scripts(element: Element) -> str:
    subscript = format_subscript(_format_argument(element, "m:sub"))
    return subscript + format_superscript(_format_argument(element, "m:sup"))


def _format_postscripts(element: Element) -> str:
    # The base is not grouped: authors select "mv" as the base of what is shown as mv².
    base = _format_argument(element, "m:e")
    if find_elements(element, "m:e/m:f") or find_elements(element, "m:e/m:sSup"):
        base = _add_parentheses(base)
    return base + _format_scripts(element)


def _format_prescripts(element: Element) -> str:
    return _format_scripts(element) + _format_argument(element, "m:e")


def _format_radical(element: Element) -> str:
    degree = _format_argument(element, "m:deg")
    radical = f"√{_add_parentheses(_format_argument(element, 'm:e'))}"
    # Without the parentheses, the degree would read as a power of the preceding factor.
    return f"({format_superscript(degree)}{radical})" if degree else radical


def _format_nary_operator(element: Element) -> str:
    operator = _get_property(element, "m:chr", "∫")
    return f"{operator}{_format_scripts(element)} {_format_argument(element, 'm:e')}"


def _format_delimiters(element: Element) -> str:
    opening = _get_property(element, "m:begChr", "(")
    separator = _get_property(element, "m:sepChr", "|")
    closing = _get_property(element, "m:endChr", ")")
    return opening + separator.join(_format_arguments(element, "m:e")) + closing


def _format_matrix(element: Element) -> str:
    rows = (", ".join(_format_arguments(row, "m:e")) for row in find_elements(element, "m:mr"))
    return f"[{'; '.join(rows)}]"


def _format_equation_array(element: Element) -> str:
    # "&" marks an alignment point and is not shown.
    return "; ".join(_format_arguments(element, "m:e")).replace("&", "")


def _format_function(element: Element) -> str:
    return _format_argument(element, "m:fName") + _add_parentheses(_format_argument(element, "m:e"))


def _format_accent(element: Element) -> str:
    accent = _get_property(element, "m:chr", "\N{COMBINING CIRCUMFLEX ACCENT}")
    return _group_operand(_format_argument(element, "m:e")) + accent


def _format_bar(element: Element) -> str:
    is_overline = _get_property(element, "m:pos", "bot") == "top"
    bar = "\N{COMBINING OVERLINE}" if is_overline else "\N{COMBINING LOW LINE}"
    return _group_operand(_format_argument(element, "m:e")) + bar


def _format_lower_limit(element: Element) -> str:
    return f"{_format_argument(element, 'm:e')}_({_format_argument(element, 'm:lim')})"


def _format_upper_limit(element: Element) -> str:
    return f"{_format_argument(element, 'm:e')}^({_format_argument(element, 'm:lim')})"


def _format_group_character(element: Element) -> str:
    """Formats a term with a horizontal brace, or a reaction arrow with its condition."""
    character = _get_property(element, "m:chr", "⏟")
    group = _add_parentheses(_format_argument(element, "m:e"))
    return group if character in "⏞⏟" else f" {character}{group} "


def _format_phantom(element: Element) -> str:
    is_hidden = _get_property(element, "m:show", "on") in FALSE_VALUES
    return "" if is_hidden else _format_argument(element, "m:e")


FORMATTERS: dict[str, Callable[[Element], str]] = {
    "acc": _format_accent,
    "bar": _format_bar,
    "borderBox": _format_border_box,
    "d": _format_delimiters,
    "eqArr": _format_equation_array,
    "f": _format_fraction,
    "func": _format_function,
    "groupChr": _format_group_character,
    "limLow": _format_lower_limit,
    "limUpp": _format_upper_limit,
    "m": _format_matrix,
    "nary": _format_nary_operator,
    "phant": _format_phantom,
    "r": _format_run,
    "rad": _format_radical,
    "sPre": _format_prescripts,
    "sSub": _format_postscripts,
    "sSubSup": _format_postscripts,
    "sSup": _format_postscripts,
}
