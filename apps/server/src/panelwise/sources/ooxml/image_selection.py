"""Encodes up to MAX_EMBEDDED_IMAGES distinct images of an archive."""

from collections.abc import Hashable
from zipfile import ZipFile

from panelwise.sources.imaging.encoding import encode_image
from panelwise.sources.limits import MAX_EMBEDDED_IMAGES
from panelwise.sources.material import SourceImage
from panelwise.sources.ooxml.image_references import ImageReference


class ImageSelection:
    def __init__(self, archive: ZipFile) -> None:
        self._archive = archive
        self._images_by_key: dict[Hashable, SourceImage] = {}
        self._visited_keys: set[Hashable] = set()

    def get_content_key(self, reference: ImageReference) -> Hashable:
        """Equal for the same view of one image, even if it is stored under several names."""
        if reference.member_name is None:
            return None
        member = self._archive.getinfo(reference.member_name)
        return member.CRC, member.file_size, reference.view

    def get_byte_count(self, reference: ImageReference) -> int:
        name = reference.member_name
        return self._archive.getinfo(name).file_size if name else 0

    def add_image(self, reference: ImageReference) -> SourceImage | None:
        """Returns None for a duplicate, an image past the limit and one that cannot be decoded."""
        key = self.get_content_key(reference)
        is_full = len(self._images_by_key) == MAX_EMBEDDED_IMAGES
        if is_full or reference.member_name is None or key in self._visited_keys:
            return None
        self._visited_keys.add(key)
        try:
            image = encode_image(self._archive.read(reference.member_name), reference.view)
        except Exception:
            # Vector, damaged and oversized images raise many types, and none is fatal.
            return None
        self._images_by_key[key] = image
        return image

    def find_image(self, reference: ImageReference) -> SourceImage | None:
        return self._images_by_key.get(self.get_content_key(reference))
