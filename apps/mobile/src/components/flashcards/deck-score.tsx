import Shuffle from 'lucide-react-native/icons/shuffle';
import { type PropsWithChildren, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Footer } from '@/components/ui/footer';
import { Text } from '@/components/ui/text';
import { Transition } from '@/components/ui/transition';
import { FIXED_COLORS } from '@/constants/colors';
import { MIN_REGULAR_PAGE_WIDTH, PAGE_MARGIN, RADII, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { filterCardsByResult } from '@/data/flashcards/study-session';
import type { CardResult } from '@/data/lessons/deck-schemas';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { formatNumber } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';

import { CARD_RESULTS } from './card-results';
import { EnteringControls } from './entering-controls';
import { ScoreArt } from './score-art';
import { SessionProgress } from './session-progress';
import type { StudySession } from './use-study-session';

function ResultCount({ result, count }: { result: CardResult; count: number }) {
  const { color, icon: Icon } = CARD_RESULTS[result];
  const { pageWidth } = usePageMetrics();
  return (
    <View
      accessible
      role="group"
      aria-label={`${count} ${result}`}
      style={[styles.count, { backgroundColor: color }]}
    >
      <View style={styles.countText}>
        <Text variant="display" color="outline">
          {formatNumber(count)}
        </Text>
        <Text variant="headline" color="outline">
          {result}
        </Text>
      </View>
      {pageWidth >= MIN_REGULAR_PAGE_WIDTH && <Icon size={24} color={FIXED_COLORS.outline} />}
    </View>
  );
}

export interface DeckScoreProps extends PropsWithChildren {
  session: StudySession;
  theme: Theme;
  exitLabel: string;
  onExit: () => void;
}

/** The end of a pass. `children` go below the counts. */
export function DeckScore({ session, theme, exitLabel, onExit, children }: DeckScoreProps) {
  const againCards = filterCardsByResult(session.entries, 'again');
  const againCount = againCards.length;
  const knownCount = session.entries.length - againCount;

  useAnnouncement(`Finished. ${knownCount} known, ${againCount} again.`);
  useEffect(() => playHaptic('success'), []);

  return (
    <Transition style={styles.score}>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ScoreArt
          theme={theme}
          text={knownCount === 0 ? 'Keep going!' : `${knownCount} out of ${session.entries.length}!`}
        />
        <SessionProgress session={session} />
        <ButtonRow>
          <ResultCount result="known" count={knownCount} />
          <ResultCount result="again" count={againCount} />
        </ButtonRow>
        {children}
      </ScrollView>
      <Footer>
        <EnteringControls>
          {againCount > 0 && (
            <Button
              label={
                againCount === 1 ? 'Retry the “Again” card' : `Reshuffle the ${againCount} “Again” cards`
              }
              icon={Shuffle}
              onPress={() => session.startShuffledPass(againCards)}
              style={styles.reshuffleButton}
            />
          )}
          <Button label={exitLabel} variant={againCount > 0 ? 'tonal' : 'primary'} onPress={onExit} />
        </EnteringControls>
      </Footer>
    </Transition>
  );
}

const styles = StyleSheet.create({
  score: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: SPACING.lg,
  },
  count: {
    minHeight: 86,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    borderWidth: 2,
    borderColor: FIXED_COLORS.outline,
    borderRadius: RADII.card,
  },
  reshuffleButton: { paddingHorizontal: SPACING.sm },
  countText: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
