import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_COLUMN_STYLE, SPACING } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import type { Theme } from '@/constants/themes';
import { useColors, useThemeColors } from '@/hooks/use-colors';

const OPACITY_TRANSITION = { transitionProperty: 'opacity', transitionDuration: DURATIONS_MS.fade } as const;

function ThemeGradient({ theme, height, isVisible }: { theme: Theme; height: number; isVisible: boolean }) {
  const { background } = useColors();
  const { themeGradient } = useThemeColors(theme);
  return (
    <Animated.View style={[styles.gradient, OPACITY_TRANSITION, { opacity: isVisible ? 1 : 0 }]}>
      <LinearGradient colors={[themeGradient, background]} style={{ height }} />
    </Animated.View>
  );
}

/** The distance from the top of the window to a Screen's content. */
export function useTopInset(): number {
  return Math.max(useSafeAreaInsets().top, SPACING.sm);
}

interface ScreenProps extends PropsWithChildren {
  testID: string;
  /** Tints the top of the page. */
  theme?: Theme;
  gradientHeight?: number;
  isGradientVisible?: boolean;
  /** Shrinks the content to the area above the keyboard. */
  avoidsKeyboard?: boolean;
  /** Spans a wide window. Its text and controls then need PAGE_COLUMN_STYLE. */
  isFullWidth?: boolean;
}

/** Content extends to the bottom edge: end it with a Footer, or pad it with `useBottomInsets`. */
export function Screen({
  testID,
  theme,
  gradientHeight = 320,
  isGradientVisible = true,
  avoidsKeyboard = false,
  isFullWidth = false,
  children,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const topInset = useTopInset();

  return (
    <KeyboardAvoidingView
      testID={testID}
      behavior="padding"
      enabled={avoidsKeyboard}
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {theme && <ThemeGradient theme={theme} height={gradientHeight} isVisible={isGradientVisible} />}
      <View style={[styles.content, !isFullWidth && PAGE_COLUMN_STYLE, { marginTop: topInset }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0 },
  content: { flex: 1, width: '100%' },
});
