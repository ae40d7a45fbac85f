import { isDraftValid, wouldOverwriteDraft } from '@/data/draft/draft';
import { wouldLoseEdits } from '@/data/draft/lesson-requests';
import type { AppErrorCode } from '@/data/errors/app-error';
import { createApiError, deferResponses } from '@tests/support/fake-api-client';
import { createFakeDisk } from '@tests/support/fake-disk';
import { LONG_NOTES } from '@tests/support/source-files';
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
import { getDraft, pickPhotos, readPhotos, submitDraft } from '@tests/support/test-draft';

async function editFailedRequest(errorCode: AppErrorCode = 'safety') {
  const app = await launchApp();
  app.api.generateLesson.mockRejectedValueOnce(createApiError(errorCode));
  const failedLessonId = await generateLesson(app, { file: PDF_FILE, focus: 'Rain' });
  await app.data.draft.restoreRequest(failedLessonId);
  return { app, failedLessonId };
}

describe('Edit request', () => {
  it('restores the form', async () => {
    const { app } = await editFailedRequest();

    expect(getDraft(app)).toMatchObject({ file: { name: PDF_FILE.name }, focus: 'Rain' });
  });

  it('replaces the failed lesson on Generate', async () => {
    const { app } = await editFailedRequest();

    const { lessonId } = await submitDraft(app);

    expect(app.data.lessons.lessonIds$.peek()).toEqual([lessonId]);
  });

  it('sends the restored file, also after a restart', async () => {
    const { app } = await editFailedRequest();

    const { request } = await submitDraft(await relaunchApp(app));

    expect(request.source).toMatchObject({ dataBase64: btoa(PDF_FILE.content) });
  });

  it('keeps the name that the learner gave', async () => {
    const { app, failedLessonId } = await editFailedRequest();
    await app.data.lessons.renameLesson(failedLessonId, 'Week 3');

    const { lessonId } = await submitDraft(app);

    expect(getRecord(app, lessonId)).toMatchObject({ status: 'ready', title: 'Week 3' });
  });

  it('leaves the failed lesson whole after Cancel and an unrelated Generate', async () => {
    const { app, failedLessonId } = await editFailedRequest();

    await app.data.draft.cancelEditing();
    await generateLesson(app);

    expect(getRecord(app, failedLessonId)?.status).toBe('failed');
    expect(listNonImagePaths(app)).toEqual([`lessons/${failedLessonId}/source`]);
  });

  it('restores the previous language and level on Cancel, also after a restart', async () => {
    const options = { languageTag: 'es', educationLevel: 'university' } as const;
    const firstApp = await launchApp();
    firstApp.api.generateLesson.mockRejectedValueOnce(createApiError('safety'));
    const failedLessonId = await generateLesson(firstApp);
    firstApp.data.draft.updateDraft(options);
    await firstApp.data.draft.restoreRequest(failedLessonId);
    const app = await relaunchApp(firstApp);

    await app.data.draft.cancelEditing();

    expect(getDraft(app)).toMatchObject(options);
  });

  it.each<[boolean, string, (app: TestApp) => unknown]>([
    [false, 'no change', () => {}],
    [false, 'text in the other segment', (app) => app.data.draft.updateDraft({ prompt: 'Tides' })],
    [true, 'a new focus', (app) => app.data.draft.updateDraft({ focus: 'Snow' })],
    [true, 'a new photo', (app) => pickPhotos(app, ['a'])],
  ])('has wouldLoseEdits=%s after %s', async (expected, _name, editDraft) => {
    const { app, failedLessonId } = await editFailedRequest();

    await editDraft(app);

    expect(wouldLoseEdits(getDraft(app), getRecord(app, failedLessonId)!)).toBe(expected);
  });

  it('keeps the edits when it is tapped again', async () => {
    const { app, failedLessonId } = await editFailedRequest();
    app.data.draft.updateDraft({ focus: 'Snow' });

    await app.data.draft.restoreRequest(failedLessonId);

    expect(getDraft(app).focus).toBe('Snow');
  });

  it.each(['password_protected', 'empty_source', 'unreadable_file', 'too_many_pages'] as const)(
    'does not let a file be sent again after %s',
    async (errorCode) => {
      const { app } = await editFailedRequest(errorCode);

      expect(isDraftValid(getDraft(app))).toBe(false);
    },
  );

  it('accepts chosen pages after too_many_pages', async () => {
    const { app } = await editFailedRequest('too_many_pages');

    await app.data.draft.choosePages(getDraft(app).file!.path, [{ firstPage: 1, lastPage: 9 }]);

    expect(isDraftValid(getDraft(app))).toBe(true);
  });

  it('does not take a PDF for too long when its chosen pages were blank', async () => {
    const app = await launchApp();
    app.api.generateLesson.mockRejectedValueOnce(createApiError('empty_source'));
    await pickFile(app, PDF_FILE.name, PDF_FILE.content);
    await app.data.draft.choosePages(getDraft(app).file!.path, [{ firstPage: 1, lastPage: 1 }]);

    await app.data.draft.restoreRequest((await submitDraft(app)).lessonId);

    expect(getDraft(app).file).toMatchObject({ rejection: null, pageRanges: null, isTooLong: false });
  });

  it.each([
    { addedUris: [], expected: false },
    { addedUris: ['sharp'], expected: true },
  ])(
    'of blank photos has isDraftValid=$expected with addedUris=$addedUris',
    async ({ addedUris, expected }) => {
      const app = await launchApp();
      app.api.generateLesson.mockRejectedValueOnce(createApiError('empty_source'));
      await pickPhotos(app, ['dark', 'blurred']);
      await app.data.draft.restoreRequest((await submitDraft(app)).lessonId);

      await pickPhotos(app, addedUris);

      expect(isDraftValid(getDraft(app))).toBe(expected);
    },
  );

  describe.each([
    ['Delete', (app: TestApp, lessonId: string) => app.data.lessons.deleteLesson(lessonId)],
    ['Retry', (app: TestApp, lessonId: string) => app.data.generator.resumeLesson(lessonId)],
  ])('after %s of the failed lesson', (_name, runAction) => {
    let app: TestApp;

    beforeEach(async () => {
      const edit = await editFailedRequest();
      app = edit.app;
      await runAction(app, edit.failedLessonId);
      await flushPromises();
    });

    it('ends', () => {
      expect(getDraft(app)).toMatchObject({ file: null, replacedLessonId: null });
    });

    it('keeps no source', () => {
      expect(listNonImagePaths(app)).toEqual([]);
    });
  });

  it('keeps a newly picked file when the failed lesson is deleted', async () => {
    const { app, failedLessonId } = await editFailedRequest();
    await pickFile(app, 'Unlocked.pdf', PDF_FILE.content);

    await app.data.lessons.deleteLesson(failedLessonId);

    expect(getDraft(app).file?.name).toBe('Unlocked.pdf');
  });
});

