import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createEmptyDraft, isDraftValid } from '@/data/draft/draft';
import { createApiError, deferResponses } from '@tests/support/fake-api-client';
import {
  flushPromises,
  generateLesson,
  getRecord,
  launchApp,
  listNonImagePaths,
  PDF_FILE,
  pickFile,
  relaunchApp,
  type TestApp,
} from '@tests/support/test-app';

const MEBIBYTE = 1024 * 1024;

function readFixture(fileName: string) {
  return readFileSync(join(__dirname, '../../../server/tests/fixtures/sources', fileName));
}

describe('picking a file', () => {
  const rejectedFiles = [
    { name: 'textbook.pdf', content: new Uint8Array(20 * MEBIBYTE + 1), rejection: 'too_large' },
    { name: 'essay.docx', content: 'text', rejection: 'unsupported_type' },
    { name: 'empty.pdf', content: '', rejection: 'empty' },
    { name: 'whitespace.txt', content: readFixture('whitespace.txt'), rejection: 'empty' },
    { name: 'celula-utf16.txt', content: readFixture('celula-utf16.txt'), rejection: 'not_utf8' },
    { name: 'celula-cp1252.txt', content: readFixture('celula-cp1252.txt'), rejection: 'not_utf8' },
    { name: 'utf16-without-bom.txt', content: Buffer.from('ASCII notes', 'utf16le'), rejection: 'not_utf8' },
    { name: 'novel.txt', content: 'a'.repeat(400_001), rejection: 'too_much_text' },
  ];

  it.each(rejectedFiles)('rejects $name as $rejection', async ({ name, content, rejection }) => {
    const app = await launchApp();

    await pickFile(app, name, content);

    expect(app.data.draft.draft$.peek().file?.rejection).toBe(rejection);
  });

  it.each(rejectedFiles)('keeps no copy of the rejected $name', async ({ name, content }) => {
    const app = await launchApp();

    await pickFile(app, name, content);

    expect(listNonImagePaths(app)).toEqual([]);
  });

  it('accepts a file of exactly 20 MiB', async () => {
    const app = await launchApp();

    await pickFile(app, 'slides.PPTX', new Uint8Array(20 * MEBIBYTE));

    expect(isDraftValid(app.data.draft.draft$.peek())).toBe(true);
  });

  it('keeps the previous file when the picker is dismissed', async () => {
    const app = await launchApp();
    await pickFile(app, PDF_FILE.name, PDF_FILE.content);

    await app.data.draft.pickFile();

    expect(app.data.draft.draft$.peek().file?.name).toBe(PDF_FILE.name);
  });

  it('opens one picker on a double tap', async () => {
    const app = await launchApp();
    const pickDocument = jest.spyOn(app.services.documentPicker, 'pickDocument');

    await Promise.all([app.data.draft.pickFile(), app.data.draft.pickFile()]);

    expect(pickDocument).toHaveBeenCalledTimes(1);
  });

  it.each(['celula.md', 'CELULA-WINDOWS.TXT'])('sends the same text for %s', async (name) => {
    const app = await launchApp();

    await generateLesson(app, { file: { name, content: readFixture(name) } });

    const expectedText = readFixture('celula.md').toString().trim();
    expect(app.api.generateLesson.mock.calls[0]?.[0].source).toEqual({ type: 'text', text: expectedText });
  });
});

