import { createCard } from '@tests/support/test-decks';

import { createShuffledPass, estimateStudyMinutes, listPassEntries, shuffleCards } from './study-session';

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

it('lists the cards of a pass in its order, with its results', () => {
  const entries = listPassEntries(
    { orderedCardIds: ['c', 'a'], excludedCardIds: ['b'], results: { c: 'again' } },
    CARDS,
  );

  expect(entries).toEqual([
    { card: CARDS[2], result: 'again' },
    { card: CARDS[0], result: null },
  ]);
});

it('appends a card that was added during a pass', () => {
  const pass = createShuffledPass([CARDS[1]!], CARDS);

  const entries = listPassEntries(pass, [...CARDS, createCard('d')]);

  expect(entries.map(({ card }) => card.id)).toEqual(['b', 'd']);
});
