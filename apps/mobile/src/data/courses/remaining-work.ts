import { countGroupCards, filterGroupCards } from '@/data/flashcards/due-cards';
import { estimateStudyMinutes } from '@/data/flashcards/study-session';
import type { Flashcard } from '@/data/lessons/deck-schemas';
import { formatCount } from '@/lib/format';
import { sumValues } from '@/lib/sum';

import type { DailyPlan } from './daily-plan';

export function getRemainingWork(plan: DailyPlan) {
  const readingSteps = plan.readingSteps.filter((step) => !step.isDone);
  const deckSteps = plan.deckSteps.filter((step) => step.remainingCount > 0);
  const dueCardCount = countGroupCards(plan.dueGroups);
  const newCardCount = sumValues(plan.newCardSteps, (step) => step.remainingCount);
  const cardCount = dueCardCount + newCardCount;
  return {
    lessonIds: readingSteps.map((step) => step.lessonId),
    deckSteps,
    dueCardCount,
    newCardCount,
    cardCount,
    practiceMinuteCount:
      (cardCount > 0 ? estimateStudyMinutes(cardCount) : 0) +
      sumValues(deckSteps, (step) => estimateStudyMinutes(step.remainingCount)),
    isEmpty: readingSteps.length + deckSteps.length + cardCount === 0,
  };
}

export type RemainingWork = ReturnType<typeof getRemainingWork>;

/** False on a day with nothing to do and nothing done. */
export function hasSteps(plan: DailyPlan): boolean {
  const cardCount = plan.reviewedCardCount + getRemainingWork(plan).cardCount;
  return plan.readingSteps.length + plan.deckSteps.length + cardCount > 0;
}

/** Names the first two kinds of work, such as "read 1 lesson, practice 24 cards". */
export function describeWork({ lessonIds, cardCount, deckSteps: [deckStep] }: RemainingWork): string {
  const phrases = [
    lessonIds.length > 0 && `read ${formatCount(lessonIds.length, 'lesson')}`,
    cardCount > 0 && `practice ${formatCount(cardCount, 'card')}`,
    deckStep && (deckStep.hasCards ? 'try your new cards' : 'make flashcards'),
  ];
  return phrases.filter(Boolean).slice(0, 2).join(', ');
}

/** Returns the plan's remaining cards: the due ones, then the new ones. */
export function listPlanCards(
  plan: DailyPlan,
  getLessonCards: (lessonId: string) => Flashcard[],
): Flashcard[] {
  return [
    ...plan.dueGroups.flatMap((group) => filterGroupCards(getLessonCards(group.lessonId), group)),
    ...plan.newCardSteps.flatMap(({ lessonId, remainingCount }) =>
      getLessonCards(lessonId)
        .filter((card) => card.schedule === null)
        .slice(0, remainingCount),
    ),
  ];
}

/** Generating cards is the only step that needs a connection. */
export function omitOnlineSteps(plan: DailyPlan): DailyPlan {
  return { ...plan, deckSteps: plan.deckSteps.filter((step) => step.hasCards) };
}
