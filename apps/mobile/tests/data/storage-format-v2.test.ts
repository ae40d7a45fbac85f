// The app wrote fixtures/storage-v2. Never edit it: every later version must open it.
import { foldContent } from '@/data/lessons/searched-texts';
import { deferResponses } from '@tests/support/fake-api-client';
import { readStorageSnapshot } from '@tests/support/storage-snapshots';
import { flushPromises, getRecord, listRequestedPanelIndexes, loadPanel } from '@tests/support/test-app';
import { listCards } from '@tests/support/test-decks';
import { getDraft } from '@tests/support/test-draft';

const READY_LESSON_ID = 'ccbe0005-9de6-40f8-bc19-a726349c30de';
const WRITING_LESSON_ID = '6a34e3e4-1fb7-4757-b3ac-80eced8751f5';

const { values, files, getStoredValue, launchOnSnapshot } = readStorageSnapshot('storage-v2');

// The snapshot's reminder is enabled, so each launch starts its debounce timer.
beforeEach(() => void jest.useFakeTimers());

it('lists every lesson with its status and progress', async () => {
  const app = await launchOnSnapshot();

  const records = app.data.lessons.lessonIds$.peek().map((lessonId) => getRecord(app, lessonId));

  expect(records).toMatchObject([
    { ...getStoredValue(`lesson:${WRITING_LESSON_ID}:record`), status: 'interrupted' },
    getStoredValue(`lesson:${READY_LESSON_ID}:record`),
  ]);
});

it('writes nothing at launch', async () => {
  const app = await launchOnSnapshot();

  expect(app.disk.values).toEqual(values);
});

it('keeps every file', async () => {
  const app = await launchOnSnapshot();

  expect(app.disk.files.size).toBe(13);
});

describe('the content', () => {
  it.each([READY_LESSON_ID, WRITING_LESSON_ID])('has every stored field of lesson %s', async (lessonId) => {
    const app = await launchOnSnapshot();

    const content = await app.data.lessons.loadContent(lessonId);

    expect(content).toMatchObject(getStoredValue(`lesson:${lessonId}:content`));
  });

  // Search compares a newly folded query with the stored value, so a change in folding needs an upgrade.
  it('folds to the stored search value', async () => {
    const app = await launchOnSnapshot();

    const content = await app.data.lessons.loadContent(READY_LESSON_ID);

    expect(foldContent(content)).toBe(getStoredValue(`lesson:${READY_LESSON_ID}:search`));
  });

  it('has its figures', async () => {
    const app = await launchOnSnapshot();

    const { panels } = await app.data.lessons.loadContent(READY_LESSON_ID);

    expect(panels.flatMap(({ figure }) => figure?.kind ?? [])).toEqual([
      'process',
      'equations',
      'comparison',
    ]);
  });

  it('has both tries at a question', async () => {
    const app = await launchOnSnapshot();

    const { sections } = await app.data.lessons.loadContent(READY_LESSON_ID);

    expect(sections[0]?.question?.selectedChoiceIndexes).toEqual([0, 1]);
  });

  it('has the saved explanation', async () => {
    const app = await launchOnSnapshot();

    const { explanations } = await loadPanel(app, READY_LESSON_ID, 5);

    expect(JSON.stringify(explanations)).toContain('they crack water apart');
  });
});

describe('the deck', () => {
  it('has the schedules and the unfinished pass', async () => {
    const app = await launchOnSnapshot();

    await app.data.flashcards.loadDeck(READY_LESSON_ID);

    expect(app.data.flashcards.deckStates$.peek()[READY_LESSON_ID]).toMatchObject({
      deck: getStoredValue(`lesson:${READY_LESSON_ID}:cards`),
    });
  });

  it('has the custom card', async () => {
    const app = await launchOnSnapshot();

    await app.data.flashcards.loadDeck(READY_LESSON_ID);

    expect(listCards(app, READY_LESSON_ID).at(-1)).toMatchObject({ isCustom: true, answer: 'Rubisco' });
  });
});

it('opens the course of the ready lesson', async () => {
  const app = await launchOnSnapshot();

  const course = app.data.courses.findCourse(getRecord(app, READY_LESSON_ID)?.courseId);

  expect(course).toMatchObject({ name: 'Biology 101', examDate: '2027-01-28' });
});

it('opens the settings', async () => {
  const app = await launchOnSnapshot();

  expect(app.data.settings.settings$.peek()).toMatchObject({
    defaultThemeId: 'space',
    autoplaySeconds: 8,
    isReminderEnabled: true,
    reminderMinuteOfDay: 19 * 60 + 30,
  });
});

it('opens the draft with its file', async () => {
  const app = await launchOnSnapshot();

  expect(getDraft(app)).toMatchObject({
    prompt: 'Why is the sky blue?',
    file: { name: 'Week 3.txt' },
    languageTag: 'es',
    educationLevel: 'university',
  });
});

describe('resuming the lesson that was killed while it was written', () => {
  async function resumeLesson() {
    const app = await launchOnSnapshot();
    deferResponses(app.api.generateLesson);
    void app.data.generator.resumeLesson(WRITING_LESSON_ID);
    await flushPromises();
    return app;
  }

  it('sends its file and its saved panels', async () => {
    const app = await resumeLesson();

    expect(app.api.generateLesson.mock.lastCall?.[0]).toMatchObject({
      source: { dataBase64: files.get(`lessons/${WRITING_LESSON_ID}/source`)!.toString('base64') },
      partialLesson: { panels: { length: 3 } },
    });
  });

  it('requests only the missing images', async () => {
    const app = await resumeLesson();

    expect(listRequestedPanelIndexes(app)).toEqual([1, 2]);
  });
});
