import { READY_SEEDS } from './library-seeds';
import { blockStorageReads } from '../support/block-reads';
import { expect, test } from '../support/fixtures';
import { searchLessons } from '../support/library';
import { seedLessons } from '../support/seed-lessons';
import { ARABIC_SEED, JAPANESE_SEED, MAXIMUM_TEXT_SEED } from '../support/stress-lessons';

test.beforeEach(async ({ page, device }) => {
  await seedLessons(device, [...READY_SEEDS, MAXIMUM_TEXT_SEED, JAPANESE_SEED, ARABIC_SEED]);
  await page.goto('/');
  await expect(page.getByText('All lessons')).toBeVisible();
});

test('library-search', async ({ page, captureScreen }) => {
  const rows = await searchLessons(page, '');
  await captureScreen('library-search-start');

  const queriesByScreenName = {
    'library-search': 'light',
    'library-search-japanese': '二酸化炭素',
    'library-search-arabic': 'الكربون',
  };
  for (const [screenName, queryText] of Object.entries(queriesByScreenName)) {
    await page.getByRole('searchbox').fill(queryText);
    await expect(rows.first()).toContainText(queryText, { ignoreCase: true });
    await captureScreen(screenName);
  }
});

test('library-search-empty', async ({ page, captureScreen }) => {
  await searchLessons(page, 'volcanoes');
  await expect(page.getByRole('button', { name: 'Create this lesson' })).toBeVisible();
  await captureScreen('library-search-empty');
});

test('library-search-loading', async ({ page, captureScreen }) => {
  await blockStorageReads(page);
  await searchLessons(page, 'why');
  await expect(page.getByText('2 lessons so far')).toBeVisible();
  await captureScreen('library-search-loading');
});

test('library-search-error', async ({ page, device, captureScreen }) => {
  await device.setOptions({ shouldFailReads: true });
  await searchLessons(page, 'why');
  await expect(page.getByTestId('search-screen').getByRole('alert')).toBeVisible();
  await captureScreen('library-search-error');
});
