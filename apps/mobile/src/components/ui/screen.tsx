import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import type { Theme } from '@/data/themes/themes';
import { useColors, useThemeColors } from '@/hooks/use-colors';

function ThemeGradient({ theme, height }: { theme: Theme; height: number }) {
  const { background } = useColors();
  const { themeGradient } = useThemeColors(theme);
  return <LinearGradient colors={[themeGradient, background]} style={[styles.gradient, { height }]} />;
}

interface ScreenProps extends PropsWithChildren {
  testID: string;
  /** Tints the top of the page. */
  theme?: Theme;
  gradientHeight?: number;
  /** Shrinks the content to the area above the keyboard. */
  avoidsKeyboard?: boolean;
}

/** Content extends to the bottom edge: end it with a Footer, or pad it with `useBottomInsets`. */
export function Screen({
  testID,
  theme,
  gradientHeight = 320,
  avoidsKeyboard = false,
  children,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();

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
      {theme && <ThemeGradient theme={theme} height={gradientHeight} />}
      <View style={[styles.content, { marginTop: Math.max(insets.top, SPACING.sm) }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0 },
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
