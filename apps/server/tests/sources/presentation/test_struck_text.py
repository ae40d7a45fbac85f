import pytest

from tests.sources.presentations import create_run, create_shape

STRIKE = '<a:rPr strike="sngStrike"/>'
STRUCK_LIST_STYLE = '<a:lstStyle><a:lvl1pPr><a:defRPr strike="sngStrike"/></a:lvl1pPr></a:lstStyle>'
STRUCK_CONTENTS = {
    "split runs": create_run("4", STRIKE) + create_run("8", STRIKE),
    "double line": create_run("48", '<a:rPr strike="dblStrike"/>'),
    "math run": f"<a14:m><m:oMath><m:r>{STRIKE}<m:t>48</m:t></m:r></m:oMath></a14:m>",
    "cancelled term": "<a14:m><m:oMath><m:borderBox><m:borderBoxPr><m:strikeBLTR/></m:borderBoxPr>"
    "<m:e><m:r><m:t>48</m:t></m:r></m:e></m:borderBox></m:oMath></a14:m>",
}


@pytest.mark.parametrize("content", STRUCK_CONTENTS.values(), ids=STRUCK_CONTENTS)
def test_marks_struck_text(presentation, content):
    presentation.add_slide(create_shape(f"<a:p>{content}{create_run(' 46')}</a:p>"))

    assert presentation.read_lines() == ["[Struck out: 48] 46"]


def test_inherits_the_strike_of_the_list_style_unless_a_run_overrides_it(presentation):
    runs = create_run("48 ") + create_run("46", '<a:rPr strike="noStrike"/>')
    presentation.add_slide(create_shape(f"{STRUCK_LIST_STYLE}<a:p>{runs}</a:p>"))

    assert presentation.read_lines() == ["[Struck out: 48] 46"]
