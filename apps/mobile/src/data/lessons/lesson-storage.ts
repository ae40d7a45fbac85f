import { z } from 'zod';

import { AppError, ignoreErrorCodes } from '@/data/errors/app-error';
import type { Storage } from '@/data/storage/storage';
import { serializeStoredValue } from '@/data/storage/stored-value';

import type { Deck } from './deck-schemas';
import { CONTENT_FORMAT, DECK_FORMAT, FOLDED_CONTENT_FORMAT, RECORD_FORMAT } from './lesson-formats';
import {
  findLessonIds,
  getLessonDirectory,
  getLessonFilePath,
  getLessonKey,
  IMAGE_EXTENSION,
  listLessonKeys,
} from './lesson-paths';
import {
  createEmptyContent,
  hasContent,
  type LessonContent,
  type LessonRecord,
  type Panel,
} from './lesson-schemas';
import { readImages, type StoredSnapshot } from './lesson-snapshot';
import type { LessonValues } from './lesson-summary';
import { foldContent } from './searched-texts';

/** The IDs of the lessons that launch deletes. Format 1 stored `null`, for the key's own lesson. */
const TOMBSTONE_FORMAT = { schema: z.array(z.string()).nullable(), upgrades: [] };
/** The serialized values of a committed update, by key; `null` while its images are being written. */
const JOURNAL_FORMAT = { schema: z.record(z.string(), z.string()).nullable(), upgrades: [] };

/** The record is last, because launch lists a lesson by its record. */
export function serializeLesson({ record, content, deck }: LessonValues): Record<string, string> {
  return {
    ...(content && {
      [getLessonKey(record.id, 'content')]: serializeStoredValue(CONTENT_FORMAT, content),
      [getLessonKey(record.id, 'search')]: serializeStoredValue(FOLDED_CONTENT_FORMAT, foldContent(content)),
    }),
    ...(deck && { [getLessonKey(record.id, 'cards')]: serializeStoredValue(DECK_FORMAT, deck) }),
    [getLessonKey(record.id, 'record')]: serializeStoredValue(RECORD_FORMAT, record),
  };
}

