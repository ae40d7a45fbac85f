import { summarizeDueCards } from '@/data/flashcards/due-cards';
import { generateLesson, relaunchApp, type TestApp } from '@tests/support/test-app';
import { completePlan, getTodaysWork, launchWithCourse, setAprilTime } from '@tests/support/test-courses';
import { listCards } from '@tests/support/test-decks';

function countDueCards({ data }: TestApp): number {
  const records = Object.values(data.lessons.records$.peek());
  return summarizeDueCards(records, data.courses.getExamDates(), new Date()).cardCount;
}

/** One lesson whose cards were known on April 13 and 15, so the scheduler sets them after the exam. */
async function launchWithLearnedCards(examDate: string | null = '2027-04-22') {
  const launch = await launchWithCourse({ lessonCount: 1, examDate });
  await completePlan(launch.app);
  setAprilTime(15);
  await completePlan(launch.app);
  return launch;
}

describe('the size of a plan', () => {
  it.each([
    { examDate: null, lessonCount: 1, cardCount: 10 },
    { examDate: '2027-04-22', lessonCount: 1, cardCount: 10 },
    { examDate: '2027-04-17', lessonCount: 2, cardCount: 15 },
    { examDate: '2027-04-14', lessonCount: 3, cardCount: 30 },
    { examDate: '2027-04-12', lessonCount: 0, cardCount: 0 },
  ])(
    'is $lessonCount lessons and $cardCount cards for examDate=$examDate',
    async ({ examDate, lessonCount, cardCount }) => {
      const { app, lessonIds } = await launchWithCourse({ examDate });

      expect(getTodaysWork(app)).toMatchObject({ lessonIds: lessonIds.slice(0, lessonCount), cardCount });
    },
  );

  it('is computed at launch without reading a deck', async () => {
    const app = await relaunchApp((await launchWithCourse()).app);

    expect(getTodaysWork(app).cardCount).toBe(10);
    expect(app.data.flashcards.deckStates$.peek()).toEqual({});
  });
});

describe('a completed plan', () => {
  it('stays complete when its Again cards come due', async () => {
    const { app } = await launchWithCourse();
    await completePlan(app, 'again');

    setAprilTime(13, 20);

    expect(getTodaysWork(app).isEmpty).toBe(true);
  });

  it('stays complete after a restart', async () => {
    const { app } = await launchWithCourse({ examDate: '2027-04-17' });
    await completePlan(app);

    expect(getTodaysWork(await relaunchApp(app)).isEmpty).toBe(true);
  });

  it('stays complete after a card is added', async () => {
    const { app, firstLessonId } = await launchWithCourse({ examDate: '2027-04-15' });
    await completePlan(app);

    await app.data.flashcards.addCard(firstLessonId, {
      question: 'Q',
      answer: 'A',
      explanation: '',
      hint: '',
    });

    expect(getTodaysWork(app).isEmpty).toBe(true);
  });

  it('stays complete after its lesson is deleted', async () => {
    const { app, firstLessonId } = await launchWithCourse();
    await completePlan(app);

    await app.data.lessons.deleteLesson(firstLessonId);

    expect(getTodaysWork(await relaunchApp(app)).isEmpty).toBe(true);
  });

  it.each([
    { hour: 3, isEmpty: true },
    { hour: 4, isEmpty: false },
  ])('has isEmpty=$isEmpty at $hour:00 on the next day', async ({ hour, isEmpty }) => {
    const { app } = await launchWithCourse();
    await completePlan(app);

    setAprilTime(14, hour);

    expect(getTodaysWork(app).isEmpty).toBe(isEmpty);
  });
});

