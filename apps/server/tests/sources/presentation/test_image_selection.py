from io import BytesIO

import pytest
from PIL import Image
from pptx.opc.constants import RELATIONSHIP_TYPE

from panelwise.errors import UnreadableFileError
from panelwise.sources.presentation.reader import read_presentation
from tests.sources.presentations import (
    IMAGE_LAYOUT,
    add_part,
    add_picture,
    append_shapes,
    create_alternatives,
    create_graphic_frame,
    create_image,
    create_shape,
    create_text_box,
    parse_fragment,
    read_members,
    write_members,
)

UNDECODABLE_IMAGES = {
    "vector EMF": b"\x01\0\0\0" + bytes(36) + b" EMF" + bytes(44),
    "WMF": b"\xd7\xcd\xc6\x9a" + bytes(60),
    "SVG": b'<svg xmlns="http://www.w3.org/2000/svg"/>',
    "truncated PNG": create_image()[:60],
    "empty": b"",
}


def list_image_widths(pages):
    return [[Image.open(BytesIO(image.data)).width for image in page.images] for page in pages]


def create_image_fill(slide):
    image_id = add_part(slide.part, "/ppt/media/fill.png", create_image())
    return f'<a:blipFill><a:blip r:embed="{image_id}"/></a:blipFill>'


def replace_first_image(presentation, content):
    return write_members(
        {**read_members(presentation.build_file()), "ppt/media/image1.png": content}
    )


def test_sends_an_image_as_its_placeholder_crops_it(presentation):
    slide = presentation.add_slide(layout_index=IMAGE_LAYOUT)
    slide.placeholders[1].insert_picture(BytesIO(create_image()))

    assert list_image_widths(presentation.read_pages()) == [[66]]


def test_sends_an_image_in_a_nested_group(presentation):
    group = presentation.add_slide().shapes.add_group_shape().shapes.add_group_shape()
    add_picture(group, create_image(), size_inches=2)

    assert list_image_widths(presentation.read_pages()) == [[100]]


def test_sends_the_image_fill_of_a_shape(presentation):
    slide = presentation.add_slide()
    append_shapes(slide, create_shape("", create_image_fill(slide)))

    assert list_image_widths(presentation.read_pages()) == [[100]]


def test_sends_the_background_of_a_slide(presentation):
    slide = presentation.add_slide()
    (background,) = parse_fragment(f"<p:bg><p:bgPr>{create_image_fill(slide)}</p:bgPr></p:bg>")
    slide.element.cSld.insert(0, background)

    assert list_image_widths(presentation.read_pages()) == [[100]]


def test_omits_the_fallback_image_of_readable_text(presentation):
    slide = presentation.add_slide()
    fallback = create_shape("", create_image_fill(slide))
    append_shapes(slide, create_alternatives(create_text_box("Mass"), fallback))

    assert list_image_widths(presentation.read_pages()) == [[]]


def test_omits_a_linked_image(presentation, tmp_path):
    image_path = tmp_path / "linked.png"
    image_path.write_bytes(create_image())
    slide = presentation.add_slide(create_text_box("Mass"))
    link_id = slide.part.relate_to(image_path.as_uri(), RELATIONSHIP_TYPE.IMAGE, is_external=True)
    fill = f'<a:blipFill><a:blip r:embed="{link_id}" r:link="{link_id}"/></a:blipFill>'
    append_shapes(slide, create_shape("", fill))

    assert list_image_widths(presentation.read_pages()) == [[]]


def test_sends_a_repeated_image_once(presentation):
    presentation.add_image_slide(create_image(), text="Mass")
    presentation.add_image_slide(create_image(), text="Time")

    assert list_image_widths(presentation.read_pages()) == [[100], []]


def test_sends_one_of_two_copies_with_different_names(presentation):
    slide = presentation.add_image_slide(create_image())
    append_shapes(slide, create_shape("", create_image_fill(slide)))

    assert list_image_widths(presentation.read_pages()) == [[100]]


def test_sends_the_60_images_that_are_shown_largest(presentation):
    presentation.add_image_slide(create_image(500), text="Logo", size_inches=1)
    for width in range(1, 61):
        presentation.add_image_slide(create_image(width), text="Figure")

    assert [len(page.images) for page in presentation.read_pages()] == [0] + [1] * 60


def test_prefers_the_image_of_a_slide_without_text(presentation):
    for width in range(1, 61):
        presentation.add_image_slide(create_image(width), text="Figure")
    presentation.add_image_slide(create_image(500), size_inches=1)

    assert list_image_widths(presentation.read_pages())[-1] == [500]


def test_prefers_the_subject_of_a_slide_to_a_repeated_frame(presentation):
    for width in range(1, 61):
        slide = presentation.add_image_slide(create_image(500), size_inches=7)
        add_picture(slide, create_image(width), size_inches=4)

    assert list_image_widths(presentation.read_pages()) == [[width] for width in range(1, 61)]


@pytest.mark.parametrize("content", UNDECODABLE_IMAGES.values(), ids=UNDECODABLE_IMAGES)
def test_skips_only_the_image_that_cannot_be_decoded(presentation, content):
    presentation.add_image_slide(create_image(200), create_image(100))

    material = read_presentation(replace_first_image(presentation, content))

    assert list_image_widths(material.pages) == [[100]]


def test_labels_an_image_that_cannot_be_decoded(presentation):
    presentation.add_image_slide(create_image(), text="Mass")

    material = read_presentation(replace_first_image(presentation, UNDECODABLE_IMAGES["WMF"]))

    assert material.pages[0].text == "Mass\n[Omitted image]"


def test_labels_an_image_past_the_limit(presentation):
    presentation.add_image_slide(*map(create_image, range(1, 62)), text="Mass")

    assert presentation.read_lines() == ["Mass", "[Omitted image]"]


def test_does_not_label_an_image_that_is_sent_with_another_slide(presentation):
    presentation.add_image_slide(create_image(), text="Mass")
    presentation.add_image_slide(create_image(), text="Time")

    assert [page.text for page in presentation.read_pages()] == ["Mass", "Time"]


def test_sends_the_preview_of_an_embedded_object_without_a_label(presentation):
    slide = presentation.add_slide()
    preview = f"<p:pic>{create_image_fill(slide)}</p:pic>"
    append_shapes(slide, create_graphic_frame(f"<p:oleObj>{preview}</p:oleObj>"))

    assert [(page.text, len(page.images)) for page in presentation.read_pages()] == [("", 1)]


def test_a_presentation_of_only_vector_images_is_unreadable_not_empty(presentation):
    presentation.add_image_slide(create_image())

    with pytest.raises(UnreadableFileError):
        read_presentation(replace_first_image(presentation, UNDECODABLE_IMAGES["vector EMF"]))


@pytest.mark.parametrize(
    "alt_text",
    ["figure 2.PNG", "https://example.com/a", "A cat. Description automatically generated"],
)
def test_omits_alt_text_that_the_author_did_not_write(presentation, alt_text):
    properties = f'<p:nvPicPr><p:cNvPr descr="{alt_text}"/></p:nvPicPr>'
    image = f"<p:pic>{properties}<p:blipFill><a:blip/></p:blipFill></p:pic>"
    presentation.add_slide(image, create_text_box("Mass"))

    assert presentation.read_lines() == ["Mass", "[Omitted image]"]
