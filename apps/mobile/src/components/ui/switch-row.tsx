import type { LucideIcon } from 'lucide-react-native';

import { playHaptic } from '@/lib/haptics';

import { ListRow } from './list-row';
import { SwitchTrack } from './switch-track';

interface SwitchRowProps {
  label: string;
  description: string;
  icon: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  function toggleSwitch(): void {
    playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchTrack isOn={isOn} />}
      onPress={toggleSwitch}
    />
  );
}
