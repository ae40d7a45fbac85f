import { act, fireEvent, screen } from '@testing-library/react-native';

import type { AppErrorCode } from '@/data/errors/app-error';
import { getLessonKey } from '@/data/lessons/lesson-paths';
import { createApiError, deferResponses } from '@tests/support/fake-api-client';
import { createFakeDisk } from '@tests/support/fake-disk';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { generateLesson, launchApp, launchWithInterruptedLesson } from '@tests/support/test-app';
import { launchWithDeck } from '@tests/support/test-decks';

const TITLE = 'The Treasure of Photosynthesis';
const PROMPT = 'Explain photosynthesis';
const MINUTE_MS = 60_000;

async function launchWithFailedRead() {
  const previousApp = await launchApp();
  await generateLesson(previousApp);
  const disk = createFakeDisk(previousApp.disk.takeSnapshot());
  disk.faults.read = () => true;
  return launchApp({ disk });
}

async function launchWithFailedLesson(errorCode: AppErrorCode) {
  const app = await launchApp();
  app.api.generateLesson.mockRejectedValueOnce(createApiError(errorCode));
  await generateLesson(app);
  return app;
}

function launchWithStoredRecord(storedText: string) {
  const disk = createFakeDisk();
  disk.values.set(getLessonKey('unreadable', 'record'), storedText);
  return launchApp({ disk });
}

describe('Library without rows', () => {
  it('opens Create from the empty state', async () => {
    const router = await renderApp(await launchApp());

    await pressButton('Create a lesson');

    expect(router.getPathname()).toBe('/create');
  });

  it('makes a course before any lesson', async () => {
    await renderApp(await launchApp());

    await pressButton('New course');
    await fireEvent.changeText(await screen.findByLabelText('Name'), 'Biology 101');
    await pressButton('Create course');

    expect(await screen.findByText('What are you studying?')).toBeOnTheScreen();
  });

  it('shows skeleton rows while loading', async () => {
    const app = await launchApp();
    app.data.lessons.loadStatus$.set('loading');

    await renderApp(app);

    expect(screen.getByRole('progressbar', { name: 'Loading your lessons' })).toBeOnTheScreen();
    expect(screen.queryByText('No lessons yet')).toBeNull();
  });

  it('shows a failed read as an error, not as empty', async () => {
    await renderApp(await launchWithFailedRead());

    expect(screen.getByText('Your phone’s storage couldn’t be read')).toBeOnTheScreen();
    expect(screen.queryByText('No lessons yet')).toBeNull();
  });

  it('lists the lessons when Try again succeeds', async () => {
    const app = await launchWithFailedRead();
    await renderApp(app);
    app.disk.faults.read = undefined;

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: new RegExp(`^${TITLE}`) })).toBeOnTheScreen();
  });
});