describe('removing a lesson from a course', () => {
  it('plans the next lesson if it was unread', async () => {
    const { app, lessonIds, firstLessonId } = await launchWithCourse();

    await app.data.lessons.deleteLesson(firstLessonId);

    expect(getTodaysWork(app)).toMatchObject({ lessonIds: [lessonIds[1]], cardCount: 10 });
  });

  it('removes only its own steps if it was read', async () => {
    const { app, lessonIds, firstLessonId } = await launchWithCourse({ examDate: '2027-04-17' });
    await app.data.lessons.saveReadingPosition(firstLessonId, null);

    await app.data.courses.moveLessons([firstLessonId], null);

    expect(getTodaysWork(app)).toMatchObject({ lessonIds: [lessonIds[1]], cardCount: 5 });
  });

  it('does not keep a lesson that is added afterwards out of the plan', async () => {
    const { app, course, firstLessonId } = await launchWithCourse({ lessonCount: 1 });
    await app.data.lessons.deleteLesson(firstLessonId);
    const lessonId = await generateLesson(app);

    await app.data.courses.moveLessons([lessonId], course.id);

    expect(getTodaysWork(app).lessonIds).toEqual([lessonId]);
  });
});

describe('the step that makes flashcards', () => {
  it('adds no cards to the plan', async () => {
    const { app, firstLessonId } = await launchWithCourse({ hasCards: false });

    await app.data.flashcards.generateDeck(firstLessonId, 10);

    expect(getTodaysWork(app)).toMatchObject({ cardCount: 0, deckSteps: [{ lessonId: firstLessonId }] });
  });

  it.each([
    [10, 3],
    [30, 10],
  ] as const)(
    'does not get longer when %d cards are generated on the last day',
    async (cardCount, expectedMinutes) => {
      const { app, firstLessonId } = await launchWithCourse({
        lessonCount: 1,
        hasCards: false,
        examDate: '2027-04-14',
      });
      const initialMinutes = getTodaysWork(app).practiceMinuteCount;

      await app.data.flashcards.generateDeck(firstLessonId, cardCount);

      expect([initialMinutes, getTodaysWork(app).practiceMinuteCount]).toEqual([10, expectedMinutes]);
    },
  );

  it('adds no completed practice step when one of its cards is seen', async () => {
    const { app, course, firstLessonId } = await launchWithCourse({ hasCards: false });
    await app.data.flashcards.generateDeck(firstLessonId, 10);

    await app.data.flashcards.gradeCard(listCards(app, firstLessonId)[0]!, 'known');

    expect(app.data.courses.getDailyPlan(course, new Date()).reviewedCardCount).toBe(0);
  });

  it('is complete once the cards are seen', async () => {
    const { app, firstLessonId } = await launchWithCourse({ hasCards: false });
    await app.data.flashcards.generateDeck(firstLessonId, 10);

    for (const card of listCards(app, firstLessonId)) await app.data.flashcards.gradeCard(card, 'again');

    expect(getTodaysWork(app).deckSteps).toEqual([]);
  });
});

describe('an exam on April 22', () => {
  it.each([
    { dayOfMonth: 20, dueCount: 0 },
    { dayOfMonth: 21, dueCount: 10 },
    { dayOfMonth: 22, dueCount: 10 },
    { dayOfMonth: 23, dueCount: 0 },
    { dayOfMonth: 30, dueCount: 0 },
  ])('makes $dueCount cards due on April $dayOfMonth', async ({ dayOfMonth, dueCount }) => {
    const { app } = await launchWithLearnedCards();

    setAprilTime(dayOfMonth);

    expect([countDueCards(app), getTodaysWork(app).cardCount]).toEqual([dueCount, dueCount]);
  });

  it('does not repeat the cards that were known on the day before', async () => {
    const { app } = await launchWithLearnedCards();
    setAprilTime(21);
    await completePlan(app);

    setAprilTime(22);

    expect(countDueCards(app)).toBe(0);
  });

  it('leaves each schedule as it is without an exam', async () => {
    const launches = [await launchWithLearnedCards(), await launchWithLearnedCards(null)];

    const [examSchedules, undatedSchedules] = launches.map(({ app, firstLessonId }) =>
      listCards(app, firstLessonId).map((card) => card.schedule),
    );

    expect(examSchedules).toEqual(undatedSchedules);
  });

  it('returns its cards to review when the passed date is removed', async () => {
    const { app, course } = await launchWithLearnedCards();
    setAprilTime(30);

    await app.data.courses.editCourse(course.id, { name: course.name, examDate: null });

    expect(countDueCards(app)).toBe(10);
  });
});
