import {
  Children,
  cloneElement,
  createContext,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
  type RefCallback,
} from 'react';
import { Text as NativeText, StyleSheet, type TextInstance } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { splitTextRuns } from '@/lib/term-ranges';

export interface TextMark {
  text: string;
  /** In order, without overlaps. */
  ranges: { start: number; end: number }[];
  /** Receives each marked Text. */
  registerNode: RefCallback<TextInstance>;
}

/** A Text under this context whose whole content equals `text` highlights `ranges`. */
export const TextMarkContext = createContext<TextMark | null>(null);

/** Wraps `ranges` of the children's joined text in highlighted spans, inside the spans that they have. */
export function markChildren(children: ReactNode, ranges: TextMark['ranges']): ReactNode {
  let offset = 0;

  function markChild(child: ReactNode): ReactNode {
    if (isValidElement<PropsWithChildren>(child)) {
      return cloneElement(child, undefined, Children.map(child.props.children, markChild));
    }
    const text = String(child ?? '');
    const localRanges = ranges.map(({ start, end }) => ({
      start: Math.max(0, start - offset),
      end: Math.max(0, end - offset),
    }));
    offset += text.length;
    return splitTextRuns(text, localRanges).map((run, index) =>
      run.isTerm ? (
        <NativeText key={index} testID="marked-text" style={styles.mark}>
          {run.text}
        </NativeText>
      ) : (
        run.text
      ),
    );
  }

  return Children.map(children, markChild);
}

const styles = StyleSheet.create({
  mark: {
    color: FIXED_COLORS.outline,
    backgroundColor: FIXED_COLORS.againFill,
    textShadowColor: 'transparent',
  },
});
