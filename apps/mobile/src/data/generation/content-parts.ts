import type { LessonResponse, PartialLesson, Question } from '@/data/api/generated';
import type { LessonPart } from '@/data/api/lesson-stream';
import { AppError } from '@/data/errors/app-error';
import {
  createEmptyContent,
  type LessonContent,
  type Panel,
  type Section,
} from '@/data/lessons/lesson-schemas';

type PartOfType<Type> = Extract<LessonPart, { type: Type }>;

const EMPTY_SECTION_END = { bodyText: '', narration: '', keyTerms: [], sourcePages: [], question: null };

function createOrderError(part: LessonPart, { sections, panels }: LessonContent): AppError {
  return new AppError(
    'bad_output',
    `type=${part.type} is out of order after sectionCount=${sections.length}, panelCount=${panels.length}`,
  );
}

function startSection(lessonId: string, content: LessonContent, part: PartOfType<'section_start'>) {
  const { sectionIndex: order, heading } = part;
  if (order < content.sections.length) return content;
  if (order > content.sections.length) throw createOrderError(part, content);

  const section = { id: `${lessonId}-section-${order}`, lessonId, order, heading, ...EMPTY_SECTION_END };
  return { ...content, sections: [...content.sections, section] };
}

function addPanel(lessonId: string, content: LessonContent, part: PartOfType<'panel'>) {
  const { sectionIndex, ...text } = part.panel;
  const order = part.panelIndex;
  const section = content.sections[sectionIndex];
  if (order < content.panels.length) return content;
  if (order > content.panels.length || !section) throw createOrderError(part, content);

  const panel: Panel = {
    ...text,
    id: `${lessonId}-panel-${order}`,
    lessonId,
    sectionId: section.id,
    order,
    imageName: null,
    imageStatus: 'pending',
    explanations: [],
  };
  return { ...content, panels: [...content.panels, panel] };
}

function endSection(content: LessonContent, part: PartOfType<'section_end'>) {
  const savedSection = content.sections[part.sectionIndex];
  if (!savedSection || !content.panels.some((panel) => panel.sectionId === savedSection.id)) {
    throw createOrderError(part, content);
  }
  if (savedSection.bodyText !== '') return content;

  const { question } = part.section;
  const section: Section = {
    ...savedSection,
    ...part.section,
    heading: savedSection.heading,
    question: question && { ...question, selectedChoiceIndexes: [] },
  };
  return { ...content, sections: content.sections.with(part.sectionIndex, section) };
}

/** Returns `content` itself if it already has `part`, which the learner may have edited or answered. */
export function addPart(lessonId: string, content: LessonContent, part: LessonPart): LessonContent {
  switch (part.type) {
    case 'title':
      if (content.generatedTitle !== '') return content;
      return { ...content, generatedTitle: part.title, languageTag: part.languageTag };
    case 'section_start':
      return startSection(lessonId, content, part);
    case 'panel':
      return addPanel(lessonId, content, part);
    case 'section_end':
      return endSection(content, part);
  }
}

/** The parts of `response` in the order of a stream. */
export function listParts({ title, languageTag, sections, panels }: LessonResponse): LessonPart[] {
  const panelParts = panels.map((panel, panelIndex) => ({ type: 'panel', panelIndex, panel }) as const);
  return [
    { type: 'title', title, languageTag },
    ...sections.flatMap((section, sectionIndex): LessonPart[] => [
      { type: 'section_start', sectionIndex, heading: section.heading },
      ...panelParts.filter(({ panel }) => panel.sectionIndex === sectionIndex),
      { type: 'section_end', sectionIndex, section },
    ]),
  ];
}

/** Returns the complete content: `savedContent`, and whatever it lacks of `response`. */
export function createLessonContent(
  lessonId: string,
  response: LessonResponse,
  savedContent = createEmptyContent(),
): LessonContent {
  const { summary, omittedTopics, sourceErrors } = response;
  let content = savedContent;
  for (const part of listParts(response)) content = addPart(lessonId, content, part);
  return { ...content, summary, omittedTopics, sourceErrors };
}

/** Removes the parts that `earlierContent` did not have. The others keep their edits and images. */
export function removeNewParts(content: LessonContent, earlierContent: LessonContent): LessonContent {
  const sections = content.sections
    .slice(0, earlierContent.sections.length)
    .map((section, index) =>
      earlierContent.sections[index]?.bodyText ? section : { ...section, ...EMPTY_SECTION_END },
    );
  const panels = content.panels.slice(0, earlierContent.panels.length);
  const generatedTitle = earlierContent.generatedTitle === '' ? '' : content.generatedTitle;
  return { ...earlierContent, generatedTitle, sections, panels };
}

/** The saved parts for a continuation request, without the learner's answers; `undefined` if there are none. */
export function createPartialLesson(content: LessonContent): PartialLesson | undefined {
  const { generatedTitle, languageTag, sections, panels } = content;
  if (generatedTitle === '') return undefined;
  return {
    title: generatedTitle,
    languageTag,
    sections: sections.map(({ heading, bodyText, narration, keyTerms, sourcePages, question }) => ({
      heading,
      bodyText,
      narration,
      keyTerms,
      sourcePages,
      question: question && {
        text: question.text,
        choices: question.choices as Question['choices'],
        correctChoiceIndex: question.correctChoiceIndex,
      },
    })),
    panels: panels.map((panel) => ({
      sectionIndex: sections.findIndex((section) => section.id === panel.sectionId),
      shot: panel.shot,
      caption: panel.caption,
      bubbles: panel.bubbles,
      sceneDescription: panel.sceneDescription,
      slideCaption: panel.slideCaption,
      narration: panel.narration,
      figure: panel.figure,
    })),
  };
}
