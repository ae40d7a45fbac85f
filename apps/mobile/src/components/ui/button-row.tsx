import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { usePageMetrics } from '@/hooks/use-page-metrics';

/** Lays out buttons at equal widths, or stacked when the text is large. */
export function ButtonRow({ children }: PropsWithChildren) {
  const { isLargeText } = usePageMetrics();
  if (isLargeText) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cell: { flex: 1 },
});
