import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CenteredScrollView } from '@/components/ui/centered-scroll-view';
import { MessageBlock } from '@/components/ui/message-block';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TopBar } from '@/components/ui/top-bar';
import { SPACING } from '@/constants/layout';
import { listDueCards } from '@/data/flashcards/due-cards';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useColors } from '@/hooks/use-colors';

import { DeckLoadError, DeckLoading } from './deck-placeholders';
import { StudyScreen } from './study-screen';
import { useNextDueMessage } from './use-next-due-message';
import { useStudySession } from './use-study-session';

const TEST_ID = 'review-screen';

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
  const { goBack } = useAppNavigation();
  const message =
    useNextDueMessage() ?? 'Study a lesson’s flashcards, and they’ll come back here when it’s time.';
  return (
    <CenteredScrollView>
      <MessageBlock icon={CalendarCheck} title="You’re all caught up" message={message}>
        <Button label="Back to Library" onPress={goBack} />
      </MessageBlock>
    </CenteredScrollView>
  );
}

function NextDueNote() {
  const { textSecondary } = useColors();
  const message = useNextDueMessage();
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
function ReviewSession({ isIncomplete, onRetry }: { isIncomplete: boolean; onRetry: () => void }) {
  const { flashcards } = useAppData();
  const { goBack } = useAppNavigation();
  const [dueCards] = useState(() => listDueCards(flashcards.deckStates$.peek(), new Date()));
  const session = useStudySession(dueCards);

  if (session.entries.length === 0) {
    return (
      <ReviewFrame>
        {isIncomplete ? <DeckLoadError errorCode="storage_read_failed" onRetry={onRetry} /> : <EmptyReview />}
      </ReviewFrame>
    );
  }

  return (
    <StudyScreen
      testID={TEST_ID}
      session={session}
      finishedTitle="Review finished"
      exitLabel="Back to Library"
      onExit={goBack}
      scoreNote={<NextDueNote />}
      banner={
        isIncomplete && (
          <Banner tone="warning" title="Some cards couldn’t be loaded">
            <Button label="Try again" size="small" onPress={onRetry} />
          </Banner>
        )
      }
    />
  );
}

/** One deck of all due cards, across lessons. */
export function DueReview() {
  const { flashcards } = useAppData();
  const [loadStatus, setLoadStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    if (loadStatus !== 'loading') return;
    void flashcards
      .loadDueDecks(new Date())
      .then((isComplete) => setLoadStatus(isComplete ? 'loaded' : 'failed'));
  }, [flashcards, loadStatus]);

  if (loadStatus === 'loading') {
    return (
      <ReviewFrame>
        <DeckLoading />
      </ReviewFrame>
    );
  }
  return <ReviewSession isIncomplete={loadStatus === 'failed'} onRetry={() => setLoadStatus('loading')} />;
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  noteText: { flexShrink: 1 },
});
