"""Derives key terms and a question from a source's own sentences. It states no other fact."""

import re

from panelwise.lessons.schemas import CHOICE_COUNT, MAX_KEY_TERM_COUNT, Choice, KeyTerm, Question
from panelwise.schemas import MAX_LABEL_LENGTH
from panelwise_dev.cloze_cards import BLANK, TERM_PATTERN

MAX_QUOTE_LENGTH = 160
# A heading or a table cell leaves too little context around a blank.
MIN_QUOTE_TERM_COUNT = 3
DEFINITION_PATTERNS = (
    # "Osmosis is the movement of water".
    re.compile(r"^(?:(?:The|An?) )?(?P<term>[\w-]{4,}(?: [\w-]{3,})?) (?:is|are) (?:the|an?) "),
    # "…through pores called stomata."
    re.compile(r"\b(?:called|known as) (?:(?:the|an?) )?(?P<term>[\w-]+(?: [\w-]+)?)(?:[.,;]|$)"),
)
PRONOUNS = {"this", "that", "these", "those", "they", "there", "here", "what", "which", "each"}


def find_key_terms(sentences: list[str]) -> list[KeyTerm]:
    """Recognizes only English definitions. A term's definition is its whole sentence."""
    key_terms: dict[str, KeyTerm] = {}
    for sentence in sentences:
        for match in filter(None, (pattern.search(sentence) for pattern in DEFINITION_PATTERNS)):
            term = match["term"]
            if len(term) <= MAX_LABEL_LENGTH and term.split()[0].casefold() not in PRONOUNS:
                key_terms.setdefault(term.casefold(), KeyTerm(term=term, definition=sentence))
    return list(key_terms.values())[:MAX_KEY_TERM_COUNT]


def build_question(sentences: list[str], other_sentences: list[str]) -> Question | None:
    """Blanks the longest term of the longest sentence. Wrong choices come from other sentences."""
    quotes = list_quotes(sentences)
    if not quotes:
        return None
    answer, sentence = quotes[0]
    choices = {answer.casefold(): Choice(text=answer, feedback=f"Your notes say: “{sentence}”")}
    for term, other_sentence in quotes + list_quotes(other_sentences):
        if term.casefold() not in sentence.casefold():
            feedback = f"That is from another line: “{other_sentence}”"
            choices.setdefault(term.casefold(), Choice(text=term, feedback=feedback))
        if len(choices) == CHOICE_COUNT:
            return Question(
                text=f"Complete your notes: “{sentence.replace(answer, BLANK)}”",
                choices=list(choices.values()),
                correct_choice_index=0,
            )
    return None


def list_quotes(sentences: list[str]) -> list[tuple[str, str]]:
    """Pairs each quotable sentence with its longest term. Longer sentences come first."""
    return [
        (max(terms, key=len), sentence)
        for sentence in sorted(sentences, key=len, reverse=True)
        if len(sentence) <= MAX_QUOTE_LENGTH
        and len(terms := TERM_PATTERN.findall(sentence)) >= MIN_QUOTE_TERM_COUNT
    ]
