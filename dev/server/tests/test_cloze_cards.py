import pytest

from panelwise.errors import BadOutputError
from panelwise.flashcards.schemas import FlashcardsRequest, SectionText
from panelwise_dev.cloze_cards import build_cloze_cards


def create_request(*body_texts, card_count=10):
    sections = [SectionText(heading="Heading", body_text=body_text) for body_text in body_texts]
    return FlashcardsRequest(summary="Summary", sections=sections, card_count=card_count)


@pytest.mark.parametrize(
    ("sentence", "expected_question", "expected_answer"),
    [
        ("Water evaporates in the sun.", "Water _____ in the sun.", "evaporates"),
        ("Pi is 3.14.", "Pi is _____.", "3.14"),
        ("水蒸気が雲になる。", "_____が雲になる。", "水蒸気"),
        ("يتبخر الماء بالحرارة.", "يتبخر الماء _____.", "بالحرارة"),
    ],
)
def test_first_card_blanks_the_longest_term(sentence, expected_question, expected_answer):
    card = build_cloze_cards(create_request(sentence))[0]

    assert (card.question, card.answer) == (expected_question, expected_answer)


def test_10_cards_cover_8_sections():
    body_texts = [f"Section {index} opens here. Section {index} ends here." for index in range(8)]

    cards = build_cloze_cards(create_request(*body_texts))

    assert {card.section_index for card in cards} == set(range(8))


def test_questions_are_distinct_when_terms_run_out():
    cards = build_cloze_cards(create_request("Ice melts.", card_count=30))

    assert len({card.question for card in cards}) == 30


def test_sections_without_words_raise_bad_output():
    with pytest.raises(BadOutputError):
        build_cloze_cards(create_request("?!"))
