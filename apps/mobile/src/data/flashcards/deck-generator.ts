import { observable } from '@legendapp/state';

import type { FlashcardsResponse } from '@/data/api/generated';
import { sendWithRetries } from '@/data/api/retry-policy';
import type { DataContext } from '@/data/context/data-context';
import { AppError } from '@/data/errors/app-error';
import { type CardCount, type Deck, type Flashcard, getCards } from '@/data/lessons/deck-schemas';
import type { Section } from '@/data/lessons/lesson-schemas';

import { appendCards } from './deck-edits';

const TASK_NAME = 'flashcards';

export type DeckGeneration =
  { status: 'running'; cardCount: CardCount } | { status: 'failed'; cardCount: CardCount; error: unknown };

export function createDeck(deckId: string, sections: Section[], response: FlashcardsResponse): Deck {
  const cards = response.cards.map(({ sectionIndex, ...text }, order): Flashcard => {
    const section = sections[sectionIndex];
    if (!section) throw new AppError('bad_output', `no section at sectionIndex=${sectionIndex}`);
    return {
      ...text,
      id: `${deckId}-card-${order}`,
      lessonId: section.lessonId,
      sectionId: section.id,
      order,
      isCustom: false,
      lastResult: null,
      schedule: null,
    };
  });
  return { id: deckId, cards, savedPass: null };
}

/** A generation continues when its screen closes, so its state is kept here. */
export function createDeckGenerator(context: DataContext) {
  const { api, system, repository, tasks, createUuid } = context;
  /** By lesson ID. A successful or cancelled generation has no entry. */
  const generations$ = observable<Record<string, DeckGeneration>>({});

  async function requestDeck(lessonId: string, cardCount: CardCount, signal: AbortSignal): Promise<Deck> {
    const { summary, sections } = await repository.loadContent(lessonId);
    const sectionTexts = sections.map(({ heading, bodyText }) => ({ heading, bodyText }));
    const request = { summary, sections: sectionTexts, cardCount };
    const sendRequest = (attemptSignal: AbortSignal) => api.generateFlashcards(request, attemptSignal);
    const response = await sendWithRetries(sendRequest, { system, signal });
    return createDeck(createUuid(), sections, response);
  }

  /** Only a corrupt deck may be replaced unread: one that is newer or failed to be read can be intact. */
  async function loadCustomCards(lessonId: string): Promise<Flashcard[]> {
    const deckState = await repository.loadDeck(lessonId);
    if (deckState?.status === 'failed' && deckState.errorCode !== 'data_corrupt') {
      throw new AppError(deckState.errorCode, `failed to load the deck of lessonId=${lessonId}`);
    }
    return getCards(deckState).filter((card) => card.isCustom);
  }

  /** Replaces the generated cards in one write. A failure keeps the deck, and is reported in `generations$`. */
  function generateDeck(lessonId: string, cardCount: CardCount): Promise<void> {
    return tasks.runTask(lessonId, TASK_NAME, async (signal) => {
      const generation$ = generations$[lessonId];
      generation$?.set({ status: 'running', cardCount });
      try {
        const deck = await requestDeck(lessonId, cardCount, signal);
        await repository.updateLesson(lessonId, async () => ({
          deck: appendCards(deck, await loadCustomCards(lessonId)),
        }));
        generation$?.delete();
      } catch (error) {
        if (signal.aborted) generation$?.delete();
        else generation$?.set({ status: 'failed', cardCount, error });
      }
    });
  }

  /** Aborts a running generation, or clears a failed one. */
  async function cancelGeneration(lessonId: string): Promise<void> {
    await tasks.abortTasks(lessonId, TASK_NAME);
    generations$[lessonId]?.delete();
  }

  return { generations$, generateDeck, cancelGeneration };
}
