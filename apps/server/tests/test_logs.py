import pytest

from tests.support.api import parse_log, post_lesson
from tests.support.factories import REQUEST_BODIES_BY_PATH
from tests.support.mock_openai import USAGE, create_incomplete_reply


@pytest.mark.parametrize("path", REQUEST_BODIES_BY_PATH)
async def test_logs_one_record_for_a_request(client, log_stream, path):
    await client.post(path, json=REQUEST_BODIES_BY_PATH[path])

    [record] = parse_log(log_stream.getvalue())
    assert record.items() >= {"route": path, "status": 200, "code": "ok", **USAGE}.items()


async def test_logs_the_duration_of_a_request(client, log_stream):
    await post_lesson(client)

    [record] = parse_log(log_stream.getvalue())
    assert record["duration_ms"] > 0


async def test_logs_the_token_counts_of_a_failed_generation(client, mock_openai, log_stream):
    mock_openai.reply = create_incomplete_reply("max_output_tokens")

    await post_lesson(client)

    [record] = parse_log(log_stream.getvalue())
    assert record.items() >= {"level": "error", "code": "bad_output", **USAGE}.items()


async def test_every_line_of_the_production_log_is_json(production_server):
    await post_lesson(production_server.client)

    logger_names = {record["logger"] for record in parse_log(production_server.read_log())}
    assert logger_names == {"uvicorn.error", "panelwise.request_log"}
