import { escapeRegExp, type TextRange } from './text';

interface TermRange extends TextRange {
  /** The index in `terms`. */
  termIndex: number;
  /** The index in `texts`. */
  textIndex: number;
}

export interface TextRun {
  text: string;
  isInRange: boolean;
}

const WORD_CHARACTER_PATTERN = /[\p{Letter}\p{Number}]/u;

function overlapsRange(first: TermRange, second: TermRange): boolean {
  return first.textIndex === second.textIndex && first.start < second.end && second.start < first.end;
}

/**
 * Returns the first use of each term, in reading order and without overlaps. A whole word in the term's own
 * case is preferred ("Aa" is not "AA"). Part of a word is the last resort, for Japanese or an Arabic prefix.
 */
export function findTermRanges(texts: string[], terms: string[]): TermRange[] {
  const isWholeWord = ({ textIndex, start, end }: TermRange) =>
    [start - 1, end].every((index) => !WORD_CHARACTER_PATTERN.test(texts[textIndex]?.[index] ?? ''));
  // "real roots" claims its range before "roots" does.
  const longestFirst = [...terms.entries()].sort(([, first], [, second]) => second.length - first.length);

  const ranges: TermRange[] = [];
  for (const [termIndex, term] of longestFirst) {
    if (term === '') continue;
    const pattern = new RegExp(escapeRegExp(term), 'gi');
    const matches = texts
      .flatMap((text, textIndex) =>
        Array.from(text.matchAll(pattern), ({ index }) => ({
          termIndex,
          textIndex,
          start: index,
          end: index + term.length,
        })),
      )
      .filter((match) => !ranges.some((range) => overlapsRange(range, match)));
    const words = matches.filter(isWholeWord);
    const range =
      words.find(({ textIndex, start }) => texts[textIndex]?.startsWith(term, start)) ??
      words[0] ??
      matches[0];
    if (range) ranges.push(range);
  }
  return ranges.sort((first, second) => first.textIndex - second.textIndex || first.start - second.start);
}

/** Splits `text` at `ranges`, which are its own and in order. */
export function splitTextRuns(text: string, ranges: TextRange[]): TextRun[] {
  const offsets = [0, ...ranges.flatMap(({ start, end }) => [start, end])];
  return offsets
    .map((offset, index) => ({ text: text.slice(offset, offsets[index + 1]), isInRange: index % 2 === 1 }))
    .filter((run) => run.text !== '');
}
