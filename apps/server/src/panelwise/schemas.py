"""The base model and the field types that the features' schemas share."""

import re
from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 100
MAX_TEXT_LENGTH = 2_000
MAX_CAPTION_LENGTH = 200
MAX_SECTION_COUNT = 8
MAX_PANEL_COUNT = 16
MAX_CHARACTER_COUNT = 6

# Tab and carriage return are included: an unescaped LaTeX \times or \rho parses as one of them.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x09\x0b-\x1f\x7f-\x9f]")


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
    )


def validate_generated_text(text: str) -> str:
    if text.isspace():
        raise ValueError("text is blank")
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise ValueError("text contains a control character")
    return text


TEXT_VALIDATOR = AfterValidator(validate_generated_text)

Name = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
Text = Annotated[str, Field(min_length=1, max_length=MAX_TEXT_LENGTH)]
GeneratedName = Annotated[Name, TEXT_VALIDATOR]
GeneratedText = Annotated[Text, TEXT_VALIDATOR]
SectionIndex = Annotated[int, Field(ge=0, le=MAX_SECTION_COUNT - 1)]


class Character(ApiModel):
    name: Name
    role: Literal["guide", "learner"]
    appearance: Text
