import type { Page } from '@playwright/test';

import { getLessonKey } from '@/data/lessons/lesson-paths';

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

test(
  'a failed read shows an error until Try again succeeds',
  { tag: '@recovery' },
  async ({ page, device }) => {
    const { record } = await seedLesson(device);
    await device.setOptions({ shouldFailReads: true });
    await page.goto('/');
    await expect(page.getByRole('heading', { name: 'Your phone’s storage couldn’t be read' })).toBeVisible();
    await expect(page.getByText('No lessons yet')).toBeHidden();

    await device.setOptions({ shouldFailReads: false });
    await page.getByRole('button', { name: 'Try again' }).tap();

    await expect(getLessonRow(page, record.title)).toBeVisible();
  },
);

test(
  'a corrupt record is listed, and leaves the other lessons usable',
  { tag: '@recovery' },
  async ({ page, device }) => {
    const { id, record } = await seedLesson(device);
    await device.writeValues({ [getLessonKey('corrupt', 'record')]: '{"schemaVersion":1,"val' });
    await page.goto('/');

    await getLessonRow(page, record.title).tap();
    await expect(page).toHaveURL(`/lesson/${id}`);
    await page.goBack();
    await getLessonRow(page, 'Damaged').tap();
    await confirmDeletion(page);

    await expect(getLessonRow(page, 'Damaged')).toBeHidden();
    await expect(getLessonRow(page, record.title)).toBeVisible();
  },
);
