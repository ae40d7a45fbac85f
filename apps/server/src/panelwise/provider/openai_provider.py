from collections.abc import AsyncGenerator
from typing import Any

from openai import AsyncOpenAI, AsyncStream, omit
from openai.types.responses.response_create_params import ResponseCreateParamsStreaming

from panelwise.images.prompt import build_image_prompt, get_reference_image
from panelwise.images.schemas import ImageRequest
from panelwise.images.shots import IMAGE_SIZES_BY_SHOT
from panelwise.provider.openai_errors import translate_openai_errors
from panelwise.provider.openai_replies import extract_image, read_text_deltas
from panelwise.provider.openai_requests import build_text_config, convert_prompt_part
from panelwise.provider.protocol import TextTask
from panelwise.settings import OpenAISettings

# Reasoning tokens count too. The longest lesson needs about half of this.
MAX_OUTPUT_TOKENS = 32_000
WEBP_QUALITY = 85


class OpenAIProvider:
    def __init__(self, client: AsyncOpenAI, settings: OpenAISettings) -> None:
        # Only the app retries, so that each provider call is counted.
        self._client = client.with_options(max_retries=0)
        self._settings = settings

    async def open_text_stream(self, task: TextTask) -> AsyncGenerator[str]:
        prompt = task.build_prompt()
        body: ResponseCreateParamsStreaming = {
            "model": self._settings.text_model,
            "instructions": prompt.instructions,
            "input": [{"role": "user", "content": list(map(convert_prompt_part, prompt.parts))}],
            "text": build_text_config(task.get_output_type()),
            # More effort delays the first panel.
            "reasoning": {"effort": "low"},
            "max_output_tokens": MAX_OUTPUT_TOKENS,
            "store": False,
            "stream": True,
        }
        with translate_openai_errors():
            # `responses.create` builds a model for each event, which costs more than all our work.
            stream = await self._client.post(
                "/responses", body=body, cast_to=object, stream=True, stream_cls=AsyncStream[object]
            )
        return read_text_deltas(stream)

    async def generate_image(self, request: ImageRequest) -> bytes:
        width, height = IMAGE_SIZES_BY_SHOT[request.shot]
        options: dict[str, Any] = {
            "model": self._settings.image_model,
            "prompt": build_image_prompt(request),
            "size": f"{width}x{height}",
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


def create_openai_provider(settings: OpenAISettings) -> OpenAIProvider:
    client = AsyncOpenAI(
        api_key=settings.openai_api_key.get_secret_value(), base_url=settings.openai_base_url
    )
    return OpenAIProvider(client, settings)
