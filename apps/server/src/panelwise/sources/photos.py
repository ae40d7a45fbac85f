"""Reads photos as pages without text."""

from io import BytesIO

from PIL.Image import DecompressionBombError

from panelwise.errors import SourceTooLargeError, UnreadableFileError
from panelwise.sources.imaging.encoding import encode_photo
from panelwise.sources.material import SourceMaterial, SourcePage


def read_photos(data: bytes, byte_counts: list[int]) -> SourceMaterial:
    """`data` is the photos' files end to end, so that they share one parser's limits."""
    stream = BytesIO(data)
    pages = tuple(
        _read_photo(stream.read(byte_count), index) for index, byte_count in enumerate(byte_counts)
    )
    return SourceMaterial("images", pages, source_page_numbers=tuple(range(1, len(pages) + 1)))


def _read_photo(data: bytes, index: int) -> SourcePage:
    try:
        return SourcePage(text="", images=(encode_photo(data),))
    except DecompressionBombError:
        raise SourceTooLargeError(f"The image at index={index} has too many pixels") from None
    except (OSError, SyntaxError, ValueError):
        raise UnreadableFileError(
            f"The image at index={index} is damaged or has an unsupported format"
        ) from None
