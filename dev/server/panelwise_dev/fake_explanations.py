"""Answers with a sample's written explanation, or else with the section's own sentences."""

from panelwise.explanations.prompt import GeneratedExplanation
from panelwise.explanations.schemas import ExplanationCard, ExplanationRequest
from panelwise.lessons.schemas import MAX_BUBBLE_COUNT
from panelwise_dev.cloze_cards import TERM_PATTERN, build_sentence_cards
from panelwise_dev.samples import find_sample_explanations
from panelwise_dev.sentences import split_sentences

NO_KEY_NOTICE = "No AI key is set, so I can only quote the closest lines of your lesson."
# Shorter Latin words are mostly ones such as "the", which say nothing about a sentence.
MIN_KEYWORD_LENGTH = 4


def build_explanation(request: ExplanationRequest) -> GeneratedExplanation:
    sample = find_sample_explanations(request.section.body_text)
    if sample is None or request.mode == "question":
        return build_quoted_explanation(request)
    return GeneratedExplanation(
        bubbles=getattr(sample, request.mode),
        # Only the written examples bring in outside facts.
        is_beyond_lesson=request.mode == "example",
        figure=None,
        card=sample.card,
    )


def build_quoted_explanation(request: ExplanationRequest) -> GeneratedExplanation:
    section = request.section
    sentences = split_sentences(section.body_text or "\n".join(section.panel_texts))
    keywords = find_keywords(request.question or "") or find_keywords(request.subject.text)
    sentences.sort(key=lambda sentence: len(keywords & find_keywords(sentence)), reverse=True)
    quotes = sentences[: MAX_BUBBLE_COUNT - 1]
    cards = [card for quote in quotes for card in build_sentence_cards(quote, section_index=0)]
    return GeneratedExplanation(
        bubbles=[NO_KEY_NOTICE, *quotes],
        is_beyond_lesson=False,
        figure=None,
        card=ExplanationCard(**dict(cards[0])) if cards else None,
    )


def find_keywords(text: str) -> set[str]:
    terms = TERM_PATTERN.findall(text.casefold())
    return {term for term in terms if len(term) >= MIN_KEYWORD_LENGTH or not term.isascii()}
