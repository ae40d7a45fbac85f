import type { CardText, Deck, Flashcard, StudyPass } from '@/data/lessons/deck-schemas';

import { isPassResumable } from './study-session';

export function appendCards(deck: Deck, cards: Omit<Flashcard, 'order'>[]): Deck {
  return { ...deck, cards: [...deck.cards, ...cards].map((card, order) => ({ ...card, order })) };
}

export function updateCard(deck: Deck, cardId: string, transform: (card: Flashcard) => Flashcard): Deck {
  return { ...deck, cards: deck.cards.map((card) => (card.id === cardId ? transform(card) : card)) };
}

/** If a regeneration removed `card` while it was being edited, it is restored as a custom card. */
export function setCardText(deck: Deck, card: Flashcard, text: CardText): Deck {
  return deck.cards.some(({ id }) => id === card.id)
    ? updateCard(deck, card.id, (savedCard) => ({ ...savedCard, ...text }))
    : appendCards(deck, [{ ...card, ...text, isCustom: true }]);
}

export function setSavedPass(deck: Deck, pass: StudyPass | null): Deck {
  return { ...deck, savedPass: pass && isPassResumable(pass, deck.cards) ? pass : null };
}

export function removeCard(deck: Deck, cardId: string): Deck {
  return setSavedPass({ ...deck, cards: deck.cards.filter((card) => card.id !== cardId) }, deck.savedPass);
}
