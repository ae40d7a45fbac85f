"""Runs a generation until it finishes, its deadline passes or its client disconnects."""

import asyncio
from collections.abc import Coroutine
from typing import Any, NoReturn

from starlette.requests import ClientDisconnect, Request

from panelwise.concurrency import ResultT, wait_for_first
from panelwise.errors import DeadlineExceededError

# Each is 5 s under the app's timeout, so that the app receives the error.
TEXT_TIMEOUT_SECONDS = 85
IMAGE_TIMEOUT_SECONDS = 55


async def run_generation(
    request: Request, generation: Coroutine[Any, Any, ResultT], timeout_seconds: float
) -> ResultT:
    """Call it after the body is read. The ASGI server never cancels a handler itself."""
    try:
        async with asyncio.timeout(timeout_seconds):
            return await wait_for_first(generation, raise_on_disconnect(request))
    except TimeoutError as error:
        raise DeadlineExceededError(
            f"generation exceeded timeout_seconds={timeout_seconds}"
        ) from error


async def raise_on_disconnect(request: Request) -> NoReturn:
    while (await request.receive())["type"] != "http.disconnect":
        pass
    raise ClientDisconnect
