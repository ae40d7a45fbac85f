import pytest

from panelwise_dev.samples import SAMPLES
from tests.support import post_flashcards, post_lesson


@pytest.fixture(params=SAMPLES)
def sample(request):
    return SAMPLES[request.param]


def test_prompt_returns_its_sample_lesson(client, sample):
    lesson = post_lesson(client, {"type": "prompt", "text": sample.prompt}).json()

    assert lesson["title"] == sample.lesson.title


def test_sample_lesson_returns_its_30_written_cards(client, sample):
    cards = post_flashcards(client, sample.lesson.model_dump(), card_count=30).json()["cards"]

    assert cards == [card.model_dump() for card in sample.cards]


def test_10_cards_cover_every_section(client, sample):
    cards = post_flashcards(client, sample.lesson.model_dump(), card_count=10).json()["cards"]

    assert {card["sectionIndex"] for card in cards} == set(range(len(sample.lesson.sections)))


def test_speakers_are_roles(sample):
    speakers = {bubble.speaker for panel in sample.lesson.panels for bubble in panel.bubbles}

    assert speakers == {"guide", "learner"}


def test_no_hint_contains_its_answer(sample):
    hints = [card.hint for card in sample.cards if card.answer.casefold() in card.hint.casefold()]

    assert hints == []
