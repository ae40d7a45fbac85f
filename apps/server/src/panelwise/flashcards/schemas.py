from typing import Literal, get_args

from pydantic import Field

from panelwise.schemas import (
    MAX_SECTION_COUNT,
    ApiModel,
    GenerationRequest,
    Name,
    Paragraph,
    SectionIndex,
    Text,
)

CardCount = Literal[10, 20, 30]
MIN_CARD_COUNT = min(get_args(CardCount))
MAX_CARD_COUNT = max(get_args(CardCount))


class SectionText(ApiModel):
    heading: Name
    body_text: Text


class FlashcardsRequest(GenerationRequest):
    summary: Text
    sections: list[SectionText] = Field(min_length=1, max_length=MAX_SECTION_COUNT)
    card_count: CardCount


class Flashcard(ApiModel):
    question: Paragraph
    answer: Paragraph
    explanation: Paragraph
    hint: Paragraph
    section_index: SectionIndex


class FlashcardsResponse(ApiModel):
    cards: list[Flashcard] = Field(min_length=MIN_CARD_COUNT, max_length=MAX_CARD_COUNT)
