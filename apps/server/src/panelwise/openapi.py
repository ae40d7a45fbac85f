"""`python -m panelwise.openapi` prints the OpenAPI document. It needs no settings or database."""

import json
import sys

from fastapi.openapi.constants import REF_TEMPLATE
from pydantic.json_schema import models_json_schema

from panelwise.api import create_api
from panelwise.lessons.events import LessonEvent
from panelwise.progress.schemas import ProgressMessage


def export_openapi() -> str:
    document = create_api().openapi()
    # FastAPI sees neither the WebSocket's messages nor the lesson stream's events.
    _, message_schemas = models_json_schema(
        [(ProgressMessage, "serialization"), (LessonEvent, "serialization")],
        ref_template=REF_TEMPLATE,
    )
    for name, schema in message_schemas["$defs"].items():
        document["components"]["schemas"].setdefault(name, schema)
    return json.dumps(document, indent=2) + "\n"


if __name__ == "__main__":
    sys.stdout.write(export_openapi())
