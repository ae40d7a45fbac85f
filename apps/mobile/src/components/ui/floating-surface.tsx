import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII } from '@/constants/layout';
import { getFloatingStyle } from '@/constants/shadows';
import { useColors } from '@/hooks/use-colors';

/** A capsule with a border and shadow that holds a row of controls. */
export function FloatingSurface({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  return <View {...viewProps} style={[styles.surface, getFloatingStyle(colors), style]} />;
}

const styles = StyleSheet.create({
  surface: { flexDirection: 'row', borderRadius: RADII.round },
});
