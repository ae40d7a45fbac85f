import type { Bookmark, PdfOutlineResponse, TopLevelBookmark } from '@/data/api/generated';
import type { PageRange } from '@/data/lessons/request-schemas';

export const MAX_PDF_PAGE_COUNT = 60;

/** Returns each page once: neighboring bookmarks can share a page. */
export function listPages(pageRanges: PageRange[]): number[] {
  const pages = pageRanges.flatMap(({ firstPage, lastPage }) =>
    Array.from({ length: lastPage - firstPage + 1 }, (_page, offset) => firstPage + offset),
  );
  return [...new Set(pages)];
}

/** The count that MAX_PDF_PAGE_COUNT limits. The server omits an overlay whose next page is selected. */
export function countSentPages(pageRanges: PageRange[], { overlayPages }: PdfOutlineResponse): number {
  const pages = new Set(listPages(pageRanges));
  return pages.size - overlayPages.filter((page) => pages.has(page) && pages.has(page + 1)).length;
}

export function isOverPageLimit(pageRanges: PageRange[], outline: PdfOutlineResponse): boolean {
  return countSentPages(pageRanges, outline) > MAX_PDF_PAGE_COUNT;
}

/** Returns `null` unless both texts are pages of the file, lowest first. */
export function parsePageRange(firstText: string, lastText: string, pageCount: number): PageRange | null {
  const [firstPage, lastPage] = [Number(firstText), Number(lastText)];
  const isPage = (page: number) => Number.isInteger(page) && page >= 1 && page <= pageCount;
  return isPage(firstPage) && isPage(lastPage) && firstPage <= lastPage ? { firstPage, lastPage } : null;
}

/** A selection holds only leaves. Their parent's state follows from them. */
export function listLeafBookmarks(bookmark: TopLevelBookmark): Bookmark[] {
  return bookmark.children.length > 0 ? bookmark.children : [bookmark];
}

/** A fully selected bookmark also includes its pages before its first child. */
export function getBookmarkRanges(bookmarks: TopLevelBookmark[], selectedLeaves: Bookmark[]): PageRange[] {
  return bookmarks
    .flatMap((bookmark) => {
      const leaves = listLeafBookmarks(bookmark);
      const selectedChildren = leaves.filter((leaf) => selectedLeaves.includes(leaf));
      return selectedChildren.length === leaves.length ? [bookmark] : selectedChildren;
    })
    .map(({ firstPage, lastPage }) => ({ firstPage, lastPage }));
}

/** The inverse of `getBookmarkRanges`. Returns no leaf unless bookmarks cover exactly `pageRanges`. */
export function findSelectedLeaves(bookmarks: TopLevelBookmark[], pageRanges: PageRange[]): Bookmark[] {
  const leaves = bookmarks
    .flatMap(listLeafBookmarks)
    .filter((leaf) =>
      pageRanges.some((range) => range.firstPage <= leaf.firstPage && leaf.lastPage <= range.lastPage),
    );
  const isExact = listPages(getBookmarkRanges(bookmarks, leaves)).join() === listPages(pageRanges).join();
  return isExact ? leaves : [];
}
