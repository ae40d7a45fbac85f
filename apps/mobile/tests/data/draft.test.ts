import { createEmptyDraft, isDraftValid, isLongPaste } from '@/data/draft/draft';
import { createFakeDisk } from '@tests/support/fake-disk';
import { LONG_NOTES } from '@tests/support/source-files';
import {
  flushPromises,
  generateLesson,
  getRecord,
  launchApp,
  PDF_FILE,
  pickFile,
  relaunchApp,
} from '@tests/support/test-app';
import { getDraft, pickPhotos, readPhotos, submitDraft } from '@tests/support/test-draft';

it.each([
  { promptLength: 2, focusLength: 0, expected: false },
  { promptLength: 3, focusLength: 0, expected: true },
  { promptLength: 2_000, focusLength: 300, expected: true },
  { promptLength: 2_001, focusLength: 0, expected: false },
  { promptLength: 3, focusLength: 301, expected: false },
])(
  'isDraftValid is $expected for promptLength=$promptLength, focusLength=$focusLength',
  ({ promptLength, focusLength, expected }) => {
    const draft = {
      ...createEmptyDraft('prompt'),
      prompt: '🌱'.repeat(promptLength),
      focus: 'f'.repeat(focusLength),
    };

    expect(isDraftValid(draft)).toBe(expected);
  },
);

it('accepts a prompt at the limit with a trailing line break', () => {
  expect(isDraftValid({ ...createEmptyDraft('prompt'), prompt: `${'a'.repeat(2_000)}\n` })).toBe(true);
});

it.each([
  { length: 0, nextLength: 2_001, expected: true },
  { length: 1_900, nextLength: 2_100, expected: true },
  { length: 0, nextLength: 2_000, expected: false },
  { length: 1_995, nextLength: 2_005, expected: false },
])('isLongPaste is $expected from $length to $nextLength characters', ({ length, nextLength, expected }) => {
  expect(isLongPaste('a'.repeat(length), 'a'.repeat(nextLength))).toBe(expected);
});

describe('Generate', () => {
  it('keeps the text under Ask when it sends a file', async () => {
    const app = await launchApp();
    app.data.draft.updateDraft({ prompt: 'Why do tides turn?' });

    await generateLesson(app, { file: PDF_FILE });

    expect(getDraft(app)).toMatchObject({ prompt: 'Why do tides turn?', file: null });
  });

  it('keeps the file when it sends a question', async () => {
    const app = await launchApp();
    await pickFile(app, PDF_FILE.name, PDF_FILE.content);
    await generateLesson(app);
    app.data.draft.updateDraft({ sourceType: 'file' });

    const { request } = await submitDraft(app);

    expect(request.source).toMatchObject({ dataBase64: btoa(PDF_FILE.content) });
  });

  it('sends the language and level again with the next lesson', async () => {
    const app = await launchApp();
    app.data.draft.updateDraft({ languageTag: 'es', educationLevel: 'university' });
    await generateLesson(app);
    app.data.draft.updateDraft({ prompt: 'Why do tides turn?' });

    const { request } = await submitDraft(app);

    expect(request).toMatchObject({ languageTag: 'es', educationLevel: 'university' });
  });

  it('sends pasted notes as a text file', async () => {
    const app = await launchApp();
    app.data.draft.updateDraft({ sourceType: 'prompt' });
    await app.data.draft.pasteNotes(LONG_NOTES);

    const { lessonId, request } = await submitDraft(app);

    expect(request.source).toEqual({ type: 'text', text: LONG_NOTES });
    expect(getRecord(app, lessonId)).toMatchObject({ sourceType: 'file', prompt: null });
  });
});

