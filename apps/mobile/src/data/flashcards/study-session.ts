import { type DeckStates, getCards, type CardResult, type Flashcard } from '@/data/lessons/deck-schemas';

const CARDS_PER_MINUTE = 3;

/** One card of a pass through a list of cards. */
export interface SessionEntry {
  card: Flashcard;
  result: CardResult | null;
}

export function createEntries(cards: Flashcard[]): SessionEntry[] {
  return cards.map((card) => ({ card, result: null }));
}

export function recordResult(entries: SessionEntry[], cardId: string, result: CardResult): SessionEntry[] {
  return entries.map((entry) => (entry.card.id === cardId ? { ...entry, result } : entry));
}

/** Applies the edits and deletions that were saved since `entries` were created. */
export function refreshEntries(entries: SessionEntry[], deckStates: DeckStates): SessionEntry[] {
  return entries.flatMap(({ card: { id, lessonId }, result }) => {
    const card = getCards(deckStates[lessonId]).find((savedCard) => savedCard.id === id);
    return card ? { card, result } : [];
  });
}

export function filterCardsByResult(entries: SessionEntry[], result: CardResult): Flashcard[] {
  return entries.filter((entry) => entry.result === result).map((entry) => entry.card);
}

export function shuffleCards(cards: Flashcard[]): Flashcard[] {
  const shuffledCards: Flashcard[] = [];
  for (const card of cards) {
    const insertionIndex = Math.floor(Math.random() * (shuffledCards.length + 1));
    shuffledCards.splice(insertionIndex, 0, card);
  }
  return shuffledCards;
}

export function estimateStudyMinutes(cardCount: number): number {
  return Math.max(1, Math.round(cardCount / CARDS_PER_MINUTE));
}
