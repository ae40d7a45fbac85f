import type { Deck } from './deck-schemas';
import type { DeckSummary, LessonContent, LessonRecord } from './lesson-schemas';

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

export function summarizeDeck(deck: Deck | null): DeckSummary {
  const cards = deck?.cards ?? [];
  const dueCounts: DeckSummary['dueCounts'] = {};
  for (const { schedule } of cards) {
    if (schedule) dueCounts[schedule.dueAt] = (dueCounts[schedule.dueAt] ?? 0) + 1;
  }
  return {
    cardCount: cards.length,
    knownCardCount: cards.filter((card) => card.lastResult === 'known').length,
    dueCounts,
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
