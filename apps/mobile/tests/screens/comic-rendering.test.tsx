import { act, screen } from '@testing-library/react-native';

import { ComicList } from '@/components/comic/comic-list';
import { ComicPanel } from '@/components/comic/comic-panel';
import { deferResponses, IMAGE_BYTES, sendParts } from '@tests/support/fake-api-client';
import { launchWithTeachingLesson } from '@tests/support/teaching-lesson';
import { generateLesson, getRecord, launchApp, loadPanel } from '@tests/support/test-app';
import {
  flushUpdates,
  getQuestion,
  openLesson,
  openUnfinishedLesson,
  pressControl,
  renderViewer,
  scrollToPanel,
} from '@tests/support/viewer-screen';

// Each mock runs the real component, so its calls are that component's renders.
jest.mock('@/components/comic/comic-list', () => ({
  ComicList: jest.fn(jest.requireActual('@/components/comic/comic-list').ComicList),
}));
jest.mock('@/components/comic/comic-panel', () => ({
  ComicPanel: jest.fn(jest.requireActual('@/components/comic/comic-panel').ComicPanel),
}));

function listRenderedPanelIndexes() {
  return [...new Set(jest.mocked(ComicPanel).mock.calls.map(([props]) => props.panel.order))];
}

it('renders only the panels near the viewport when a lesson opens', async () => {
  await openLesson();

  expect(listRenderedPanelIndexes()).toContain(0);
  expect(listRenderedPanelIndexes()).not.toContain(11);
});

it('renders only the finished panel again', async () => {
  const app = await launchApp();
  const responses = deferResponses(app.api.generateImage);
  await renderViewer(app, await generateLesson(app));
  await scrollToPanel(2);
  jest.clearAllMocks();

  await act(() => responses[1]?.resolve(IMAGE_BYTES));
  await flushUpdates();

  expect(screen.getAllByTestId(/comic-panel-/).length).toBeGreaterThan(3);
  expect(listRenderedPanelIndexes()).toEqual([1]);
  expect(ComicList).not.toHaveBeenCalled();
});

it('renders neither the list nor a mounted panel again when scrolling saves the position', async () => {
  const { app, lessonId } = await openLesson();
  const mountedIndexes = listRenderedPanelIndexes();
  jest.clearAllMocks();

  await scrollToPanel(2);

  expect(getRecord(app, lessonId)?.lastPanelIndex).toBe(1);
  expect(listRenderedPanelIndexes().filter((index) => mountedIndexes.includes(index))).toEqual([]);
  expect(ComicList).not.toHaveBeenCalled();
});

it('renders only a streamed panel', async () => {
  const { app } = await openUnfinishedLesson(7);
  jest.mocked(ComicPanel).mockClear();

  await act(() => sendParts(app.api, 8));
  await flushUpdates();

  expect(listRenderedPanelIndexes()).toEqual([3]);
});

it('renders neither the list nor a panel again for an answer', async () => {
  const { app, lessonId } = await launchWithTeachingLesson();
  await renderViewer(app, lessonId);
  jest.clearAllMocks();

  await pressControl('button', /Air/, getQuestion(1));

  expect(screen.getByText('You got it on the first try!')).toBeOnTheScreen();
  expect(listRenderedPanelIndexes()).toEqual([]);
  expect(ComicList).not.toHaveBeenCalled();
});

it('renders only its own panel again for an explanation', async () => {
  const { app, lessonId } = await openLesson();
  await scrollToPanel(2);
  const subject = { kind: 'panel', panel: await loadPanel(app, lessonId, 1) } as const;
  jest.clearAllMocks();

  await act(() => app.data.explanations.generateExplanation(subject, { mode: 'simpler', question: null }));

  expect(listRenderedPanelIndexes()).toEqual([1]);
  expect(ComicList).not.toHaveBeenCalled();
});

it.each(['comic', 'summary', 'transcript'])(
  'has list containers for the streamed rows of the %s',
  async (mode) => {
    const warn = jest.spyOn(console, 'warn');
    const { app } = await openUnfinishedLesson(3, `?mode=${mode}`);

    await act(() => sendParts(app.api));
    await flushUpdates();

    expect(warn).not.toHaveBeenCalled();
  },
);
