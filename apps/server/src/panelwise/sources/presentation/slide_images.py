"""Chooses a presentation's images: one for each slide without text, then the largest others."""

from collections import Counter
from zipfile import ZipFile

from panelwise.errors import SourceTooLargeError
from panelwise.sources.limits import MAX_EMBEDDED_IMAGES
from panelwise.sources.material import ContentLabel, SourceImage, SourcePage, format_omitted_image
from panelwise.sources.ooxml.image_references import ImageReference
from panelwise.sources.ooxml.image_selection import ImageSelection
from panelwise.sources.presentation.slides import SlideContent

# A slide's index and one of its images.
Candidate = tuple[int, ImageReference]


def attach_images(archive: ZipFile, slides: list[SlideContent]) -> tuple[SourcePage, ...]:
    """Returns each slide as a page with its selected images. No image is attached twice."""
    selection = ImageSelection(archive)
    candidates = _rank_candidates(slides, selection)
    use_counts = Counter(selection.get_content_key(reference) for _, reference in candidates)
    images_by_slide: list[list[SourceImage]] = [[] for _ in slides]

    for slide_index in _list_image_only_indexes(slides):
        references = [reference for index, reference in candidates if index == slide_index]
        # An image that is used repeatedly is likely a logo or frame, not the slide's subject.
        references.sort(key=lambda reference: use_counts[selection.get_content_key(reference)] > 1)
        for reference in references:
            if image := selection.add_image(reference):
                images_by_slide[slide_index].append(image)
                break
    for slide_index, reference in candidates:
        if image := selection.add_image(reference):
            images_by_slide[slide_index].append(image)

    return tuple(
        _build_page(slide, images, selection)
        for slide, images in zip(slides, images_by_slide, strict=True)
    )


def _list_image_only_indexes(slides: list[SlideContent]) -> list[int]:
    indexes = [
        index
        for index, slide in enumerate(slides)
        if slide.images and slide.character_count == 0 and not slide.is_hidden
    ]
    if len(indexes) > MAX_EMBEDDED_IMAGES:
        raise SourceTooLargeError(
            f"image_only_slide_count={len(indexes)} exceeds "
            f"MAX_EMBEDDED_IMAGES={MAX_EMBEDDED_IMAGES}"
        )
    return indexes


def _rank_candidates(slides: list[SlideContent], selection: ImageSelection) -> list[Candidate]:
    def get_priority(candidate: Candidate) -> tuple[bool, float, int]:
        slide_index, reference = candidate
        is_shown = not slides[slide_index].is_hidden
        return is_shown, reference.displayed_area, selection.get_byte_count(reference)

    candidates = [(index, image) for index, slide in enumerate(slides) for image in slide.images]
    return sorted(candidates, key=get_priority, reverse=True)


def _build_page(
    slide: SlideContent, images: list[SourceImage], selection: ImageSelection
) -> SourcePage:
    omitted_labels = dict.fromkeys(
        format_omitted_image(reference.alt_text)
        for reference in slide.images
        if selection.find_image(reference) is None
    )
    lines = [slide.text, *omitted_labels]
    if slide.is_hidden and (slide.text or slide.images):
        lines.insert(0, ContentLabel.HIDDEN_SLIDE)
    return SourcePage("\n".join(filter(None, lines)), tuple(images))
