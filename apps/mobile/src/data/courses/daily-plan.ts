import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { countGroupCards, type LessonDueGroup, listScheduledGroups } from '@/data/flashcards/due-cards';
import { countCards, countNewCards, getDeckActivity } from '@/data/lessons/deck-activity';
import { CARD_COUNTS } from '@/data/lessons/deck-schemas';
import type { DeckActivity, LessonRecord } from '@/data/lessons/lesson-schemas';
import { isPastDate } from '@/lib/calendar-date';
import { clampValue } from '@/lib/geometry';
import { getStudyDate, getStudyDayStart } from '@/lib/study-day';
import { sumValues } from '@/lib/sum';

import type { Course, DailyQuota } from './course-schemas';

const MIN_NEW_CARD_QUOTA = 10;
/** New material ends this many days before the exam, unless the learner is behind. */
const REVIEW_DAY_COUNT = 2;

export interface ReadingStep {
  lessonId: string;
  isDone: boolean;
}

interface NewCardStep {
  lessonId: string;
  plannedCount: number;
  remainingCount: number;
}

/** Generating a lesson's cards and starting on them. It is one step, so the new cards do not enlarge the plan. */
export interface DeckStep {
  lessonId: string;
  hasCards: boolean;
  /** The count of cards left to see. Until they exist, it assumes the largest deck, so generating never raises it. */
  remainingCount: number;
}

export interface DailyPlan {
  readingSteps: ReadingStep[];
  newCardSteps: NewCardStep[];
  deckSteps: DeckStep[];
  /** The cards that are due today and have no result from today, so that Again adds none. */
  dueGroups: LessonDueGroup[];
  // These two count today's results, also those from outside the plan, but not those of a deck step.
  reviewedCardCount: number;
  knownCardCount: number;
}

/** A lesson as it was when the study day began. */
interface InitialLesson extends DeckActivity {
  record: LessonRecord;
  wasFinished: boolean;
}

function listInitialLessons(records: LessonRecord[], now: Date): InitialLesson[] {
  const date = getStudyDate(now);
  const dayStartTimestamp = getStudyDayStart(now).toISOString();
  return records
    .filter((record) => record.isContentComplete)
    .map((record) => ({
      ...getDeckActivity(record, date),
      record,
      wasFinished: record.finishedAt !== null && record.finishedAt < dayStartTimestamp,
    }));
}

/** Returns one day's share of `totalCount`. Without an exam, that is 1. */
function getDailyShare(totalCount: number, { examDate }: Course, now: Date): number {
  if (examDate === null) return 1;
  const dayCount = differenceInCalendarDays(parseISO(examDate), getStudyDayStart(now));
  return Math.ceil(totalCount / Math.max(1, dayCount - REVIEW_DAY_COUNT));
}

function getNewCardQuota(newCardCount: number, course: Course, now: Date): number {
  return Math.max(MIN_NEW_CARD_QUOTA, getDailyShare(newCardCount, course, now));
}

function getDailyQuota(course: Course, lessons: InitialLesson[], now: Date): DailyQuota {
  const override = course.quotaOverride;
  if (override?.date === getStudyDate(now) && override.courseLessonCount === lessons.length) return override;
  const newCardCount = sumValues(lessons, (lesson) => lesson.initialNewCardCount);
  return {
    lessonCount: getDailyShare(lessons.filter((lesson) => !lesson.wasFinished).length, course, now),
    newCardCount: getNewCardQuota(newCardCount, course, now),
    deckCount: getDailyShare(lessons.filter((lesson) => lesson.initialCardCount === 0).length, course, now),
  };
}

function countRemainingNewCards({ record, firstReviewCount }: InitialLesson, plannedCount: number): number {
  return clampValue(plannedCount - firstReviewCount, 0, countNewCards(record));
}

