"""Builds fill-in-the-blank cards from the sentences of a lesson's sections."""

import re
from collections.abc import Iterable, Iterator
from itertools import count, zip_longest

from panelwise.errors import BadOutputError
from panelwise.flashcards.schemas import Flashcard, FlashcardsRequest
from panelwise_dev.sentences import split_sentences

BLANK = "_____"
# Chinese and Japanese have no spaces, so a term there is a short run of one script.
TERM_PATTERN = re.compile(
    r"""
    [\u4e00-\u9fff]{1,3}      # Han
    | [\u30a0-\u30ff]+        # katakana
    | [\u3040-\u309f]{1,2}    # hiragana
    | \d+(?:[.,]\d+)+         # number with separators
    | [^\s\u3040-\u30ff\u4e00-\u9fff.,;:!?¿¡|()"“”、。「」،؟।\uff01\uff0c\uff1f]+
    """,
    re.VERBOSE,
)


def build_cloze_cards(request: FlashcardsRequest) -> list[Flashcard]:
    cards_by_question: dict[str, Flashcard] = {}
    candidates = generate_candidates(request)
    while len(cards_by_question) < request.card_count:
        card = next(candidates)
        cards_by_question.setdefault(card.question.casefold(), card)
    return list(cards_by_question.values())


def generate_candidates(request: FlashcardsRequest) -> Iterator[Flashcard]:
    """Never ends: once every term is used, the cards repeat with a numbered question."""
    cards = interleave_cards(
        build_section_cards(section.body_text, section_index)
        for section_index, section in enumerate(request.sections)
    )
    if not cards:
        raise BadOutputError("no section's bodyText contains a word")

    yield from cards
    for repetition in count(2):
        for card in cards:
            yield card.model_copy(update={"question": f"{card.question} ({repetition})"})


def build_section_cards(body_text: str, section_index: int) -> list[Flashcard]:
    """Longer sentences come first, because they leave more context around the blank."""
    sentences = sorted(split_sentences(body_text), key=len, reverse=True)
    return interleave_cards(build_sentence_cards(sentence, section_index) for sentence in sentences)


def build_sentence_cards(sentence: str, section_index: int) -> list[Flashcard]:
    """Longer terms come first, because short ones are mostly stop words."""
    matches = sorted(TERM_PATTERN.finditer(sentence), key=lambda match: -len(match.group()))
    return [
        Flashcard(
            question=f"{sentence[: match.start()]}{BLANK}{sentence[match.end() :]}",
            answer=match.group(),
            explanation=sentence,
            hint=build_hint(match.group()),
            section_index=section_index,
        )
        for match in matches
    ]


def build_hint(answer: str) -> str:
    return f"It starts with “{answer[0]}”." if len(answer) > 1 else "It is one character long."


def interleave_cards(card_lists: Iterable[list[Flashcard]]) -> list[Flashcard]:
    return [card for cards in zip_longest(*card_lists) for card in cards if card is not None]
