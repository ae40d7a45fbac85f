from collections.abc import Awaitable, Callable
from typing import Protocol

from panelwise.flashcards.schemas import FlashcardsRequest, FlashcardsResponse
from panelwise.images.schemas import ImageRequest
from panelwise.lessons.schemas import LessonOutput, LessonRequest
from panelwise.sources.material import SourceMaterial

WritingCallback = Callable[[], Awaitable[None]]


class Provider(Protocol):
    """The AI service. A method fails by raising a `PanelwiseError` and may be cancelled.

    The caller applies the deadline and checks the output against the request.
    """

    async def generate_lesson(
        self, request: LessonRequest, material: SourceMaterial, on_writing_started: WritingCallback
    ) -> LessonOutput:
        """Awaits `on_writing_started` once, when the first text arrives."""

    async def generate_image(self, request: ImageRequest) -> bytes:
        """Returns a square image encoded as `request.image_format`."""

    async def generate_flashcards(self, request: FlashcardsRequest) -> FlashcardsResponse:
        """Returns `request.card_count` cards."""
