import math
import secrets
from base64 import b64encode
from collections.abc import AsyncIterator

from pydantic_core import to_json

# A multiple of 3, so that only a file's last chunk has base64 padding.
CHUNK_BYTES = 3 * 64 * 1024


class JsonBodyEncoder:
    """Encodes a request's files as base64 while they are sent.

    Given data URLs, the SDK makes several copies of each file and keeps one until the reply ends.
    """

    def __init__(self) -> None:
        # Random, so that no text in the request can contain it.
        self._placeholder = secrets.token_hex()
        self._files: list[bytes] = []

    def add_file(self, mime_type: str, data: bytes) -> str:
        """Returns a data URL whose placeholder `encode_body` replaces with `data`."""
        self._files.append(data)
        return f"data:{mime_type};base64,{self._placeholder}"

    def encode_body(self, body: object) -> tuple[int, AsyncIterator[bytes]]:
        """Returns its length and chunks. `body` holds the data URLs in the order of `add_file`."""
        segments = to_json(body).split(self._placeholder.encode())
        base64_length = sum(4 * math.ceil(len(data) / 3) for data in self._files)
        return sum(map(len, segments)) + base64_length, generate_chunks(segments, self._files)


async def generate_chunks(segments: list[bytes], files: list[bytes]) -> AsyncIterator[bytes]:
    yield segments[0]
    for data, next_segment in zip(files, segments[1:], strict=True):
        for offset in range(0, len(data), CHUNK_BYTES):
            yield b64encode(data[offset : offset + CHUNK_BYTES])
        yield next_segment
