import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type PropsWithChildren, useEffect, useEffectEvent, useState } from 'react';

import { DeckLoadError, DeckLoading, MissingCardsBanner } from '@/components/flashcards/deck-placeholders';
import { StudyScreen } from '@/components/flashcards/study-screen';
import { useStudySession } from '@/components/flashcards/use-study-session';
import { Button } from '@/components/ui/button';
import { CenteredScrollView } from '@/components/ui/centered-scroll-view';
import { MessageBlock } from '@/components/ui/message-block';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import type { Course } from '@/data/courses/course-schemas';
import type { PracticeCards } from '@/data/courses/course-store';
import { useAppNavigation } from '@/hooks/use-app-navigation';

const TEST_ID = 'practice-screen';
const EXIT_LABEL = 'Back to course';

function PracticeFrame({ course, children }: PropsWithChildren<{ course: Course }>) {
  const { goBack } = useAppNavigation();
  return (
    <Screen testID={TEST_ID}>
      <TopBar backVariant="close" onBack={goBack} title="Practice" subtitle={course.name} />
      {children}
    </Screen>
  );
}

function PracticeSession({
  course,
  cards,
  errorCode,
  onRetry,
}: PracticeCards & { course: Course; onRetry: () => void }) {
  const { dismissToRoute } = useAppNavigation();
  const session = useStudySession(cards);
  const exitPractice = () => dismissToRoute(`/course/${course.id}`);

  const placeholder = errorCode ? (
    <DeckLoadError errorCode={errorCode} onRetry={onRetry} />
  ) : (
    <CenteredScrollView>
      <MessageBlock
        icon={CalendarCheck}
        title="No cards left to practice"
        message="Your course shows what’s next."
      >
        <Button label={EXIT_LABEL} onPress={exitPractice} />
      </MessageBlock>
    </CenteredScrollView>
  );

  return (
    <StudyScreen
      testID={TEST_ID}
      session={session}
      finishedTitle="Practice finished"
      exitLabel={EXIT_LABEL}
      onExit={exitPractice}
      emptyScreen={<PracticeFrame course={course}>{placeholder}</PracticeFrame>}
      banner={errorCode && <MissingCardsBanner onRetry={onRetry} />}
    />
  );
}

interface CoursePracticeProps {
  course: Course;
  loadCards: (course: Course) => Promise<PracticeCards>;
}

/** A session over the cards that `loadCards` returns when it starts. */
export function CoursePractice({ course, loadCards }: CoursePracticeProps) {
  const [practiceCards, setPracticeCards] = useState<PracticeCards | null>(null);
  const startLoading = useEffectEvent(() => void loadCards(course).then(setPracticeCards));

  useEffect(() => {
    if (!practiceCards) startLoading();
  }, [practiceCards]);

  if (practiceCards)
    return <PracticeSession {...practiceCards} course={course} onRetry={() => setPracticeCards(null)} />;
  return (
    <PracticeFrame course={course}>
      <DeckLoading />
    </PracticeFrame>
  );
}
