"""A `Provider` that needs no AI key and no network."""

import anyio
from anyio import to_thread

from panelwise.flashcards.schemas import FlashcardsRequest, FlashcardsResponse
from panelwise.images.schemas import ImageRequest
from panelwise.lessons.schemas import GeneratedLesson, LessonOutput, LessonRequest
from panelwise.provider.protocol import WritingCallback
from panelwise.schemas import Character
from panelwise.sources.material import SourceMaterial
from panelwise_dev.cloze_cards import build_cloze_cards
from panelwise_dev.faults import FaultConfiguration
from panelwise_dev.quoted_lesson import build_quoted_lesson
from panelwise_dev.samples import FALLBACK_SAMPLE, find_sample_by_prompt, find_sample_by_sections
from panelwise_dev.scene_images import load_scene, select_scene

STRUCTURING_DELAY_FRACTION = 0.4


class FakeProvider:
    def __init__(self) -> None:
        self.fault_configuration = FaultConfiguration()

    async def generate_lesson(
        self, request: LessonRequest, material: SourceMaterial, on_writing_started: WritingCallback
    ) -> LessonOutput:
        start_time = anyio.current_time()
        delay_seconds = self.fault_configuration.apply_to_request("lesson")
        output = build_lesson_output(material, request.characters)
        await anyio.sleep_until(start_time + delay_seconds * STRUCTURING_DELAY_FRACTION)
        await on_writing_started()
        await anyio.sleep_until(start_time + delay_seconds)
        return output

    async def generate_image(self, request: ImageRequest) -> bytes:
        start_time = anyio.current_time()
        delay_seconds = self.fault_configuration.apply_to_request("image", request.panel_index or 0)
        image = await to_thread.run_sync(load_scene, select_scene(request), request.image_format)
        await anyio.sleep_until(start_time + delay_seconds)
        return image

    async def generate_flashcards(self, request: FlashcardsRequest) -> FlashcardsResponse:
        start_time = anyio.current_time()
        delay_seconds = self.fault_configuration.apply_to_request("flashcards")
        sample = find_sample_by_sections(request.sections)
        cards = sample.cards[: request.card_count] if sample else build_cloze_cards(request)
        await anyio.sleep_until(start_time + delay_seconds)
        return FlashcardsResponse(cards=cards)


def build_lesson_output(material: SourceMaterial, characters: list[Character]) -> LessonOutput:
    has_images = material.pdf_data is not None or any(page.images for page in material.pages)
    if material.character_count == 0 and not has_images:
        return LessonOutput(is_source_readable=False, lesson=None)
    lesson = assign_speakers(select_lesson(material), characters)
    return LessonOutput(is_source_readable=True, lesson=lesson)


def select_lesson(material: SourceMaterial) -> GeneratedLesson:
    if material.kind == "prompt" and (sample := find_sample_by_prompt(material.pages[0].text)):
        return sample.lesson
    return build_quoted_lesson(material) or FALLBACK_SAMPLE.lesson


def assign_speakers(lesson: GeneratedLesson, characters: list[Character]) -> GeneratedLesson:
    """Replaces each role with its character's name. The first character takes a missing role."""
    name_by_role: dict[str, str] = {character.role: character.name for character in characters}
    lesson = lesson.model_copy(deep=True)
    for panel in lesson.panels:
        for bubble in panel.bubbles:
            bubble.speaker = name_by_role.get(bubble.speaker, characters[0].name)
    return lesson
