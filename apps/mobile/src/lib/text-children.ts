import { Children, cloneElement, isValidElement, type PropsWithChildren, type ReactNode } from 'react';

import { splitTextRuns } from './term-ranges';
import type { TextRange } from './text';

export function getPlainText(children: ReactNode): string {
  return Children.toArray(children)
    .map((child) => (isValidElement<PropsWithChildren>(child) ? getPlainText(child.props.children) : child))
    .join('');
}

/** Replaces `ranges` of the children's plain text. A range that crosses spans is replaced once in each. */
export function replaceTextRanges(
  children: ReactNode,
  ranges: TextRange[],
  replaceText: (text: string, key: number) => ReactNode,
): ReactNode {
  if (ranges.length === 0) return children;
  let offset = 0;

  function replaceChild(child: ReactNode): ReactNode {
    if (isValidElement<PropsWithChildren>(child)) {
      return cloneElement(child, undefined, Children.map(child.props.children, replaceChild));
    }
    const text = String(child ?? '');
    const localRanges = ranges.map(({ start, end }) => ({
      start: Math.max(0, start - offset),
      end: Math.max(0, end - offset),
    }));
    offset += text.length;
    return splitTextRuns(text, localRanges).map((run, runIndex) =>
      run.isInRange ? replaceText(run.text, runIndex) : run.text,
    );
  }

  return Children.map(children, replaceChild);
}
