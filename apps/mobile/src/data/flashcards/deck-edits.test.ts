import { createCard } from '@tests/support/test-decks';

import { removeCard, setSavedPass } from './deck-edits';
import { FULL_PASS, recordResult } from './study-session';

const STARTED_PASS = recordResult(FULL_PASS, 'a', 'known');
const DECK = { id: 'deck', cards: ['a', 'b'].map(createCard), savedPass: STARTED_PASS };

it('saves an unfinished pass', () => {
  expect(setSavedPass({ ...DECK, savedPass: null }, STARTED_PASS).savedPass).toEqual(STARTED_PASS);
});

it.each([
  ['finished', recordResult(STARTED_PASS, 'b', 'again')],
  ['not started', FULL_PASS],
])('clears savedPass for a pass that is %s', (_description, pass) => {
  expect(setSavedPass(DECK, pass).savedPass).toBeNull();
});

it('clears savedPass when its last remaining card is removed', () => {
  expect(removeCard(DECK, 'b').savedPass).toBeNull();
});
