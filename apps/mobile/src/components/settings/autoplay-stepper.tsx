import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/ui/error-toast';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { RADII } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { MAX_AUTOPLAY_SECONDS, MIN_AUTOPLAY_SECONDS } from '@/data/settings/settings-store';
import { useAppData } from '@/hooks/use-app-data';
import { useColors } from '@/hooks/use-colors';
import { useSettings } from '@/hooks/use-settings';
import { announceMessage } from '@/lib/announce';
import { formatCount } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';

const BUTTON_PROPS = { variant: 'plain', iconSize: 18 } as const;

export function AutoplayStepper() {
  const { settings$, adjustAutoplaySeconds } = useAppData().settings;
  const { autoplaySeconds } = useSettings();
  const colors = useColors();

  function changeDuration(deltaSeconds: number): void {
    playHaptic('selection');
    adjustAutoplaySeconds(deltaSeconds).then(
      () => announceMessage(formatCount(settings$.autoplaySeconds.peek(), 'second')),
      showErrorToast,
    );
  }

  return (
    <View style={[styles.stepper, { backgroundColor: colors.surfaceInset }]}>
      <IconButton
        {...BUTTON_PROPS}
        icon={Minus}
        label="Less time per slide"
        disabled={autoplaySeconds <= MIN_AUTOPLAY_SECONDS}
        onPress={() => changeDuration(-1)}
      />
      <Text variant="label" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.value}>
        {formatCount(autoplaySeconds, 'second')}
      </Text>
      <IconButton
        {...BUTTON_PROPS}
        icon={Plus}
        label="More time per slide"
        disabled={autoplaySeconds >= MAX_AUTOPLAY_SECONDS}
        onPress={() => changeDuration(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.round },
  // Fits two digits, so that the buttons stay under the finger.
  value: { minWidth: 86, fontVariant: ['tabular-nums'] },
});
