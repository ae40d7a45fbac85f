"""Corrects the mistakes of the model that are not worth a failed lesson."""

from random import Random

from panelwise.errors import BadOutputError
from panelwise.lessons.output import GeneratedPanel, PanelText
from panelwise.lessons.schemas import Question
from panelwise.model_output import parse_output, record_repair
from panelwise.schemas import Shot


def parse_panel(json_text: str, allow_latex: bool) -> GeneratedPanel:
    """Drops an invalid figure. Invalid text elsewhere in the panel raises."""
    try:
        return parse_output(GeneratedPanel, json_text, allow_latex=allow_latex)
    except BadOutputError:
        panel_text = parse_output(PanelText, json_text, allow_latex=allow_latex)
    record_repair("dropped_figure")
    return GeneratedPanel(**dict(panel_text), figure=None)


def repair_shot(panel: PanelText, panel_index: int) -> Shot:
    """The first panel is the cover, and a `close_up` shows only one speaker."""
    speaker_count = len({bubble.speaker_role for bubble in panel.bubbles})
    needs_two_shot = panel_index == 0 or (panel.shot == "close_up" and speaker_count > 1)
    if needs_two_shot and panel.shot != "two_shot":
        record_repair("changed_shot")
        return "two_shot"
    return panel.shot


def repair_question(question: Question | None) -> Question | None:
    """Drops a question with a repeated choice, which could mark a right answer as wrong."""
    if question is None or len({item.text for item in question.choices}) < len(question.choices):
        record_repair("dropped_question")
        return None
    return shuffle_choices(question)


def shuffle_choices(question: Question) -> Question:
    """Models favor one index for the right choice. The same question always gets the same order."""
    choices = Random(question.text).sample(question.choices, len(question.choices))
    correct_choice_index = choices.index(question.choices[question.correct_choice_index])
    return Question(text=question.text, choices=choices, correct_choice_index=correct_choice_index)


def repair_source_pages(model_pages: list[int], page_numbers: tuple[int, ...]) -> list[int]:
    """Converts the model's count from 1 to `page_numbers`, dropping pages that it did not get."""
    valid_pages = {page for page in model_pages if 1 <= page <= len(page_numbers)}
    record_repair("dropped_source_page", len(set(model_pages) - valid_pages))
    return [page_numbers[page - 1] for page in sorted(valid_pages)]
