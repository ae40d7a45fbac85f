"""Splits text in any script into sentences that are valid as generated text."""

import re
import textwrap

from panelwise.model_output import CONTROL_CHARACTER_PATTERN, LATEX_PATTERN
from panelwise.schemas import MAX_CAPTION_LENGTH

MARKDOWN_PREFIX_PATTERN = re.compile(r"^\s*(?:#{1,6}|[-*+•>]|\d{1,2}[.)])\s+")
MARKDOWN_EMPHASIS_PATTERN = re.compile(r"(?<!\w)(\*{1,2}|`)(?=\S)([^*`]+)\1(?!\w)")
SENTENCE_BOUNDARY_PATTERN = re.compile(
    r"""
    (?<=[.!?\N{ARABIC QUESTION MARK}\N{DEVANAGARI DANDA}])
    (?<!\.[A-Za-z]\.)(?<!\b(?:Dr|Mr|Ms|St|vs)\.)\s+
    | (?<=[。\N{FULLWIDTH EXCLAMATION MARK}\N{FULLWIDTH QUESTION MARK}])(?![」』”])
    """,
    re.VERBOSE,
)


def split_sentences(text: str) -> list[str]:
    """A line break also ends a sentence. One longer than a caption is split into several."""
    return [
        fragment
        for line in text.splitlines()
        for sentence in SENTENCE_BOUNDARY_PATTERN.split(strip_formatting(line))
        for fragment in textwrap.wrap(sentence.strip(), MAX_CAPTION_LENGTH)
        if any(character.isalnum() for character in fragment)
    ]


def strip_formatting(line: str) -> str:
    line = CONTROL_CHARACTER_PATTERN.sub(" ", line)
    line = MARKDOWN_PREFIX_PATTERN.sub("", line)
    line = MARKDOWN_EMPHASIS_PATTERN.sub(r"\2", line)
    if LATEX_PATTERN.search(line):
        line = line.replace("\\", " ")
    return " ".join(line.split())
