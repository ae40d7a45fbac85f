from dataclasses import dataclass
from functools import cache

from pydantic import BaseModel, Field

from panelwise.flashcards.schemas import Flashcard, FlashcardsRequest
from panelwise.prompting import Prompt, create_boundary, render_template
from panelwise.schemas import ApiModel

SPARE_CARD_COUNT = 2


@dataclass(frozen=True)
class FlashcardsTask:
    request: FlashcardsRequest

    def build_prompt(self) -> Prompt:
        boundary = create_boundary()
        instructions = render_template(
            "flashcards/templates/instructions.md.jinja",
            boundary=boundary,
            card_count=self.request.card_count,
            spare_card_count=SPARE_CARD_COUNT,
        )
        message = render_template(
            "flashcards/templates/message.md.jinja", boundary=boundary, request=self.request
        )
        return Prompt(instructions, [message])

    def get_output_type(self) -> type[BaseModel]:
        return create_deck_output_type(self.request.card_count, len(self.request.sections))


@cache
def create_deck_output_type(card_count: int, section_count: int) -> type[BaseModel]:
    """Models miscount, but structured output enforces the schema's limits."""

    class GeneratedCard(Flashcard):
        section_index: int = Field(ge=0, le=section_count - 1)

    class DeckOutput(ApiModel):
        cards: list[GeneratedCard] = Field(min_length=card_count, max_length=card_count)
        spare_cards: list[GeneratedCard] = Field(
            min_length=SPARE_CARD_COUNT, max_length=SPARE_CARD_COUNT
        )

    return DeckOutput
