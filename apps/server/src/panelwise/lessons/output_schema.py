"""Builds the model whose JSON schema constrains a new lesson, or the rest of a saved one."""

import operator
from functools import cache, lru_cache, reduce
from typing import Any, Literal

from pydantic import BaseModel, conlist, create_model

from panelwise.lessons.output import GeneratedPanel, Outcome, SectionEnding
from panelwise.lessons.plans import LessonPlan, SavedCounts, list_plans
from panelwise.lessons.schemas import LessonEnding, LessonOpening, Question
from panelwise.schemas import ApiModel, Phrase


@lru_cache(maxsize=32)
def create_lesson_output_type(saved: SavedCounts | None) -> type[BaseModel]:
    """`saved` is None for a new lesson."""
    lesson_types = [create_lesson_type(plan, saved) for plan in list_plans(saved or SavedCounts())]
    lesson_union = reduce(operator.or_, [*lesson_types, None])
    return create_output_type("LessonOutput", {"outcome": Outcome, "lesson": lesson_union})


def create_lesson_type(plan: LessonPlan, saved: SavedCounts | None) -> type[BaseModel]:
    fields: dict[str, Any] = {"section_count": Literal[plan.section_count]}
    new_section_count = plan.section_count
    if saved is None:
        fields |= get_fields(LessonOpening)
    else:
        new_section_count -= saved.section_count
        if saved.has_open_section:
            new_section_count -= 1
            fields["open_section"] = create_open_section_type(
                max(0, plan.min_panel_count - saved.open_panel_count),
                plan.max_panel_count - saved.open_panel_count,
            )
    if new_section_count:
        section_type = create_section_type(plan.min_panel_count, plan.max_panel_count)
        fields["sections"] = conlist(
            section_type, min_length=new_section_count, max_length=new_section_count
        )
    return create_output_type(f"LessonOf{plan.section_count}", fields | get_fields(LessonEnding))


@cache
def create_section_type(min_panel_count: int, max_panel_count: int) -> type[BaseModel]:
    fields = get_fields(create_open_section_type(min_panel_count, max_panel_count))
    return create_output_type(
        f"SectionOf{min_panel_count}To{max_panel_count}", {"heading": Phrase, **fields}
    )


@cache
def create_open_section_type(min_panel_count: int, max_panel_count: int) -> type[BaseModel]:
    fields = {
        "panels": conlist(GeneratedPanel, min_length=min_panel_count, max_length=max_panel_count),
        **get_fields(SectionEnding),
        "question": Question,
    }
    return create_output_type(f"OpenSectionOf{min_panel_count}To{max_panel_count}", fields)


def get_fields(model_type: type[BaseModel]) -> dict[str, Any]:
    return {name: field.rebuild_annotation() for name, field in model_type.model_fields.items()}


def create_output_type(name: str, fields: dict[str, Any]) -> type[BaseModel]:
    return create_model(name, __config__=ApiModel.model_config, **fields)
