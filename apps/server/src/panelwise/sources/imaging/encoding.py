"""Converts the visible part of an image to a downscaled JPEG without metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageDraw, ImageOps, ImageStat
from pypdfium2 import PdfDocument

from panelwise.sources.imaging.metafiles import extract_metafile_bitmap, extract_metafile_pdf
from panelwise.sources.imaging.view import FULL_VIEW, Crop, ImageView, Orientation
from panelwise.sources.material import SourceImage


@dataclass(frozen=True)
class SideRange:
    """The range for a downscaled image's longer side.

    Most images reach it by an integer factor, which is several times faster than resampling.
    """

    minimum: int
    maximum: int


EMBEDDED_IMAGE_SIDES = SideRange(1000, 1536)
# A page of handwriting needs more pixels than a figure.
PHOTO_SIDES = SideRange(2000, 2048)
# Conversion and filtering copy the whole image, which must fit in the parser's memory.
MAX_FILTERED_SIDE = 4096
JPEG_QUALITY = 80
# Excludes formats such as EPS, which Pillow passes to an external program.
RASTER_FORMATS = ("JPEG", "PNG", "GIF", "BMP", "DIB", "TIFF", "WEBP")
MIN_LIGHT_LUMINANCE = 240
TRANSPARENT_WHITE = (255, 255, 255, 0)


def encode_image(data: bytes, view: ImageView = FULL_VIEW) -> SourceImage:
    """Encodes an image that is embedded in a presentation or document."""
    if pdf_data := extract_metafile_pdf(data):
        image = _render_pdf(pdf_data, view.crop)
    else:
        raster_data = extract_metafile_bitmap(data) or data
        image = _decode_raster(raster_data, view.crop, EMBEDDED_IMAGE_SIDES)
    if view.is_elliptical:
        image = _clip_to_ellipse(image)
    return SourceImage("image/jpeg", _encode_jpeg(image, view.orientation, EMBEDDED_IMAGE_SIDES))


def encode_photo(data: bytes) -> SourceImage:
    jpeg_data = _encode_jpeg(_decode_raster(data, Crop(), PHOTO_SIDES), Orientation(), PHOTO_SIDES)
    return SourceImage("image/jpeg", jpeg_data, needs_full_resolution=True)


def _render_pdf(data: bytes, crop: Crop) -> Image.Image:
    with PdfDocument(data) as document:
        page = document[0]
        width, height = page.get_size()
        left, right = (width * max(0, inset) for inset in (crop.left, crop.right))
        top, bottom = (height * max(0, inset) for inset in (crop.top, crop.bottom))
        scale = EMBEDDED_IMAGE_SIDES.maximum / max(width - left - right, height - top - bottom)
        bitmap = page.render(scale, crop=(left, bottom, right, top), fill_color=TRANSPARENT_WHITE)
        image: Image.Image = bitmap.to_pil()
        return image


def _decode_raster(data: bytes, crop: Crop, sides: SideRange) -> Image.Image:
    """Returns the visible part, with no side over MAX_FILTERED_SIDE."""
    image = Image.open(BytesIO(data), formats=RASTER_FORMATS)
    factor = _get_reduction_factor(crop.get_visible_size(image.size), sides)
    # Makes the JPEG decoder produce the reduced size directly.
    image.draft(None, (max(1, image.width // factor), max(1, image.height // factor)))
    width, height = crop.get_visible_size(image.size)
    scale = min(1, MAX_FILTERED_SIDE / max(width, height))
    size = max(1, round(width * scale)), max(1, round(height * scale))
    # Unlike crop(), this makes no full-size copy.
    return image.resize(size, Image.Resampling.NEAREST, crop.get_box(image.size))


def _clip_to_ellipse(image: Image.Image) -> Image.Image:
    corners = Image.new("1", image.size, 1)
    ImageDraw.Draw(corners).ellipse((0, 0, *image.size), fill=0)
    image = _convert_to_rgb(image).convert("RGBA")
    image.paste(TRANSPARENT_WHITE, mask=corners)
    return image


def _encode_jpeg(image: Image.Image, orientation: Orientation, sides: SideRange) -> bytes:
    image = _convert_to_rgb(image).reduce(_get_reduction_factor(image.size, sides))
    image.thumbnail((sides.maximum, sides.maximum), Image.Resampling.HAMMING)
    # Office stores a photo's EXIF orientation as its shape's rotation, so only one applies.
    if orientation == Orientation():
        ImageOps.exif_transpose(image, in_place=True)
    else:
        image = orientation.transpose_image(image)
    buffer = BytesIO()
    _flatten_transparency(image).save(buffer, "JPEG", quality=JPEG_QUALITY, comment="")
    return buffer.getvalue()


def _get_reduction_factor(size: tuple[int, int], sides: SideRange) -> int:
    return max(1, max(size) // sides.minimum)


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
