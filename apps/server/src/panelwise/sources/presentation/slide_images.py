"""Chooses a presentation's images: one for each slide without text, then the largest others."""

from collections import Counter
from dataclasses import dataclass
from zipfile import ZipFile, ZipInfo

from panelwise.errors import SourceTooLargeError
from panelwise.sources.imaging.encoding import encode_image
from panelwise.sources.limits import MAX_EMBEDDED_IMAGES
from panelwise.sources.material import ContentLabel, SourceImage, SourcePage
from panelwise.sources.presentation.slides import SlideContent


@dataclass(frozen=True)
class _Candidate:
    slide_index: int
    member: ZipInfo
    displayed_area: float

    @property
    def content_key(self) -> tuple[int, int]:
        """Equal for copies of one image that are stored under different names."""
        return self.member.CRC, self.member.file_size


def attach_images(archive: ZipFile, slides: list[SlideContent]) -> tuple[SourcePage, ...]:
    """Returns each slide as a page with its selected images. No image is attached twice."""
    image_only_indexes = [
        index for index, slide in enumerate(slides) if slide.images and slide.character_count == 0
    ]
    if len(image_only_indexes) > MAX_EMBEDDED_IMAGES:
        raise SourceTooLargeError(
            f"image_only_slide_count={len(image_only_indexes)} exceeds "
            f"MAX_EMBEDDED_IMAGES={MAX_EMBEDDED_IMAGES}"
        )

    candidates = _list_candidates_by_size(archive, slides)
    use_counts = Counter(candidate.content_key for candidate in candidates)
    selection = _ImageSelection(archive, slide_count=len(slides))
    for slide_index in image_only_indexes:
        slide_candidates = [item for item in candidates if item.slide_index == slide_index]
        # An image that is used repeatedly is likely a logo or frame, not the slide's subject.
        slide_candidates.sort(key=lambda item: use_counts[item.content_key] > 1)
        for candidate in slide_candidates:
            if selection.add_candidate(candidate):
                break
    for candidate in candidates:
        if len(selection.selected_keys) == MAX_EMBEDDED_IMAGES:
            break
        selection.add_candidate(candidate)

    incomplete_indexes = {
        item.slide_index for item in candidates if item.content_key not in selection.selected_keys
    }
    return tuple(
        _build_page(slide, selection.images_by_slide[index], index in incomplete_indexes)
        for index, slide in enumerate(slides)
    )


def _build_page(
    slide: SlideContent, images: list[SourceImage], has_omitted_image: bool
) -> SourcePage:
    label = ContentLabel.OMITTED_IMAGE if has_omitted_image else ""
    return SourcePage("\n".join(filter(None, [slide.text, label])), tuple(images))


def _list_candidates_by_size(archive: ZipFile, slides: list[SlideContent]) -> list[_Candidate]:
    candidates = [
        _Candidate(slide_index, archive.getinfo(image.member_name), image.displayed_area)
        for slide_index, slide in enumerate(slides)
        for image in slide.images
    ]
    return sorted(
        candidates, key=lambda item: (item.displayed_area, item.member.file_size), reverse=True
    )


class _ImageSelection:
    def __init__(self, archive: ZipFile, slide_count: int) -> None:
        self.images_by_slide: list[list[SourceImage]] = [[] for _ in range(slide_count)]
        self.selected_keys: set[tuple[int, int]] = set()
        self._archive = archive
        self._visited_keys: set[tuple[int, int]] = set()

    def add_candidate(self, candidate: _Candidate) -> bool:
        """Returns False for a duplicate and for an image that cannot be decoded."""
        if candidate.content_key in self._visited_keys:
            return False
        self._visited_keys.add(candidate.content_key)
        try:
            image = encode_image(self._archive.read(candidate.member))
        except Exception:
            # Vector, damaged and oversized images raise many types, and none is fatal.
            return False
        self.images_by_slide[candidate.slide_index].append(image)
        self.selected_keys.add(candidate.content_key)
        return True
