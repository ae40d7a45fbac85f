import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getLessonRow } from './support/library';
import { seedLesson } from './support/seed-lessons';

async function confirmDeletion(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Delete' }).tap();
  await page
    .getByRole('dialog', { name: 'Delete this lesson?' })
    .getByRole('button', { name: 'Delete' })
    .tap();
}

test(
  'acceptance check 1: a fresh install shows the empty state and a Create button',
  { tag: '@acceptance' },
  async ({ page }) => {
    await page.goto('/');

    await expect(page.getByRole('heading', { name: 'No lessons yet' })).toBeVisible();
    await page.getByRole('button', { name: 'Create a lesson' }).tap();
    await expect(page.getByRole('tab', { name: 'Create', selected: true })).toBeVisible();
  },
);

test(
  'acceptance check 11: long-press and Delete removes a lesson and its image files',
  { tag: '@acceptance' },
  async ({ page, device }) => {
    const keptLesson = await seedLesson(device, { sampleName: 'blue-sky', themeId: 'space' }, 1);
    const expectedPaths = await device.listFilePaths();
    const { record } = await seedLesson(device, {}, 2);
    await page.goto('/');
    expect(await device.listFilePaths()).toHaveLength(expectedPaths.length + record.panelCount);

    await device.longPress(getLessonRow(page, record.title));
    await confirmDeletion(page);

    await expect(getLessonRow(page, record.title)).toBeHidden();
    await expect(getLessonRow(page, keptLesson.record.title)).toBeVisible();
    await expect.poll(() => device.listFilePaths()).toEqual(expectedPaths);
  },
);
