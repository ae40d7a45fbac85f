from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, model_validator

from panelwise.figures.schemas import Figure
from panelwise.lessons.schemas import MAX_BUBBLE_COUNT, BubbleText, EducationLevel
from panelwise.schemas import (
    MAX_CHARACTER_COUNT,
    MAX_PANEL_COUNT,
    ApiModel,
    Character,
    GenerationRequest,
    LanguageTag,
    Paragraph,
    Phrase,
    Text,
)

MAX_QUESTION_LENGTH = 300

LearnerQuestion = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUESTION_LENGTH)
]


class ExplainedSection(ApiModel):
    heading: Phrase
    body_text: Paragraph | None = Field(description="Null while the section is being written.")
    panel_texts: list[Paragraph] = Field(max_length=MAX_PANEL_COUNT)


class ExplainedSubject(ApiModel):
    kind: Literal["panel", "figure", "card"]
    text: Paragraph


class PreviousAnswer(ApiModel):
    question: Paragraph | None = Field(description="Null unless its mode was `question`.")
    text: Paragraph


class ExplanationRequest(GenerationRequest):
    language_tag: LanguageTag
    education_level: EducationLevel | None = None
    characters: list[Character] = Field(min_length=1, max_length=MAX_CHARACTER_COUNT)
    story_voice: Text
    section: ExplainedSection
    subject: ExplainedSubject
    mode: Literal["simpler", "example", "step_by_step", "question"]
    question: LearnerQuestion | None = Field(default=None, description="Only in mode `question`.")
    previous_answer: PreviousAnswer | None = Field(
        default=None, description="The last answer on this subject, to which `question` may refer."
    )

    @model_validator(mode="after")
    def validate_question(self) -> Self:
        if (self.mode == "question") != (self.question is not None):
            raise ValueError("question must be set if and only if mode=question")
        return self


class ExplanationCard(ApiModel):
    question: Paragraph
    answer: Paragraph
    explanation: Paragraph
    hint: Paragraph


class ExplanationText(ApiModel):
    bubbles: list[BubbleText] = Field(min_length=1, max_length=MAX_BUBBLE_COUNT)
    is_beyond_lesson: bool = Field(description="It states facts that the section does not.")


class ExplanationResponse(ExplanationText):
    figure: Figure | None
    card: ExplanationCard | None = Field(description="Null if there is nothing to test.")
