import { createApiError, deferResponses } from '@tests/support/fake-api-client';
import { createFakeDisk } from '@tests/support/fake-disk';
import { SAMPLE_CARDS } from '@tests/support/sample-response';
import { flushPromises, generateLesson, launchApp } from '@tests/support/test-app';
import { launchWithDeck, listCards, readStoredCards } from '@tests/support/test-decks';

/** Starts a regeneration whose response arrives only when the test calls `sendResponse`. */
async function startRegeneration() {
  const { app, lessonId, cards, firstCard } = await launchWithDeck();
  const responses = deferResponses(app.api.generateFlashcards);
  void app.data.flashcards.generateDeck(lessonId, 30);
  await flushPromises();

  async function sendResponse() {
    responses[0]!.resolve({ cards: SAMPLE_CARDS });
    await flushPromises();
  }
  return { app, lessonId, cards, firstCard, sendResponse };
}

it.each([10, 20, 30] as const)('stores %d cards', async (cardCount) => {
  const app = await launchApp();
  const lessonId = await generateLesson(app);

  await app.data.flashcards.generateDeck(lessonId, cardCount);

  expect(await readStoredCards(app, lessonId)).toHaveLength(cardCount);
});

it('links each card to the section at its sectionIndex', async () => {
  const { app, lessonId, cards } = await launchWithDeck();

  const { sections } = await app.data.lessons.loadContent(lessonId);

  expect(cards.map((card) => card.sectionId)).toEqual(
    SAMPLE_CARDS.slice(0, 10).map((card) => sections[card.sectionIndex]?.id),
  );
});

it('sends the corrected summary', async () => {
  const { app, lessonId } = await launchWithDeck();
  await app.data.lessons.editSummary(lessonId, 'Corrected summary');

  await app.data.flashcards.generateDeck(lessonId, 10);

  expect(app.api.generateFlashcards.mock.lastCall?.[0].summary).toBe('Corrected summary');
});

it('sends one request for two concurrent calls', async () => {
  const app = await launchApp();
  const lessonId = await generateLesson(app);
  const { generateDeck } = app.data.flashcards;

  await Promise.all([generateDeck(lessonId, 10), generateDeck(lessonId, 10)]);

  expect(app.api.generateFlashcards).toHaveBeenCalledTimes(1);
});

it('retries after bad_output', async () => {
  const { app, lessonId } = await launchWithDeck();
  app.api.generateFlashcards.mockRejectedValueOnce(createApiError('bad_output'));

  await app.data.flashcards.generateDeck(lessonId, 20);

  expect(listCards(app, lessonId)).toHaveLength(20);
});

it('keeps the old cards when the request fails', async () => {
  const { app, lessonId, cards } = await launchWithDeck();
  app.api.generateFlashcards.mockRejectedValue(createApiError('rate_limited'));

  await app.data.flashcards.generateDeck(lessonId, 20);

  expect(await readStoredCards(app, lessonId)).toEqual(cards);
});

it('reports a failed write', async () => {
  const { app, lessonId } = await launchWithDeck();
  app.disk.faults.write = () => true;

  await app.data.flashcards.generateDeck(lessonId, 20);

  expect(app.data.flashcards.generations$.peek()[lessonId]).toMatchObject({
    error: { code: 'storage_write_failed' },
  });
});

it('keeps the old cards in memory when the write fails', async () => {
  const { app, lessonId, cards } = await launchWithDeck();
  app.disk.faults.write = () => true;

  await app.data.flashcards.generateDeck(lessonId, 20);

  expect(listCards(app, lessonId)).toEqual(cards);
});

it('has the whole new deck when killed after any write of a regeneration', async () => {
  const { app, lessonId } = await launchWithDeck();

  const snapshots = await app.disk.recordSnapshots(() => app.data.flashcards.generateDeck(lessonId, 30));

  expect(snapshots).not.toHaveLength(0);
  for (const snapshot of snapshots) {
    const killedApp = await launchApp({ disk: createFakeDisk(snapshot) });
    expect(await readStoredCards(killedApp, lessonId)).toEqual(listCards(app, lessonId));
  }
});

it('has the whole old deck when killed before the response', async () => {
  const { app, lessonId, cards } = await startRegeneration();

  expect(await readStoredCards(app, lessonId)).toEqual(cards);
});

it('ignores a response that arrives after cancelGeneration', async () => {
  const { app, lessonId, cards, sendResponse } = await startRegeneration();

  await app.data.flashcards.cancelGeneration(lessonId);
  await sendResponse();

  expect(await readStoredCards(app, lessonId)).toEqual(cards);
});

it('aborts the request on cancelGeneration', async () => {
  const { app, lessonId } = await startRegeneration();

  await app.data.flashcards.cancelGeneration(lessonId);

  expect(app.api.generateFlashcards.mock.lastCall?.[1].aborted).toBe(true);
});

it('aborts the request when the lesson is deleted', async () => {
  const { app, lessonId } = await startRegeneration();

  await app.data.lessons.deleteLesson(lessonId);

  expect(app.api.generateFlashcards.mock.lastCall?.[1].aborted).toBe(true);
});

it.each(['deleteLesson', 'deleteAllLessons'] as const)(
  'recreates nothing from a response after %s',
  async (method) => {
    const { app, lessonId, sendResponse } = await startRegeneration();

    await app.data.lessons[method](lessonId);
    await sendResponse();

    expect([...app.disk.values.keys(), ...Object.keys(app.data.flashcards.deckStates$.peek())]).toEqual([]);
  },
);

it('does not apply the result of a replaced card to the new deck', async () => {
  const { app, lessonId, firstCard, sendResponse } = await startRegeneration();
  await sendResponse();

  await app.data.flashcards.gradeCard(firstCard, 'known');

  expect(listCards(app, lessonId).map((card) => card.lastResult)).toEqual(Array(30).fill(null));
});
