import { observable, ObservableHint } from '@legendapp/state';
import { z } from 'zod';

import type { DataContext } from '@/data/data-context';
import { AppError } from '@/data/errors/app-error';
import { getLessonKey } from '@/data/lessons/lesson-paths';
import { lessonContentSchema } from '@/data/lessons/lesson-schemas';

import { createSearchDocument, type SearchDocument, type TranscriptSection } from './search-document';

/** A batch is parsed and folded in one task, so its size bounds the delay of a keystroke. */
export const TRANSCRIPT_BATCH_SIZE = 50;

const transcriptSchema = z.object({
  sections: z.array(
    lessonContentSchema.shape.sections.element.pick({ id: true, heading: true, bodyText: true }),
  ),
});

/** The searchable text of all lessons. Empty until `loadIndex`; from then on it follows every change. */
export function createSearchIndex({ repository, loader, storage }: DataContext) {
  const { lessonIds$, records$, contents$ } = repository;
  const loadStatus$ = observable<'loading' | 'loaded' | 'failed'>('loading');
  /** In Library order. Opaque, so that Legend State does not compare the documents field by field. */
  const index$ = observable(ObservableHint.opaque({ documents: [] as SearchDocument[] }));
  let runningLoad: Promise<void> | undefined;
  let isObserving = false;

  /** Content in memory takes precedence over `storedSections`, which an edit can overtake. */
  function updateDocuments(storedSections = new Map<string, TranscriptSection[]>()): void {
    const previousDocuments = index$.peek().documents;
    const documentsById = new Map(previousDocuments.map((document) => [document.lessonId, document]));
    const records = records$.peek();
    const contents = contents$.peek();

    const documents = lessonIds$.peek().map((lessonId) => {
      const document = documentsById.get(lessonId);
      const title = records[lessonId]?.title ?? '';
      const sections = contents[lessonId]?.sections ?? document?.sections ?? storedSections.get(lessonId);
      const isCurrent = document?.title === title && document.sections === sections;
      return isCurrent ? document : createSearchDocument(lessonId, title, sections);
    });

    const hasChanged =
      documents.length !== previousDocuments.length ||
      documents.some((document, index) => document !== previousDocuments[index]);
    if (hasChanged) index$.set(ObservableHint.opaque({ documents }));
  }

  function observeLessons(): void {
    if (isObserving) return;
    isObserving = true;
    records$.onChange(() => updateDocuments());
    contents$.onChange(() => updateDocuments());
    updateDocuments();
  }

  /** A lesson whose content is missing or corrupt stays searchable by its title. */
  async function loadBatch(lessonIds: string[]): Promise<void> {
    const keys = lessonIds.map((lessonId) => getLessonKey(lessonId, 'content'));
    const values = await storage.readValues(keys, transcriptSchema);
    const storedSections = new Map<string, TranscriptSection[]>();
    lessonIds.forEach((lessonId, index) => {
      const value = values[index];
      storedSections.set(lessonId, !value || value instanceof AppError ? [] : value.sections);
    });
    updateDocuments(storedSections);
  }

  async function loadTranscripts(): Promise<void> {
    loadStatus$.set('loading');
    await loader.loadLibrary();
    let hasFailed = loader.loadStatus$.peek() === 'failed';

    const { documents } = index$.peek();
    const lessonIds = documents.filter(({ sections }) => !sections).map(({ lessonId }) => lessonId);
    for (let index = 0; index < lessonIds.length; index += TRANSCRIPT_BATCH_SIZE) {
      try {
        await loadBatch(lessonIds.slice(index, index + TRANSCRIPT_BATCH_SIZE));
      } catch {
        hasFailed = true;
      }
    }
    loadStatus$.set(hasFailed ? 'failed' : 'loaded');
  }

  /** Reads the transcripts that are not indexed yet. The outcome is in `loadStatus$`. */
  function loadIndex(): Promise<void> {
    observeLessons();
    runningLoad ??= loadTranscripts().finally(() => {
      runningLoad = undefined;
    });
    return runningLoad;
  }

  return { index$, loadStatus$, loadIndex };
}
