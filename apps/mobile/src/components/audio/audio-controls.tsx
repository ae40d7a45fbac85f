import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { StyleSheet, View } from 'react-native';

import { PinnedBannerArea } from '@/components/lesson/pinned-banner-area';
import { getPlayButtonProps } from '@/components/speech/play-button-props';
import { PlaybackErrorBanner } from '@/components/speech/playback-error-banner';
import { PlaybackProgress } from '@/components/speech/playback-progress';
import { SpeechRateControl } from '@/components/speech/speech-rate-control';
import type { MissingVoice } from '@/components/speech/use-missing-voice';
import { Banner } from '@/components/ui/banner';
import { Footer } from '@/components/ui/footer';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { describeRemainingTime } from '@/data/speech/speech-duration';
import { useThemeColors } from '@/hooks/use-colors';
import type { PlayerHandle } from '@/hooks/use-player';
import { useSettings } from '@/hooks/use-settings';

const SKIP_BUTTON_PROPS = { variant: 'tonal', size: 56, iconSize: 22, isIconFilled: true } as const;
const STATUS_TEXT_PROPS = {
  variant: 'footnote',
  color: 'textSecondary',
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

function MissingVoiceBanner({ languageName }: MissingVoice) {
  return (
    <PinnedBannerArea style={styles.banner}>
      <Banner
        tone="warning"
        icon={VolumeOff}
        title={languageName ? `No ${languageName} voice on this phone` : 'No voice on this phone'}
        message="Add a text-to-speech voice in your phone’s settings to listen. You can still read along."
      />
    </PinnedBannerArea>
  );
}

interface PlaybackStatusProps {
  player: PlayerHandle;
  hasVoice: boolean;
  isContentComplete: boolean;
}

/** An unfinished lesson has no total, end or remaining time. */
function PlaybackStatus({ player, hasVoice, isContentComplete }: PlaybackStatusProps) {
  const { speechRate } = useSettings();
  const { segments, segmentIndex, sentenceIndex, hasEnded } = player;
  const remainingSentences = segments
    .slice(segmentIndex)
    .flatMap(({ sentences }) => sentences)
    .slice(sentenceIndex);
  const total = isContentComplete ? ` of ${segments.length}` : '';

  return (
    <View style={styles.status}>
      <Text {...STATUS_TEXT_PROPS}>
        {isContentComplete && hasEnded ? 'Finished' : `Chapter ${segmentIndex + 1}${total}`}
      </Text>
      {isContentComplete && hasVoice && !hasEnded && (
        <Text {...STATUS_TEXT_PROPS}>{describeRemainingTime(remainingSentences, speechRate)}</Text>
      )}
    </View>
  );
}

interface AudioControlsProps {
  player: PlayerHandle;
  theme: Theme;
  missingVoice: MissingVoice | null;
  isContentComplete: boolean;
}

export function AudioControls({ player, theme, missingVoice, isContentComplete }: AudioControlsProps) {
  const { segments, segmentIndex, sentenceIndex, seekToSegment } = player;
  const { themeText } = useThemeColors(theme);
  const hasVoice = missingVoice === null;

  return (
    <Footer>
      <View style={styles.controls}>
        {missingVoice ? (
          <MissingVoiceBanner {...missingVoice} />
        ) : (
          <PlaybackErrorBanner errorCode={player.errorCode} style={styles.banner} />
        )}
        <PlaybackProgress label="Audio progress" player={player} color={themeText} />
        <PlaybackStatus player={player} hasVoice={hasVoice} isContentComplete={isContentComplete} />
        <View style={styles.transport}>
          <IconButton
            {...SKIP_BUTTON_PROPS}
            icon={SkipBack}
            label="Previous chapter"
            disabled={segmentIndex === 0 && sentenceIndex === 0}
            onPress={() => seekToSegment(segmentIndex - 1)}
          />
          <IconButton
            {...getPlayButtonProps(player)}
            variant="primary"
            size={72}
            iconSize={28}
            disabled={!hasVoice || (player.hasEnded && segments.length === 0)}
          />
          <IconButton
            {...SKIP_BUTTON_PROPS}
            icon={SkipForward}
            label="Next chapter"
            disabled={segmentIndex >= segments.length - 1}
            onPress={() => seekToSegment(segmentIndex + 1)}
          />
        </View>
        <SpeechRateControl disabled={!hasVoice} />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.sm },
  banner: { marginBottom: SPACING.lg },
  status: { flexDirection: 'row', justifyContent: 'space-between', marginVertical: SPACING.sm },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 28,
    marginBottom: SPACING.lg,
  },
});
