"""The events of a lesson stream. Indexes count the parts of `partialLesson` too."""

from typing import Annotated, Literal

from pydantic import Field, RootModel

from panelwise.error_responses import ErrorResponse
from panelwise.lessons.schemas import LessonResponse, Panel, Section, Title
from panelwise.schemas import MAX_PANEL_COUNT, ApiModel, LanguageTag, Phrase, SectionIndex


class TitleEvent(ApiModel):
    """The first event, unless the request has a `partialLesson`."""

    type: Literal["title"]
    language_tag: LanguageTag
    title: Title


class SectionStartEvent(ApiModel):
    type: Literal["section_start"]
    section_index: SectionIndex
    heading: Phrase


class PanelEvent(ApiModel):
    type: Literal["panel"]
    panel_index: int = Field(ge=0, le=MAX_PANEL_COUNT - 1)
    panel: Panel


class SectionEndEvent(ApiModel):
    """Follows the section's last panel."""

    type: Literal["section_end"]
    section_index: SectionIndex
    section: Section


class CompleteEvent(ApiModel):
    """The last event of a stream that succeeds."""

    type: Literal["complete"]
    lesson: LessonResponse


class StreamErrorEvent(ErrorResponse):
    """The last event of a stream that fails."""

    type: Literal["error"]
    retry_after_seconds: int | None


ContentEvent = TitleEvent | SectionStartEvent | PanelEvent | SectionEndEvent | CompleteEvent


class LessonEvent(
    RootModel[Annotated[ContentEvent | StreamErrorEvent, Field(discriminator="type")]]
):
    """The `data` of one server-sent event."""
