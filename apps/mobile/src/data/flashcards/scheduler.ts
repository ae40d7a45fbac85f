import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
// A value import from the package root would bundle all six models.
import type { Grade } from 'ts-fsrs';
import { FSRS6_DEFAULT_WEIGHTS, FSRS6Model } from 'ts-fsrs/models/fsrs-6';

import type { CardResult, Flashcard } from '@/data/lessons/deck-schemas';

/** `Rating.Again` and `Rating.Good`. */
const RATINGS: Record<CardResult, Grade> = { again: 1, known: 3 };
const DESIRED_RETENTION = 0.9;
const RELEARNING_STEP_MINUTES = 10;
/** All cards of a day become due at this local hour, so that one session covers them. */
const DUE_HOUR = 4;

const model = FSRS6Model.create({
  config: { weights: FSRS6_DEFAULT_WEIGHTS, enableShortTerm: true, numRelearningSteps: 1 },
});

/** Returns `card` with `result` recorded and its next review scheduled. */
export function scheduleCard(card: Flashcard, result: CardResult, now: Date): Flashcard {
  // The difference is negative after the clock is set back, which the model rejects.
  const elapsedDays = Math.max(0, differenceInCalendarDays(now, card.schedule?.lastReviewedAt ?? now));
  const memoryState = model.step({ memoryState: card.schedule, rating: RATINGS[result], elapsedDays });
  const dueDate =
    result === 'again'
      ? addMinutes(now, RELEARNING_STEP_MINUTES)
      : setHours(startOfDay(addDays(now, model.nextInterval(memoryState, DESIRED_RETENTION))), DUE_HOUR);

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
