from functools import cache
from typing import Any, TypeVar

from openai import AsyncOpenAI, omit
from pydantic import BaseModel, Field, ValidationError

from panelwise.error_responses import describe_validation_errors
from panelwise.errors import BadOutputError
from panelwise.flashcards.prompt import build_flashcards_prompt
from panelwise.flashcards.schemas import Flashcard, FlashcardsRequest, FlashcardsResponse
from panelwise.images.prompt import build_image_prompt, get_reference_image
from panelwise.images.schemas import ImageRequest
from panelwise.lessons.prompt import build_lesson_prompt
from panelwise.lessons.schemas import LessonOutput, LessonRequest
from panelwise.prompting import Prompt
from panelwise.provider.openai_errors import translate_openai_errors
from panelwise.provider.openai_replies import (
    extract_image,
    extract_output_text,
    read_final_response,
)
from panelwise.provider.openai_requests import build_text_config, convert_prompt_part
from panelwise.provider.protocol import WritingCallback
from panelwise.settings import OpenAISettings
from panelwise.sources.material import SourceMaterial

# Reasoning tokens count too. The longest lesson needs about half of this.
MAX_OUTPUT_TOKENS = 20_000
WEBP_QUALITY = 85

OutputT = TypeVar("OutputT", bound=BaseModel)


@cache
def create_deck_type(card_count: int) -> type[FlashcardsResponse]:
    """Models miscount, but structured output enforces `minItems` and `maxItems`."""

    class Presentation(FlashcardsResponse):
        cards: list[Flashcard] = Field(min_length=card_count, max_length=card_count)

    return Presentation


class OpenAIProvider:
    def __init__(self, client: AsyncOpenAI, settings: OpenAISettings) -> None:
        # Only the app retries, so that each provider call is counted.
        self._client = client.with_options(max_retries=0)
        self._settings = settings

    async def generate_lesson(
        self, request: LessonRequest, material: SourceMaterial, on_writing_started: WritingCallback
    ) -> LessonOutput:
        prompt = build_lesson_prompt(request, material)
        return await self._generate_output(prompt, LessonOutput, on_writing_started)

    async def generate_flashcards(self, request: FlashcardsRequest) -> FlashcardsResponse:
        prompt = build_flashcards_prompt(request)
        return await self._generate_output(prompt, create_deck_type(request.card_count))

    async def generate_image(self, request: ImageRequest) -> bytes:
        options: dict[str, Any] = {
            "model": self._settings.image_model,
            "prompt": build_image_prompt(request),
            "size": "1024x1024",
            "quality": self._settings.image_quality,
            "background": "opaque",
            "output_format": request.image_format,
            "output_compression": WEBP_QUALITY if request.image_format == "webp" else omit,
        }
        with translate_openai_errors():
            if reference_image := get_reference_image(request):
                # A multipart upload, because OpenAI stores some JSON edits by default.
                image_file = ("reference.webp", reference_image, "image/webp")
                response = await self._client.images.edit(image=[image_file], **options)
            else:
                response = await self._client.images.generate(**options)
        return extract_image(response)

    async def _generate_output(
        self,
        prompt: Prompt,
        output_type: type[OutputT],
        on_writing_started: WritingCallback | None = None,
    ) -> OutputT:
        with translate_openai_errors():
            stream = await self._client.responses.create(
                model=self._settings.text_model,
                instructions=prompt.instructions,
                input=[{"role": "user", "content": list(map(convert_prompt_part, prompt.parts))}],
                text=build_text_config(output_type),
                # More effort risks the deadline on a long source.
                reasoning={"effort": "low"},
                max_output_tokens=MAX_OUTPUT_TOKENS,
                store=False,
                stream=True,
            )
            async with stream:
                response = await read_final_response(stream, on_writing_started)
        try:
            return output_type.model_validate_json(extract_output_text(response))
        except ValidationError as error:
            raise BadOutputError(describe_validation_errors(error.errors())) from error


def create_openai_provider(settings: OpenAISettings) -> OpenAIProvider:
    client = AsyncOpenAI(
        api_key=settings.openai_api_key.get_secret_value(), base_url=settings.openai_base_url
    )
    return OpenAIProvider(client, settings)
