"""A whole lesson as the model would write it, and the reply that holds it."""

import json

from panelwise.lessons.output import GeneratedPanel, SectionEnding
from panelwise.lessons.schemas import LessonEnding, LessonOpening, PartialLesson
from panelwise.schemas import ApiModel, Phrase


class SectionOpening(ApiModel):
    heading: Phrase
    panels: list[GeneratedPanel]


# Pydantic puts the fields of the last base first.
class SectionScript(SectionEnding, SectionOpening):
    pass


class LessonScript(LessonEnding, LessonOpening):
    sections: list[SectionScript]

    @property
    def panels(self) -> list[GeneratedPanel]:
        return [panel for section in self.sections for panel in section.panels]


def format_reply(json_value: object) -> str:
    return json.dumps(json_value, ensure_ascii=False, separators=(",", ":"))


def format_lesson_reply(script: LessonScript, partial_lesson: PartialLesson | None = None) -> str:
    """Omits as many sections and panels as `partial_lesson` has."""
    sections = [section.model_dump() for section in script.sections]
    lesson: dict[str, object] = {"sectionCount": len(sections)}
    if partial_lesson is None:
        lesson |= script.model_dump(include=set(LessonOpening.model_fields))
    else:
        saved = partial_lesson.count_parts()
        del sections[: saved.section_count]
        if saved.has_open_section and sections:
            open_section = sections.pop(0)
            del open_section["heading"], open_section["panels"][: saved.open_panel_count]
            lesson["openSection"] = open_section
    if sections:
        lesson["sections"] = sections
    lesson |= script.model_dump(include=set(LessonEnding.model_fields))
    return format_reply({"outcome": "lesson", "lesson": lesson})
