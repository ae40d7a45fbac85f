import { screen } from '@testing-library/react-native';

import { deferResponses } from './fake-api-client';
import { renderApp } from './render-app';
import { generateLesson, launchApp, type TestApp } from './test-app';

type LessonOptions = Parameters<typeof generateLesson>[1];

export async function renderGenerating(app: TestApp, lessonId: string) {
  const router = await renderApp(app, `/lesson/${lessonId}/generating`);
  await screen.findByTestId('generating-screen');
  return { app, lessonId, router };
}

/** Shows a first run whose story request is pending. */
export async function renderBeforeStory(options?: LessonOptions) {
  const app = await launchApp();
  const storyResponses = deferResponses(app.api.generateLesson);
  const result = await renderGenerating(app, await generateLesson(app, options));
  const [, , listeners] = app.api.generateLesson.mock.calls[0]!;
  return { ...result, storyResponses, listeners };
}

/** Shows a first run whose image requests all wait for `imageResponse`. */
export async function renderWhileDrawing(options?: LessonOptions) {
  const app = await launchApp();
  const imageResponse = Promise.withResolvers<Uint8Array>();
  app.api.generateImage.mockReturnValue(imageResponse.promise);
  const result = await renderGenerating(app, await generateLesson(app, options));
  return { ...result, imageResponse };
}
