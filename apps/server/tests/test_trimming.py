import pytest

from panelwise.trimming import trim_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        pytest.param("Exactly 20 letters!!", "Exactly 20 letters!!", id="at the limit"),
        pytest.param("Leaves use light. Roots do not.", "Leaves use light.", id="sentence"),
        pytest.param("Leaves drink, slowly and daily", "Leaves drink…", id="word"),
        pytest.param("No. Leaves make their own food", "No. Leaves make…", id="short sentence"),
        pytest.param("The value is 3.14159265 here", "The value is…", id="decimal point"),
        pytest.param(
            "葉は光を使って糖を作ります。根は水を吸い上げます。",
            "葉は光を使って糖を作ります。",
            id="Japanese",
        ),
        pytest.param("x" * 21, "x" * 19 + "…", id="no boundary"),
    ],
)
def test_trims_to_20_characters(text, expected):
    assert trim_text(text, 20) == expected
