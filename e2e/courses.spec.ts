import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { seedCards } from './support/seed-cards';
import { seedCourses } from './support/seed-courses';
import { seedLesson } from './support/seed-lessons';
import { StudyDeck } from './support/study-deck';
import { getViewer, scrollToEnd } from './support/viewer';

async function relaunchOnDate(page: Page, date: string): Promise<void> {
  await page.clock.setSystemTime(`${date}T10:00:00Z`);
  await page.reload();
}

async function practiceTwoCards(page: Page): Promise<void> {
  const deck = new StudyDeck(page, 'practice-screen');
  await page.getByRole('button', { name: 'Practice 2 cards' }).tap();
  await deck.markCards(['Known', 'Known']);
  await deck.getButton('Back to course').tap();
  await expect(page.getByRole('heading', { name: 'You’re done for today!' })).toBeVisible();
}

test.describe('courses', { tag: '@courses' }, () => {
  test.beforeEach(({ page }) => page.clock.setSystemTime('2027-04-13T10:00:00Z'));

  test('a course leads through each day to its exam, offline', async ({ page, device }) => {
    const lesson = await seedLesson(device);
    await seedCards(device, lesson, { cardCount: 2 });
    await device.setOnline(false);
    await page.goto('/');
    const course = page.getByTestId('course-screen');

    await test.step('create the course', async () => {
      await page.getByRole('button', { name: 'New course' }).tap();
      await page.getByRole('textbox', { name: 'Name' }).fill('Biology 101');
      await page.getByRole('switch', { name: 'Exam date' }).tap();
      await page.getByRole('radio', { name: 'Thursday, April 22' }).tap();
      await page.getByRole('button', { name: 'Create course' }).tap();
      await page.getByRole('button', { name: 'Add from Library' }).tap();
      await page.getByRole('checkbox', { name: lesson.record.title }).tap();
      await page.getByRole('button', { name: 'Add 1 lesson' }).tap();
      await expect(course.getByText('9 days')).toBeVisible();
    });

    await test.step('read and practice on the first day', async () => {
      await page.getByRole('button', { name: 'Start reading' }).tap();
      await scrollToEnd(page);
      await getViewer(page).getByRole('button', { name: 'Back', exact: true }).tap();
      await practiceTwoCards(page);
    });

    await test.step('review when the cards are due', async () => {
      await relaunchOnDate(page, '2027-04-15');
      await practiceTwoCards(page);
    });

    await test.step('review on the day before the exam', async () => {
      await relaunchOnDate(page, '2027-04-21');
      await expect(course.getByText('Tomorrow', { exact: true })).toBeVisible();
      await practiceTwoCards(page);
    });

    await test.step('leave the due count after the exam', async () => {
      await relaunchOnDate(page, '2027-09-01');
      await expect(course.getByText('You know 2 of 2 cards')).toBeVisible();
      await course.getByRole('button', { name: 'Back', exact: true }).tap();
      await expect(page.getByTestId('course-card')).toContainText('Exam over');
      await expect(page.getByText('cards due')).toBeHidden();
    });
  });

  test('the daily reminder opens its course', async ({ page, device }) => {
    await seedCourses(device, [{ id: 'biology', name: 'Biology 101', examDate: '2027-04-22' }]);
    await seedCards(device, await seedLesson(device, { record: { courseId: 'biology' } }));
    await page.goto('/settings');

    await page.getByRole('switch', { name: 'Daily reminder', checked: false }).tap();
    await page.getByRole('button', { name: 'Remind me later' }).tap();
    await expect
      .poll(async () => (await device.getReminders())[0])
      .toMatchObject({
        time: new Date('2027-04-13T19:30:00Z'),
        message: 'Biology 101: read 1 lesson, practice 10 cards',
      });

    await device.tapNextReminder();
    await expect(page.getByRole('heading', { name: 'Read 1 lesson, practice 10 cards' })).toBeVisible();
  });
});
