import pytest

from panelwise.lessons.repairs import shuffle_choices
from panelwise.lessons.schemas import Question
from tests.support.api import parse_log, post_lesson
from tests.support.factories import (
    create_equations_figure,
    create_figure,
    create_lesson_output,
    create_question,
    load_file_source,
)
from tests.support.mock_openai import create_output_reply

BARS = [{"label": "Sun", "value": 9.5}, {"label": "Shade", "value": 2}]
BAR_CHART = create_figure("bar_chart", unit="g", bars=BARS)
INVALID_FIGURES = {
    "too few cells": create_figure(
        "comparison", columns=["A", "B", "C"], rows=[{"label": "Size", "cells": ["1", "2"]}] * 2
    ),
    "value that is not finite": BAR_CHART | {"bars": [{"label": "Sun", "value": 1e999}] * 2},
    "LaTeX in a label": BAR_CHART | {"unit": r"\mathrm{g}"},
    "blank label": BAR_CHART | {"unit": " "},
    "unknown kind": create_figure("pie_chart"),
}


@pytest.fixture
def generate_lesson(client, mock_openai):
    async def generate_lesson(output, **request_overrides):
        mock_openai.reply = create_output_reply(output)
        return (await post_lesson(client, **request_overrides)).json()

    return generate_lesson


async def test_trims_a_long_bubble_at_a_sentence(generate_lesson):
    bubble = {"speakerRole": "guide", "text": "Leaves use light. " * 10}

    lesson = await generate_lesson(create_lesson_output(panel={"bubbles": [bubble]}))

    assert lesson["panels"][0]["bubbles"][0]["text"] == " ".join(["Leaves use light."] * 7)


async def test_logs_the_count_of_each_repair(generate_lesson, log_stream):
    await generate_lesson(create_lesson_output(title="Leaf " * 20, section={"sourcePages": [9]}))

    repair_counts = parse_log(log_stream.getvalue())[-1]["repair_counts"]
    assert repair_counts == {"trimmed_text": 1, "dropped_source_page": 3}


async def test_drops_source_pages_outside_the_document(generate_lesson):
    pages = {"sourcePages": [61, 60, 0, 2, 2, -1]}
    output = create_lesson_output(section=pages, omittedTopics=[{"topic": "Roots", **pages}])

    lesson = await generate_lesson(output, source=load_file_source("pages-60.pdf"))

    assert lesson["sections"][0]["sourcePages"] == [2, 60]
    assert lesson["omittedTopics"][0]["sourcePages"] == [2, 60]


@pytest.mark.parametrize("source_type", ["prompt", "text"])
async def test_a_source_without_pages_has_no_source_pages(generate_lesson, source_type):
    output = create_lesson_output(section={"sourcePages": [1]})

    lesson = await generate_lesson(output, source={"type": source_type, "text": "Osmosis"})

    assert lesson["sections"][0]["sourcePages"] == []


@pytest.mark.parametrize("figure", INVALID_FIGURES.values(), ids=INVALID_FIGURES)
async def test_drops_an_invalid_figure(generate_lesson, figure):
    lesson = await generate_lesson(create_lesson_output(panel={"figure": figure}))

    assert [panel["figure"] for panel in lesson["panels"]] == [None] * 6


async def test_keeps_only_the_first_figure_of_a_section(generate_lesson):
    lesson = await generate_lesson(create_lesson_output(panel={"figure": BAR_CHART}))

    assert [panel["figure"] for panel in lesson["panels"]] == [BAR_CHART, None] * 3


async def test_typesets_an_equation(generate_lesson):
    output = create_lesson_output(panel={"figure": create_equations_figure(r"\frac{1}{2}")})

    lesson = await generate_lesson(output)

    assert lesson["panels"][0]["figure"]["lines"][0]["typeset"]["pathData"].startswith("M")


async def test_the_first_panel_is_always_a_two_shot(generate_lesson):
    lesson = await generate_lesson(create_lesson_output(panel={"shot": "close_up"}))

    assert [panel["shot"] for panel in lesson["panels"][:2]] == ["two_shot", "close_up"]


async def test_a_close_up_with_two_speakers_becomes_a_two_shot(generate_lesson):
    bubbles = [{"speakerRole": role, "text": "Aye!"} for role in ("guide", "learner")]
    output = create_lesson_output(panel={"shot": "close_up", "bubbles": bubbles})

    lesson = await generate_lesson(output)

    assert lesson["panels"][1]["shot"] == "two_shot"


async def test_drops_a_question_with_a_repeated_choice(generate_lesson):
    question = create_question()
    question["choices"][1]["text"] = question["choices"][0]["text"]

    lesson = await generate_lesson(create_lesson_output(section={"question": question}))

    assert lesson["sections"][0]["question"] is None


def test_shuffling_moves_the_right_choice_to_every_index():
    questions = [Question(**create_question(text=f"Case {index}?")) for index in range(30)]

    right_choices = {
        (question.correct_choice_index, question.choices[question.correct_choice_index].text)
        for question in map(shuffle_choices, questions)
    }

    assert right_choices == {(0, "Light"), (1, "Light"), (2, "Light")}


async def test_source_pages_keep_the_numbering_of_the_whole_file(generate_lesson):
    pages = {"sourcePages": [1, 3, 4]}
    output = create_lesson_output(section=pages, omittedTopics=[{"topic": "Roots", **pages}])
    page_ranges = [{"firstPage": 7, "lastPage": 8}, {"firstPage": 61, "lastPage": 61}]
    source = {**load_file_source("pages-61.pdf"), "pageRanges": page_ranges}

    lesson = await generate_lesson(output, source=source)

    assert lesson["sections"][0]["sourcePages"] == [7, 61]
    assert lesson["omittedTopics"][0]["sourcePages"] == [7, 61]
