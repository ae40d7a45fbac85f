import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { usePageMetrics } from '@/hooks/use-page-metrics';

/**
 * Scrolls sideways into the page margins, which the parent provides. In a wide window the page ends
 * before the screen does, so the row wraps instead of clipping an item in mid-screen.
 */
export function ScrollingRow({
  scrollEnabled,
  children,
}: Pick<ScrollViewProps, 'scrollEnabled' | 'children'>) {
  const { isWideWindow } = usePageMetrics();
  if (isWideWindow) return <View style={styles.wrappingRow}>{children}</View>;

  return (
    <ScrollView
      horizontal
      scrollEnabled={scrollEnabled}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // The vertical padding holds the items' hit slop.
  scrollView: { flexGrow: 0, marginVertical: -SPACING.xs, marginHorizontal: -PAGE_MARGIN },
  content: { gap: SPACING.sm, paddingVertical: SPACING.xs, paddingHorizontal: PAGE_MARGIN },
});
