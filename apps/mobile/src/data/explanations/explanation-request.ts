import { getTheme } from '@/constants/themes';
import type { ExplainedSection, ExplanationRequest } from '@/data/api/generated';
import { describePanel } from '@/data/lessons/lesson-outline';
import type { LessonContent, LessonRecord } from '@/data/lessons/lesson-schemas';
import { listLessonTexts } from '@/data/lessons/lesson-texts';

import type { ExplanationQuery, ExplanationSubject } from './explanation-subject';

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

function describeSubject(content: LessonContent, { kind, panel, card }: ExplanationSubject): string {
  if (card) return `Question: ${card.question}\nAnswer: ${card.answer}\n${card.explanation}`.trim();
  if (kind === 'panel') return describePanel(panel, null);
  return listLessonTexts({ content })
    .filter(({ id }) => id.startsWith(`content.panels.${panel.order}.figure.`))
    .map(({ text }) => text)
    .join('\n');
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
    subject: { kind: subject.kind, text: describeSubject(content, subject) },
    ...query,
  };
}
