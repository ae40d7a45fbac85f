"""Reads a PDF's bookmarks, each with the pages up to the next one."""

from dataclasses import dataclass, field

from pypdfium2 import PdfDocument

from panelwise.sources.pdf.document import open_pdf
from panelwise.sources.schemas import Bookmark, PdfOutlineResponse, TopLevelBookmark

MAX_TITLE_LENGTH = 200


@dataclass
class _OutlineItem:
    title: str
    page_number: int | None
    children: list["_OutlineItem"] = field(default_factory=list)

    @property
    def first_page(self) -> int | None:
        """An item that only groups its children has no destination of its own."""
        child_pages = (child.first_page for child in self.children)
        return self.page_number or min(filter(None, child_pages), default=None)


def read_outline(data: bytes) -> PdfOutlineResponse:
    with open_pdf(data) as document:
        return PdfOutlineResponse(
            page_count=len(document),
            overlay_pages=[],
            bookmarks=_read_bookmarks(document),
        )


def _read_bookmarks(document: PdfDocument) -> list[TopLevelBookmark]:
    items = _read_item_tree(document)
    # Many books nest every chapter under one bookmark that holds the book's title.
    while len(items) == 1 and items[0].children:
        items = items[0].children
    return [
        TopLevelBookmark(
            **dict(bookmark),
            children=[child for child, _ in _assign_ranges(item.children, bookmark.last_page)],
        )
        for bookmark, item in _assign_ranges(items, len(document))
    ]


def _read_item_tree(document: PdfDocument) -> list[_OutlineItem]:
    ancestors = [_OutlineItem(title="", page_number=None)]
    for bookmark in document.get_toc():
        destination = bookmark.get_dest()
        page_index = destination.get_index() if destination else None
        item = _OutlineItem(
            title=" ".join(bookmark.get_title().split())[:MAX_TITLE_LENGTH],
            page_number=page_index + 1 if page_index in range(len(document)) else None,
        )
        ancestors[bookmark.level].children.append(item)
        ancestors[bookmark.level + 1 :] = [item]
    return ancestors[0].children


def _assign_ranges(
    siblings: list[_OutlineItem], last_page: int
) -> list[tuple[Bookmark, _OutlineItem]]:
    """Orders `siblings` by page. Each ends before the next, and the last at `last_page`."""
    starts = [(page, item) for item in siblings if item.title and (page := item.first_page)]
    starts.sort(key=lambda start: start[0])
    ends = [*(page - 1 for page, _ in starts[1:]), last_page]
    return [
        (Bookmark(title=item.title, first_page=page, last_page=max(page, end)), item)
        for (page, item), end in zip(starts, ends, strict=False)
    ]
