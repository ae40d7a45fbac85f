from typing import Annotated

from pydantic import Field

from panelwise.progress.schemas import ProgressId
from panelwise.schemas import (
    MAX_CAPTION_LENGTH,
    MAX_CHARACTER_COUNT,
    MAX_PANEL_COUNT,
    MAX_SECTION_COUNT,
    TEXT_VALIDATOR,
    ApiModel,
    Character,
    GeneratedName,
    GeneratedText,
    Name,
    SectionIndex,
    Text,
)
from panelwise.sources.schemas import Source

MIN_SECTION_COUNT = 3
MIN_PANEL_COUNT = 6
MAX_BUBBLE_COUNT = 3
MAX_TITLE_LENGTH = 80
MAX_BUBBLE_LENGTH = 140
MAX_SLIDE_CAPTION_LENGTH = 120
MAX_FOCUS_LENGTH = 300

Title = Annotated[str, Field(min_length=1, max_length=MAX_TITLE_LENGTH), TEXT_VALIDATOR]
LanguageTag = Annotated[str, Field(pattern=r"^[A-Za-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$")]


class LessonRequest(ApiModel):
    source: Source
    theme_id: Name
    story_voice: Text
    characters: list[Character] = Field(min_length=1, max_length=MAX_CHARACTER_COUNT)
    focus: str | None = Field(default=None, max_length=MAX_FOCUS_LENGTH)
    progress_id: ProgressId | None = None


class Bubble(ApiModel):
    speaker: GeneratedName
    text: Annotated[str, Field(min_length=1, max_length=MAX_BUBBLE_LENGTH), TEXT_VALIDATOR]


class Panel(ApiModel):
    section_index: SectionIndex
    caption: Annotated[str, Field(min_length=1, max_length=MAX_CAPTION_LENGTH), TEXT_VALIDATOR]
    bubbles: list[Bubble] = Field(max_length=MAX_BUBBLE_COUNT)
    slide_caption: Annotated[
        str, Field(min_length=1, max_length=MAX_SLIDE_CAPTION_LENGTH), TEXT_VALIDATOR
    ]
    narration: GeneratedText
    scene_description: GeneratedText


Panels = Annotated[list[Panel], Field(min_length=MIN_PANEL_COUNT, max_length=MAX_PANEL_COUNT)]


class Section(ApiModel):
    heading: GeneratedName
    body_text: GeneratedText
    narration: GeneratedText
    source_pages: list[Annotated[int, Field(ge=1)]]


class LessonResponse(ApiModel):
    title: Title
    language_tag: LanguageTag
    summary: GeneratedText
    sections: list[Section] = Field(min_length=MIN_SECTION_COUNT, max_length=MAX_SECTION_COUNT)
    panels: Panels


class GeneratedSection(ApiModel):
    """A section whose `narration` is null where it would equal `bodyText`."""

    heading: GeneratedName
    body_text: GeneratedText
    narration: GeneratedText | None
    source_pages: list[int]


# The model writes fields in this order, so the summary and the panels build on the sections.
class GeneratedLesson(ApiModel):
    language_tag: LanguageTag
    title: Title
    sections: list[GeneratedSection] = Field(
        min_length=MIN_SECTION_COUNT, max_length=MAX_SECTION_COUNT
    )
    summary: GeneratedText
    panels: Panels


class LessonOutput(ApiModel):
    """The reply to a lesson request. `lesson` is null when the source is not readable."""

    is_source_readable: bool
    lesson: GeneratedLesson | None
