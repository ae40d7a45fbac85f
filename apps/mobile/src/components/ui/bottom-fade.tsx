import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { applyAlpha } from '@/lib/theme-colors';

/** Fades scrolling content into the page. `style` gives its height and vertical position. */
export function BottomFade({ style }: Pick<ViewProps, 'style'>) {
  const { background } = useColors();
  // 'transparent' is transparent black, which iOS interpolates through gray.
  return <LinearGradient colors={[applyAlpha(background, 0), background]} style={[styles.fade, style]} />;
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
