"""The parts of a lesson as the model writes them. It writes fields in their declared order."""

from typing import Literal

from pydantic import Field

from panelwise.figures.output import GeneratedFigure
from panelwise.lessons.schemas import (
    MAX_KEY_TERM_COUNT,
    BubbleText,
    KeyTerm,
    Question,
    SlideCaption,
)
from panelwise.schemas import ApiModel, CharacterRole, Paragraph, Sentence, Shot

MAX_GENERATED_BUBBLE_COUNT = 2

Outcome = Literal["lesson", "unreadable", "learner_at_risk"]


class GeneratedBubble(ApiModel):
    speaker_role: CharacterRole
    text: BubbleText


class PanelText(ApiModel):
    shot: Shot
    caption: Sentence
    bubbles: list[GeneratedBubble] = Field(max_length=MAX_GENERATED_BUBBLE_COUNT)
    scene_description: Paragraph
    slide_caption: SlideCaption
    narration: Paragraph


class GeneratedPanel(PanelText):
    figure: GeneratedFigure | None


class SectionEnding(ApiModel):
    body_text: Paragraph
    narration: Paragraph | None
    key_terms: list[KeyTerm] = Field(max_length=MAX_KEY_TERM_COUNT)
    source_pages: list[int]
    question: Question | None
