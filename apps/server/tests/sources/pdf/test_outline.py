from base64 import b64encode

import pytest
from pypdf import PdfWriter
from pypdf.generic import Fit

from panelwise.sources.limits import MAX_FILE_BYTES
from panelwise.sources.pdf.outline import read_outline
from tests.sources.pdfs import save_pdf
from tests.support.api import get_error, post_lesson
from tests.support.factories import SOURCE_DIRECTORY
from tests.support.servers import create_client


@pytest.fixture
def book():
    writer = PdfWriter()
    for _ in range(100):
        writer.add_blank_page(600, 800)
    return writer


async def post_outline(client, data):
    return await client.post("/v1/pdf/outline", json={"dataBase64": b64encode(data).decode()})


def list_ranges(book):
    bookmarks = read_outline(save_pdf(book)).bookmarks
    return [(item.title, item.first_page, item.last_page) for item in bookmarks]


async def test_returns_two_levels_of_bookmarks(client, book):
    section = book.add_outline_item(
        title="Membranes", page_number=9, parent=book.add_outline_item(title="Cells", page_number=4)
    )
    book.add_outline_item(title="Lipids", page_number=11, parent=section)
    book.add_outline_item(title="Tissues", page_number=30)

    response = await post_outline(client, save_pdf(book))

    children = [{"title": "Membranes", "firstPage": 10, "lastPage": 30}]
    assert response.json() == {
        "pageCount": 100,
        "overlayPages": [],
        "bookmarks": [
            {"title": "Cells", "firstPage": 5, "lastPage": 30, "children": children},
            {"title": "Tissues", "firstPage": 31, "lastPage": 100, "children": []},
        ],
    }


async def test_makes_no_provider_request(client, mock_openai, book):
    await post_outline(client, save_pdf(book))

    assert mock_openai.requests == []


def test_shares_the_page_on_which_the_next_bookmark_starts_midway(book):
    book.add_outline_item(title="Cells", page_number=0)
    book.add_outline_item(title="Tissues", page_number=9, fit=Fit.xyz(0, 400))
    book.add_outline_item(title="Organs", page_number=19, fit=Fit.xyz(0, 720))

    assert list_ranges(book) == [("Cells", 1, 10), ("Tissues", 10, 19), ("Organs", 20, 100)]


def test_orders_bookmarks_by_page(book):
    book.add_outline_item(title="Tissues", page_number=50)
    book.add_outline_item(title="Cells", page_number=0)

    assert list_ranges(book) == [("Cells", 1, 50), ("Tissues", 51, 100)]


def test_skips_a_bookmark_that_holds_the_whole_book(book):
    title = book.add_outline_item(title="Anatomy", page_number=0)
    book.add_outline_item(title="Cells", page_number=0, parent=title)
    book.add_outline_item(title="Tissues", page_number=50, parent=title)

    assert list_ranges(book) == [("Cells", 1, 50), ("Tissues", 51, 100)]


def test_starts_a_bookmark_without_a_page_at_its_first_child(book):
    book.add_outline_item(title="Website", page_number=None)
    book.add_outline_item(
        title="Cells",
        page_number=50,
        parent=book.add_outline_item(title="Part 1", page_number=None),
    )

    assert list_ranges(book) == [("Part 1", 51, 100)]


def test_lists_the_overlay_pages():
    outline = read_outline((SOURCE_DIRECTORY / "overlays-21-slides-61-pages.pdf").read_bytes())

    assert outline.overlay_pages == [number for number in range(1, 61) if number % 3]


@pytest.mark.parametrize(
    ("file_name", "expected_code"),
    [
        ("password.pdf", "password_protected"),
        ("login-page.pdf", "unreadable_file"),
        ("forces.pptx", "unreadable_file"),
    ],
)
async def test_refuses_a_file_that_does_not_open_as_a_pdf(client, file_name, expected_code):
    response = await post_outline(client, (SOURCE_DIRECTORY / file_name).read_bytes())

    assert get_error(response) == (422, expected_code)


async def test_refuses_a_file_over_20_mebibytes(client):
    response = await post_outline(client, bytes(MAX_FILE_BYTES + 10))

    assert get_error(response) == (413, "source_too_large")


async def test_limits_the_requests_of_a_client(start_app, book):
    client = create_client(await start_app(client_text_requests_per_minute=1))
    await post_outline(client, save_pdf(book))

    assert get_error(await post_outline(client, save_pdf(book))) == (429, "rate_limited")


async def test_does_not_count_toward_the_daily_limit_of_lessons(start_app, book):
    client = create_client(await start_app(client_text_requests_per_day=1))
    await post_outline(client, save_pdf(book))

    assert (await post_lesson(client)).status_code == 200
