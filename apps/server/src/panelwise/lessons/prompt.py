from collections.abc import Iterator

from panelwise.lessons.schemas import LessonRequest
from panelwise.prompting import PdfAttachment, Prompt, PromptPart, create_boundary, render_template
from panelwise.sources.material import ContentLabel, SourceMaterial


def build_lesson_prompt(request: LessonRequest, material: SourceMaterial) -> Prompt:
    boundary = create_boundary()
    instructions = render_template(
        "lessons/templates/instructions.md.jinja",
        boundary=boundary,
        kind=material.kind,
        labels=ContentLabel,
    )
    message = render_template(
        "lessons/templates/message.md.jinja", boundary=boundary, request=request, material=material
    )
    return Prompt(instructions, [*list_attachments(material), message])


def list_attachments(material: SourceMaterial) -> Iterator[PromptPart]:
    if material.pdf_data is not None:
        yield PdfAttachment(material.pdf_data, material.has_pages_without_text_layer)
    for slide_number, page in enumerate(material.pages, start=1):
        for image in page.images:
            yield f"Picture on slide {slide_number}:"
            yield image
