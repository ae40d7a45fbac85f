import { act, screen } from '@testing-library/react-native';

import { DURATIONS_MS } from '@/constants/motion';

import { pressButton } from './press-button';
import { renderApp } from './render-app';
import type { TestApp } from './test-app';
import { launchWithDeck } from './test-decks';

export function renderFlashcards(app: TestApp, lessonId: string) {
  return renderApp(app, `/lesson/${lessonId}/flashcards`);
}

/** Generates a lesson with 10 cards and opens its first card. */
export async function openDeck() {
  const deck = await launchWithDeck();
  const view = await renderFlashcards(deck.app, deck.lessonId);
  await screen.findByText('Card 1 of 10');
  return { ...deck, view };
}

export function waitForCardExit(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(DURATIONS_MS.cardExit));
}

export async function markCards(labels: ('Known' | 'Again')[]): Promise<void> {
  for (const label of labels) {
    await pressButton('Show answer');
    await pressButton(label);
    await waitForCardExit();
  }
}

export async function selectMenuAction(name: string | RegExp): Promise<void> {
  await pressButton('Flashcard options');
  await pressButton(name);
}
