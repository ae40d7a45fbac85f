"""The model-written lessons in `sample_lessons/`. A bubble's speaker is a character role."""

import re
from pathlib import Path

from panelwise.flashcards.schemas import Flashcard, SectionText
from panelwise.lessons.schemas import GeneratedLesson
from panelwise.schemas import ApiModel

SAMPLE_DIRECTORY = Path(__file__).parent / "sample_lessons"


class Sample(ApiModel):
    """The first 10 and the first 20 of `cards` each cover every section."""

    prompt: str
    lesson: GeneratedLesson
    cards: list[Flashcard]


SAMPLES = {
    path.stem: Sample.model_validate_json(path.read_bytes())
    for path in sorted(SAMPLE_DIRECTORY.glob("*.json"))
}
FALLBACK_SAMPLE = SAMPLES["how-to-study"]


def find_sample_by_prompt(prompt: str) -> Sample | None:
    """Ignores case, spacing and punctuation."""
    for sample in SAMPLES.values():
        if normalize_prompt(sample.prompt) == normalize_prompt(prompt):
            return sample
    return None


def find_sample_by_sections(sections: list[SectionText]) -> Sample | None:
    """An edited transcript matches no sample, because the written cards could contradict it."""
    body_texts = [section.body_text for section in sections]
    for sample in SAMPLES.values():
        if [section.body_text for section in sample.lesson.sections] == body_texts:
            return sample
    return None


def normalize_prompt(prompt: str) -> str:
    return re.sub(r"\W", "", prompt.casefold())
