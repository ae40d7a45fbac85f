import type { LessonResponse, Question } from '@/data/api/generated';

import { createSampleResponse } from './sample-response';
import { generateLesson, launchApp } from './test-app';

export const QUESTION: Question = {
  text: 'Where does a tree’s mass come from?',
  choices: [
    { text: 'Soil', feedback: 'The soil weighs the same.' },
    { text: 'Air', feedback: 'Sugar is built from carbon dioxide.' },
    { text: 'Light', feedback: 'Light is energy.' },
  ],
  correctChoiceIndex: 1,
};

/** The sample lesson with a question in each section, and a key term and a figure in its first panel. */
function createTeachingResponse(): LessonResponse {
  const response = createSampleResponse();
  for (const section of response.sections) section.question = QUESTION;
  response.sections[0]!.keyTerms = [{ term: 'Green plants', definition: 'Plants with chlorophyll.' }];
  response.panels[0]!.figure = {
    kind: 'timeline',
    title: 'A day in a leaf',
    guideComment: 'Busy, busy.',
    narration: 'The leaf works from dawn.',
    events: [{ date: 'Dawn', label: 'Pores open' }],
  };
  return response;
}

export async function launchWithTeachingLesson(options?: Parameters<typeof launchApp>[0]) {
  const app = await launchApp(options);
  app.api.generateLesson.mockResolvedValue(createTeachingResponse());
  const lessonId = await generateLesson(app);
  const sectionIds = (await app.data.lessons.loadContent(lessonId)).sections.map((section) => section.id);

  /** Takes the selected choice indexes of each section in turn. Index 1 is correct. */
  async function answerQuestions(...answers: number[][]): Promise<void> {
    for (const [sectionIndex, choiceIndexes] of answers.entries()) {
      for (const choiceIndex of choiceIndexes) {
        await app.data.lessons.answerQuestion(lessonId, sectionIds[sectionIndex]!, choiceIndex);
      }
    }
  }

  return { app, lessonId, sectionIds, answerQuestions };
}
