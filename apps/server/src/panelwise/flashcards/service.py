from panelwise.errors import BadOutputError
from panelwise.flashcards.schemas import Flashcard, FlashcardsRequest, FlashcardsResponse
from panelwise.provider.protocol import Provider
from panelwise.rate_limits.service import RequestQuota


async def generate_flashcards(
    request: FlashcardsRequest, provider: Provider, quota: RequestQuota
) -> FlashcardsResponse:
    await quota.count_client_request()
    async with quota.count_provider_call():
        response = await provider.generate_flashcards(request)
    validate_cards(response.cards, request)
    return response


def validate_cards(cards: list[Flashcard], request: FlashcardsRequest) -> None:
    if len(cards) != request.card_count:
        raise BadOutputError(f"card_count={len(cards)}, expected {request.card_count}")

    distinct_questions = {" ".join(card.question.casefold().split()) for card in cards}
    if len(distinct_questions) < len(cards):
        raise BadOutputError(
            f"distinct_question_count={len(distinct_questions)}, expected {len(cards)}"
        )

    section_index = max(card.section_index for card in cards)
    if section_index >= len(request.sections):
        raise BadOutputError(
            f"section_index={section_index} is outside section_count={len(request.sections)}"
        )
