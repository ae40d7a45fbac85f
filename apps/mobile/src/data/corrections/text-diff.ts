import { diffArrays } from 'diff';

import { countVisibleTokens, isNumber, splitTokens } from './tokens';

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

/** Joins neighboring hunks whose `gapTokens` pass `isJoined`. A new number is a fact of its own. */
export function joinHunks(
  { oldTokens, hunks }: TextDiff,
  isJoined: (gapTokens: string[]) => boolean,
): TextDiff {
  const joinedHunks: Hunk[] = [];
  for (const hunk of hunks) {
    const lastHunk = joinedHunks.at(-1);
    const gapTokens = oldTokens.slice(lastHunk?.endIndex, hunk.startIndex);
    const hasNumber = isNumber(hunk.newTokens) || isNumber(lastHunk?.newTokens ?? []);
    if (lastHunk && !hasNumber && isJoined(gapTokens)) {
      lastHunk.endIndex = hunk.endIndex;
      lastHunk.newTokens = [...lastHunk.newTokens, ...gapTokens, ...hunk.newTokens];
    } else {
      joinedHunks.push({ ...hunk });
    }
  }
  return { oldTokens, hunks: joinedHunks };
}

/** Consecutive changed words are one hunk. */
export function diffTexts({ oldText, newText }: TextEdit): TextDiff {
  const oldTokens = splitTokens(oldText);
  const hunks: Hunk[] = [];
  let startIndex = 0;
  for (const { value, added, removed } of diffArrays(oldTokens, splitTokens(newText))) {
    const endIndex = added ? startIndex : startIndex + value.length;
    const lastHunk = hunks.at(-1);
    // An addition follows the removal that it replaces.
    if (added && lastHunk?.endIndex === startIndex) lastHunk.newTokens = value;
    else if (added || removed) hunks.push({ startIndex, endIndex, newTokens: added ? value : [] });
    startIndex = endIndex;
  }
  return joinHunks({ oldTokens, hunks }, (gapTokens) => countVisibleTokens(gapTokens) === 0);
}
