import { chooseFile, startFileLesson, startPromptLesson, submitDraft } from '../support/create-lesson';
import { expect, test } from '../support/fixtures';
import { seedLesson } from '../support/seed-lessons';
import { scrollByTouch } from '../support/touch';

const STRESS_TITLES = {
  'long-title': 'The Extraordinary Adventures of Photosynthesis and the Electron Transport Chains',
  japanese: '光合成のひみつと海賊たちの大冒険',
  arabic: 'كنز التمثيل الضوئي',
};

test('generating during a slow upload', async ({ context, page, device, captureScreen }) => {
  await chooseFile(page, device, 'Immune system notes.pdf', Buffer.alloc(1024 * 1024, '%PDF-'));
  const session = await context.newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 40_000,
  });
  await submitDraft(page, 'Space');
  await expect(page.getByText(/Uploading \d\d%/)).toBeVisible();
  await captureScreen('generating-upload');
});

test('generating the content', async ({ page, api, captureScreen }) => {
  await api.setFaults({ faults: [{ route: 'lesson', kind: 'slow_reply' }] });
  await startPromptLesson(page, 'How do vaccines work?', 'Superheroes');
  await expect(page.getByRole('heading', { name: 'Planning your lesson' })).toBeVisible();
  await captureScreen('generating-content');
});

test('a lesson that is still being written', async ({ page, api, captureScreen }) => {
  await api.setFaults({
    faults: [
      { route: 'lesson', kind: 'slow_reply', afterPanelCount: 2 },
      { route: 'image', kind: 'slow_reply', panelIndex: 1 },
    ],
  });
  const lessonId = await startPromptLesson(page);
  await expect(page.getByRole('listitem', { name: '1/2' })).toBeVisible();
  await captureScreen('generating-first-panel');

  await page.getByRole('button', { name: 'Start reading' }).tap();
  await expect(page.getByTestId('comic-panel-1')).toBeVisible();
  await scrollByTouch(page, 1_600);
  await captureScreen('comic-more-coming');

  await page.goto(`/lesson/${lessonId}/flashcards`);
  await expect(page.getByText('Cards come once the story is written')).toBeVisible();
  await captureScreen('flashcards-unfinished');
});

test('generating with failed and delayed images', async ({ page, api, captureScreen }) => {
  await api.setFaults({
    faults: [
      { route: 'image', kind: 'rate_limited', panelIndex: 9, retryAfterSeconds: 60 },
      { route: 'image', kind: 'provider_error', requestCount: 99 },
    ],
  });
  await startPromptLesson(page);
  await expect(page.getByRole('listitem', { name: '9 failed' })).toBeVisible();
  await captureScreen('generating-rate-limited');
});

test('a learner who may be in danger', async ({ page, api, device, captureScreen }) => {
  await seedLesson(device, { getImageStatus: (panelIndex) => (panelIndex < 10 ? 'done' : 'failed') });
  await page.goto('/');
  await api.setFaults({ faults: [{ route: 'lesson', kind: 'learner_at_risk' }] });
  await startPromptLesson(page, 'A private question', 'Space');
  await expect(page.getByRole('link', { name: 'Find a helpline' })).toBeVisible();
  await captureScreen('generating-support');

  await page.getByRole('button', { name: 'Close' }).tap();
  await expect(page.getByText('2 pictures missing')).toBeVisible();
  await captureScreen('library-support-row');
});

test('generating the panels', async ({ page, api, device, captureScreen }) => {
  await api.setFaults({
    faults: [{ route: 'image', kind: 'slow_reply', minPanelIndex: 6, requestCount: 99 }],
  });
  await startPromptLesson(page);
  await expect(page.getByRole('listitem', { name: '6/10' })).toBeVisible();
  await captureScreen('generating-panels');

  const viewportSize = page.viewportSize()!;
  await page.setViewportSize({ width: viewportSize.width, height: 699 });
  await captureScreen('generating-panels-compact');
  await page.setViewportSize(viewportSize);

  await device.setOnline(false);
  await expect(page.getByRole('heading', { name: 'Paused while offline' })).toBeVisible();
  await captureScreen('generating-paused');

  await page.getByRole('button', { name: 'Cancel' }).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('generating-discard');
});

test('generating after a failure', async ({ page, api, captureScreen }) => {
  await api.setFaults({ faults: [{ route: 'lesson', kind: 'rate_limited' }] });
  await startPromptLesson(page, 'What is inflation?', 'Tiny Cats');
  await expect(page.getByRole('heading', { name: 'We couldn’t finish' })).toBeVisible();
  await captureScreen('generating-failed');
});

test('generating after a refusal', async ({ page, device, captureScreen }) => {
  await startFileLesson(page, device, 'password.pdf');
  await expect(page.getByRole('heading', { name: 'We couldn’t finish' })).toBeVisible();
  await captureScreen('generating-refused');

  await page.getByRole('button', { name: 'Edit request' }).tap();
  await expect(page.getByRole('button', { name: 'Choose another file' })).toBeVisible();
  await captureScreen('create-edit-request');
});

test('generating after a non-retryable failure in mid-stream', async ({ page, api, captureScreen }) => {
  await api.setFaults({ faults: [{ route: 'lesson', kind: 'invalid_request', afterPanelCount: 3 }] });
  await startPromptLesson(page);
  await expect(page.getByRole('button', { name: 'Edit request', exact: true })).toBeVisible();
  await captureScreen('generating-partial-edit-request');

  await page.getByRole('button', { name: 'Start reading' }).tap();
  await expect(page.getByTestId('comic-panel-1')).toBeVisible();
  await captureScreen('comic-partial-edit-request');
});

for (const [name, title] of Object.entries(STRESS_TITLES)) {
  test(`generating after an interruption: ${name}`, async ({ page, device, captureScreen }) => {
    const { id } = await seedLesson(device, {
      record: { title, status: 'interrupted', progressStep: 3 },
      getImageStatus: (panelIndex) => (['done', 'failed', 'done', 'done'] as const)[panelIndex] ?? 'pending',
    });
    await page.goto(`/lesson/${id}/generating`);
    await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
    await captureScreen(`generating-interrupted-${name}`);
  });
}
