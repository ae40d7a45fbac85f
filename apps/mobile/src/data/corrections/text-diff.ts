import { diffArrays } from 'diff';

import { countVisibleTokens, isNumber } from './tokens';
import { splitWords } from './words';

/** The time of a diff is quadratic in its changed tokens. With more of them, the whole text is one hunk. */
const MAX_CHANGED_TOKEN_COUNT = 400;

export interface TextEdit {
  oldText: string;
  newText: string;
}

/** Replaces the old tokens from `startIndex` up to `endIndex`. */
export interface Hunk {
  startIndex: number;
  endIndex: number;
  newTokens: string[];
}

export interface TextDiff {
  oldTokens: string[];
  hunks: Hunk[];
}

/** A new number is a fact of its own, whatever changed beside it. */
export function hasNewNumber(hunks: Hunk[]): boolean {
  return hunks.some(({ newTokens }) => isNumber(newTokens));
}

/** Joins neighboring hunks that pass `isJoined`. */
export function joinHunks(
  { oldTokens, hunks }: TextDiff,
  isJoined: (gapTokens: string[], hunkPair: [Hunk, Hunk]) => boolean,
): TextDiff {
  const joinedHunks: Hunk[] = [];
  for (const hunk of hunks) {
    const lastHunk = joinedHunks.at(-1);
    const gapTokens = oldTokens.slice(lastHunk?.endIndex, hunk.startIndex);
    if (lastHunk && isJoined(gapTokens, [lastHunk, hunk])) {
      lastHunk.endIndex = hunk.endIndex;
      lastHunk.newTokens = [...lastHunk.newTokens, ...gapTokens, ...hunk.newTokens];
    } else {
      joinedHunks.push({ ...hunk });
    }
  }
  return { oldTokens, hunks: joinedHunks };
}

/** Consecutive changed words are one hunk. */
export function diffTexts({ oldText, newText }: TextEdit, languageTag = ''): TextDiff {
  const oldTokens = splitWords(oldText, languageTag);
  const newTokens = splitWords(newText, languageTag);
  const changes = diffArrays(oldTokens, newTokens, { maxEditLength: MAX_CHANGED_TOKEN_COUNT });
  if (!changes) return { oldTokens, hunks: [{ startIndex: 0, endIndex: oldTokens.length, newTokens }] };

  const hunks: Hunk[] = [];
  let startIndex = 0;
  for (const { value, added, removed } of changes) {
    const endIndex = added ? startIndex : startIndex + value.length;
    const lastHunk = hunks.at(-1);
    // An addition follows the removal that it replaces.
    if (added && lastHunk?.endIndex === startIndex) lastHunk.newTokens = value;
    else if (added || removed) hunks.push({ startIndex, endIndex, newTokens: added ? value : [] });
    startIndex = endIndex;
  }
  return joinHunks(
    { oldTokens, hunks },
    (gapTokens, hunkPair) => countVisibleTokens(gapTokens) === 0 && !hasNewNumber(hunkPair),
  );
}
