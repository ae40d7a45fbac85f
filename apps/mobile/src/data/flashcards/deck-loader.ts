import { AppError } from '@/data/errors/app-error';
import type { DeckState } from '@/data/lessons/deck-schemas';
import type { LessonRepository } from '@/data/lessons/lesson-repository';
import { summarizeDeck } from '@/data/lessons/lesson-summary';
import { createLoadTracker } from '@/data/storage/load-tracker';

import { summarizeDueCards } from './due-cards';

function hasReadFailure(deckState: DeckState | undefined): boolean {
  return deckState?.status === 'failed' && deckState.errorCode === 'storage_read_failed';
}

/** Reads the decks that spaced review needs. Launch waits for none of them. */
export function createDeckLoader(repository: LessonRepository) {
  function listRecords() {
    return Object.values(repository.records$.peek());
  }

  function saveDeckSummary(lessonId: string): Promise<void> {
    return repository.updateLesson(lessonId, async () => {
      const deckState = await repository.loadDeck(lessonId);
      if (hasReadFailure(deckState)) {
        throw new AppError('storage_read_failed', `failed to read the deck of lessonId=${lessonId}`);
      }
      return deckState?.status === 'loaded'
        ? { record: { deckSummary: summarizeDeck(deckState.deck) } }
        : null;
    });
  }

  /** A version 1 record has no `deckSummary`. It is built once, one lesson at a time. */
  async function buildMissingSummaries(): Promise<void> {
    await repository.loadLibrary();
    if (repository.loadStatus$.peek() === 'failed') {
      throw new AppError('storage_read_failed', 'failed to read the lesson records');
    }
    const errors: unknown[] = [];
    for (const { id } of listRecords().filter((record) => record.deckSummary === null)) {
      if (repository.hasLesson(id)) await saveDeckSummary(id).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  const { loadStatus$: summaryStatus$, loadData: loadDeckSummaries } =
    createLoadTracker(buildMissingSummaries);

  /** Resolves with false if more cards can be due than those in memory. */
  async function loadDueDecks(now: Date): Promise<boolean> {
    await loadDeckSummaries();
    const { lessonIds } = summarizeDueCards(listRecords(), now);
    const deckStates = await Promise.all(lessonIds.map(repository.loadDeck));
    return summaryStatus$.peek() === 'loaded' && !deckStates.some(hasReadFailure);
  }

  return { summaryStatus$, loadDeckSummaries, loadDueDecks };
}
