import { observable, ObservableHint } from '@legendapp/state';
import pLimit from 'p-limit';
import { z } from 'zod';

import type { DataContext } from '@/data/context/data-context';
import { AppError } from '@/data/errors/app-error';
import { CONTENT_FORMAT } from '@/data/lessons/lesson-formats';
import { getLessonKey } from '@/data/lessons/lesson-paths';
import { lessonContentSchema } from '@/data/lessons/lesson-schemas';
import { createLoadTracker } from '@/data/storage/load-tracker';
import { splitIntoBatches } from '@/lib/batches';

import { createSearchDocument, type SearchDocument, type TranscriptSection } from './search-document';

/** A batch is parsed and folded in one task, so its size bounds the delay of a keystroke. */
export const TRANSCRIPT_BATCH_SIZE = 25;
/** One batch is read while another is parsed. Keep it low: AsyncStorage can resolve them in one task. */
const MAX_CONCURRENT_BATCHES = 2;

const transcriptSchema = z.object({
  sections: z.array(
    lessonContentSchema.shape.sections.element.pick({ id: true, heading: true, bodyText: true }),
  ),
});

/** The searchable text of all lessons. Empty until `loadIndex`; from then on it follows every change. */
export function createSearchIndex({ repository, storage }: DataContext) {
  const { lessonIds$, records$, contents$ } = repository;
  /** In Library order. Opaque, so that Legend State does not compare the documents field by field. */
  const index$ = observable(ObservableHint.opaque({ documents: [] as SearchDocument[] }));
  let documentsById = new Map<string, SearchDocument>();
  let isObserving = false;

  /** Content in memory takes precedence over `storedSections`, which can predate an edit. */
  function updateDocument(lessonId: string, storedSections?: TranscriptSection[]): SearchDocument {
    const previousDocument = documentsById.get(lessonId);
    const title = records$.peek()[lessonId]?.title ?? '';
    const sections = contents$.peek()[lessonId]?.sections ?? previousDocument?.sections ?? storedSections;
    if (previousDocument?.title === title && previousDocument.sections === sections) return previousDocument;

    const document = createSearchDocument(lessonId, title, sections);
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
    updateIndex();
  }

  /** A lesson whose content is missing or corrupt stays searchable by its title. */
  async function loadBatch(lessonIds: string[]): Promise<void> {
    const keys = lessonIds.map((lessonId) => getLessonKey(lessonId, 'content'));
    const values = await storage.readValues(keys, { ...CONTENT_FORMAT, schema: transcriptSchema });
    lessonIds.forEach((lessonId, index) => {
      const value = values[index];
      updateDocument(lessonId, !value || value instanceof AppError ? [] : value.sections);
    });
  }

  async function readTranscripts(): Promise<void> {
    observeLessons();
    await repository.loadLibrary();

    // Sorted, so that the keys of a batch are adjacent in the store.
    const lessonIds = lessonIds$
      .peek()
      .filter((lessonId) => !documentsById.get(lessonId)?.sections)
      .sort();
    const readQueue = pLimit(MAX_CONCURRENT_BATCHES);
    const results = await Promise.allSettled(
      splitIntoBatches(lessonIds, TRANSCRIPT_BATCH_SIZE).map((batchIds) => readQueue(loadBatch, batchIds)),
    );
    updateIndex();

    if (repository.loadStatus$.peek() === 'failed' || results.some(({ status }) => status === 'rejected')) {
      throw new AppError('storage_read_failed', 'failed to read the records or a transcript batch');
    }
  }

  const { loadStatus$, loadData } = createLoadTracker(readTranscripts);
  return { index$, loadStatus$, loadIndex: loadData };
}
