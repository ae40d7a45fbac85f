import type { Locator, Page } from '@playwright/test';

/** Launches the app at the panel, and returns its open sheet. */
export async function openExplainSheet(page: Page, lessonId: string, panelNumber: number): Promise<Locator> {
  await page.goto(`/lesson/${lessonId}?panelIndex=${panelNumber - 1}`);
  await page.getByRole('button', { name: `Explain panel ${panelNumber}`, exact: true }).tap();
  return page.getByRole('dialog');
}

export async function sendQuestion(sheet: Locator, question: string): Promise<void> {
  await sheet.getByRole('textbox', { name: 'Your question' }).fill(question);
  await sheet.getByRole('button', { name: 'Send question' }).tap();
}
