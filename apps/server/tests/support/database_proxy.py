import asyncio
from contextlib import asynccontextmanager, closing, suppress
from types import SimpleNamespace

import psycopg

from tests.support.databases import render_url
from tests.support.servers import LOOPBACK_ADDRESS


@asynccontextmanager
async def serve_database_proxy(url):
    """Forwards to PostgreSQL. While `may_forward` is clear, connections stay open and silent."""
    with psycopg.connect(render_url(url.set(drivername="postgresql"))) as connection:
        host, port = connection.info.host, connection.info.port
    may_forward = asyncio.Event()
    may_forward.set()

    async def open_upstream():
        if host.startswith("/"):
            return await asyncio.open_unix_connection(f"{host}/.s.PGSQL.{port}")
        return await asyncio.open_connection(host, port)

    async def forward_bytes(reader, writer):
        with closing(writer), suppress(ConnectionError):
            while data := await reader.read(65536):
                await may_forward.wait()
                writer.write(data)

    async def handle_connection(reader, writer):
        upstream_reader, upstream_writer = await open_upstream()
        await asyncio.gather(
            forward_bytes(reader, upstream_writer), forward_bytes(upstream_reader, writer)
        )

    with closing(await asyncio.start_server(handle_connection, LOOPBACK_ADDRESS, 0)) as server:
        proxy_port = server.sockets[0].getsockname()[1]
        proxy_url = url.set(host=LOOPBACK_ADDRESS, port=proxy_port, query={})
        try:
            yield SimpleNamespace(url=proxy_url, may_forward=may_forward)
        finally:
            may_forward.set()
