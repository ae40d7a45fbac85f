import { createContext, type ReactNode, type RefCallback } from 'react';
import { Text as NativeText, StyleSheet, type TextInstance } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import type { TextRange } from '@/lib/text';
import { replaceTextRanges } from '@/lib/text-children';

export interface TextMark {
  text: string;
  /** In order, without overlaps. */
  ranges: TextRange[];
  /** Receives each marked Text. */
  registerNode: RefCallback<TextInstance>;
}

/** A Text under this context whose whole content equals `text` highlights `ranges`. */
export const TextMarkContext = createContext<TextMark | null>(null);

/** Wraps `ranges` of the children's joined text in highlighted spans, inside the spans that they have. */
export function markChildren(children: ReactNode, ranges: TextRange[]): ReactNode {
  return replaceTextRanges(children, ranges, (text, key) => (
    <NativeText key={key} testID="marked-text" style={styles.mark}>
      {text}
    </NativeText>
  ));
}

const styles = StyleSheet.create({
  mark: {
    color: FIXED_COLORS.outline,
    backgroundColor: FIXED_COLORS.againFill,
    textShadowColor: 'transparent',
  },
});
