import { AppError } from '@/data/errors/app-error';
import { type DeckState, type Flashcard, getCards } from '@/data/lessons/deck-schemas';
import type { LessonRepository } from '@/data/lessons/lesson-repository';
import { summarizeDeck } from '@/data/lessons/lesson-summary';
import { createLoadTracker } from '@/data/storage/load-tracker';

import { filterGroupCards, type LessonDueGroup } from './due-cards';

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

  /** Resolves with `null` if the read failed, and with no cards if the deck is corrupt or newer. */
  async function loadGroupCards(group: LessonDueGroup): Promise<Flashcard[] | null> {
    const deckState = await repository.loadDeck(group.lessonId);
    return hasReadFailure(deckState) ? null : filterGroupCards(getCards(deckState), group);
  }

  return { summaryStatus$, loadDeckSummaries, loadGroupCards };
}
