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

# Tab and carriage return are included: an unescaped LaTeX \times or \rho parses as one of them.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x09\x0b-\x1f\x7f-\x9f]")
# Indentation, the tabs before a comment, and a Windows line ending.
CODE_WHITESPACE_PATTERN = re.compile(r"(?<=\n) *\t+|\t+(?=#|//)|\r(?=\n)")
# Only unmistakable commands, because paths, escapes and regular expressions have backslashes too.
LATEX_PATTERN = re.compile(
    r"\\(?:(?:[dt]?frac|sqrt|text|math[a-z]+|vec|begin)\{|(?:times|cdot|approx|rightarrow)\b)"
)
# A path with a drive letter or a file extension, such as C:\times or Fonts\times.ttf.
WINDOWS_PATH_PATTERN = re.compile(r"\b[A-Za-z]:(?:\\[\w.-]++)++(?!\{)|\\\w+\.[A-Za-z]+")

OutputT = TypeVar("OutputT", bound=BaseModel)


def parse_output(output_type: type[OutputT], json_text: str) -> OutputT:
    try:
        output = output_type.model_validate_json(json_text)
    except ValidationError as error:
        raise BadOutputError(describe_validation_errors(error.errors())) from error

    texts = set(list_plain_texts(output.model_dump()))
    for text in texts:
        validate_plain_text(text)
    record_repair("trimmed_text", len(texts - set(list_plain_texts(from_json(json_text)))))
    return output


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


def validate_plain_text(text: str) -> None:
    if text.isspace():
        raise BadOutputError("a generated text is blank")
    if CONTROL_CHARACTER_PATTERN.search(CODE_WHITESPACE_PATTERN.sub("", text)):
        raise BadOutputError("a generated text contains a control character")
    if LATEX_PATTERN.search(WINDOWS_PATH_PATTERN.sub("", text)):
        raise BadOutputError("a generated text contains LaTeX outside a latex field")


def record_repair(repair_name: str, count: int = 1) -> None:
    if count:
        repair_counts = request_log_fields.get({}).setdefault("repair_counts", Counter())
        cast(Counter[str], repair_counts)[repair_name] += count
