import { addDays } from 'date-fns/addDays';

import { listDueGroups } from '@/data/flashcards/due-cards';
import { getLessonKey } from '@/data/lessons/lesson-paths';
import { relaunchApp, type TestApp } from '@tests/support/test-app';
import { generateDeck, launchWithDeck, listCards, readStoredCards } from '@tests/support/test-decks';

const EDITED_TEXT = { question: 'Q', answer: 'A', explanation: 'E', hint: 'H' };

function listGroups(app: TestApp, dayOffset: number) {
  return listDueGroups(
    Object.values(app.data.lessons.records$.peek()),
    new Map(),
    addDays(new Date(), dayOffset),
  );
}

async function listDueIds(app: TestApp, dayOffset: number) {
  const groupCards = await Promise.all(listGroups(app, dayOffset).map(app.data.flashcards.loadGroupCards));
  return groupCards.flat().map((card) => card?.id);
}

function getDeckState(app: TestApp, lessonId: string) {
  return app.data.flashcards.deckStates$.peek()[lessonId];
}

async function launchWithDueCard() {
  const { app, lessonId, firstCard } = await launchWithDeck();
  await app.data.flashcards.gradeCard(firstCard, 'again');
  return { app, lessonId };
}

describe('changing cards', () => {
  it('stores both of two concurrent results', async () => {
    const { app, lessonId, cards } = await launchWithDeck();
    const { gradeCard } = app.data.flashcards;

    await Promise.all([gradeCard(cards[0]!, 'known'), gradeCard(cards[1]!, 'again')]);

    const storedCards = await readStoredCards(app, lessonId);
    expect(storedCards.slice(0, 3).map((card) => card.lastResult)).toEqual(['known', 'again', null]);
  });

  it('keeps the schedule of an edited card', async () => {
    const { app, lessonId, firstCard } = await launchWithDeck();
    await app.data.flashcards.gradeCard(firstCard, 'known');
    const [gradedCard] = listCards(app, lessonId);

    await app.data.flashcards.editCard(firstCard, EDITED_TEXT);

    expect((await readStoredCards(app, lessonId))[0]).toEqual({ ...gradedCard, ...EDITED_TEXT });
  });

  it('deletes only the given card', async () => {
    const { app, lessonId, cards, firstCard } = await launchWithDeck();

    await app.data.flashcards.deleteCard(firstCard);

    expect(await readStoredCards(app, lessonId)).toEqual(cards.slice(1));
  });

  it('rejects and changes nothing when the write fails', async () => {
    const { app, lessonId, cards, firstCard } = await launchWithDeck();
    app.disk.faults.write = () => true;

    const result = app.data.flashcards.gradeCard(firstCard, 'known');

    await expect(result).rejects.toMatchObject({ code: 'storage_write_failed' });
    expect(listCards(app, lessonId)).toEqual(cards);
  });

  it('writes nothing for a card of a deleted lesson', async () => {
    const { app, lessonId, firstCard } = await launchWithDeck();
    await app.data.lessons.deleteLesson(lessonId);

    await app.data.flashcards.gradeCard(firstCard, 'known');

    expect(app.disk.values.size).toBe(0);
  });
});

describe('due cards', () => {
  it('lists a card only once its dueAt has passed', async () => {
    const { app, firstCard } = await launchWithDeck();

    await app.data.flashcards.gradeCard(firstCard, 'known');

    expect([await listDueIds(app, 1), await listDueIds(app, 3)]).toEqual([[], [firstCard.id]]);
  });

  it('lists a card that was reviewed while the clock was a year ahead', async () => {
    const { app, firstCard } = await launchWithDeck();

    await app.data.flashcards.gradeCard(firstCard, 'known');

    expect(await listDueIds(app, -365)).toEqual([firstCard.id]);
  });

  it('drops the cards of a deleted lesson', async () => {
    const { app, lessonId, firstCard } = await launchWithDeck();
    const otherDeck = await generateDeck(app);
    await app.data.flashcards.gradeCard(firstCard, 'again');
    await app.data.flashcards.gradeCard(otherDeck.firstCard, 'again');

    await app.data.lessons.deleteLesson(lessonId);

    expect(await listDueIds(app, 1)).toEqual([otherDeck.firstCard.id]);
  });
});

describe('loading decks', () => {
  it('reads no deck at launch', async () => {
    const { app } = await launchWithDeck();

    const relaunchedApp = await relaunchApp(app);

    expect(relaunchedApp.data.flashcards.deckStates$.peek()).toEqual({});
  });

  it('reports a failed read instead of a missing deck', async () => {
    const app = await relaunchApp((await launchWithDueCard()).app);
    app.disk.faults.read = () => true;

    const cards = await app.data.flashcards.loadGroupCards(listGroups(app, 1)[0]!);

    expect(cards).toBeNull();
  });

  it.each([
    ['data_corrupt', '{"schemaVersion":1,"value":{"cards":7}}'],
    ['data_newer', '{"schemaVersion":99,"value":{}}'],
  ])('loads the other decks when one has %s', async (errorCode, storedText) => {
    const { app: previousApp, lessonId } = await launchWithDueCard();
    const otherDeck = await generateDeck(previousApp);
    await previousApp.data.flashcards.gradeCard(otherDeck.firstCard, 'again');
    previousApp.disk.values.set(getLessonKey(lessonId, 'cards'), storedText);
    const app = await relaunchApp(previousApp);

    const dueIds = await listDueIds(app, 1);

    expect(getDeckState(app, lessonId)).toMatchObject({ status: 'failed', errorCode });
    expect(dueIds).toEqual([otherDeck.firstCard.id]);
  });
});
