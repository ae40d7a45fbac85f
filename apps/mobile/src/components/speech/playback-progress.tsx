import type { ViewProps } from 'react-native';

import { type ProgressSegment, SegmentedProgressBar } from '@/components/ui/progress-bar';
import type { Settings } from '@/data/settings/settings-store';
import { getAutoplayDurationMs, type Segment } from '@/data/speech/playlist';
import { estimateSpeechDurationMs, getSpokenFraction } from '@/data/speech/speech-duration';
import type { PlayerHandle } from '@/hooks/use-player';
import { useSettings } from '@/hooks/use-settings';

type SegmentFill = Omit<ProgressSegment, 'color'>;

function getCurrentFill(
  segment: Segment,
  player: PlayerHandle,
  { speechRate, autoplaySeconds }: Settings,
): SegmentFill {
  const { sentences } = segment;
  const { sentenceIndex, isPlaying, isNarrated } = player;
  const startProgress = getSpokenFraction(sentences, sentenceIndex);
  if (!isPlaying) return { progress: startProgress };
  if (!isNarrated) {
    return {
      progress: 1,
      timing: { startProgress, durationMs: getAutoplayDurationMs(segment, autoplaySeconds) },
    };
  }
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
  color: string;
  trackColor?: string;
  /** Shows the current segment as complete. */
  isCurrentFilled?: boolean;
}

export function PlaybackProgress({
  player,
  color,
  isCurrentFilled = false,
  ...barProps
}: PlaybackProgressProps) {
  const settings = useSettings();
  const segments = player.segments.map((segment, index) =>
    index === player.segmentIndex && !isCurrentFilled
      ? { color, ...getCurrentFill(segment, player, settings) }
      : { color, progress: index <= player.segmentIndex ? 1 : 0 },
  );
  return <SegmentedProgressBar {...barProps} segments={segments} />;
}
