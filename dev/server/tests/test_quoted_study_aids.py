import pytest

from panelwise_dev.quoted_study_aids import build_question, find_key_terms

SENTENCES = ["Warm water rises by evaporation.", "Clouds hold droplets.", "Rivers run downhill."]


@pytest.mark.parametrize(
    ("sentence", "expected_terms"),
    [
        ("Osmosis is the movement of water.", ["Osmosis"]),
        ("The water cycle is a loop.", ["water cycle"]),
        ("Gas enters through pores called stomata.", ["stomata"]),
        ("This is the last page.", []),
        ("Ice is cold.", []),
    ],
)
def test_only_a_definition_gives_a_key_term(sentence, expected_terms):
    assert [key_term.term for key_term in find_key_terms([sentence])] == expected_terms


def test_the_right_choice_restores_a_sentence_of_the_source():
    question = build_question(SENTENCES[:1], SENTENCES)

    assert question.text == "Complete your notes: “Warm water rises by _____.”"
    assert question.choices[question.correct_choice_index].text == "evaporation"


def test_a_wrong_choice_quotes_its_own_sentence():
    choice = build_question(SENTENCES[:1], SENTENCES).choices[1]

    assert choice.text == "droplets"
    assert "Clouds hold droplets." in choice.feedback


def test_too_few_terms_give_no_question():
    assert build_question(SENTENCES[:1], SENTENCES[:2]) is None
