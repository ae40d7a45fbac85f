import { type ExplanationSubject, findCardPanel } from '@/data/explanations/explanation-subject';
import type { Flashcard } from '@/data/lessons/deck-schemas';
import { useContentValue, useLessonLoadState, usePanel } from '@/hooks/use-lesson';

/** Loads the card's lesson, and returns `undefined` until it is in memory. */
export function useCardSubject(card: Flashcard): ExplanationSubject | undefined {
  useLessonLoadState(card.lessonId);
  const panelIndex = useContentValue(card.lessonId, ({ panels }) => findCardPanel(panels, card)?.order ?? 0);
  const panel = usePanel(card.lessonId, panelIndex);
  return panel && { kind: 'card', panel, card };
}
