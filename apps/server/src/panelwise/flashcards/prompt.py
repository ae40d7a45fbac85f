from panelwise.flashcards.schemas import FlashcardsRequest
from panelwise.prompting import Prompt, create_boundary, render_template


def build_flashcards_prompt(request: FlashcardsRequest) -> Prompt:
    boundary = create_boundary()
    instructions = render_template(
        "flashcards/templates/instructions.md.jinja",
        boundary=boundary,
        card_count=request.card_count,
    )
    message = render_template(
        "flashcards/templates/message.md.jinja", boundary=boundary, request=request
    )
    return Prompt(instructions, [message])
