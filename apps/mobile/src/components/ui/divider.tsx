import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';

export function Divider({ inset = 0 }: { inset?: number }) {
  const colors = useColors();
  return (
    <View style={{ height: StyleSheet.hairlineWidth, marginStart: inset, backgroundColor: colors.border }} />
  );
}
