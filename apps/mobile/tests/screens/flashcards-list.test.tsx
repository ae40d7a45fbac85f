import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { launchWithDeck, listCards } from '@tests/support/test-decks';

/** The second of 10 cards is marked Again. */
async function openFilter(name: RegExp) {
  const deck = await launchWithDeck();
  const againCard = deck.cards[1]!;
  await deck.app.data.flashcards.gradeCard(againCard, 'again');
  await renderApp(deck.app, `/lesson/${deck.lessonId}/cards`);
  await fireEvent.press(await screen.findByRole('radio', { name }));
  return { ...deck, againCard };
}

it('lists only the cards of a filter, with their due time', async () => {
  const { againCard } = await openFilter(/Again/);

  expect(await screen.findByTestId('card-row')).toHaveTextContent(
    `${againCard.question}${againCard.answer}AgainDue in 10 minutes`,
  );
});

it('says so when a filter is empty', async () => {
  await openFilter(/Known/);

  expect(screen.getByText('No cards here')).toBeOnTheScreen();
});

it('deletes a card from its form', async () => {
  const { app, lessonId, againCard } = await openFilter(/Again/);
  await fireEvent.press(await screen.findByTestId('card-row'));

  await pressButton('Delete card');
  await pressButton('Delete');

  await screen.findByText('No cards here');
  expect(listCards(app, lessonId).map(({ id }) => id)).not.toContain(againCard.id);
});

it('keeps an open edit when the deck is regenerated', async () => {
  const { app, lessonId, againCard } = await openFilter(/Again/);
  await fireEvent.press(await screen.findByTestId('card-row'));
  await fireEvent.changeText(await screen.findByLabelText('Answer'), 'Edited');

  await act(() => app.data.flashcards.generateDeck(lessonId, 10));
  await pressButton('Save');

  await waitFor(() =>
    expect(listCards(app, lessonId).filter(({ answer }) => answer === 'Edited')).toMatchObject([
      { id: againCard.id },
    ]),
  );
});
