import { SAMPLE_CARDS } from '@tests/support/sample-response';

import { readDrawnLesson } from './support/drawn-lessons';
import { expect, test } from './support/fixtures';
import { seedCards } from './support/seed-cards';
import { seedDrawnLesson } from './support/seed-drawn-lesson';
import { seedLesson } from './support/seed-lessons';
import { ARABIC_SEED } from './support/stress-lessons';
import { addCard, createResultLabels, StudyDeck } from './support/study-deck';
import { swipeFinger } from './support/touch';

// A pass through a deck waits for the flip and exit animations of every card.
test.slow();

test(
  'acceptance check 5: 10 generated cards have a hint and an explanation, and Hint reveals only the hint',
  { tag: '@acceptance' },
  async ({ page, device }) => {
    const lesson = await seedDrawnLesson(device, 'photosynthesis');
    const deck = new StudyDeck(page);
    await page.goto(`/lesson/${lesson.id}`);

    await page.getByRole('button', { name: 'Flashcards', exact: true }).first().tap();
    await deck.screen.getByRole('radio', { name: '10 cards' }).tap();
    await deck.getButton('Generate flashcards').tap();

    for (const [index, card] of readDrawnLesson('photosynthesis').cards.slice(0, 10).entries()) {
      await expect(deck.getTitle()).toHaveText(`Card ${index + 1} of 10`);
      await expect(deck.screen.getByText(card.hint)).toBeHidden();
      await deck.getButton('Hint').tap();
      await expect(deck.screen.getByText(card.hint)).toBeVisible();
      await expect(deck.screen.getByText(card.answer, { exact: true })).toBeHidden();
      await expect(deck.screen.getByText(card.explanation)).toBeHidden();
      await deck.screen.getByText(card.question).tap();
      await expect(deck.screen.getByText(card.explanation)).toBeVisible();
      await deck.getButton('Known').tap();
    }
    await expect(deck.getTitle()).toHaveText('Deck finished');
  },
);

test(
  'acceptance check 6: the score shows 7 known and 3 again, and the reshuffle shows those 3 cards',
  { tag: '@acceptance' },
  async ({ page, device }) => {
    const againIndexes = [2, 5, 8];
    const lesson = await seedLesson(device);
    const cards = await seedCards(device, lesson);
    const deck = new StudyDeck(page);
    await page.goto(`/lesson/${lesson.id}/flashcards`);

    await deck.markCards(createResultLabels(againIndexes));
    await expect(deck.screen.getByLabel('7 known')).toBeVisible();
    await expect(deck.screen.getByLabel('3 again')).toBeVisible();
    await deck.getButton('Reshuffle the 3 “Again” cards').tap();

    const questions: string[] = [];
    for (const cardNumber of [1, 2, 3]) {
      await expect(deck.getTitle()).toHaveText(`Card ${cardNumber} of 3`);
      questions.push(await deck.screen.getByTestId('card-question').innerText());
      await deck.markCards(['Known']);
    }
    expect(new Set(questions)).toEqual(new Set(againIndexes.map((index) => cards[index]?.question)));
  },
);

test('a card that is dragged to the left is marked Again', async ({ page, device }) => {
  const lesson = await seedLesson(device);
  await seedCards(device, lesson, { cardCount: 1 });
  const deck = new StudyDeck(page);
  await page.goto(`/lesson/${lesson.id}/flashcards`);
  await deck.getButton('Show answer').tap();

  await deck.screen.getByTestId('card-back').tap({ trial: true });
  await swipeFinger(page, { x: 340, y: 170 }, { x: 60, y: 170 });

  await expect(deck.screen.getByLabel('1 again')).toBeVisible();
});

test(
  'a practiced custom card keeps its schedule through a regeneration',
  { tag: '@courses' },
  async ({ page, device }) => {
    const question = 'Which enzyme fixes carbon?';
    const lesson = await seedLesson(device);
    await seedCards(device, lesson, { cardCount: 1 });
    const deck = new StudyDeck(page);
    await page.clock.install({ time: new Date('2030-03-04T12:00:00Z') });
    await page.goto(`/lesson/${lesson.id}/flashcards`);
    await deck.selectMenuAction('See all cards');
    await addCard(page, question, 'Rubisco');
    await page.getByRole('button', { name: 'Back', exact: true }).tap();
    await deck.markCards(['Again']);
    await expect(deck.screen.getByTestId('card-question')).toHaveText(question);
    await deck.markCards(['Known']);

    await deck.selectMenuAction('Regenerate flashcards');
    await expect(page.getByText('The card you added stays, with its review date.')).toBeVisible();
    await page.getByRole('button', { name: 'Replace' }).tap();

    await expect(deck.getTitle()).toHaveText('Card 1 of 11');
    await page.goto(`/lesson/${lesson.id}/cards`);
    await page.getByRole('radio', { name: 'Known 1' }).tap();
    await expect(page.getByRole('button', { name: question })).toContainText('Due in 2 days');
  },
);

test('a second tap on Known after half a second does nothing', async ({ page, device }) => {
  const lesson = await seedLesson(device);
  await seedCards(device, lesson, { cardCount: 2 });
  const deck = new StudyDeck(page);
  await page.clock.install();
  await page.goto(`/lesson/${lesson.id}/flashcards`);

  for (const expectedTitle of ['Card 2 of 2', 'Deck finished']) {
    await deck.getButton('Show answer').tap();
    const { x, y, width, height } = (await deck.getButton('Known').boundingBox())!;
    const tapKnown = () => page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
    await tapKnown();
    await page.clock.runFor(250);
    await expect(deck.getTitle()).toHaveText(expectedTitle);
    await page.clock.runFor(250);

    await tapKnown();
    await page.clock.runFor(1_000);

    await expect(deck.getTitle()).toHaveText(expectedTitle);
    await expect(deck.screen.getByTestId('card-back')).toHaveCount(0);
    await page.clock.resume();
  }
});

test('a reviewed card takes its direction from the language of its lesson', async ({ page, device }) => {
  const lesson = await seedLesson(device, ARABIC_SEED);
  const card = { ...SAMPLE_CARDS[0]!, question: 'DNA polymerase ما هو؟' };
  await seedCards(device, lesson, { cards: [card], dueCount: 1 });

  await page.goto('/review');

  await expect(page.getByTestId('card-question')).toHaveCSS('direction', 'rtl');
});

test('an added card is in view at the end of a long list', async ({ page, device }) => {
  const lesson = await seedLesson(device);
  await seedCards(device, lesson, { cardCount: 30 });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(`/lesson/${lesson.id}/cards`);
  await page.getByRole('radio', { name: 'Known' }).tap();

  await addCard(page, 'Which enzyme fixes carbon?', 'Rubisco');

  await expect(page.getByText('Your card')).toBeInViewport({ ratio: 1 });
});
