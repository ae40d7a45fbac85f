import { isDraftValid } from '@/data/draft/draft';
import { createApiError, deferResponses } from '@tests/support/fake-api-client';
import { MEBIBYTE, TEXTBOOK_OUTLINE } from '@tests/support/source-files';
import {
  generateLesson,
  launchApp,
  listNonImagePaths,
  PDF_FILE,
  pickFile,
  type TestApp,
} from '@tests/support/test-app';
import { getDraft } from '@tests/support/test-draft';

async function launchWithPdf() {
  const app = await launchApp();
  await pickFile(app, PDF_FILE.name, PDF_FILE.content);
  return app;
}

function loadOutline(app: TestApp) {
  return app.data.draft.loadOutline(getDraft(app).file!.path, new AbortController().signal);
}

describe('picking a file', () => {
  it.each([
    { sizeBytes: 20 * MEBIBYTE, rejection: null },
    { sizeBytes: 20 * MEBIBYTE + 1, rejection: 'too_large' },
  ])('gives rejection=$rejection for sizeBytes=$sizeBytes', async ({ sizeBytes, rejection }) => {
    const app = await launchApp();

    await pickFile(app, 'textbook.pdf', Buffer.alloc(sizeBytes, PDF_FILE.content));

    expect(getDraft(app).file?.rejection).toBe(rejection);
  });

  it('keeps the previous file when the picker is dismissed', async () => {
    const app = await launchWithPdf();

    await app.data.importer.pickFile();

    expect(getDraft(app).file?.name).toBe(PDF_FILE.name);
  });

  it('keeps the previous file when the new one cannot be saved', async () => {
    const app = await launchWithPdf();
    app.disk.faults.move = () => true;

    await expect(pickFile(app, 'notes.txt', 'Notes')).rejects.toMatchObject({ code: 'storage_write_failed' });

    expect(getDraft(app).file?.name).toBe(PDF_FILE.name);
  });
});

describe('no copy of the source remains', () => {
  it('of a rejected file', async () => {
    const app = await launchApp();

    await pickFile(app, 'blank.txt', ' \n');

    expect(listNonImagePaths(app)).toEqual([]);
  });

  it('once the lesson is ready', async () => {
    const app = await launchApp();

    await generateLesson(app, { file: PDF_FILE });

    expect(listNonImagePaths(app)).toEqual([]);
  });

  it('after the file is removed', async () => {
    const app = await launchWithPdf();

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
});

describe('the outline of a PDF', () => {
  it.each([
    { pageCount: 60, overlayPages: [], isValid: true },
    { pageCount: 61, overlayPages: [], isValid: false },
    { pageCount: 61, overlayPages: [7], isValid: true },
  ])(
    'leaves isValid=$isValid for $pageCount pages with overlays $overlayPages',
    async ({ isValid, ...outline }) => {
      const app = await launchWithPdf();
      app.api.getPdfOutline.mockResolvedValue({ ...TEXTBOOK_OUTLINE, ...outline });

      await loadOutline(app);

      expect(isDraftValid(getDraft(app))).toBe(isValid);
    },
  );

  it('rejects the file if the server refuses it', async () => {
    const app = await launchWithPdf();
    app.api.getPdfOutline.mockRejectedValue(createApiError('password_protected'));

    await loadOutline(app);

    expect(getDraft(app).file?.rejection).toBe('password_protected');
  });

  it('leaves the file valid if the request fails', async () => {
    const app = await launchWithPdf();
    app.api.getPdfOutline.mockRejectedValue(createApiError('timeout'));

    await expect(loadOutline(app)).rejects.toMatchObject({ code: 'timeout' });

    expect(isDraftValid(getDraft(app))).toBe(true);
  });
});
