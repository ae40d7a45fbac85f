import { findMatchingLine } from './matching-line';
import { parseQuery } from './search-query';

const SECTIONS = [
  {
    id: 'light',
    heading: 'Catching sunbeams',
    bodyText: 'Leaves are green. They absorb light. Water rises.',
  },
  {
    id: 'sugar',
    heading: 'Making food',
    bodyText: 'The chloroplast traps red light, and that energy splits water.',
  },
  { id: 'japanese', heading: 'まとめ', bodyText: '植物は太陽の光と水と二酸化炭素を使って養分を作ります。' },
];

function findLineText(queryText: string) {
  const line = findMatchingLine(SECTIONS, parseQuery(queryText));
  return line?.segments.map((segment) => segment.text).join('');
}

describe('findMatchingLine', () => {
  it('returns the first sentence that contains the term', () => {
    expect(findLineText('light')).toBe('They absorb light.');
  });

  it('returns the heading when no sentence contains the term', () => {
    expect(findLineText('sunbeams')).toBe('Catching sunbeams');
  });

  it('prefers the section that contains the phrase', () => {
    expect(findMatchingLine(SECTIONS, parseQuery('splits water'))?.sectionId).toBe('sugar');
  });

  it('truncates a long prefix at a space', () => {
    expect(findLineText('energy')).toBe('…red light, and that energy splits water.');
  });

  it('truncates a long prefix that has no spaces', () => {
    expect(findLineText('養分')).toBe('…と二酸化炭素を使って養分を作ります。');
  });

  it('returns null when no section contains a term', () => {
    expect(findMatchingLine(SECTIONS, parseQuery('volcano'))).toBeNull();
  });
});
