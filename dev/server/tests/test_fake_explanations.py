import pytest

from panelwise.explanations.schemas import ExplanationRequest
from panelwise_dev.fake_explanations import NO_KEY_NOTICE, build_explanation
from panelwise_dev.samples import SAMPLES

BODY_TEXT = "Water evaporates in the sun. Vapor cools into clouds. Rain fills the rivers."


def create_request(body_text, mode="simpler", question=None):
    return ExplanationRequest(
        language_tag="en",
        characters=[{"name": "Pip", "role": "guide", "appearance": "A parrot"}],
        story_voice="Warm",
        section={"heading": "Water", "bodyText": body_text, "panelTexts": ["The sea warms up."]},
        subject={"kind": "panel", "text": "The sea warms up."},
        mode=mode,
        question=question,
    )


@pytest.mark.parametrize("sample", SAMPLES.values(), ids=SAMPLES)
def test_a_sample_section_gets_its_written_answer(sample):
    request = create_request(sample.own_theme_script.sections[1].body_text, "step_by_step")

    assert build_explanation(request).bubbles == sample.explanations[1].step_by_step


def test_a_question_gets_the_notice_and_the_closest_sentence():
    explanation = build_explanation(create_request(BODY_TEXT, "question", "What are the clouds?"))

    assert explanation.bubbles[:2] == [NO_KEY_NOTICE, "Vapor cools into clouds."]


def test_quotes_the_panels_of_a_section_without_body_text():
    assert build_explanation(create_request(None)).bubbles == [NO_KEY_NOTICE, "The sea warms up."]
