from pptx.util import Inches


def add_table(presentation, rows):
    shapes = presentation.add_slide().shapes
    table = shapes.add_table(len(rows), len(rows[0]), 0, 0, Inches(6), Inches(3)).table
    for table_row, row in zip(table.rows, rows, strict=True):
        for cell, text in zip(table_row.cells, row, strict=True):
            cell.text = text
    return table


def test_keeps_the_column_of_a_value_after_an_empty_cell(presentation):
    add_table(presentation, [["Gas", "Color", "Mass"], ["Argon", "", "40"]])

    assert presentation.read_lines() == ["[Table]", "Gas | Color | Mass", "Argon |  | 40"]


def test_keeps_a_cell_with_several_paragraphs_on_its_row(presentation):
    add_table(presentation, [["Noble", "Neon\nArgon"]])

    assert presentation.read_lines() == ["[Table]", "Noble | Neon / Argon"]


def test_repeats_a_cell_in_each_row_that_it_spans(presentation):
    table = add_table(presentation, [["Noble", "Neon"], ["", "Argon"]])
    table.cell(0, 0).merge(table.cell(1, 0))

    assert presentation.read_lines() == ["[Table]", "Noble | Neon", "Noble | Argon"]


def test_omits_the_text_of_a_cell_that_a_column_span_covers(presentation):
    table = add_table(presentation, [["Gases", "", "Mass"]])
    table.cell(0, 0).merge(table.cell(0, 1))
    table.cell(0, 1).text = "Covered"

    assert presentation.read_lines() == ["[Table]", "Gases |  | Mass"]
