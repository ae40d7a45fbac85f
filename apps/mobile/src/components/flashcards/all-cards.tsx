import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { getCards } from '@/data/lessons/deck-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLessonTheme, useLessonTitle } from '@/hooks/use-lesson';

import { CardList } from './card-list';
import { DeckLoadError, DeckLoading } from './deck-placeholders';
import { useDeckState } from './use-deck-state';

const GRADIENT_HEIGHT = 150;

export function AllCards({ lessonId }: { lessonId: string }) {
  const { flashcards } = useAppData();
  const { goBack } = useAppNavigation();
  const theme = useLessonTheme(lessonId);
  const lessonTitle = useLessonTitle(lessonId);
  const deckState = useDeckState(lessonId);

  return (
    <Screen testID="all-cards-screen" theme={theme} gradientHeight={GRADIENT_HEIGHT}>
      <TopBar onBack={goBack} title="All cards" subtitle={lessonTitle} />
      {!deckState && <DeckLoading />}
      {deckState?.status === 'failed' && (
        <DeckLoadError errorCode={deckState.errorCode} onRetry={() => void flashcards.loadDeck(lessonId)} />
      )}
      {deckState?.status === 'loaded' && <CardList lessonId={lessonId} cards={getCards(deckState)} />}
    </Screen>
  );
}
