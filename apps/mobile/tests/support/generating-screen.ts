import { act, screen } from '@testing-library/react-native';

import { deferResponses, sendParts } from './fake-api-client';
import { renderApp } from './render-app';
import { generateLesson, launchApp, type TestApp } from './test-app';

type LessonOptions = Parameters<typeof generateLesson>[1];

export async function renderGenerating(app: TestApp, lessonId: string) {
  const router = await renderApp(app, `/lesson/${lessonId}/generating`);
  await screen.findByTestId('generating-screen');
  return { app, lessonId, router };
}

/** Shows a first run whose content request is pending. */
export async function renderBeforeContent(options?: LessonOptions) {
  const app = await launchApp();
  const lessonResponses = deferResponses(app.api.generateLesson);
  const result = await renderGenerating(app, await generateLesson(app, options));
  const [, , listeners] = app.api.generateLesson.mock.calls[0]!;
  return { ...result, lessonResponses, listeners };
}

/** Shows a first run whose stream has sent 4 panels. Its images are pending. */
export async function renderWhileWriting(options?: LessonOptions) {
  const result = await renderBeforeContent(options);
  const imageResponses = deferResponses(result.app.api.generateImage);
  await act(() => sendParts(result.app.api, 8));
  await screen.findByLabelText('Writing story: In progress, 4 panels so far');
  return { ...result, imageResponses };
}

/** Shows a first run whose image requests all wait for `imageResponse`. */
export async function renderWhileDrawing(options?: LessonOptions) {
  const app = await launchApp();
  const imageResponse = Promise.withResolvers<Uint8Array>();
  app.api.generateImage.mockReturnValue(imageResponse.promise);
  const result = await renderGenerating(app, await generateLesson(app, options));
  return { ...result, imageResponse };
}
