import { getTheme } from '@/constants/themes';
import type { LessonListeners } from '@/data/api/api-client';
import type { LessonRequest, LessonResponse } from '@/data/api/generated';
import { sendWithRetries } from '@/data/api/retry-policy';
import type { DataContext } from '@/data/context/data-context';
import type { LessonContent, LessonRecord } from '@/data/lessons/lesson-schemas';
import { readSource } from '@/data/sources/lesson-source';

/** Sections and panels are never added or reordered, so their IDs derive from their order. */
export function createLessonContent(lessonId: string, response: LessonResponse): LessonContent {
  const getSectionId = (order: number) => `${lessonId}-section-${order}`;
  return {
    generatedTitle: response.title,
    languageTag: response.languageTag,
    summary: response.summary,
    omittedTopics: response.omittedTopics,
    sourceErrors: response.sourceErrors,
    sections: response.sections.map((section, order) => ({
      ...section,
      question: section.question && { ...section.question, selectedChoiceIndexes: [] },
      id: getSectionId(order),
      lessonId,
      order,
    })),
    panels: response.panels.map(({ sectionIndex, ...panel }, order) => ({
      ...panel,
      id: `${lessonId}-panel-${order}`,
      lessonId,
      sectionId: getSectionId(sectionIndex),
      order,
      imageName: null,
      imageStatus: 'pending',
    })),
  };
}

export async function requestContent(
  { api, storage, system }: DataContext,
  record: LessonRecord,
  signal: AbortSignal,
  listeners: LessonListeners,
): Promise<LessonContent> {
  const theme = getTheme(record.themeId);
  const request: LessonRequest = {
    source: await readSource(storage, record),
    themeId: theme.id,
    storyVoice: theme.storyVoice,
    characters: theme.characters,
    focus: record.focus,
  };
  const sendRequest = () => api.generateLesson(request, signal, listeners);
  const response = await sendWithRetries(sendRequest, { requestType: 'text', system, signal });
  return createLessonContent(record.id, response);
}
