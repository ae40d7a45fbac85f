import pytest

from tests.sources.documents import (
    create_paragraph,
    create_run,
    create_style,
    read_lines,
    wrap_runs,
)

BEGIN, SEPARATE, END = (
    f'<w:r><w:fldChar w:fldCharType="{name}"/></w:r>' for name in ("begin", "separate", "end")
)
FIELD_CODE = "<w:r><w:instrText>ADDIN ZOTERO_ITEM</w:instrText></w:r>"
SUPERSCRIPT = '<w:vertAlign w:val="superscript"/>'
STYLES = create_style("Answer", "<w:rPr><w:vanish/></w:rPr>") + create_style(
    "Wrong", "<w:rPr><w:strike/></w:rPr>"
)


def create_field(code, result):
    return BEGIN + code + SEPARATE + create_run(result) + END


def create_math_run(text, properties=""):
    return f"<m:r><w:rPr>{properties}</w:rPr><m:t>{text}</m:t></m:r>"


HALF = f"<m:num>{create_math_run(1)}</m:num><m:den>{create_math_run(2)}</m:den>"
VISIBLE_CONTENTS = {
    "hyperlink": (f"<w:hyperlink>{create_run('link')}</w:hyperlink>", "link"),
    "content control": (f"<w:sdt><w:sdtContent>{create_run('5')}</w:sdtContent></w:sdt>", "5"),
    "insertion": (f"<w:ins>{create_run('new')}</w:ins>", "new"),
    "field": (create_field(FIELD_CODE, "Smith 2020"), "Smith 2020"),
    "field in a field code": (create_field(create_field(FIELD_CODE, "code"), "result"), "result"),
    "unterminated field": (BEGIN + create_run("text"), "text"),
    "split exponent": (create_run("-", SUPERSCRIPT) + create_run("3", SUPERSCRIPT), "⁻³"),
    "subscript": (create_run("2", '<w:vertAlign w:val="subscript"/>'), "₂"),
    "strikeout": (create_run("48", "<w:strike/>"), "[Struck out: 48]"),
    "double strikeout": (create_run("48", "<w:dstrike/>"), "[Struck out: 48]"),
    "strikeout style": (create_run("48", '<w:rStyle w:val="Wrong"/>'), "[Struck out: 48]"),
    "strikeout off": (create_run("46", '<w:rStyle w:val="Wrong"/><w:strike w:val="0"/>'), "46"),
    "symbol": ('<w:r><w:sym w:font="Symbol" w:char="F06D"/></w:r>', "μ"),
    "symbol font": (create_run("m", '<w:rFonts w:ascii="Symbol"/>'), "μ"),
    "non-breaking hyphen": ("<w:r><w:noBreakHyphen/></w:r>", "-"),
    "check box": (
        "<w:r><w:fldChar><w:ffData><w:checkBox><w:checked/></w:checkBox></w:ffData></w:fldChar></w:r>",
        "☒",
    ),
    "ruby": (
        f"<w:r><w:ruby><w:rt>{create_run('みず')}</w:rt>"
        f"<w:rubyBase>{create_run('水')}</w:rubyBase></w:ruby></w:r>",
        "水(みず)",
    ),
    "equation": (f"<m:oMath><m:f>{HALF}</m:f>{create_math_run('m')}</m:oMath>", "(1/2)m"),
    "struck term": (
        f"<m:oMath>{create_math_run('kg', '<w:strike/>')}</m:oMath>",
        "[Struck out: kg]",
    ),
}
INVISIBLE_CONTENTS = {
    "deletion": "<w:del><w:r><w:delText>old</w:delText><w:tab/></w:r></w:del>",
    "origin of a move": f"<w:moveFrom>{create_run('moved')}</w:moveFrom>",
    "hidden text": create_run("answer", "<w:vanish/>"),
    "hidden style": create_run("answer", '<w:rStyle w:val="Answer"/>'),
    "field without a result": BEGIN + FIELD_CODE + END,
    "deleted term": f"<m:oMath><w:del>{create_math_run('x')}</w:del></m:oMath>",
    "deleted fraction": (
        f"<m:oMath><m:f><m:fPr><m:ctrlPr><w:del/></m:ctrlPr></m:fPr>{HALF}</m:f></m:oMath>"
    ),
}


@pytest.mark.parametrize(("content", "expected"), VISIBLE_CONTENTS.values(), ids=VISIBLE_CONTENTS)
def test_reads_inline_content(content, expected):
    body = wrap_runs(create_run("A"), content, create_run("Z"))

    assert read_lines(body, styles=STYLES) == [f"A{expected}Z"]


@pytest.mark.parametrize("content", INVISIBLE_CONTENTS.values(), ids=INVISIBLE_CONTENTS)
def test_omits_content_that_word_does_not_show(content):
    body = wrap_runs(create_run("A"), content, create_run("Z"))

    assert read_lines(body, styles=STYLES) == ["AZ"]


def test_omits_a_paragraph_whose_style_is_hidden():
    body = create_paragraph("Question") + create_paragraph("42", '<w:pStyle w:val="Answer"/>')

    assert read_lines(body, styles=STYLES) == ["Question"]


def test_joins_paragraphs_whose_break_was_deleted():
    body = create_paragraph("Osmo", "<w:rPr><w:del/></w:rPr>") + create_paragraph("sis")

    assert read_lines(body) == ["Osmosis"]


def test_writes_each_display_equation_on_its_own_line():
    equations = "".join(f"<m:oMath>{create_math_run(text)}</m:oMath>" for text in ("x=1", "2y=4"))

    assert read_lines(wrap_runs(f"<m:oMathPara>{equations}</m:oMathPara>")) == ["x=1", "2y=4"]
