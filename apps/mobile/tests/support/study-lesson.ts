import type { Course } from '@/data/courses/course-schemas';
import { getCards } from '@/data/lessons/deck-schemas';
import type { Explanation } from '@/data/lessons/explanation-schemas';

import type { TestApp } from './test-app';

export const COURSE: Course = {
  id: 'course-1',
  name: 'Biology 101',
  examDate: '2030-06-01',
  quotaOverride: null,
};

export const EXPLANATION: Explanation = {
  id: 'explanation-1',
  subjectKind: 'panel',
  subjectCardId: null,
  mode: 'question',
  question: 'Why are leaves green?',
  bubbles: ['They reflect green light.'],
  figure: null,
  isBeyondLesson: false,
  card: null,
  addedCardId: null,
};

/** Leaves every kind of progress in a lesson. `index` selects the panel, question, choice and card. */
export async function studyLesson({ data }: TestApp, lessonId: string, index = 1): Promise<void> {
  const { sections, panels } = await data.lessons.loadContent(lessonId);
  const section = sections[index % sections.length]!;
  const card = getCards(await data.flashcards.loadDeck(lessonId))[index];
  await data.lessons.saveReadingPosition(lessonId, index < panels.length ? index : null);
  if (section.question) {
    await data.lessons.answerQuestion(lessonId, section.id, index % section.question.choices.length);
  }
  if (card) {
    const result = index % 2 === 0 ? 'again' : 'known';
    await data.flashcards.gradeCard(card, result, {
      orderedCardIds: [],
      excludedCardIds: [],
      results: { [card.id]: result },
    });
  }
  await data.courses.addCourse(COURSE);
  await data.courses.moveLessons([lessonId], COURSE.id);
  await data.flashcards.addCard(lessonId, { question: 'Mine?', answer: 'Yes', explanation: '', hint: '' });
}
