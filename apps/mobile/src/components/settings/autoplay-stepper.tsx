import { showErrorToast } from '@/components/ui/error-toast';
import { MAX_AUTOPLAY_SECONDS, MIN_AUTOPLAY_SECONDS } from '@/data/settings/settings-store';
import { useAppData } from '@/hooks/use-app-data';
import { useSettings } from '@/hooks/use-settings';
import { announceMessage } from '@/lib/announce';
import { formatCount } from '@/lib/format';

import { Stepper } from './stepper';

export function AutoplayStepper() {
  const { settings$, adjustAutoplaySeconds } = useAppData().settings;
  const { autoplaySeconds } = useSettings();

  function changeDuration(deltaSeconds: number): void {
    adjustAutoplaySeconds(deltaSeconds).then(
      () => announceMessage(formatCount(settings$.autoplaySeconds.peek(), 'second')),
      showErrorToast,
    );
  }

  return (
    <Stepper
      value={formatCount(autoplaySeconds, 'second')}
      decrement={{
        label: 'Less time per slide',
        disabled: autoplaySeconds <= MIN_AUTOPLAY_SECONDS,
        onStep: () => changeDuration(-1),
      }}
      increment={{
        label: 'More time per slide',
        disabled: autoplaySeconds >= MAX_AUTOPLAY_SECONDS,
        onStep: () => changeDuration(1),
      }}
    />
  );
}
