import { parseISO } from 'date-fns/parseISO';

import type { Flashcard } from '@/data/lessons/deck-schemas';
import type { DueGroup, LessonRecord } from '@/data/lessons/lesson-schemas';
import { type DueTimes, getDueTimes, hasEqualDueTimes } from '@/data/lessons/lesson-summary';
import { isPastDate } from '@/lib/calendar-date';
import { getStudyDayStart } from '@/lib/study-day';
import { sumValues } from '@/lib/sum';

import { isReviewInFuture } from './scheduler';

export type LessonDueGroup = DueGroup & { lessonId: string; dueTime: number };

/** Each course's `examDate`, by a record's `courseId`. */
export type ExamDates = Map<string | null, string | null>;

/**
 * Returns when a card is next shown, in milliseconds, or `Infinity` if its exam is over by then.
 * An exam makes it due by the day before. Its stored schedule stays as it is, so the date can be changed or removed.
 */
export function getDueTime(dueTimes: DueTimes, examDate: string | null, now: Date): number {
  if (isPastDate(examDate, now)) return Infinity;
  if (isReviewInFuture(dueTimes, now)) return now.getTime();
  const dueTime = Date.parse(dueTimes.dueAt);
  if (examDate === null) return dueTime;
  // The midnight that starts `examDate` is still in the study day before it.
  const lastDayStartTime = getStudyDayStart(parseISO(examDate)).getTime();
  if (Date.parse(dueTimes.reviewedAt) < lastDayStartTime) return Math.min(dueTime, lastDayStartTime);
  return isPastDate(examDate, new Date(dueTime)) ? Infinity : dueTime;
}

export function listScheduledGroups(
  record: LessonRecord,
  examDate: string | null,
  now: Date,
): LessonDueGroup[] {
  return (record.deckSummary?.dueGroups ?? []).map((group) => ({
    dueAt: group.dueAt,
    reviewedAt: group.reviewedAt,
    cardCount: group.cardCount,
    lessonId: record.id,
    dueTime: getDueTime(group, examDate, now),
  }));
}

function listAllGroups(records: LessonRecord[], examDates: ExamDates, now: Date): LessonDueGroup[] {
  return records.flatMap((record) =>
    listScheduledGroups(record, examDates.get(record.courseId) ?? null, now),
  );
}

/** Returns the groups that are due, with the longest overdue first. It needs no deck. */
export function listDueGroups(records: LessonRecord[], examDates: ExamDates, now: Date): LessonDueGroup[] {
  return listAllGroups(records, examDates, now)
    .filter(({ dueTime }) => dueTime <= now.getTime())
    .sort((first, second) => first.dueTime - second.dueTime);
}

export function countGroupCards(groups: DueGroup[]): number {
  return sumValues(groups, (group) => group.cardCount);
}

export function filterGroupCards(cards: Flashcard[], group: DueGroup): Flashcard[] {
  return cards.filter(({ schedule }) => schedule && hasEqualDueTimes(getDueTimes(schedule), group));
}

export function summarizeDueCards(records: LessonRecord[], examDates: ExamDates, now: Date) {
  const groups = listDueGroups(records, examDates, now);
  return {
    lessonIds: [...new Set(groups.map((group) => group.lessonId))],
    cardCount: countGroupCards(groups),
  };
}

/** Returns the earliest due time, which can be in the past, or `null` if no card will be due. */
export function findNextDueAt(records: LessonRecord[], examDates: ExamDates, now: Date): string | null {
  const dueTime = listAllGroups(records, examDates, now).reduce(
    (minTime, group) => Math.min(minTime, group.dueTime),
    Infinity,
  );
  return dueTime === Infinity ? null : new Date(dueTime).toISOString();
}