/** The order of reads and writes that keeps a lesson whole after a kill. Only the repository calls it. */
export function createLessonStorage(storage: Storage) {
  /** By lesson ID, the journals that are committed but not yet applied, as on a full disk. */
  const journals = new Map<string, Record<string, string>>();
  /** The lesson IDs of each deletion that is committed but not finished. */
  const pendingDeletions = new Set<string[]>();

  async function writeTexts(textsByKey: Record<string, string>): Promise<void> {
    for (const [key, text] of Object.entries(textsByKey)) await storage.writeText(key, text);
  }

  async function applyJournal(lessonId: string): Promise<void> {
    await writeTexts(journals.get(lessonId) ?? {});
    journals.delete(lessonId);
  }

  /** Deletes finished sources and, if `content` is given, replaced or partially written images. */
  async function deleteUnreferencedFiles({ record, content }: LessonValues): Promise<void> {
    const imageNames = content?.panels.flatMap((panel) => panel.imageName ?? []) ?? [];
    const fileNames = [...record.sourceFileNames, ...imageNames];
    const paths = fileNames.map((fileName) => getLessonFilePath(record.id, fileName));
    for (const { path } of await storage.listFiles(getLessonDirectory(record.id))) {
      const isReferenced = paths.includes(path) || (!content && path.endsWith(IMAGE_EXTENSION));
      if (!isReferenced) await storage.deletePath(path);
    }
  }

  /** The journal write commits the update. Until then, a failure changes nothing. */
  async function writeUpdate(
    values: LessonValues,
    images: Record<string, Uint8Array>,
    onCommit: () => void,
  ): Promise<void> {
    const lessonId = values.record.id;
    const journalKey = getLessonKey(lessonId, 'dirty');
    const textsByKey = serializeLesson(values);
    await applyJournal(lessonId);
    for (const [imageName, bytes] of Object.entries(images)) {
      await storage.writeValue(journalKey, JOURNAL_FORMAT, null);
      await storage.writeBytes(getLessonFilePath(lessonId, imageName), bytes);
    }
    await storage.writeValue(journalKey, JOURNAL_FORMAT, textsByKey);
    journals.set(lessonId, textsByKey);
    onCommit();

    try {
      await applyJournal(lessonId);
      await deleteUnreferencedFiles(values);
      await storage.deleteKeys([journalKey]);
    } catch {
      // The update is saved in the journal. The next update or launch applies it.
    }
  }

  async function writeNewLesson(values: LessonValues, writeFiles: () => Promise<void>): Promise<void> {
    const lessonId = values.record.id;
    // An import can reuse the ID of a deleted lesson, whose tombstone would delete it at the next launch.
    for (const ids of pendingDeletions) if (ids.includes(lessonId)) await deleteLessons(ids);
    try {
      await storage.writeValue(getLessonKey(lessonId, 'tombstone'), TOMBSTONE_FORMAT, [lessonId]);
      await writeFiles();
      await writeTexts(serializeLesson(values));
      await storage.deleteKeys([getLessonKey(lessonId, 'tombstone')]);
    } catch (error) {
      await deleteLessons([lessonId]);
      throw error;
    }
  }

  async function deleteLessons(lessonIds: string[], onCommit?: () => void): Promise<void> {
    if (!lessonIds[0]) return;
    const tombstoneKey = getLessonKey(lessonIds[0], 'tombstone');
    const writeTombstone = () => storage.writeValue(tombstoneKey, TOMBSTONE_FORMAT, lessonIds);
    const deleteFiles = () => Promise.all(lessonIds.map(getLessonDirectory).map(storage.deletePath));
    const deleteKeys = () => storage.deleteKeys(lessonIds.flatMap(listLessonKeys));

    try {
      await writeTombstone();
    } catch {
      // On a full disk, deleting the files can make room for the tombstone. If not, it is omitted.
      await deleteFiles();
      await writeTombstone().catch(deleteKeys);
    }
    for (const lessonId of lessonIds) journals.delete(lessonId);
    pendingDeletions.add(lessonIds);
    onCommit?.();

    await deleteFiles();
    await deleteKeys();
    await storage.deleteKeys([tombstoneKey]);
    pendingDeletions.delete(lessonIds);
  }

  /** Completes the deletions and updates of the previous process, then reads every record. */
  async function readLibrary() {
    const keys = await storage.listKeys();
    const deletions: string[][] = [];
    for (const lessonId of findLessonIds(keys, 'tombstone')) {
      const [ids] = await storage.readValues([getLessonKey(lessonId, 'tombstone')], TOMBSTONE_FORMAT);
      deletions.push(Array.isArray(ids) ? ids : [lessonId]);
    }
    const deletedIds = new Set(deletions.flat());
    const lessonIds = findLessonIds(keys, 'record').filter((lessonId) => !deletedIds.has(lessonId));
    const dirtyIds = findLessonIds(keys, 'dirty').filter((lessonId) => !deletedIds.has(lessonId));

    for (const lessonId of dirtyIds) {
      const [journal] = await storage.readValues([getLessonKey(lessonId, 'dirty')], JOURNAL_FORMAT);
      if (journal && !(journal instanceof AppError)) journals.set(lessonId, journal);
    }
    // A failed step keeps its marker for the next launch, and must not block the other lessons.
    await Promise.allSettled([...deletions.map((ids) => deleteLessons(ids)), ...dirtyIds.map(applyJournal)]);

    const recordKeys = lessonIds.map((lessonId) => getLessonKey(lessonId, 'record'));
    const pendingTexts = Object.assign({}, ...journals.values());
    const records = await storage.readValues(recordKeys, RECORD_FORMAT, pendingTexts);
    return { lessonIds, dirtyIds, records };
  }

  function readDeck(lessonId: string): Promise<Deck | null> {
    return storage.readValue(getLessonKey(lessonId, 'cards'), DECK_FORMAT, journals.get(lessonId));
  }

  /** A panel whose image file is missing is `failed`. */
  async function readContent(record: LessonRecord): Promise<LessonContent> {
    const [content, files] = await Promise.all([
      storage.readValue(getLessonKey(record.id, 'content'), CONTENT_FORMAT, journals.get(record.id)),
      storage.listFiles(getLessonDirectory(record.id)),
    ]);
    if (!content) {
      if (hasContent(record)) throw new AppError('data_corrupt', `no content for lessonId=${record.id}`);
      return createEmptyContent();
    }
    const paths = files.filter((file) => file.sizeBytes > 0).map((file) => file.path);
    const panels = content.panels.map((panel): Panel => {
      if (panel.imageName === null) return panel;
      const hasImage = paths.includes(getLessonFilePath(record.id, panel.imageName));
      return { ...panel, imageStatus: hasImage ? 'done' : 'failed' };
    });
    return { ...content, panels };
  }

  async function readSnapshot(record: LessonRecord): Promise<StoredSnapshot> {
    const content = await readContent(record);
    const deck = await readDeck(record.id).catch(ignoreErrorCodes('data_corrupt'));
    const images = await readImages(content, (name) => storage.readBytes(getLessonFilePath(record.id, name)));
    return { record, content, deck: deck ?? undefined, images, isDeckCorrupt: deck === undefined };
  }

  return { readLibrary, readContent, readDeck, readSnapshot, writeNewLesson, writeUpdate, deleteLessons };
}
