"""Converts prompts and output models to parameters of OpenAI's Responses API."""

import json
from base64 import b64encode
from functools import lru_cache
from typing import Any

from openai import pydantic_function_tool
from openai.types.responses import ResponseInputContentParam, ResponseTextConfigParam
from pydantic import BaseModel

from panelwise.prompting import PdfAttachment, PromptPart
from panelwise.sources.material import SourceImage

MAX_LENGTH_FACTOR = 2


def encode_data_url(mime_type: str, data: bytes) -> str:
    return f"data:{mime_type};base64,{b64encode(data).decode()}"


def convert_prompt_part(part: PromptPart) -> ResponseInputContentParam:
    match part:
        case str():
            return {"type": "input_text", "text": part}
        case SourceImage():
            image_url = encode_data_url(part.mime_type, part.data)
            return {"type": "input_image", "image_url": image_url, "detail": "auto"}
        case PdfAttachment():
            return {
                "type": "input_file",
                "filename": "source.pdf",
                "file_data": encode_data_url("application/pdf", part.data),
                "detail": "high" if part.needs_high_detail else "low",
            }


@lru_cache(maxsize=64)
def build_text_config(output_type: type[BaseModel]) -> ResponseTextConfigParam:
    # The SDK's only public function that returns a strict schema.
    schema = pydantic_function_tool(output_type)["function"]["parameters"]
    return {
        "format": {
            "type": "json_schema",
            "name": output_type.__name__,
            "strict": True,
            "schema": json.loads(json.dumps(schema), object_hook=extend_max_length),
        }
    }


def extend_max_length(schema: dict[str, Any]) -> dict[str, Any]:
    """The decoder stops in mid-word at `maxLength`, so the server trims the text itself."""
    if "maxLength" not in schema:
        return schema
    return schema | {"maxLength": schema["maxLength"] * MAX_LENGTH_FACTOR}
