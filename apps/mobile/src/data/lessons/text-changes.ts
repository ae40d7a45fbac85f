import { getValueAtPath, setValueAtPath } from '@/lib/property-path';

import type { FigureOfKind } from './figure-schemas';

type EquationLine = FigureOfKind<'equations'>['lines'][number];

const PLAIN_TEXT_SUFFIX = '.plainText';

export interface TextChange {
  path: string;
  oldText: string;
  newText: string;
  /** Restored with `newText`, when a change to an equation is undone. */
  typesetting?: Pick<EquationLine, 'latex' | 'typeset'>;
}

/**
 * Applies, in order, each change whose `oldText` is still at its `path` in `root`.
 * Applying `inverseChanges` to `result` undoes them.
 */
export function applyTextChanges<Root>(
  root: Root,
  changes: TextChange[],
): { result: Root; inverseChanges: TextChange[] } {
  let result = root;
  const inverseChanges: TextChange[] = [];
  for (const { path, oldText, newText, typesetting } of changes) {
    const value = getValueAtPath(result, path);
    if (value === undefined || String(value) !== oldText) continue;
    result = setValueAtPath(result, path, typeof value === 'number' ? Number(newText) : newText);
    const inverseChange: TextChange = {
      path,
      oldText: String(getValueAtPath(result, path)),
      newText: oldText,
    };

    if (path.endsWith(PLAIN_TEXT_SUFFIX)) {
      const linePath = path.slice(0, -PLAIN_TEXT_SUFFIX.length);
      const line = getValueAtPath(result, linePath) as EquationLine;
      // Only the server can typeset. It also receives figures, and requires a `latex` that is not empty.
      result = setValueAtPath(result, linePath, { ...line, latex: newText, typeset: null, ...typesetting });
      inverseChange.typesetting = { latex: line.latex, typeset: line.typeset };
    }
    inverseChanges.unshift(inverseChange);
  }
  return { result, inverseChanges };
}
