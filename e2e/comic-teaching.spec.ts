import type { Section } from '@/data/lessons/lesson-schemas';

import { expect, test } from './support/fixtures';
import { seedDrawnLesson } from './support/seed-drawn-lesson';
import { scrollByTouch } from './support/touch';
import { getPanel, openQuestion, scrollToEnd } from './support/viewer';

const LAYOUT_DELAY_MS = 500;
/** A selected choice is bolder, which can add a line. */
const MAX_REFLOW_OFFSET = 10;

function getChoices({ question }: Section) {
  const { choices, correctChoiceIndex } = question!;
  return { correctChoice: choices[correctChoiceIndex]!, wrongChoice: choices.at(correctChoiceIndex - 1)! };
}

test('a tap on a caption defines its key term, offline', { tag: '@teaching' }, async ({ page, device }) => {
  const { id, content } = await seedDrawnLesson(device, 'photosynthesis');
  await page.goto(`/lesson/${id}?panelIndex=2`);
  await device.setOnline(false);

  await getPanel(page, 3).getByText('Inside a leaf').tap();

  await expect(page.getByRole('dialog')).toContainText(content.sections[0]!.keyTerms[1]!.definition);
});

test('closing a key term keeps the scroll position', async ({ page, device }) => {
  const { id } = await seedDrawnLesson(device, 'photosynthesis');
  await page.goto(`/lesson/${id}?panelIndex=2`);
  await getPanel(page, 3).getByText('Inside a leaf').tap();
  const expectedBox = await getPanel(page, 3).boundingBox();

  await page.getByRole('button', { name: 'Got it' }).tap();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await getPanel(page, 3).boundingBox()).toEqual(expectedBox);
});

test(
  'the score after a restart counts the first try at a question, offline',
  { tag: '@teaching' },
  async ({ page, device }) => {
    const lesson = await seedDrawnLesson(device, 'photosynthesis');
    const { wrongChoice, correctChoice } = getChoices(lesson.content.sections[3]!);
    const question = await openQuestion(page, lesson, 4);
    await device.setOnline(false);

    await question.getByRole('button', { name: wrongChoice.text }).tap();
    await expect(question).toContainText(wrongChoice.feedback);
    await question.getByRole('button', { name: correctChoice.text }).tap();
    await expect(question).toContainText('You got it!');
    await page.reload();

    await expect(question).toContainText(correctChoice.feedback);
    await scrollToEnd(page);
    await expect(page.getByTestId('lesson-score')).toContainText(/0 of 4.*Missed/);
  },
);

test('"Reread chapter" scrolls to the heading of the question’s section', async ({ page, device }) => {
  const lesson = await seedDrawnLesson(device, 'photosynthesis');
  const question = await openQuestion(page, lesson, 2);
  const { wrongChoice } = getChoices(lesson.content.sections[1]!);
  await question.getByRole('button', { name: wrongChoice.text }).tap();

  await question.getByRole('button', { name: 'Reread chapter 2' }).tap();

  await expect(page.getByTestId('reading-position')).toContainText('4 of 10');
  await expect(page.getByRole('heading', { name: lesson.content.sections[1]!.heading })).toBeInViewport();
});

test('feedback opens below a choice without moving it', async ({ page, device }) => {
  const lesson = await seedDrawnLesson(device, 'photosynthesis');
  const question = await openQuestion(page, lesson, 2);
  const { wrongChoice } = getChoices(lesson.content.sections[1]!);
  const choiceText = question.getByText(wrongChoice.text);
  // The question's top leaves the screen, and the next row's top is on it.
  await scrollByTouch(page, 150);
  const { y } = (await choiceText.boundingBox())!;

  await choiceText.tap();

  await expect(question).toContainText(wrongChoice.feedback);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  expect(Math.abs((await choiceText.boundingBox())!.y - y)).toBeLessThan(MAX_REFLOW_OFFSET);
});