describe('Cancel while the panels are drawn', () => {
  async function launchWithSlowImages() {
    const app = await launchApp();
    deferResponses(app.api.generateImage);
    return app;
  }

  it('returns the photos in order', async () => {
    const app = await launchWithSlowImages();
    const uris = Array.from({ length: 11 }, (_uri, index) => `photo-${index}`);
    await pickPhotos(app, uris);

    await app.data.draft.discardLesson((await submitDraft(app)).lessonId);

    expect(readPhotos(app)).toEqual(uris);
  });

  it('returns pasted notes to Ask', async () => {
    const app = await launchWithSlowImages();
    app.data.draft.updateDraft({ sourceType: 'prompt' });
    await app.data.draft.pasteNotes(LONG_NOTES);

    await app.data.draft.discardLesson((await submitDraft(app)).lessonId);

    expect(getDraft(app)).toMatchObject({ sourceType: 'prompt', pastedNotes: { characterCount: 5_999 } });
  });

  it('keeps a newer question when it returns a file', async () => {
    const app = await launchWithSlowImages();
    const lessonId = await generateLesson(app, { file: PDF_FILE });
    app.data.draft.updateDraft({ prompt: 'Why do tides turn?' });

    await app.data.draft.discardLesson(lessonId);

    expect(getDraft(app)).toMatchObject({ file: { name: PDF_FILE.name }, prompt: 'Why do tides turn?' });
  });

  it('would overwrite newer photos with a file', async () => {
    const app = await launchWithSlowImages();
    const lessonId = await generateLesson(app, { file: PDF_FILE });

    await pickPhotos(app, ['a']);

    expect(wouldOverwriteDraft(getDraft(app), getRecord(app, lessonId)!)).toBe(true);
  });

  describe('killed after any write', () => {
    async function launchAfterEachWrite() {
      const killedApp = await launchApp();
      deferResponses(killedApp.api.generateLesson);
      await pickPhotos(killedApp, ['a', 'b', 'c']);
      const { lessonId } = await submitDraft(killedApp);
      const snapshots = await killedApp.disk.recordSnapshots(() =>
        killedApp.data.draft.discardLesson(lessonId),
      );
      const apps = await Promise.all(
        snapshots.map((snapshot) => launchApp({ disk: createFakeDisk(snapshot) })),
      );
      return { apps, lessonId };
    }

    it('resumes a lesson that is still stored', async () => {
      const { apps, lessonId } = await launchAfterEachWrite();
      const appsWithLesson = apps.filter((app) => getRecord(app, lessonId));

      for (const app of appsWithLesson) await app.data.generator.resumeLesson(lessonId);

      expect(new Set(appsWithLesson.map((app) => getRecord(app, lessonId)?.status))).toEqual(
        new Set(['ready']),
      );
    });

    it('has every photo in the draft once the lesson is gone', async () => {
      const { apps, lessonId } = await launchAfterEachWrite();

      const photoLists = apps.filter((app) => !getRecord(app, lessonId)).map((app) => readPhotos(app).join());

      expect(new Set(photoLists)).toEqual(new Set(['a,b,c']));
    });
  });

  describe.each([
    ['a photo', /^draft\//],
    ['the draft', /^draft$/],
  ])('if %s cannot be written', (_name, failingPattern) => {
    async function discardWithFailingWrite() {
      const app = await launchWithSlowImages();
      await pickPhotos(app, ['a', 'b']);
      const { lessonId } = await submitDraft(app);
      app.disk.faults.write = (keyOrPath) => failingPattern.test(keyOrPath);
      await app.data.draft.discardLesson(lessonId);
      return { app, lessonId };
    }

    it('becomes an Edit request', async () => {
      const { app, lessonId } = await discardWithFailingWrite();

      expect(getDraft(app).replacedLessonId).toBe(lessonId);
    });

    it('keeps the lesson with its photos', async () => {
      const { app, lessonId } = await discardWithFailingWrite();

      const relaunchedApp = await relaunchApp(app);
      await relaunchedApp.data.draft.restoreRequest(lessonId);

      expect(readPhotos(relaunchedApp)).toEqual(['a', 'b']);
    });
  });
});
