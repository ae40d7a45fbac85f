from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.sources.presentations import (
    add_part,
    append_shapes,
    create_quadrant_image,
    get_corner_colors,
    save_image,
)

QUADRANT_IMAGE = create_quadrant_image()
LEFT_HALF = '<a:srcRect r="50000"/>'
QUARTER_TURN = 'rot="5400000"'
BLIP = '<a:blip r:embed="{image_id}"/>'


def create_picture(fill="", transform="", geometry=""):
    return (
        f"<p:pic><p:blipFill>{BLIP}{fill}</p:blipFill>"
        f"<p:spPr><a:xfrm {transform}/>{geometry}</p:spPr></p:pic>"
    )


def create_filled_shape(fill):
    return f"<p:sp><p:spPr><a:blipFill>{BLIP}{fill}</a:blipFill></p:spPr></p:sp>"


def create_group(properties, child):
    return f"<p:grpSp><p:grpSpPr>{properties}</p:grpSpPr>{child}</p:grpSp>"


def read_image(presentation, shape, data=QUADRANT_IMAGE):
    slide = presentation.add_slide()
    append_shapes(slide, shape.format(image_id=add_part(slide.part, "/ppt/media/a.png", data)))
    (image,) = presentation.read_pages()[0].images
    return image


VIEWS = {
    "crop": (create_picture(LEFT_HALF), "RRBB"),
    "crop in Strict OOXML": (create_picture('<a:srcRect l="50%" t="50%"/>'), "YYYY"),
    "crop with padding": (create_picture('<a:srcRect l="-20000" b="50000"/>'), "RGRG"),
    "crop to an ellipse": (create_picture(geometry='<a:prstGeom prst="ellipse"/>'), "WWWW"),
    "rotation": (create_picture(transform=QUARTER_TURN), "BRYG"),
    "vertical flip": (create_picture(transform='flipV="1"'), "BYRG"),
    "flip, then rotation": (create_picture(transform=f'flipH="1" {QUARTER_TURN}'), "YGBR"),
    "crop, then flip": (create_picture(LEFT_HALF, 'flipH="1"'), "RRBB"),
    "rotation in a flipped group": (
        create_group('<a:xfrm flipH="1"/>', create_picture(transform=QUARTER_TURN)),
        "RBGY",
    ),
    "cropped fill": (create_filled_shape(LEFT_HALF), "RRBB"),
    "fill past its shape": (
        create_filled_shape('<a:stretch><a:fillRect l="-100000"/></a:stretch>'),
        "GGYY",
    ),
    "cropped fill of a group": (
        create_group(
            f"<a:blipFill>{BLIP}{LEFT_HALF}</a:blipFill>",
            "<p:sp><p:spPr><a:grpFill/></p:spPr></p:sp>",
        ),
        "RRBB",
    ),
}


@pytest.mark.parametrize(("shape", "expected"), VIEWS.values(), ids=VIEWS)
def test_sends_an_image_as_it_is_displayed(presentation, shape, expected):
    assert get_corner_colors(read_image(presentation, shape)) == expected


def test_crops_the_pdf_inside_a_metafile(presentation):
    metafile = bytes(40) + b" EMF" + bytes(44) + create_quadrant_image("PDF") + bytes(20)

    image = read_image(presentation, create_picture('<a:srcRect l="60000" b="60000"/>'), metafile)

    assert get_corner_colors(image) == "GGGG"


def test_rotates_once_a_photo_whose_shape_repeats_its_exif_orientation(presentation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo = create_quadrant_image("JPEG", exif=exif)

    image = read_image(presentation, create_picture(transform=QUARTER_TURN), photo)

    assert get_corner_colors(image) == "BRYG"


def test_keeps_the_resolution_of_a_small_crop_of_a_large_image(presentation):
    screenshot = save_image(Image.new("RGB", (4000, 400)), "JPEG")

    image = read_image(presentation, create_picture('<a:srcRect r="75000"/>'), screenshot)

    assert Image.open(BytesIO(image.data)).size == (1000, 400)


def test_sends_each_crop_of_one_image(presentation):
    left, right = presentation.add_image_slide(QUADRANT_IMAGE, QUADRANT_IMAGE).shapes
    left.crop_right = right.crop_left = 0.5

    images = presentation.read_pages()[0].images

    assert list(map(get_corner_colors, images)) == ["RRBB", "GGYY"]
