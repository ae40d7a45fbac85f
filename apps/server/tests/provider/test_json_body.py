import json
import random
from base64 import b64encode

import pytest

from panelwise.provider.json_body import CHUNK_BYTES, JsonBodyEncoder

TEXT = '水 "🌱"'


@pytest.fixture(params=[[], [1, 2, 3], [CHUNK_BYTES, 2 * CHUNK_BYTES + 1]])
def files(request):
    return [random.Random(size).randbytes(size) for size in request.param]


async def encode_files(files):
    """Returns the declared length and the content."""
    encoder = JsonBodyEncoder()
    body = {"text": TEXT, "urls": [encoder.add_file("image/png", data) for data in files]}
    byte_count, chunks = encoder.encode_body(body)
    return byte_count, b"".join([chunk async for chunk in chunks])


async def test_encodes_each_file_as_a_data_url(files):
    _, content = await encode_files(files)

    expected_urls = [f"data:image/png;base64,{b64encode(data).decode()}" for data in files]
    assert json.loads(content) == {"text": TEXT, "urls": expected_urls}


async def test_declares_the_length_of_the_content(files):
    byte_count, content = await encode_files(files)

    assert byte_count == len(content)
