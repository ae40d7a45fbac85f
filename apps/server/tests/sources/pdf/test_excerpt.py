import pytest
from pypdfium2 import PdfDocument

from panelwise.sources.pdf.excerpt import create_excerpt
from tests.sources.pdfs import (
    create_image_object,
    create_pdf,
    create_stream,
    draw_image,
    draw_text,
    dump_objects,
)

FORM = "/Subtype/Form/BBox[0 0 300 300]"
PATTERN = "/PatternType 1/PaintType 1/TilingType 1/BBox[0 0 150 150]/XStep 150/YStep 150"
SHARED_RESOURCES = (
    "/XObject<</Im1 4 0 R/Im11 5 0 R/Form 6 0 R/Inheriting 7 0 R/Escaped#20Name 4 0 R>>"
    "/Pattern<</Tiles 8 0 R>>/ExtGState<</Mask<</SMask<</S/Luminosity/G 6 0 R>>>>>>"
)
SHARED_OBJECTS = [
    create_image_object("Selected"),
    create_image_object("Private"),
    create_stream(draw_image("Im1"), f"{FORM}/Resources 3 0 R"),
    create_stream(draw_image("Im1"), FORM),
    create_stream(draw_image("Im1"), f"{PATTERN}/Resources 3 0 R"),
]
SELECTED_CONTENTS = {
    "image": draw_image("Im1"),
    "escaped name": draw_image("Escaped#20Name"),
    "form": "/Form Do",
    "form without resources": "/Inheriting Do",
    "pattern": "/Pattern cs /Tiles scn 0 0 300 300 re f",
    "soft mask": "/Mask gs 0 0 300 300 re f",
}


def extract_first_page(data):
    return create_excerpt(PdfDocument(data), [1])


def render_first_page(data):
    return PdfDocument(data)[0].render().to_pil().tobytes()


@pytest.fixture(params=SELECTED_CONTENTS.values(), ids=SELECTED_CONTENTS)
def shared_resources_pdf(request):
    return create_pdf(
        request.param, draw_image("Im11"), resources=SHARED_RESOURCES, objects=SHARED_OBJECTS
    )


def test_holds_only_the_images_that_its_page_draws(shared_resources_pdf):
    objects = dump_objects(extract_first_page(shared_resources_pdf))

    assert ("Selected" in objects, "Private" in objects) == (True, False)


def test_looks_like_the_original_page(shared_resources_pdf):
    expected = render_first_page(shared_resources_pdf)

    assert render_first_page(extract_first_page(shared_resources_pdf)) == expected


@pytest.mark.parametrize(
    "page_entries",
    [
        "/Annots[<</Subtype/Link/Rect[0 0 9 9]/Dest[5 0 R/Fit]>>]",
        "/Annots[<</Subtype/Link/Rect[0 0 9 9]/A<</S/GoTo/D(Private)>>>>]",
        "/PieceInfo<</Editor<</Data 7 0 R>>>>",
    ],
)
def test_holds_nothing_of_a_page_that_its_page_refers_to(page_entries):
    data = create_pdf(draw_text("Selected"), draw_text("Private"), page_entries=page_entries)

    objects = dump_objects(extract_first_page(data))

    assert ("Selected" in objects, "Private" in objects) == (True, False)


def test_keeps_the_handwriting_on_its_page():
    data = create_pdf(
        "",
        page_entries="/Annots[<</Subtype/Ink/Rect[0 0 300 300]/AP<</N 4 0 R>>>>]",
        objects=[create_stream("10 10 m 90 90 l S", FORM)],
    )

    assert render_first_page(extract_first_page(data)) == render_first_page(data)


def test_keeps_a_hidden_layer_hidden():
    data = create_pdf(
        f"/OC /Shown BDC {draw_text('Question')} EMC /OC /Hidden BDC {draw_text('42', 200)} EMC",
        catalog_entries="/OCProperties<</OCGs[4 0 R 5 0 R]/D<</OFF[5 0 R]>>>>",
        resources="/Properties<</Shown 4 0 R/Hidden 5 0 R>>",
        objects=["<</Type/OCG/Name(Questions)>>", "<</Type/OCG/Name(Answers)>>"],
    )

    expected = render_first_page(create_pdf(draw_text("Question")))
    assert render_first_page(extract_first_page(data)) == expected
