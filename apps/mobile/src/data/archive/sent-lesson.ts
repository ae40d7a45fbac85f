// Every field is named here and no stored value is spread, so a new stored field is private by default.
import { createDeck } from '@/data/flashcards/deck-generator';
import { createLessonRecord } from '@/data/generation/lesson-creation';
import type { Deck } from '@/data/lessons/deck-schemas';
import {
  createEmptyContent,
  type LessonContent,
  type LessonRecord,
  type Panel,
  PROGRESS_STEPS,
  type Section,
} from '@/data/lessons/lesson-schemas';
import type { LessonSnapshot } from '@/data/lessons/lesson-snapshot';
import { deriveRecord } from '@/data/lessons/lesson-summary';

function createSentRecord({ id, title, themeId }: LessonRecord): LessonRecord {
  return {
    ...createLessonRecord(id, { source: { type: 'prompt', text: '' }, focus: null, themeId, title }),
    prompt: null,
    status: 'ready',
    progressStep: PROGRESS_STEPS.complete,
  };
}

function createSentSection(section: Section): Section {
  const { id, lessonId, order, heading, bodyText, narration, keyTerms, question } = section;
  return {
    id,
    lessonId,
    order,
    heading,
    bodyText,
    narration,
    keyTerms,
    sourcePages: [],
    question: question && {
      text: question.text,
      choices: question.choices,
      correctChoiceIndex: question.correctChoiceIndex,
      selectedChoiceIndexes: [],
    },
  };
}

function createSentPanel(panel: Panel): Panel {
  return {
    id: panel.id,
    lessonId: panel.lessonId,
    sectionId: panel.sectionId,
    order: panel.order,
    imageName: panel.imageName,
    // No job draws the pending image of a ready lesson.
    imageStatus: panel.imageStatus === 'done' ? 'done' : 'failed',
    shot: panel.shot,
    caption: panel.caption,
    bubbles: panel.bubbles,
    slideCaption: panel.slideCaption,
    narration: panel.narration,
    sceneDescription: panel.sceneDescription,
    figure: panel.figure,
    explanations: [],
  };
}

function createSentContent(content: LessonContent): LessonContent {
  return {
    ...createEmptyContent(),
    generatedTitle: content.generatedTitle,
    languageTag: content.languageTag,
    summary: content.summary,
    sections: content.sections.map(createSentSection),
    panels: content.panels.map(createSentPanel),
  };
}

function createSentDeck(deck: Deck, sections: Section[]): Deck | undefined {
  const generatedCards = deck.cards.filter((card) => !card.isCustom);
  if (generatedCards.length === 0) return undefined;
  const cards = generatedCards.map(({ sectionId, question, answer, explanation, hint }) => ({
    sectionIndex: sections.findIndex(({ id }) => id === sectionId),
    question,
    answer,
    explanation,
    hint,
  }));
  return createDeck(deck.id, sections, { cards });
}

/** Returns `lesson` as new and unread, without the learner's progress, request, own cards or notes on the source. */
export function createSentLesson(lesson: LessonSnapshot): LessonSnapshot {
  const content = createSentContent(lesson.content);
  const deck = lesson.deck && createSentDeck(lesson.deck, content.sections);
  const record = deriveRecord({ record: createSentRecord(lesson.record), content, deck });
  return { record, content, deck, images: lesson.images };
}
