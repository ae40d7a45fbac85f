import { setImmediate } from 'node:timers';

import { createAppData } from '@/data/app-data';
import { getLessonFilePath } from '@/data/lessons/lesson-paths';
import type { Panel } from '@/data/lessons/lesson-schemas';

import { createFakeApiClient, deferResponses, IMAGE_BYTES } from './fake-api-client';
import { createFakeDisk, type FakeDisk } from './fake-disk';
import { createFakeServices } from './fake-services';

interface LaunchOptions {
  disk?: FakeDisk;
  supportEmail?: string | null;
}

interface LessonOptions {
  prompt?: string;
  file?: { name: string; content: string | Uint8Array };
  focus?: string;
  themeId?: string;
}

export const PDF_FILE = { name: 'Water cycle.pdf', content: '%PDF-1.7 source material' };

/** Runs all pending promise callbacks. Jest's fake timers do not replace `node:timers`. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** The real data layer on fake services and a fake API client. */
export async function launchApp({
  disk = createFakeDisk(),
  supportEmail = 'support@example.com',
}: LaunchOptions = {}) {
  const services = createFakeServices(disk, supportEmail);
  const api = createFakeApiClient();
  const data = createAppData(services, api);
  await data.loadStoredData();
  return { data, api, services, disk };
}

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** Starts a new process on a copy of the disk, as after a force-quit. */
export function relaunchApp(app: TestApp): Promise<TestApp> {
  return launchApp({ disk: createFakeDisk(app.disk.takeSnapshot()) });
}

export async function pickFile(app: TestApp, name: string, content: string | Uint8Array): Promise<void> {
  app.services.documentPicker.setNextDocument(name, content);
  await app.data.importer.pickFile();
}

/** Submits a draft, and lets its job run until it ends or waits for a deferred response or a timer. */
export async function generateLesson(app: TestApp, options: LessonOptions = {}): Promise<string> {
  const { prompt = 'Explain photosynthesis', file, focus = '', themeId = 'pirates' } = options;
  if (file) await pickFile(app, file.name, file.content);
  app.data.draft.updateDraft(file ? { sourceType: 'file', focus } : { sourceType: 'prompt', prompt, focus });
  const lessonId = await app.data.draft.submitDraft(themeId);
  if (lessonId === null) throw new Error('submitDraft returned null: the draft is invalid');
  await flushPromises();
  return lessonId;
}

/** Launches an app whose previous process was killed with `doneCount` of 12 panels drawn. */
export async function launchWithInterruptedLesson(doneCount: number) {
  const killedApp = await launchApp();
  deferResponses(killedApp.api.generateImage);
  for (let index = 0; index < doneCount; index += 1)
    killedApp.api.generateImage.mockResolvedValueOnce(IMAGE_BYTES);
  const lessonId = await generateLesson(killedApp);
  return { app: await relaunchApp(killedApp), lessonId };
}

export function getRecord(app: TestApp, lessonId: string) {
  return app.data.lessons.records$.peek()[lessonId];
}

export async function loadPanel(app: TestApp, lessonId: string, panelIndex: number) {
  const panel = (await app.data.lessons.loadContent(lessonId)).panels[panelIndex];
  if (!panel) throw new Error(`no panel at panelIndex=${panelIndex}`);
  return panel;
}

export function getImagePath({ lessonId, imageName }: Panel): string {
  return getLessonFilePath(lessonId, imageName!);
}

export function listRequestedPanelIndexes(app: TestApp) {
  return app.api.generateImage.mock.calls.map(([request]) => request.panelIndex);
}

export function listNonImagePaths(app: TestApp): string[] {
  return [...app.disk.files.keys()].filter((path) => !path.endsWith('.webp'));
}
