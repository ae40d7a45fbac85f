from dataclasses import dataclass
from typing import Literal

from pydantic import BaseModel

from panelwise.explanations.schemas import ExplanationCard, ExplanationRequest, ExplanationText
from panelwise.figures.output import GeneratedFigure
from panelwise.prompting import Prompt, create_boundary, render_template
from panelwise.schemas import ApiModel


class GeneratedExplanation(ExplanationText):
    figure: GeneratedFigure | None
    card: ExplanationCard | None


class ExplanationOutcome(ApiModel):
    outcome: Literal["explanation", "unsafe", "learner_at_risk"]


class ExplanationOutput(ExplanationOutcome):
    explanation: GeneratedExplanation | None


@dataclass(frozen=True)
class ExplanationTask:
    request: ExplanationRequest

    def build_prompt(self) -> Prompt:
        boundary = create_boundary()
        instructions = render_template(
            "explanations/templates/instructions.md.jinja",
            boundary=boundary,
            subject_kind=self.request.subject.kind,
            mode=self.request.mode,
            language_tag=self.request.language_tag,
            education_level=self.request.education_level,
        )
        message = render_template(
            "explanations/templates/message.md.jinja", boundary=boundary, request=self.request
        )
        return Prompt(instructions, [message])

    def get_output_type(self) -> type[BaseModel]:
        return ExplanationOutput
