import { startPromptLesson } from './support/create-lesson';
import { expect, test } from './support/fixtures';

const TRAVERSAL_DELAY_MS = 500;

test(
  'Generating stays open when the browser traverses its history late',
  { tag: '@recovery' },
  async ({ page, api }) => {
    await page.addInitScript((delayMs) => {
      const traverseHistory = history.go.bind(history);
      history.go = (delta) => void setTimeout(traverseHistory, delayMs, delta);
    }, TRAVERSAL_DELAY_MS);
    await api.setFaults({ faults: [{ route: 'lesson', kind: 'slow_reply' }] });

    await startPromptLesson(page);
    await page.waitForTimeout(2 * TRAVERSAL_DELAY_MS);

    await expect(page).toHaveURL(/generating$/);
    await expect(page.getByRole('heading', { name: 'Planning your lesson' })).toBeVisible();
  },
);
