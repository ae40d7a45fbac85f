import type { SearchedText } from '@/data/lessons/searched-texts';

import { findMatchingLine } from './matching-line';
import { parseQuery } from './search-query';

function createText(kind: SearchedText['kind'], text: string): SearchedText {
  return { id: text, kind, text, sectionId: 'section', panelIndex: null };
}

const TEXTS = [
  createText('heading', 'Catching sunbeams'),
  createText('bodyText', 'Leaves are green. They absorb light. Water rises, and then splits.'),
  createText('bodyText', 'The chloroplast traps red light, and that energy splits water.'),
  createText('bodyText', 'Phosphoric acid is weak. Its pH is low.'),
  createText('bodyText', '植物は太陽の光と水と二酸化炭素を使って養分を作ります。'),
  createText('keyTerm', 'chloroplast'),
];

function findLineText(queryText: string) {
  const line = findMatchingLine(TEXTS, parseQuery(queryText));
  return line?.segments.map((segment) => segment.text).join('');
}

describe('findMatchingLine', () => {
  it('returns the first sentence that contains the term', () => {
    expect(findLineText('light')).toBe('They absorb light.');
  });

  it('returns the heading when no sentence contains the term', () => {
    expect(findLineText('sunbeams')).toBe('Catching sunbeams');
  });

  it('prefers a whole word to an earlier part of a word', () => {
    expect(findLineText('pH')).toBe('Its pH is low.');
  });

  it('prefers the text that contains the phrase', () => {
    expect(findLineText('splits water')).toBe('…light, and that energy splits water.');
  });

  it('prefers a key term to a sentence that uses it', () => {
    expect(findMatchingLine(TEXTS, parseQuery('chloroplast'))?.source.kind).toBe('keyTerm');
  });

  it('returns the index of the match in its text', () => {
    expect(findMatchingLine(TEXTS, parseQuery('pH'))?.matchIndex).toBe(
      'Phosphoric acid is weak. Its '.length,
    );
  });

  it('truncates a long prefix at a space', () => {
    expect(findLineText('energy')).toBe('…red light, and that energy splits water.');
  });

  it('truncates a long prefix that has no spaces', () => {
    expect(findLineText('養分')).toBe('…と二酸化炭素を使って養分を作ります。');
  });

  it('returns null when no text contains a term', () => {
    expect(findMatchingLine(TEXTS, parseQuery('volcano'))).toBeNull();
  });
});
