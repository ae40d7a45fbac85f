"""How a file displays a stored image: cropped, then mirrored, then rotated."""

import math
from dataclasses import dataclass

from PIL import Image, ImageOps


@dataclass(frozen=True)
class Crop:
    """The fraction of the stored image that is cut from each edge. A negative one is padding."""

    left: float = 0
    top: float = 0
    right: float = 0
    bottom: float = 0

    def get_box(self, size: tuple[int, int]) -> tuple[int, int, int, int]:
        left, right = _get_visible_span(size[0], self.left, self.right)
        top, bottom = _get_visible_span(size[1], self.top, self.bottom)
        return left, top, right, bottom

    def get_visible_size(self, size: tuple[int, int]) -> tuple[int, int]:
        left, top, right, bottom = self.get_box(size)
        return right - left, bottom - top


def _get_visible_span(length: int, start_inset: float, end_inset: float) -> tuple[int, int]:
    # Rounds inward, so that no pixel of the cropped part remains.
    start = math.ceil(length * max(0, start_inset))
    end = length - math.ceil(length * max(0, end_inset))
    if start >= end:
        raise ValueError(f"start_inset={start_inset} and end_inset={end_inset} leave no pixel")
    return start, end


@dataclass(frozen=True)
class Orientation:
    is_mirrored: bool = False
    clockwise_degrees: float = 0

    def add_transform(
        self, *, flips_horizontally: bool, flips_vertically: bool, clockwise_degrees: float
    ) -> "Orientation":
        """Returns the orientation after a shape or group applies its flips, then its rotation."""
        is_mirrored, degrees = self.is_mirrored, self.clockwise_degrees
        if flips_horizontally:
            is_mirrored, degrees = not is_mirrored, -degrees
        if flips_vertically:
            is_mirrored, degrees = not is_mirrored, 180 - degrees
        return Orientation(is_mirrored, (degrees + clockwise_degrees) % 360)

    def transpose_image(self, image: Image.Image) -> Image.Image:
        """Rotates by the nearest quarter turn, because a tilt would only blur the image."""
        if self.is_mirrored:
            image = ImageOps.mirror(image)
        return image.rotate(-90 * round(self.clockwise_degrees / 90), expand=True)


@dataclass(frozen=True)
class ImageView:
    crop: Crop = Crop()
    orientation: Orientation = Orientation()
    is_elliptical: bool = False


FULL_VIEW = ImageView()
