import pytest

from panelwise.errors import EmptySourceError, SourceTooLargeError, UnreadableFileError
from tests.sources.documents import (
    create_paragraph,
    create_run,
    create_style,
    read_lines,
    wrap_runs,
)

HEADING_STYLES = (
    create_style("Titre2", '<w:name w:val="heading 2"/>')
    + create_style("Base", '<w:pPr><w:outlineLvl w:val="1"/></w:pPr><w:basedOn w:val="Topic"/>')
    + create_style("Topic", '<w:basedOn w:val="Base"/>')
)
LEVELS = "".join(
    f'<w:lvl w:ilvl="{index}"><w:numFmt w:val="{name}"/><w:lvlText w:val="{pattern}"/></w:lvl>'
    for index, (name, pattern) in enumerate(
        [("decimal", "%1."), ("lowerLetter", "%1%2)"), ("bullet", "o")]
    )
)
NUMBERING = (
    f'<w:abstractNum w:abstractNumId="0">{LEVELS}</w:abstractNum>'
    '<w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>'
    '<w:num w:numId="2"><w:abstractNumId w:val="0"/>'
    '<w:lvlOverride w:ilvl="0"><w:startOverride w:val="7"/></w:lvlOverride></w:num>'
)
FOOTNOTE_REFERENCE = '<w:r><w:footnoteReference w:id="5"/></w:r>'
FOOTNOTES = f'<w:footnote w:id="5">{create_paragraph("For adults")}</w:footnote>'


def create_list_item(level=0, list_id=1):
    properties = f'<w:numPr><w:ilvl w:val="{level}"/><w:numId w:val="{list_id}"/></w:numPr>'
    return create_paragraph("Step", properties)


def create_cell(text, properties=""):
    return f"<w:tc><w:tcPr>{properties}</w:tcPr>{create_paragraph(text)}</w:tc>"


def create_table(*rows):
    return f"<w:tbl>{''.join(f'<w:tr>{row}</w:tr>' for row in rows)}</w:tbl>"


@pytest.mark.parametrize("style_id", ["Titre2", "Topic"])
def test_marks_a_heading_by_its_style(style_id):
    body = create_paragraph("Osmosis", f'<w:pStyle w:val="{style_id}"/>')

    assert read_lines(body, styles=HEADING_STYLES) == ["## Osmosis"]


def test_numbers_each_level_of_a_list():
    body = "".join(map(create_list_item, [0, 1, 1, 2, 0, 1]))

    markers = [line.removesuffix(" Step") for line in read_lines(body, numbering=NUMBERING)]

    assert markers == ["1.", "  1a)", "  1b)", "    -", "2.", "  2a)"]


def test_continues_a_list_after_a_paragraph():
    body = create_list_item() + create_paragraph("Wait") + create_list_item()

    assert read_lines(body, numbering=NUMBERING) == ["1. Step", "Wait", "2. Step"]


def test_restarts_a_list_at_its_start_override():
    body = create_list_item() + create_list_item(list_id=2) * 2

    assert read_lines(body, numbering=NUMBERING) == ["1. Step", "7. Step", "8. Step"]


def test_keeps_the_columns_of_merged_cells():
    table = create_table(
        create_cell("Drug", '<w:gridSpan w:val="2"/>') + create_cell("Dose"),
        create_cell("Aspirin", '<w:vMerge w:val="restart"/>')
        + create_cell("Low")
        + create_cell(75),
        create_cell("", "<w:vMerge/>") + create_cell("High") + create_cell(300),
    )

    assert read_lines(table) == [
        "[Table]",
        "Drug |  | Dose",
        "Aspirin | Low | 75",
        "Aspirin | High | 300",
    ]


def test_keeps_a_nested_table_in_its_cell():
    nested_table = create_table(create_cell("Na") + create_cell("K"))

    lines = read_lines(create_table(f"{create_cell('Ions')}<w:tc>{nested_table}</w:tc>"))

    assert lines == ["[Table]", "Ions | (Na | K)"]


def test_omits_a_deleted_row():
    table = create_table(f"<w:trPr><w:del/></w:trPr>{create_cell('Old')}", create_cell("New"))

    assert read_lines(table) == ["[Table]", "New"]


def test_appends_footnotes_and_endnotes():
    body = wrap_runs(
        create_run(10), FOOTNOTE_REFERENCE, '<w:r><w:endnoteReference w:id="5"/></w:r>'
    )
    endnotes = f'<w:endnote w:id="5">{create_paragraph("Daily")}</w:endnote>'

    lines = read_lines(body, footnotes=FOOTNOTES, endnotes=endnotes)

    assert lines == ["10[^1][^2]", "[^1]: For adults", "[^2]: Daily"]


def test_omits_the_footnote_of_a_deleted_reference():
    body = wrap_runs(create_run("Dose"), f"<w:del>{FOOTNOTE_REFERENCE}</w:del>")

    assert read_lines(body, footnotes=FOOTNOTES) == ["Dose"]


def test_labels_a_footnote_whose_part_is_malformed():
    body = wrap_runs(create_run("Dose"), FOOTNOTE_REFERENCE)

    assert read_lines(body, footnotes="<") == ["Dose[^1]", "[^1]: [Unreadable content]"]


def test_reads_400_000_characters_whole():
    assert read_lines(create_paragraph("é" * 400_000)) == ["é" * 400_000]


@pytest.mark.parametrize(
    ("body", "error_type"),
    [
        pytest.param(create_paragraph(" "), EmptySourceError, id="blank"),
        pytest.param("<w:altChunk/>", UnreadableFileError, id="only an unconverted file"),
        pytest.param(create_paragraph("é" * 400_001), SourceTooLargeError, id="too long"),
    ],
)
def test_refuses_a_document(body, error_type):
    with pytest.raises(error_type):
        read_lines(body)
