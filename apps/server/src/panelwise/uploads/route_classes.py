"""Route classes that bound a request body before FastAPI parses it.

FastAPI's own `max_body_size` answers in plain text, without an error code.
"""

import asyncio
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from pydantic_core import from_json
from starlette.types import Message, Receive

from panelwise.errors import DeadlineExceededError, SourceTooLargeError
from panelwise.sources.schemas import MAX_FILE_BASE64_LENGTH
from panelwise.uploads.request_memory import MAX_SMALL_BODY_BYTES, reserve_body_memory

MAX_UPLOAD_BODY_BYTES = MAX_FILE_BASE64_LENGTH + MAX_SMALL_BODY_BYTES
IDLE_TIMEOUT_SECONDS = 30

# Each JSON value becomes a Python object, so 28 MB of "[]," would parse into 600 MB. The limit
# is above the length of the longest text source.
JSON_DELIMITERS = (b",", b"[", b"{")
MAX_JSON_DELIMITER_COUNT = 500_000

RouteHandler = Callable[[Request], Coroutine[Any, Any, Response]]


def validate_body_size(byte_count: int, max_byte_count: int) -> None:
    if byte_count > max_byte_count:
        raise SourceTooLargeError(f"body has byte_count={byte_count}, maximum {max_byte_count}")


class BoundedReceiver:
    """An ASGI `receive` that enforces the limits while the body arrives."""

    def __init__(self, receive: Receive, max_byte_count: int) -> None:
        self._receive = receive
        self._max_byte_count = max_byte_count
        self._byte_count = 0
        self._delimiter_count = 0
        self._has_more_body = True

    async def __call__(self) -> Message:
        if not self._has_more_body:
            return await self._receive()
        try:
            async with asyncio.timeout(IDLE_TIMEOUT_SECONDS):
                message = await self._receive()
        except TimeoutError as error:
            raise DeadlineExceededError(
                f"body stalled for IDLE_TIMEOUT_SECONDS={IDLE_TIMEOUT_SECONDS}"
            ) from error
        self._has_more_body = message.get("more_body", False)
        self._count_chunk(message.get("body", b""))
        return message

    def _count_chunk(self, chunk: bytes) -> None:
        self._byte_count += len(chunk)
        validate_body_size(self._byte_count, self._max_byte_count)
        self._delimiter_count += sum(chunk.count(delimiter) for delimiter in JSON_DELIMITERS)
        if self._delimiter_count > MAX_JSON_DELIMITER_COUNT:
            raise SourceTooLargeError(
                f"body exceeds MAX_JSON_DELIMITER_COUNT={MAX_JSON_DELIMITER_COUNT}"
            )


class Utf8JsonRequest(Request):
    async def json(self) -> object:
        # json.loads first decodes the whole body, at 4 bytes a character if it holds one emoji.
        return from_json(await self.body(), cache_strings=False)


class BoundedBodyRoute(APIRoute):
    max_byte_count = MAX_SMALL_BODY_BYTES

    def get_route_handler(self) -> RouteHandler:
        handle_request = super().get_route_handler()

        async def handle_bounded_request(request: Request) -> Response:
            # A chunked body declares no length, so it may be as large as the limit.
            byte_count = int(request.headers.get("content-length", self.max_byte_count))
            validate_body_size(byte_count, self.max_byte_count)

            async with reserve_body_memory(request.app.state.memory_budgets, byte_count):
                receiver = BoundedReceiver(request.receive, self.max_byte_count)
                bounded_request = Utf8JsonRequest(request.scope, receiver)
                # Read here, because FastAPI turns an error raised during its own read into a 400.
                await bounded_request.body()
                return await handle_request(bounded_request)

        return handle_bounded_request


class UploadRoute(BoundedBodyRoute):
    max_byte_count = MAX_UPLOAD_BODY_BYTES
