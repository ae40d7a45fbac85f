import type { Page } from '@playwright/test';

import {
  chooseFile,
  LESSON_URL_PATTERN,
  listSourceCopies,
  startFileLesson,
  startPromptLesson,
  submitDraft,
} from './support/create-lesson';
import { expect, test } from './support/fixtures';
import { getLessonRow } from './support/library';

/** Starts a lesson whose image requests wait until the returned function is called. */
async function startLessonWithBlockedImages(page: Page): Promise<() => void> {
  const { promise, resolve } = Promise.withResolvers<void>();
  await page.route('**/v1/image', async (route) => {
    await promise;
    await route.fallback();
  });
  await startPromptLesson(page);
  await expect(page.getByRole('heading', { name: 'Your story is ready' })).toBeVisible();
  return resolve;
}

test(
  'acceptance check 9: Resume completes an interrupted lesson without redrawing',
  { tag: '@acceptance' },
  async ({ page, api }) => {
    await api.setFaults({
      faults: [
        { route: 'lesson', kind: 'slow_reply', afterPanelCount: 5 },
        { route: 'image', kind: 'slow_reply', panelIndex: 4 },
      ],
    });
    await startPromptLesson(page);
    await expect(page.getByRole('listitem', { name: '4/5' })).toBeVisible();

    await page.goto('/');
    await expect(getLessonRow(page, 'Interrupted')).toBeVisible();
    const initialRequestCount = api.getRequestBodies('image').length;
    await api.resetFaults();
    await page.getByRole('button', { name: /^Resume/ }).tap();

    await expect(getLessonRow(page, 'Ready')).toContainText('10 panels');
    const resumedRequests = api.getRequestBodies('image').slice(initialRequestCount);
    expect(resumedRequests.map(({ panelIndex }) => panelIndex)).toEqual([4, 5, 6, 7, 8, 9]);
    expect(api.getRequestBodies('lesson').at(-1)).toHaveProperty('partialLesson.panels.length', 5);
  },
);

test.describe('generation', { tag: '@recovery' }, () => {
  test('a file lesson killed before its content resumes with the same file', async ({
    page,
    api,
    device,
  }) => {
    await api.setFaults({ faults: [{ route: 'lesson', kind: 'slow_reply' }] });
    await startFileLesson(page, device, 'water-cycle.pdf');
    await expect(page.getByRole('heading', { name: 'Planning your lesson' })).toBeVisible();

    await page.reload();
    await page.getByTestId('generating-screen').getByRole('button', { name: 'Resume' }).tap();

    await expect(page).toHaveURL(LESSON_URL_PATTERN);
    const [firstRequest, ...laterRequests] = api.getRequestBodies('lesson');
    expect(laterRequests).toMatchObject([{ source: firstRequest?.source }]);
  });

  test('a broken stream continues from its saved panels', async ({ page, api }) => {
    await api.setFaults({ faults: [{ route: 'lesson', kind: 'unavailable', afterPanelCount: 4 }] });

    await startPromptLesson(page);

    await expect(page).toHaveURL(LESSON_URL_PATTERN);
    expect(api.getRequestBodies('lesson').at(-1)).toHaveProperty('partialLesson.panels.length', 4);
    expect(api.getRequestBodies('image')).toHaveLength(10);
  });

  test('a stream that went silent offline restarts when the connection returns', async ({
    page,
    api,
    device,
  }) => {
    await api.setFaults({ faults: [{ route: 'lesson', kind: 'slow_reply', afterPanelCount: 4 }] });
    await startPromptLesson(page);
    await expect(page.getByRole('listitem', { name: '4 panels so far' })).toBeVisible();

    await device.setOnline(false);
    await device.setOnline(true);

    await expect(page).toHaveURL(LESSON_URL_PATTERN);
    expect(await device.listFilePaths()).toHaveLength(10);
  });

  test('Edit request replaces the lesson of a password-protected PDF', async ({ page, device }) => {
    await startFileLesson(page, device, 'password.pdf');

    await page.getByTestId('generating-screen').getByRole('button', { name: 'Edit request' }).tap();
    await chooseFile(page, device, 'water-cycle.pdf');
    await submitDraft(page);

    await expect(page).toHaveURL(LESSON_URL_PATTERN);
    expect(await listSourceCopies(device)).toEqual([]);
    await page.goto('/');
    await expect(page.getByTestId('lesson-row')).toHaveText([/Ready|Reading/]);
  });

  test('Retry completes a lesson that a full disk stopped', async ({ page, device }) => {
    const unblockImages = await startLessonWithBlockedImages(page);

    await device.setOptions({ shouldFailWrites: true });
    unblockImages();
    await expect(page.getByRole('alert')).toHaveText('Your phone couldn’t save this');
    await device.setOptions({ shouldFailWrites: false });
    await page.getByTestId('generating-screen').getByRole('button', { name: 'Retry' }).tap();

    await expect(page).toHaveURL(LESSON_URL_PATTERN);
    expect(await device.listFilePaths()).toHaveLength(10);
  });
});
