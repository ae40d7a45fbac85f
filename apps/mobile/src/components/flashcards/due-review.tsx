import { useValue } from '@legendapp/state/react';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CenteredScrollView } from '@/components/ui/centered-scroll-view';
import { MessageBlock } from '@/components/ui/message-block';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TopBar } from '@/components/ui/top-bar';
import { SPACING } from '@/constants/layout';
import { findNextDueAt, listDueGroups } from '@/data/flashcards/due-cards';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useColors } from '@/hooks/use-colors';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatTimeUntil } from '@/lib/format';

import { DeckLoadError, DeckLoading, MissingCardsBanner } from './deck-placeholders';
import { StudyScreen } from './study-screen';
import { useDueSession } from './use-due-session';

const TEST_ID = 'review-screen';

/** Says when the next cards are due. Returns `null` if no card will be due. */
function useNextDueMessage(): string | null {
  const { courses, lessons } = useAppData();
  const now = useCurrentTime();
  const nextDueAt = useValue(() =>
    findNextDueAt(Object.values(lessons.records$.get()), courses.getExamDates(), now),
  );
  return nextDueAt && `Your next cards are due ${formatTimeUntil(nextDueAt, now)}.`;
}

function ReviewFrame({ children }: PropsWithChildren) {
  const { goBack } = useAppNavigation();
  return (
    <Screen testID={TEST_ID}>
      <TopBar backVariant="close" onBack={goBack} title="Review" />
      {children}
    </Screen>
  );
}

function EmptyReview() {
  const { goToLibrary } = useAppNavigation();
  const message =
    useNextDueMessage() ?? 'Study a lesson’s flashcards, and they’ll come back here when it’s time.';
  return (
    <CenteredScrollView>
      <MessageBlock icon={CalendarCheck} title="You’re all caught up" message={message}>
        <Button label="Back to Library" onPress={goToLibrary} />
      </MessageBlock>
    </CenteredScrollView>
  );
}

function NextDueNote() {
  const { textSecondary } = useColors();
  const message = useNextDueMessage();
  if (message === null) return null;
  return (
    <View style={styles.note}>
      <CalendarClock size={18} color={textSecondary} />
      <Text variant="label" color="textSecondary" style={styles.noteText}>
        {message}
      </Text>
    </View>
  );
}

/** The session holds the cards that were due when it started. */
function ReviewSession({ onRetry }: { onRetry: () => void }) {
  const { courses, flashcards, lessons } = useAppData();
  const { goToLibrary } = useAppNavigation();
  const [groups] = useState(() =>
    listDueGroups(Object.values(lessons.records$.peek()), courses.getExamDates(), new Date()),
  );
  const { session, hasReadFailure } = useDueSession(groups);
  const isIncomplete = useValue(flashcards.summaryStatus$) === 'failed' || hasReadFailure;

  function renderPlaceholder() {
    if (session.cardCount > 0) return <DeckLoading />;
    return isIncomplete ? (
      <DeckLoadError errorCode="storage_read_failed" onRetry={onRetry} />
    ) : (
      <EmptyReview />
    );
  }

  return (
    <StudyScreen
      testID={TEST_ID}
      session={session}
      finishedTitle="Review finished"
      exitLabel="Back to Library"
      onExit={goToLibrary}
      emptyScreen={<ReviewFrame>{renderPlaceholder()}</ReviewFrame>}
      scoreNote={<NextDueNote />}
      banner={isIncomplete && <MissingCardsBanner onRetry={onRetry} />}
    />
  );
}

/** One deck of all due cards, across lessons. */
export function DueReview() {
  const { courses, flashcards } = useAppData();
  const [isLoading, setIsLoading] = useState(true);

  useEffect(() => {
    if (!isLoading) return;
    void Promise.all([flashcards.loadDeckSummaries(), courses.loadCourses()]).then(() => setIsLoading(false));
  }, [courses, flashcards, isLoading]);

  if (isLoading) {
    return (
      <ReviewFrame>
        <DeckLoading />
      </ReviewFrame>
    );
  }
  return <ReviewSession onRetry={() => setIsLoading(true)} />;
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  noteText: { flexShrink: 1 },
});
