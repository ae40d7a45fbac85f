import type { ViewProps } from 'react-native';

import { ProgressBar, SegmentedProgressBar } from '@/components/ui/progress-bar';
import { useColors } from '@/hooks/use-colors';

import { CARD_RESULTS } from './card-results';
import type { StudySession } from './use-study-session';

const MAX_SEGMENT_COUNT = 40;

/** One segment per card in the color of its result, or a single bar for a long review. */
export function SessionProgress({ session, style }: { session: StudySession } & Pick<ViewProps, 'style'>) {
  const { textPrimary } = useColors();
  const { entries, cardIndex, cardCount } = session;
  const barProps = { label: 'Deck progress', style };

  if (cardCount > MAX_SEGMENT_COUNT) {
    return <ProgressBar {...barProps} progress={cardIndex / cardCount} color={textPrimary} />;
  }
  const segments = Array.from({ length: cardCount }, (_, index) => {
    const result = entries[index]?.result;
    return { progress: index <= cardIndex ? 1 : 0, color: result ? CARD_RESULTS[result].color : textPrimary };
  });
  return <SegmentedProgressBar {...barProps} segments={segments} />;
}
