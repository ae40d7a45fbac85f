import { listChangedPhrases } from '@/data/corrections/diff-excerpt';
import type { TextEdit } from '@/data/corrections/text-diff';
import type { LessonContent } from '@/data/lessons/lesson-schemas';
import type { LessonText } from '@/data/lessons/lesson-texts';
import { getValueAtPath } from '@/lib/property-path';

const LABELED_VALUE_PATTERN = /\.(?:cells\.\d+|date|value)$/;

function describeCardField(id: string): string {
  const [, , cardIndex, field = ''] = id.split('.');
  return `Flashcard ${Number(cardIndex) + 1} · ${field.replace(/^./, (letter) => letter.toUpperCase())}`;
}

/** Says where the learner sees or hears a text. */
export function describeLocation(
  { id, kind, sectionId, panelIndex }: LessonText,
  content: LessonContent,
): string {
  const section = `Chapter ${content.sections.findIndex((candidate) => candidate.id === sectionId) + 1}`;
  const owner = panelIndex === null ? section : `Panel ${panelIndex + 1}`;
  const figureTitle = panelIndex === null ? undefined : content.panels[panelIndex]?.figure?.title;
  const locations: Record<LessonText['kind'], string> = {
    title: 'Title',
    heading: `${owner} · Heading`,
    caption: `${owner} · Caption`,
    bubble: `${owner} · Bubble`,
    slideCaption: `Slideshow · ${owner}`,
    narration: `Read aloud · ${id.endsWith('.figure.narration') ? figureTitle : owner}`,
    sceneDescription: `${owner} · Picture description`,
    figure: `Figure · ${figureTitle}`,
    explanation: `${owner} · Saved answer`,
    bodyText: `Transcript · ${owner}`,
    keyTerm: `${owner} · Key term`,
    definition: `${owner} · Definition`,
    question: `${owner} · Question`,
    choice: `${owner} · Answer choice`,
    feedback: `${owner} · Answer feedback`,
    summary: 'Summary',
    omittedTopic: 'Summary · Not covered',
    sourceError: 'Summary · Check your notes',
    card: describeCardField(id),
  };
  return locations[kind];
}

/** Returns the label beside a table cell, date or bar value, which says little alone. */
export function findValueLabel({ id }: LessonText, content: LessonContent): string | undefined {
  if (!LABELED_VALUE_PATTERN.test(id)) return undefined;
  return getValueAtPath({ content }, id.replace(LABELED_VALUE_PATTERN, '.label')) as string | undefined;
}

/** The diff for a screen reader, such as "change 467 to 476". */
export function describeEdit(edit: TextEdit): string {
  return listChangedPhrases(edit)
    .map(({ oldText, newText }) => {
      if (oldText === '') return `add ${newText}`;
      return newText === '' ? `remove ${oldText}` : `change ${oldText} to ${newText}`;
    })
    .join(', ');
}
