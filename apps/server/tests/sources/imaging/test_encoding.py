import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from panelwise.sources.imaging.encoding import encode_image
from tests.sources.presentations import save_image

RED = (255, 0, 0)
WHITE = (255, 255, 255)
BLACK = (0, 0, 0)
RED_IMAGE = Image.new("RGB", (64, 32), RED)
COLOR_TOLERANCE = 4
BITMAP_HEADER_SIZE = 40


def convert_image(data):
    return Image.open(BytesIO(encode_image(data).data), formats=["JPEG"])


def assert_corner_color(image, expected):
    assert image.getpixel((0, 0)) == pytest.approx(expected, abs=COLOR_TOLERANCE)


def create_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def wrap_in_metafile(bitmap):
    header_record = struct.pack("<II32x4s44x", 1, 88, b" EMF")
    pixel_byte_count = len(bitmap) - BITMAP_HEADER_SIZE
    spans = (80, BITMAP_HEADER_SIZE, 80 + BITMAP_HEADER_SIZE, pixel_byte_count)
    return header_record + struct.pack("<II40x4I16x", 81, 80 + len(bitmap), *spans) + bitmap


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        ("PNG", "RGBA"),
        ("JPEG", "CMYK"),
        ("TIFF", "CMYK"),
        ("GIF", "P"),
        ("BMP", "RGB"),
        ("WEBP", "RGB"),
    ],
)
def test_keeps_the_color_of_each_format(image_format, mode):
    image = convert_image(save_image(RED_IMAGE.convert(mode), image_format))

    assert_corner_color(image, RED)


def test_scales_16_bit_gray_levels():
    image = convert_image(save_image(Image.new("I;16", (64, 32), 0x8000)))

    assert_corner_color(image, (128, 128, 128))


def test_extracts_the_bitmap_of_a_metafile():
    image = convert_image(wrap_in_metafile(save_image(RED_IMAGE, "DIB")))

    assert_corner_color(image, RED)


@pytest.mark.parametrize("mode", ["RGBA", "LA", "P"])
@pytest.mark.parametrize(("line_color", "expected"), [("black", WHITE), ("white", BLACK)])
def test_fills_transparency_with_a_contrasting_color(mode, line_color, expected):
    drawing = Image.new("RGBA", (64, 32))
    drawing.paste(line_color, (32, 0, 64, 32))

    assert_corner_color(convert_image(save_image(drawing.convert(mode))), expected)


@pytest.mark.parametrize(
    ("size", "image_format", "expected"),
    [
        ((4032, 3024), "JPEG", (1008, 756)),
        ((2880, 1800), "PNG", (1440, 900)),
        ((1920, 1080), "PNG", (1536, 864)),
        ((8192, 64), "PNG", (1024, 8)),
        ((640, 480), "PNG", (640, 480)),
    ],
)
def test_downscales_only_a_large_image(size, image_format, expected):
    assert convert_image(save_image(Image.new("RGB", size), image_format)).size == expected


def test_applies_the_exif_orientation():
    photo = Image.new("RGB", (3000, 1500))
    data = save_image(photo, "JPEG", exif=create_exif(ExifTags.Base.Orientation, 6))

    assert convert_image(data).size == (750, 1500)


def test_removes_metadata():
    exif = create_exif(ExifTags.Base.Artist, "Private name")
    data = save_image(RED_IMAGE, "JPEG", exif=exif, comment="Private name", xmp=b"Private name")

    assert b"Private name" not in encode_image(data).data
