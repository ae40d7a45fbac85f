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
  sectionId: z.string(),
  order: z.int(),
  question: z.string(),
  answer: z.string(),
  explanation: z.string(),
  hint: z.string(),
  lastResult: cardResultSchema.nullable(),
  /** `null` until the first result. A card without a schedule is never due. */
  schedule: scheduleSchema.nullable(),
});

export const deckSchema = z.object({
  /** Changes when the cards are regenerated. */
  id: z.string(),
  cards: z.array(flashcardSchema),
});

export type CardResult = z.infer<typeof cardResultSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
export type Flashcard = z.infer<typeof flashcardSchema>;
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
