from collections.abc import Awaitable, Callable
from functools import partial

from panelwise.errors import BadOutputError, EmptySourceError
from panelwise.lessons.schemas import (
    GeneratedLesson,
    GeneratedSection,
    LessonOutput,
    LessonRequest,
    LessonResponse,
    Panel,
    Section,
)
from panelwise.progress.schemas import ProgressStep
from panelwise.provider.protocol import Provider
from panelwise.rate_limits.service import RequestQuota
from panelwise.sources.material import MIN_READABLE_CHARACTERS, SourceMaterial
from panelwise.sources.service import read_source


async def generate_lesson(
    request: LessonRequest,
    provider: Provider,
    quota: RequestQuota,
    report_step: Callable[[ProgressStep], Awaitable[None]],
) -> LessonResponse:
    await quota.count_client_request()
    await report_step("reading")
    material = await read_source(request.source)

    async with quota.count_provider_call():
        await report_step("structuring")
        output = await provider.generate_lesson(request, material, partial(report_step, "writing"))

    lesson = require_lesson(output, material)
    validate_panel_order(lesson)
    page_count = len(material.pages) if material.kind in {"pdf", "pptx"} else 0
    return LessonResponse(
        title=lesson.title,
        language_tag=lesson.language_tag,
        summary=lesson.summary,
        sections=[complete_section(section, page_count) for section in lesson.sections],
        panels=[Panel(**dict(panel), shot="two_shot", figure=None) for panel in lesson.panels],
        omitted_topics=[],
        source_errors=[],
    )


def require_lesson(output: LessonOutput, material: SourceMaterial) -> GeneratedLesson:
    if not output.is_source_readable:
        message = f"isSourceReadable=false with character_count={material.character_count}"
        if material.character_count < MIN_READABLE_CHARACTERS:
            raise EmptySourceError(message)
        raise BadOutputError(message)
    if output.lesson is None:
        raise BadOutputError("lesson is null although isSourceReadable=true")
    return output.lesson


def validate_panel_order(lesson: GeneratedLesson) -> None:
    section_count = len(lesson.sections)
    section_indexes = [panel.section_index for panel in lesson.panels]
    if section_indexes != sorted(section_indexes):
        raise BadOutputError(f"section_indexes={section_indexes} are not in ascending order")
    if set(section_indexes) != set(range(section_count)):
        raise BadOutputError(
            f"section_indexes={section_indexes} do not match section_count={section_count}"
        )


def complete_section(section: GeneratedSection, page_count: int) -> Section:
    return Section(
        heading=section.heading,
        key_terms=[],
        question=None,
        body_text=section.body_text,
        narration=section.narration or section.body_text,
        source_pages=sorted({page for page in section.source_pages if 1 <= page <= page_count}),
    )
