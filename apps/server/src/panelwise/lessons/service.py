from collections.abc import Awaitable, Callable
from functools import partial

from panelwise.errors import BadOutputError, EmptySourceError
from panelwise.lessons.schemas import (
    LessonDraft,
    LessonOutput,
    LessonRequest,
    LessonResponse,
    Section,
    SectionDraft,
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

    draft = require_draft(output, material)
    validate_panel_order(draft)
    page_count = len(material.pages) if material.kind in {"pdf", "pptx"} else 0
    return LessonResponse(
        title=draft.title,
        language_tag=draft.language_tag,
        summary=draft.summary,
        sections=[complete_section(section, page_count) for section in draft.sections],
        panels=draft.panels,
    )


def require_draft(output: LessonOutput, material: SourceMaterial) -> LessonDraft:
    if not output.is_source_readable:
        message = f"isSourceReadable=false with character_count={material.character_count}"
        if material.character_count < MIN_READABLE_CHARACTERS:
            raise EmptySourceError(message)
        raise BadOutputError(message)
    if output.lesson is None:
        raise BadOutputError("lesson is null although isSourceReadable=true")
    return output.lesson


def validate_panel_order(draft: LessonDraft) -> None:
    section_count = len(draft.sections)
    section_indexes = [panel.section_index for panel in draft.panels]
    if section_indexes != sorted(section_indexes):
        raise BadOutputError(f"section_indexes={section_indexes} are not in ascending order")
    if set(section_indexes) != set(range(section_count)):
        raise BadOutputError(
            f"section_indexes={section_indexes} do not match section_count={section_count}"
        )


def complete_section(draft: SectionDraft, page_count: int) -> Section:
    return Section(
        heading=draft.heading,
        body_text=draft.body_text,
        narration=draft.narration or draft.body_text,
        source_pages=sorted({page for page in draft.source_pages if 1 <= page <= page_count}),
    )
