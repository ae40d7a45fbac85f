import { getStudyDate } from '@/lib/study-day';
import { sumValues } from '@/lib/sum';

import type { DeckActivity, LessonRecord } from './lesson-schemas';

export function countCards({ deckSummary }: LessonRecord): number {
  return deckSummary?.cardCount ?? 0;
}

export function countReviewedCards({ deckSummary }: LessonRecord): number {
  return sumValues(deckSummary?.dueGroups ?? [], (group) => group.cardCount);
}

/** Counts the cards that have never had a result. */
export function countNewCards(record: LessonRecord): number {
  return countCards(record) - countReviewedCards(record);
}

/** A deck that has not changed on the study day `date` is still in its initial state. */
export function getDeckActivity(record: LessonRecord, date: string): DeckActivity {
  if (record.deckActivity?.date === date) return record.deckActivity;
  return {
    date,
    initialCardCount: countCards(record),
    initialNewCardCount: countNewCards(record),
    firstReviewCount: 0,
  };
}

/** Returns `record` with the change of its deck since `previousRecord` added to `deckActivity`. */
export function trackDeckActivity(
  previousRecord: LessonRecord,
  record: LessonRecord,
  now: Date,
): LessonRecord {
  if (previousRecord.deckSummary === null) return record;
  const activity = getDeckActivity(previousRecord, getStudyDate(now));
  const addedCount = Math.max(0, countReviewedCards(record) - countReviewedCards(previousRecord));
  return {
    ...record,
    deckActivity: { ...activity, firstReviewCount: activity.firstReviewCount + addedCount },
  };
}
