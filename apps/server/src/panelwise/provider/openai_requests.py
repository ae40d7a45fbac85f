"""Converts prompts and output models to parameters of OpenAI's Responses API."""

import json
from functools import lru_cache
from typing import Any

from openai import pydantic_function_tool
from openai.types.responses import ResponseInputContentParam, ResponseTextConfigParam
from pydantic import BaseModel

from panelwise.prompting import PdfAttachment, PromptPart
from panelwise.provider.json_body import JsonBodyEncoder
from panelwise.sources.material import SourceImage

MAX_LENGTH_FACTOR = 2


def convert_prompt_part(part: PromptPart, encoder: JsonBodyEncoder) -> ResponseInputContentParam:
    match part:
        case str():
            return {"type": "input_text", "text": part}
        case SourceImage():
            return {
                "type": "input_image",
                "image_url": encoder.add_file(part.mime_type, part.data),
                "detail": "original" if part.needs_full_resolution else "auto",
            }
        case PdfAttachment():
            return {
                "type": "input_file",
                "filename": "source.pdf",
                "file_data": encoder.add_file("application/pdf", part.data),
                # Also for a PDF with a text layer, whose diagrams and small print need it.
                "detail": "high",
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