describe('a restart', () => {
  it('keeps the text and the choices', async () => {
    const app = await launchApp();
    const input = { prompt: 'Tides', focus: 'The Moon', themeId: 'space', languageTag: 'es' };
    app.data.draft.updateDraft(input);
    await flushPromises();

    expect(getDraft(await relaunchApp(app))).toMatchObject(input);
  });

  it('keeps the file and its chosen pages', async () => {
    const app = await launchApp();
    const pageRanges = [{ firstPage: 41, lastPage: 64 }];
    await pickFile(app, PDF_FILE.name, PDF_FILE.content);
    await app.data.draft.choosePages(getDraft(app).file!.path, pageRanges);

    const { request } = await submitDraft(await relaunchApp(app));

    expect(request.source).toMatchObject({ dataBase64: btoa(PDF_FILE.content), pageRanges });
  });

  it('drops photos that a backup did not restore', async () => {
    const app = await launchApp();
    await pickPhotos(app, ['a', 'b']);
    app.disk.files.delete(getDraft(app).photos[0]!.path);

    expect(readPhotos(await relaunchApp(app))).toEqual(['b']);
  });

  it('reports photos that a backup did not restore', async () => {
    const app = await launchApp();
    await pickPhotos(app, ['a']);
    app.disk.files.clear();

    expect((await relaunchApp(app)).data.draft.readProblem$.peek()).toBe('files_missing');
  });

  it('returns the draft on Try again after a failed read', async () => {
    const killedApp = await launchApp();
    await pickPhotos(killedApp, ['a']);
    await generateLesson(killedApp);
    const disk = createFakeDisk(killedApp.disk.takeSnapshot());
    disk.faults.read = () => true;
    const app = await launchApp({ disk });

    disk.faults.read = undefined;
    await app.data.lessons.loadLibrary();
    await flushPromises();

    expect(readPhotos(app)).toEqual(['a']);
  });
});

describe('an unreadable draft', () => {
  const corruptFocus = (text: string) => text.replace('"focus":""', '"focus":7');
  const truncateText = (text: string) => text.slice(0, 20);
  const raiseVersion = (text: string) => text.replace('"schemaVersion":1', '"schemaVersion":99');

  async function launchWithEditedDraft(editText: (text: string) => string) {
    const app = await launchApp();
    await pickPhotos(app, ['a']);
    app.disk.values.set('draft', editText(app.disk.values.get('draft')!));
    return relaunchApp(app);
  }

  it.each([
    { editText: corruptFocus, expectedProblem: 'corrupt' },
    { editText: truncateText, expectedProblem: 'corrupt' },
    { editText: raiseVersion, expectedProblem: 'newer' },
  ])('is reported as $expectedProblem after $editText.name', async ({ editText, expectedProblem }) => {
    const app = await launchWithEditedDraft(editText);

    expect(app.data.draft.readProblem$.peek()).toBe(expectedProblem);
  });

  it('is reported as read_failed while storage fails', async () => {
    const disk = createFakeDisk();
    disk.faults.read = () => true;

    expect((await launchApp({ disk })).data.draft.readProblem$.peek()).toBe('read_failed');
  });

  it('keeps the photos when another field is corrupt', async () => {
    expect(readPhotos(await launchWithEditedDraft(corruptFocus))).toEqual(['a']);
  });

  it('stays stored with its photo while it is newer and the form is empty', async () => {
    const app = await launchWithEditedDraft(raiseVersion);

    app.data.draft.updateDraft({ sourceType: 'prompt' });
    await flushPromises();

    expect(app.disk.values.get('draft')).toContain('"schemaVersion":99');
    expect(app.disk.files.size).toBe(1);
  });

  it.each([truncateText, raiseVersion])(
    'is no longer reported once input replaces it, after %p',
    async (editText) => {
      const app = await launchWithEditedDraft(editText);

      app.data.draft.updateDraft({ prompt: 'Tides' });
      await flushPromises();

      expect(app.data.draft.readProblem$.peek()).toBeNull();
    },
  );
});

it('reports a draft that cannot be saved, and keeps it in memory', async () => {
  const app = await launchApp();
  app.disk.faults.write = () => true;

  app.data.draft.updateDraft({ prompt: 'Tides' });
  await flushPromises();

  expect(app.data.draft.hasSaveFailed$.peek()).toBe(true);
  expect(getDraft(app).prompt).toBe('Tides');
});

it('leaves nothing of the draft after Delete all', async () => {
  const app = await launchApp();
  await pickPhotos(app, ['a']);
  await app.data.draft.pasteNotes(LONG_NOTES);

  await app.data.lessons.deleteAllLessons();

  expect(getDraft(app)).toEqual(createEmptyDraft('file'));
  expect([...app.disk.values.keys(), ...app.disk.files.keys()]).toEqual([]);
});
