from base64 import b64encode

import pytest
from PIL import ExifTags, Image

from panelwise.sources.limits import MEBIBYTE
from tests.sources.presentations import create_image, save_image
from tests.sources.provider_requests import list_sent_image_sizes, list_sent_images
from tests.support.api import get_error, post_lesson
from tests.support.factories import create_file_source


def create_images_source(*files):
    images = [{"dataBase64": b64encode(data).decode()} for data in files]
    return {"type": "images", "images": images}


async def test_sends_20_photos_in_order(client, mock_openai):
    widths = range(20, 0, -1)

    await post_lesson(client, source=create_images_source(*map(create_image, widths)))

    assert list_sent_image_sizes(mock_openai) == [(width, 50) for width in widths]


async def test_sends_a_sideways_photo_upright(client, mock_openai):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo = save_image(Image.new("RGB", (64, 32)), "JPEG", exif=exif)

    await post_lesson(client, source=create_file_source(photo))

    assert list_sent_image_sizes(mock_openai) == [(32, 64)]


async def test_downscales_a_camera_file(client, mock_openai):
    photo = save_image(Image.new("RGB", (4032, 3024)), "JPEG")

    await post_lesson(client, source=create_file_source(photo))

    assert list_sent_image_sizes(mock_openai) == [(2016, 1512)]


async def test_removes_the_location_of_a_photo(client, mock_openai):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "Private"}
    photo = save_image(Image.new("RGB", (64, 32)), "JPEG", exif=exif)

    await post_lesson(client, source=create_images_source(photo))

    assert [b"Private" in data for data in [photo, *list_sent_images(mock_openai)]] == [True, False]


async def test_names_the_index_of_a_damaged_photo(client):
    response = await post_lesson(
        client, source=create_images_source(create_image(), create_image()[:60])
    )

    assert get_error(response) == (422, "unreadable_file")
    assert "index=1" in response.json()["message"]


@pytest.mark.parametrize("photo_count", [0, 21])
async def test_refuses_a_photo_count_out_of_range(client, photo_count):
    source = create_images_source(*[create_image()] * photo_count)

    assert get_error(await post_lesson(client, source=source)) == (422, "invalid_request")


async def test_refuses_photos_over_20_mebibytes_together(client):
    photo = create_image().ljust(10 * MEBIBYTE + 1, b"\0")

    response = await post_lesson(client, source=create_images_source(photo, photo))

    assert get_error(response) == (413, "source_too_large")


async def test_refuses_a_small_file_with_too_many_pixels(client):
    header = bytearray(save_image(Image.new("RGB", (1, 1)), "BMP"))
    header[18:26] = (20_000).to_bytes(4, "little") * 2

    response = await post_lesson(client, source=create_images_source(header))

    assert get_error(response) == (413, "source_too_large")
