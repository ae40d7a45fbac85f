import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PinnedBannerArea } from '@/components/lesson/pinned-banner-area';
import type { SheetAction } from '@/components/ui/action-sheet';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLessonTheme, useLessonTitle } from '@/hooks/use-lesson';
import { formatCount, formatNumber } from '@/lib/format';

import { DeckMenu } from './deck-menu';
import { DeckScore, type DeckScoreProps } from './deck-score';
import { SessionProgress } from './session-progress';
import { StudyCard } from './study-card';
import type { StudySession } from './use-study-session';

const GRADIENT_HEIGHT = 420;

interface StudyScreenProps extends Pick<DeckScoreProps, 'exitLabel' | 'onExit'> {
  testID: string;
  session: StudySession;
  finishedTitle: string;
  deckActions?: SheetAction[];
  isMenuHidden?: boolean;
  /** Shown below the top bar. */
  banner?: ReactNode;
  /** Shown below the score. */
  scoreNote?: ReactNode;
}

/** The cards of a session, each in its lesson's theme, and then the score. */
export function StudyScreen({
  testID,
  session,
  finishedTitle,
  deckActions = [],
  isMenuHidden = false,
  banner,
  scoreNote,
  ...exitProps
}: StudyScreenProps) {
  const { goBack } = useAppNavigation();
  const { entries, currentCard, cardIndex, passIndex } = session;
  const lessonId = (currentCard ?? entries.at(-1)?.card)?.lessonId ?? '';
  const theme = useLessonTheme(lessonId);
  const lessonTitle = useLessonTitle(lessonId);
  const lessonCount = currentCard ? 1 : new Set(entries.map((entry) => entry.card.lessonId)).size;

  return (
    <Screen testID={testID} theme={theme} gradientHeight={GRADIENT_HEIGHT}>
      <TopBar
        backVariant="close"
        onBack={goBack}
        title={
          currentCard
            ? `Card ${formatNumber(cardIndex + 1)} of ${formatNumber(entries.length)}`
            : finishedTitle
        }
        subtitle={lessonCount > 1 ? `From ${formatCount(lessonCount, 'lesson')}` : lessonTitle}
        trailing={!isMenuHidden && <DeckMenu card={currentCard} deckActions={deckActions} />}
      />
      {banner ? <PinnedBannerArea style={styles.banner}>{banner}</PinnedBannerArea> : null}
      {currentCard ? (
        <>
          <SessionProgress session={session} style={styles.progress} />
          <StudyCard
            key={`${passIndex}:${currentCard.id}`}
            card={currentCard}
            theme={theme}
            onGraded={(result) => session.setResult(currentCard.id, result)}
          />
        </>
      ) : (
        <DeckScore {...exitProps} session={session} theme={theme}>
          {scoreNote}
        </DeckScore>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: PAGE_MARGIN, marginVertical: SPACING.xs },
  progress: { marginHorizontal: PAGE_MARGIN, marginTop: 6 },
});
