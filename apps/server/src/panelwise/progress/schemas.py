from typing import Annotated, Literal

from pydantic import StringConstraints

from panelwise.schemas import ApiModel

ProgressId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]+$", max_length=100)]
ProgressStep = Literal["reading", "structuring", "writing"]


class ProgressMessage(ApiModel):
    """A message of the WebSocket at /v1/progress/{progressId}."""

    step: ProgressStep
