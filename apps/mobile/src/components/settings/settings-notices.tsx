import { useValue } from '@legendapp/state/react';
import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { useAppData } from '@/hooks/use-app-data';

/** Opens over any screen, because a learner whose reminder has stopped has no reason to visit Settings. */
export function SettingsResetDialog() {
  const { wasReset$, confirmReset } = useAppData().settings;
  const router = useRouter();
  if (!useValue(wasReset$)) return null;

  return (
    <ConfirmDialog
      icon={CircleAlert}
      title="Some settings were reset"
      message="They were damaged on this phone. If you use the daily reminder, check that it’s still on."
      cancelLabel="Not now"
      confirmLabel="Check"
      confirmVariant="primary"
      onConfirm={() => (router.canDismiss() ? router.dismissTo('/settings') : router.navigate('/settings'))}
      onClose={() => void confirmReset()}
    />
  );
}

export function SettingsLoadBanner() {
  const { loadErrorCode$, loadSettings } = useAppData().settings;
  const errorCode = useValue(loadErrorCode$);
  if (!errorCode) return null;
  const { message, advice, isRetryable } = describeErrorCode(errorCode);

  return (
    <Banner tone="warning" title="We couldn’t load your settings" message={`${message}. ${advice}`}>
      {isRetryable && <Button label="Try again" size="small" onPress={() => void loadSettings()} />}
    </Banner>
  );
}
