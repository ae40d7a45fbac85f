import { sum } from 'd3-array';

import { addContext } from './hunk-context';
import { diffTexts, hasNewNumber, type Hunk, joinHunks, type TextDiff, type TextEdit } from './text-diff';
import { countVisibleTokens, isCapitalized, isDistinctive, isNumber, isUnitSymbol } from './tokens';
import { attachPrefix, listPrefixes, splitWords } from './words';

const SENTENCE_END_PATTERN = /(?:^|[\p{Sentence_Terminal}…:\n])[\s"'“”‘’«»¿¡(]*$/u;
/** Excludes words whose case is part of a fact, such as "pH", "DNA" and "x". */
const ORDINARY_WORD_PATTERN = /^\p{Letter}\p{Lowercase_Letter}+$/u;

interface Replacement {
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

/** For example, "300 meters" to "0.3 kilometers", where neither change is right without the other. */
function isUnitConversion([numberHunk, { newTokens }]: [Hunk, Hunk], languageTag: string): boolean {
  const isUnitName = !isCapitalized(newTokens) && isDistinctive(newTokens, languageTag);
  return isNumber(numberHunk.newTokens) && (isUnitName || isUnitSymbol(newTokens));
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
  const typedVariant = { oldTokens, newTokens, requiresSentenceStart: false };
  const movedVariant = {
    oldTokens: convertInitial(oldTokens, convertCase),
    newTokens: convertInitial(newTokens, convertCase),
    requiresSentenceStart: !startsSentence,
  };
  // The first match wins, and both variants match an old word such as "ATP".
  return startsSentence ? [typedVariant, movedVariant] : [movedVariant, typedVariant];
}

/** Returns the changes of `edit` in a form that is safe to repeat in other texts. */
export function findReplacements(edit: TextEdit, languageTag: string): Replacement[] {
  const diff = diffTexts(edit, languageTag);
  const isRewritten = isRewrite(diff);
  const joinedDiff = joinHunks(diff, (gapTokens, hunkPair) => {
    if (hasNewNumber(hunkPair)) {
      return countVisibleTokens(gapTokens) === 0 && isUnitConversion(hunkPair, languageTag);
    }
    const areNames = hunkPair.every(({ newTokens }) => isCapitalized(newTokens));
    return isRewritten || !(areNames || isDistinctive(gapTokens, languageTag));
  });
  return addContext(joinedDiff, languageTag).flatMap((hunk) => createCaseVariants(hunk, diff.oldTokens));
}

function createPrefixVariants({ oldTokens, newTokens }: Replacement, text: string): Replacement[] {
  return listPrefixes([oldTokens[0] ?? '', newTokens[0] ?? ''], text).map((prefix) => ({
    oldTokens: attachPrefix(prefix, oldTokens),
    newTokens: attachPrefix(prefix, newTokens),
    requiresSentenceStart: false,
  }));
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
export function applyReplacements(text: string, replacements: Replacement[], languageTag: string): string {
  const tokens = splitWords(text, languageTag);
  const prefixVariants = replacements.flatMap((replacement) => createPrefixVariants(replacement, text));
  const candidates = [...replacements, ...prefixVariants];
  const resultTokens: string[] = [];
  for (let index = 0; index < tokens.length;) {
    const replacement = candidates.find((candidate) => matchesAt(tokens, index, candidate));
    resultTokens.push(...(replacement?.newTokens ?? tokens.slice(index, index + 1)));
    index += replacement?.oldTokens.length ?? 1;
  }
  return resultTokens.join('');
}
