import { getLessonKey } from '@/data/lessons/lesson-paths';
import { searchDocuments } from '@/data/search/search-document';
import { FOLDED_CONTENT_BATCH_SIZE } from '@/data/search/search-index';
import { parseQuery } from '@/data/search/search-query';
import { flushPromises, generateLesson, launchApp, relaunchApp, type TestApp } from '@tests/support/test-app';

const TRANSCRIPT_TERM = 'chlorophyll';

async function launchWithStoredLesson() {
  const previousApp = await launchApp();
  const lessonId = await generateLesson(previousApp);
  return { app: await relaunchApp(previousApp), lessonId };
}

async function launchWithTwoBatches() {
  const previousApp = await launchApp();
  const lessonId = await generateLesson(previousApp);
  const lessonEntries = [...previousApp.disk.values].filter(([key]) => key.includes(lessonId));
  for (let index = 0; index < FOLDED_CONTENT_BATCH_SIZE; index += 1) {
    const replaceId = (text: string) => text.replaceAll(lessonId, `copy-${index}`);
    for (const [key, text] of lessonEntries) previousApp.disk.values.set(replaceId(key), replaceId(text));
  }
  return relaunchApp(previousApp);
}

function findLessonIds(app: TestApp, queryText: string) {
  const { documents } = app.data.search.index$.peek();
  return searchDocuments(documents, parseQuery(queryText)).map(({ document }) => document.lessonId);
}

function corruptContent(app: TestApp, lessonId: string) {
  app.disk.values.set(getLessonKey(lessonId, 'content'), '{"truncated');
  app.disk.values.set(getLessonKey(lessonId, 'search'), '{"truncated');
}

function editFirstSection(app: TestApp, lessonId: string, bodyText: string) {
  return app.data.lessons.editSection(lessonId, `${lessonId}-section-0`, { heading: 'Edited', bodyText });
}

