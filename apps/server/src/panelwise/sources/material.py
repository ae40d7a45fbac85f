"""The content of a source, in the form that a provider receives."""

import re
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Literal

MIN_READABLE_CHARACTERS = 50

SourceKind = Literal["prompt", "text", "pdf", "pptx"]


class ContentLabel(StrEnum):
    """A line that tells the model what follows or is missing on a slide. It is not content."""

    CHART = "[Chart]"
    DIAGRAM = "[Diagram]"
    HIDDEN_SLIDE = "[Hidden slide]"
    OMITTED_IMAGE = "[Omitted image]"
    SPEAKER_NOTES = "[Speaker notes]"
    TABLE = "[Table]"
    UNREADABLE = "[Unreadable content]"


LABEL_LINE_PATTERN = re.compile(rf"^(?:{'|'.join(map(re.escape, ContentLabel))})$\n?", re.MULTILINE)


def add_label(label: ContentLabel, text: str) -> str:
    return f"{label}\n{text}" if text else ""


@dataclass(frozen=True)
class SourceImage:
    mime_type: str
    data: bytes = field(repr=False)


@dataclass(frozen=True)
class SourcePage:
    """A PDF page or a slide. `text` has no page or slide label."""

    text: str = field(repr=False)
    images: tuple[SourceImage, ...] = ()

    @property
    def unlabeled_text(self) -> str:
        return LABEL_LINE_PATTERN.sub("", self.text).strip()

    @property
    def character_count(self) -> int:
        return len(self.unlabeled_text)


@dataclass(frozen=True)
class SourceMaterial:
    """A page's number is its index in `pages` plus 1. A prompt or text has one page."""

    kind: SourceKind
    pages: tuple[SourcePage, ...]
    pdf_data: bytes | None = field(default=None, repr=False)

    @property
    def character_count(self) -> int:
        return sum(page.character_count for page in self.pages)

    @property
    def has_pages_without_text_layer(self) -> bool:
        # A scan often carries a typed page number or a scanner app's watermark.
        return self.kind == "pdf" and any(
            page.character_count < MIN_READABLE_CHARACTERS for page in self.pages
        )
