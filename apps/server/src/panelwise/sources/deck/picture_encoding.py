"""Converts a deck's picture to a downscaled JPEG without metadata."""

from io import BytesIO

from PIL import Image, ImageOps, ImageStat

from panelwise.sources.material import SourcePicture

MAX_PICTURE_SIDE = 1280
JPEG_QUALITY = 80
# Excludes formats such as EPS, which Pillow passes to an external program.
RASTER_FORMATS = ("JPEG", "PNG", "GIF", "BMP", "DIB", "TIFF", "WEBP")
MIN_LIGHT_LUMINANCE = 240


def encode_picture(data: bytes) -> SourcePicture:
    with Image.open(BytesIO(data), formats=RASTER_FORMATS) as original:
        image = _flatten_transparency(ImageOps.exif_transpose(_downscale_image(original)))
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY, comment="")
    return SourcePicture(mime_type="image/jpeg", data=buffer.getvalue())


def _downscale_image(image: Image.Image) -> Image.Image:
    # Nearest-neighbor sampling needs no second full-size copy, unlike conversion and filtering.
    image.thumbnail((3 * MAX_PICTURE_SIDE, 3 * MAX_PICTURE_SIDE), Image.Resampling.NEAREST)
    image = _convert_to_rgb(image)
    image.thumbnail((MAX_PICTURE_SIDE, MAX_PICTURE_SIDE))
    return image


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I"):
        # convert() clips 16-bit gray levels at 255 instead of scaling them.
        image = image.convert("I").point(lambda level: level / 256).convert("L")
    return image.convert("RGBA" if image.has_transparency_data else "RGB")


def _flatten_transparency(image: Image.Image) -> Image.Image:
    if image.mode != "RGBA":
        return image
    # White line art made for a dark slide would vanish on white.
    darkest_luminance, _ = ImageStat.Stat(image.convert("L"), image.getchannel("A")).extrema[0]
    color = "black" if darkest_luminance >= MIN_LIGHT_LUMINANCE else "white"
    return Image.alpha_composite(Image.new("RGBA", image.size, color), image).convert("RGB")
