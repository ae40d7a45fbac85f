import pytest
from pptx.util import Inches

from tests.sources.presentations import COMPARISON_LAYOUT, TITLE_AND_CONTENT_LAYOUT, create_text_box


def create_group(*shapes, top, height, attributes=""):
    """The group maps 100 inches of its children's coordinates to `height` inches."""
    return (
        f"<p:grpSp><p:grpSpPr><a:xfrm {attributes}>"
        f'<a:off x="0" y="{Inches(top)}"/><a:ext cx="{Inches(2)}" cy="{Inches(height)}"/>'
        f'<a:chOff x="0" y="0"/><a:chExt cx="{Inches(2)}" cy="{Inches(100)}"/>'
        f"</a:xfrm></p:grpSpPr>{''.join(shapes)}</p:grpSp>"
    )


def test_reads_top_to_bottom_whatever_the_stacking_order(presentation):
    presentation.add_slide(create_text_box("Second", top=3), create_text_box("First", top=1))

    assert presentation.read_lines() == ["First", "Second"]


def test_reads_a_slightly_uneven_row_left_to_right(presentation):
    presentation.add_slide(
        create_text_box("Right", left=4, top=1), create_text_box("Left", top=1.1)
    )

    assert presentation.read_lines() == ["Left", "Right"]


def test_reads_a_grid_of_adjacent_text_boxes_by_rows(presentation):
    terms = [create_text_box(text, top=index / 2) for index, text in enumerate("ABC")]
    values = [create_text_box(text, left=2, top=index / 2) for index, text in enumerate("123")]
    presentation.add_slide(*terms, *values)

    assert presentation.read_lines() == ["A", "1", "B", "2", "C", "3"]


def test_reads_each_column_under_its_heading(presentation):
    slide = presentation.add_slide(layout_index=COMPARISON_LAYOUT)
    for index, text in {1: "Mitosis", 2: "Two cells", 3: "Meiosis", 4: "Four cells"}.items():
        slide.placeholders[index].text = text
    slide.shapes.element.append(slide.placeholders[1].element)

    assert presentation.read_lines() == ["Mitosis", "Two cells", "Meiosis", "Four cells"]


def test_reads_the_title_first(presentation):
    slide = presentation.add_slide(
        create_text_box("Unit 3", height=0.1), layout_index=TITLE_AND_CONTENT_LAYOUT
    )
    slide.shapes.title.text = "Cells"

    assert presentation.read_lines() == ["Cells", "Unit 3"]


def test_positions_a_placeholder_where_the_master_does(presentation):
    boxes = [create_text_box("Below", top=7), create_text_box("Above", top=1)]
    slide = presentation.add_slide(*boxes, layout_index=TITLE_AND_CONTENT_LAYOUT)
    slide.placeholders[1].text = "Body"

    assert presentation.read_lines() == ["Above", "Body", "Below"]


def test_positions_a_grouped_shape_by_the_transforms_of_its_groups(presentation):
    inner_group = create_group(create_text_box("Grouped", top=90), top=50, height=50)
    group = create_group(inner_group, top=3, height=1)
    presentation.add_slide(create_text_box("Below", top=5), group, create_text_box("Above", top=1))

    assert presentation.read_lines() == ["Above", "Grouped", "Below"]


@pytest.mark.parametrize("attributes", ['flipV="1"', 'rot="10800000"'])
def test_reverses_the_shapes_of_an_inverted_group(presentation, attributes):
    boxes = [create_text_box("Second", top=10), create_text_box("First", top=90)]
    presentation.add_slide(create_group(*boxes, top=1, height=4, attributes=attributes))

    assert presentation.read_lines() == ["First", "Second"]
