import { millisecondsInMinute } from 'date-fns/constants';

import type { Deck, Schedule } from './deck-schemas';
import type { DeckSummary, DueGroup, LessonContent, LessonRecord } from './lesson-schemas';

const REVIEW_TIME_STEP_MS = 15 * millisecondsInMinute;

/** The values of one lesson that an operation writes. */
export interface LessonValues {
  record: LessonRecord;
  content?: LessonContent;
  deck?: Deck;
}

export function summarizeContent({ summary, sections, panels }: LessonContent) {
  const questions = sections.flatMap((section) => section.question ?? []);
  const answeredQuestions = questions.filter((question) => question.selectedChoiceIndexes.length > 0);
  return {
    isContentComplete: summary !== '',
    panelCount: panels.length,
    drawnPanelCount: panels.filter((panel) => panel.imageStatus === 'done').length,
    coverImageName: panels[0]?.imageName ?? null,
    questionCount: questions.length,
    answerCount: answeredQuestions.length,
    correctAnswerCount: answeredQuestions.filter(
      (question) => question.selectedChoiceIndexes[0] === question.correctChoiceIndex,
    ).length,
  } satisfies Partial<LessonRecord>;
}

export type DueTimes = Omit<DueGroup, 'cardCount'>;

export function getDueTimes({ dueAt, lastReviewedAt }: Schedule): DueTimes {
  const reviewTime = Date.parse(lastReviewedAt);
  return { dueAt, reviewedAt: new Date(reviewTime - (reviewTime % REVIEW_TIME_STEP_MS)).toISOString() };
}

export function hasEqualDueTimes(first: DueTimes, second: DueTimes): boolean {
  return first.dueAt === second.dueAt && first.reviewedAt === second.reviewedAt;
}

export function summarizeDeck(deck: Deck | null): DeckSummary {
  const cards = deck?.cards ?? [];
  const dueGroups: DueGroup[] = [];
  for (const dueTimes of cards.flatMap(({ schedule }) => (schedule ? getDueTimes(schedule) : []))) {
    const matchingGroup = dueGroups.find((group) => hasEqualDueTimes(group, dueTimes));
    if (matchingGroup) matchingGroup.cardCount += 1;
    else dueGroups.push({ ...dueTimes, cardCount: 1 });
  }
  return {
    cardCount: cards.length,
    knownCardCount: cards.filter((card) => card.lastResult === 'known').length,
    dueGroups,
  };
}

/** Returns `record` with the fields that follow from its status, `content` and `deck`. */
export function deriveRecord({ record, content, deck }: LessonValues): LessonRecord {
  return {
    ...record,
    ...(record.status === 'ready' && { sourceFileNames: [] }),
    ...(content && summarizeContent(content)),
    ...(content?.generatedTitle && !record.isRenamed && { title: content.generatedTitle }),
    ...(deck && { deckSummary: summarizeDeck(deck) }),
  };
}
