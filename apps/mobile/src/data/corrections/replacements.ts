import { sum } from 'd3-array';

import { diffTexts, type Hunk, joinHunks, type TextDiff, type TextEdit } from './text-diff';
import { countVisibleTokens, isDistinctive, isNumber, isSpace, splitTokens } from './tokens';

/** The fewest words and signs that locate a common word, an insertion or a deletion, as in "x = 2". */
const MIN_CONTEXT_TOKEN_COUNT = 2;
const SENTENCE_END_PATTERN = /(?:^|[\p{Sentence_Terminal}…:\n])[\s"'“”‘’«»¿¡(]*$/u;
/** Excludes words whose case is part of a fact, such as "pH", "DNA" and "x". */
const ORDINARY_WORD_PATTERN = /^\p{Letter}\p{Lowercase_Letter}+$/u;

export interface Replacement {
  oldTokens: string[];
  newTokens: string[];
  requiresSentenceStart: boolean;
}

function isSentenceStart(tokens: string[], index: number): boolean {
  return SENTENCE_END_PATTERN.test(tokens.slice(0, index).join(''));
}

/** In a text that is mostly rewritten, the words between two kept ones do not correspond. */
function isRewrite({ oldTokens, hunks }: TextDiff): boolean {
  const removedCount = sum(hunks, (hunk) =>
    countVisibleTokens(oldTokens.slice(hunk.startIndex, hunk.endIndex)),
  );
  return removedCount > countVisibleTokens(oldTokens) / 2;
}

/** Widens `hunk` until its old tokens are distinctive. Returns `null` if the text is too short for that. */
function addContext(hunk: Hunk, tokens: string[], languageTag: string): Hunk | null {
  const removedTokens = tokens.slice(hunk.startIndex, hunk.endIndex);
  if (countVisibleTokens(hunk.newTokens) > 0 && isDistinctive(removedTokens, languageTag)) return hunk;

  const widenHunk = (startIndex: number, endIndex: number): Hunk => ({
    startIndex,
    endIndex,
    newTokens: [
      ...tokens.slice(startIndex, hunk.startIndex),
      ...hunk.newTokens,
      ...tokens.slice(hunk.endIndex, endIndex),
    ],
  });
  // A space and a unit identify a digit, as in "6 molecules".
  const unitEndIndex = hunk.endIndex + 2;
  const hasUnit = isDistinctive(tokens.slice(hunk.endIndex, unitEndIndex), languageTag);
  if (isNumber(removedTokens) && isNumber(hunk.newTokens) && hasUnit)
    return widenHunk(hunk.startIndex, unitEndIndex);

  const getStepSize = (index: number) => (isSpace(tokens[index] ?? '') ? 2 : 1);
  let { startIndex, endIndex } = hunk;
  while (startIndex > 0 || endIndex < tokens.length) {
    startIndex = Math.max(0, startIndex - getStepSize(startIndex - 1));
    endIndex += getStepSize(endIndex);
    const phraseTokens = tokens.slice(startIndex, endIndex);
    const contextCount = countVisibleTokens(phraseTokens) - countVisibleTokens(removedTokens);
    const isWholeText = phraseTokens.length === tokens.length;
    if (
      contextCount >= MIN_CONTEXT_TOKEN_COUNT &&
      (isWholeText || isDistinctive(phraseTokens, languageTag))
    ) {
      return widenHunk(startIndex, endIndex);
    }
  }
  return null;
}

function convertInitial(tokens: string[], convertCase: (letter: string) => string): string[] {
  return tokens.map((token, index) =>
    index === 0 && ORDINARY_WORD_PATTERN.test(token) ? token.replace(/^./u, convertCase) : token,
  );
}

/** Returns `hunk` as it was typed, and as it reads after moving to or from the start of a sentence. */
function createCaseVariants({ startIndex, endIndex, newTokens }: Hunk, tokens: string[]): Replacement[] {
  const oldTokens = tokens.slice(startIndex, endIndex);
  const startsSentence = isSentenceStart(tokens, startIndex);
  const convertCase = (letter: string) => (startsSentence ? letter.toLowerCase() : letter.toUpperCase());
  return [
    { oldTokens, newTokens, requiresSentenceStart: false },
    {
      oldTokens: convertInitial(oldTokens, convertCase),
      newTokens: convertInitial(newTokens, convertCase),
      requiresSentenceStart: !startsSentence,
    },
  ];
}

/** Returns the changes of `edit` in a form that is safe to repeat in other texts. */
export function findReplacements(edit: TextEdit, languageTag: string): Replacement[] {
  const diff = diffTexts(edit);
  const isRewritten = isRewrite(diff);
  const { oldTokens, hunks } = joinHunks(
    diff,
    (gapTokens) => isRewritten || !isDistinctive(gapTokens, languageTag),
  );
  return hunks
    .flatMap((hunk) => addContext(hunk, oldTokens, languageTag) ?? [])
    .flatMap((hunk) => createCaseVariants(hunk, oldTokens));
}

function hasTokensAt(tokens: string[], startIndex: number, expectedTokens: string[]): boolean {
  return expectedTokens.every((token, offset) => tokens[startIndex + offset] === token);
}

function matchesAt(tokens: string[], index: number, replacement: Replacement): boolean {
  const { oldTokens, newTokens, requiresSentenceStart } = replacement;
  if (!hasTokensAt(tokens, index, oldTokens)) return false;
  // The old tokens of an insertion are part of the new ones.
  const isAlreadyApplied = newTokens.some(
    (_, offset) =>
      hasTokensAt(newTokens, offset, oldTokens) && hasTokensAt(tokens, index - offset, newTokens),
  );
  return !isAlreadyApplied && (!requiresSentenceStart || isSentenceStart(tokens, index));
}

/** Replaces whole tokens in one pass, so that two replacements can swap words. */
export function applyReplacements(text: string, replacements: Replacement[]): string {
  const tokens = splitTokens(text);
  const resultTokens: string[] = [];
  for (let index = 0; index < tokens.length;) {
    const replacement = replacements.find((candidate) => matchesAt(tokens, index, candidate));
    resultTokens.push(...(replacement?.newTokens ?? tokens.slice(index, index + 1)));
    index += replacement?.oldTokens.length ?? 1;
  }
  return resultTokens.join('');
}
