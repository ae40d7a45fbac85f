import { diffTexts, type TextEdit } from './text-diff';

export interface DiffRun {
  kind: 'kept' | 'removed' | 'added';
  text: string;
}

/** About four words, with their spaces. */
const CONTEXT_TOKEN_COUNT = 8;

/** Returns each changed phrase of `edit`. One side is empty for an insertion or a deletion. */
export function listChangedPhrases(edit: TextEdit): TextEdit[] {
  const { oldTokens, hunks } = diffTexts(edit);
  return hunks.map(({ startIndex, endIndex, newTokens }) => ({
    oldText: oldTokens.slice(startIndex, endIndex).join('').trim(),
    newText: newTokens.join('').trim(),
  }));
}

function abbreviateTokens(tokens: string[], headCount: number, tailCount: number): string {
  if (tokens.length <= headCount + tailCount + 1) return tokens.join('');
  const head = tokens.slice(0, headCount).join('').trimEnd();
  const tail = tokens
    .slice(tokens.length - tailCount)
    .join('')
    .trimStart();
  return head && tail ? `${head} … ${tail}` : `${head}…${tail}`;
}

/** Returns every change of `edit`, with a few words around each. */
export function createDiffExcerpt(edit: TextEdit): DiffRun[] {
  const { oldTokens, hunks } = diffTexts(edit);
  const runs = hunks.flatMap(({ startIndex, endIndex, newTokens }, hunkIndex): DiffRun[] => {
    const gapTokens = oldTokens.slice(hunks[hunkIndex - 1]?.endIndex, startIndex);
    const headCount = hunkIndex === 0 ? 0 : CONTEXT_TOKEN_COUNT;
    return [
      { kind: 'kept', text: abbreviateTokens(gapTokens, headCount, CONTEXT_TOKEN_COUNT) },
      ...createChangeRuns({
        oldText: oldTokens.slice(startIndex, endIndex).join(''),
        newText: newTokens.join(''),
      }),
    ];
  });
  const lastTokens = oldTokens.slice(hunks.at(-1)?.endIndex);
  return [...runs, { kind: 'kept', text: abbreviateTokens(lastTokens, CONTEXT_TOKEN_COUNT, 0) }];
}

export function createChangeRuns({ oldText, newText }: TextEdit): DiffRun[] {
  return [
    { kind: 'removed', text: oldText },
    { kind: 'kept', text: oldText && newText ? ' ' : '' },
    { kind: 'added', text: newText },
  ];
}
