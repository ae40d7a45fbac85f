import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from panelwise.errors import BadOutputError
from panelwise.json_scanner import JsonScanner


def scan_deltas(*deltas):
    scanner = JsonScanner()
    return [value for delta in deltas for value in scanner.scan_delta(delta)]


def test_yields_each_value_with_its_path():
    assert scan_deltas('{"a": [1, {"b": "c"}], "d": null, "e": "f"') == [
        (("a", 1, "b"), '"c"'),
        (("a", 1), '{"b": "c"}'),
        (("a",), '[1, {"b": "c"}]'),
        (("e",), '"f"'),
    ]


def test_does_not_yield_an_unfinished_value():
    assert scan_deltas('{"a": {"b": "c\\"}') == []


@settings(derandomize=True, deadline=None)
@given(st.lists(st.text('{}[],:"\\\né😀')), st.integers(1, 5))
def test_any_strings_survive_any_split(texts, delta_length):
    document = json.dumps(texts)
    deltas = [document[start:][:delta_length] for start in range(0, len(document), delta_length)]

    assert [json.loads(json_text) for _, json_text in scan_deltas(*deltas)] == [*texts, texts]


def test_a_token_outside_the_document_is_bad_output():
    with pytest.raises(BadOutputError):
        scan_deltas("{}}")
