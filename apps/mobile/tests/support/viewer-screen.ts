import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { deferResponses, sendParts } from './fake-api-client';
import { renderApp } from './render-app';
import { flushPromises, generateLesson, launchApp, type TestApp } from './test-app';

/** The height that the `measure` mock reports for the list, its header and each row. */
const MEASURED_HEIGHT = 200;
const CONTENT_HEIGHT = 20 * MEASURED_HEIGHT;

/** Completes pending storage writes, list layout and modal transitions. */
export async function flushUpdates(): Promise<void> {
  await act(flushPromises);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

export async function renderViewer(app: TestApp, lessonId: string, query = '') {
  const router = await renderApp(app, `/lesson/${lessonId}${query}`);
  await flushUpdates();
  return router;
}

/** Generates the 12-panel sample lesson and opens it. */
export async function openLesson(query = '') {
  const app = await launchApp();
  const lessonId = await generateLesson(app);
  return { app, lessonId, router: await renderViewer(app, lessonId, query) };
}

/** Opens the sample lesson while it is written, after its first `partCount` parts. No image arrives. */
export async function openUnfinishedLesson(partCount: number, query = '') {
  const app = await launchApp();
  deferResponses(app.api.generateLesson);
  deferResponses(app.api.generateImage);
  const lessonId = await generateLesson(app);
  sendParts(app.api, partCount);
  await flushPromises();
  await renderViewer(app, lessonId, query);
  return { app, lessonId };
}

export function getPanel(panelNumber: number) {
  return within(screen.getByTestId(`comic-panel-${panelNumber}`));
}

export function getQuestion(sectionNumber: number) {
  return within(screen.getByTestId(`section-question-${sectionNumber}`));
}

export function getPanelImage(panelNumber: number) {
  return getPanel(panelNumber).getByTestId('panel-image', { includeHiddenElements: true });
}

export async function pressControl(
  role: 'button' | 'tab',
  name: string | RegExp,
  container: Pick<typeof screen, 'getByRole'> = screen,
): Promise<void> {
  await fireEvent.press(container.getByRole(role, { name }));
  await flushUpdates();
}

export async function selectPanelAction(actionName: string): Promise<void> {
  await pressControl('button', 'Options for panel 1');
  await pressControl('button', actionName);
}

async function scrollComic(offset: number): Promise<void> {
  const [scrollView] = screen.getByTestId('comic-mode').queryAll((node) => node.type === 'RCTScrollView');
  await fireEvent.scroll(scrollView!, {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: CONTENT_HEIGHT },
      layoutMeasurement: { width: 390, height: MEASURED_HEIGHT },
    },
  });
  await flushUpdates();
}

export function scrollToPanel(panelNumber: number): Promise<void> {
  return scrollComic(panelNumber * MEASURED_HEIGHT);
}

export function scrollToEnd(): Promise<void> {
  return scrollComic(CONTENT_HEIGHT - MEASURED_HEIGHT);
}
