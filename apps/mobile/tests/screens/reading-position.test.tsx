import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '@tests/support/render-app';
import { launchWithChangedLesson, truncateContent } from '@tests/support/stored-lesson';
import { generateLesson, getRecord, launchApp } from '@tests/support/test-app';
import {
  flushUpdates,
  openLesson,
  openUnfinishedLesson,
  pressControl,
  renderViewer,
  scrollToEnd,
  scrollToPanel,
} from '@tests/support/viewer-screen';

async function reopenLesson(lastPanelIndex: number, query = '') {
  const app = await launchApp();
  const lessonId = await generateLesson(app);
  await app.data.lessons.saveReadingPosition(lessonId, lastPanelIndex);
  await renderViewer(app, lessonId, query);
  return { app, lessonId };
}

function getPosition() {
  return screen.getByTestId('reading-position');
}

it('marks an opened lesson as read, without a position', async () => {
  const { app, lessonId } = await openLesson();

  expect(getRecord(app, lessonId)).toMatchObject({
    lastReadAt: expect.any(String),
    lastPanelIndex: null,
    finishedAt: null,
  });
});

it('saves the panel that the learner scrolls to', async () => {
  const { app, lessonId } = await openLesson();

  await scrollToPanel(3);

  expect(getRecord(app, lessonId)?.lastPanelIndex).toBe(2);
});

it('finishes the lesson and clears the position at the end', async () => {
  const { app, lessonId } = await openLesson();
  await scrollToPanel(3);

  await scrollToEnd();

  expect(getRecord(app, lessonId)).toMatchObject({ lastPanelIndex: null, finishedAt: expect.any(String) });
});

it('saves no position on a scroll back while the end is still being written', async () => {
  const { app, lessonId } = await openLesson();
  await scrollToPanel(3);
  const slowWrite = Promise.withResolvers<void>();
  jest.spyOn(app.services.keyValueStore, 'writeValue').mockReturnValueOnce(slowWrite.promise);
  await scrollToEnd();

  await scrollToPanel(11);
  slowWrite.resolve();
  await flushUpdates();

  expect(getRecord(app, lessonId)?.lastPanelIndex).toBeNull();
});

it('reopens at the saved panel', async () => {
  await reopenLesson(7);

  expect(getPosition()).toHaveTextContent(/8 of 12/);
});

describe('an unfinished lesson', () => {
  it('shows the position without a total', async () => {
    await openUnfinishedLesson(8);

    await scrollToPanel(3);

    expect(getPosition()).toHaveTextContent(/Panel 3$/);
  });

  it('has no total in Continue reading', async () => {
    const { app, lessonId } = await launchWithChangedLesson(truncateContent, { status: 'interrupted' });
    await app.data.lessons.saveReadingPosition(lessonId, 1);

    await renderApp(app);

    expect(await screen.findByRole('button', { name: /^Continue reading.*Panel 2$/ })).toBeOnTheScreen();
  });

  it('is not finished at its last panel', async () => {
    const { app, lessonId } = await openUnfinishedLesson(8);
    await scrollToPanel(4);

    await scrollToEnd();

    expect(screen.getByTestId('comic-continuation')).toBeOnTheScreen();
    expect(getRecord(app, lessonId)).toMatchObject({ lastPanelIndex: 3, finishedAt: null });
  });
});

describe('a link', () => {
  it('opens at its panel instead of the saved one', async () => {
    await reopenLesson(7, '?panelIndex=2');

    expect(getPosition()).toHaveTextContent(/3 of 12/);
  });

  it('keeps the position while the learner rereads earlier panels', async () => {
    const { app, lessonId } = await reopenLesson(7, '?panelIndex=2');

    await scrollToPanel(5);

    expect(getRecord(app, lessonId)?.lastPanelIndex).toBe(7);
  });

  it('advances the position once the learner reads past it', async () => {
    const { app, lessonId } = await reopenLesson(3, '?panelIndex=2');

    await scrollToPanel(6);

    expect(getRecord(app, lessonId)?.lastPanelIndex).toBe(5);
  });

  it('keeps the position when the learner skips to the end', async () => {
    const { app, lessonId } = await reopenLesson(2, '?panelIndex=10');
    await scrollToPanel(12);

    await scrollToEnd();

    expect(getRecord(app, lessonId)).toMatchObject({ lastPanelIndex: 2, finishedAt: expect.any(String) });
  });

  it('scrolls again when it is opened a second time', async () => {
    const { lessonId } = await openLesson('?panelIndex=2');
    await scrollToPanel(6);
    await pressControl('button', 'Flashcards');

    await act(() => router.dismissTo(`/lesson/${lessonId}?panelIndex=2`));
    await flushUpdates();

    expect(getPosition()).toHaveTextContent(/3 of 12/);
  });

  it('does not scroll again on the way back from another screen', async () => {
    await openLesson('?panelIndex=2');
    await scrollToPanel(6);
    await pressControl('button', 'Flashcards');

    await act(() => router.back());
    await flushUpdates();

    expect(getPosition()).toHaveTextContent(/6 of 12/);
  });
});
