import { getLessonKey } from '@/data/lessons/lesson-paths';
import { generateLesson, launchApp, relaunchApp } from '@tests/support/test-app';
import { launchWithDeck, listCards, readStoredCards } from '@tests/support/test-decks';

const CARD_TEXT = { question: 'Q', answer: 'A', explanation: '', hint: '' };

/** The deck is not in memory, and reading it fails. */
async function launchWithUnreadableDeck() {
  const { app: previousApp, lessonId } = await launchWithDeck();
  await previousApp.data.flashcards.addCard(lessonId, CARD_TEXT);
  const app = await relaunchApp(previousApp);
  app.disk.faults.read = (key) => key === getLessonKey(lessonId, 'cards');
  return { app, lessonId, readDeckText: () => app.disk.values.get(getLessonKey(lessonId, 'cards')) };
}

it('adds a card to a lesson without a deck', async () => {
  const app = await launchApp();
  const lessonId = await generateLesson(app);

  const cardId = await app.data.flashcards.addCard(lessonId, CARD_TEXT);

  expect(await readStoredCards(app, lessonId)).toMatchObject([{ ...CARD_TEXT, id: cardId, isCustom: true }]);
});

it('keeps a custom card and its schedule through a regeneration', async () => {
  const { app: previousApp, lessonId } = await launchWithDeck();
  await previousApp.data.flashcards.addCard(lessonId, CARD_TEXT);
  await previousApp.data.flashcards.gradeCard(listCards(previousApp, lessonId)[10]!, 'known');
  const gradedCard = listCards(previousApp, lessonId)[10];
  const app = await relaunchApp(previousApp);

  await app.data.flashcards.generateDeck(lessonId, 20);

  expect((await readStoredCards(app, lessonId)).slice(20)).toEqual([{ ...gradedCard, order: 20 }]);
});

it('saves the edit of a replaced card as a custom card, and changes no other', async () => {
  const { app, lessonId, firstCard } = await launchWithDeck();
  await app.data.flashcards.generateDeck(lessonId, 10);
  const newCards = listCards(app, lessonId);

  await app.data.flashcards.editCard(firstCard, CARD_TEXT);

  expect(listCards(app, lessonId)).toEqual([
    ...newCards,
    { ...firstCard, ...CARD_TEXT, isCustom: true, order: 10 },
  ]);
});

it('does not regenerate over a deck that failed to be read', async () => {
  const { app, lessonId, readDeckText } = await launchWithUnreadableDeck();
  const expectedText = readDeckText();

  await app.data.flashcards.generateDeck(lessonId, 20);

  expect(readDeckText()).toBe(expectedText);
});

it('rejects a card for a deck that failed to be read', async () => {
  const { app, lessonId } = await launchWithUnreadableDeck();

  await expect(app.data.flashcards.addCard(lessonId, CARD_TEXT)).rejects.toMatchObject({
    code: 'storage_read_failed',
  });
});
