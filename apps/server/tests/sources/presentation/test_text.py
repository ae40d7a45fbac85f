# ruff: noqa: RUF001

import pytest

from tests.sources.presentations import create_paragraph, create_run, create_shape

SUPERSCRIPT = '<a:rPr baseline="30000"/>'
SUBSCRIPT = '<a:rPr baseline="-25000"/>'


def read_runs(presentation, *runs):
    presentation.add_slide(create_shape(f"<a:p>{''.join(runs)}</a:p>"))
    return presentation.read_lines()


def read_paragraphs(presentation, *paragraphs):
    presentation.add_slide(create_shape("".join(paragraphs)))
    return presentation.read_lines()


def create_list_item(text, scheme="arabicPeriod", level=0, start_number=1):
    numbering = f'<a:buAutoNum type="{scheme}" startAt="{start_number}"/>'
    return create_paragraph(text, f'<a:pPr lvl="{level}">{numbering}</a:pPr>')


def test_joins_runs_that_split_a_word(presentation):
    assert read_runs(presentation, create_run("accel"), create_run("eration")) == ["acceleration"]


def test_keeps_a_run_that_is_only_a_space(presentation):
    assert read_runs(presentation, create_run("net"), create_run(" "), create_run("force")) == [
        "net force"
    ]


def test_starts_a_line_at_a_line_break(presentation):
    assert read_runs(presentation, create_run("Mass"), "<a:br/>", create_run("Time")) == [
        "Mass",
        "Time",
    ]


def test_reads_the_text_of_a_field(presentation):
    field = '<a:fld type="datetime1"><a:t>3 May</a:t></a:fld>'

    assert read_runs(presentation, create_run("Due "), field) == ["Due 3 May"]


def test_omits_a_paragraph_that_is_only_the_slide_number(presentation):
    slide_number = '<a:p><a:fld type="slidenum"><a:t>7</a:t></a:fld></a:p>'

    assert read_paragraphs(presentation, create_paragraph("Mass"), slide_number) == ["Mass"]


@pytest.mark.parametrize(
    ("base", "script", "properties", "expected"),
    [
        ("10", "8", SUPERSCRIPT, "10⁸"),
        ("10", "–19", SUPERSCRIPT, "10⁻¹⁹"),
        ("CO", "2", SUBSCRIPT, "CO₂"),
        ("10", "8", '<a:rPr baseline="30%"/>', "10⁸"),
        ("CO", "2", '<a:rPr baseline="-5999"/>', "CO₂"),
    ],
)
def test_writes_a_script_in_unicode(presentation, base, script, properties, expected):
    assert read_runs(presentation, create_run(base), create_run(script, properties)) == [expected]


def test_marks_a_script_that_has_no_unicode_form(presentation):
    assert read_runs(presentation, create_run("F"), create_run("drag", SUBSCRIPT)) == ["F_(drag)"]


def test_joins_the_runs_of_one_exponent(presentation):
    exponent = create_run("1", SUPERSCRIPT) + create_run(".4", SUPERSCRIPT)

    assert read_runs(presentation, create_run("V"), exponent) == ["V^(1.4)"]


def test_ignores_a_slight_baseline_shift(presentation):
    assert read_runs(presentation, create_run("1914", '<a:rPr baseline="1200"/>')) == ["1914"]


@pytest.mark.parametrize(
    ("text", "font", "expected"),
    [
        ("Dl", '<a:latin typeface="Symbol"/>', "Δλ"),
        ("5 \uf06dm", '<a:sym typeface="Symbol"/>', "5 μm"),
        ("\uf0a3\uf0b1\uf0de\uf0e5\uf0f2", '<a:sym typeface="Symbol"/>', "≤±⇒∑∫"),
        ("DNA \uf0e0 RNA", '<a:sym typeface="Wingdings"/>', "DNA → RNA"),
    ],
)
def test_decodes_a_symbol_font(presentation, text, font, expected):
    assert read_runs(presentation, create_run(text, f"<a:rPr>{font}</a:rPr>")) == [expected]


def test_indents_a_bullet_by_its_level(presentation):
    nested = create_paragraph("Nucleus", '<a:pPr lvl="2"/>')

    assert read_paragraphs(presentation, create_paragraph("Cell"), nested) == [
        "Cell",
        "    Nucleus",
    ]


def test_restarts_a_nested_list_under_each_item(presentation):
    lines = read_paragraphs(
        presentation,
        create_list_item("Heat"),
        create_list_item("Stir", "alphaLcParenR", level=1),
        create_list_item("Cool"),
        create_list_item("Filter", "alphaLcParenR", level=1),
    )

    assert lines == ["1. Heat", "  a. Stir", "2. Cool", "  a. Filter"]


def test_numbers_a_list_from_its_start_number(presentation):
    items = [create_list_item(text, "romanUcPeriod", start_number=9) for text in ("Heat", "Cool")]

    assert read_paragraphs(presentation, *items) == ["IX. Heat", "X. Cool"]
