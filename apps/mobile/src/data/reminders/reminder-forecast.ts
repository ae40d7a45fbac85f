import { sortCourses } from '@/data/courses/course-order';
import type { CourseStore } from '@/data/courses/course-store';
import { describeWork, getRemainingWork } from '@/data/courses/remaining-work';
import { summarizeDueCards } from '@/data/flashcards/due-cards';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { formatCount } from '@/lib/format';
import { isolateText } from '@/lib/text';
import type { Reminder } from '@/services/notifications';

const FORECAST_DAY_COUNT = 90;
/** A learner who ignores this many gets no more until the app is opened. */
export const MAX_REMINDER_COUNT = 14;

/** Returns `null` if there is nothing to do at `time`. */
function createReminder(courses: CourseStore, records: LessonRecord[], time: Date): Reminder | null {
  for (const course of sortCourses(courses.getCourses(), time)) {
    const work = getRemainingWork(courses.getDailyPlan(course, time));
    if (work.isEmpty) continue;
    return { time, courseId: course.id, message: `${isolateText(course.name)}: ${describeWork(work)}` };
  }

  // Every course is done for the day, so its Again cards alone are no reason to remind.
  const { lessonIds, cardCount } = summarizeDueCards(records, courses.getExamDates(), time);
  const dueLessonIds = new Set(lessonIds);
  if (!records.some(({ id, courseId }) => dueLessonIds.has(id) && !courses.findCourse(courseId))) return null;
  return { time, courseId: null, message: `${formatCount(cardCount, 'card is', 'cards are')} due` };
}

/**
 * Returns the next reminders, each with the work that remains at its time if the stored data does not change.
 * No code runs when the phone shows one, so every change of that data must replace them.
 */
export function forecastReminders(
  courses: CourseStore,
  records: LessonRecord[],
  minuteOfDay: number,
  now: Date,
): Reminder[] {
  const reminders: Reminder[] = [];
  for (let dayOffset = 0; dayOffset < FORECAST_DAY_COUNT; dayOffset += 1) {
    const time = new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, 0, minuteOfDay);
    const reminder = time > now ? createReminder(courses, records, time) : null;
    if (reminder) reminders.push(reminder);
    if (reminders.length === MAX_REMINDER_COUNT) break;
  }
  return reminders;
}
