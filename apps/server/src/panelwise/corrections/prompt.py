from dataclasses import dataclass

from pydantic import BaseModel, Field

from panelwise.corrections.schemas import CorrectionsRequest
from panelwise.prompting import Prompt, create_boundary, render_template
from panelwise.schemas import ApiModel, Text

MAX_REPLACEMENT_COUNT = 60


class Replacement(ApiModel):
    """The model writes a passage instead of a whole text, so it cannot alter the rest."""

    text_index: int = Field(ge=0)
    old_passage: Text
    new_passage: Text


class CorrectionsOutput(ApiModel):
    replacements: list[Replacement] = Field(max_length=MAX_REPLACEMENT_COUNT)


@dataclass(frozen=True)
class CorrectionsTask:
    request: CorrectionsRequest

    def build_prompt(self) -> Prompt:
        boundary = create_boundary()
        instructions = render_template(
            "corrections/templates/instructions.md.jinja", boundary=boundary
        )
        message = render_template(
            "corrections/templates/message.md.jinja", boundary=boundary, request=self.request
        )
        return Prompt(instructions, [message])

    def get_output_type(self) -> type[BaseModel]:
        return CorrectionsOutput
