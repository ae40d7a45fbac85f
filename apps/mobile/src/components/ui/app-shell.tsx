import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PAGE_COLORS } from '@/constants/colors';
import { FONT_SOURCES } from '@/constants/fonts';
import { AppearanceContext } from '@/hooks/use-colors';

import { ToastHost } from './toast';

/** Loads the fonts, hides the splash screen, and applies the color scheme to the system UI and navigators. */
export function AppShell({ children }: PropsWithChildren) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { background } = PAGE_COLORS[scheme];
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // After a font error, text renders in the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(background);
  }, [background]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
          <StatusBar style="auto" />
          <AppearanceContext value={scheme}>
            {children}
            <ToastHost />
          </AppearanceContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
