import { StyleSheet } from 'react-native';

import { showErrorToast } from '@/components/ui/error-toast';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPEECH_RATES } from '@/data/settings/settings-store';
import { useAppData } from '@/hooks/use-app-data';
import { useSettings } from '@/hooks/use-settings';

const RATE_OPTIONS = SPEECH_RATES.map((rate) => ({ value: rate, label: `${rate}×` }));

interface SpeechRateControlProps {
  /** For use as the `trailing` control of a ListRow. */
  isInset?: boolean;
  disabled?: boolean;
}

export function SpeechRateControl({ isInset, disabled }: SpeechRateControlProps) {
  const { settings } = useAppData();
  const { speechRate } = useSettings();

  return (
    <SegmentedControl
      label="Speed"
      options={RATE_OPTIONS}
      value={speechRate}
      onChange={(rate) => void settings.updateSettings({ speechRate: rate }).catch(showErrorToast)}
      isInset={isInset}
      disabled={disabled}
      style={isInset && styles.inset}
    />
  );
}

const styles = StyleSheet.create({
  inset: { width: 216 },
});