describe('loading the search index', () => {
  it('finds a stored lesson by a word of its transcript', async () => {
    const { app, lessonId } = await launchWithStoredLesson();

    await app.data.search.loadIndex();

    expect(findLessonIds(app, TRANSCRIPT_TERM)).toEqual([lessonId]);
  });

  it('finds the text of an edit that was saved before launch', async () => {
    const { app: previousApp, lessonId } = await launchWithStoredLesson();
    await editFirstSection(previousApp, lessonId, 'Quokkas eat leaves.');
    const app = await relaunchApp(previousApp);

    await app.data.search.loadIndex();

    expect(findLessonIds(app, 'quokkas')).toEqual([lessonId]);
  });

  it('finds a lesson without folded content, as format 1 stored it', async () => {
    const { app, lessonId } = await launchWithStoredLesson();
    app.disk.values.delete(getLessonKey(lessonId, 'search'));

    await app.data.search.loadIndex();

    expect(findLessonIds(app, TRANSCRIPT_TERM)).toEqual([lessonId]);
  });

  it('finds a lesson whose folded content is corrupt', async () => {
    const { app, lessonId } = await launchWithStoredLesson();
    app.disk.values.set(getLessonKey(lessonId, 'search'), '{"truncated');

    await app.data.search.loadIndex();

    expect(findLessonIds(app, TRANSCRIPT_TERM)).toEqual([lessonId]);
  });

  it('leaves contents$ empty', async () => {
    const { app } = await launchWithStoredLesson();

    await app.data.search.loadIndex();

    expect(app.data.lessons.contents$.peek()).toEqual({});
  });

  it('finds the newest lessons while a later batch is still being read', async () => {
    const app = await launchWithTwoBatches();
    const { readValues } = app.disk.keyValueStore;
    jest
      .spyOn(app.disk.keyValueStore, 'readValues')
      .mockImplementationOnce(readValues)
      .mockReturnValueOnce(new Promise(() => {}));

    void app.data.search.loadIndex();
    await flushPromises();

    expect(findLessonIds(app, TRANSCRIPT_TERM)).toEqual(app.data.lessons.lessonIds$.peek().slice(0, -1));
  });

  it('reads transcripts in batches', async () => {
    const app = await launchWithTwoBatches();
    const readValues = jest.spyOn(app.disk.keyValueStore, 'readValues');

    await app.data.search.loadIndex();

    expect(readValues.mock.calls.map(([keys]) => keys.length)).toEqual([FOLDED_CONTENT_BATCH_SIZE, 1]);
  });

  it('reads nothing on a second load', async () => {
    const { app } = await launchWithStoredLesson();
    await app.data.search.loadIndex();
    const readValues = jest.spyOn(app.disk.keyValueStore, 'readValues');

    await app.data.search.loadIndex();

    expect(readValues).not.toHaveBeenCalled();
  });

  it('indexes the other transcripts when one content is corrupt', async () => {
    const previousApp = await launchApp();
    const intactId = await generateLesson(previousApp);
    corruptContent(previousApp, await generateLesson(previousApp));
    const app = await relaunchApp(previousApp);

    await app.data.search.loadIndex();

    expect(findLessonIds(app, TRANSCRIPT_TERM)).toEqual([intactId]);
  });

  it('finds a lesson with corrupt content by its title', async () => {
    const { app, lessonId } = await launchWithStoredLesson();
    corruptContent(app, lessonId);

    await app.data.search.loadIndex();

    expect(findLessonIds(app, 'photosynthesis')).toEqual([lessonId]);
  });

  it('sets loadStatus to failed when a read fails', async () => {
    const { app } = await launchWithStoredLesson();
    app.disk.faults.read = () => true;

    await app.data.search.loadIndex();

    expect(app.data.search.loadStatus$.peek()).toBe('failed');
  });

  it('keeps an edit that overtakes a running read', async () => {
    const { app, lessonId } = await launchWithStoredLesson();
    const staleText = app.disk.values.get(getLessonKey(lessonId, 'search')) ?? null;
    const read = Promise.withResolvers<(string | null)[]>();
    jest.spyOn(app.disk.keyValueStore, 'readValues').mockReturnValueOnce(read.promise);
    const load = app.data.search.loadIndex();
    await flushPromises();

    await editFirstSection(app, lessonId, 'Quokkas eat leaves.');
    read.resolve([staleText]);
    await load;

    expect(findLessonIds(app, 'quokkas')).toEqual([lessonId]);
  });
});

describe('a loaded search index', () => {
  let app: TestApp;
  let lessonId: string;

  beforeEach(async () => {
    ({ app, lessonId } = await launchWithStoredLesson());
    await app.data.search.loadIndex();
  });

  it('finds the text that an edit added', async () => {
    await editFirstSection(app, lessonId, 'Quokkas eat leaves.');

    expect(findLessonIds(app, 'quokkas')).toEqual([lessonId]);
  });

  it('drops the text that an edit removed', async () => {
    await editFirstSection(app, lessonId, 'Quokkas eat leaves.');

    await editFirstSection(app, lessonId, 'Koalas eat leaves.');

    expect(findLessonIds(app, 'quokkas')).toEqual([]);
  });

  it('finds a renamed lesson by its new title', async () => {
    await app.data.lessons.renameLesson(lessonId, 'Friday’s quiz');

    expect(findLessonIds(app, "friday's quiz")).toEqual([lessonId]);
  });

  it('drops a deleted lesson', async () => {
    await app.data.lessons.deleteLesson(lessonId);

    expect(findLessonIds(app, TRANSCRIPT_TERM)).toEqual([]);
  });

  it('finds a lesson that is generated later', async () => {
    const newLessonId = await generateLesson(app);

    expect(findLessonIds(app, TRANSCRIPT_TERM)).toEqual([newLessonId, lessonId]);
  });

  it('does not change when a reading position is saved', async () => {
    const index = app.data.search.index$.peek();

    await app.data.lessons.saveReadingPosition(lessonId, 3);

    expect(app.data.search.index$.peek()).toBe(index);
  });
});
