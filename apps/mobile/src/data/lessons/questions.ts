import { getOutline } from './lesson-outline';
import type { LessonContent, Question } from './lesson-schemas';

export type AnswerResult = 'correct' | 'missed' | 'skipped';

/** The first try at a section's question. */
export interface SectionResult {
  sectionId: string;
  sectionNumber: number;
  heading: string;
  firstPanelIndex: number;
  result: AnswerResult;
}

export function getAnswerResult(question: Question, choiceIndex: number | undefined): AnswerResult {
  if (choiceIndex === undefined) return 'skipped';
  return choiceIndex === question.correctChoiceIndex ? 'correct' : 'missed';
}

export function isQuestionSolved({ selectedChoiceIndexes, correctChoiceIndex }: Question): boolean {
  return selectedChoiceIndexes.includes(correctChoiceIndex);
}

export function canSelectChoice(question: Question, choiceIndex: number): boolean {
  return !isQuestionSolved(question) && !question.selectedChoiceIndexes.includes(choiceIndex);
}

function mapQuestions(
  content: LessonContent,
  transformQuestion: (question: Question, sectionId: string) => Question,
): LessonContent {
  const sections = content.sections.map((section) =>
    section.question ? { ...section, question: transformQuestion(section.question, section.id) } : section,
  );
  return { ...content, sections };
}

/** Ignores a repeated choice, and any choice after the correct one. */
export function applyAnswer(content: LessonContent, sectionId: string, choiceIndex: number): LessonContent {
  return mapQuestions(content, (question, id) =>
    id === sectionId && canSelectChoice(question, choiceIndex)
      ? { ...question, selectedChoiceIndexes: [...question.selectedChoiceIndexes, choiceIndex] }
      : question,
  );
}

export function clearAnswers(content: LessonContent): LessonContent {
  return mapQuestions(content, (question) => ({ ...question, selectedChoiceIndexes: [] }));
}

export function getSectionResults({ sections, panels }: LessonContent): SectionResult[] {
  return getOutline(sections, panels).flatMap(({ section, panelIndexes: [firstPanelIndex] }) => {
    const { id, order, heading, question } = section;
    if (!question || firstPanelIndex === undefined) return [];
    const result = getAnswerResult(question, question.selectedChoiceIndexes[0]);
    return { sectionId: id, sectionNumber: order + 1, heading, firstPanelIndex, result };
  });
}