describe('Library row', () => {
  it('opens the viewer once the content exists', async () => {
    const app = await launchApp();
    deferResponses(app.api.generateImage);
    const lessonId = await generateLesson(app);
    const router = await renderApp(app);

    await fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^${TITLE}`) }));

    expect(router.getPathname()).toBe(`/lesson/${lessonId}`);
  });

  it.each([
    [5, 'Reading · Panel 6 of 12'],
    [null, 'Finished · 12 panels'],
  ])('describes lastPanelIndex=%s as "%s"', async (lastPanelIndex, expectedStatus) => {
    const app = await launchApp();
    await app.data.lessons.saveReadingPosition(await generateLesson(app), lastPanelIndex);

    await renderApp(app);

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });

  it('counts the known cards', async () => {
    const { app, firstCard } = await launchWithDeck();
    await app.data.flashcards.gradeCard(firstCard, 'known');

    await renderApp(app);

    expect(await screen.findByLabelText(/1 of 10 cards known/)).toBeOnTheScreen();
  });

  it('opens Generating until the content exists', async () => {
    const app = await launchApp();
    deferResponses(app.api.generateLesson);
    const lessonId = await generateLesson(app);
    const router = await renderApp(app);

    await fireEvent.press(await screen.findByText(PROMPT));

    expect(router.getPathname()).toBe(`/lesson/${lessonId}/generating`);
  });

  it('shows the step that the server reports', async () => {
    const app = await launchApp();
    deferResponses(app.api.generateLesson);
    await generateLesson(app);
    await renderApp(app);

    await act(() => app.api.generateLesson.mock.lastCall?.[2].onStep('writing'));

    expect(await screen.findByText('Writing story')).toBeOnTheScreen();
  });

  it('shows a generating lesson as paused while offline', async () => {
    const app = await launchApp();
    deferResponses(app.api.generateImage);
    await generateLesson(app);
    await renderApp(app);

    await act(() => app.services.systemMonitor.setOnline(false));

    expect(await screen.findByText('Paused · You’re offline')).toBeOnTheScreen();
  });

  it('completes an interrupted lesson on Resume', async () => {
    const { app } = await launchWithInterruptedLesson(4);
    await renderApp(app);

    await pressButton(`Resume ${TITLE}`);

    expect(await screen.findByText('Ready · 12 panels')).toBeOnTheScreen();
  });

  it('completes a failed lesson on Retry', async () => {
    await renderApp(await launchWithFailedLesson('rate_limited'));

    await pressButton(`Retry ${PROMPT}`);

    expect(await screen.findByText('Ready · 12 panels')).toBeOnTheScreen();
  });

  it('returns the request to Create when Retry cannot help', async () => {
    await renderApp(await launchWithFailedLesson('safety'));

    await pressButton(`Edit request for ${PROMPT}`);

    expect(await screen.findByDisplayValue(PROMPT)).toBeOnTheScreen();
  });

  it('keeps the changes to its request when Edit is pressed again', async () => {
    await renderApp(await launchWithFailedLesson('safety'));
    await pressButton(`Edit request for ${PROMPT}`);
    await fireEvent.changeText(await screen.findByDisplayValue(PROMPT), 'Explain leaves');
    await fireEvent.press(screen.getByRole('tab', { name: 'Library' }));

    await pressButton(`Edit request for ${PROMPT}`);

    expect(await screen.findByDisplayValue('Explain leaves')).toBeOnTheScreen();
    expect(screen.queryByText('Replace what’s in Create?')).toBeNull();
  });

  it('updates its date as time passes', async () => {
    const app = await launchApp();
    await generateLesson(app);
    await renderApp(app);

    await act(() => jest.advanceTimersByTime(5.5 * MINUTE_MS));

    expect(screen.getByText('Pirates · 5 min ago')).toBeOnTheScreen();
  });

  it('updates its date on return to the foreground', async () => {
    const app = await launchApp();
    await generateLesson(app);
    await renderApp(app);
    await act(() => app.services.systemMonitor.setForeground(false));

    jest.setSystemTime(Date.now() + 150 * MINUTE_MS);
    await act(() => app.services.systemMonitor.setForeground(true));

    expect(screen.getByText('Pirates · 2 hours ago')).toBeOnTheScreen();
  });
});

describe('unreadable lesson row', () => {
  it('says that a newer record needs an update', async () => {
    await renderApp(await launchWithStoredRecord('{"schemaVersion":99,"value":{}}'));

    expect(await screen.findByText('Update the app to open it.')).toBeOnTheScreen();
  });

  it('deletes a corrupt record', async () => {
    const app = await launchWithStoredRecord('{"truncated');
    await renderApp(app);

    await fireEvent.press(await screen.findByText('Damaged'));
    await pressButton('Delete');
    await screen.findByText('Delete this lesson?');
    await pressButton('Delete');

    expect(await screen.findByText('No lessons yet')).toBeOnTheScreen();
    expect(app.disk.values.size).toBe(0);
  });
});

describe('Continue reading', () => {
  it('opens the started lesson', async () => {
    const app = await launchApp();
    const lessonId = await generateLesson(app);
    await app.data.lessons.saveReadingPosition(lessonId, 4);
    const router = await renderApp(app);

    await pressButton(`Continue reading ${TITLE}, Panel 5 of 12`);

    expect(router.getPathname()).toBe(`/lesson/${lessonId}`);
  });
});
