import { findTermRanges, splitTextRuns } from './term-ranges';

function markTerms(texts: string[], terms: string[]) {
  const ranges = findTermRanges(texts, terms);
  return texts.map((text, textIndex) => {
    const ownRanges = ranges.filter((range) => range.textIndex === textIndex);
    return splitTextRuns(text, ownRanges)
      .map((run) => (run.isInRange ? `[${run.text}]` : run.text))
      .join('');
  });
}

it('marks only the first use across texts', () => {
  expect(markTerms(['Hi.', 'An orbit, an orbit.', 'One orbit.'], ['orbit'])).toEqual([
    'Hi.',
    'An [orbit], an orbit.',
    'One orbit.',
  ]);
});

it.each([
  ['a whole word before part of one', ['ion'], 'A solution has an [ion].'],
  ['the term’s own case first', ['Aa'], 'AA is not [Aa].'],
  ['a capitalized use', ['stomata'], '[Stomata] are pores.'],
  ['a term inside a longer one separately', ['roots', 'real roots'], 'Two [real roots] are [roots].'],
  ['a term with pattern characters', ['f(x)+'], 'Use [f(x)+] here.'],
  ['a term in text without spaces', ['光合成'], 'これを[光合成]といいます。'],
  ['nothing for an absent or empty term', ['ATP', ''], 'No term.'],
])('marks %s', (_description, terms, expected) => {
  expect(markTerms([expected.replace(/[[\]]/g, '')], terms)).toEqual([expected]);
});
