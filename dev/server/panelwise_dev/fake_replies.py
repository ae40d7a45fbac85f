"""The JSON text with which the fake provider answers each task."""

from panelwise.corrections.prompt import CorrectionsOutput, CorrectionsTask
from panelwise.explanations.prompt import ExplanationTask
from panelwise.explanations.schemas import ExplanationRequest
from panelwise.flashcards.prompt import SPARE_CARD_COUNT, FlashcardsTask
from panelwise.flashcards.schemas import FlashcardsRequest
from panelwise.lessons.prompt import LessonTask
from panelwise.lessons.schemas import LessonRequest
from panelwise.provider.protocol import TextTask
from panelwise.sources.material import SourceMaterial
from panelwise_dev.cloze_cards import build_cloze_cards
from panelwise_dev.fake_explanations import build_explanation
from panelwise_dev.faults import Route
from panelwise_dev.lesson_scripts import LessonScript, format_lesson_reply, format_reply
from panelwise_dev.quoted_lesson import build_quoted_lesson
from panelwise_dev.rewordings import find_replacements
from panelwise_dev.samples import FALLBACK_SAMPLE, find_sample_by_prompt, find_sample_by_sections


def build_reply(task: TextTask) -> tuple[Route, str]:
    match task:
        case LessonTask(request, material):
            return "lesson", build_lesson_reply(request, material)
        case FlashcardsTask(request):
            return "flashcards", build_deck_reply(request)
        case CorrectionsTask(request):
            output = CorrectionsOutput(replacements=find_replacements(request))
            return "corrections", output.model_dump_json()
        case ExplanationTask(request):
            return "explanation", build_explanation_reply(request)
    raise NotImplementedError(f"no fake reply for task type={type(task).__name__}")


def build_lesson_reply(request: LessonRequest, material: SourceMaterial) -> str:
    has_images = material.pdf_data is not None or any(page.images for page in material.pages)
    if material.character_count == 0 and not has_images:
        return format_reply({"outcome": "unreadable", "lesson": None})
    return format_lesson_reply(select_script(material, request.theme_id), request.partial_lesson)


def select_script(material: SourceMaterial, theme_id: str) -> LessonScript:
    if material.kind == "prompt" and (sample := find_sample_by_prompt(material.pages[0].text)):
        return sample.get_script(theme_id)
    return build_quoted_lesson(material) or FALLBACK_SAMPLE.get_script(theme_id)


def build_deck_reply(request: FlashcardsRequest) -> str:
    sample = find_sample_by_sections(request.sections)
    cards = sample.cards[: request.card_count] if sample else build_cloze_cards(request)
    card_values = [card.model_dump() for card in cards]
    # The cards are distinct, so the spare cards are never used.
    return format_reply({"cards": card_values, "spareCards": card_values[:SPARE_CARD_COUNT]})


def build_explanation_reply(request: ExplanationRequest) -> str:
    explanation = build_explanation(request)
    return format_reply({"outcome": "explanation", "explanation": explanation.model_dump()})
