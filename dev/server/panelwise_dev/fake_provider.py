"""A `Provider` that needs no AI key and no network."""

import math
from collections.abc import AsyncGenerator
from itertools import islice

import anyio
from anyio import to_thread

from panelwise.images.schemas import ImageRequest
from panelwise.json_scanner import JsonScanner
from panelwise.lessons.prompt import LessonTask
from panelwise.provider.protocol import TextTask
from panelwise_dev.fake_replies import build_reply
from panelwise_dev.faults import Fault, FaultConfiguration
from panelwise_dev.scene_images import load_image, select_image

DELTAS_PER_SECOND = 10


class FakeProvider:
    """A configured delay includes the time of the provider's own work."""

    def __init__(self) -> None:
        self.fault_configuration = FaultConfiguration()

    async def open_text_stream(self, task: TextTask) -> AsyncGenerator[str]:
        first_delta_time = anyio.current_time() + self.fault_configuration.text_delay_seconds
        route, reply = build_reply(task)
        fault = self.fault_configuration.consume_fault(route)
        if fault and fault.after_panel_count is None:
            await fault.apply_to_reply()
        await anyio.sleep_until(first_delta_time)

        if fault and fault.after_panel_count is not None:
            index = find_panel_end(reply, fault.after_panel_count - count_saved_panels(task))
            return self._stream_around_fault(reply[:index], fault, reply[index:])
        return self._stream_text(reply)

    async def generate_image(self, request: ImageRequest) -> bytes:
        reply_time = anyio.current_time() + self.fault_configuration.image_delay_seconds
        if fault := self.fault_configuration.consume_fault("image", request.panel_index or 0):
            await fault.apply_to_reply()
        image = await to_thread.run_sync(
            load_image, select_image(request), request.shot, request.image_format
        )
        await anyio.sleep_until(reply_time)
        return image

    async def _stream_text(self, text: str) -> AsyncGenerator[str]:
        characters_per_second = self.fault_configuration.characters_per_second
        if characters_per_second is None:
            yield text
            return
        start_time = anyio.current_time()
        delta_length = math.ceil(characters_per_second / DELTAS_PER_SECOND)
        for index in range(0, len(text), delta_length):
            await anyio.sleep_until(start_time + index / characters_per_second)
            yield text[index : index + delta_length]

    async def _stream_around_fault(
        self, text_before: str, fault: Fault, text_after: str
    ) -> AsyncGenerator[str]:
        async for delta in self._stream_text(text_before):
            yield delta
        await fault.apply_to_reply()
        async for delta in self._stream_text(text_after):
            yield delta


def count_saved_panels(task: TextTask) -> int:
    partial_lesson = task.request.partial_lesson if isinstance(task, LessonTask) else None
    return len(partial_lesson.panels) if partial_lesson else 0


def find_panel_end(reply: str, panel_count: int) -> int:
    """Returns the index in `reply` after its first `panel_count` panels."""
    values = JsonScanner().scan_delta(reply)
    panel_texts = (json_text for path, json_text in values if path[-2:-1] == ("panels",))
    end_index = 0
    for panel_text in islice(panel_texts, max(0, panel_count)):
        end_index = reply.index(panel_text, end_index) + len(panel_text)
    return end_index
