"""Finds the other wordings that need no model: English number words, plurals and letter case."""

import re
from collections.abc import Iterator
from difflib import SequenceMatcher

from panelwise.corrections.prompt import MAX_REPLACEMENT_COUNT, Replacement
from panelwise.corrections.schemas import CorrectionsRequest, TextEdit
from panelwise.schemas import MAX_TEXT_LENGTH

SMALL_NUMBER_WORDS = (
    *("zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"),
    *("eleven", "twelve", "thirteen", "fourteen", "fifteen", "sixteen", "seventeen", "eighteen"),
    "nineteen",
)
TENS_WORDS = ("twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety")
SPELLABLE_NUMBER_PATTERN = re.compile(r"[1-9][0-9]{1,2}")
# A shorter word is too likely to be a common one.
MIN_WORD_LENGTH = 7


def find_replacements(request: CorrectionsRequest) -> list[Replacement]:
    wordings = dict(wording for edit in request.edits for wording in list_wordings(edit))
    if not wordings:
        return []
    pattern = re.compile(rf"(?<![\w-])({'|'.join(map(re.escape, wordings))})(?![\w-])")
    replacements = []
    for index, item in enumerate(request.texts):
        new_text = pattern.sub(lambda match: wordings[match[0]], item.text)
        if new_text != item.text and len(new_text) <= MAX_TEXT_LENGTH:
            replacements.append(
                Replacement(text_index=index, old_passage=item.text, new_passage=new_text)
            )
    return replacements[:MAX_REPLACEMENT_COUNT]


def list_wordings(edit: TextEdit) -> Iterator[tuple[str, str]]:
    """Yields other forms of each replaced word, with the same form of its replacement."""
    for old_word, new_word in list_replaced_words(edit):
        if all(map(SPELLABLE_NUMBER_PATTERN.fullmatch, (old_word, new_word))):
            yield spell_number(int(old_word)), spell_number(int(new_word))
        elif len(old_word) >= MIN_WORD_LENGTH:
            for convert_case in (str.lower, str.capitalize, str.upper):
                for suffix in ("", "s"):
                    yield convert_case(old_word + suffix), convert_case(new_word + suffix)


def list_replaced_words(edit: TextEdit) -> Iterator[tuple[str, str]]:
    old_words, new_words = (re.findall(r"\w+", text) for text in (edit.old_text, edit.new_text))
    opcodes = SequenceMatcher(a=old_words, b=new_words).get_opcodes()
    for tag, old_start, old_end, new_start, new_end in opcodes:
        if tag == "replace" and old_end - old_start == new_end - new_start == 1:
            yield old_words[old_start], new_words[new_start]


def spell_number(number: int) -> str:
    """`number` is below 1,000."""
    if number < len(SMALL_NUMBER_WORDS):
        return SMALL_NUMBER_WORDS[number]
    hundreds, remainder = divmod(number, 100)
    if hundreds:
        suffix = f" {spell_number(remainder)}" if remainder else ""
        return f"{SMALL_NUMBER_WORDS[hundreds]} hundred{suffix}"
    tens, ones = divmod(number, 10)
    return TENS_WORDS[tens - 2] + (f"-{SMALL_NUMBER_WORDS[ones]}" if ones else "")
