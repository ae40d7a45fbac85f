import json
import random
from base64 import b64encode

import pytest

from panelwise.provider.json_body import CHUNK_BYTES, JsonBodyEncoder


@pytest.mark.parametrize("file_sizes", [[], [1, 2, 3], [CHUNK_BYTES, 2 * CHUNK_BYTES + 1]])
async def test_encodes_json_of_the_declared_length(file_sizes):
    files = [random.Random(size).randbytes(size) for size in file_sizes]
    encoder = JsonBodyEncoder()
    body = {"text": '水 "🌱"', "urls": [encoder.add_file("image/png", data) for data in files]}

    byte_count, chunks = encoder.encode_body(body)
    content = b"".join([chunk async for chunk in chunks])

    expected_urls = [f"data:image/png;base64,{b64encode(data).decode()}" for data in files]
    assert json.loads(content) == {"text": body["text"], "urls": expected_urls}
    assert len(content) == byte_count
