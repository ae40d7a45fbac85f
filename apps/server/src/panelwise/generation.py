"""Applies the quota and the timeouts to provider calls, and cancels them on a disconnect."""

import asyncio
from collections.abc import AsyncGenerator, AsyncIterator, Coroutine
from contextlib import AsyncExitStack, aclosing, asynccontextmanager
from typing import Any, NoReturn

from anyio import current_time
from starlette.requests import ClientDisconnect, Request
from starlette.types import Receive

from panelwise.concurrency import ResultT, wait_for_first
from panelwise.errors import DeadlineExceededError
from panelwise.provider.protocol import Provider, TextTask
from panelwise.rate_limits.service import RequestQuota

# Each is 5 s under the app's timeout, so that the app receives the error.
TEXT_TIMEOUT_SECONDS = 85
IMAGE_TIMEOUT_SECONDS = 55


async def run_generation(request: Request, generation: Coroutine[Any, Any, ResultT]) -> ResultT:
    """Call it after the body is read. The ASGI server never cancels a handler itself."""
    return await wait_for_first(generation, raise_on_disconnect(request.receive))


async def raise_on_disconnect(receive: Receive) -> NoReturn:
    while (await receive())["type"] != "http.disconnect":
        pass
    raise ClientDisconnect


@asynccontextmanager
async def enforce_timeout(timeout_seconds: float) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(timeout_seconds):
            yield
    except TimeoutError as error:
        raise DeadlineExceededError(
            f"the request exceeded timeout_seconds={timeout_seconds:.1f}"
        ) from error


async def generate_text(task: TextTask, provider: Provider, quota: RequestQuota) -> str:
    """Counts the request and returns the whole reply, for a route that does not stream."""
    await quota.count_client_request()
    deltas = await open_text_stream(task, provider, quota, TEXT_TIMEOUT_SECONDS)
    return "".join([delta async for delta in deltas])


async def open_text_stream(
    task: TextTask, provider: Provider, quota: RequestQuota, total_timeout_seconds: float
) -> AsyncGenerator[str]:
    """Returns the reply's deltas once the provider has answered. The caller must close them.

    They hold no reference to `task`, which can be large. A provider that is silent for
    TEXT_TIMEOUT_SECONDS times out.
    """
    deadline = current_time() + total_timeout_seconds
    async with AsyncExitStack() as provider_call:
        await provider_call.enter_async_context(quota.count_provider_call())
        async with enforce_timeout(get_read_timeout_seconds(deadline)):
            deltas = await provider.open_text_stream(task)
        return read_deltas(deltas, deadline, provider_call.pop_all())


async def read_deltas(
    deltas: AsyncGenerator[str], deadline: float, provider_call: AsyncExitStack
) -> AsyncGenerator[str]:
    async with provider_call, aclosing(deltas):
        while True:
            # A timeout around the `yield` would cancel the caller's code instead of the read.
            async with enforce_timeout(get_read_timeout_seconds(deadline)):
                delta = await anext(deltas, None)
            if delta is None:
                return
            yield delta


def get_read_timeout_seconds(deadline: float) -> float:
    return min(TEXT_TIMEOUT_SECONDS, deadline - current_time())
