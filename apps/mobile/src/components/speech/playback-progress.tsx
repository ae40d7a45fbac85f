import type { ViewProps } from 'react-native';

import { type ProgressSegment, SegmentedProgressBar } from '@/components/ui/progress-bar';
import type { Theme } from '@/constants/themes';
import type { Settings } from '@/data/settings/settings-store';
import { estimateSpeechDurationMs, getSpokenFraction } from '@/data/speech/speech-duration';
import { useThemeColors } from '@/hooks/use-colors';
import type { PlayerHandle } from '@/hooks/use-player';
import { useSettings } from '@/hooks/use-settings';

type SegmentFill = Omit<ProgressSegment, 'color'>;

function getCurrentFill(player: PlayerHandle, { speechRate, autoplaySeconds }: Settings): SegmentFill {
  const { sentences, sentenceIndex, isPlaying, isNarrated } = player;
  const startProgress = getSpokenFraction(sentences, sentenceIndex);
  if (!isPlaying) return { progress: startProgress };
  if (!isNarrated) return { progress: 1, timing: { startProgress, durationMs: autoplaySeconds * 1_000 } };
  return {
    progress: getSpokenFraction(sentences, sentenceIndex + 1),
    timing: {
      startProgress,
      durationMs: estimateSpeechDurationMs(sentences[sentenceIndex] ?? '', speechRate),
    },
  };
}

interface PlaybackProgressProps extends Pick<ViewProps, 'style'> {
  label: string;
  player: PlayerHandle;
  theme: Theme;
  /** Shows the current segment as complete. */
  isCurrentFilled?: boolean;
}

export function PlaybackProgress({
  player,
  theme,
  isCurrentFilled = false,
  ...barProps
}: PlaybackProgressProps) {
  const { themeText: color } = useThemeColors(theme);
  const settings = useSettings();
  const segments = player.segments.map((_, index) =>
    index === player.segmentIndex && !isCurrentFilled
      ? { color, ...getCurrentFill(player, settings) }
      : { color, progress: index <= player.segmentIndex ? 1 : 0 },
  );
  return <SegmentedProgressBar {...barProps} segments={segments} />;
}
