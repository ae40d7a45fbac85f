import pytest

from tests.sources.pdfs import create_pdf, draw_text, list_page_texts
from tests.sources.provider_requests import list_sent_files
from tests.support.api import get_error, post_lesson
from tests.support.factories import create_file_source, load_file_source

BOOK_SOURCE = create_file_source(create_pdf(*map(draw_text, range(1, 101))))


def select_ranges(source, *ranges):
    return {
        **source,
        "pageRanges": [{"firstPage": first, "lastPage": last} for first, last in ranges],
    }


async def test_sends_each_selected_page_once_in_file_order(client, mock_openai):
    await post_lesson(client, source=select_ranges(BOOK_SOURCE, (99, 100), (7, 8), (8, 9)))

    assert list_page_texts(*list_sent_files(mock_openai)) == ["7", "8", "9", "99", "100"]


async def test_sends_60_selected_pages(client, mock_openai):
    await post_lesson(client, source=select_ranges(BOOK_SOURCE, (41, 100)))

    assert len(list_page_texts(*list_sent_files(mock_openai))) == 60


async def test_sends_a_page_of_a_copy_restricted_file(client, mock_openai):
    await post_lesson(client, source=select_ranges(load_file_source("copy-restricted.pdf"), (2, 2)))

    (text,) = list_page_texts(*list_sent_files(mock_openai))
    assert text.startswith("Condensation")


@pytest.mark.parametrize(
    ("source", "expected_code"),
    [
        (select_ranges(BOOK_SOURCE, (1, 30), (70, 100)), "too_many_pages"),
        (select_ranges(BOOK_SOURCE, (100, 101)), "invalid_request"),
        (select_ranges(BOOK_SOURCE, (1, 10**15)), "invalid_request"),
        (select_ranges(BOOK_SOURCE, (9, 7)), "invalid_request"),
        (select_ranges(BOOK_SOURCE), "invalid_request"),
        (select_ranges(load_file_source("forces.pptx"), (1, 2)), "invalid_request"),
    ],
)
async def test_refuses_ranges_without_a_provider_request(
    client, mock_openai, source, expected_code
):
    response = await post_lesson(client, source=source)

    assert get_error(response) == (422, expected_code)
    assert mock_openai.requests == []
