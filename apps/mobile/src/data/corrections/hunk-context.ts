import type { Hunk, TextDiff } from './text-diff';
import { countVisibleTokens, isDistinctive, isNumber, isSpace, isUnitSymbol } from './tokens';

/** The fewest words and signs that locate a common word, an insertion or a deletion, as in "x = 2". */
const MIN_CONTEXT_TOKEN_COUNT = 2;

type TokenRange = Pick<Hunk, 'startIndex' | 'endIndex'>;

function sliceRange(tokens: string[], { startIndex, endIndex }: TokenRange): string[] {
  return tokens.slice(startIndex, endIndex);
}

/** Adds one word or sign on each side. */
function widenRange(tokens: string[], { startIndex, endIndex }: TokenRange): TokenRange {
  const getStepSize = (index: number) => (isSpace(tokens[index] ?? '') ? 2 : 1);
  return {
    startIndex: Math.max(0, startIndex - getStepSize(startIndex - 1)),
    endIndex: Math.min(tokens.length, endIndex + getStepSize(endIndex)),
  };
}

function needsContext(hunk: Hunk, { oldTokens, hunks }: TextDiff, languageTag: string): boolean {
  const removedTokens = sliceRange(oldTokens, hunk);
  const isAmbiguous = hunks.some(
    (other) =>
      sliceRange(oldTokens, other).join('') === removedTokens.join('') &&
      other.newTokens.join('') !== hunk.newTokens.join(''),
  );
  const isDeletion = countVisibleTokens(hunk.newTokens) === 0;
  return isAmbiguous || isDeletion || !isDistinctive(removedTokens, languageTag);
}

/** A number and its unit locate each other, as in "6 molecules" and "5 km". */
function findQuantityRange(hunk: Hunk, tokens: string[], languageTag: string): TokenRange | null {
  const removedTokens = sliceRange(tokens, hunk);
  const { startIndex, endIndex } = widenRange(tokens, hunk);
  if (isUnitSymbol(removedTokens) && isNumber(tokens.slice(startIndex, startIndex + 1))) {
    return { startIndex, endIndex: hunk.endIndex };
  }
  if (!isNumber(removedTokens) || !isNumber(hunk.newTokens)) return null;
  if (isUnitSymbol(tokens.slice(hunk.endIndex, endIndex))) return { startIndex: hunk.startIndex, endIndex };

  // A space and a word, or two characters of a script without spaces.
  const nounEndIndex = hunk.endIndex + 2;
  const hasNoun = isDistinctive(tokens.slice(hunk.endIndex, nounEndIndex), languageTag);
  return hasNoun ? { startIndex: hunk.startIndex, endIndex: nounEndIndex } : null;
}

/** Widens `hunk` until its old tokens are distinctive. Returns `null` if the text is too short for that. */
function findPhraseRange(hunk: Hunk, tokens: string[], languageTag: string): TokenRange | null {
  const minTokenCount = countVisibleTokens(sliceRange(tokens, hunk)) + MIN_CONTEXT_TOKEN_COUNT;
  let range: TokenRange = hunk;
  while (range.endIndex - range.startIndex < tokens.length) {
    range = widenRange(tokens, range);
    const phraseTokens = sliceRange(tokens, range);
    if (countVisibleTokens(phraseTokens) < minTokenCount) continue;
    if (phraseTokens.length === tokens.length || isDistinctive(phraseTokens, languageTag)) return range;
  }
  return null;
}

function mergeOverlappingRanges(ranges: TokenRange[]): TokenRange[] {
  const sortedRanges = [...ranges].sort((first, second) => first.startIndex - second.startIndex);
  const mergedRanges: TokenRange[] = [];
  for (const { startIndex, endIndex } of sortedRanges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && startIndex < lastRange.endIndex) {
      lastRange.endIndex = Math.max(lastRange.endIndex, endIndex);
    } else {
      mergedRanges.push({ startIndex, endIndex });
    }
  }
  return mergedRanges;
}

/** Returns one hunk that spans `range` and makes the changes of `innerHunks`. */
function combineHunks(range: TokenRange, innerHunks: Hunk[], tokens: string[]): Hunk {
  const newTokens = sliceRange(tokens, range);
  for (const hunk of innerHunks.toReversed()) {
    newTokens.splice(hunk.startIndex - range.startIndex, hunk.endIndex - hunk.startIndex, ...hunk.newTokens);
  }
  return { ...range, newTokens };
}

/**
 * Returns the hunks of `diff` with enough context to be matched in other texts.
 * Hunks whose contexts overlap are combined, so that no phrase gets only some of its changes.
 */
export function addContext(diff: TextDiff, languageTag: string): Hunk[] {
  const { oldTokens, hunks } = diff;
  const standaloneHunks = hunks.filter((hunk) => !needsContext(hunk, diff, languageTag));
  const contexts = hunks.flatMap((hunk) => {
    const range = standaloneHunks.includes(hunk)
      ? hunk
      : (findQuantityRange(hunk, oldTokens, languageTag) ?? findPhraseRange(hunk, oldTokens, languageTag));
    return range ? { hunk, startIndex: range.startIndex, endIndex: range.endIndex } : [];
  });
  const combinedHunks = mergeOverlappingRanges(contexts).map((range) => {
    const innerHunks = contexts
      .filter(({ startIndex, endIndex }) => startIndex >= range.startIndex && endIndex <= range.endIndex)
      .map(({ hunk }) => hunk);
    return combineHunks(range, innerHunks, oldTokens);
  });
  return [...combinedHunks, ...standaloneHunks];
}
