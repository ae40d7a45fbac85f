from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from panelwise.figures.schemas import Figure
from panelwise.lessons.plans import MIN_PANEL_COUNT, MIN_SECTION_COUNT, SavedCounts, list_plans
from panelwise.schemas import (
    MAX_CHARACTER_COUNT,
    MAX_PANEL_COUNT,
    MAX_SECTION_COUNT,
    ApiModel,
    Character,
    GenerationRequest,
    Label,
    LanguageTag,
    Name,
    Paragraph,
    Phrase,
    RandomId,
    SectionIndex,
    Sentence,
    Shot,
    Text,
    TrimmedTo,
)
from panelwise.sources.schemas import Source

MAX_BUBBLE_COUNT = 3
MAX_KEY_TERM_COUNT = 2
CHOICE_COUNT = 3
MAX_OMITTED_TOPIC_COUNT = 5
MAX_SOURCE_ERROR_COUNT = 3
MAX_TITLE_LENGTH = 80
MAX_BUBBLE_LENGTH = 140
MAX_SLIDE_CAPTION_LENGTH = 120
MAX_FOCUS_LENGTH = 300

Title = Annotated[str, TrimmedTo(MAX_TITLE_LENGTH)]
BubbleText = Annotated[str, TrimmedTo(MAX_BUBBLE_LENGTH)]
SlideCaption = Annotated[str, TrimmedTo(MAX_SLIDE_CAPTION_LENGTH)]
EducationLevel = Literal["beginner", "high_school", "university"]


class Bubble(ApiModel):
    speaker: Name
    text: BubbleText


class Panel(ApiModel):
    section_index: SectionIndex
    shot: Shot
    caption: Sentence
    bubbles: list[Bubble] = Field(max_length=MAX_BUBBLE_COUNT)
    scene_description: Paragraph
    slide_caption: SlideCaption
    narration: Paragraph
    figure: Figure | None


class KeyTerm(ApiModel):
    term: Label
    definition: Sentence


class Choice(ApiModel):
    text: Phrase
    feedback: Sentence


class Question(ApiModel):
    text: Sentence
    choices: list[Choice] = Field(min_length=CHOICE_COUNT, max_length=CHOICE_COUNT)
    correct_choice_index: int = Field(ge=0, le=CHOICE_COUNT - 1)


class PartialSection(ApiModel):
    """A section whose `bodyText` is empty if its end is not written yet."""

    heading: Phrase
    body_text: Paragraph | Literal[""]
    narration: Paragraph | Literal[""]
    key_terms: list[KeyTerm] = Field(max_length=MAX_KEY_TERM_COUNT)
    source_pages: list[int]
    question: Question | None


class Section(PartialSection):
    body_text: Paragraph
    narration: Paragraph


class OmittedTopic(ApiModel):
    topic: Sentence
    source_pages: list[int]


class LessonOpening(ApiModel):
    language_tag: LanguageTag
    title: Title


class LessonEnding(ApiModel):
    summary: Paragraph
    omitted_topics: list[OmittedTopic] = Field(max_length=MAX_OMITTED_TOPIC_COUNT)
    source_errors: list[Paragraph] = Field(max_length=MAX_SOURCE_ERROR_COUNT)


class LessonResponse(LessonEnding, LessonOpening):
    sections: list[Section] = Field(min_length=MIN_SECTION_COUNT, max_length=MAX_SECTION_COUNT)
    panels: list[Panel] = Field(min_length=MIN_PANEL_COUNT, max_length=MAX_PANEL_COUNT)


class PartialLesson(LessonOpening):
    """The parts that the app has saved, with the learner's edits. Text over a limit is trimmed."""

    sections: list[PartialSection] = Field(max_length=MAX_SECTION_COUNT)
    panels: list[Panel] = Field(max_length=MAX_PANEL_COUNT)

    @model_validator(mode="after")
    def validate_structure(self) -> Self:
        if not all(section.body_text for section in self.sections[:-1]):
            raise ValueError("only the last section may have an empty bodyText")
        section_indexes = [panel.section_index for panel in self.panels]
        if section_indexes != sorted(section_indexes):
            raise ValueError("panels are not in the order of sectionIndex")
        complete_indexes = {index for index, item in enumerate(self.sections) if item.body_text}
        if not complete_indexes <= set(section_indexes) <= set(range(len(self.sections))):
            raise ValueError("a complete section has no panel, or a panel has no section")
        if not list_plans(self.count_parts()):
            raise ValueError("no lesson within the section and panel limits has these parts")
        return self

    def count_parts(self) -> SavedCounts:
        section_count = sum(bool(section.body_text) for section in self.sections)
        panel_count = sum(panel.section_index < section_count for panel in self.panels)
        return SavedCounts(
            section_count=section_count,
            panel_count=panel_count,
            has_open_section=len(self.sections) > section_count,
            open_panel_count=len(self.panels) - panel_count,
        )


class LessonRequest(GenerationRequest):
    source: Source
    theme_id: Name
    story_voice: Text
    characters: list[Character] = Field(min_length=1, max_length=MAX_CHARACTER_COUNT)
    focus: str | None = Field(default=None, max_length=MAX_FOCUS_LENGTH)
    language_tag: LanguageTag | None = None
    education_level: EducationLevel | None = None
    partial_lesson: PartialLesson | None = None
    progress_id: RandomId | None = None
