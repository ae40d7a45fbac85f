import { editJsonEntries, readJsonEntry } from '@tests/support/archive-bytes';
import {
  addLessonFile,
  createLessonFile,
  launchWithLessons,
  PHOTOSYNTHESIS_SAMPLE as SAMPLE,
} from '@tests/support/archive-files';
import { launchWithChangedLesson } from '@tests/support/stored-lesson';
import { EXPLANATION, studyLesson } from '@tests/support/study-lesson';
import { getRecord, launchApp, relaunchApp } from '@tests/support/test-app';

describe('sendLesson', () => {
  it('gives the receiver the lesson as it was before it was studied', async () => {
    const sender = await launchApp();
    await sender.data.addSample(SAMPLE);
    const { values, files } = sender.disk.takeSnapshot();
    await studyLesson(sender, SAMPLE.lessonId);
    const receiver = await launchApp();

    const file = await createLessonFile(sender, SAMPLE.lessonId);
    await addLessonFile(receiver, file);

    for (const valueName of ['content', 'cards']) {
      const expectedValue = JSON.parse(values.get(`lesson:${SAMPLE.lessonId}:${valueName}`)!);
      expect(readJsonEntry(file, `lessons/0/${valueName}.json`)).toEqual(expectedValue);
    }
    expect([...receiver.disk.files.keys()]).toEqual([...files.keys()]);
  });

  it('reports a corrupt deck', async () => {
    const firstApp = await launchApp();
    await firstApp.data.addSample(SAMPLE);
    firstApp.disk.values.set(`lesson:${SAMPLE.lessonId}:cards`, '{');
    const app = await relaunchApp(firstApp);

    const result = await app.data.exporter.sendLesson(SAMPLE.lessonId);

    expect(result).toEqual({ isDeckCorrupt: true });
  });

  it('sends the record of an unread lesson', async () => {
    const app = await launchApp();
    await app.data.addSample(SAMPLE);
    const unreadRecord = getRecord(app, SAMPLE.lessonId);
    await studyLesson(app, SAMPLE.lessonId);

    const file = await createLessonFile(app, SAMPLE.lessonId);

    const { value: record } = readJsonEntry(file, 'lessons/0/record.json');
    const { createdAt, updatedAt, sequenceNumber } = record;
    expect(record).toEqual(
      JSON.parse(JSON.stringify({ ...unreadRecord, createdAt, updatedAt, sequenceNumber })),
    );
  });

  it('omits the request, the file name, own questions and the notes on the source', async () => {
    const { app, lessonId } = await launchWithChangedLesson(
      (content) => ({
        ...content,
        sourceErrors: ['PRIVATE'],
        panels: content.panels.map((panel) => ({
          ...panel,
          explanations: [{ ...EXPLANATION, question: 'PRIVATE' }],
        })),
        omittedTopics: [{ topic: 'PRIVATE', sourcePages: [] }],
      }),
      { prompt: 'PRIVATE', focus: 'PRIVATE', sourceName: 'PRIVATE.pdf' },
    );

    const file = await createLessonFile(app, lessonId);

    expect(Buffer.from(file).includes('PRIVATE')).toBe(false);
  });

  it('names the file and the lesson after the displayed title', async () => {
    const { app: sender, lessonIds } = await launchWithLessons(1);
    await sender.data.lessons.renameLesson(lessonIds[0]!, 'Plants');
    const receiver = await launchApp();

    await addLessonFile(receiver, await createLessonFile(sender, lessonIds[0]!));

    expect(sender.services.sharing.shareArchive.mock.lastCall?.[0].fileName).toBe('Plants');
    expect(getRecord(receiver, lessonIds[0]!)?.title).toBe('Plants');
  });

  it('ignores progress in a received file', async () => {
    const { app: sender, lessonIds } = await launchWithLessons(1);
    const file = await editJsonEntries(await createLessonFile(sender, lessonIds[0]!), (text) =>
      text.replace('"lastPanelIndex":null', '"lastPanelIndex":5'),
    );
    const receiver = await launchApp();

    await addLessonFile(receiver, file);

    expect(getRecord(receiver, lessonIds[0]!)?.lastPanelIndex).toBeNull();
  });
});
