"""Converts a presentation's image to a downscaled JPEG without metadata."""

from io import BytesIO

from PIL import Image, ImageOps, ImageStat

from panelwise.sources.imaging.metafiles import extract_metafile_bitmap
from panelwise.sources.material import SourceImage

# The range for a downscaled image's longer side. Most images reach it by an integer factor,
# which is several times faster than resampling to an exact size.
MIN_IMAGE_SIDE = 1000
MAX_IMAGE_SIDE = 1536
# Conversion and filtering copy the whole image, which must fit in the parser's memory.
MAX_FILTERED_SIDE = 4096
JPEG_QUALITY = 80
# Excludes formats such as EPS, which Pillow passes to an external program.
RASTER_FORMATS = ("JPEG", "PNG", "GIF", "BMP", "DIB", "TIFF", "WEBP")
MIN_LIGHT_LUMINANCE = 240


def encode_image(data: bytes) -> SourceImage:
    raster_data = extract_metafile_bitmap(data) or data
    image = _downscale_image(Image.open(BytesIO(raster_data), formats=RASTER_FORMATS))
    ImageOps.exif_transpose(image, in_place=True)
    buffer = BytesIO()
    _flatten_transparency(image).save(buffer, "JPEG", quality=JPEG_QUALITY, comment="")
    return SourceImage(mime_type="image/jpeg", data=buffer.getvalue())


def _downscale_image(image: Image.Image) -> Image.Image:
    factor = _get_reduction_factor(image)
    # Makes the JPEG decoder produce the reduced size directly.
    image.draft(None, (max(1, image.width // factor), max(1, image.height // factor)))
    image.thumbnail((MAX_FILTERED_SIDE, MAX_FILTERED_SIDE), Image.Resampling.NEAREST)
    image = _convert_to_rgb(image)
    image = image.reduce(_get_reduction_factor(image))
    image.thumbnail((MAX_IMAGE_SIDE, MAX_IMAGE_SIDE), Image.Resampling.HAMMING)
    return image


def _get_reduction_factor(image: Image.Image) -> int:
    return max(1, max(image.size) // MIN_IMAGE_SIDE)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """Returns an RGB image, or an RGBA image if any pixel can be transparent."""
    if image.mode.startswith("I"):
        # convert() clips 16-bit gray levels at 255 instead of scaling them.
        image = image.convert("I").point(lambda level: level / 256).convert("L")
    # Screenshots have an alpha channel that they do not use.
    is_opaque = image.mode == "RGBA" and image.getchannel("A").getextrema() == (255, 255)
    return image.convert("RGBA" if image.has_transparency_data and not is_opaque else "RGB")


def _flatten_transparency(image: Image.Image) -> Image.Image:
    if image.mode != "RGBA":
        return image
    # White line art made for a dark slide would vanish on white.
    darkest_luminance, _ = ImageStat.Stat(image.convert("L"), image.getchannel("A")).extrema[0]
    color = "black" if darkest_luminance >= MIN_LIGHT_LUMINANCE else "white"
    background = Image.new("RGB", image.size, color)
    background.paste(image, mask=image)
    return background
