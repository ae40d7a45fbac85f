import type { DataContext } from '@/data/data-context';
import { runWrite } from '@/data/storage/storage';
import type { Sharing } from '@/services/sharing';

import { serializeCards } from './deck-export';
import { createDeckGenerator } from './deck-generator';
import { createDeckLoader } from './deck-loader';
import { createDeckRepository, getCards } from './deck-repository';
import type { CardResult, CardText, Flashcard } from './flashcard-schemas';
import { scheduleCard } from './scheduler';

/** The flashcards of all lessons. Each change is one atomic write. */
export function createFlashcardStore(context: DataContext, sharing: Sharing) {
  const decks = createDeckRepository(context);

  function updateCard({ id, lessonId }: Flashcard, transform: (card: Flashcard) => Flashcard): Promise<void> {
    return decks.editCards(lessonId, (cards) =>
      cards.map((card) => (card.id === id ? transform(card) : card)),
    );
  }

  async function exportDeck(lessonId: string): Promise<void> {
    const fileName = context.repository.getRecord(lessonId).title;
    const text = serializeCards(getCards(decks.deckStates$.peek()[lessonId]));
    await runWrite(`export the cards of lessonId=${lessonId}`, () =>
      sharing.shareTextFile({ fileName, text }),
    );
  }

  return {
    ...createDeckLoader(context, decks),
    ...createDeckGenerator(context, decks),
    deckStates$: decks.deckStates$,
    loadDeck: decks.loadDeck,
    exportDeck,

    gradeCard: (card: Flashcard, result: CardResult) =>
      updateCard(card, (savedCard) => scheduleCard(savedCard, result, new Date())),

    editCard: (card: Flashcard, text: CardText) =>
      updateCard(card, (savedCard) => ({ ...savedCard, ...text })),

    deleteCard: ({ id, lessonId }: Flashcard) =>
      decks.editCards(lessonId, (cards) => cards.filter((card) => card.id !== id)),
  };
}
