import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PinnedBannerArea } from '@/components/lesson/pinned-banner-area';
import type { SheetAction } from '@/components/ui/action-sheet';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { Flashcard } from '@/data/lessons/deck-schemas';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLanguageTag, useLessonTheme, useLessonTitle } from '@/hooks/use-lesson';
import { LanguageTagContext } from '@/hooks/use-lesson-direction';
import { formatCount, formatNumber } from '@/lib/format';

import { EditCardForm } from './card-forms';
import { DeckMenu } from './deck-menu';
import { DeckLoading } from './deck-placeholders';
import { DeckScore, type DeckScoreProps } from './deck-score';
import { SessionProgress } from './session-progress';
import { StudyCard } from './study-card';
import type { StudySession } from './use-study-session';

const GRADIENT_HEIGHT = 420;

interface StudyScreenProps extends Pick<DeckScoreProps, 'exitLabel' | 'onExit'> {
  testID: string;
  session: StudySession;
  finishedTitle: string;
  /** The menu lists these, then the current card's actions, then `deckActions`. */
  leadingActions?: SheetAction[];
  deckActions?: SheetAction[];
  isMenuHidden?: boolean;
  /** Shown below the top bar. */
  banner?: ReactNode;
  /** Shown below the score. */
  scoreNote?: ReactNode;
  /** Replaces the screen while the session has no entries. An open card form stays open over it. */
  emptyScreen?: ReactNode;
}

/** The cards of a session, each in its lesson's theme, and then the score. */
export function StudyScreen({
  testID,
  session,
  finishedTitle,
  leadingActions = [],
  deckActions = [],
  isMenuHidden = false,
  banner,
  scoreNote,
  emptyScreen,
  ...exitProps
}: StudyScreenProps) {
  const { goBack } = useAppNavigation();
  const [editedCard, setEditedCard] = useState<Flashcard | null>(null);
  const { entries, currentCard, cardIndex, cardCount, passIndex } = session;
  const lessonId = (currentCard ?? entries.at(-1)?.card)?.lessonId ?? '';
  const theme = useLessonTheme(lessonId);
  const lessonTitle = useLessonTitle(lessonId);
  const languageTag = useLanguageTag(lessonId);
  const lessonCount = currentCard ? 1 : new Set(entries.map((entry) => entry.card.lessonId)).size;

  function renderContent() {
    if (currentCard) {
      return (
        <>
          <SessionProgress session={session} style={styles.progress} />
          {session.isResumed && (
            <Notice
              icon={Bookmark}
              message="Right where you left off"
              action={{ label: 'Start over', onPress: session.startFullPass }}
              style={styles.notice}
            />
          )}
          <StudyCard
            key={`${passIndex}:${currentCard.id}`}
            card={currentCard}
            theme={theme}
            session={session}
          />
        </>
      );
    }
    if (cardIndex < cardCount) return <DeckLoading />;
    return (
      <DeckScore {...exitProps} session={session} theme={theme}>
        {scoreNote}
      </DeckScore>
    );
  }

  return (
    <LanguageTagContext value={languageTag}>
      {entries.length === 0 ? (
        emptyScreen
      ) : (
        <Screen testID={testID} theme={theme} gradientHeight={GRADIENT_HEIGHT}>
          <TopBar
            backVariant="close"
            onBack={goBack}
            title={
              cardIndex < cardCount
                ? `Card ${formatNumber(cardIndex + 1)} of ${formatNumber(cardCount)}`
                : finishedTitle
            }
            subtitle={lessonCount > 1 ? `From ${formatCount(lessonCount, 'lesson')}` : lessonTitle}
            trailing={
              !isMenuHidden && (
                <DeckMenu
                  card={currentCard}
                  leadingActions={leadingActions}
                  deckActions={deckActions}
                  onEditCard={setEditedCard}
                />
              )
            }
          />
          {banner ? <PinnedBannerArea style={styles.banner}>{banner}</PinnedBannerArea> : null}
          {renderContent()}
        </Screen>
      )}
      {editedCard && <EditCardForm card={editedCard} onClose={() => setEditedCard(null)} />}
    </LanguageTagContext>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: PAGE_MARGIN, marginVertical: SPACING.xs },
  notice: { marginHorizontal: PAGE_MARGIN, marginTop: SPACING.md },
  progress: { marginHorizontal: PAGE_MARGIN, marginTop: 6 },
});
