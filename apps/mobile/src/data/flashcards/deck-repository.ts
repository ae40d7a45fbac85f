import { observable, ObservableHint } from '@legendapp/state';

import type { DataContext } from '@/data/data-context';
import { type AppErrorCode, getErrorCode } from '@/data/errors/app-error';
import { getLessonKey } from '@/data/lessons/lesson-paths';

import { type Deck, deckSchema, type Flashcard } from './flashcard-schemas';

/** `deck` is `null` only when a successful read found no value. */
export type DeckState =
  { status: 'loaded'; deck: Deck | null } | { status: 'failed'; errorCode: AppErrorCode };

/** By lesson ID. A lesson has no entry until its deck is read. */
export type DeckStates = Record<string, DeckState>;

export function getCards(deckState: DeckState | undefined): Flashcard[] {
  return deckState?.status === 'loaded' && deckState.deck ? deckState.deck.cards : [];
}

/** The in-memory decks and their persistence. Memory changes only after its write succeeds. */
export function createDeckRepository({ repository, storage }: DataContext) {
  const deckStates$ = observable<DeckStates>({});

  repository.lessonIds$.onChange(() => {
    const records = repository.records$.peek();
    for (const lessonId of Object.keys(deckStates$.peek())) {
      if (!records[lessonId]) deckStates$[lessonId]?.delete();
    }
  });

  function setDeckState(lessonId: string, deckState: DeckState): void {
    // A state is replaced whole, so its cards need no observable nodes.
    deckStates$.assign({ [lessonId]: ObservableHint.opaque(deckState) });
  }

  /** Reads the deck unless it is in memory. The outcome is in `deckStates$`. */
  function loadDeck(lessonId: string): Promise<void> {
    return repository.runExclusive(lessonId, async () => {
      if (!repository.records$.peek()[lessonId] || deckStates$.peek()[lessonId]?.status === 'loaded') return;
      try {
        const deck = await storage.readValue(getLessonKey(lessonId, 'cards'), deckSchema);
        setDeckState(lessonId, { status: 'loaded', deck });
      } catch (error) {
        setDeckState(lessonId, { status: 'failed', errorCode: getErrorCode(error) });
      }
    });
  }

  async function writeDeck(lessonId: string, deck: Deck): Promise<void> {
    // getRecord throws for a deleted lesson, so a late write recreates nothing.
    const { id } = repository.getRecord(lessonId);
    await storage.writeValue(getLessonKey(id, 'cards'), deckSchema, deck);
    setDeckState(id, { status: 'loaded', deck });
  }

  function replaceDeck(lessonId: string, deck: Deck): Promise<void> {
    return repository.runExclusive(lessonId, () => writeDeck(lessonId, deck));
  }

  /** Does nothing if the lesson was deleted before the edit's turn in its queue. */
  function editCards(lessonId: string, transform: (cards: Flashcard[]) => Flashcard[]): Promise<void> {
    return repository.runExclusive(lessonId, async () => {
      const deckState = deckStates$.peek()[lessonId];
      if (deckState?.status !== 'loaded' || !deckState.deck) return;
      await writeDeck(lessonId, { ...deckState.deck, cards: transform(deckState.deck.cards) });
    });
  }

  return { deckStates$, loadDeck, replaceDeck, editCards };
}

export type DeckRepository = ReturnType<typeof createDeckRepository>;
