"""Runs servers on free loopback ports."""

import asyncio
import inspect
import socket
import sys
from contextlib import asynccontextmanager, suppress

import httpx2
import uvicorn
from websockets.asyncio.client import connect

LOOPBACK_ADDRESS = "127.0.0.1"
CLIENT_ADDRESS = "203.0.113.7"
WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(predicate):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            result = predicate()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def find_free_port():
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        return listener.getsockname()[1]


def create_client(app, address=CLIENT_ADDRESS):
    """Calls `app` directly, without a socket, as if from `address`."""
    transport = httpx2.ASGITransport(app, raise_app_exceptions=False, client=(address, 50000))
    return httpx2.AsyncClient(transport=transport, base_url=f"http://{LOOPBACK_ADDRESS}")


def create_network_client(port):
    return httpx2.AsyncClient(
        base_url=f"http://{LOOPBACK_ADDRESS}:{port}",
        timeout=WAIT_TIMEOUT_SECONDS,
        limits=httpx2.Limits(max_connections=None, max_keepalive_connections=0),
        trust_env=False,
        # Loading the CA certificates would take longer than most tests.
        verify=False,
    )


async def is_healthy(client):
    with suppress(httpx2.TransportError):
        return (await client.get("/health")).is_success
    return False


def open_progress_socket(client, progress_id):
    url = client.base_url.copy_with(scheme="ws", path=f"/v1/progress/{progress_id}")
    return connect(str(url), proxy=None)


@asynccontextmanager
async def serve_app(app):
    """Serves `app` in this process and yields a client. The caller runs the lifespan."""
    port = find_free_port()
    config = uvicorn.Config(app, host=LOOPBACK_ADDRESS, port=port, lifespan="off", log_config=None)
    server = uvicorn.Server(config)
    server_task = asyncio.create_task(server.serve())
    try:
        await wait_until(lambda: server.started)
        async with create_network_client(port) as client:
            yield client
    finally:
        server.should_exit = server.force_exit = True
        await server_task


@asynccontextmanager
async def run_module(arguments, environment, log_path):
    """Runs `python -m` in the log's directory, where it finds no `.env`."""
    with log_path.open("w") as log_file:
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", *arguments),
            env=environment,
            cwd=log_path.parent,
            stdout=log_file,
            stderr=log_file,
        )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        await process.wait()
