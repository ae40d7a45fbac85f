"""Chooses a deck's pictures: one for each slide without text, then the largest others."""

from collections import Counter
from dataclasses import dataclass
from zipfile import ZipFile, ZipInfo

from panelwise.errors import SourceTooLargeError
from panelwise.sources.deck.picture_encoding import encode_picture
from panelwise.sources.deck.slides import SlideContent
from panelwise.sources.limits import MAX_DECK_PICTURES
from panelwise.sources.material import SourcePicture


@dataclass(frozen=True)
class _Candidate:
    slide_index: int
    member: ZipInfo
    displayed_area: float

    @property
    def content_key(self) -> tuple[int, int]:
        """Equal for copies of one picture that are stored under different names."""
        return self.member.CRC, self.member.file_size


def select_pictures(archive: ZipFile, slides: list[SlideContent]) -> list[list[SourcePicture]]:
    """Returns the pictures to send with each slide. No picture is returned twice."""
    picture_only_indexes = [
        index for index, slide in enumerate(slides) if slide.pictures and not slide.text
    ]
    if len(picture_only_indexes) > MAX_DECK_PICTURES:
        raise SourceTooLargeError(
            f"picture_only_slide_count={len(picture_only_indexes)} exceeds "
            f"MAX_DECK_PICTURES={MAX_DECK_PICTURES}"
        )

    candidates = _list_candidates_by_size(archive, slides)
    use_counts = Counter(candidate.content_key for candidate in candidates)
    selection = _PictureSelection(archive, slide_count=len(slides))
    for slide_index in picture_only_indexes:
        slide_candidates = [item for item in candidates if item.slide_index == slide_index]
        # A picture that is used repeatedly is likely a logo or frame, not the slide's subject.
        for candidate in sorted(
            slide_candidates, key=lambda item: use_counts[item.content_key] > 1
        ):
            if selection.add_candidate(candidate):
                break
    for candidate in candidates:
        if selection.picture_count == MAX_DECK_PICTURES:
            break
        selection.add_candidate(candidate)
    return selection.pictures_by_slide


def _list_candidates_by_size(archive: ZipFile, slides: list[SlideContent]) -> list[_Candidate]:
    candidates = [
        _Candidate(slide_index, archive.getinfo(picture.member_name), picture.displayed_area)
        for slide_index, slide in enumerate(slides)
        for picture in slide.pictures
    ]
    return sorted(
        candidates, key=lambda item: (item.displayed_area, item.member.file_size), reverse=True
    )


class _PictureSelection:
    def __init__(self, archive: ZipFile, slide_count: int) -> None:
        self.pictures_by_slide: list[list[SourcePicture]] = [[] for _ in range(slide_count)]
        self.picture_count = 0
        self._archive = archive
        self._visited_keys: set[tuple[int, int]] = set()

    def add_candidate(self, candidate: _Candidate) -> bool:
        """Returns False for a duplicate and for a picture that cannot be decoded."""
        if candidate.content_key in self._visited_keys:
            return False
        self._visited_keys.add(candidate.content_key)
        try:
            picture = encode_picture(self._archive.read(candidate.member))
        except Exception:
            # Vector, damaged and oversized pictures raise many types, and none may fail the deck.
            return False
        self.pictures_by_slide[candidate.slide_index].append(picture)
        self.picture_count += 1
        return True
