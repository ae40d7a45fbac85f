"""Shortens text that is over a length limit."""

import re

ELLIPSIS = "…"
SENTENCE_END_PATTERN = re.compile(
    r"[.!?\N{ARABIC QUESTION MARK}\N{DEVANAGARI DANDA}][\"”»)]?(?=\s)"
    r"|[。\N{FULLWIDTH EXCLAMATION MARK}\N{FULLWIDTH QUESTION MARK}][」』]?"
)
WORD_END_PATTERN = re.compile(r"[^\s,;:](?=[,;:]?\s)")


def trim_text(text: str, max_length: int) -> str:
    """Cuts after a sentence, or else after a word, if that keeps at least half of `max_length`."""
    if len(text) <= max_length:
        return text
    if sentence_end := find_last_boundary(SENTENCE_END_PATTERN, text, max_length):
        return text[:sentence_end]
    max_end = max_length - len(ELLIPSIS)
    return text[: find_last_boundary(WORD_END_PATTERN, text, max_end) or max_end] + ELLIPSIS


def find_last_boundary(pattern: re.Pattern[str], text: str, max_index: int) -> int | None:
    # A pattern looks ahead by up to 2 characters.
    matches = pattern.finditer(text, max_index // 2, max_index + 2)
    return max((match.end() for match in matches if match.end() <= max_index), default=None)
