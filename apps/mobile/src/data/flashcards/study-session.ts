import {
  type DeckStates,
  getCards,
  type CardResult,
  type Flashcard,
  type StudyPass,
} from '@/data/lessons/deck-schemas';

const CARDS_PER_MINUTE = 3;

/** One card of a pass through a list of cards. */
interface SessionEntry {
  card: Flashcard;
  result: CardResult | null;
}

/** Every card in its given order, without results. */
export const FULL_PASS: StudyPass = { orderedCardIds: [], excludedCardIds: [], results: {} };

export function createShuffledPass(selectedCards: Flashcard[], allCards: Flashcard[]): StudyPass {
  const orderedCardIds = shuffleCards(selectedCards).map(({ id }) => id);
  const selectedIds = new Set(orderedCardIds);
  const excludedCardIds = allCards.map(({ id }) => id).filter((id) => !selectedIds.has(id));
  return { orderedCardIds, excludedCardIds, results: {} };
}

export function recordResult(pass: StudyPass, cardId: string, result: CardResult): StudyPass {
  return { ...pass, results: { ...pass.results, [cardId]: result } };
}

export function listPassEntries(pass: StudyPass, cards: Flashcard[]): SessionEntry[] {
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  for (const cardId of pass.excludedCardIds) cardsById.delete(cardId);
  return [...new Set([...pass.orderedCardIds, ...cardsById.keys()])].flatMap((cardId) => {
    const card = cardsById.get(cardId);
    return card ? { card, result: pass.results[cardId] ?? null } : [];
  });
}

/** True if `pass` differs from a new session and has a card left. */
export function isPassResumable(pass: StudyPass, cards: Flashcard[]): boolean {
  const results = listPassEntries(pass, cards).map(({ result }) => result);
  const isStarted = pass.orderedCardIds.length > 0 || results.some((result) => result !== null);
  return isStarted && results.includes(null);
}

/** Applies the edits and deletions that were saved since `cards` were read. */
export function refreshCards(cards: Flashcard[], deckStates: DeckStates): Flashcard[] {
  return cards.flatMap(
    ({ id, lessonId }) => getCards(deckStates[lessonId]).find((card) => card.id === id) ?? [],
  );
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
