"""Validates what the model writes, and counts the repairs in the request's log record."""

import re
from collections import Counter
from collections.abc import Iterator
from typing import TypeVar, cast

from pydantic import BaseModel, ValidationError
from pydantic_core import from_json

from panelwise.error_responses import describe_validation_errors
from panelwise.errors import BadOutputError
from panelwise.request_log import request_log_fields

# A tab, a line feed and a carriage return are allowed, because code has them.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]")
# Searches JSON text. Only the last alternative is a mistake; the others are matched to skip them.
JSON_ESCAPE_PATTERN = re.compile(
    r"""
    \\\\                                       # an escaped backslash
    | \\n\ *(?:\\t)+                           # indentation
    | (?P<unescaped>\\[bf]|\\[rt](?=[a-z]))    # the start of \beta, \frac, \rho or \times
    """,
    re.VERBOSE,
)
# Only unmistakable commands, because paths, escapes and regular expressions have backslashes too.
LATEX_PATTERN = re.compile(
    r"\\(?:[dt]?frac|sqrt|text|math[a-z]+|vec|begin|bar|binom|boxed)\{"
    r"|\\(?:times|cdot|approx|rightarrow|beta|rho|tau|theta|forall)\b"
)
# A path with a drive letter, a server or a file extension, such as C:\times or Fonts\times.ttf.
WINDOWS_PATH_PATTERN = re.compile(r"(?:\b[A-Za-z]:|\\)(?:\\[\w.-]++)++(?!\{)|\\\w+\.[A-Za-z]+")
# Case-sensitive, because latex is also a material.
LATEX_NAME_PATTERN = re.compile("TeX|MathJax")

OutputT = TypeVar("OutputT", bound=BaseModel)


def parse_output(
    output_type: type[OutputT], json_text: str, *, allow_latex: bool = False
) -> OutputT:
    json_text = escape_backslashes(json_text)
    try:
        output = output_type.model_validate_json(json_text)
    except ValidationError as error:
        raise BadOutputError(describe_validation_errors(error.errors())) from error
    texts = set(list_plain_texts(output.model_dump()))
    for text in texts:
        validate_plain_text(text, allow_latex)
    record_repair("trimmed_text", len(texts - set(list_plain_texts(from_json(json_text)))))
    return output


def escape_backslashes(json_text: str) -> str:
    r"""Adds the backslash without which JSON reads \times as a tab followed by "imes"."""
    return JSON_ESCAPE_PATTERN.sub(
        lambda match: "\\" + match[0] if match["unescaped"] else match[0], json_text
    )


def list_plain_texts(json_value: object) -> Iterator[str]:
    match json_value:
        case str():
            yield json_value
        case list():
            for item in json_value:
                yield from list_plain_texts(item)
        case dict():
            for key, item in json_value.items():
                if key != "latex":
                    yield from list_plain_texts(item)


def contains_latex(text: str) -> bool:
    return bool(LATEX_PATTERN.search(WINDOWS_PATH_PATTERN.sub("", text)))


def is_about_latex(json_value: object) -> bool:
    """Whether a title, or the lesson texts in a request, name or quote LaTeX."""
    texts = list_plain_texts(json_value)
    return any(LATEX_NAME_PATTERN.search(text) or contains_latex(text) for text in texts)


def validate_plain_text(text: str, allow_latex: bool) -> None:
    if text.isspace():
        raise BadOutputError("a generated text is blank")
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise BadOutputError("a generated text contains a control character")
    if not allow_latex and contains_latex(text):
        raise BadOutputError("a generated text contains LaTeX outside a latex field")


def record_repair(repair_name: str, count: int = 1) -> None:
    if count:
        repair_counts = request_log_fields.get({}).setdefault("repair_counts", Counter())
        cast(Counter[str], repair_counts)[repair_name] += count
