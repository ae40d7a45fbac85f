import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

export function ChipRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
