import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getCards } from '@/data/lessons/deck-schemas';
import { restoreBackup } from '@tests/support/archive-files';
import { getRecord, launchApp, loadPanel, type TestApp } from '@tests/support/test-app';

// Learners keep files like this one, so every later version must restore it unedited.
const FIXTURE_PATH = path.join(__dirname, '../fixtures/backup-v1.panelwise');

describe('a backup of the first file format', () => {
  let app: TestApp;
  let lessonId: string;

  beforeAll(async () => {
    app = await launchApp();
    await restoreBackup(app, readFileSync(FIXTURE_PATH));
    lessonId = app.data.lessons.lessonIds$.peek()[0]!;
  });

  it('restores the lesson with its progress', () => {
    expect(getRecord(app, lessonId)).toMatchObject({
      title: 'The Treasure of Photosynthesis',
      drawnPanelCount: 12,
      lastPanelIndex: 1,
      correctAnswerCount: 1,
      courseId: 'course-1',
    });
  });

  it('restores a panel with its image, figure and explanation', async () => {
    expect(await loadPanel(app, lessonId, 0)).toMatchObject({
      imageStatus: 'done',
      figure: { title: 'Who found it' },
      explanations: [{ question: 'Why are leaves green?' }],
    });
  });

  it('restores scheduled and custom cards', async () => {
    const cards = getCards(await app.data.flashcards.loadDeck(lessonId));

    expect(cards[1]).toMatchObject({ lastResult: 'known', schedule: { model: 'FSRS-6' } });
    expect(cards[10]).toMatchObject({ question: 'Mine?', isCustom: true });
  });

  it('restores the course', () => {
    expect(app.data.courses.getCourses()).toMatchObject([{ name: 'Biology 101', examDate: '2030-06-01' }]);
  });

  it('restores the settings', () => {
    expect(app.data.settings.settings$.peek()).toMatchObject({ defaultThemeId: 'space', autoplaySeconds: 9 });
  });
});
