"""The base model and the field types that the features' schemas share."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Annotated, Literal

from annotated_types import GroupedMetadata, MaxLen, MinLen
from pydantic import BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from panelwise.trimming import trim_text

MAX_LABEL_LENGTH = 50
MAX_NAME_LENGTH = 100
MAX_TEXT_LENGTH = 2_000
MAX_CAPTION_LENGTH = 200
MAX_SECTION_COUNT = 8
MAX_PANEL_COUNT = 16
MAX_CHARACTER_COUNT = 6


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
    )


Name = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
Text = Annotated[str, Field(min_length=1, max_length=MAX_TEXT_LENGTH)]
SectionIndex = Annotated[int, Field(ge=0, le=MAX_SECTION_COUNT - 1)]

RandomId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]+$", max_length=100)]
LanguageTag = Annotated[str, Field(pattern=r"^[A-Za-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$")]
CharacterRole = Literal["guide", "learner"]
Shot = Literal["two_shot", "wide", "close_up", "insert", "splash"]


@dataclass(frozen=True)
class TrimmedTo(GroupedMetadata):
    """Limits a string's length. A longer string is trimmed instead of rejected."""

    max_length: int

    def __iter__(self) -> Iterator[object]:
        yield MinLen(1)
        yield MaxLen(self.max_length)
        yield BeforeValidator(self.trim_value)

    def trim_value(self, value: object) -> object:
        return trim_text(value, self.max_length) if isinstance(value, str) else value


Label = Annotated[str, TrimmedTo(MAX_LABEL_LENGTH)]
Phrase = Annotated[str, TrimmedTo(MAX_NAME_LENGTH)]
Sentence = Annotated[str, TrimmedTo(MAX_CAPTION_LENGTH)]
Paragraph = Annotated[str, TrimmedTo(MAX_TEXT_LENGTH)]


class GenerationRequest(ApiModel):
    install_id: RandomId | None = Field(
        default=None, description="Random for each installation. It is never stored or logged."
    )


class Character(ApiModel):
    name: Name
    role: CharacterRole
    appearance: Text
