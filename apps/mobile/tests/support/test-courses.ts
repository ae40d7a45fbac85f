import { getRemainingWork } from '@/data/courses/remaining-work';
import type { CardResult } from '@/data/lessons/deck-schemas';

import { generateLesson, launchApp, type TestApp } from './test-app';

/** Sets the local time to a day of April 2027. */
export function setAprilTime(dayOfMonth: number, hour = 10): void {
  jest.setSystemTime(new Date(2027, 3, dayOfMonth, hour));
}

interface CourseOptions {
  examDate?: string | null;
  lessonCount?: number;
  hasCards?: boolean;
}

/** Enables fake timers on April 13, with unread lessons of 10 cards that were made the day before. */
export async function launchWithCourse({
  examDate = '2027-04-22',
  lessonCount = 3,
  hasCards = true,
}: CourseOptions = {}) {
  jest.useFakeTimers();
  setAprilTime(12);
  const app = await launchApp();
  const course = await app.data.courses.createCourse({ name: 'Biology 101', examDate });
  const lessonIds: string[] = [];
  for (let lessonNumber = 1; lessonNumber <= lessonCount; lessonNumber += 1) {
    const lessonId = await generateLesson(app);
    await app.data.lessons.renameLesson(lessonId, `Lecture ${lessonNumber}`);
    if (hasCards) await app.data.flashcards.generateDeck(lessonId, 10);
    lessonIds.push(lessonId);
  }
  await app.data.courses.moveLessons(lessonIds, course.id);
  setAprilTime(13);
  return { app, course, lessonIds, firstLessonId: lessonIds[0]! };
}

export function getCourse(app: TestApp) {
  return app.data.courses.getCourses()[0]!;
}

export function getTodaysWork(app: TestApp) {
  return getRemainingWork(app.data.courses.getDailyPlan(getCourse(app), new Date()));
}

/** Reads today's lessons and gives each of today's cards `result`. */
export async function completePlan(app: TestApp, result: CardResult = 'known'): Promise<void> {
  for (const lessonId of getTodaysWork(app).lessonIds)
    await app.data.lessons.saveReadingPosition(lessonId, null);
  const { cards } = await app.data.courses.loadPlanCards(getCourse(app));
  for (const card of cards) await app.data.flashcards.gradeCard(card, result);
}
