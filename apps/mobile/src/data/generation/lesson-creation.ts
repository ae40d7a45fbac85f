import type { DataContext } from '@/data/context/data-context';
import { getLessonFilePath, SOURCE_FILE_NAME } from '@/data/lessons/lesson-paths';
import {
  createEmptyContent,
  type LessonRecord,
  MAX_TITLE_LENGTH,
  PROGRESS_STEPS,
} from '@/data/lessons/lesson-schemas';
import { summarizeContent, summarizeDeck } from '@/data/lessons/lesson-summary';
import type { EducationLevel, PageRange, SourceFormat } from '@/data/lessons/request-schemas';
import { truncateText } from '@/lib/text';

interface NewFileSource {
  type: 'file';
  name: string;
  format: SourceFormat;
  /** One file, or photos in reading order. */
  paths: string[];
  pageRanges: PageRange[] | null;
}

export interface NewLesson {
  source: { type: 'prompt'; text: string } | NewFileSource;
  themeId: string;
  focus: string | null;
  courseId?: string | null;
  languageTag?: string | null;
  educationLevel?: EducationLevel | null;
  /** A name that the learner gave, which the model's title does not replace. */
  title?: string;
}

/** The name has no extension, because `IMAGE_EXTENSION` marks a panel's image. */
function getSourceFileName({ format }: NewFileSource, fileIndex: number): string {
  return format === 'photos' ? `${SOURCE_FILE_NAME}-${fileIndex + 1}` : SOURCE_FILE_NAME;
}

/** The title that is displayed until the content supplies one. */
function getInitialTitle(source: NewLesson['source']): string {
  const text = source.type === 'prompt' ? source.text : source.name.replace(/\.[a-z]{1,4}$|\.markdown$/i, '');
  return truncateText(text.replace(/\s+/g, ' ').trim() || 'Untitled lesson', MAX_TITLE_LENGTH);
}

/** The repository assigns `sequenceNumber`. */
export function createLessonRecord(id: string, newLesson: NewLesson): LessonRecord {
  const { source, themeId, focus, languageTag = null, educationLevel = null, title } = newLesson;
  const file = source.type === 'file' ? source : null;
  const now = new Date().toISOString();
  return {
    id,
    sequenceNumber: 0,
    title: title ?? getInitialTitle(source),
    isRenamed: title !== undefined,
    themeId,
    courseId: newLesson.courseId ?? null,
    sourceType: source.type,
    sourceName: file?.name ?? null,
    sourceFormat: file?.format ?? null,
    sourceFileNames: file?.paths.map((_path, fileIndex) => getSourceFileName(file, fileIndex)) ?? [],
    pageRanges: file?.pageRanges ?? null,
    prompt: source.type === 'prompt' ? source.text : null,
    focus,
    requestedLanguageTag: languageTag,
    educationLevel,
    status: 'generating',
    progressStep: PROGRESS_STEPS.reading,
    errorCode: null,
    ...summarizeContent(createEmptyContent()),
    deckSummary: summarizeDeck(null),
    lastPanelIndex: null,
    lastReadAt: null,
    finishedAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** Stores a lesson with status `generating` and a copy of its source files, and returns its ID. */
export async function storeNewLesson(
  { repository, storage, createUuid }: DataContext,
  newLesson: NewLesson,
): Promise<string> {
  const { source } = newLesson;
  const record = createLessonRecord(createUuid(), newLesson);
  await repository.addLesson({ record }, async () => {
    if (source.type !== 'file') return;
    for (const [fileIndex, path] of source.paths.entries()) {
      await storage.copyFile(path, getLessonFilePath(record.id, getSourceFileName(source, fileIndex)));
    }
  });
  return record.id;
}
