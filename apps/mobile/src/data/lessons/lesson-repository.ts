import { batch, observable, ObservableHint } from '@legendapp/state';

import { AppError, type AppErrorCode } from '@/data/errors/app-error';
import type { Storage } from '@/data/storage/storage';

import { getLessonDirectory, getLessonKey } from './lesson-paths';
import { createLessonQueues } from './lesson-queues';
import {
  hasContent,
  type LessonContent,
  lessonContentSchema,
  type LessonRecord,
  lessonRecordSchema,
  type Panel,
} from './lesson-schemas';

/** A stored lesson whose record is corrupt or has a newer schema version. */
export interface UnreadableLesson {
  lessonId: string;
  errorCode: AppErrorCode;
}

/** The in-memory lessons and their persistence. Memory changes only after its write succeeds. */
export function createLessonRepository(storage: Storage) {
  /** Newest first. Changes only when a lesson is added or removed. */
  const lessonIds$ = observable<string[]>([]);
  const records$ = observable<Record<string, LessonRecord>>({});
  const contents$ = observable<Record<string, LessonContent>>({});
  const unreadableLessons$ = observable<UnreadableLesson[]>([]);
  const { runExclusive, runExclusiveForAll } = createLessonQueues();

  function getRecord(lessonId: string): LessonRecord {
    const record = records$.peek()[lessonId];
    if (!record) throw new AppError('lesson_missing', `no record for lessonId=${lessonId}`);
    return record;
  }

  /** Opaque, so that Legend State creates no node per field, which slows the launch of a large library. */
  function publishRecord(record: LessonRecord): void {
    records$.assign({ [record.id]: ObservableHint.opaque(record) });
  }

  async function writeRecord(record: LessonRecord): Promise<void> {
    await storage.writeValue(getLessonKey(record.id, 'record'), lessonRecordSchema, record);
  }

  async function updateRecord(lessonId: string, changes: Partial<LessonRecord>): Promise<void> {
    const record = { ...getRecord(lessonId), ...changes, updatedAt: new Date().toISOString() };
    await writeRecord(record);
    publishRecord(record);
  }

  /** Returns `null` before the content is saved. A panel whose image file is missing is `failed`. */
  async function readContent(lessonId: string): Promise<LessonContent | null> {
    const record = getRecord(lessonId);
    const cachedContent = contents$.peek()[lessonId];
    if (cachedContent) return cachedContent;

    const [storedContent, files] = await Promise.all([
      storage.readValue(getLessonKey(lessonId, 'content'), lessonContentSchema),
      storage.listFiles(getLessonDirectory(lessonId)),
    ]);
    if (!storedContent) {
      if (hasContent(record))
        throw new AppError('data_corrupt', `content of lessonId=${lessonId} is missing`);
      return null;
    }
    const panels = storedContent.panels.map((panel): Panel => {
      if (panel.imagePath === null) return panel;
      const hasImage = files.some((file) => file.path === panel.imagePath && file.sizeBytes > 0);
      return { ...panel, imageStatus: hasImage ? 'done' : 'failed' };
    });
    const content = { ...storedContent, panels };
    contents$.assign({ [lessonId]: content });
    return content;
  }

  async function requireContent(lessonId: string): Promise<LessonContent> {
    const content = await readContent(lessonId);
    if (!content) throw new AppError('unexpected', `lessonId=${lessonId} has no story yet`);
    return content;
  }

  async function writeContent(lessonId: string, content: LessonContent): Promise<void> {
    await storage.writeValue(getLessonKey(lessonId, 'content'), lessonContentSchema, content);
    contents$.assign({ [lessonId]: content });
  }

  function editRecord(lessonId: string, changes: Partial<LessonRecord>): Promise<void> {
    return runExclusive(lessonId, () => updateRecord(lessonId, changes));
  }

  function loadContent(lessonId: string): Promise<LessonContent> {
    return runExclusive(lessonId, () => requireContent(lessonId));
  }

  /** For changes that affect neither the record nor a file. */
  function editContent(
    lessonId: string,
    transform: (content: LessonContent) => LessonContent,
  ): Promise<void> {
    return runExclusive(lessonId, async () =>
      writeContent(lessonId, transform(await requireContent(lessonId))),
    );
  }

  function removeFromMemory(lessonIds: string[]): void {
    const removedIds = new Set(lessonIds);
    batch(() => {
      lessonIds$.set((currentIds) => currentIds.filter((lessonId) => !removedIds.has(lessonId)));
      unreadableLessons$.set((lessons) => lessons.filter(({ lessonId }) => !removedIds.has(lessonId)));
      for (const lessonId of lessonIds) {
        records$[lessonId]?.delete();
        contents$[lessonId]?.delete();
      }
    });
  }

  return {
    lessonIds$,
    records$,
    contents$,
    unreadableLessons$,
    getRecord,
    // These acquire the lesson's queue.
    runExclusive,
    runExclusiveForAll,
    loadContent,
    editRecord,
    editContent,
    // These are steps for an operation that holds the queue.
    publishRecord,
    writeRecord,
    updateRecord,
    readContent,
    requireContent,
    writeContent,
    removeFromMemory,
  };
}

export type LessonRepository = ReturnType<typeof createLessonRepository>;
