from collections.abc import Iterator

from panelwise.errors import BadOutputError
from panelwise.flashcards.prompt import FlashcardsTask
from panelwise.flashcards.schemas import Flashcard, FlashcardsRequest, FlashcardsResponse
from panelwise.generation import generate_text
from panelwise.json_scanner import JsonScanner
from panelwise.model_output import is_about_latex, parse_output, record_repair
from panelwise.provider.protocol import Provider
from panelwise.rate_limits.service import RequestQuota


async def generate_flashcards(
    request: FlashcardsRequest, provider: Provider, quota: RequestQuota
) -> FlashcardsResponse:
    deck_json = await generate_text(FlashcardsTask(request), provider, quota)
    cards = parse_cards(deck_json, allow_latex=is_about_latex(request.model_dump()))
    return FlashcardsResponse(cards=select_cards(cards, request))


def parse_cards(deck_json: str, allow_latex: bool) -> Iterator[Flashcard]:
    """Yields the valid cards, and then the valid spare cards."""
    for path, json_text in JsonScanner().scan_delta(deck_json):
        match path:
            case ("cards" | "spareCards", _):
                try:
                    yield parse_output(Flashcard, json_text, allow_latex=allow_latex)
                except BadOutputError:
                    record_repair("dropped_card")


def select_cards(cards: Iterator[Flashcard], request: FlashcardsRequest) -> list[Flashcard]:
    cards_by_question: dict[str, Flashcard] = {}
    for card in cards:
        question = " ".join(card.question.casefold().split())
        if question in cards_by_question or card.section_index >= len(request.sections):
            record_repair("dropped_card")
            continue
        cards_by_question[question] = card
        if len(cards_by_question) == request.card_count:
            return list(cards_by_question.values())
    raise BadOutputError(
        f"usable_card_count={len(cards_by_question)}, expected {request.card_count}"
    )
