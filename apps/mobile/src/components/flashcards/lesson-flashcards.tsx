import List from 'lucide-react-native/icons/list';
import { useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { hasGeneratedCards } from '@/data/lessons/deck-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLessonTheme, useLessonTitle, useRecordField } from '@/hooks/use-lesson';

import { DeckAwaitingContent, DeckLoadError, DeckLoading } from './deck-placeholders';
import { EmptyDeck } from './empty-deck';
import { LessonDeck } from './lesson-deck';
import { useDeckState } from './use-deck-state';

/** Loads the lesson's deck, and shows it or the reason why there is none. */
export function LessonFlashcards({ lessonId }: { lessonId: string }) {
  const { flashcards } = useAppData();
  const { goBack, pushRoute } = useAppNavigation();
  const theme = useLessonTheme(lessonId);
  const lessonTitle = useLessonTitle(lessonId);
  const isContentComplete = useRecordField(lessonId, 'isContentComplete');
  const deckState = useDeckState(lessonId);
  const [isPracticingCustomCards, setIsPracticingCustomCards] = useState(false);
  const deck = deckState?.status === 'loaded' ? deckState.deck : null;

  if (deck?.cards.length && (isPracticingCustomCards || hasGeneratedCards(deck.cards))) {
    return <LessonDeck key={deck.id} lessonId={lessonId} deck={deck} />;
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
    return (
      <EmptyDeck
        lessonId={lessonId}
        theme={theme}
        isCorrupt={deckState.status === 'failed'}
        customCardCount={deck?.cards.length ?? 0}
        onPracticeCustomCards={() => setIsPracticingCustomCards(true)}
      />
    );
  }

  return (
    <Screen testID="flashcards-screen" theme={theme}>
      <TopBar
        backVariant="close"
        onBack={goBack}
        title="Flashcards"
        subtitle={lessonTitle}
        trailing={
          deckState?.status === 'loaded' && (
            <IconButton
              icon={List}
              label="See all cards"
              onPress={() => pushRoute(`/lesson/${lessonId}/cards`)}
            />
          )
        }
      />
      {renderContent()}
    </Screen>
  );
}
