import { observable, ObservableHint } from '@legendapp/state';
import pLimit from 'p-limit';

import type { DataContext } from '@/data/context/data-context';
import { AppError } from '@/data/errors/app-error';
import { CONTENT_FORMAT, FOLDED_CONTENT_FORMAT } from '@/data/lessons/lesson-formats';
import { getLessonKey } from '@/data/lessons/lesson-paths';
import type { LessonContent } from '@/data/lessons/lesson-schemas';
import { foldContent } from '@/data/lessons/searched-texts';
import { createLoadTracker } from '@/data/storage/load-tracker';
import { splitIntoBatches } from '@/lib/batches';

import { createSearchDocument, type SearchDocument } from './search-document';

// A batch is parsed in one task, so its size bounds the delay of a keystroke.
export const FOLDED_CONTENT_BATCH_SIZE = 100;
const CONTENT_BATCH_SIZE = 25;
/** One batch is read while another is parsed. Keep it low: AsyncStorage can resolve them in one task. */
const MAX_CONCURRENT_BATCHES = 2;
/** While loading. Each update searches every loaded lesson again. */
const UPDATE_INTERVAL_MS = 250;

/** The searchable text of all lessons. Empty until `loadIndex`; from then on it follows every change. */
export function createSearchIndex({ repository, storage }: DataContext) {
  const { lessonIds$, records$, contents$ } = repository;
  /** In Library order. Opaque, so that Legend State does not compare the documents field by field. */
  const index$ = observable(ObservableHint.opaque({ documents: [] as SearchDocument[] }));
  let documentsById = new Map<string, SearchDocument>();
  const foldedContents = new WeakMap<LessonContent, string>();
  let isObserving = false;
  let nextUpdateTime = 0;

  function foldContentInMemory(lessonId: string): string | undefined {
    const content = contents$.peek()[lessonId];
    if (content && !foldedContents.has(content)) foldedContents.set(content, foldContent(content));
    return content && foldedContents.get(content);
  }

  /** Content in memory takes precedence over `storedContent`, which can predate an edit. */
  function updateDocument(lessonId: string, storedContent?: string): SearchDocument {
    const previousDocument = documentsById.get(lessonId);
    const title = records$.peek()[lessonId]?.title ?? '';
    const content = foldContentInMemory(lessonId) ?? previousDocument?.foldedContent ?? storedContent;
    if (previousDocument?.title === title && previousDocument.foldedContent === content)
      return previousDocument;

    const document = createSearchDocument(lessonId, title, content);
    documentsById.set(lessonId, document);
    return document;
  }

  function updateIndex(): void {
    const previousDocuments = index$.peek().documents;
    const documents = lessonIds$.peek().map((lessonId) => updateDocument(lessonId));
    const hasChanged =
      documents.length !== previousDocuments.length ||
      documents.some((document, index) => document !== previousDocuments[index]);
    if (!hasChanged) return;

    // Releases the text of deleted lessons.
    documentsById = new Map(documents.map((document) => [document.lessonId, document]));
    index$.set(ObservableHint.opaque({ documents }));
  }

  function observeLessons(): void {
    if (isObserving) return;
    isObserving = true;
    records$.onChange(updateIndex);
    contents$.onChange(updateIndex);
    // An imported lesson has no content in memory.
    lessonIds$.onChange(() => void Promise.allSettled([readDocuments()]));
    updateIndex();
  }

  async function readFoldedContents(lessonIds: string[]): Promise<void> {
    const keys = lessonIds.map((lessonId) => getLessonKey(lessonId, 'search'));
    const values = await storage.readValues(keys, FOLDED_CONTENT_FORMAT);
    lessonIds.forEach((lessonId, index) => {
      const value = values[index];
      if (typeof value === 'string') updateDocument(lessonId, value);
    });
  }

  /** A lesson whose content is missing or corrupt stays searchable by its title. */
  async function readContents(lessonIds: string[]): Promise<void> {
    const keys = lessonIds.map((lessonId) => getLessonKey(lessonId, 'content'));
    const values = await storage.readValues(keys, CONTENT_FORMAT);
    lessonIds.forEach((lessonId, index) => {
      const value = values[index];
      updateDocument(lessonId, !value || value instanceof AppError ? '' : foldContent(value));
    });
  }

  /** Calls `readBatch` for the lessons that have no `foldedContent` yet. */
  function readInBatches(readBatch: (lessonIds: string[]) => Promise<void>, batchSize: number) {
    async function loadBatch(batchIds: string[]): Promise<void> {
      await readBatch(batchIds);
      if (performance.now() < nextUpdateTime) return;
      nextUpdateTime = performance.now() + UPDATE_INTERVAL_MS;
      updateIndex();
    }

    const lessonIds = lessonIds$.peek().filter((id) => documentsById.get(id)?.foldedContent === undefined);
    const readQueue = pLimit(MAX_CONCURRENT_BATCHES);
    return Promise.allSettled(
      splitIntoBatches(lessonIds, batchSize).map((batchIds) => readQueue(loadBatch, batchIds)),
    );
  }

  async function readDocuments(): Promise<void> {
    observeLessons();
    await repository.loadLibrary();

    await readInBatches(readFoldedContents, FOLDED_CONTENT_BATCH_SIZE);
    // This leaves format 1 lessons, which store no folded content, and those whose value was unreadable.
    const results = await readInBatches(readContents, CONTENT_BATCH_SIZE);
    updateIndex();

    if (repository.loadStatus$.peek() === 'failed' || results.some(({ status }) => status === 'rejected')) {
      throw new AppError('storage_read_failed', 'failed to read the records or a content batch');
    }
  }

  const { loadStatus$, loadData } = createLoadTracker(readDocuments);
  return { index$, loadStatus$, loadIndex: loadData };
}
