"""The section and panel counts that keep a lesson within its limits.

A JSON schema cannot limit the total length of nested arrays. So the model first chooses a section
count, and that choice limits the panels of each section.
"""

import math
from dataclasses import dataclass

from panelwise.schemas import MAX_PANEL_COUNT, MAX_SECTION_COUNT

MIN_SECTION_COUNT = 3
MIN_PANEL_COUNT = 6
MAX_PANELS_PER_SECTION = 4


@dataclass(frozen=True)
class SavedCounts:
    """`section_count` and `panel_count` exclude the open section, whose end is not written."""

    section_count: int = 0
    panel_count: int = 0
    has_open_section: bool = False
    open_panel_count: int = 0


@dataclass(frozen=True)
class LessonPlan:
    """The lesson's total section count, and the panel limits of each unfinished section."""

    section_count: int
    min_panel_count: int
    max_panel_count: int


def list_plans(saved: SavedCounts) -> list[LessonPlan]:
    section_counts = range(MIN_SECTION_COUNT, MAX_SECTION_COUNT + 1)
    return [plan for count in section_counts if (plan := find_plan(saved, count))]


def find_plan(saved: SavedCounts, section_count: int) -> LessonPlan | None:
    unfinished_count = section_count - saved.section_count
    if unfinished_count < 0:
        return None
    if unfinished_count == 0:
        can_end = not saved.has_open_section and saved.panel_count >= MIN_PANEL_COUNT
        return LessonPlan(section_count, 0, 0) if can_end else None

    min_panel_count = max(1, math.ceil((MIN_PANEL_COUNT - saved.panel_count) / unfinished_count))
    max_panel_count = min(
        MAX_PANELS_PER_SECTION, (MAX_PANEL_COUNT - saved.panel_count) // unfinished_count
    )
    if max_panel_count < max(min_panel_count, saved.open_panel_count):
        return None
    return LessonPlan(section_count, min_panel_count, max_panel_count)
