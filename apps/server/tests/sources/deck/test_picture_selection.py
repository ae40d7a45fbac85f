from io import BytesIO

import pytest
from PIL import Image
from pptx.opc.constants import RELATIONSHIP_TYPE

from panelwise.errors import UnreadableFileError
from panelwise.sources.deck.reader import read_deck
from tests.sources.decks import (
    PICTURE_LAYOUT,
    add_part,
    add_picture,
    append_shapes,
    create_alternatives,
    create_graphic_frame,
    create_picture,
    create_shape,
    create_text_box,
    parse_fragment,
    read_members,
    write_members,
)

UNDECODABLE_PICTURES = {
    "vector EMF": b"\x01\0\0\0" + bytes(36) + b" EMF" + bytes(44),
    "WMF": b"\xd7\xcd\xc6\x9a" + bytes(60),
    "SVG": b'<svg xmlns="http://www.w3.org/2000/svg"/>',
    "truncated PNG": create_picture()[:60],
    "empty": b"",
}


def list_picture_widths(pages):
    return [
        [Image.open(BytesIO(picture.data)).width for picture in page.pictures] for page in pages
    ]


def create_picture_fill(slide):
    picture_id = add_part(slide.part, "/ppt/media/fill.png", create_picture())
    return f'<a:blipFill><a:blip r:embed="{picture_id}"/></a:blipFill>'


def replace_first_picture(deck, content):
    return write_members({**read_members(deck.build_file()), "ppt/media/image1.png": content})


def test_sends_a_picture_in_a_placeholder(deck):
    slide = deck.add_slide(layout_index=PICTURE_LAYOUT)
    slide.placeholders[1].insert_picture(BytesIO(create_picture()))

    assert list_picture_widths(deck.read_pages()) == [[100]]


def test_sends_a_picture_in_a_nested_group(deck):
    group = deck.add_slide().shapes.add_group_shape().shapes.add_group_shape()
    add_picture(group, create_picture(), size_inches=2)

    assert list_picture_widths(deck.read_pages()) == [[100]]


def test_sends_the_picture_fill_of_a_shape(deck):
    slide = deck.add_slide()
    append_shapes(slide, create_shape("", create_picture_fill(slide)))

    assert list_picture_widths(deck.read_pages()) == [[100]]


def test_sends_the_background_of_a_slide(deck):
    slide = deck.add_slide()
    (background,) = parse_fragment(f"<p:bg><p:bgPr>{create_picture_fill(slide)}</p:bgPr></p:bg>")
    slide.element.cSld.insert(0, background)

    assert list_picture_widths(deck.read_pages()) == [[100]]


def test_omits_the_fallback_picture_of_readable_text(deck):
    slide = deck.add_slide()
    fallback = create_shape("", create_picture_fill(slide))
    append_shapes(slide, create_alternatives(create_text_box("Mass"), fallback))

    assert list_picture_widths(deck.read_pages()) == [[]]


def test_omits_a_linked_picture(deck, tmp_path):
    picture_path = tmp_path / "linked.png"
    picture_path.write_bytes(create_picture())
    slide = deck.add_slide(create_text_box("Mass"))
    link_id = slide.part.relate_to(picture_path.as_uri(), RELATIONSHIP_TYPE.IMAGE, is_external=True)
    fill = f'<a:blipFill><a:blip r:embed="{link_id}" r:link="{link_id}"/></a:blipFill>'
    append_shapes(slide, create_shape("", fill))

    assert list_picture_widths(deck.read_pages()) == [[]]


def test_sends_a_repeated_picture_once(deck):
    deck.add_picture_slide(create_picture(), text="Mass")
    deck.add_picture_slide(create_picture(), text="Time")

    assert list_picture_widths(deck.read_pages()) == [[100], []]


def test_sends_one_of_two_copies_with_different_names(deck):
    slide = deck.add_picture_slide(create_picture())
    append_shapes(slide, create_shape("", create_picture_fill(slide)))

    assert list_picture_widths(deck.read_pages()) == [[100]]


def test_sends_the_60_pictures_that_are_shown_largest(deck):
    deck.add_picture_slide(create_picture(500), text="Logo", size_inches=1)
    for width in range(1, 61):
        deck.add_picture_slide(create_picture(width), text="Figure")

    assert [len(page.pictures) for page in deck.read_pages()] == [0] + [1] * 60


def test_prefers_the_picture_of_a_slide_without_text(deck):
    for width in range(1, 61):
        deck.add_picture_slide(create_picture(width), text="Figure")
    deck.add_picture_slide(create_picture(500), size_inches=1)

    assert list_picture_widths(deck.read_pages())[-1] == [500]


def test_prefers_the_subject_of_a_slide_to_a_repeated_frame(deck):
    for width in range(1, 61):
        slide = deck.add_picture_slide(create_picture(500), size_inches=7)
        add_picture(slide, create_picture(width), size_inches=4)

    assert list_picture_widths(deck.read_pages()) == [[width] for width in range(1, 61)]


@pytest.mark.parametrize("content", UNDECODABLE_PICTURES.values(), ids=UNDECODABLE_PICTURES)
def test_skips_only_the_picture_that_cannot_be_decoded(deck, content):
    deck.add_picture_slide(create_picture(200), create_picture(100))

    material = read_deck(replace_first_picture(deck, content))

    assert list_picture_widths(material.pages) == [[100]]


def test_labels_a_picture_that_cannot_be_decoded(deck):
    deck.add_picture_slide(create_picture(), text="Mass")

    material = read_deck(replace_first_picture(deck, UNDECODABLE_PICTURES["WMF"]))

    assert material.pages[0].text == "Mass\n[Omitted picture]"


def test_labels_a_picture_past_the_limit(deck):
    deck.add_picture_slide(*map(create_picture, range(1, 62)), text="Mass")

    assert deck.read_lines() == ["Mass", "[Omitted picture]"]


def test_does_not_label_a_picture_that_is_sent_with_another_slide(deck):
    deck.add_picture_slide(create_picture(), text="Mass")
    deck.add_picture_slide(create_picture(), text="Time")

    assert [page.text for page in deck.read_pages()] == ["Mass", "Time"]


def test_sends_the_preview_of_an_embedded_object_without_a_label(deck):
    slide = deck.add_slide()
    preview = f"<p:pic>{create_picture_fill(slide)}</p:pic>"
    append_shapes(slide, create_graphic_frame(f"<p:oleObj>{preview}</p:oleObj>"))

    assert [(page.text, len(page.pictures)) for page in deck.read_pages()] == [("", 1)]


def test_a_deck_of_only_vector_pictures_is_unreadable_not_empty(deck):
    deck.add_picture_slide(create_picture())

    with pytest.raises(UnreadableFileError):
        read_deck(replace_first_picture(deck, UNDECODABLE_PICTURES["vector EMF"]))
