import { getCards, type Flashcard } from '@/data/lessons/deck-schemas';

import { generateLesson, launchApp, relaunchApp, type TestApp } from './test-app';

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

export function createCard(id = 'card'): Flashcard {
  return {
    id,
    lessonId: 'lesson',
    sectionId: 'section',
    order: 0,
    isCustom: false,
    question: 'Question',
    answer: 'Answer',
    explanation: 'Explanation',
    hint: 'Hint',
    lastResult: null,
    schedule: null,
  };
}

/** Returns the cards that a relaunch would read. */
export async function readStoredCards(app: TestApp, lessonId: string): Promise<Flashcard[]> {
  const relaunchedApp = await relaunchApp(app);
  await relaunchedApp.data.flashcards.loadDeck(lessonId);
  return listCards(relaunchedApp, lessonId);
}
