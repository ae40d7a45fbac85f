import { findComicRowIndex, getComicRows } from '@/data/lessons/comic-rows';
import { getMinSavedPanelIndex } from '@/data/lessons/continue-reading';
import { getSectionResults } from '@/data/lessons/questions';
import { launchWithTeachingLesson } from '@tests/support/teaching-lesson';
import { getRecord, relaunchApp, type TestApp } from '@tests/support/test-app';

const FINISHED_AT = '2026-01-01T00:00:00.000Z';

async function loadAnswers(app: TestApp, lessonId: string) {
  const { sections } = await app.data.lessons.loadContent(lessonId);
  return sections.map((section) => section.question?.selectedChoiceIndexes);
}

describe('answers', () => {
  it('keeps each try, in order, across a restart', async () => {
    const { app, lessonId, answerQuestions } = await launchWithTeachingLesson();

    await answerQuestions([2, 1], [], [1]);

    expect(await loadAnswers(await relaunchApp(app), lessonId)).toEqual([[2, 1], [], [1], []]);
  });

  it('ignores a repeated choice and a choice after the correct one', async () => {
    const { app, lessonId, answerQuestions } = await launchWithTeachingLesson();

    await answerQuestions([0, 0], [1, 2]);

    expect(await loadAnswers(app, lessonId)).toEqual([[0], [1], [], []]);
  });

  it('scores only the first try', async () => {
    const { app, lessonId, answerQuestions } = await launchWithTeachingLesson();
    await answerQuestions([1], [0, 1], [2]);

    const results = getSectionResults(await app.data.lessons.loadContent(lessonId));

    expect(results.map(({ result }) => result)).toEqual(['correct', 'missed', 'missed', 'skipped']);
  });

  it('clears the answers of a restarted lesson, which stays finished', async () => {
    const { app, lessonId, answerQuestions } = await launchWithTeachingLesson();
    await answerQuestions([1], [0]);
    await app.data.lessons.saveReadingPosition(lessonId, null);

    await app.data.lessons.restartLesson(lessonId);

    expect(getRecord(app, lessonId)).toMatchObject({ answerCount: 0, finishedAt: expect.any(String) });
  });
});

describe('links into the comic', () => {
  it('puts a figure after its panel, and a question after its section', async () => {
    const { app, lessonId } = await launchWithTeachingLesson();

    const rows = getComicRows(await app.data.lessons.loadContent(lessonId));

    expect(rows.slice(0, 5).map((row) => row.type)).toEqual([
      'panel',
      'figure',
      'panel',
      'question',
      'panel',
    ]);
  });

  it('finds the row of each kind of target', async () => {
    const { app, lessonId, sectionIds } = await launchWithTeachingLesson();
    const rows = getComicRows(await app.data.lessons.loadContent(lessonId));
    const targets = [
      { panelIndex: 0, anchor: 'figure' },
      { panelIndex: 1 },
      { sectionId: sectionIds[0], anchor: 'question' },
      { sectionId: sectionIds[1] },
      { panelIndex: 99 },
      {},
    ] as const;

    expect(targets.map((target) => findComicRowIndex(rows, target))).toEqual([1, 2, 3, 4, -1, -1]);
  });

  it.each([
    ['an earlier panel', 7, null, 2, 7],
    ['the next panel', 7, null, 8, 7],
    ['a later panel', 2, null, 9, null],
    ['an unread lesson', null, null, 9, 0],
    ['a finished lesson', null, FINISHED_AT, 2, null],
  ])(
    'limits the positions saved after a link to %s',
    (_name, lastPanelIndex, finishedAt, linkedIndex, expected) => {
      expect(getMinSavedPanelIndex({ lastPanelIndex, finishedAt }, linkedIndex)).toBe(expected);
    },
  );
});
