from typing import Literal

from panelwise.schemas import ApiModel

ProgressStep = Literal["reading", "structuring", "writing"]


class ProgressMessage(ApiModel):
    """A message of the WebSocket at /v1/progress/{progressId}."""

    step: ProgressStep
