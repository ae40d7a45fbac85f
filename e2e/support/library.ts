import type { Locator, Page } from '@playwright/test';

/** Its first button opens the lesson. */
export function getLessonRow(page: Page, text: string | RegExp): Locator {
  return page.getByTestId('library-screen').getByTestId('lesson-row').filter({ hasText: text });
}
