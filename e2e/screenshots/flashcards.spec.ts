import { getLessonKey } from '@/data/lessons/lesson-paths';

import { readDrawnLesson } from '../support/drawn-lessons';
import { expect, test } from '../support/fixtures';
import { seedCards } from '../support/seed-cards';
import { seedDrawnLesson } from '../support/seed-drawn-lesson';
import { readSampleLesson, seedLesson } from '../support/seed-lessons';
import { ARABIC_SEED, JAPANESE_SEED, MAXIMUM_TEXT_SEED } from '../support/stress-lessons';
import { addCard, createResultLabels, StudyDeck } from '../support/study-deck';

const LONG_SENTENCE =
  'Chlorophyll absorbs red and blue light and passes its energy along a chain of proteins. ';

const STRESS_DECKS = [
  {
    name: 'long-text',
    lessonSeed: MAXIMUM_TEXT_SEED,
    text: {
      question: LONG_SENTENCE.repeat(4),
      answer: LONG_SENTENCE.repeat(2),
      explanation: LONG_SENTENCE.repeat(22),
      hint: LONG_SENTENCE.repeat(3),
    },
  },
  {
    name: 'japanese',
    lessonSeed: JAPANESE_SEED,
    text: {
      question: '植物が光合成のために取り込む気体は何ですか？',
      answer: '二酸化炭素',
      explanation: '二酸化炭素は、植物が糖をつくるための炭素のもとになります。',
      hint: '息を吐くときに出る気体です。',
    },
  },
  {
    name: 'arabic',
    lessonSeed: ARABIC_SEED,
    text: {
      question: 'ما الغاز الذي يمتصه النبات في البناء الضوئي؟',
      answer: 'ثاني أكسيد الكربون',
      explanation: 'يمد النبات بذرات الكربون التي يبني منها السكر.',
      hint: 'يخرج مع الزفير.',
    },
  },
];

test('flashcards: generating a deck', async ({ page, device, api, captureScreen }) => {
  const lesson = await seedLesson(device, { themeId: 'space' });
  const deck = new StudyDeck(page);
  await page.goto(`/lesson/${lesson.id}/flashcards`);
  await expect(deck.screen.getByText('See what stuck')).toBeVisible();
  await captureScreen('flashcards-empty');

  await device.setOnline(false);
  await expect(deck.getButton('Generate flashcards')).toBeDisabled();
  await captureScreen('flashcards-offline');

  await device.setOnline(true);
  await api.setFaults({ faults: [{ route: 'flashcards', kind: 'rate_limited' }] });
  await deck.getButton('Generate flashcards').tap();
  await expect(deck.screen.getByRole('alert')).toContainText('Too many requests');
  await captureScreen('flashcards-error');

  await api.setFaults({ faults: [{ route: 'flashcards', kind: 'slow_reply' }] });
  await deck.getButton('Generate flashcards').tap();
  await expect(deck.screen.getByText('Writing 10 cards…')).toBeVisible();
  await expect(deck.getButton('Cancel')).toBeInViewport();
  await captureScreen('flashcards-generating');
});

test('flashcards: studying a deck', async ({ page, device, captureScreen }) => {
  const lesson = await seedLesson(device);
  await seedCards(device, lesson);
  const deck = new StudyDeck(page);
  const labels = createResultLabels([2, 5, 8]);
  await page.goto(`/lesson/${lesson.id}/flashcards`);
  await deck.markCards(labels.slice(0, 4));
  await captureScreen('flashcards-front');

  await deck.getButton('Hint').tap();
  await captureScreen('flashcards-hint');

  await deck.getButton('Show answer').tap();
  await captureScreen('flashcards-back');

  await deck.screen.getByText('Here’s why').tap();
  await deck.markCards(labels.slice(4));
  await captureScreen('flashcards-score');
});

test('flashcards: resuming and listing a deck', async ({ page, device, captureScreen }) => {
  const lesson = await seedDrawnLesson(device, 'photosynthesis');
  await seedCards(device, lesson, { cards: readDrawnLesson('photosynthesis').cards, cardCount: 20 });
  const deck = new StudyDeck(page);
  await page.goto(`/lesson/${lesson.id}/flashcards`);
  await deck.markCards(['Known', 'Known', 'Again']);
  await page.reload();
  await expect(deck.getButton('Start over')).toBeVisible();
  await captureScreen('flashcards-resume');

  await deck.selectMenuAction('See all cards');
  await expect(page.getByTestId('card-row').first()).toBeVisible();
  await captureScreen('flashcards-list');

  await addCard(page, 'Which enzyme fixes carbon?', 'Rubisco');
  await expect(page.getByText('Your card')).toBeInViewport();
  await captureScreen('flashcards-list-added');

  await page.getByRole('button', { name: 'Export' }).tap();
  await captureScreen('flashcards-export');

  await device.setOptions({ fontScale: 2 });
  await page.reload();
  await expect(page.getByTestId('card-row').first()).toBeVisible();
  await captureScreen('flashcards-list-large-text');
});

test('flashcards: only a custom card', async ({ page, device, captureScreen }) => {
  const lesson = await seedLesson(device);
  const deck = new StudyDeck(page);
  await page.goto(`/lesson/${lesson.id}/flashcards`);
  await deck.getButton('See all cards').tap();
  await expect(page.getByText('No cards here')).toBeVisible();
  await captureScreen('flashcards-list-empty');

  await addCard(page, 'Which enzyme fixes carbon?', 'Rubisco');
  await page.getByTestId('card-row').tap();
  await page.getByRole('button', { name: 'Delete card' }).scrollIntoViewIfNeeded();
  await captureScreen('flashcards-custom-edit');

  await page.goto(`/lesson/${lesson.id}/flashcards`);
  await expect(deck.getButton('Generate flashcards')).toBeVisible();
  await captureScreen('flashcards-custom-only');

  await deck.getButton('Practice your 1 card').tap();
  await captureScreen('flashcards-custom-front');

  await deck.getButton('Show answer').tap();
  await captureScreen('flashcards-custom-back');
});

