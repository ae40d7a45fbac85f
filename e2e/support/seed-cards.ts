import { subHours } from 'date-fns/subHours';

import type { FlashcardsResponse } from '@/data/api/generated';
import { createDeck } from '@/data/flashcards/deck-generator';
import { scheduleCard } from '@/data/flashcards/scheduler';
import type { Deck, Flashcard } from '@/data/lessons/deck-schemas';
import { serializeLesson } from '@/data/lessons/lesson-storage';
import { deriveRecord } from '@/data/lessons/lesson-summary';
import { SAMPLE_CARDS } from '@tests/support/sample-response';

import type { Device } from './device';
import type { SeededLesson } from './seed-lessons';

interface DeckSeed {
  /** Defaults to the photosynthesis cards. */
  cards?: FlashcardsResponse['cards'];
  cardCount?: number;
  /** The first `dueCount` cards were marked Again an hour ago. */
  dueCount?: number;
}

export function createSeededDeck(lesson: SeededLesson, seed: DeckSeed): Deck {
  const { cards = SAMPLE_CARDS, cardCount = 10, dueCount = 0 } = seed;
  const deck = createDeck(`${lesson.id}-deck`, lesson.content.sections, { cards: cards.slice(0, cardCount) });
  const reviewTime = subHours(new Date(), 1);
  return {
    ...deck,
    cards: deck.cards.map((card) => (card.order < dueCount ? scheduleCard(card, 'again', reviewTime) : card)),
  };
}

/** Stores a deck for `lesson`. The app reads it at its next launch. */
export async function seedCards(
  device: Device,
  lesson: SeededLesson,
  seed: DeckSeed = {},
): Promise<Flashcard[]> {
  const deck = createSeededDeck(lesson, seed);
  await device.writeValues(serializeLesson({ record: deriveRecord({ record: lesson.record, deck }), deck }));
  return deck.cards;
}
