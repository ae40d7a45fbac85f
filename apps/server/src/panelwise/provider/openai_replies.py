"""Reads OpenAI's replies as plain JSON. The SDK does not validate the models that it builds."""

from base64 import b64decode
from collections.abc import AsyncGenerator

from openai import AsyncStream

from panelwise.errors import BadOutputError, SafetyError, UnavailableError
from panelwise.provider.openai_errors import convert_error_code, translate_openai_errors
from panelwise.request_log import add_request_log_fields


async def read_text_deltas(stream: AsyncStream[object]) -> AsyncGenerator[str]:
    """`stream` yields the JSON value of each `ResponseStreamEvent`."""
    # The model can write a message of commentary before the message that holds the JSON.
    is_final_answer = True
    with translate_openai_errors():
        async with stream:
            async for event in stream:
                match event:
                    case {"type": "response.output_text.delta", "delta": str(delta)}:
                        if is_final_answer:
                            yield delta
                    case {"type": "response.output_text.delta"}:
                        raise UnavailableError("the provider sent a delta that is not text")
                    case {"type": "response.output_item.added", "item": dict(item)}:
                        is_final_answer = item.get("phase") in ("final_answer", None)
                    case {
                        "type": "response.completed" | "response.incomplete" | "response.failed",
                        "response": response,
                    }:
                        validate_final_response(response)
                        return
                    case {"type": "error", "code": str(code)}:
                        raise convert_error_code(code)
    raise UnavailableError("the provider's stream ended without a final event")


def validate_final_response(response: object) -> None:
    log_usage(response)
    if has_refusal(response):
        raise SafetyError("the model refused the request")
    match response:
        case {"status": "completed"}:
            return
        case {"status": "incomplete", "incomplete_details": {"reason": "content_filter"}}:
            raise SafetyError("the reply is incomplete with reason=content_filter")
        case {"status": "incomplete"}:
            raise BadOutputError("the reply is incomplete")
        case {"status": "failed", "error": {"code": str(code)}}:
            raise convert_error_code(code)
    raise UnavailableError("the provider's final event has no known status or error code")


def has_refusal(json_value: object) -> bool:
    match json_value:
        case {"type": "refusal"}:
            return True
        case {"output": list(children)} | {"content": list(children)}:
            return any(map(has_refusal, children))
    return False


def extract_image(response: object) -> bytes:
    log_usage(response)
    match response:
        case {"data": [{"b64_json": str(image_base64)}, *_]} if image_base64:
            try:
                return b64decode(image_base64, validate=True)
            except ValueError as error:
                raise BadOutputError("the reply's b64_json is not base64") from error
        case dict():
            raise BadOutputError("the reply has no image data")
    raise UnavailableError("the provider's reply is not a JSON object")


def log_usage(response: object) -> None:
    match response:
        case {"usage": {"input_tokens": int(input_tokens), "output_tokens": int(output_tokens)}}:
            add_request_log_fields(input_tokens=input_tokens, output_tokens=output_tokens)
