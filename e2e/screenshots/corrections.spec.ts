import { MAX_CAPTION_LENGTH } from '@/data/lessons/lesson-schemas';

import {
  correctYear,
  getCorrectionSheet,
  openRomeLesson,
  saveReplacement,
  spellYearInNarration,
} from '../support/corrections';
import { expect, test } from '../support/fixtures';
import { seedDrawnLesson } from '../support/seed-drawn-lesson';

test('corrections: exact matches', async ({ page, device, api, captureScreen }) => {
  await openRomeLesson(page, device, spellYearInNarration);
  await correctYear(page);
  const sheet = getCorrectionSheet(page);
  await captureScreen('correction-matches');

  await device.setOnline(false);
  await sheet.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen('correction-offline');

  await device.setOnline(true);
  const searchButton = sheet.getByRole('button', { name: 'Look for other wordings' });
  await searchButton.scrollIntoViewIfNeeded();
  await captureScreen('correction-search-offer');

  await api.setFaults({ faults: [{ route: 'corrections', kind: 'rate_limited' }] });
  await searchButton.tap();
  await expect(sheet.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('correction-failed');

  await sheet.getByRole('button', { name: 'Retry' }).tap();
  await expect(sheet.getByText('Said another way')).toBeVisible();
  await captureScreen('correction-found');

  await sheet.getByRole('button', { name: /^Fix/ }).tap();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen('correction-undo');
});

test('corrections: a figure without exact matches', async ({ page, device, api, captureScreen }) => {
  const { id, content } = await seedDrawnLesson(device, 'quadratics');
  const { order, figure } = content.panels.find((panel) => panel.figure?.kind === 'equations')!;
  await page.goto(`/lesson/${id}?anchor=figure&panelIndex=${order}`);
  await page.getByRole('button', { name: `Options for the figure “${figure!.title}”` }).tap();
  await page.getByRole('button', { name: 'Edit text' }).tap();
  await expect(page.getByRole('dialog', { name: 'Edit figure' })).toBeVisible();
  await captureScreen('correction-figure-form');

  await api.setFaults({ faults: [{ route: 'corrections', kind: 'slow_reply', delaySeconds: 8 }] });
  await saveReplacement(page, 'The guide’s comment', figure!.guideComment, 'Splendid');
  await page.getByRole('button', { name: 'Check other places' }).tap();
  await expect(page.getByText('No exact matches')).toBeVisible();
  await captureScreen('correction-no-exact-matches');

  await page.getByRole('button', { name: 'Look for other wordings' }).tap();
  await expect(page.getByText('Looking for more…')).toBeVisible();
  await captureScreen('correction-searching');

  await expect(page.getByText('No more found')).toBeVisible();
  await captureScreen('correction-none-found');

  await getCorrectionSheet(page).getByRole('button', { name: 'Skip' }).tap();
  await page.getByRole('button', { name: `Options for the figure “${figure!.title}”` }).tap();
  await page.getByRole('button', { name: 'Edit text' }).tap();
  await saveReplacement(page, 'The guide’s comment', 'Splendid', 'Marvelous');
  await expect(page.getByRole('button', { name: 'Check other places' })).toBeVisible();
  await captureScreen('correction-saved');
});

test('corrections: a match that would exceed its length limit', async ({ page, device, captureScreen }) => {
  const caption = 'The Western Empire ended in 476.'.padEnd(MAX_CAPTION_LENGTH, ' Its fall had many causes.');
  await openRomeLesson(page, device, (content) => ({
    ...content,
    panels: content.panels.with(1, { ...content.panels[1]!, caption }),
  }));
  await correctYear(page, '1476');
  await page.getByText('The change doesn’t fit here.').scrollIntoViewIfNeeded();
  await captureScreen('correction-too-long');
});

test('corrections: a match that would repeat a choice', async ({ page, device, captureScreen }) => {
  const question = {
    text: 'When did the Western Empire end?',
    choices: [
      { text: 'In 476', feedback: 'Its last emperor was deposed.' },
      { text: 'In 480', feedback: 'It had ended by then.' },
    ],
    correctChoiceIndex: 0,
    selectedChoiceIndexes: [],
  };
  await openRomeLesson(page, device, (content) => ({
    ...content,
    sections: content.sections.with(0, { ...content.sections[0]!, question }),
  }));
  await correctYear(page);
  await page.getByText('the same answer twice').scrollIntoViewIfNeeded();
  await captureScreen('correction-duplicate-choice');
});

test('corrections: an unfinished lesson', async ({ page, device, captureScreen }) => {
  const lesson = await seedDrawnLesson(device, 'fall-of-rome', {
    status: 'interrupted',
    transformContent: (content) => ({ ...content, summary: '' }),
  });
  await page.goto(`/lesson/${lesson.id}`);
  await correctYear(page);
  await expect(page.getByText('This lesson isn’t finished')).toBeVisible();
  await captureScreen('correction-unfinished');
});

test('corrections: large text', async ({ page, device, captureScreen }) => {
  await device.setOptions({ fontScale: 2 });
  await openRomeLesson(page, device);
  await correctYear(page);
  await captureScreen('correction-large-text');

  await page.getByRole('button', { name: /^Fix/ }).tap();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen('correction-large-text-undo');
});
