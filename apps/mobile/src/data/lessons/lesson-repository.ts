import { batch, observable, ObservableHint } from '@legendapp/state';
import pLimit from 'p-limit';

import { AppError, type AppErrorCode, getErrorCode } from '@/data/errors/app-error';
import { createLoadTracker } from '@/data/storage/load-tracker';
import type { Storage } from '@/data/storage/storage';

import { trackDeckActivity } from './deck-activity';
import type { DeckState, DeckStates } from './deck-schemas';
import { findLessonIds, LESSONS_DIRECTORY } from './lesson-paths';
import type { LessonContent, LessonRecord } from './lesson-schemas';
import type { StoredSnapshot } from './lesson-snapshot';
import { createLessonStorage } from './lesson-storage';
import { deriveRecord, type LessonValues } from './lesson-summary';
import type { TaskRegistry } from './task-registry';

/** A stored lesson whose record is corrupt or has a newer schema version. */
export interface UnreadableLesson {
  lessonId: string;
  errorCode: AppErrorCode;
}

export interface LessonChanges extends Omit<LessonValues, 'record'> {
  record?: Partial<LessonRecord>;
  /** New image files, by name. A name must be unused, so that the image it replaces stays valid. */
  images?: Record<string, Uint8Array>;
}

/** The lessons in memory and on disk. Memory changes only after its write is committed. */
export function createLessonRepository(storage: Storage, tasks: TaskRegistry) {
  const lessonStorage = createLessonStorage(storage);
  const writeQueue = pLimit(1);
  /** Newest first. Changes only when a lesson is added or removed. */
  const lessonIds$ = observable<string[]>([]);
  // Opaque values get no Legend State node per key. A node per record would slow launch.
  const records$ = observable(ObservableHint.opaque<Record<string, LessonRecord>>({}));
  const deckStates$ = observable<DeckStates>({});
  const contents$ = observable<Record<string, LessonContent>>({});
  const unreadableLessons$ = observable<UnreadableLesson[]>([]);
  const { loadStatus$, loadData: loadLibrary } = createLoadTracker(readLibrary);

  function hasLesson(lessonId: string): boolean {
    return records$.peek()[lessonId] !== undefined;
  }

  /** Unlike `hasLesson`, this includes unreadable lessons. */
  function isLessonStored(id: string): boolean {
    return hasLesson(id) || unreadableLessons$.peek().some(({ lessonId }) => lessonId === id);
  }

  function getRecord(lessonId: string): LessonRecord {
    const record = records$.peek()[lessonId];
    if (!record) throw new AppError('lesson_missing', `no record for lessonId=${lessonId}`);
    return record;
  }

  function publishRecords(records: LessonRecord[]): void {
    records$.set(ObservableHint.opaque(Object.fromEntries(records.map((record) => [record.id, record]))));
  }

  function publishLesson({ record, content, deck }: LessonValues): void {
    batch(() => {
      if (!hasLesson(record.id)) lessonIds$.set((lessonIds) => [record.id, ...lessonIds]);
      records$.set(ObservableHint.opaque({ ...records$.peek(), [record.id]: record }));
      if (content) contents$.assign({ [record.id]: content });
      if (deck)
        deckStates$.assign({ [record.id]: ObservableHint.opaque<DeckState>({ status: 'loaded', deck }) });
    });
  }

  async function readLibrary(): Promise<void> {
    const library = await writeQueue(lessonStorage.readLibrary);
    const records: LessonRecord[] = [];
    const unreadableLessons: UnreadableLesson[] = [];
    library.lessonIds.forEach((lessonId, index) => {
      const record = library.records[index];
      if (record instanceof AppError) unreadableLessons.push({ lessonId, errorCode: record.code });
      else if (record)
        records.push(record.status === 'generating' ? { ...record, status: 'interrupted' } : record);
    });
    records.sort((first, second) => second.sequenceNumber - first.sequenceNumber);

    batch(() => {
      publishRecords(records);
      lessonIds$.set(records.map((record) => record.id));
      unreadableLessons$.set(unreadableLessons);
    });
    // Writing the content again derives the record from it, and deletes partially written images.
    await Promise.allSettled(library.dirtyIds.map((id) => updateContent(id, (content) => content)));
  }

  /** Reads the content unless it is in memory. It is empty until its first part is saved. */
  async function loadContent(lessonId: string): Promise<LessonContent> {
    const content = contents$.peek()[lessonId] ?? (await lessonStorage.readContent(getRecord(lessonId)));
    // An update or deletion during the read takes precedence.
    if (hasLesson(lessonId) && !contents$.peek()[lessonId]) contents$.assign({ [lessonId]: content });
    return contents$.peek()[lessonId] ?? content;
  }

  /** Reads the deck unless it is in memory. A failure is reported in the returned state. */
  async function loadDeck(lessonId: string): Promise<DeckState | undefined> {
    const shouldRead = () => hasLesson(lessonId) && deckStates$.peek()[lessonId]?.status !== 'loaded';
    if (shouldRead()) {
      const deckState = await lessonStorage.readDeck(lessonId).then<DeckState, DeckState>(
        (deck) => ({ status: 'loaded', deck }),
        (error: unknown) => ({ status: 'failed', errorCode: getErrorCode(error) }),
      );
      if (shouldRead()) deckStates$.assign({ [lessonId]: ObservableHint.opaque(deckState) });
    }
    return deckStates$.peek()[lessonId];
  }

  /** Reads a whole lesson between two writes, and keeps none of it in memory. */
  function readSnapshot(lessonId: string): Promise<StoredSnapshot> {
    return writeQueue(() => lessonStorage.readSnapshot(getRecord(lessonId)));
  }

  async function requireLibrary(): Promise<void> {
    await loadLibrary();
    if (loadStatus$.peek() !== 'loaded') throw new AppError('storage_read_failed', 'loadStatus=failed');
  }

  /** Stores a lesson whole or not at all, as the newest. `writeFiles` fills the lesson's directory. */
  async function addLesson(values: LessonValues, writeFiles: () => Promise<void>): Promise<void> {
    await requireLibrary();
    await writeQueue(async () => {
      const { id } = values.record;
      if (isLessonStored(id)) throw new AppError('unexpected', `lessonId=${id} is already stored`);
      const [newestId] = lessonIds$.peek();
      const nextNumber = newestId ? getRecord(newestId).sequenceNumber + 1 : 1;
      // A restored lesson keeps the number on its cover if that is still free.
      const sequenceNumber = Math.max(nextNumber, values.record.sequenceNumber);
      const newValues = { ...values, record: { ...deriveRecord(values), sequenceNumber } };
      await lessonStorage.writeNewLesson(newValues, writeFiles);
      // Content and deck are read on demand, so that memory does not grow during a restore.
      publishLesson({ record: newValues.record });
    });
  }

  /**
   * Applies the changes that `transform` returns as one recoverable step; `null` changes nothing.
   * No other write runs meanwhile, so `transform` can await `loadContent` and `loadDeck`, but no write.
   */
  function updateLesson(
    lessonId: string,
    transform: (record: LessonRecord) => LessonChanges | null | Promise<LessonChanges | null>,
  ): Promise<void> {
    return writeQueue(async () => {
      const changes = await transform(getRecord(lessonId));
      if (!changes) return;
      const { content, deck, images = {} } = changes;
      const now = new Date();
      const previousRecord = getRecord(lessonId);
      const changedRecord = { ...previousRecord, ...changes.record, updatedAt: now.toISOString() };
      const derivedRecord = deriveRecord({ record: changedRecord, content, deck });
      const record = deck ? trackDeckActivity(previousRecord, derivedRecord, now) : derivedRecord;
      const values = { record, content, deck };
      await lessonStorage.writeUpdate(values, images, () => publishLesson(values));
    });
  }

  function updateRecord(lessonId: string, record: Partial<LessonRecord>): Promise<void> {
    return updateLesson(lessonId, () => ({ record }));
  }

  function updateContent(lessonId: string, transform: (content: LessonContent) => LessonContent) {
    return updateLesson(lessonId, async () => ({ content: transform(await loadContent(lessonId)) }));
  }

  /** Changes the record in memory only, to report a failure that cannot be written. */
  function publishRecordChanges(lessonId: string, changes: Partial<LessonRecord>): void {
    if (hasLesson(lessonId)) publishLesson({ record: { ...getRecord(lessonId), ...changes } });
  }

  function removeFromMemory(lessonIds: string[]): void {
    const removedIds = new Set(lessonIds);
    batch(() => {
      lessonIds$.set((currentIds) => currentIds.filter((lessonId) => !removedIds.has(lessonId)));
      unreadableLessons$.set((lessons) => lessons.filter(({ lessonId }) => !removedIds.has(lessonId)));
      publishRecords(Object.values(records$.peek()).filter(({ id }) => !removedIds.has(id)));
      for (const lessonId of lessonIds) {
        contents$[lessonId]?.delete();
        deckStates$[lessonId]?.delete();
      }
    });
    // A task that writes after this fails with `lesson_missing`, so it recreates nothing.
    for (const lessonId of lessonIds) void tasks.abortTasks(lessonId);
  }

  function deleteLesson(lessonId: string): Promise<void> {
    return writeQueue(() => lessonStorage.deleteLessons([lessonId], () => removeFromMemory([lessonId])));
  }

  /** Also deletes unreadable lessons, and data whose record is missing. */
  function deleteAllLessons(): Promise<void> {
    return writeQueue(async () => {
      const lessonIds = findLessonIds(await storage.listKeys());
      await lessonStorage.deleteLessons(lessonIds, () => removeFromMemory(lessonIds));
      await storage.deletePath(LESSONS_DIRECTORY);
    });
  }

  return {
    lessonIds$,
    records$,
    contents$,
    deckStates$,
    unreadableLessons$,
    loadStatus$,
    hasLesson,
    isLessonStored,
    countStoredLessons: () => lessonIds$.peek().length + unreadableLessons$.peek().length,
    getRecord,
    loadLibrary,
    requireLibrary,
    loadContent,
    loadDeck,
    readSnapshot,
    addLesson,
    updateLesson,
    updateRecord,
    updateContent,
    publishRecordChanges,
    deleteLesson,
    deleteAllLessons,
  };
}

export type LessonRepository = ReturnType<typeof createLessonRepository>;
