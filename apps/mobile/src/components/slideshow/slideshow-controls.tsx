import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { getPlayButtonProps } from '@/components/speech/play-button-props';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/layout';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import type { PlayerHandle } from '@/hooks/use-player';
import { useSettings } from '@/hooks/use-settings';

const CONTROL_SIZE = 56;
const SKIP_BUTTON_PROPS = { variant: 'tonal', size: CONTROL_SIZE, iconSize: 26 } as const;

export function SlideshowControls({ player }: { player: PlayerHandle }) {
  const { autoplaySeconds } = useSettings();
  const { isLargeText } = usePageMetrics();
  const { segmentIndex, seekToSegment, isPlaying, isNarrated, hasEnded } = player;
  // At large text this label would wrap, so the button keeps "Play".
  const hasAutoplayLabel = !isPlaying && !isNarrated && !hasEnded && !isLargeText;

  return (
    <View style={styles.row}>
      <IconButton
        {...SKIP_BUTTON_PROPS}
        icon={ChevronLeft}
        label="Previous slide"
        disabled={segmentIndex === 0}
        onPress={() => seekToSegment(segmentIndex - 1)}
      />
      <Button
        {...getPlayButtonProps(player)}
        {...(hasAutoplayLabel && { label: 'Autoplay', suffix: `${autoplaySeconds} s` })}
        style={styles.playButton}
      />
      <IconButton
        {...SKIP_BUTTON_PROPS}
        icon={ChevronRight}
        label="Next slide"
        disabled={player.segment === undefined}
        onPress={() => seekToSegment(segmentIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  playButton: { flex: 1, minHeight: CONTROL_SIZE, paddingHorizontal: SPACING.sm },
});
