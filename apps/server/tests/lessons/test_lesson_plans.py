from dataclasses import replace

import pytest
from pydantic import ValidationError

from panelwise.lessons.output_schema import create_lesson_output_type
from panelwise.lessons.plans import LessonPlan, SavedCounts, list_plans
from tests.support.factories import create_lesson_output


def list_next_counts(saved, plan):
    """Returns the counts after each part that `plan` lets the model write next."""
    if not saved.has_open_section:
        is_finished = saved.section_count == plan.section_count
        return [] if is_finished else [SavedCounts(saved.section_count, saved.panel_count, True)]
    next_counts = []
    if saved.open_panel_count < plan.max_panel_count:
        next_counts.append(replace(saved, open_panel_count=saved.open_panel_count + 1))
    if saved.open_panel_count >= plan.min_panel_count:
        panel_count = saved.panel_count + saved.open_panel_count
        next_counts.append(SavedCounts(saved.section_count + 1, panel_count))
    return next_counts


@pytest.fixture(scope="module")
def reachable_states():
    """Each (counts, plan) that a lesson can reach, with any number of cuts and continuations."""
    states = set()
    pending = [(SavedCounts(), plan) for plan in list_plans(SavedCounts())]
    while pending:
        saved, plan = state = pending.pop()
        if state not in states:
            states.add(state)
            for counts in list_next_counts(saved, plan):
                pending += [(counts, next_plan) for next_plan in [plan, *list_plans(counts)]]
    return states


def test_more_sections_allow_fewer_panels_in_each():
    assert list_plans(SavedCounts()) == [
        LessonPlan(3, 2, 4),
        LessonPlan(4, 2, 4),
        LessonPlan(5, 2, 3),
        LessonPlan(6, 1, 2),
        LessonPlan(7, 1, 2),
        LessonPlan(8, 1, 2),
    ]


def test_every_cut_can_continue_to_its_planned_section_count(reachable_states):
    for saved, plan in reachable_states:
        assert plan.section_count in [option.section_count for option in list_plans(saved)]


def test_every_finished_lesson_has_6_to_16_panels(reachable_states):
    panel_counts = {
        saved.panel_count for saved, plan in reachable_states if not list_next_counts(saved, plan)
    }

    assert panel_counts == set(range(6, 17))


@pytest.mark.parametrize("panel_counts", [[2, 2, 2], [4, 4, 4, 4], [2] * 8])
def test_the_schema_accepts_a_lesson_within_the_limits(panel_counts):
    output = create_lesson_output(panel_counts=panel_counts)

    assert create_lesson_output_type(None).model_validate(output).model_dump() == output


@pytest.mark.parametrize("panel_counts", [[2, 2, 1], [4, 4, 4, 3, 2], [3, 3]])
def test_the_schema_prevents_a_lesson_outside_the_limits(panel_counts):
    output = create_lesson_output(panel_counts=panel_counts)

    with pytest.raises(ValidationError):
        create_lesson_output_type(None).model_validate(output)


def test_the_schema_puts_the_panels_before_the_notes():
    definitions = create_lesson_output_type(None).model_json_schema()["$defs"]

    assert list(definitions["SectionOf2To4"]["properties"])[:3] == ["heading", "panels", "bodyText"]
