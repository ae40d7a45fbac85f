"""Turns the model's text into validated events, each as soon as its part is complete."""

from collections.abc import AsyncIterator

from pydantic import RootModel

from panelwise.errors import BadOutputError, EmptySourceError, LearnerAtRiskError
from panelwise.figures.service import complete_figure
from panelwise.json_scanner import JsonPath, JsonScanner
from panelwise.lessons.events import (
    ContentEvent,
    PanelEvent,
    SectionEndEvent,
    SectionStartEvent,
    TitleEvent,
)
from panelwise.lessons.output import GeneratedPanel, Outcome, SectionEnding
from panelwise.lessons.plans import MIN_PANEL_COUNT, MIN_SECTION_COUNT
from panelwise.lessons.repairs import parse_panel, repair_question, repair_shot, repair_source_pages
from panelwise.lessons.schemas import (
    Bubble,
    LessonEnding,
    LessonResponse,
    Panel,
    PartialLesson,
    Section,
    Title,
)
from panelwise.model_output import is_about_latex, parse_output, record_repair
from panelwise.schemas import (
    MAX_PANEL_COUNT,
    MAX_SECTION_COUNT,
    Character,
    CharacterRole,
    LanguageTag,
    Phrase,
)


class LessonParser:
    """`page_numbers` has the source's own number for each page that the model received."""

    def __init__(self, characters: list[Character], page_numbers: tuple[int, ...]) -> None:
        self._characters = characters
        self._page_numbers = page_numbers
        self._scanner = JsonScanner()
        self._language_tag = ""
        self._title = ""
        self._open_heading = ""
        self._sections: list[Section] = []
        self._panels: list[Panel] = []
        self._ending: LessonEnding | None = None

    def restore_parts(self, partial_lesson: PartialLesson) -> None:
        self._language_tag = partial_lesson.language_tag
        self._title = partial_lesson.title
        self._panels = list(partial_lesson.panels)
        for section in partial_lesson.sections:
            if section.body_text:
                narration = section.narration or section.body_text
                self._sections.append(Section(**dict(section) | {"narration": narration}))
            else:
                self._open_heading = section.heading

    async def parse_delta(self, delta: str) -> AsyncIterator[ContentEvent]:
        for path, json_text in self._scanner.scan_delta(delta):
            if event := await self._parse_value(path, json_text):
                yield event

    def build_lesson(self) -> LessonResponse:
        """Call it after the last delta."""
        if self._ending is None or self._open_heading:
            raise BadOutputError("the reply ended before the end of the lesson")
        if len(self._sections) < MIN_SECTION_COUNT or len(self._panels) < MIN_PANEL_COUNT:
            raise self._create_order_error("end of the lesson")
        for topic in self._ending.omitted_topics:
            topic.source_pages = repair_source_pages(topic.source_pages, self._page_numbers)
        return LessonResponse(
            language_tag=self._language_tag,
            title=self._title,
            sections=self._sections,
            panels=self._panels,
            **dict(self._ending),
        )

    async def _parse_value(self, path: JsonPath, json_text: str) -> ContentEvent | None:
        allow_latex = is_about_latex(self._title)
        match path:
            case ("outcome",):
                validate_outcome(parse_output(RootModel[Outcome], json_text).root)
            case ("lesson", "languageTag") if not self._title:
                self._language_tag = parse_output(RootModel[LanguageTag], json_text).root
            case ("lesson", "title"):
                return self._add_title(parse_output(RootModel[Title], json_text).root)
            case ("lesson", "sections", _, "heading"):
                heading = parse_output(RootModel[Phrase], json_text, allow_latex=allow_latex).root
                return self._start_section(heading)
            case ("lesson", *_, "panels", _):
                return await self._add_panel(parse_panel(json_text, allow_latex))
            case ("lesson", "sections", _) | ("lesson", "openSection"):
                ending = parse_output(SectionEnding, json_text, allow_latex=allow_latex)
                return self._end_section(ending)
            case ("lesson",):
                self._ending = parse_output(LessonEnding, json_text, allow_latex=allow_latex)
        return None

    def _add_title(self, title: str) -> TitleEvent:
        if self._title or not self._language_tag:
            raise self._create_order_error("title")
        self._title = title
        return TitleEvent(type="title", language_tag=self._language_tag, title=title)

    def _start_section(self, heading: str) -> SectionStartEvent:
        section_index = len(self._sections)
        if not self._title or self._open_heading or section_index == MAX_SECTION_COUNT:
            raise self._create_order_error("heading")
        self._open_heading = heading
        return SectionStartEvent(type="section_start", section_index=section_index, heading=heading)

    async def _add_panel(self, generated: GeneratedPanel) -> PanelEvent:
        panel_index = len(self._panels)
        if not self._open_heading or panel_index == MAX_PANEL_COUNT:
            raise self._create_order_error("panel")
        if generated.figure and any(panel.figure for panel in self._list_open_panels()):
            record_repair("dropped_figure")
            generated.figure = None
        panel = Panel(
            section_index=len(self._sections),
            shot=repair_shot(generated, panel_index),
            caption=generated.caption,
            bubbles=[
                Bubble(speaker=self._get_speaker_name(bubble.speaker_role), text=bubble.text)
                for bubble in generated.bubbles
            ],
            scene_description=generated.scene_description,
            slide_caption=generated.slide_caption,
            narration=generated.narration,
            figure=await complete_figure(generated.figure) if generated.figure else None,
        )
        self._panels.append(panel)
        return PanelEvent(type="panel", panel_index=panel_index, panel=panel)

    def _end_section(self, ending: SectionEnding) -> SectionEndEvent:
        if not self._list_open_panels():
            raise self._create_order_error("end of a section")
        section_index = len(self._sections)
        section = Section(
            heading=self._open_heading,
            body_text=ending.body_text,
            narration=ending.narration or ending.body_text,
            key_terms=ending.key_terms,
            source_pages=repair_source_pages(ending.source_pages, self._page_numbers),
            question=repair_question(ending.question),
        )
        self._sections.append(section)
        self._open_heading = ""
        return SectionEndEvent(type="section_end", section_index=section_index, section=section)

    def _list_open_panels(self) -> list[Panel]:
        return [panel for panel in self._panels if panel.section_index == len(self._sections)]

    def _get_speaker_name(self, role: CharacterRole) -> str:
        """The first character takes a role that the cast lacks."""
        names = (character.name for character in self._characters if character.role == role)
        return next(names, self._characters[0].name)

    def _create_order_error(self, part_name: str) -> BadOutputError:
        """For a reply that violates the order or the counts of its schema."""
        return BadOutputError(
            f"unexpected {part_name} after section_count={len(self._sections)}"
            f" and panel_count={len(self._panels)}"
        )


def validate_outcome(outcome: Outcome) -> None:
    if outcome == "unreadable":
        raise EmptySourceError("the model found nothing readable in the source")
    if outcome == "learner_at_risk":
        raise LearnerAtRiskError("the model found that the learner may be in danger")
