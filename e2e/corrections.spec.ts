import { getLessonKey } from '@/data/lessons/lesson-paths';

import { correctYear, getCorrectionSheet, openRomeLesson, spellYearInNarration } from './support/corrections';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { openSeededLesson, selectPanelAction } from './support/viewer';

const CORRECTED_TEXT = 'Leaves turn light into sugar.';
/** Excludes the milliseconds of a timestamp. */
const OLD_YEAR_PATTERN = /(?<![\d.])476(?!\d)/g;

async function readContentAndDeck(device: Device, lessonId: string): Promise<string> {
  const values = await device.readValues();
  return `[${values[getLessonKey(lessonId, 'content')]},${values[getLessonKey(lessonId, 'cards')]}]`;
}

test.describe('correct once', { tag: '@explain' }, () => {
  test('one correction changes exactly the texts with the old fact', async ({ page, device }) => {
    const { id } = await openRomeLesson(page, device);
    const oldJson = await readContentAndDeck(device, id);
    await correctYear(page);

    await page.getByRole('button', { name: 'Fix 19 places' }).tap();

    await expect(page.getByText('Fixed 19 more places')).toBeVisible();
    await page.reload();
    const expectedValues = JSON.parse(oldJson.replace(OLD_YEAR_PATTERN, '480'));
    expect(JSON.parse(await readContentAndDeck(device, id))).toEqual(expectedValues);
  });

  test('Undo keeps only the learner’s own edit', async ({ page, device }) => {
    const { id } = await openRomeLesson(page, device);
    const oldJson = await readContentAndDeck(device, id);
    await correctYear(page);
    await page.getByRole('button', { name: /^Fix/ }).tap();

    await page.getByRole('button', { name: 'Undo' }).tap();

    const expectedValues = JSON.parse(oldJson.replace('In the year 476', 'In the year 480'));
    await expect.poll(async () => JSON.parse(await readContentAndDeck(device, id))).toEqual(expectedValues);
  });

  test('the server finds a year that Audio spells out', async ({ page, device }) => {
    await device.setOptions({ utteranceDurationMs: null });
    await openRomeLesson(page, device, spellYearInNarration);
    await correctYear(page);

    await page.getByRole('button', { name: 'Look for other wordings' }).tap();
    await page.getByRole('checkbox', { name: 'change seventy-six to eighty' }).tap();
    await page.getByRole('button', { name: /^Fix/ }).tap();

    await expect(getCorrectionSheet(page)).toBeHidden();
    await page.getByRole('button', { name: 'Audio' }).first().tap();
    await expect(page.getByTestId('audio-screen')).toContainText('four hundred eighty, after');
  });
});

test.describe('correct one part', { tag: '@study' }, () => {
  test('the slideshow shows and speaks only the corrected panel text', async ({ page, device }) => {
    await device.setOptions({ utteranceDurationMs: null });
    const { content } = await openSeededLesson(page, device);
    await selectPanelAction(page, 1, 'Edit text');
    await page.getByRole('textbox', { name: 'In the slideshow' }).fill(CORRECTED_TEXT);
    await page.getByRole('textbox', { name: 'Read aloud as' }).fill(CORRECTED_TEXT);
    await page.getByRole('button', { name: 'Save' }).tap();
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.reload();

    await page.getByRole('tab', { name: 'Slideshow' }).tap();
    await page.getByRole('switch', { name: 'Narration' }).tap();
    await page.getByRole('button', { name: 'Play', exact: true }).tap();

    const slide = page.getByTestId('current-slide');
    await expect(slide).toHaveText(CORRECTED_TEXT);
    await expect.poll(() => device.getSpokenText()).toBe(CORRECTED_TEXT);
    await device.finishUtterance();
    await expect(slide).toHaveText(content.panels[1]!.slideCaption);
  });

  test('Audio shows and speaks only the corrected section text', async ({ page, device }) => {
    const { content } = await openSeededLesson(page, device);
    const [firstSection, secondSection] = content.sections;
    await page.getByRole('tab', { name: 'Transcript' }).tap();
    await page.getByRole('button', { name: 'Edit chapter 1' }).tap();
    await page.getByRole('textbox', { name: 'Text' }).fill(CORRECTED_TEXT);
    await page.getByRole('button', { name: 'Save' }).tap();
    await page.getByRole('button', { name: 'Fix 1 place' }).tap();
    await device.setOptions({ utteranceDurationMs: null });

    await page.getByRole('button', { name: 'Listen from here' }).first().tap();

    await expect(page.getByTestId('current-sentence')).toHaveText(CORRECTED_TEXT);
    await expect(page.getByTestId('audio-screen')).not.toContainText(firstSection!.narration.slice(0, 30));
    await expect.poll(() => device.getSpokenText()).toBe(CORRECTED_TEXT);
    await device.finishUtterance();
    await expect(page.getByTestId('current-sentence')).toContainText(secondSection!.narration.slice(0, 30));
  });
});
