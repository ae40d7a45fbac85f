import math
from typing import Annotated, Literal, Self

from pydantic import Field, field_validator, model_validator

from panelwise.schemas import MAX_TEXT_LENGTH, ApiModel
from panelwise.sources.limits import (
    MAX_FILE_BYTES,
    MAX_PHOTO_COUNT,
    MAX_SOURCE_TEXT_LENGTH,
)
from panelwise.sources.plain_text import omit_embedded_images

MIN_PROMPT_LENGTH = 3
MAX_PAGE_RANGE_COUNT = 500
MAX_FILE_BASE64_LENGTH = 4 * math.ceil(MAX_FILE_BYTES / 3)

FileBase64 = Annotated[str, Field(max_length=MAX_FILE_BASE64_LENGTH)]


class PromptSource(ApiModel):
    """A question or request that the learner typed."""

    type: Literal["prompt"]
    text: str = Field(min_length=MIN_PROMPT_LENGTH, max_length=MAX_TEXT_LENGTH)


class TextSource(ApiModel):
    """The content of a TXT or MD file."""

    type: Literal["text"]
    text: str = Field(max_length=MAX_SOURCE_TEXT_LENGTH)

    @field_validator("text", mode="before")
    @classmethod
    def remove_image_data(cls, text: object) -> object:
        """Runs before the length check, toward which an embedded image does not count."""
        return omit_embedded_images(text) if isinstance(text, str) else text


class PageRange(ApiModel):
    """Both ends are included. The file's first page is 1, whatever number is printed on it."""

    first_page: int = Field(ge=1)
    last_page: int = Field(ge=1)

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.first_page > self.last_page:
            raise ValueError("firstPage exceeds lastPage")
        return self


class FileSource(ApiModel):
    """A PDF, PPTX, DOCX or image file. Its content decides the format, not `mimeType`."""

    type: Literal["file"]
    mime_type: Literal[
        "application/pdf",
        "application/vnd.openxmlformats-officedocument.presentationml.presentation",
        "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
        "application/octet-stream",
    ]
    data_base64: FileBase64
    page_ranges: list[PageRange] | None = Field(
        default=None,
        min_length=1,
        max_length=MAX_PAGE_RANGE_COUNT,
        description="The pages of a PDF to read. Ranges may overlap and be in any order.",
    )


class Photo(ApiModel):
    """A JPEG, PNG or WebP image."""

    data_base64: FileBase64


class ImagesSource(ApiModel):
    """Photos of pages in reading order, which together are within the file size limit."""

    type: Literal["images"]
    images: list[Photo] = Field(min_length=1, max_length=MAX_PHOTO_COUNT)


Source = Annotated[
    PromptSource | TextSource | FileSource | ImagesSource, Field(discriminator="type")
]


class PdfOutlineRequest(ApiModel):
    data_base64: FileBase64


class Bookmark(PageRange):
    title: str


class TopLevelBookmark(Bookmark):
    children: list[Bookmark]


class PdfOutlineResponse(ApiModel):
    page_count: int
    overlay_pages: list[int] = Field(
        description="Pages that the next page only adds to. If the next page is also selected, "
        "such a page is omitted and does not count toward the page limit."
    )
    bookmarks: list[TopLevelBookmark]