test('flashcards: wide and tall images', async ({ page, device, captureScreen }) => {
  const lesson = await seedDrawnLesson(device, 'photosynthesis');
  const { cards } = readDrawnLesson('photosynthesis');
  await seedCards(device, lesson, {
    cards: [1, 2].map((index) => cards.find((card) => card.sectionIndex === index)!),
  });
  const deck = new StudyDeck(page);
  await page.goto(`/lesson/${lesson.id}/flashcards`);
  await expect(deck.getButton('Show answer')).toBeVisible();
  await captureScreen('flashcards-wide-image');

  await deck.markCards(['Known']);
  await captureScreen('flashcards-tall-image');
});

test('flashcards: changing a card', async ({ page, device, captureScreen }) => {
  const lesson = await seedLesson(device, { sampleName: 'inflation', themeId: 'tiny-cats' });
  await seedCards(device, lesson, { cards: readSampleLesson('inflation').cards, cardCount: 30 });
  const deck = new StudyDeck(page);
  await page.goto(`/lesson/${lesson.id}/flashcards`);
  await deck.getButton('Flashcard options').tap();
  await captureScreen('flashcards-actions');

  await page.getByRole('button', { name: 'Edit this card' }).tap();
  await expect(page.getByRole('dialog', { name: 'Edit card' })).toBeVisible();
  await captureScreen('flashcards-edit');

  await page.getByRole('button', { name: 'Cancel' }).tap();
  await deck.selectMenuAction('Delete this card');
  await expect(page.getByRole('dialog', { name: 'Delete this card?' })).toBeVisible();
  await captureScreen('flashcards-delete');

  await page.getByRole('button', { name: 'Cancel' }).tap();
  await device.setOptions({ shouldFailWrites: true });
  await deck.getButton('Show answer').tap();
  await deck.getButton('Known').tap();
  await expect(deck.screen.getByRole('alert')).toBeVisible();
  await captureScreen('flashcards-save-failed');
});

test('flashcards: regenerating a deck', async ({ page, device, api, captureScreen }) => {
  const lesson = await seedLesson(device);
  await seedCards(device, lesson);
  const deck = new StudyDeck(page);
  await page.goto(`/lesson/${lesson.id}/flashcards`);
  await deck.selectMenuAction('Regenerate flashcards');
  await expect(page.getByRole('dialog', { name: 'Replace these flashcards?' })).toBeVisible();
  await captureScreen('flashcards-regenerate');

  await api.setFaults({ faults: [{ route: 'flashcards', kind: 'rate_limited' }] });
  await page.getByRole('button', { name: 'Replace' }).tap();
  await expect(deck.screen.getByRole('alert')).toBeVisible();
  await captureScreen('flashcards-regenerate-failed');

  await api.setFaults({ faults: [{ route: 'flashcards', kind: 'slow_reply' }] });
  await deck.getButton('Try again').tap();
  await page.getByRole('button', { name: 'Replace' }).tap();
  await expect(deck.screen.getByText('Writing 10 new cards…')).toBeVisible();
  await captureScreen('flashcards-regenerating');
});

test('flashcards: unreadable decks', async ({ page, device, captureScreen }) => {
  const lesson = await seedLesson(device);
  const deckKey = getLessonKey(lesson.id, 'cards');
  await device.writeValues({ [deckKey]: '{' });
  await page.goto(`/lesson/${lesson.id}/flashcards`);
  await expect(page.getByText('These cards are damaged')).toBeVisible();
  await captureScreen('flashcards-corrupt');

  await device.writeValues({ [deckKey]: JSON.stringify({ schemaVersion: 99, value: null }) });
  await page.reload();
  await expect(page.getByText('Update the app to open it.')).toBeVisible();
  await captureScreen('flashcards-newer');
});

test('flashcards: spaced review', async ({ page, device, captureScreen }) => {
  const review = new StudyDeck(page, 'review-screen');
  const seeds = [
    { sampleName: 'vaccines', themeId: 'superheroes' },
    { sampleName: 'blue-sky', themeId: 'space' },
    { sampleName: 'inflation', themeId: 'tiny-cats' },
  ] as const;
  for (const [index, seed] of seeds.entries()) {
    const lesson = await seedLesson(device, seed, index + 1);
    await seedCards(device, lesson, { cards: readSampleLesson(seed.sampleName).cards, dueCount: 1 });
  }
  await page.goto('/');
  await expect(page.getByText('3 cards due')).toBeVisible();
  await captureScreen('review-banner');

  await page.getByText('3 cards due').tap();
  await review.markCards(['Known']);
  await captureScreen('review-card');

  await review.markCards(['Known', 'Known']);
  await captureScreen('review-score');

  await page.reload();
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await captureScreen('review-empty');
});

for (const { name, lessonSeed, text } of STRESS_DECKS) {
  test(`flashcards: ${name}`, async ({ page, device, captureScreen }) => {
    const lesson = await seedLesson(device, lessonSeed);
    await seedCards(device, lesson, { cards: Array(10).fill({ ...text, sectionIndex: 0 }) });
    const deck = new StudyDeck(page);
    await page.goto(`/lesson/${lesson.id}/flashcards`);
    await deck.getButton('Hint').tap();
    await captureScreen(`flashcards-${name}-hint`);

    await deck.getButton('Show answer').tap();
    await captureScreen(`flashcards-${name}-back`);
  });
}
