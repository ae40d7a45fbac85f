"""Reads OpenAI's replies. `responses.parse` would hide why a reply is cut off, and quote it."""

import binascii
from base64 import b64decode
from collections.abc import AsyncGenerator

from openai import AsyncStream
from openai.types import ImagesResponse
from openai.types.responses import Response

from panelwise.errors import BadOutputError, SafetyError, UnavailableError
from panelwise.provider.openai_errors import convert_error_code, translate_openai_errors
from panelwise.request_log import add_request_log_fields


async def read_text_deltas(stream: AsyncStream[object]) -> AsyncGenerator[str]:
    """`stream` yields the JSON value of each `ResponseStreamEvent`."""
    with translate_openai_errors():
        async with stream:
            async for event in stream:
                match event:
                    case {"type": "response.output_text.delta", "delta": str(delta)}:
                        yield delta
                    case {
                        "type": "response.completed" | "response.incomplete" | "response.failed",
                        "response": dict(response),
                    }:
                        validate_final_response(Response.model_construct(**response))
                        return
                    case {"type": "error", "code": str() | None as code}:
                        raise convert_error_code(code)
    raise UnavailableError("the provider's stream ended without a final event")


def validate_final_response(response: Response) -> None:
    if usage := response.usage:
        add_request_log_fields(input_tokens=usage.input_tokens, output_tokens=usage.output_tokens)

    if response.status == "failed":
        raise convert_error_code(response.error.code if response.error else None)
    if has_refusal(response):
        raise SafetyError("the model refused the request")
    if response.status == "incomplete":
        reason = response.incomplete_details.reason if response.incomplete_details else None
        error_type = SafetyError if reason == "content_filter" else BadOutputError
        raise error_type(f"the reply is incomplete with reason={reason}")


def has_refusal(response: Response) -> bool:
    return any(
        part.type == "refusal"
        for item in response.output
        if item.type == "message"
        for part in item.content
    )


def extract_image(response: ImagesResponse | str) -> bytes:
    # The SDK returns the body as text when its content type is not JSON.
    if isinstance(response, str):
        raise UnavailableError("the provider's reply has a content type other than JSON")
    if usage := response.usage:
        add_request_log_fields(input_tokens=usage.input_tokens, output_tokens=usage.output_tokens)

    if not response.data or not response.data[0].b64_json:
        raise BadOutputError("the reply has no image data")
    try:
        return b64decode(response.data[0].b64_json, validate=True)
    except binascii.Error as error:
        raise BadOutputError("the reply's b64_json is not base64") from error
