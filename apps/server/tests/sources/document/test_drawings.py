from io import BytesIO

import pytest
from PIL import Image

from panelwise.errors import SourceTooLargeError
from panelwise.sources.material import SourcePage
from tests.sources.documents import (
    create_drawing,
    create_paragraph,
    create_picture,
    create_run,
    read_lines,
    read_page,
    wrap_runs,
)
from tests.sources.presentations import (
    create_alternatives,
    create_image,
    create_quadrant_image,
    get_corner_colors,
)

TEXT_BOX = f"<w:txbxContent>{create_paragraph('Remember')}</w:txbxContent>"


def create_vml_shape(content, style=""):
    return f'<w:r><w:pict><v:shape style="{style}">{content}</v:shape></w:pict></w:r>'


def create_image_paragraphs(image_indexes):
    return "".join(wrap_runs(create_drawing(create_picture(index))) for index in image_indexes)


def test_reads_a_text_box_once_after_its_paragraph():
    text_box = create_alternatives(create_drawing(TEXT_BOX, "anchor"), create_vml_shape(TEXT_BOX))

    lines = read_lines(wrap_runs(create_run("Osmo"), text_box, create_run("sis")))

    assert lines == ["Osmosis", "[Text box]", "Remember"]


def test_reads_the_values_of_a_chart():
    series = (
        '<c:ser><c:val><c:numLit><c:pt idx="0"><c:v>9.81</c:v></c:pt></c:numLit></c:val></c:ser>'
    )

    lines = read_lines(wrap_runs(create_drawing('<c:chart r:id="chart"/>')), chart=series)

    assert lines == ["[Chart]", "9.81"]


def test_numbers_distinct_images_in_reading_order():
    page = read_page(create_image_paragraphs([1, 0, 1]), [create_image(500), create_image(10)])

    assert page.text.splitlines() == ["[Image 1]", "[Image 2]", "[Image 1]"]
    assert [Image.open(BytesIO(image.data)).width for image in page.images] == [10, 500]


@pytest.mark.parametrize(
    "drawing",
    [
        create_drawing(create_picture(0, '<a:srcRect r="50000"/>', 'rot="5400000"')),
        create_vml_shape('<v:imagedata r:id="0" cropright=".5"/>', "rotation:90"),
        create_vml_shape('<v:imagedata r:id="0" cropright="32768f"/>', "rotation:5898240fd"),
    ],
    ids=["DrawingML", "VML", "VML in fixed point"],
)
def test_sends_an_image_as_it_is_displayed(drawing):
    page = read_page(wrap_runs(drawing), [create_quadrant_image()])

    assert get_corner_colors(*page.images) == "BRBR"


@pytest.mark.parametrize(
    "drawing",
    [
        f"<w:del>{create_drawing(create_picture(0))}</w:del>",
        create_drawing(create_picture(0), attributes='hidden="1"'),
        create_vml_shape('<v:imagedata r:id="0"/>', "visibility:hidden"),
    ],
    ids=["deleted", "hidden", "hidden in VML"],
)
def test_omits_an_image_that_word_does_not_show(drawing):
    assert read_page(wrap_runs(create_run("Mass"), drawing), [create_image()]) == SourcePage("Mass")


def test_gives_the_alt_text_of_an_image_that_cannot_be_decoded():
    body = wrap_runs(create_drawing(create_picture(0), attributes='descr="A nephron"'))

    assert read_lines(body, [b"<svg/>"]) == ["[Omitted image] [Alt text: A nephron]"]


def test_labels_the_image_past_the_limit():
    body = create_paragraph("Osmosis. " * 10) + create_image_paragraphs(range(61))

    page = read_page(body, list(map(create_image, range(1, 62))))

    assert page.text.count("[Omitted image]") == 1


def test_refuses_61_images_without_text():
    with pytest.raises(SourceTooLargeError, match="image_count=61"):
        read_page(create_image_paragraphs(range(61)), list(map(create_image, range(1, 62))))
