import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay } from 'date-fns/constants';
// A value import from the package root would bundle all six models.
import type { Grade } from 'ts-fsrs';
import { FSRS6_DEFAULT_WEIGHTS, FSRS6Model } from 'ts-fsrs/models/fsrs-6';

import type { CardResult, Flashcard } from '@/data/lessons/deck-schemas';
import { type DueTimes, getDueTimes } from '@/data/lessons/lesson-summary';
import { countStudyDays, getStudyDayStart } from '@/lib/study-day';

/** `Rating.Again` and `Rating.Good`. */
const RATINGS: Record<CardResult, Grade> = { again: 1, known: 3 };
const DESIRED_RETENTION = 0.9;
const RELEARNING_STEP_MINUTES = 10;

const model = FSRS6Model.create({
  config: { weights: FSRS6_DEFAULT_WEIGHTS, enableShortTerm: true, numRelearningSteps: 1 },
});

/** True if the clock was set ahead at the last review. A correction of up to a day is ignored. */
export function isReviewInFuture({ reviewedAt }: DueTimes, now: Date): boolean {
  return Date.parse(reviewedAt) - now.getTime() > millisecondsInDay;
}

/** Returns `card` with `result` recorded and its next review scheduled. */
export function scheduleCard(card: Flashcard, result: CardResult, now: Date): Flashcard {
  // A review in the future inflated `stability` with time that never elapsed, so the card restarts.
  const schedule = card.schedule && !isReviewInFuture(getDueTimes(card.schedule), now) ? card.schedule : null;
  // The count can be negative after a small clock correction, which the model rejects.
  const elapsedDays = Math.max(0, countStudyDays(schedule?.lastReviewedAt ?? now, now));
  const memoryState = model.step({ memoryState: schedule, rating: RATINGS[result], elapsedDays });
  const dueDate =
    result === 'again'
      ? addMinutes(now, RELEARNING_STEP_MINUTES)
      : getStudyDayStart(now, model.nextInterval(memoryState, DESIRED_RETENTION));

  return {
    ...card,
    lastResult: result,
    schedule: {
      model: 'FSRS-6',
      stability: memoryState.stability,
      difficulty: memoryState.difficulty,
      lastReviewedAt: now.toISOString(),
      dueAt: dueDate.toISOString(),
    },
  };
}