/** Takes `cardCount` new cards from the oldest lessons. */
function allocateNewCards(lessons: InitialLesson[], cardCount: number): NewCardStep[] {
  const steps: NewCardStep[] = [];
  let unallocatedCount = cardCount;
  for (const lesson of lessons) {
    const plannedCount = Math.min(unallocatedCount, lesson.initialNewCardCount);
    const remainingCount = countRemainingNewCards(lesson, plannedCount);
    if (plannedCount > 0) steps.push({ lessonId: lesson.record.id, plannedCount, remainingCount });
    unallocatedCount -= plannedCount;
  }
  return steps;
}

function createDeckStep(lesson: InitialLesson, course: Course, now: Date): DeckStep {
  const cardCount = countCards(lesson.record);
  const hasCards = cardCount > 0;
  const plannedCount = getNewCardQuota(hasCards ? cardCount : Math.max(...CARD_COUNTS), course, now);
  const remainingCount = hasCards ? countRemainingNewCards(lesson, plannedCount) : plannedCount;
  return { lessonId: lesson.record.id, hasCards, remainingCount };
}

function getReviewState(course: Course, records: LessonRecord[], now: Date) {
  const dayStartTimestamp = getStudyDayStart(now).toISOString();
  const dayEndTime = getStudyDayStart(now, 1).getTime();
  const groups = records.flatMap((record) => listScheduledGroups(record, course.examDate, now));
  const reviewedGroups = groups.filter(
    ({ reviewedAt }) => reviewedAt >= dayStartTimestamp && Date.parse(reviewedAt) < dayEndTime,
  );
  return {
    dueGroups: groups
      .filter((group) => group.dueTime < dayEndTime && !reviewedGroups.includes(group))
      .sort((first, second) => first.dueTime - second.dueTime),
    reviewedCardCount: countGroupCards(reviewedGroups),
    // Only Again makes a card due on the day of its review.
    knownCardCount: countGroupCards(reviewedGroups.filter((group) => group.dueTime >= dayEndTime)),
  };
}

/**
 * Returns the plan of the study day that contains `now`. `records` are the course's lessons, oldest first.
 * Its steps follow from the state at the start of that day, so the day's work can only complete them.
 */
export function computeDailyPlan(course: Course, records: LessonRecord[], now: Date): DailyPlan {
  const lessons = isPastDate(course.examDate, now) ? [] : listInitialLessons(records, now);
  const quota = getDailyQuota(course, lessons, now);
  const lessonsToRead = lessons.filter((lesson) => !lesson.wasFinished).slice(0, quota.lessonCount);
  const lessonsToPractice = lessons.filter((lesson) => lesson.wasFinished || lessonsToRead.includes(lesson));
  const deckSteps = lessonsToPractice
    .filter((lesson) => lesson.initialCardCount === 0)
    .slice(0, quota.deckCount)
    .map((lesson) => createDeckStep(lesson, course, now));
  const reviewRecords = records.filter(({ id }) => !deckSteps.some((step) => step.lessonId === id));

  return {
    readingSteps: lessonsToRead.map(({ record }) => ({
      lessonId: record.id,
      isDone: record.finishedAt !== null,
    })),
    newCardSteps: allocateNewCards(lessonsToPractice, quota.newCardCount),
    deckSteps,
    ...getReviewState(course, reviewRecords, now),
  };
}

/**
 * Returns the quota under which the other lessons keep exactly their steps once `lessonId` leaves the course.
 * Returns `null` if that lesson is still to be read today, so that the plan is recomputed without it.
 */
export function createQuotaOverride(
  course: Course,
  records: LessonRecord[],
  lessonId: string,
  now: Date,
): Course['quotaOverride'] {
  const { readingSteps, newCardSteps, deckSteps } = computeDailyPlan(course, records, now);
  if (readingSteps.some((step) => step.lessonId === lessonId && !step.isDone)) return null;
  const isKept = (step: { lessonId: string }) => step.lessonId !== lessonId;
  return {
    date: getStudyDate(now),
    courseLessonCount: listInitialLessons(records, now).filter(({ record }) => record.id !== lessonId).length,
    lessonCount: readingSteps.filter(isKept).length,
    newCardCount: sumValues(newCardSteps.filter(isKept), (step) => step.plannedCount),
    deckCount: deckSteps.filter(isKept).length,
  };
}
