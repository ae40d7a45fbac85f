import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { getTheme } from '@/constants/themes';
import { getLessonKey } from '@/data/lessons/lesson-paths';
import { markCards, selectMenuAction } from '@tests/support/flashcards-screen';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { launchApp, relaunchApp, type TestApp } from '@tests/support/test-app';
import { generateDeck, listCards } from '@tests/support/test-decks';

const START_TIME = new Date(2030, 2, 4, 12);
const MINUTE_MS = 60_000;

/** A pirates card is due in 2 days and a space card in 10 minutes. No deck is in memory. */
async function launchWithScheduledCards() {
  jest.useFakeTimers({ now: START_TIME });
  const app = await launchApp();
  const piratesDeck = await generateDeck(app, 'pirates');
  const spaceDeck = await generateDeck(app, 'space');
  await app.data.flashcards.gradeCard(piratesDeck.cards[0]!, 'known');
  await app.data.flashcards.gradeCard(spaceDeck.cards[1]!, 'again');
  return { app: await relaunchApp(app), spaceDeck };
}

async function resumeAfterDays(app: TestApp, dayCount: number) {
  await act(() => app.services.systemMonitor.setForeground(false));
  jest.setSystemTime(addDays(START_TIME, dayCount));
  await act(() => app.services.systemMonitor.setForeground(true));
}

async function openReview(app: TestApp) {
  await renderApp(app);
  await resumeAfterDays(app, 2);
  await pressButton(/cards? due/);
}

describe('the due-cards banner', () => {
  it('is hidden while no card is due', async () => {
    const { app } = await launchWithScheduledCards();

    await renderApp(app);
    await act(app.data.flashcards.loadDeckSummaries);

    expect(screen.queryByText(/cards? due/)).toBeNull();
  });

  it('appears as time passes', async () => {
    const { app } = await launchWithScheduledCards();
    await renderApp(app);

    await act(() => jest.advanceTimersByTimeAsync(11 * MINUTE_MS));

    expect(screen.getByText('1 card due')).toBeOnTheScreen();
  });

  it('counts again on return to the foreground', async () => {
    const { app } = await launchWithScheduledCards();
    await renderApp(app);

    await resumeAfterDays(app, 2);

    expect(screen.getByText('From 2 lessons · 1 min')).toBeOnTheScreen();
  });

  it('stops counting a deleted lesson', async () => {
    const { app, spaceDeck } = await launchWithScheduledCards();
    await renderApp(app);
    await resumeAfterDays(app, 2);

    await act(() => app.data.lessons.deleteLesson(spaceDeck.lessonId));

    expect(screen.getByText('1 card due')).toBeOnTheScreen();
  });

  it('counts the cards without reading a deck', async () => {
    const { app } = await launchWithScheduledCards();
    app.disk.faults.read = () => true;
    await renderApp(app);

    await resumeAfterDays(app, 2);

    expect(await screen.findByText('2 cards due')).toBeOnTheScreen();
  });
});

describe('the review', () => {
  it('starts with the longest overdue card', async () => {
    const { app, spaceDeck } = await launchWithScheduledCards();

    await openReview(app);

    expect(screen.getByText(spaceDeck.cards[1]!.question)).toBeOnTheScreen();
  });

  it('needs only the decks of its first two cards to show the total', async () => {
    const { app: previousApp } = await launchWithScheduledCards();
    await previousApp.data.flashcards.gradeCard((await generateDeck(previousApp)).firstCard, 'again');
    const app = await relaunchApp(previousApp);

    await openReview(app);

    await screen.findByText('Card 1 of 3');
    expect(Object.keys(app.data.flashcards.deckStates$.peek())).toHaveLength(2);
  });

  it('saves an open edit onto its own card after the current card changes', async () => {
    const { app, spaceDeck } = await launchWithScheduledCards();
    await openReview(app);
    await selectMenuAction('Edit this card');
    await fireEvent.changeText(await screen.findByLabelText('Answer'), 'Edited');

    await act(() => app.data.flashcards.generateDeck(spaceDeck.lessonId, 10));
    await pressButton('Save');

    expect(listCards(app, spaceDeck.lessonId).at(-1)).toMatchObject({
      id: spaceDeck.cards[1]!.id,
      answer: 'Edited',
    });
  });

  it('shows each card in the theme of its lesson', async () => {
    await openReview((await launchWithScheduledCards()).app);

    for (const themeId of ['space', 'pirates']) {
      expect(screen.getByText('Question')).toHaveStyle({ color: getTheme(themeId).primaryColor });
      await markCards(['Known']);
    }
  });

  it('ends with the time of the next due cards', async () => {
    await openReview((await launchWithScheduledCards()).app);

    await markCards(['Known', 'Again']);

    expect(screen.getByText('Your next cards are due in 10 minutes.')).toBeOnTheScreen();
  });

  it('says that it is incomplete when one deck could not be read', async () => {
    const { app, spaceDeck } = await launchWithScheduledCards();
    app.disk.faults.read = (key) => key === getLessonKey(spaceDeck.lessonId, 'cards');

    await openReview(app);

    expect(await screen.findByText('Some cards couldn’t be loaded')).toBeOnTheScreen();
  });

  it('shows an empty state when no card is due', async () => {
    await renderApp(await launchApp(), '/review');

    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });

  it('shows a failed read instead of the empty state', async () => {
    const { app } = await launchWithScheduledCards();
    app.disk.faults.read = () => true;
    jest.setSystemTime(addDays(START_TIME, 2));

    await renderApp(app, '/review');

    expect(await screen.findByText('Your phone’s storage couldn’t be read')).toBeOnTheScreen();
  });
});
