import { z } from 'zod';

import type { FlashcardsRequest } from '@/data/api/generated';
import type { AppErrorCode } from '@/data/errors/app-error';

export type CardCount = FlashcardsRequest['cardCount'];

export const CARD_COUNTS = [10, 20, 30] as const satisfies CardCount[];

const cardResultSchema = z.enum(['known', 'again']);

const scheduleSchema = z.object({
  /** `stability` and `difficulty` have a meaning only in the model that computed them. */
  model: z.literal('FSRS-6'),
  stability: z.number().positive(),
  difficulty: z.number().min(1).max(10),
  lastReviewedAt: z.iso.datetime(),
  dueAt: z.iso.datetime(),
});

const flashcardSchema = z.object({
  id: z.string(),
  lessonId: z.string(),
  /** `null` for a custom card that belongs to no section. */
  sectionId: z.string().nullable(),
  order: z.int(),
  /** Added by the learner, so a regeneration keeps it. */
  isCustom: z.boolean(),
  question: z.string(),
  answer: z.string(),
  // These two can be empty.
  explanation: z.string(),
  hint: z.string(),
  lastResult: cardResultSchema.nullable(),
  /** `null` until the first result. A card without a schedule is never due. */
  schedule: scheduleSchema.nullable(),
});

const studyPassSchema = z.object({
  /** Cards that are not listed follow these, in deck order. */
  orderedCardIds: z.array(z.string()),
  excludedCardIds: z.array(z.string()),
  /** By card ID. */
  results: z.record(z.string(), cardResultSchema),
});

export const deckSchema = z.object({
  /** Changes when the cards are regenerated. */
  id: z.string(),
  cards: z.array(flashcardSchema),
  /** The unfinished pass on which the deck reopens. */
  savedPass: studyPassSchema.nullable(),
});

export type CardResult = z.infer<typeof cardResultSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
export type Flashcard = z.infer<typeof flashcardSchema>;
export type StudyPass = z.infer<typeof studyPassSchema>;
export type Deck = z.infer<typeof deckSchema>;
export type CardText = Pick<Flashcard, 'question' | 'answer' | 'explanation' | 'hint'>;

/** `deck` is `null` only when a successful read found no value. */
export type DeckState =
  { status: 'loaded'; deck: Deck | null } | { status: 'failed'; errorCode: AppErrorCode };

/** By lesson ID. A lesson has no entry until its deck is read. */
export type DeckStates = Record<string, DeckState>;

export function getCards(deckState: DeckState | undefined): Flashcard[] {
  return deckState?.status === 'loaded' && deckState.deck ? deckState.deck.cards : [];
}

export function hasGeneratedCards(cards: Flashcard[]): boolean {
  return cards.some((card) => !card.isCustom);
}
