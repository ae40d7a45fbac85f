import pytest

from panelwise_dev.sentences import split_sentences


@pytest.mark.parametrize(
    ("text", "expected_sentences"),
    [
        ("Ice melts. Why? Heat!", ["Ice melts.", "Why?", "Heat!"]),
        ("Ice\r\n\r\nSteam", ["Ice", "Steam"]),
        ("水が蒸発する。雲ができる。", ["水が蒸発する。", "雲ができる。"]),
        ("لماذا يتبخر الماء؟ بسبب الحرارة.", ["لماذا يتبخر الماء؟", "بسبب الحرارة."]),
    ],
)
def test_splits_at_sentence_ends_and_line_breaks(text, expected_sentences):
    assert split_sentences(text) == expected_sentences


@pytest.mark.parametrize("text", ["Dr. Lee uses 3.14, e.g. for circles.", "V = l*w*h = 2 * 3 * 4"])
def test_keeps_abbreviations_and_formulas_intact(text):
    assert split_sentences(text) == [text]


def test_strips_markdown_formatting():
    sentences = split_sentences("# Cells\n---\n- The **nucleus** holds DNA.\n2. `ATP` is fuel.")

    assert sentences == ["Cells", "The nucleus holds DNA.", "ATP is fuel."]
