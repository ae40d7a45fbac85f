import { observable, ObservableHint } from '@legendapp/state';

import { sendWithRetries } from '@/data/api/retry-policy';
import type { DataContext } from '@/data/context/data-context';
import { MAX_TEXT_LENGTH } from '@/data/lessons/lesson-schemas';
import { listLessonTexts } from '@/data/lessons/lesson-texts';
import { applyTextChanges, type TextChange } from '@/data/lessons/text-changes';
import { countCharacters } from '@/lib/text';

import { canApplyCorrection, type Correction, createCorrections, findExactCorrections } from './corrections';
import type { TextEdit } from './text-diff';

interface SavedEdit {
  lessonId: string;
  /** What was edited, in the learner's words, such as "panel 3". */
  subject: string;
  edits: TextEdit[];
}

export interface CorrectionOffer extends SavedEdit {
  exactCorrections: Correction[];
  /** False if the lesson will get texts that `exactCorrections` does not cover. */
  isContentComplete: boolean;
}

/** Repeats a saved edit in the other texts of its lesson. */
export function createCorrectionStore({ api, repository, system }: DataContext) {
  /** The offer that the learner is reviewing. */
  const offer$ = observable<CorrectionOffer | null>(null);

  async function loadLesson(lessonId: string) {
    const [content, deckState] = await Promise.all([
      repository.loadContent(lessonId),
      repository.loadDeck(lessonId),
    ]);
    const deck = deckState?.status === 'loaded' ? deckState.deck : null;
    return { record: repository.getRecord(lessonId), content, deck: deck ?? undefined };
  }

  async function createOffer(savedEdit: SavedEdit): Promise<CorrectionOffer> {
    const lesson = await loadLesson(savedEdit.lessonId);
    const exactCorrections = findExactCorrections(
      listLessonTexts(lesson),
      savedEdit.edits,
      lesson.content.languageTag,
    );
    return { ...savedEdit, exactCorrections, isContentComplete: lesson.record.isContentComplete };
  }

  /** Sends the lesson's texts with the exact corrections applied, so that the server finds only others. */
  async function findRewordings(
    { lessonId, edits, exactCorrections }: CorrectionOffer,
    signal: AbortSignal,
  ): Promise<Correction[]> {
    const appliedCorrections = exactCorrections.filter(canApplyCorrection);
    const texts = listLessonTexts(await loadLesson(lessonId)).map((text) => ({
      ...text,
      text: appliedCorrections.find(({ target }) => target.id === text.id)?.newText ?? text.text,
    }));
    const request = {
      edits,
      texts: texts
        .filter(({ text }) => countCharacters(text) <= MAX_TEXT_LENGTH)
        .map(({ id, text }) => ({ id, text })),
    };
    const response = await sendWithRetries((attemptSignal) => api.findCorrections(request, attemptSignal), {
      system,
      signal,
    });
    return createCorrections(
      texts,
      ({ id, text }) => response.texts.find((rewritten) => rewritten.id === id)?.text ?? text,
    );
  }

  /** Skips a text that is no longer its `oldText`. Resolves with the changes that undo the others. */
  async function applyChanges(lessonId: string, changes: TextChange[]): Promise<TextChange[]> {
    let undoChanges: TextChange[] = [];
    await repository.updateLesson(lessonId, async () => {
      const lesson = await loadLesson(lessonId);
      const { result, inverseChanges } = applyTextChanges(lesson, changes);
      undoChanges = inverseChanges;
      if (inverseChanges.length === 0) return null;
      const { title } = result.record;
      // The repository derives the title from `generatedTitle` until the lesson is renamed.
      const generatedTitle = lesson.record.isRenamed ? lesson.content.generatedTitle : title;
      return { record: { title }, content: { ...result.content, generatedTitle }, deck: result.deck };
    });
    return undoChanges;
  }

  return {
    offer$,
    createOffer,
    openOffer: (offer: CorrectionOffer) => offer$.set(ObservableHint.opaque(offer)),
    closeOffer: () => offer$.set(null),
    findRewordings,
    applyChanges,
  };
}
