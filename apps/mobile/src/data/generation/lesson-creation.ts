import type { DataContext } from '@/data/context/data-context';
import { getLessonFilePath, SOURCE_FILE_NAME } from '@/data/lessons/lesson-paths';
import {
  createEmptyContent,
  type LessonRecord,
  MAX_TITLE_LENGTH,
  PROGRESS_STEPS,
} from '@/data/lessons/lesson-schemas';
import { summarizeContent, summarizeDeck } from '@/data/lessons/lesson-summary';
import { truncateText } from '@/lib/text';

export interface NewLesson {
  source: { type: 'prompt'; text: string } | { type: 'file'; name: string; path: string };
  themeId: string;
  focus: string | null;
}

/** The title that is displayed until the content supplies one. */
function getInitialTitle(source: NewLesson['source']): string {
  const text = source.type === 'prompt' ? source.text : source.name.replace(/\.[^.]*$/, '');
  return truncateText(text.replace(/\s+/g, ' ').trim() || 'Untitled lesson', MAX_TITLE_LENGTH);
}

/** The repository assigns `sequenceNumber`. */
export function createLessonRecord(id: string, { source, themeId, focus }: NewLesson): LessonRecord {
  const now = new Date().toISOString();
  return {
    id,
    sequenceNumber: 0,
    title: getInitialTitle(source),
    isRenamed: false,
    themeId,
    sourceType: source.type,
    sourceName: source.type === 'file' ? source.name : null,
    sourceFileNames: source.type === 'file' ? [SOURCE_FILE_NAME] : [],
    prompt: source.type === 'prompt' ? source.text : null,
    focus,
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

/** Stores a lesson with status `generating` and a copy of its source file, and returns its ID. */
export async function storeNewLesson(
  { repository, storage, createUuid }: DataContext,
  newLesson: NewLesson,
): Promise<string> {
  const { source } = newLesson;
  const record = createLessonRecord(createUuid(), newLesson);
  await repository.addLesson({ record }, async () => {
    if (source.type === 'file')
      await storage.copyFile(source.path, getLessonFilePath(record.id, SOURCE_FILE_NAME));
  });
  return record.id;
}
