import { TEXTBOOK_OUTLINE } from '@tests/support/source-files';

import { countSentPages, findSelectedLeaves, getBookmarkRanges, parsePageRange } from './pdf-pages';

const { bookmarks } = TEXTBOOK_OUTLINE;
const { children } = bookmarks[1]!;

describe('countSentPages', () => {
  it('counts a page that two bookmarks share once', () => {
    expect(countSentPages(children.slice(0, 2), TEXTBOOK_OUTLINE)).toBe(38);
  });

  it('counts an overlay only if its next page is not selected', () => {
    const outline = { pageCount: 6, overlayPages: [1, 2, 4, 5], bookmarks: [] };

    expect(countSentPages([{ firstPage: 1, lastPage: 5 }], outline)).toBe(2);
  });
});

it.each([
  ['157', '180', { firstPage: 157, lastPage: 180 }],
  [' 412', '412 ', { firstPage: 412, lastPage: 412 }],
  ['180', '157', null],
  ['0', '5', null],
  ['400', '413', null],
  ['1.5', '3', null],
  ['', '3', null],
])('parses pages "%s" to "%s" of 412 as %j', (firstText, lastText, expectedRange) => {
  expect(parsePageRange(firstText, lastText, 412)).toEqual(expectedRange);
});

it('includes the pages before the first child of a fully selected bookmark', () => {
  expect(getBookmarkRanges(bookmarks, children)).toEqual([{ firstPage: 81, lastPage: 156 }]);
});

describe('findSelectedLeaves', () => {
  it('finds the bookmarks from which ranges were made', () => {
    const selectedLeaves = [bookmarks[0]!, children[1]!];

    expect(findSelectedLeaves(bookmarks, getBookmarkRanges(bookmarks, selectedLeaves))).toEqual(
      selectedLeaves,
    );
  });

  it('finds none for a range that ends inside a bookmark', () => {
    expect(findSelectedLeaves(bookmarks, [{ firstPage: 83, lastPage: 110 }])).toEqual([]);
  });
});
