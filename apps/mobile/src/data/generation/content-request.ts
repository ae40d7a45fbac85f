import { getTheme } from '@/constants/themes';
import type { LessonListeners } from '@/data/api/api-client';
import type { LessonRequest, LessonResponse } from '@/data/api/generated';
import { sendWithRetries } from '@/data/api/retry-policy';
import type { DataContext } from '@/data/context/data-context';
import { AppError } from '@/data/errors/app-error';
import { getLessonDirectory, getLessonFilePath, SOURCE_FILE_NAME } from '@/data/lessons/lesson-paths';
import type { LessonContent, LessonRecord } from '@/data/lessons/lesson-schemas';
import { decodeSourceText } from '@/data/sources/source-files';
import type { Storage } from '@/data/storage/storage';
import { getFileExtension } from '@/lib/file-extension';

const MIME_TYPES = {
  pdf: 'application/pdf',
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
} as const;

async function readSource(storage: Storage, record: LessonRecord): Promise<LessonRequest['source']> {
  if (record.sourceName === null) return { type: 'prompt', text: record.prompt ?? '' };

  const path = getLessonFilePath(record.id, SOURCE_FILE_NAME);
  const files = await storage.listFiles(getLessonDirectory(record.id));
  if (!files.some((file) => file.path === path))
    throw new AppError('source_missing', `no file at path=${path}`);

  const extension = getFileExtension(record.sourceName);
  if (extension === 'pdf' || extension === 'pptx') {
    return { type: 'file', mimeType: MIME_TYPES[extension], dataBase64: await storage.readBase64(path) };
  }
  const text = decodeSourceText(await storage.readBytes(path));
  if (text === null) throw new AppError('unreadable_file', `file at path=${path} is not UTF-8 text`);
  return { type: 'text', text };
}

/** Sections and panels are never added or reordered, so their IDs derive from their order. */
export function createLessonContent(lessonId: string, response: LessonResponse): LessonContent {
  const getSectionId = (order: number) => `${lessonId}-section-${order}`;
  return {
    generatedTitle: response.title,
    languageTag: response.languageTag,
    summary: response.summary,
    omittedTopics: [],
    sourceErrors: [],
    sections: response.sections.map((section, order) => ({
      ...section,
      keyTerms: [],
      question: null,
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
      shot: 'two_shot',
      figure: null,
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
