// The app wrote fixtures/storage-v1. Never edit it: every later version must open it.
import { getCards } from '@/data/lessons/deck-schemas';
import { SAMPLE_EXPLANATION } from '@tests/support/fake-api-client';
import { readStorageSnapshot } from '@tests/support/storage-snapshots';
import {
  getImagePath,
  getRecord,
  loadPanel,
  relaunchApp,
  listRequestedPanelIndexes,
} from '@tests/support/test-app';

const READY_LESSON_ID = '89fdc673-f13c-4ae7-b2fa-9fbc671f7495';
const DRAWING_LESSON_ID = 'b870d3ab-da5c-45fb-9f22-405e3a33669b';
const UPLOADING_LESSON_ID = '77747681-ff86-4191-983e-09be0e1e41c4';

const { values, getStoredValue, launchOnSnapshot } = readStorageSnapshot('storage-v1');

it('lists every lesson with its status and reading position', async () => {
  const app = await launchOnSnapshot();

  const records = app.data.lessons.lessonIds$.peek().map((lessonId) => getRecord(app, lessonId));

  expect(records).toMatchObject([
    { title: 'water-cycle', status: 'interrupted', panelCount: 0 },
    { title: 'Forces and motion', status: 'interrupted', panelCount: 7, drawnPanelCount: 2 },
    { title: 'The Treasure of Photosynthesis', status: 'ready', drawnPanelCount: 11, lastPanelIndex: 4 },
  ]);
});

it.each([READY_LESSON_ID, DRAWING_LESSON_ID])('opens the text and images of lesson %s', async (lessonId) => {
  const app = await launchOnSnapshot();

  const content = await app.data.lessons.loadContent(lessonId);

  const panels = content.panels.map((panel) => ({
    ...panel,
    imagePath: panel.imageName && getImagePath(panel),
  }));
  expect({ ...content, panels }).toMatchObject(getStoredValue(`lesson:${lessonId}:content`));
});

it('upgrades every panel to a two_shot without a figure', async () => {
  const app = await launchOnSnapshot();

  const { panels } = await app.data.lessons.loadContent(READY_LESSON_ID);

  expect(panels).toMatchObject(Array(12).fill({ shot: 'two_shot', figure: null }));
});

it('writes nothing at launch', async () => {
  const app = await launchOnSnapshot();

  expect(app.disk.values).toEqual(values);
});

it('stores a deckSummary that the next launch reads', async () => {
  const app = await launchOnSnapshot();

  await app.data.flashcards.loadDeckSummaries();

  const relaunchedApp = await relaunchApp(app);
  expect(getRecord(relaunchedApp, READY_LESSON_ID)?.deckSummary).toMatchObject({
    cardCount: 10,
    dueGroups: expect.arrayContaining([
      { dueAt: '2027-01-10T04:00:00.000Z', reviewedAt: '2027-01-08T20:30:00.000Z', cardCount: 1 },
    ]),
  });
});

it('opens the cards with their schedules', async () => {
  const app = await launchOnSnapshot();

  await app.data.flashcards.loadDeck(READY_LESSON_ID);

  const cards = getCards(app.data.flashcards.deckStates$.peek()[READY_LESSON_ID]);
  expect(cards).toMatchObject(getStoredValue(`lesson:${READY_LESSON_ID}:cards`).cards);
});

it('opens the settings', async () => {
  const app = await launchOnSnapshot();

  expect(app.data.settings.settings$.peek().autoplaySeconds).toBe(8);
});

it('keeps every file', async () => {
  const app = await launchOnSnapshot();

  expect(app.disk.files.size).toBe(14);
});

it('resumes a lesson that was killed while drawing', async () => {
  const app = await launchOnSnapshot();

  await app.data.generator.resumeLesson(DRAWING_LESSON_ID);

  expect(listRequestedPanelIndexes(app)).toEqual([2, 3, 4, 5, 6]);
});

it('resumes a lesson that was killed before its content arrived', async () => {
  const app = await launchOnSnapshot();

  await app.data.generator.resumeLesson(UPLOADING_LESSON_ID);

  expect(getRecord(app, UPLOADING_LESSON_ID)?.status).toBe('ready');
});

it('stores an explanation of a panel', async () => {
  const app = await launchOnSnapshot();
  const panel = await loadPanel(app, READY_LESSON_ID, 0);

  await app.data.explanations.generateExplanation(
    { kind: 'panel', panel },
    { mode: 'simpler', question: null },
  );

  expect(await loadPanel(await relaunchApp(app), READY_LESSON_ID, 0)).toMatchObject({
    ...panel,
    explanations: [SAMPLE_EXPLANATION],
  });
});
