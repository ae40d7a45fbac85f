import type { Flashcard } from '@/data/lessons/deck-schemas';
import type { DueGroup, LessonRecord } from '@/data/lessons/lesson-schemas';
import { type DueTimes, getDueTimes, hasEqualDueTimes } from '@/data/lessons/lesson-summary';

import { isReviewInFuture } from './scheduler';

export type LessonDueGroup = DueGroup & { lessonId: string };

/** In milliseconds. A card that was reviewed while the clock was set ahead is due at `now`. */
export function getDueTime(dueTimes: DueTimes, now: Date): number {
  return isReviewInFuture(dueTimes, now) ? now.getTime() : Date.parse(dueTimes.dueAt);
}

/** Returns the groups that are due, with the longest overdue first. It needs no deck. */
export function listDueGroups(records: LessonRecord[], now: Date): LessonDueGroup[] {
  return records
    .flatMap(({ id, deckSummary }) =>
      (deckSummary?.dueGroups ?? []).map((group) => ({
        ...group,
        lessonId: id,
        dueTime: getDueTime(group, now),
      })),
    )
    .filter(({ dueTime }) => dueTime <= now.getTime())
    .sort((first, second) => first.dueTime - second.dueTime);
}

export function countGroupCards(groups: DueGroup[]): number {
  return groups.reduce((total, { cardCount }) => total + cardCount, 0);
}

export function filterGroupCards(cards: Flashcard[], group: DueGroup): Flashcard[] {
  return cards.filter(({ schedule }) => schedule && hasEqualDueTimes(getDueTimes(schedule), group));
}

export function summarizeDueCards(records: LessonRecord[], now: Date) {
  const groups = listDueGroups(records, now);
  return {
    lessonIds: [...new Set(groups.map((group) => group.lessonId))],
    cardCount: countGroupCards(groups),
  };
}

/** Returns the earliest due time, which can be in the past, or `null` if no card has a schedule. */
export function findNextDueAt(records: LessonRecord[], now: Date): string | null {
  const dueTime = records
    .flatMap((record) => record.deckSummary?.dueGroups ?? [])
    .reduce((minTime, group) => Math.min(minTime, getDueTime(group, now)), Infinity);
  return dueTime === Infinity ? null : new Date(dueTime).toISOString();
}
