import hmac
import json
from collections.abc import AsyncGenerator, Mapping
from typing import Any

from openai import AsyncOpenAI, AsyncStream, Timeout, omit
from openai.types.responses.response_create_params import ResponseCreateParamsStreaming
from pydantic import SecretStr

from panelwise.images.prompt import build_image_prompt, get_reference_image
from panelwise.images.schemas import ImageRequest
from panelwise.images.shots import IMAGE_SIZES_BY_SHOT
from panelwise.provider.json_body import JsonBodyEncoder
from panelwise.provider.openai_errors import translate_openai_errors
from panelwise.provider.openai_replies import extract_image, read_text_deltas
from panelwise.provider.openai_requests import build_text_config, convert_prompt_part
from panelwise.provider.protocol import TextTask
from panelwise.request_log import add_request_log_fields
from panelwise.schemas import GenerationRequest
from panelwise.settings import OpenAISettings

# Reasoning tokens count too. The longest lesson needs about half of this.
MAX_OUTPUT_TOKENS = 32_000
WEBP_QUALITY = 85
CONNECT_TIMEOUT_SECONDS = 20


class OpenAIProvider:
    def __init__(self, client: AsyncOpenAI, settings: OpenAISettings, secret: SecretStr) -> None:
        # Only the app retries, so that each provider call is counted. The caller limits the
        # reads, and the SDK's timer for each one would add a tenth to a stream's CPU time.
        self._client = client.with_options(
            max_retries=0, timeout=Timeout(None, connect=CONNECT_TIMEOUT_SECONDS)
        )
        self._settings = settings
        self._secret = secret

    async def open_text_stream(self, task: TextTask) -> AsyncGenerator[str]:
        prompt = task.build_prompt()
        encoder = JsonBodyEncoder()
        content = [convert_prompt_part(part, encoder) for part in prompt.parts]
        body: ResponseCreateParamsStreaming = {
            "model": self._settings.text_model,
            "instructions": prompt.instructions,
            "input": [{"role": "user", "content": content}],
            "text": build_text_config(task.get_output_type()),
            # More effort delays the first panel.
            "reasoning": {"effort": "low"},
            "max_output_tokens": MAX_OUTPUT_TOKENS,
            # The implicit cache charges for each write, and the random boundary prevents any hit.
            "prompt_cache_options": {"mode": "explicit"},
            "safety_identifier": self._derive_safety_identifier(task.request),
            "store": False,
            "stream": True,
        }
        byte_count, chunks = encoder.encode_body(body)
        headers = {"Content-Type": "application/json", "Content-Length": str(byte_count)}
        with translate_openai_errors():
            # `responses.create` builds a model for each event, which costs more than all our work.
            stream = await self._client.post(
                "/responses",
                content=chunks,
                options={"headers": headers},
                cast_to=object,
                stream=True,
                stream_cls=AsyncStream[object],
            )
        log_request_id(stream.response.headers)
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
            "safety_identifier": self._derive_safety_identifier(request) or omit,
        }
        images = self._client.images.with_raw_response
        with translate_openai_errors():
            if reference_image := get_reference_image(request):
                # A multipart upload, because OpenAI stores some JSON edits by default.
                image_file = ("reference.webp", reference_image, "image/webp")
                response = await images.edit(image=[image_file], **options)
            else:
                response = await images.generate(**options)
            log_request_id(response.headers)
            return extract_image(json.loads(response.content))

    def _derive_safety_identifier(self, request: GenerationRequest) -> str | None:
        """Never from the client's address: OpenAI blocks for good, and a school shares one."""
        if request.install_id is None:
            return None
        key = self._secret.get_secret_value().encode()
        return hmac.digest(key, request.install_id.encode(), "sha256").hex()


def log_request_id(headers: Mapping[str, str]) -> None:
    add_request_log_fields(provider_request_id=headers.get("x-request-id"))


def create_openai_provider(settings: OpenAISettings, secret: SecretStr) -> OpenAIProvider:
    client = AsyncOpenAI(
        api_key=settings.openai_api_key.get_secret_value(), base_url=settings.openai_base_url
    )
    return OpenAIProvider(client, settings, secret)
