import type { DataContext } from '@/data/context/data-context';
import { AppError } from '@/data/errors/app-error';
import {
  getCards,
  type CardResult,
  type CardText,
  type Deck,
  type Flashcard,
  type StudyPass,
} from '@/data/lessons/deck-schemas';
import { runWrite } from '@/data/storage/storage';
import type { Sharing } from '@/services/sharing';

import { appendCards, removeCard, setCardText, setSavedPass, updateCard } from './deck-edits';
import { type ExportTarget, serializeCards } from './deck-export';
import { createDeckGenerator } from './deck-generator';
import { createDeckLoader } from './deck-loader';
import { scheduleCard } from './scheduler';

/** The flashcards of all lessons. Each change is one atomic write. */
export function createFlashcardStore(context: DataContext, sharing: Sharing) {
  const { repository, createUuid } = context;

  /** A lesson without a deck starts with an empty one. Does nothing if the lesson was deleted. */
  async function updateDeck(lessonId: string, transform: (deck: Deck) => Deck): Promise<void> {
    if (!repository.hasLesson(lessonId)) return;
    await repository.updateLesson(lessonId, async () => {
      const deckState = await repository.loadDeck(lessonId);
      if (deckState?.status === 'failed') {
        throw new AppError(deckState.errorCode, `failed to load the deck of lessonId=${lessonId}`);
      }
      return { deck: transform(deckState?.deck ?? { id: createUuid(), cards: [], savedPass: null }) };
    });
  }

  /** Appends a custom card, and resolves with its ID. */
  async function addCard(lessonId: string, text: CardText, sectionId: string | null = null): Promise<string> {
    const id = createUuid();
    const card = { ...text, id, lessonId, sectionId, isCustom: true, lastResult: null, schedule: null };
    await updateDeck(lessonId, (deck) => appendCards(deck, [card]));
    return id;
  }

  /** Saves `pass` in the same write. Without it, as in a review, the deck's saved pass is kept. */
  function gradeCard({ id, lessonId }: Flashcard, result: CardResult, pass?: StudyPass): Promise<void> {
    return updateDeck(lessonId, (deck) => {
      const gradedDeck = updateCard(deck, id, (card) => scheduleCard(card, result, new Date()));
      return pass ? setSavedPass(gradedDeck, pass) : gradedDeck;
    });
  }

  async function exportDeck(lessonId: string, target: ExportTarget): Promise<void> {
    const fileName = `${repository.getRecord(lessonId).title} (${target})`;
    const text = serializeCards(getCards(repository.deckStates$.peek()[lessonId]), target);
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
    addCard,
    gradeCard,

    savePass: (lessonId: string, pass: StudyPass) => updateDeck(lessonId, (deck) => setSavedPass(deck, pass)),

    editCard: (card: Flashcard, text: CardText) =>
      updateDeck(card.lessonId, (deck) => setCardText(deck, card, text)),

    deleteCard: ({ id, lessonId }: Flashcard) => updateDeck(lessonId, (deck) => removeCard(deck, id)),
  };
}
