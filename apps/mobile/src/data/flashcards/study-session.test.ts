import { createCard } from '@tests/support/test-decks';

import { estimateStudyMinutes, shuffleCards } from './study-session';

const CARDS = ['a', 'b', 'c'].map(createCard);

afterEach(() => jest.restoreAllMocks());

it.each([
  [0, 'cba'],
  [0.5, 'acb'],
  [0.999, 'abc'],
])('shuffles to a permutation when Math.random returns %d', (randomValue, expectedIds) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);

  const cards = shuffleCards(CARDS);

  expect(cards.map((card) => card.id).join('')).toBe(expectedIds);
});

it.each([
  [1, 1],
  [10, 3],
  [20, 7],
])('estimates %d cards at %d minutes', (cardCount, expectedMinutes) => {
  expect(estimateStudyMinutes(cardCount)).toBe(expectedMinutes);
});
