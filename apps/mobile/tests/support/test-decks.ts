import { getCards } from '@/data/flashcards/deck-repository';
import type { Flashcard } from '@/data/flashcards/flashcard-schemas';

import { generateLesson, launchApp, type TestApp } from './test-app';

export function listCards(app: TestApp, lessonId: string): Flashcard[] {
  return getCards(app.data.flashcards.deckStates$.peek()[lessonId]);
}

/** Generates a lesson with 10 cards. */
export async function generateDeck(app: TestApp, themeId = 'pirates') {
  const lessonId = await generateLesson(app, { themeId });
  await app.data.flashcards.generateDeck(lessonId, 10);
  const cards = listCards(app, lessonId);
  return { lessonId, cards, firstCard: cards[0]! };
}

export async function launchWithDeck() {
  const app = await launchApp();
  return { app, ...(await generateDeck(app)) };
}
