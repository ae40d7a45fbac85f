"""Converts prompts and output models to parameters of OpenAI's Responses API."""

from base64 import b64encode

from openai import pydantic_function_tool
from openai.types.responses import ResponseInputContentParam, ResponseTextConfigParam
from pydantic import BaseModel

from panelwise.prompting import PdfAttachment, PromptPart
from panelwise.sources.material import SourceImage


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


def build_text_config(output_type: type[BaseModel]) -> ResponseTextConfigParam:
    return {
        "format": {
            "type": "json_schema",
            "name": output_type.__name__,
            "strict": True,
            # The SDK's only public function that returns a strict schema.
            "schema": pydantic_function_tool(output_type)["function"]["parameters"],
        }
    }
