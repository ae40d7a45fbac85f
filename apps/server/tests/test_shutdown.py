import re
import socket

from tests.support.production_server import SERVER_DIRECTORY, run_production_server
from tests.support.servers import is_healthy


def read_seconds(path, prefix):
    return int(re.search(rf"{prefix}(\d+)", path.read_text())[1])


def test_the_container_stops_before_compose_kills_it():
    shutdown_seconds = read_seconds(SERVER_DIRECTORY / "Dockerfile", "graceful-shutdown=")
    grace_seconds = read_seconds(SERVER_DIRECTORY / "../../compose.yaml", "stop_grace_period: ")

    assert shutdown_seconds < grace_seconds


async def test_a_slow_upload_ends_at_the_shutdown_timeout(exit_stack, database_url, tmp_path):
    server = await exit_stack.enter_async_context(
        run_production_server(database_url, tmp_path, UVICORN_TIMEOUT_GRACEFUL_SHUTDOWN="0")
    )
    url = server.client.base_url
    with socket.create_connection((url.host, url.port)) as connection:
        connection.sendall(b"POST /v1/lesson HTTP/1.1\r\nHost: test\r\nContent-Length: 9\r\n\r\n{")
        await is_healthy(server.client)

        server.process.terminate()
        await server.process.wait()

    assert "Cancel 1 running task(s)" in server.read_log()
