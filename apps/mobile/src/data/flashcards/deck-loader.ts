import type { DataContext } from '@/data/data-context';
import { AppError } from '@/data/errors/app-error';
import { findLessonIds } from '@/data/lessons/lesson-paths';
import { createLoadTracker } from '@/data/storage/load-tracker';
import { waitForDelay } from '@/lib/abort';
import { splitIntoBatches } from '@/lib/batches';

import type { DeckRepository } from './deck-repository';

const DECKS_PER_BATCH = 5;
/** Leaves most of the JavaScript thread to touches, renders and search. */
const BATCH_INTERVAL_MS = 16;

/**
 * Reads every stored deck, for spaced review. Launch does not wait for it.
 * A `failed` status means that more cards can be due than those in memory.
 */
export function createDeckLoader({ loader, storage }: DataContext, decks: DeckRepository) {
  function hasReadFailure(lessonId: string): boolean {
    const deckState = decks.deckStates$.peek()[lessonId];
    return deckState?.status === 'failed' && deckState.errorCode === 'storage_read_failed';
  }

  async function readAllDecks(): Promise<void> {
    await loader.loadLibrary();
    if (loader.loadStatus$.peek() === 'failed') {
      throw new AppError('storage_read_failed', 'failed to read the lesson records');
    }

    const lessonIds = findLessonIds(await storage.listKeys(), 'cards');
    for (const [batchIndex, batchIds] of splitIntoBatches(lessonIds, DECKS_PER_BATCH).entries()) {
      if (batchIndex > 0) await waitForDelay(BATCH_INTERVAL_MS);
      await Promise.all(batchIds.map(decks.loadDeck));
    }

    const failedCount = lessonIds.filter(hasReadFailure).length;
    if (failedCount > 0) throw new AppError('storage_read_failed', `failed to read deckCount=${failedCount}`);
  }

  const { loadStatus$, loadData } = createLoadTracker(readAllDecks);
  return { loadStatus$, loadAllDecks: loadData };
}
