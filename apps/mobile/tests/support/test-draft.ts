import { flushPromises, type TestApp } from './test-app';

export function getDraft(app: TestApp) {
  return app.data.draft.draft$.peek();
}

export async function pickPhotos(app: TestApp, uris: string[]): Promise<void> {
  app.services.photoPicker.pickPhotos.mockResolvedValueOnce(uris);
  await app.data.draft.pickPhotos();
}

/** Returns the URI from which each stored photo of the draft was encoded. */
export function readPhotos(app: TestApp): string[] {
  return getDraft(app).photos.map(({ path }) => Buffer.from(app.disk.files.get(path)!).toString());
}

/** Generates the draft as it is, and returns the new lesson's ID and its request. */
export async function submitDraft(app: TestApp) {
  const lessonId = await app.data.draft.submitDraft('pirates');
  if (lessonId === null) throw new Error('submitDraft returned null: the draft is invalid');
  await flushPromises();
  return { lessonId, request: app.api.generateLesson.mock.lastCall![0] };
}
