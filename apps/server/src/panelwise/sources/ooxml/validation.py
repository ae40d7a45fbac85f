"""Refuses a presentation or document that holds too much, or nothing that can be read."""

from panelwise.errors import EmptySourceError, SourceTooLargeError, UnreadableFileError
from panelwise.sources.limits import MAX_SOURCE_TEXT_LENGTH
from panelwise.sources.material import SourcePage


def validate_character_count(character_count: int) -> None:
    if character_count > MAX_SOURCE_TEXT_LENGTH:
        raise SourceTooLargeError(
            f"character_count={character_count} exceeds "
            f"MAX_SOURCE_TEXT_LENGTH={MAX_SOURCE_TEXT_LENGTH}"
        )


def validate_pages(pages: tuple[SourcePage, ...]) -> None:
    character_count = sum(page.character_count for page in pages)
    validate_character_count(character_count)
    if character_count or any(page.images for page in pages):
        return
    has_missing_content_label = any(page.text for page in pages)
    error_type = UnreadableFileError if has_missing_content_label else EmptySourceError
    raise error_type(f"No page has readable text or a raster image, page_count={len(pages)}")
