import { act, fireEvent, screen } from '@testing-library/react-native';

import type { AppErrorCode } from '@/data/errors/app-error';
import { deferResponses, failImages } from '@tests/support/fake-api-client';
import { renderApp } from '@tests/support/render-app';
import {
  generateLesson,
  launchApp,
  launchWithInterruptedLesson,
  listRequestedPanelIndexes,
} from '@tests/support/test-app';
import {
  getPanel,
  getPanelImage,
  openLesson,
  pressControl,
  renderViewer,
} from '@tests/support/viewer-screen';

async function openLessonWithFailures(panelIndexes: number[], code?: AppErrorCode) {
  const app = await launchApp();
  failImages(app.api, panelIndexes, code);
  await renderViewer(app, await generateLesson(app));
  failImages(app.api, []);
  app.api.generateImage.mockClear();
  return app;
}

async function openGeneratingLesson() {
  const app = await launchApp();
  deferResponses(app.api.generateImage);
  await renderViewer(app, await generateLesson(app));
  return app;
}

it('labels a panel with its position, caption and dialogue', async () => {
  await openLesson();

  expect(getPanel(1).getByRole('img')).toHaveAccessibleName(
    /^Panel 1 of 12\. Green plants .* Finn: I locked .* Captain Marlow: You locked/,
  );
});

it('says that a pending panel is being drawn', async () => {
  await openGeneratingLesson();

  expect(getPanel(1).getByText('Drawing this panel…')).toBeOnTheScreen();
});

it('says that a pending panel waits for a connection while offline', async () => {
  const app = await openGeneratingLesson();

  await act(() => app.services.systemMonitor.setOnline(false));

  expect(getPanel(1).getByText('Waiting for a connection')).toBeOnTheScreen();
});

it('resumes an interrupted lesson from a pending panel', async () => {
  const { app, lessonId } = await launchWithInterruptedLesson(0);
  await renderViewer(app, lessonId);

  await pressControl('button', 'Resume', getPanel(1));

  expect(getPanelImage(1)).toBeOnTheScreen();
});

it('gives the reason and Retry on a pending panel of a failed lesson', async () => {
  await openLessonWithFailures([0], 'daily_limit_exceeded');

  expect(getPanel(1).getByText('Today’s limit is used up, try again tomorrow')).toBeOnTheScreen();
  expect(getPanel(1).getByRole('button', { name: 'Retry' })).toBeEnabled();
});

it('redraws only the chosen failed panel', async () => {
  const app = await openLessonWithFailures([0, 5]);

  await pressControl('button', 'Redraw', getPanel(1));

  expect(listRequestedPanelIndexes(app)).toEqual([0]);
});

it('redraws several failed panels with one action', async () => {
  const app = await openLessonWithFailures([0, 5, 11]);

  await pressControl('button', /Redraw all/, getPanel(1));

  expect(listRequestedPanelIndexes(app)).toEqual([0, 5, 11]);
});

it('does not offer "Redraw all" for one failed panel', async () => {
  await openLessonWithFailures([0]);

  expect(screen.queryByRole('button', { name: /Redraw all/ })).toBeNull();
});

it('disables Redraw with a reason while offline', async () => {
  const app = await openLessonWithFailures([0]);

  await act(() => app.services.systemMonitor.setOnline(false));

  expect(getPanel(1).getByRole('button', { name: 'Redraw' })).toBeDisabled();
  expect(getPanel(1).getByText(/drawing needs a connection/)).toBeOnTheScreen();
});

it('replaces an image that cannot be decoded through Redraw', async () => {
  await openLesson();
  await fireEvent(getPanelImage(1), 'error', { nativeEvent: { error: 'invalid image data' } });

  await pressControl('button', 'Redraw', getPanel(1));

  expect(getPanelImage(1)).toBeOnTheScreen();
});

it('shows the theme’s placeholder on a cover whose image cannot be decoded', async () => {
  const app = await launchApp();
  await generateLesson(app);
  await renderApp(app);
  const queryOptions = { includeHiddenElements: true };

  await fireEvent((await screen.findAllByTestId('thumbnail-image', queryOptions))[0]!, 'error', {
    nativeEvent: { error: 'ENOENT' },
  });

  expect(screen.getByTestId('thumbnail-placeholder', queryOptions)).toBeOnTheScreen();
});