describe('no copy of the source remains', () => {
  it('once the lesson is ready', async () => {
    const app = await launchApp();

    await generateLesson(app, { file: PDF_FILE });

    expect(listNonImagePaths(app)).toEqual([]);
  });

  it('after the file is removed', async () => {
    const app = await launchApp();
    await pickFile(app, PDF_FILE.name, PDF_FILE.content);

    await app.data.draft.removeFile();

    expect(listNonImagePaths(app)).toEqual([]);
  });

  it('after the picker fails during its copy', async () => {
    const app = await launchApp();
    app.disk.faults.write = () => true;

    await expect(pickFile(app, PDF_FILE.name, PDF_FILE.content)).rejects.toMatchObject({
      code: 'picker_failed',
    });

    expect(listNonImagePaths(app)).toEqual([]);
  });

  it('after a lesson without content is deleted', async () => {
    const app = await launchApp();
    deferResponses(app.api.generateLesson);

    await app.data.lessons.deleteLesson(await generateLesson(app, { file: PDF_FILE }));

    expect(listNonImagePaths(app)).toEqual([]);
  });

  it('after a restart with a file that was never submitted', async () => {
    const app = await launchApp();
    await pickFile(app, PDF_FILE.name, PDF_FILE.content);

    expect(listNonImagePaths(await relaunchApp(app))).toEqual([]);
  });
});

describe('isDraftValid', () => {
  it.each([
    { promptLength: 2, focusLength: 0, expected: false },
    { promptLength: 3, focusLength: 0, expected: true },
    { promptLength: 2_000, focusLength: 300, expected: true },
    { promptLength: 2_001, focusLength: 0, expected: false },
    { promptLength: 3, focusLength: 301, expected: false },
  ])(
    'is $expected for promptLength=$promptLength, focusLength=$focusLength',
    ({ promptLength, focusLength, expected }) => {
      const draft = {
        ...createEmptyDraft('prompt'),
        prompt: '🌱'.repeat(promptLength),
        focus: 'f'.repeat(focusLength),
      };

      expect(isDraftValid(draft)).toBe(expected);
    },
  );
});

describe('Edit request', () => {
  async function restoreFailedRequest() {
    const app = await launchApp();
    app.api.generateLesson.mockRejectedValueOnce(createApiError('safety'));
    const failedLessonId = await generateLesson(app, { file: PDF_FILE, focus: 'Rain' });
    await app.data.draft.restoreRequest(failedLessonId);
    return { app, failedLessonId };
  }

  it('restores the form', async () => {
    const { app } = await restoreFailedRequest();

    expect(app.data.draft.draft$.peek()).toMatchObject({ file: { name: PDF_FILE.name }, focus: 'Rain' });
  });

  it('replaces the failed lesson on Generate', async () => {
    const { app } = await restoreFailedRequest();

    const newLessonId = await app.data.draft.submitDraft('pirates');

    expect(app.data.lessons.lessonIds$.peek()).toEqual([newLessonId]);
  });

  it('sends the restored file on Generate', async () => {
    const { app } = await restoreFailedRequest();

    await app.data.draft.submitDraft('pirates');
    await flushPromises();

    expect(app.api.generateLesson.mock.calls[1]?.[0].source).toMatchObject({
      dataBase64: btoa(PDF_FILE.content),
    });
  });

  it.each([
    ['Delete', (app: TestApp, lessonId: string) => app.data.lessons.deleteLesson(lessonId)],
    ['Retry', (app: TestApp, lessonId: string) => app.data.generator.resumeLesson(lessonId)],
  ])('keeps no source after %s of the failed lesson', async (_name, runAction) => {
    const { app, failedLessonId } = await restoreFailedRequest();

    await runAction(app, failedLessonId);
    await flushPromises();

    expect(listNonImagePaths(app)).toEqual([]);
    expect(app.data.draft.draft$.peek().file).toBeNull();
  });

  it('keeps a newly picked file when the failed lesson is deleted', async () => {
    const { app, failedLessonId } = await restoreFailedRequest();
    await pickFile(app, 'Unlocked.pdf', PDF_FILE.content);

    await app.data.lessons.deleteLesson(failedLessonId);
    await flushPromises();

    expect(app.data.draft.draft$.peek().file?.name).toBe('Unlocked.pdf');
  });

  it('keeps a lesson that was retried successfully in the meantime', async () => {
    const { app, failedLessonId } = await restoreFailedRequest();
    await app.data.generator.resumeLesson(failedLessonId);

    await generateLesson(app);

    expect(getRecord(app, failedLessonId)?.status).toBe('ready');
  });
});
