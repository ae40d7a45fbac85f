import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status

from panelwise.concurrency import wait_for_first
from panelwise.dependencies import ProgressBrokerDependency
from panelwise.errors import UnavailableError
from panelwise.progress.schemas import ProgressMessage, ProgressStep
from panelwise.rate_limits.dependencies import ClientKeyDependency
from panelwise.schemas import RandomId

# The socket opens before the upload, and 20 MiB can take minutes.
MAX_SOCKET_LIFETIME_SECONDS = 15 * 60

router = APIRouter()


@router.websocket("/v1/progress/{progress_id}")
async def stream_progress(
    websocket: WebSocket,
    progress_id: RandomId,
    client_key: ClientKeyDependency,
    progress_broker: ProgressBrokerDependency,
) -> None:
    """Sends the steps of the lesson request with the same `progressId`. There is no replay."""
    try:
        async with progress_broker.subscribe_to_steps(progress_id, client_key) as steps:
            with suppress(WebSocketDisconnect):
                await serve_socket(websocket, steps)
    except UnavailableError as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from error


async def serve_socket(websocket: WebSocket, steps: asyncio.Queue[ProgressStep]) -> None:
    await websocket.accept()
    with suppress(TimeoutError):
        async with asyncio.timeout(MAX_SOCKET_LIFETIME_SECONDS):
            # The client has nothing to send, so any message ends the connection.
            await wait_for_first(receive_message(websocket), send_steps(websocket, steps))
    await websocket.close()


async def send_steps(websocket: WebSocket, steps: asyncio.Queue[ProgressStep]) -> None:
    while True:
        await websocket.send_text(ProgressMessage(step=await steps.get()).model_dump_json())


async def receive_message(websocket: WebSocket) -> None:
    if (await websocket.receive())["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
