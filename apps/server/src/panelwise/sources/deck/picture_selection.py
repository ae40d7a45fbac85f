"""Chooses a deck's pictures: one for each slide without text, then the largest others."""

from collections import Counter
from dataclasses import dataclass
from zipfile import ZipFile, ZipInfo

from panelwise.errors import SourceTooLargeError
from panelwise.sources.deck.picture_encoding import encode_picture
from panelwise.sources.deck.slides import SlideContent
from panelwise.sources.limits import MAX_DECK_PICTURES
from panelwise.sources.material import ContentLabel, SourcePage, SourcePicture


@dataclass(frozen=True)
class _Candidate:
    slide_index: int
    member: ZipInfo
    displayed_area: float

    @property
    def content_key(self) -> tuple[int, int]:
        """Equal for copies of one picture that are stored under different names."""
        return self.member.CRC, self.member.file_size


def attach_pictures(archive: ZipFile, slides: list[SlideContent]) -> tuple[SourcePage, ...]:
    """Returns each slide as a page with its selected pictures. No picture is attached twice."""
    picture_only_indexes = [
        index for index, slide in enumerate(slides) if slide.pictures and slide.character_count == 0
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
        slide_candidates.sort(key=lambda item: use_counts[item.content_key] > 1)
        for candidate in slide_candidates:
            if selection.add_candidate(candidate):
                break
    for candidate in candidates:
        if len(selection.selected_keys) == MAX_DECK_PICTURES:
            break
        selection.add_candidate(candidate)

    incomplete_indexes = {
        item.slide_index for item in candidates if item.content_key not in selection.selected_keys
    }
    return tuple(
        _build_page(slide, selection.pictures_by_slide[index], index in incomplete_indexes)
        for index, slide in enumerate(slides)
    )


def _build_page(
    slide: SlideContent, pictures: list[SourcePicture], has_omitted_picture: bool
) -> SourcePage:
    label = ContentLabel.OMITTED_PICTURE if has_omitted_picture else ""
    return SourcePage("\n".join(filter(None, [slide.text, label])), tuple(pictures))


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
        self.selected_keys: set[tuple[int, int]] = set()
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
        self.selected_keys.add(candidate.content_key)
        return True
