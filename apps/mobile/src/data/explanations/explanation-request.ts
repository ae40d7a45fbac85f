import { getTheme } from '@/constants/themes';
import type { ExplainedSection, ExplanationRequest, PreviousAnswer } from '@/data/api/generated';
import type { Figure } from '@/data/lessons/figure-schemas';
import { describePanel } from '@/data/lessons/lesson-outline';
import type { LessonContent, LessonRecord } from '@/data/lessons/lesson-schemas';
import { listFigureTexts } from '@/data/lessons/lesson-texts';

import { type ExplanationQuery, type ExplanationSubject, listExplanations } from './explanation-subject';

/** For a card without a section, the lesson's summary is the context. */
function describeSection(content: LessonContent, sectionId: string | null): ExplainedSection {
  const section = content.sections.find(({ id }) => id === sectionId);
  const { heading, bodyText } = section ?? { heading: content.generatedTitle, bodyText: content.summary };
  const panels = content.panels.filter((panel) => panel.sectionId === sectionId);
  return {
    heading,
    bodyText: bodyText || null,
    panelTexts: panels.map((panel) => describePanel(panel, null)),
  };
}

function describeFigure(figure: Figure): string {
  return listFigureTexts(figure)
    .map(({ text }) => text)
    .join('\n');
}

function describeSubject({ kind, panel, card }: ExplanationSubject): string {
  if (card) return `Question: ${card.question}\nAnswer: ${card.answer}\n${card.explanation}`.trim();
  return kind === 'figure' && panel.figure ? describeFigure(panel.figure) : describePanel(panel, null);
}

function describePreviousAnswer(subject: ExplanationSubject): PreviousAnswer | null {
  const explanation = listExplanations(subject).at(-1);
  if (!explanation) return null;
  const { question, bubbles, figure } = explanation;
  return { question, text: (figure ? [...bubbles, describeFigure(figure)] : bubbles).join('\n') };
}

export function createExplanationRequest(
  record: LessonRecord,
  content: LessonContent,
  subject: ExplanationSubject,
  query: ExplanationQuery,
): ExplanationRequest {
  const theme = getTheme(record.themeId);
  return {
    languageTag: content.languageTag,
    educationLevel: record.educationLevel,
    characters: theme.characters,
    storyVoice: theme.storyVoice,
    section: describeSection(content, (subject.card ?? subject.panel).sectionId),
    subject: { kind: subject.kind, text: describeSubject(subject) },
    previousAnswer: query.mode === 'question' ? describePreviousAnswer(subject) : null,
    ...query,
  };
}
