import math
from typing import Annotated, Literal

from pydantic import Field

from panelwise.schemas import MAX_TEXT_LENGTH, ApiModel
from panelwise.sources.limits import MAX_FILE_BYTES, MAX_SOURCE_TEXT_LENGTH

MIN_PROMPT_LENGTH = 3
MAX_FILE_BASE64_LENGTH = 4 * math.ceil(MAX_FILE_BYTES / 3)


class PromptSource(ApiModel):
    """A question or request that the learner typed."""

    type: Literal["prompt"]
    text: str = Field(min_length=MIN_PROMPT_LENGTH, max_length=MAX_TEXT_LENGTH)


class TextSource(ApiModel):
    """The content of a TXT or MD file."""

    type: Literal["text"]
    text: str = Field(max_length=MAX_SOURCE_TEXT_LENGTH)


class FileSource(ApiModel):
    """A PDF or PPTX file."""

    type: Literal["file"]
    mime_type: Literal[
        "application/pdf",
        "application/vnd.openxmlformats-officedocument.presentationml.presentation",
    ]
    data_base64: str = Field(max_length=MAX_FILE_BASE64_LENGTH)


Source = Annotated[PromptSource | TextSource | FileSource, Field(discriminator="type")]
