"""Chooses a document's images, and numbers them in reading order."""

from zipfile import ZipFile

from panelwise.sources.material import SourceImage, format_image_label, format_omitted_image
from panelwise.sources.ooxml.image_references import ImageReference
from panelwise.sources.ooxml.image_selection import ImageSelection


class DocumentImages:
    def __init__(self, archive: ZipFile, references: list[ImageReference]) -> None:
        self.labeled_images: list[SourceImage] = []
        self._selection = ImageSelection(archive)
        # Past the limit, the smallest files are the likeliest to be icons.
        for reference in sorted(references, key=self._selection.get_byte_count, reverse=True):
            self._selection.add_image(reference)
        self.distinct_count = len(set(map(self._selection.get_content_key, references)))

    def create_label(self, reference: ImageReference) -> str:
        """Returns the text that stands for the image, and lists the image in `labeled_images`."""
        image = self._selection.find_image(reference)
        if image is None:
            return format_omitted_image(reference.alt_text)
        if image not in self.labeled_images:
            self.labeled_images.append(image)
        return format_image_label(self.labeled_images.index(image) + 1)
