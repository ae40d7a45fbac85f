import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Spinner } from '@/components/ui/progress-ring';
import { Transition } from '@/components/ui/transition';
import { useIsOnline } from '@/hooks/use-is-online';

import { STATUS_PILL_ICON_PROPS, StatusPill } from './status-pill';

/** Shown over a panel's image until its replacement is saved. */
export function RedrawIndicator() {
  const isOnline = useIsOnline();
  const Icon = isOnline ? Spinner : WifiOff;

  return (
    <Transition>
      <StatusPill label={isOnline ? 'Redrawing…' : 'Waiting for a connection'}>
        <Icon {...STATUS_PILL_ICON_PROPS} />
      </StatusPill>
    </Transition>
  );
}
