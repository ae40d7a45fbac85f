import { readFileSync } from 'node:fs';

import { createSharedFile, deleteAllLessons, openWithApp, shareFile } from './support/archives';
import { expect, test } from './support/fixtures';
import { getLessonRow } from './support/library';
import { seedLessons } from './support/seed-lessons';

test.describe('.panelwise files', { tag: '@backup' }, () => {
  test('a backup restores every lesson and image', async ({ page, device }) => {
    await seedLessons(device, [{ themeId: 'space' }, { themeId: 'pirates' }]);
    const originalPaths = await device.listFilePaths();
    await page.goto('/settings');
    const backup = await shareFile(page.getByRole('button', { name: 'Back up library' }));
    await deleteAllLessons(page);

    await device.pickFile(page.getByRole('button', { name: 'Restore from a backup' }), backup);
    await expect(page.getByText('2 lessons will be added')).toBeVisible();
    await page.getByRole('button', { name: 'Restore', exact: true }).tap();

    await expect(page.getByRole('heading', { name: '2 lessons are back' })).toBeVisible();
    await page.getByRole('button', { name: 'Go to Library' }).tap();
    await expect(getLessonRow(page, /Space|Pirates/)).toHaveCount(2);
    await expect.poll(() => device.listFilePaths()).toEqual(originalPaths);
  });

  test('a sent lesson opens from another app', async ({ page, device }) => {
    const [lesson] = await seedLessons(device, [{}]);
    await page.goto('/');
    await getLessonRow(page, lesson!.record.title).getByRole('button').last().tap();
    const file = await shareFile(page.getByRole('button', { name: 'Send lesson' }));
    await page.goto('/settings');
    await deleteAllLessons(page);

    await openWithApp(page, file);
    await expect(page.getByRole('heading', { name: lesson!.record.title })).toBeVisible();
    await page.getByRole('button', { name: 'Add to Library' }).tap();

    await expect(page).toHaveURL(`/lesson/${lesson!.id}`);
    await page.getByRole('button', { name: 'Back' }).tap();
    await expect(getLessonRow(page, lesson!.record.title)).toBeVisible();
  });

  test('a damaged file that is picked on Create changes nothing', async ({ page, device }) => {
    const bytes = readFileSync('apps/mobile/assets/samples/black-holes.zip');
    await page.goto('/create');

    await device.pickFile(
      page.getByRole('button', { name: 'Choose a file' }),
      createSharedFile('Black Holes.panelwise', bytes.subarray(0, bytes.length / 2)),
    );

    await expect(page.getByRole('heading', { name: 'This file is damaged' })).toBeVisible();
    await page.getByRole('button', { name: 'Go to Library' }).tap();
    await expect(page.getByRole('heading', { name: 'No lessons yet' })).toBeVisible();
    await expect.poll(() => device.listFilePaths()).toEqual([]);
    expect(await device.readValues()).toEqual({});
  });
});
