import pytest
from pptx.util import Inches

from panelwise.sources.material import SourcePage
from tests.sources.presentations import (
    add_picture,
    append_shapes,
    create_alternatives,
    create_graphic_frame,
    create_image,
    create_paragraph,
    create_shape,
    create_text_box,
    parse_fragment,
)

UNREADABLE_FRAME_CONTENTS = {
    "embedded object": '<p:oleObj r:id="rId99"/>',
    "chart without a part": '<c:chart r:id="rId99"/>',
    "diagram without a part": '<dgm:relIds r:dm="rId99"/>',
}
UNSUPPORTED_SHAPES = {
    "ink": '<p:contentPart r:id="rId99"/>',
    "table without rows": create_graphic_frame("<a:tbl/>"),
    "shape without children": "<p:sp/>",
    "alternatives without a branch": "<mc:AlternateContent/>",
    "comment": "<!-- exported -->",
}


def test_appends_the_speaker_notes(presentation):
    slide = presentation.add_slide(create_text_box("Mass"))
    slide.notes_slide.notes_text_frame.text = "Not weight"

    assert presentation.read_lines() == ["Mass", "[Speaker notes]", "Not weight"]


def test_omits_the_header_of_the_notes_page(presentation):
    slide = presentation.add_slide(create_text_box("Mass"))
    header = create_shape(create_paragraph("Physics 101"), placeholder='<p:ph type="hdr"/>')
    append_shapes(slide.notes_slide, header)

    assert presentation.read_lines() == ["Mass"]


def test_labels_the_text_of_a_hidden_slide(presentation):
    presentation.add_slide(create_text_box("Answers")).element.set("show", "0")

    assert presentation.read_lines() == ["[Hidden slide]", "Answers"]


def test_excludes_labels_from_the_character_count(presentation):
    presentation.add_slide().notes_slide.notes_text_frame.text = "Mass"

    assert presentation.read_pages()[0].character_count == len("Mass")


@pytest.mark.parametrize("placeholder_type", ["ftr", "dt", "sldNum"])
def test_omits_a_footer_placeholder(presentation, placeholder_type):
    placeholder = f'<p:ph type="{placeholder_type}"/>'
    footer = create_shape(create_paragraph("Physics 101"), placeholder=placeholder)
    presentation.add_slide(create_text_box("Mass"), footer)

    assert presentation.read_lines() == ["Mass"]


def test_reads_one_branch_of_alternate_content(presentation):
    presentation.add_slide(
        create_alternatives(create_text_box("Choice"), create_text_box("Fallback"))
    )

    assert presentation.read_lines() == ["Choice"]


def test_reads_the_fallback_of_an_unsupported_choice(presentation):
    presentation.add_slide(
        create_alternatives(UNSUPPORTED_SHAPES["ink"], create_text_box("Fallback"))
    )

    assert presentation.read_lines() == ["Fallback"]


@pytest.mark.parametrize("shape", UNSUPPORTED_SHAPES.values(), ids=UNSUPPORTED_SHAPES)
def test_reads_the_text_beside_an_unsupported_shape(presentation, shape):
    presentation.add_slide(shape, create_text_box("Mass"))

    assert presentation.read_lines() == ["Mass"]


@pytest.mark.parametrize(
    "content", UNREADABLE_FRAME_CONTENTS.values(), ids=UNREADABLE_FRAME_CONTENTS
)
def test_labels_an_unreadable_frame(presentation, content):
    presentation.add_slide(create_graphic_frame(content), create_text_box("Mass", top=1))

    assert presentation.read_lines() == ["[Unreadable content]", "Mass"]


def test_labels_an_image_without_a_part(presentation):
    image = '<p:pic><p:blipFill><a:blip r:embed="rId99"/></p:blipFill></p:pic>'
    presentation.add_slide(image, create_text_box("Mass", top=1))

    assert presentation.read_lines() == ["Mass", "[Omitted image]"]


@pytest.mark.parametrize("value", ["12.5", "2cm", "NaN", "1e999", ""])
def test_reads_a_shape_with_invalid_coordinates(presentation, value):
    transform = (
        f'<a:xfrm rot="{value}"><a:off x="{value}" y="{value}"/>'
        f'<a:ext cx="{value}" cy="{value}"/></a:xfrm>'
    )
    presentation.add_slide(create_shape(create_paragraph("Mass"), transform))

    assert presentation.read_lines() == ["Mass"]


def test_sends_a_shared_image_with_the_slide_that_is_not_hidden(presentation):
    presentation.add_image_slide(create_image()).element.set("show", "0")
    presentation.add_image_slide(create_image(), text="Mass")

    assert [len(page.images) for page in presentation.read_pages()] == [0, 1]


def test_omits_the_text_and_image_of_a_hidden_group(presentation):
    group = presentation.add_slide(create_text_box("Mass")).shapes.add_group_shape()
    group.shapes.add_textbox(0, 0, 100, 100).text = "Answer"
    add_picture(group, create_image(), size_inches=2)
    group.element.nvGrpSpPr.cNvPr.set("hidden", "1")

    assert presentation.read_pages() == (SourcePage("Mass"),)


@pytest.mark.parametrize("position", [{"left": -3}, {"left": 11}, {"top": -1}, {"top": 8}])
def test_omits_text_beside_the_slide(presentation, position):
    presentation.add_slide(create_text_box("Mass"), create_text_box("Old answer", **position))

    assert presentation.read_lines() == ["Mass"]


def test_omits_an_image_beside_the_slide(presentation):
    slide = presentation.add_image_slide(create_image(), text="Mass")
    slide.shapes[1].left = Inches(11)

    assert presentation.read_pages() == (SourcePage("Mass"),)


def test_keeps_text_that_is_partly_on_the_slide(presentation):
    presentation.add_slide(create_text_box("Mass", left=-1))

    assert presentation.read_lines() == ["Mass"]


def test_keeps_text_beside_the_slide_that_has_a_motion_path(presentation):
    slide = presentation.add_slide(create_text_box("Mass", left=-3))
    target = f'<p:cBhvr><p:tgtEl><p:spTgt spid="{slide.shapes[0].shape_id}"/></p:tgtEl></p:cBhvr>'
    slide.element.extend(
        parse_fragment(f"<p:timing><p:animMotion>{target}</p:animMotion></p:timing>")
    )

    assert presentation.read_lines() == ["Mass"]
