"""Reads a PDF's bookmarks, each with the pages up to the next one."""

from dataclasses import dataclass, field

from pypdfium2 import PdfBookmark, PdfDest, PdfDocument, raw

from panelwise.sources.pdf.document import open_pdf
from panelwise.sources.pdf.overlays import list_overlay_pages
from panelwise.sources.schemas import Bookmark, PdfOutlineResponse, TopLevelBookmark

MAX_TITLE_LENGTH = 200
# A heading lower than this fraction of the page height has the previous section's end above it.
PAGE_TOP_FRACTION = 0.8


@dataclass
class _OutlineItem:
    title: str
    page_number: int | None = None
    starts_mid_page: bool = False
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
            overlay_pages=list_overlay_pages(document, range(1, len(document) + 1)),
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
    ancestors = [_OutlineItem(title="")]
    for bookmark in document.get_toc():
        item = _read_item(document, bookmark)
        ancestors[bookmark.level].children.append(item)
        ancestors[bookmark.level + 1 :] = [item]
    return ancestors[0].children


def _read_item(document: PdfDocument, bookmark: PdfBookmark) -> _OutlineItem:
    title = " ".join(bookmark.get_title().replace("\0", "").split())[:MAX_TITLE_LENGTH]
    destination = bookmark.get_dest()
    page_index = destination.get_index() if destination else None
    if page_index is None or page_index >= len(document):
        return _OutlineItem(title)
    _, page_height = document.get_page_size(page_index)
    starts_mid_page = 0 < _get_top_coordinate(destination) < page_height * PAGE_TOP_FRACTION
    return _OutlineItem(title, page_index + 1, starts_mid_page)


def _get_top_coordinate(destination: PdfDest) -> float:
    """Returns 0 for a destination that shows the whole page."""
    match destination.get_view():
        case (raw.PDFDEST_VIEW_XYZ, [_, top, *_]) | (raw.PDFDEST_VIEW_FITH, [top]):
            return float(top)
        case _:
            return 0


def _assign_ranges(
    siblings: list[_OutlineItem], last_page: int
) -> list[tuple[Bookmark, _OutlineItem]]:
    """Orders `siblings` by page. Each ends where the next starts, the last at `last_page`."""
    starts = [(page, item) for item in siblings if item.title and (page := item.first_page)]
    starts.sort(key=lambda start: start[0])
    ends = [*(page if item.starts_mid_page else page - 1 for page, item in starts[1:]), last_page]
    return [
        (Bookmark(title=item.title, first_page=page, last_page=max(page, end)), item)
        for (page, item), end in zip(starts, ends, strict=False)
    ]
