import type { Locator, Page } from '@playwright/test';

/** Its first button opens the lesson. */
export function getLessonRow(page: Page, text: string | RegExp): Locator {
  return page.getByTestId('library-screen').getByTestId('lesson-row').filter({ hasText: text });
}

/** Opens search from the Library, types `queryText`, and returns the result rows. */
export async function searchLessons(page: Page, queryText: string): Promise<Locator> {
  await page.getByRole('button', { name: 'Search', exact: true }).tap();
  await page.getByRole('searchbox').fill(queryText);
  return page.getByTestId('search-screen').getByTestId('lesson-row');
}
