import { createSearchDocument, findMatchingDocuments } from './search-document';
import { parseQuery } from './search-query';

function createDocument(title: string, bodyText: string) {
  return createSearchDocument(title, title, [{ id: 'section', heading: 'Introduction', bodyText }]);
}

const DOCUMENTS = [
  createDocument('Cheese', 'It has holes and a black rind.'),
  createDocument('Stars', 'Some end as black holes.'),
  createDocument('How Black Holes Form', 'Gravity wins.'),
];

function findTitles(queryText: string) {
  return findMatchingDocuments(DOCUMENTS, parseQuery(queryText)).map((document) => document.title);
}

describe('findMatchingDocuments', () => {
  it('ranks a title above a phrase, and a phrase above separate terms', () => {
    expect(findTitles('black holes')).toEqual(['How Black Holes Form', 'Stars', 'Cheese']);
  });

  it('requires every term', () => {
    expect(findTitles('black rind')).toEqual(['Cheese']);
  });

  it('combines terms from the title and the transcript', () => {
    expect(findTitles('form gravity')).toEqual(['How Black Holes Form']);
  });

  it('returns nothing for a query without terms', () => {
    expect(findTitles(' ? ')).toEqual([]);
  });
});
