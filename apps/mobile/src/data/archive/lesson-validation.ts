import type { Course } from '@/data/courses/course-schemas';
import { AppError } from '@/data/errors/app-error';
import { MAX_PANEL_COUNT } from '@/data/generation/generation-state';
import { IMAGE_EXTENSION } from '@/data/lessons/lesson-paths';
import { lessonRecordSchema, type Panel, type Question } from '@/data/lessons/lesson-schemas';
import type { LessonSnapshot } from '@/data/lessons/lesson-snapshot';

/**
 * An ID can become a property name, or part of a path, storage key or route.
 * The required hyphen excludes inherited names such as "constructor".
 */
const ID_PATTERN = /^[a-z\d]{1,32}-[a-z\d-]{1,64}$/;
/** The language code becomes a property name too. */
const LANGUAGE_TAG_PATTERN = /^[a-z]{2,3}(-|$)/i;
const MAX_CARD_COUNT = 2_000;
const MAX_COURSE_COUNT = 500;
/** Of bubbles, choices, key terms and the parts of a figure, which are all rendered at once. */
const MAX_LIST_LENGTH = 50;

function hasShortLists(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return true;
  const children = Object.values(value);
  return children.length <= MAX_LIST_LENGTH && children.every(hasShortLists);
}

function hasValidIds(items: { id: string }[]): boolean {
  const ids = items.map(({ id }) => id);
  return new Set(ids).size === ids.length && ids.every((id) => ID_PATTERN.test(id));
}

function isOrdered(items: { order: number }[]): boolean {
  return items.every(({ order }, index) => order === index);
}

function hasValidImageName({ imageName, imageStatus }: Panel): boolean {
  return imageName === null ? imageStatus !== 'done' : imageName.endsWith(IMAGE_EXTENSION);
}

function hasValidChoiceIndexes({ choices, correctChoiceIndex, selectedChoiceIndexes }: Question): boolean {
  return [correctChoiceIndex, ...selectedChoiceIndexes].every((index) => choices[index] !== undefined);
}

/** Checks what the stored schemas cannot: the rules between values, which the app's own writes keep. */
export function validateLesson({ record, content, deck }: Omit<LessonSnapshot, 'images'>): void {
  const { summary, sections, panels } = content;
  const explanations = panels.flatMap((panel) => panel.explanations);
  const cards = deck?.cards ?? [];
  const sectionCards = cards.filter((card) => !card.isCustom || card.sectionId !== null);
  const sectionIds = new Set<string | null>(sections.map(({ id }) => id));
  const resultsByRule = {
    ids: [[record], deck ? [deck] : [], sections, panels, cards].every(hasValidIds),
    languageTags: [content.languageTag, record.requestedLanguageTag].every(
      (tag) => tag === null || LANGUAGE_TAG_PATTERN.test(tag),
    ),
    completeContent: summary !== '' && panels.length > 0,
    readingPosition: record.lastPanelIndex === null || record.lastPanelIndex >= 0,
    counts: Math.max(sections.length, panels.length) <= MAX_PANEL_COUNT && cards.length <= MAX_CARD_COUNT,
    listLengths: hasShortLists([
      panels.map(({ bubbles, figure }) => [bubbles, figure]),
      sections.map(({ keyTerms, question }) => [keyTerms, question]),
    ]),
    explanationLengths: explanations.every(hasShortLists),
    order: [sections, panels].every(isOrdered),
    lessonReferences: [...sections, ...panels, ...cards].every(({ lessonId }) => lessonId === record.id),
    sectionReferences: [...panels, ...sectionCards].every(({ sectionId }) => sectionIds.has(sectionId)),
    imageNames: panels.every(hasValidImageName),
    choiceIndexes: sections.every(({ question }) => !question || hasValidChoiceIndexes(question)),
    // The repository copies `generatedTitle` to the record.
    title: lessonRecordSchema.shape.title.safeParse(content.generatedTitle).success,
  };
  for (const [rule, isValid] of Object.entries(resultsByRule)) {
    if (!isValid) throw new AppError('data_corrupt', `lessonId=${record.id} violates rule=${rule}`);
  }
}

export function validateCourses(courses: Course[]): Course[] {
  if (courses.length > MAX_COURSE_COUNT || !hasValidIds(courses)) {
    throw new AppError(
      'data_corrupt',
      `courseCount=${courses.length} is too high, or a course ID is invalid`,
    );
  }
  return courses;
}
