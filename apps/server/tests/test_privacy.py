"""Material, install IDs and client addresses appear in no log, error or table."""

import pytest

from panelwise.api import create_api
from tests.sources.presentations import PresentationBuilder, create_text_box
from tests.support.api import (
    EVENT_STREAM_HEADERS,
    parse_events,
    parse_log,
    post_content,
    post_lesson,
)
from tests.support.databases import dump_tables, stop_database
from tests.support.factories import (
    PPTX_MIME_TYPE,
    SOURCE_DIRECTORY,
    create_corrections_request,
    create_deck_output,
    create_explanation_request,
    create_file_source,
    create_flashcards_request,
    create_image_request,
    create_lesson_output,
    create_lesson_request,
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
# The PDF parser quotes a malformed dictionary key in a warning.
MARKED_PDF = create_file_source(
    (SOURCE_DIRECTORY / "water-cycle.pdf")
    .read_bytes()
    .replace(b"/Type", f"/{MARKER} 1 /{MARKER} 2 /Type".encode())
)
# One valid body for each POST route, with MARKER in the learner's text and in `installId`.
MARKED_BODIES_BY_PATH = {
    "/v1/lesson": create_lesson_request(source=MARKED_PROMPT, focus=MARKER, installId=MARKER),
    "/v1/image": create_image_request(caption=MARKER, installId=MARKER),
    "/v1/flashcards": create_flashcards_request(summary=MARKER, installId=MARKER),
    "/v1/corrections": create_corrections_request(
        texts=[{"id": MARKER, "text": MARKER}], installId=MARKER
    ),
    "/v1/explanation": create_explanation_request(
        mode="question", question=MARKER, installId=MARKER
    ),
    "/v1/pdf/outline": {"dataBase64": MARKED_PDF["dataBase64"]},
}
GET_PATHS = ["/health"]
MARKED_REPLIES = [
    None,
    create_error_reply(400, "invalid_prompt", message=MARKER),
    create_error_reply(401, message=MARKER),
    create_error_reply(429, "rate_limit_exceeded", message=MARKER),
    create_error_reply(500, message=MARKER),
    create_failed_reply("server_error", MARKER),
    create_stream_reply({"type": "error", "error": {"message": MARKER}}),
    create_refusal_reply(MARKER),
    create_incomplete_reply("max_output_tokens", MARKER),
    create_text_reply(MARKER),
    create_output_reply(create_lesson_output(title=MARKER * 10)),
    create_output_reply(create_lesson_output(title=MARKER, panel={"caption": f"{MARKER}\0"})),
    create_output_reply({"outcome": "learner_at_risk", "lesson": MARKER}),
    create_output_reply(create_deck_output(answer=MARKER)),
]


def create_marked_presentation():
    presentation = PresentationBuilder()
    presentation.add_slide(create_text_box(MARKER))
    return presentation.build_file()


def create_marked_sources():
    return [
        {"type": "text", "text": MARKER},
        {"type": "text", "text": MARKER * 40_000},
        {"type": "prompt", "text": MARKER * 200},
        {"type": MARKER, MARKER: MARKER},
        {"type": "file", "mimeType": "application/pdf", "dataBase64": f"{MARKER}!"},
        create_file_source(MARKER.encode()),
        create_file_source(f"%PDF-1.7\n{MARKER}\nstartxref\n{MARKER}\n%%EOF".encode()),
        MARKED_PDF,
        {"type": "images", "images": [create_file_source(MARKER.encode())]},
        create_file_source(create_marked_presentation(), PPTX_MIME_TYPE),
        *map(load_file_source, ["blank.pptx", "pages-61.pdf", "password.pdf"]),
    ]


async def post_marked_lesson(client, source=MARKED_PROMPT):
    return await post_lesson(client, source=source, focus=MARKER, progressId=MARKER)


def find_leaks(*texts):
    return [text for text in texts if MARKER in text or CLIENT_ADDRESS in text]


def get_error_text(response):
    """Leaves out what the model wrote, which rightly repeats the learner's words."""
    if not response.is_success:
        return response.text
    return str([event for event in parse_events(response) if event["type"] == "error"])


def test_covers_every_route():
    paths = create_api().openapi()["paths"]

    routes = {(method, path) for path, operations in paths.items() for method in operations}

    assert routes == {
        *(("post", path) for path in MARKED_BODIES_BY_PATH),
        *(("get", path) for path in GET_PATHS),
    }


@pytest.mark.parametrize("headers", [{}, EVENT_STREAM_HEADERS], ids=["json", "stream"])
@pytest.mark.parametrize("path", MARKED_BODIES_BY_PATH)
async def test_no_request_or_provider_reply_leaks(
    client, mock_openai, log_stream, database_url, path, headers
):
    responses = []

    for reply in MARKED_REPLIES:
        mock_openai.reply = reply
        responses.append(await client.post(path, json=MARKED_BODIES_BY_PATH[path], headers=headers))

    errors = map(get_error_text, responses)
    assert responses[0].status_code == 200
    assert find_leaks(*errors, log_stream.getvalue(), dump_tables(database_url)) == []


@pytest.mark.parametrize("path", MARKED_BODIES_BY_PATH)
async def test_no_malformed_request_leaks(client, log_stream, path):
    responses = [
        await post_content(client, path, f'{{"focus": {MARKER}'),
        await client.post(path, content=MARKER),
        await client.post(path, json={key: [MARKER] for key in MARKED_BODIES_BY_PATH[path]}),
    ]

    assert find_leaks(*(response.text for response in responses), log_stream.getvalue()) == []


@pytest.mark.parametrize("path", [*GET_PATHS, f"/{MARKER}"])
async def test_no_url_leaks(client, log_stream, path):
    response = await client.get(path, params={"query": MARKER})

    assert find_leaks(response.text, log_stream.getvalue()) == []


async def test_uvicorn_the_sdk_and_the_parsers_leak_nothing(
    production_server, database_url, monkeypatch
):
    client = production_server.client
    monkeypatch.setitem(client.headers, "x-forwarded-for", CLIENT_ADDRESS)
    earlier_log = production_server.read_log()

    async with open_progress_socket(client, MARKER):
        responses = [await post_marked_lesson(client, source) for source in create_marked_sources()]

    log = production_server.read_log().removeprefix(earlier_log)
    assert find_leaks(*map(get_error_text, responses), log, dump_tables(database_url)) == []
    assert LOOPBACK_ADDRESS not in log


async def test_an_unexpected_error_is_logged_without_its_message(
    network_client, provider, monkeypatch, log_stream
):
    async def raise_marked_error(*_arguments):
        raise RuntimeError(MARKER)

    monkeypatch.setattr(provider, "open_text_stream", raise_marked_error)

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
