"""The content of a source, in the form that a provider receives."""

import re
from collections.abc import Collection
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Literal

MIN_READABLE_CHARACTERS = 50

SourceKind = Literal["prompt", "text", "pdf", "pptx", "docx", "images"]


class ContentLabel(StrEnum):
    """Tells the model what follows or what is missing. It is not content."""

    CHART = "[Chart]"
    DIAGRAM = "[Diagram]"
    HIDDEN_SLIDE = "[Hidden slide]"
    OMITTED_IMAGE = "[Omitted image]"
    SPEAKER_NOTES = "[Speaker notes]"
    TABLE = "[Table]"
    TEXT_BOX = "[Text box]"
    UNREADABLE = "[Unreadable content]"


LABEL_LINE_PATTERN = re.compile(rf"^(?:{'|'.join(map(re.escape, ContentLabel))})$\n?", re.MULTILINE)
IMAGE_LABEL_PATTERN = re.compile(rf"\[Image \d+\]|{re.escape(ContentLabel.OMITTED_IMAGE)}")


def add_label(label: ContentLabel, text: str) -> str:
    return f"{label}\n{text}" if text else ""


def format_image_label(image_number: int) -> str:
    """Marks where an attached image stands in a document's text."""
    return f"[Image {image_number}]"


def format_omitted_image(alt_text: str) -> str:
    return ContentLabel.OMITTED_IMAGE + (f" [Alt text: {alt_text}]" if alt_text else "")


def format_struck_text(text: str) -> str:
    return re.sub(r"\S(?:.*\S)?", r"[Struck out: \g<0>]", text)


@dataclass(frozen=True)
class SourceImage:
    mime_type: str
    data: bytes = field(repr=False)
    needs_full_resolution: bool = False


@dataclass(frozen=True)
class SourcePage:
    """A slide, a photo or a whole text. `text` has no page or slide label."""

    text: str = field(repr=False)
    images: tuple[SourceImage, ...] = ()

    @property
    def unlabeled_text(self) -> str:
        return IMAGE_LABEL_PATTERN.sub("", LABEL_LINE_PATTERN.sub("", self.text)).strip()

    @property
    def character_count(self) -> int:
        return len(self.unlabeled_text)


@dataclass(frozen=True)
class SourceMaterial:
    """A PDF has `pdf_data` instead of `pages`. A prompt, a text or a document has one page."""

    kind: SourceKind
    pages: tuple[SourcePage, ...] = ()
    pdf_data: bytes | None = field(default=None, repr=False)
    # Each page's number in the learner's source. It is empty if the source has no numbered pages.
    source_page_numbers: tuple[int, ...] = ()

    def list_model_page_numbers(self, source_pages: Collection[int]) -> list[int]:
        return [
            model_number
            for model_number, source_number in enumerate(self.source_page_numbers, start=1)
            if source_number in source_pages
        ]

    @property
    def character_count(self) -> int:
        return sum(page.character_count for page in self.pages)
