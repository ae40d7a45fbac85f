"""Material and client addresses appear in no log, error body or table."""

import pytest

from tests.sources.presentations import PresentationBuilder, create_text_box
from tests.support.api import parse_log, post_content, post_flashcards, post_image, post_lesson
from tests.support.databases import dump_tables, stop_database
from tests.support.factories import (
    PPTX_MIME_TYPE,
    SOURCE_DIRECTORY,
    create_file_source,
    create_lesson_output,
    load_file_source,
)
from tests.support.mock_openai import (
    create_error_reply,
    create_failed_reply,
    create_incomplete_reply,
    create_output_reply,
    create_refusal_reply,
    create_stream_reply,
    create_text_reply,
)
from tests.support.servers import (
    CLIENT_ADDRESS,
    LOOPBACK_ADDRESS,
    create_client,
    open_progress_socket,
)

MARKER = "XYZZYMARKER"
MARKED_PROMPT = {"type": "prompt", "text": MARKER}
MARKED_REPLIES = [
    None,
    create_error_reply(400, "invalid_prompt", message=MARKER),
    create_error_reply(429, "rate_limit_exceeded", message=MARKER),
    create_error_reply(500, message=MARKER),
    create_failed_reply("server_error", MARKER),
    create_stream_reply({"type": "error", "error": {"message": MARKER}}),
    create_refusal_reply(MARKER),
    create_incomplete_reply("max_output_tokens", MARKER),
    create_text_reply(MARKER),
    create_output_reply(create_lesson_output(title=MARKER * 10)),
]


def create_marked_presentation():
    presentation = PresentationBuilder()
    presentation.add_slide(create_text_box(MARKER))
    return presentation.build_file()


def create_marked_sources():
    pdf_data = (SOURCE_DIRECTORY / "water-cycle.pdf").read_bytes()
    return [
        {"type": "text", "text": MARKER},
        {"type": "text", "text": MARKER * 40_000},
        {"type": "prompt", "text": MARKER * 200},
        {"type": MARKER, MARKER: MARKER},
        {"type": "file", "mimeType": "application/pdf", "dataBase64": f"{MARKER}!"},
        create_file_source(MARKER.encode()),
        create_file_source(f"%PDF-1.7\n{MARKER}\nstartxref\n{MARKER}\n%%EOF".encode()),
        # The PDF parser quotes a malformed dictionary key in a warning.
        create_file_source(pdf_data.replace(b"/Type", f"/{MARKER} 1 /{MARKER} 2 /Type".encode())),
        create_file_source(create_marked_presentation(), PPTX_MIME_TYPE),
        *map(load_file_source, ["blank.pptx", "pages-61.pdf", "password.pdf"]),
    ]


async def post_marked_lesson(client, source=MARKED_PROMPT):
    return await post_lesson(client, source=source, focus=MARKER, progressId=MARKER)


def find_leaks(*texts):
    return [text for text in texts if MARKER in text or CLIENT_ADDRESS in text]


@pytest.fixture
async def server(start_production_server):
    server = await start_production_server(FORWARDED_ALLOW_IPS=LOOPBACK_ADDRESS, OPENAI_LOG="debug")
    server.client.headers["x-forwarded-for"] = CLIENT_ADDRESS
    return server


async def test_no_source_leaks(server, database_url):
    sources = create_marked_sources()

    bodies = [(await post_marked_lesson(server.client, source)).text for source in sources]

    assert find_leaks(*bodies, server.read_log(), dump_tables(database_url)) == []


async def test_no_provider_reply_leaks(server, mock_openai, database_url):
    bodies = []

    for reply in MARKED_REPLIES:
        mock_openai.reply = reply
        bodies.append((await post_marked_lesson(server.client)).text)
        bodies.append((await post_image(server.client, caption=MARKER)).text)
        bodies.append((await post_flashcards(server.client, summary=MARKER)).text)

    assert find_leaks(*bodies, server.read_log(), dump_tables(database_url)) == []


async def test_no_malformed_request_leaks(server):
    responses = [
        await post_content(server.client, "/v1/lesson", f'{{"focus": {MARKER}'),
        await server.client.post("/v1/lesson", content=MARKER),
        await server.client.get(f"/{MARKER}?query={MARKER}"),
    ]

    assert find_leaks(*(response.text for response in responses), server.read_log()) == []


async def test_a_progress_socket_logs_no_address(server):
    startup_log = server.read_log()

    async with open_progress_socket(server.client, MARKER):
        await post_marked_lesson(server.client)

    assert LOOPBACK_ADDRESS not in server.read_log().removeprefix(startup_log)


async def test_an_unexpected_error_is_logged_without_its_message(
    network_client, provider, monkeypatch, log_stream
):
    async def raise_marked_error(*_arguments):
        raise RuntimeError(MARKER)

    monkeypatch.setattr(provider, "generate_lesson", raise_marked_error)

    response = await post_marked_lesson(network_client)

    assert parse_log(log_stream.getvalue())[-1]["exception_type"] == "RuntimeError"
    assert find_leaks(response.text, log_stream.getvalue()) == []


@pytest.mark.parametrize("window", ["minute", "day"])
async def test_a_request_over_a_limit_leaks_nothing(start_app, log_stream, database_url, window):
    client = create_client(await start_app(**{f"client_text_requests_per_{window}": 1}))
    await post_marked_lesson(client)

    response = await post_marked_lesson(client)

    assert response.status_code == 429
    assert find_leaks(response.text, log_stream.getvalue(), dump_tables(database_url)) == []


async def test_a_timeout_leaks_nothing(client, mock_openai, monkeypatch, log_stream):
    monkeypatch.setattr("panelwise.generation.TEXT_TIMEOUT_SECONDS", 0.2)
    mock_openai.may_reply.clear()

    response = await post_marked_lesson(client)

    assert response.status_code == 504
    assert find_leaks(response.text, log_stream.getvalue()) == []


async def test_a_database_outage_leaks_nothing(start_app, isolated_database_url, log_stream):
    stop_database(isolated_database_url)

    response = await post_marked_lesson(create_client(await start_app(isolated_database_url)))

    assert response.status_code == 503
    assert find_leaks(response.text, log_stream.getvalue()) == []
