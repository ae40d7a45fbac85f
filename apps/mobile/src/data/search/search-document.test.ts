import { createEmptyContent } from '@/data/lessons/lesson-schemas';
import { foldContent } from '@/data/lessons/searched-texts';

import { createSearchDocument, searchDocuments } from './search-document';
import { parseQuery } from './search-query';

function createDocument(title: string, summary: string) {
  return createSearchDocument(title, title, foldContent({ ...createEmptyContent(), summary }));
}

const DOCUMENTS = [
  createDocument('Cheese', 'It has holes and a black rind.'),
  createDocument('Stars', 'Some end as black holes.'),
  createDocument('How Black Holes Form', 'Gravity wins.'),
  createDocument('Phosphoric Acid', 'It is sold as a solution.'),
  createDocument('Salts', 'Their ions separate.'),
  createDocument('Acids', 'Each hydrogen ion lowers the pH.'),
  createDocument('Leaves', 'The Calvin cycle makes sugar.'),
];

function findTitles(queryText: string) {
  return searchDocuments(DOCUMENTS, parseQuery(queryText)).map(({ document }) => document.title);
}

describe('searchDocuments', () => {
  it('ranks a title above a phrase, and a phrase above separate terms', () => {
    expect(findTitles('black holes')).toEqual(['How Black Holes Form', 'Stars', 'Cheese']);
  });

  it('ranks a whole word above the start of a word, and that above its inside', () => {
    expect(findTitles('ion')).toEqual(['Acids', 'Salts', 'Phosphoric Acid']);
  });

  it('ranks a whole word above a part of a title', () => {
    expect(findTitles('pH')).toEqual(['Acids', 'Phosphoric Acid']);
  });

  it('reads a hyphen between words as a space', () => {
    expect(findTitles('calvin-cycle')).toEqual(['Leaves']);
  });

  it('requires every term', () => {
    expect(findTitles('black rind')).toEqual(['Cheese']);
  });

  it('combines terms from the title and the content', () => {
    expect(findTitles('form gravity')).toEqual(['How Black Holes Form']);
  });

  it('returns nothing for a query without terms', () => {
    expect(findTitles(' ? ')).toEqual([]);
  });
});
