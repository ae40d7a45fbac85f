import { screen } from '@testing-library/react-native';

import { markCards, openDeck, renderFlashcards, selectMenuAction } from '@tests/support/flashcards-screen';
import { pressButton } from '@tests/support/press-button';
import { relaunchApp } from '@tests/support/test-app';
import { listCards } from '@tests/support/test-decks';

const NOTICE = 'Right where you left off';

async function reopenAfterRestart({ app, lessonId }: Awaited<ReturnType<typeof openDeck>>) {
  await screen.unmount();
  const relaunchedApp = await relaunchApp(app);
  await renderFlashcards(relaunchedApp, lessonId);
  await screen.findByTestId('card-question');
  return relaunchedApp;
}

it('reopens a shuffled deck on its next card', async () => {
  const deck = await openDeck();
  await selectMenuAction('Shuffle and start over');
  await markCards(['Known', 'Again']);
  const expectedQuestion = screen.getByTestId('card-question').props.children;

  await reopenAfterRestart(deck);

  expect(screen.getByText('Card 3 of 10')).toBeOnTheScreen();
  expect(screen.getByTestId('card-question')).toHaveTextContent(expectedQuestion);
});

it('shows the notice until the first result', async () => {
  const deck = await openDeck();
  await markCards(['Known']);
  await reopenAfterRestart(deck);
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();

  await markCards(['Known']);

  expect(screen.queryByText(NOTICE)).toBeNull();
});

it('returns to the first card on Start over', async () => {
  const deck = await openDeck();
  await markCards(['Known']);
  await reopenAfterRestart(deck);

  await pressButton('Start over');

  expect(screen.getByText('Card 1 of 10')).toBeOnTheScreen();
});

it('keeps the schedules on Start over', async () => {
  const deck = await openDeck();
  await markCards(['Known']);
  const app = await reopenAfterRestart(deck);

  await pressButton('Start over');

  expect(listCards(app, deck.lessonId)).toEqual(listCards(deck.app, deck.lessonId));
});
