import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AppShell } from '@/components/ui/app-shell';
import { useMotion } from '@/hooks/use-motion';

export const unstable_settings = { anchor: '(tabs)' };

// AppShell hides the splash screen.
void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const { isReduced } = useMotion();
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false, animation: isReduced ? 'fade' : 'default' }} />
    </AppShell>
  );
}
