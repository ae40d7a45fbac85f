"""The two forms of a lesson reply.

Each reads the events after the route has returned, so the request's body is already released.
"""

import asyncio
from collections.abc import AsyncGenerator
from contextlib import aclosing
from typing import NoReturn

from fastapi.sse import KEEPALIVE_COMMENT, format_sse_event
from starlette.requests import ClientDisconnect
from starlette.responses import Response
from starlette.types import Receive, Scope, Send

from panelwise.concurrency import wait_for_first
from panelwise.errors import PanelwiseError, UnavailableError
from panelwise.generation import raise_on_disconnect
from panelwise.lessons.events import ContentEvent, StreamErrorEvent
from panelwise.lessons.service import collect_lesson
from panelwise.request_log import add_request_log_fields

EVENT_STREAM_MEDIA_TYPE = "text/event-stream"
KEEP_ALIVE_INTERVAL_SECONDS = 15


class JsonLessonResponse(Response):
    """Sends nothing until the lesson is complete, so that every error keeps its HTTP status."""

    def __init__(self, events: AsyncGenerator[ContentEvent]) -> None:
        super().__init__()
        self._events = events

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        lesson = await wait_for_first(collect_lesson(self._events), raise_on_disconnect(receive))
        response = Response(lesson.model_dump_json(), media_type="application/json")
        await response(scope, receive, send)


class StreamedLessonResponse(Response):
    """Sends each event, and keep-alives between them. An error becomes the last event."""

    def __init__(self, events: AsyncGenerator[ContentEvent]) -> None:
        super().__init__(
            media_type=EVENT_STREAM_MEDIA_TYPE,
            headers={"Cache-Control": "no-store, no-transform", "X-Accel-Buffering": "no"},
        )
        del self.headers["Content-Length"]
        self._events = events

    async def __call__(self, _scope: Scope, receive: Receive, send: Send) -> None:
        await send({"type": "http.response.start", "status": 200, "headers": self.raw_headers})
        try:
            await wait_for_first(
                self._send_events(send), send_keep_alives(send), raise_on_disconnect(receive)
            )
        except ClientDisconnect:
            add_request_log_fields(code="client_disconnected")
        except PanelwiseError as error:
            await send_error(send, error)
        except Exception as error:
            await send_error(send, UnavailableError(f"unexpected {type(error).__name__}"))
            raise
        finally:
            await send({"type": "http.response.body"})

    async def _send_events(self, send: Send) -> None:
        async with aclosing(self._events):
            async for event in self._events:
                await send_chunk(send, format_sse_event(data_str=event.model_dump_json()))


async def send_keep_alives(send: Send) -> NoReturn:
    while True:
        await asyncio.sleep(KEEP_ALIVE_INTERVAL_SECONDS)
        await send_chunk(send, KEEPALIVE_COMMENT)


async def send_error(send: Send, error: PanelwiseError) -> None:
    add_request_log_fields(code=error.code, message=error.message)
    event = StreamErrorEvent(
        type="error",
        code=error.code,
        message=error.message,
        retry_after_seconds=error.retry_after_seconds,
    )
    await send_chunk(send, format_sse_event(data_str=event.model_dump_json()))


async def send_chunk(send: Send, chunk: bytes) -> None:
    await send({"type": "http.response.body", "body": chunk, "more_body": True})
