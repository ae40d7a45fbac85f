import type { LessonContent } from '@/data/lessons/lesson-schemas';

export const SOURCE_ERROR = 'Page 5 says that the oxygen comes from carbon dioxide. It comes from water.';

/** Adds what only a lesson made from notes has: a mistake in them, and a topic that did not fit. */
export function addSourceNotes(content: LessonContent): LessonContent {
  return {
    ...content,
    sourceErrors: [SOURCE_ERROR],
    omittedTopics: [{ topic: 'Limiting factors', sourcePages: [12, 13] }],
  };
}
