import { batch, observable } from '@legendapp/state';
import pLimit from 'p-limit';

import { sendWithRetries } from '@/data/api/retry-policy';
import type { DataContext } from '@/data/context/data-context';
import { type AppErrorCode, getErrorCode } from '@/data/errors/app-error';
import type { createFlashcardStore } from '@/data/flashcards/flashcard-store';
import { getCards } from '@/data/lessons/deck-schemas';
import type { Explanation } from '@/data/lessons/explanation-schemas';
import type { Panel } from '@/data/lessons/lesson-schemas';

import { createExplanationRequest } from './explanation-request';
import {
  type ExplanationQuery,
  type ExplanationSubject,
  getSubjectKey,
  isCardAdded,
} from './explanation-subject';

export type ExplanationGeneration =
  | { status: 'running'; query: ExplanationQuery }
  | { status: 'failed'; query: ExplanationQuery; errorCode: AppErrorCode };

/** A request and a typed question outlast their sheet, so they are kept here, by `getSubjectKey`. */
export function createExplanationStore(
  { api, system, repository, tasks, createUuid }: DataContext,
  flashcards: Pick<ReturnType<typeof createFlashcardStore>, 'addCard'>,
) {
  /** A successful or cancelled generation has no entry. */
  const generations$ = observable<Record<string, ExplanationGeneration>>({});
  const typedQuestions$ = observable<Record<string, string>>({});
  const cardQueue = pLimit(1);

  repository.lessonIds$.onChange(({ value: lessonIds }) => {
    for (const key of Object.keys({ ...generations$.peek(), ...typedQuestions$.peek() })) {
      if (lessonIds.some((lessonId) => key.startsWith(`${lessonId}:`))) continue;
      generations$[key]?.delete();
      typedQuestions$[key]?.delete();
    }
  });

  function updateExplanations(
    { id, lessonId }: Panel,
    transform: (explanations: Explanation[]) => Explanation[],
  ): Promise<void> {
    return repository.updateContent(lessonId, (content) => ({
      ...content,
      panels: content.panels.map((panel) =>
        panel.id === id ? { ...panel, explanations: transform(panel.explanations) } : panel,
      ),
    }));
  }

  async function requestExplanation(
    subject: ExplanationSubject,
    query: ExplanationQuery,
    signal: AbortSignal,
  ): Promise<Explanation> {
    const { lessonId } = subject.panel;
    const content = await repository.loadContent(lessonId);
    const request = createExplanationRequest(repository.getRecord(lessonId), content, subject, query);
    const sendRequest = (attemptSignal: AbortSignal) => api.generateExplanation(request, attemptSignal);
    return {
      ...(await sendWithRetries(sendRequest, { system, signal })),
      ...query,
      id: createUuid(),
      subjectKind: subject.kind,
      subjectCardId: subject.card?.id ?? null,
      addedCardId: null,
    };
  }

  /** Saves the answer in the subject's panel. A failure is reported in `generations$`. */
  function generateExplanation(subject: ExplanationSubject, query: ExplanationQuery): Promise<void> {
    const key = getSubjectKey(subject);
    return tasks.runTask(subject.panel.lessonId, key, async (signal) => {
      generations$[key]?.set({ status: 'running', query });
      try {
        const explanation = await requestExplanation(subject, query, signal);
        await updateExplanations(subject.panel, (explanations) => [...explanations, explanation]);
        batch(() => {
          generations$[key]?.delete();
          // Text that the learner has not sent stays in the field.
          if (typedQuestions$.peek()[key]?.trim() === query.question) typedQuestions$[key]?.delete();
        });
      } catch (error) {
        if (signal.aborted) generations$[key]?.delete();
        else generations$[key]?.set({ status: 'failed', query, errorCode: getErrorCode(error) });
      }
    });
  }

  function clearFailure(subject: ExplanationSubject): void {
    const key = getSubjectKey(subject);
    if (generations$.peek()[key]?.status === 'failed') generations$[key]?.delete();
  }

  /** Does nothing while the deck already has the card. */
  async function addCard(panel: Panel, explanation: Explanation): Promise<void> {
    const deckCards = getCards(await repository.loadDeck(panel.lessonId));
    if (!explanation.card || isCardAdded(explanation, deckCards)) return;

    const { sectionId } = deckCards.find(({ id }) => id === explanation.subjectCardId) ?? panel;
    const addedCardId = await flashcards.addCard(panel.lessonId, explanation.card, sectionId);
    await updateExplanations(panel, (explanations) =>
      explanations.map((item) => (item.id === explanation.id ? { ...item, addedCardId } : item)),
    );
  }

  return {
    generations$,
    typedQuestions$,
    generateExplanation,
    clearFailure,

    cancelGeneration: (subject: ExplanationSubject) =>
      tasks.abortTasks(subject.panel.lessonId, getSubjectKey(subject)),

    setTypedQuestion: (subject: ExplanationSubject, text: string) =>
      typedQuestions$[getSubjectKey(subject)]?.set(text),

    addCard: (panel: Panel, explanation: Explanation) => cardQueue(addCard, panel, explanation),

    /** A card that was made from it stays in the deck. */
    deleteExplanation: (panel: Panel, explanationId: string) =>
      updateExplanations(panel, (explanations) => explanations.filter(({ id }) => id !== explanationId)),
  };
}
