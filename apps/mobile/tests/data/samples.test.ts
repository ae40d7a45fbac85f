import { SAMPLES } from '@/constants/samples';
import { PHOTOSYNTHESIS_SAMPLE as SAMPLE } from '@tests/support/archive-files';
import { flushPromises, getRecord, launchApp, relaunchApp } from '@tests/support/test-app';

describe('addSample', () => {
  it.each(SAMPLES)('stores $name as a ready lesson with its images and cards', async (sample) => {
    const firstApp = await launchApp();

    await firstApp.data.addSample(sample);

    const app = await relaunchApp(firstApp);
    const { panels } = await app.data.lessons.loadContent(sample.lessonId);
    expect(panels.filter((panel) => panel.imageStatus === 'done')).toHaveLength(sample.panelCount);
    expect(getRecord(app, sample.lessonId)).toMatchObject({
      title: sample.title,
      status: 'ready',
      deckSummary: { cardCount: 30 },
    });
  });

  it('leaves no file when one of its images cannot be saved', async () => {
    const app = await launchApp();
    app.disk.faults.write = (path) => path.endsWith('panel-3.webp');

    await expect(app.data.addSample(SAMPLE)).rejects.toThrow();

    expect(app.disk.files.size).toBe(0);
  });

  it('stores typeset equations', async () => {
    const app = await launchApp();

    await app.data.addSample(SAMPLE);

    const { panels } = await app.data.lessons.loadContent(SAMPLE.lessonId);
    const lines = panels.flatMap(({ figure }) => (figure?.kind === 'equations' ? figure.lines : []));
    expect(lines[0]?.typeset?.pathData).toMatch(/^M/);
  });

  it('dates the lesson when it is added', async () => {
    const app = await launchApp();
    const startTime = Date.now();

    await app.data.addSample(SAMPLE);

    expect(Date.parse(getRecord(app, SAMPLE.lessonId)!.createdAt)).toBeGreaterThanOrEqual(startTime);
  });

  it('keeps a sample that is already stored', async () => {
    const app = await launchApp();
    await app.data.addSample(SAMPLE);
    await app.data.lessons.renameLesson(SAMPLE.lessonId, 'Mine');

    await app.data.addSample(SAMPLE);

    expect(getRecord(app, SAMPLE.lessonId)?.title).toBe('Mine');
  });

  it('adds the text to a search index that is already loaded', async () => {
    const app = await launchApp();
    await app.data.search.loadIndex();

    await app.data.addSample(SAMPLE);
    await flushPromises();

    expect(app.data.search.index$.peek().documents[0]?.foldedContent).toBeTruthy();
  });

  it('survives a launch after an unfinished deletion of the same sample', async () => {
    const app = await launchApp();
    await app.data.addSample(SAMPLES[0]);
    await app.data.addSample(SAMPLE);
    app.disk.faults.delete = () => true;
    await expect(app.data.lessons.deleteAllLessons()).rejects.toThrow();
    delete app.disk.faults.delete;

    await app.data.addSample(SAMPLE);

    expect((await relaunchApp(app)).data.lessons.lessonIds$.peek()).toEqual([SAMPLE.lessonId]);
  });
});
