import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { CorrectionSheetHost } from '@/components/corrections/correction-sheet';
import { ReminderOpener } from '@/components/courses/reminder-opener';
import { JobWakeLock } from '@/components/generation/job-wake-lock';
import { IncompletePdfDialog } from '@/components/lesson/incomplete-pdf-dialog';
import { RootErrorBoundary, ScreenErrorBoundary } from '@/components/recovery/error-boundaries';
import { SettingsResetDialog } from '@/components/settings/settings-notices';
import { AppShell } from '@/components/ui/app-shell';
import { useMotion } from '@/hooks/use-motion';
import { getScreenTransition } from '@/lib/screen-transitions';

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ScreenErrorBoundary };
export const ErrorBoundary = RootErrorBoundary;

// AppShell hides the splash screen.
void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const { isReduced } = useMotion();
  return (
    <AppShell>
      <Stack
        screenOptions={({ route }) => ({ headerShown: false, ...getScreenTransition(route.name, isReduced) })}
      />
      <JobWakeLock />
      <ReminderOpener />
      <SettingsResetDialog />
      <IncompletePdfDialog />
      <CorrectionSheetHost />
    </AppShell>
  );
}
