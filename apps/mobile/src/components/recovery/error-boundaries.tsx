import { type ErrorBoundaryProps, useCanDismiss } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { PropsWithChildren } from 'react';

import { AppShell } from '@/components/ui/app-shell';
import { Button } from '@/components/ui/button';
import { CenteredScrollView } from '@/components/ui/centered-scroll-view';
import { MessageBlock } from '@/components/ui/message-block';
import { Screen } from '@/components/ui/screen';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { useAppNavigation } from '@/hooks/use-app-navigation';

function RecoveryScreen({ retry, children }: PropsWithChildren<Pick<ErrorBoundaryProps, 'retry'>>) {
  const { message, advice } = describeErrorCode('unexpected');
  return (
    <Screen testID="recovery-screen">
      <CenteredScrollView>
        <MessageBlock
          isError
          icon={CircleAlert}
          title={message}
          titleVariant="title1"
          message={`Your lessons are still saved. ${advice}`}
        >
          <Button label="Try again" icon={RotateCw} onPress={() => void retry()} />
          {children}
        </MessageBlock>
      </CenteredScrollView>
    </Screen>
  );
}

/** Replaces one screen that failed to render. The navigator and the other screens stay mounted. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { goToLibrary } = useAppNavigation();
  const isAboveTabs = useCanDismiss();
  return (
    <RecoveryScreen retry={retry}>
      {isAboveTabs && <Button label="Go to Library" variant="tonal" onPress={goToLibrary} />}
    </RecoveryScreen>
  );
}

/** Replaces the root layout, including its AppShell, when a navigator fails to render. */
export function RootErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <AppShell>
      <RecoveryScreen retry={retry} />
    </AppShell>
  );
}
