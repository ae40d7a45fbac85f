"""Runs a generation until it finishes, its deadline passes or its client disconnects."""

import asyncio
from collections.abc import Coroutine
from typing import Any, TypeVar

from starlette.requests import ClientDisconnect, Request

from panelwise.errors import DeadlineExceededError

# Each is 5 s under the app's timeout, so that the app receives the error.
TEXT_TIMEOUT_SECONDS = 85
IMAGE_TIMEOUT_SECONDS = 55

ResultT = TypeVar("ResultT")


async def run_generation(
    request: Request, generation: Coroutine[Any, Any, ResultT], timeout_seconds: float
) -> ResultT:
    """Call it after the body is read. The ASGI server never cancels a handler itself."""
    generation_task = asyncio.create_task(generation)
    disconnect_task = asyncio.create_task(wait_for_disconnect(request))
    tasks = (generation_task, disconnect_task)
    try:
        done_tasks, _ = await asyncio.wait(
            tasks, timeout=timeout_seconds, return_when=asyncio.FIRST_COMPLETED
        )
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)

    if generation_task in done_tasks:
        return generation_task.result()
    if disconnect_task in done_tasks:
        raise ClientDisconnect
    raise DeadlineExceededError(f"generation exceeded timeout_seconds={timeout_seconds}")


async def wait_for_disconnect(request: Request) -> None:
    while (await request.receive())["type"] != "http.disconnect":
        pass
