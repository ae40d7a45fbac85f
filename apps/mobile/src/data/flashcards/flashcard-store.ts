import type { DataContext } from '@/data/context/data-context';
import { getCards, type CardResult, type CardText, type Flashcard } from '@/data/lessons/deck-schemas';
import { runWrite } from '@/data/storage/storage';
import type { Sharing } from '@/services/sharing';

import { serializeCards } from './deck-export';
import { createDeckGenerator } from './deck-generator';
import { createDeckLoader } from './deck-loader';
import { scheduleCard } from './scheduler';

/** The flashcards of all lessons. Each change is one atomic write. */
export function createFlashcardStore(context: DataContext, sharing: Sharing) {
  const { repository } = context;

  /** Does nothing if the lesson was deleted. */
  async function updateCards(
    lessonId: string,
    transform: (cards: Flashcard[]) => Flashcard[],
  ): Promise<void> {
    if (!repository.hasLesson(lessonId)) return;
    await repository.updateLesson(lessonId, async () => {
      const deckState = await repository.loadDeck(lessonId);
      if (deckState?.status !== 'loaded' || !deckState.deck) return null;
      return { deck: { ...deckState.deck, cards: transform(deckState.deck.cards) } };
    });
  }

  function updateCard({ id, lessonId }: Flashcard, transform: (card: Flashcard) => Flashcard): Promise<void> {
    return updateCards(lessonId, (cards) => cards.map((card) => (card.id === id ? transform(card) : card)));
  }

  async function exportDeck(lessonId: string): Promise<void> {
    const fileName = repository.getRecord(lessonId).title;
    const text = serializeCards(getCards(repository.deckStates$.peek()[lessonId]));
    await runWrite(`export the cards of lessonId=${lessonId}`, () =>
      sharing.shareTextFile({ fileName, text }),
    );
  }

  return {
    ...createDeckLoader(repository),
    ...createDeckGenerator(context),
    deckStates$: repository.deckStates$,
    loadDeck: repository.loadDeck,
    exportDeck,

    gradeCard: (card: Flashcard, result: CardResult) =>
      updateCard(card, (savedCard) => scheduleCard(savedCard, result, new Date())),

    editCard: (card: Flashcard, text: CardText) =>
      updateCard(card, (savedCard) => ({ ...savedCard, ...text })),

    deleteCard: ({ id, lessonId }: Flashcard) =>
      updateCards(lessonId, (cards) => cards.filter((card) => card.id !== id)),
  };
}
