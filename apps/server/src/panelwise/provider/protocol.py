from collections.abc import AsyncGenerator
from typing import Protocol

from pydantic import BaseModel

from panelwise.images.schemas import ImageRequest
from panelwise.prompting import Prompt
from panelwise.schemas import GenerationRequest


class TextTask(Protocol):
    """One request for JSON text. Each feature defines its own, beside its templates."""

    @property
    def request(self) -> GenerationRequest: ...

    def build_prompt(self) -> Prompt: ...

    def get_output_type(self) -> type[BaseModel]:
        """Returns the model whose JSON schema constrains the reply."""


class Provider(Protocol):
    """The AI service. A method fails by raising a `PanelwiseError` and may be cancelled.

    The caller applies the timeouts, and parses and validates the text.
    """

    async def open_text_stream(self, task: TextTask) -> AsyncGenerator[str]:
        """Returns the reply's deltas once the service has accepted the request.

        They hold no reference to `task`, and raise if the reply is refused or cut off.
        """

    async def generate_image(self, request: ImageRequest) -> bytes:
        """Returns an image in the size of `request.shot`, encoded as `request.image_format`."""
