import pytest

from panelwise.corrections.schemas import CorrectionsRequest
from panelwise_dev.rewordings import find_replacements


def rewrite_text(old_text, new_text, text):
    request = CorrectionsRequest.model_validate(
        {
            "edits": [{"oldText": old_text, "newText": new_text}],
            "texts": [{"id": "a", "text": text}],
        }
    )
    return [replacement.new_passage for replacement in find_replacements(request)]


def test_rewrites_a_spelled_number():
    passages = rewrite_text("In 476", "In 480", "It fell in four hundred seventy-six.")

    assert passages == ["It fell in four hundred eighty."]


def test_rewrites_a_capitalized_plural():
    assert rewrite_text("The emperor fled", "The consul fled", "Two Emperors") == ["Two Consuls"]


@pytest.mark.parametrize(
    ("old_text", "new_text", "text"),
    [("the end", "an end", "The fall"), ("20 years", "30 years", "twenty-one years")],
    ids=["common word", "part of another number"],
)
def test_leaves_an_unrelated_text(old_text, new_text, text):
    assert rewrite_text(old_text, new_text, text) == []
