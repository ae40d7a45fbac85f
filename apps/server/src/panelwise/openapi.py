"""`python -m panelwise.openapi` prints the OpenAPI document. It needs no settings or database."""

import json
import sys

from panelwise.api import create_api
from panelwise.progress.schemas import ProgressMessage


def export_openapi() -> str:
    document = create_api().openapi()
    # OpenAPI cannot describe a WebSocket route, but the app generates its message type from here.
    document["components"]["schemas"]["ProgressMessage"] = ProgressMessage.model_json_schema()
    return json.dumps(document, indent=2) + "\n"


if __name__ == "__main__":
    sys.stdout.write(export_openapi())
