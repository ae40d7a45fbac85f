from typing import Literal

from pydantic import Field

from panelwise.schemas import (
    MAX_CAPTION_LENGTH,
    MAX_CHARACTER_COUNT,
    MAX_PANEL_COUNT,
    Character,
    CharacterRole,
    GenerationRequest,
    Name,
    Shot,
    Text,
)

MAX_REDRAW_INSTRUCTION_LENGTH = 300

ImageFormat = Literal["png", "webp"]


class ImageRequest(GenerationRequest):
    image_prompt: Text
    caption: str = Field(max_length=MAX_CAPTION_LENGTH)
    scene_description: Text | None = None
    shot: Shot = "two_shot"
    speaker_role: CharacterRole | None = Field(
        default=None, description="The character that a `close_up` shows; the guide if null."
    )
    theme_id: Name | None = None
    characters: list[Character] = Field(default_factory=list, max_length=MAX_CHARACTER_COUNT)
    # Not in the prompt: with it, a provider's stand-in can fail or vary one panel.
    panel_index: int | None = Field(default=None, ge=0, le=MAX_PANEL_COUNT - 1)
    redraw_instruction: str | None = Field(default=None, max_length=MAX_REDRAW_INSTRUCTION_LENGTH)
    image_format: ImageFormat = "png"
