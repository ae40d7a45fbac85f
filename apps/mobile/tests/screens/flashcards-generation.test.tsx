import { act, fireEvent, screen } from '@testing-library/react-native';

import { getLessonKey } from '@/data/lessons/lesson-paths';
import { createApiError, deferResponses } from '@tests/support/fake-api-client';
import { markCards, openDeck, renderFlashcards, selectMenuAction } from '@tests/support/flashcards-screen';
import { pressButton } from '@tests/support/press-button';
import { generateLesson, launchApp, relaunchApp } from '@tests/support/test-app';
import { launchWithDeck } from '@tests/support/test-decks';

async function openLessonWithoutCards(storedDeckText?: string) {
  const app = await launchApp();
  const lessonId = await generateLesson(app);
  if (storedDeckText) app.disk.values.set(getLessonKey(lessonId, 'cards'), storedDeckText);
  await renderFlashcards(app, lessonId);
  return app;
}

describe('a lesson without cards', () => {
  it('generates the selected count', async () => {
    await openLessonWithoutCards();

    await fireEvent.press(await screen.findByRole('radio', { name: /20 cards/ }));
    await pressButton('Generate flashcards');

    expect(await screen.findByText('Card 1 of 20')).toBeOnTheScreen();
  });

  it('shows a busy button while generating', async () => {
    const app = await openLessonWithoutCards();
    deferResponses(app.api.generateFlashcards);

    await pressButton('Generate flashcards');

    expect(screen.getByRole('button', { name: 'Writing 10 cards…' })).toBeBusy();
  });

  it('offers Generate again after Cancel', async () => {
    const app = await openLessonWithoutCards();
    deferResponses(app.api.generateFlashcards);
    await pressButton('Generate flashcards');

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Generate flashcards' })).toBeEnabled();
  });

  it('shows why the generation failed', async () => {
    const app = await openLessonWithoutCards();
    app.api.generateFlashcards.mockRejectedValue(createApiError('rate_limited'));

    await pressButton('Generate flashcards');

    expect(await screen.findByText('Too many requests, try again in a minute')).toBeOnTheScreen();
  });

  it('disables generation under the offline banner', async () => {
    const app = await openLessonWithoutCards();

    await act(() => app.services.systemMonitor.setOnline(false));

    expect(screen.getByText("You're offline — generation needs a connection")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Generate flashcards' })).toBeDisabled();
  });
});

it.each([
  ['Generate flashcards', 'Card 1 of 11'],
  ['Practice your 1 card', 'Card 1 of 1'],
])('offers "%s" for a lesson with only a custom card', async (label, expectedTitle) => {
  const app = await launchApp();
  const lessonId = await generateLesson(app);
  await app.data.flashcards.addCard(lessonId, { question: 'Q', answer: 'A', explanation: '', hint: '' });
  await renderFlashcards(app, lessonId);

  await pressButton(label);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

describe('an unreadable deck', () => {
  it('can be replaced when it is corrupt', async () => {
    await openLessonWithoutCards('{');
    await screen.findByText('These cards are damaged');

    await pressButton('Generate flashcards');

    expect(await screen.findByText('Card 1 of 10')).toBeOnTheScreen();
  });

  it('cannot be replaced when its schemaVersion is newer', async () => {
    await openLessonWithoutCards('{"schemaVersion":99,"value":{}}');

    expect(await screen.findByText('Update the app to open it.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Generate flashcards' })).toBeNull();
  });

  it('opens on Try again after a failed read', async () => {
    const { app: previousApp, lessonId } = await launchWithDeck();
    const app = await relaunchApp(previousApp);
    app.disk.faults.read = (key) => key === getLessonKey(lessonId, 'cards');
    await renderFlashcards(app, lessonId);
    await screen.findByText('Your phone’s storage couldn’t be read');
    app.disk.faults.read = undefined;

    await pressButton('Try again');

    expect(await screen.findByText('Card 1 of 10')).toBeOnTheScreen();
  });
});

describe('regenerating', () => {
  it('names what is lost', async () => {
    await openDeck();

    await selectMenuAction('Regenerate flashcards');

    expect(
      await screen.findByText(/Your 10 cards .* edits, results and review dates will be lost/),
    ).toBeOnTheScreen();
  });

  it('starts a new deck of the selected count', async () => {
    await openDeck();
    await markCards(['Known']);
    await selectMenuAction('Regenerate flashcards');

    await fireEvent.press(await screen.findByRole('radio', { name: '30 cards' }));
    await pressButton('Replace');

    expect(await screen.findByText('Card 1 of 30')).toBeOnTheScreen();
  });

  it('keeps the deck and its position when it fails', async () => {
    const { app } = await openDeck();
    await markCards(['Known']);
    app.api.generateFlashcards.mockRejectedValue(createApiError('rate_limited'));

    await selectMenuAction('Regenerate flashcards');
    await pressButton('Replace');

    expect(await screen.findByText('Your current cards are still here.')).toBeOnTheScreen();
    expect(screen.getByText('Card 2 of 10')).toBeOnTheScreen();
  });

  it('asks for confirmation on Try again', async () => {
    const { app, lessonId } = await openDeck();
    app.api.generateFlashcards.mockRejectedValue(createApiError('rate_limited'));
    await act(() => app.data.flashcards.generateDeck(lessonId, 30));
    app.api.generateFlashcards.mockClear();

    await pressButton('Try again');

    expect(await screen.findByRole('radio', { name: '30 cards' })).toBeChecked();
    expect(app.api.generateFlashcards).not.toHaveBeenCalled();
  });

  it('aborts the request on Cancel', async () => {
    const { app } = await openDeck();
    deferResponses(app.api.generateFlashcards);
    await selectMenuAction('Regenerate flashcards');
    await pressButton('Replace');

    await pressButton('Cancel');

    expect(app.api.generateFlashcards.mock.lastCall?.[1].aborted).toBe(true);
  });

  it('is disabled offline', async () => {
    const { app } = await openDeck();
    await act(() => app.services.systemMonitor.setOnline(false));

    await pressButton('Flashcard options');

    expect(screen.getByRole('button', { name: /Regenerate flashcards/ })).toBeDisabled();
  });
});
