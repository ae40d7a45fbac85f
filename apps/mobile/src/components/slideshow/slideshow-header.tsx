import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { PlaybackProgress } from '@/components/speech/playback-progress';
import { IconButton } from '@/components/ui/icon-button';
import { useTopInset } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { PAGE_MARGIN, SPACING, TOP_BAR_HEIGHT } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { PlayerHandle } from '@/hooks/use-player';
import { applyAlpha } from '@/lib/theme-colors';

const TEXT_PROPS = { color: 'textOnColor', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;
const TRACK_COLOR = applyAlpha(FIXED_COLORS.textOnColor, 0.35);

interface SlideshowHeaderProps {
  title: string;
  positionLabel: string;
  player: PlayerHandle;
  theme: Theme;
}

/** Extends under the status bar. */
export function SlideshowHeader({ title, positionLabel, player, theme }: SlideshowHeaderProps) {
  const { goBack } = useAppNavigation();
  const isFocused = useIsFocused();
  const topInset = useTopInset();

  return (
    <View
      style={[
        styles.header,
        { marginTop: -topInset, paddingTop: topInset, backgroundColor: theme.primaryColor },
      ]}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.row}>
        <IconButton
          icon={X}
          label="Close"
          variant="plain"
          iconColor="textOnColor"
          onPress={goBack}
          style={styles.closeButton}
        />
        <Text {...TEXT_PROPS} variant="label" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text {...TEXT_PROPS} testID="slide-position" variant="footnote" style={styles.position}>
          {positionLabel}
        </Text>
      </View>
      <PlaybackProgress
        label="Slideshow progress"
        player={player}
        color={FIXED_COLORS.textOnColor}
        trackColor={TRACK_COLOR}
        isCurrentFilled={!player.isPlaying}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingHorizontal: PAGE_MARGIN, paddingBottom: 6 },
  row: { minHeight: TOP_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  closeButton: { backgroundColor: applyAlpha(FIXED_COLORS.outline, 0.3) },
  title: { flex: 1 },
  position: { fontVariant: ['tabular-nums'] },
});
