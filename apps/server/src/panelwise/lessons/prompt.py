from collections.abc import Iterator
from dataclasses import dataclass

from pydantic import BaseModel

from panelwise.lessons.output_schema import create_lesson_output_type
from panelwise.lessons.plans import SavedCounts
from panelwise.lessons.schemas import LessonRequest
from panelwise.prompting import PdfAttachment, Prompt, PromptPart, create_boundary, render_template
from panelwise.sources.material import ContentLabel, SourceKind, SourceMaterial, format_image_label


@dataclass(frozen=True)
class LessonTask:
    request: LessonRequest
    material: SourceMaterial

    def build_prompt(self) -> Prompt:
        request, material = self.request, self.material
        boundary = create_boundary()
        instructions = render_template(
            "lessons/templates/instructions.md.jinja",
            boundary=boundary,
            kind=material.kind,
            labels=ContentLabel,
            language_tag=(request.partial_lesson or request).language_tag,
            education_level=request.education_level,
            saved=self._count_saved_parts(),
        )
        message = render_template(
            "lessons/templates/message.md.jinja",
            boundary=boundary,
            request=request,
            material=material,
        )
        return Prompt(instructions, [*list_attachments(material), message])

    def get_output_type(self) -> type[BaseModel]:
        return create_lesson_output_type(self._count_saved_parts())

    def _count_saved_parts(self) -> SavedCounts | None:
        partial_lesson = self.request.partial_lesson
        return partial_lesson.count_parts() if partial_lesson else None


def list_attachments(material: SourceMaterial) -> Iterator[PromptPart]:
    if material.pdf_data is not None:
        yield PdfAttachment(material.pdf_data)
    for page_number, page in enumerate(material.pages, start=1):
        for image_number, image in enumerate(page.images, start=1):
            yield format_image_heading(material.kind, page_number, image_number)
            yield image


def format_image_heading(kind: SourceKind, page_number: int, image_number: int) -> str:
    match kind:
        case "images":
            return f"Photo {page_number}:"
        case "docx":
            return f"{format_image_label(image_number)}:"
        case _:
            return f"Picture on slide {page_number}:"
