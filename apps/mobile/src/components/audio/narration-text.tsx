import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { usePageMetrics } from '@/hooks/use-page-metrics';

export function useNarrationLineHeight(): number {
  return TEXT_STYLES.body.lineHeight * usePageMetrics().fontScale;
}

export function NarrationText({ children }: PropsWithChildren) {
  return <Text style={styles.text}>{children}</Text>;
}

/** A nested text span reports no layout, so an invisible copy of `text` is measured at its parent's width. */
export function LineCounter({ text, onCount }: { text: string; onCount: (lineCount: number) => void }) {
  const lineHeight = useNarrationLineHeight();
  return (
    <View
      aria-hidden
      style={styles.measurement}
      onLayout={(event) => onCount(Math.round(event.nativeEvent.layout.height / lineHeight))}
    >
      <NarrationText>{text}</NarrationText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { fontWeight: '500', paddingHorizontal: SPACING.xxl },
  measurement: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
});
