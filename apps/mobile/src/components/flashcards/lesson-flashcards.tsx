import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';

import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLessonTheme, useLessonTitle, useRecordField } from '@/hooks/use-lesson';

import { DeckAwaitingContent, DeckLoadError, DeckLoading } from './deck-placeholders';
import { EmptyDeck } from './empty-deck';
import { LessonDeck } from './lesson-deck';

/** Loads the lesson's deck, and shows it or the reason why there is none. */
export function LessonFlashcards({ lessonId }: { lessonId: string }) {
  const { flashcards } = useAppData();
  const { goBack } = useAppNavigation();
  const theme = useLessonTheme(lessonId);
  const lessonTitle = useLessonTitle(lessonId);
  const isContentComplete = useRecordField(lessonId, 'isContentComplete');
  const deckState = useValue(() => flashcards.deckStates$.get()[lessonId]);

  useEffect(() => {
    void flashcards.loadDeck(lessonId);
  }, [flashcards, lessonId]);

  if (deckState?.status === 'loaded' && deckState.deck?.cards.length) {
    return <LessonDeck key={deckState.deck.id} lessonId={lessonId} cards={deckState.deck.cards} />;
  }

  function renderContent() {
    if (!deckState) return <DeckLoading />;
    // Only a corrupt deck may be replaced: one that is newer or failed to be read can still be intact.
    if (deckState.status === 'failed' && deckState.errorCode !== 'data_corrupt') {
      return (
        <DeckLoadError errorCode={deckState.errorCode} onRetry={() => void flashcards.loadDeck(lessonId)} />
      );
    }
    if (!isContentComplete) return <DeckAwaitingContent lessonId={lessonId} />;
    return <EmptyDeck lessonId={lessonId} theme={theme} isCorrupt={deckState.status === 'failed'} />;
  }

  return (
    <Screen testID="flashcards-screen" theme={theme}>
      <TopBar backVariant="close" onBack={goBack} title="Flashcards" subtitle={lessonTitle} />
      {renderContent()}
    </Screen>
  );
}
