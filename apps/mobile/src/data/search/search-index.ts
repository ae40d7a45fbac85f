import { observable, ObservableHint } from '@legendapp/state';
import pLimit from 'p-limit';

import type { DataContext } from '@/data/context/data-context';
import { AppError } from '@/data/errors/app-error';
import { CONTENT_FORMAT } from '@/data/lessons/lesson-formats';
import { getLessonKey } from '@/data/lessons/lesson-paths';
import { createEmptyContent, type LessonContent } from '@/data/lessons/lesson-schemas';
import { createLoadTracker } from '@/data/storage/load-tracker';
import { splitIntoBatches } from '@/lib/batches';

import {
  createSearchDocument,
  createSearchedContent,
  type SearchDocument,
  type SearchedContent,
} from './search-document';

/** A batch is parsed and folded in one task, so its size bounds the delay of a keystroke. */
export const CONTENT_BATCH_SIZE = 25;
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
  const searchedContents = new WeakMap<LessonContent, SearchedContent>();
  let isObserving = false;
  let nextUpdateTime = 0;

  function getContentInMemory(lessonId: string): SearchedContent | undefined {
    const content = contents$.peek()[lessonId];
    if (content && !searchedContents.has(content))
      searchedContents.set(content, createSearchedContent(content));
    return content && searchedContents.get(content);
  }

  /** Content in memory takes precedence over `storedContent`, which can predate an edit. */
  function updateDocument(lessonId: string, storedContent?: SearchedContent): SearchDocument {
    const previousDocument = documentsById.get(lessonId);
    const title = records$.peek()[lessonId]?.title ?? '';
    const content = getContentInMemory(lessonId) ?? previousDocument?.content ?? storedContent;
    if (previousDocument?.title === title && previousDocument.content === content) return previousDocument;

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
    lessonIds$.onChange(() => void Promise.allSettled([readContents()]));
    updateIndex();
  }

  /** A lesson whose content is missing or corrupt stays searchable by its title. */
  async function loadBatch(lessonIds: string[]): Promise<void> {
    const keys = lessonIds.map((lessonId) => getLessonKey(lessonId, 'content'));
    const values = await storage.readValues(keys, CONTENT_FORMAT);
    lessonIds.forEach((lessonId, index) => {
      const value = values[index];
      const content = !value || value instanceof AppError ? createEmptyContent() : value;
      updateDocument(lessonId, createSearchedContent(content));
    });
    if (performance.now() < nextUpdateTime) return;
    nextUpdateTime = performance.now() + UPDATE_INTERVAL_MS;
    updateIndex();
  }

  async function readContents(): Promise<void> {
    observeLessons();
    await repository.loadLibrary();

    const lessonIds = lessonIds$.peek().filter((lessonId) => !documentsById.get(lessonId)?.content);
    const readQueue = pLimit(MAX_CONCURRENT_BATCHES);
    const results = await Promise.allSettled(
      splitIntoBatches(lessonIds, CONTENT_BATCH_SIZE).map((batchIds) => readQueue(loadBatch, batchIds)),
    );
    updateIndex();

    if (repository.loadStatus$.peek() === 'failed' || results.some(({ status }) => status === 'rejected')) {
      throw new AppError('storage_read_failed', 'failed to read the records or a content batch');
    }
  }

  const { loadStatus$, loadData } = createLoadTracker(readContents);
  return { index$, loadStatus$, loadIndex: loadData };
}
