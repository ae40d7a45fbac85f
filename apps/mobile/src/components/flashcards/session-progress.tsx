import type { ViewProps } from 'react-native';

import { ProgressBar, SegmentedProgressBar } from '@/components/ui/progress-bar';
import { useColors } from '@/hooks/use-colors';

import { CARD_RESULTS } from './card-results';
import type { StudySession } from './use-study-session';

const MAX_SEGMENT_COUNT = 40;

/** One segment per card in the color of its result, or a single bar for a long review. */
export function SessionProgress({ session, style }: { session: StudySession } & Pick<ViewProps, 'style'>) {
  const { textPrimary } = useColors();
  const { entries, cardIndex } = session;
  const barProps = { label: 'Deck progress', style };

  if (entries.length > MAX_SEGMENT_COUNT) {
    return <ProgressBar {...barProps} progress={cardIndex / entries.length} color={textPrimary} />;
  }
  const segments = entries.map(({ result }, index) => ({
    progress: index <= cardIndex ? 1 : 0,
    color: result ? CARD_RESULTS[result].color : textPrimary,
  }));
  return <SegmentedProgressBar {...barProps} segments={segments} />;
}
