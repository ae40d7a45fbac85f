import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';

import { chooseFile, openCreateTab } from './create-lesson';
import type { Device } from './device';
import { REPOSITORY_ROOT } from './environment';

const FIXTURES_DIRECTORY = path.join(REPOSITORY_ROOT, 'e2e/fixtures');
const SCHEMAS_URL = 'http://schemas.openxmlformats.org';

export const NOTE_SENTENCES = [
  'In heart failure the heart cannot pump enough blood to meet the body’s needs.',
  'When the left side fails, fluid backs up into the lungs.',
  'When the right side fails, the ankles and legs swell.',
  'The kidneys respond by holding on to salt and water.',
  'Diuretics help the body to get rid of that extra fluid.',
  'A sudden gain in weight is an early warning sign.',
  'Patients should weigh themselves every morning.',
];

export const LONG_NOTES = `${NOTE_SENTENCES.join(' ')}\n\n`.repeat(16).trim();

export function createDocx(paragraphs: string[]): Buffer {
  const body = paragraphs.map((text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`).join('');
  const archive = zipSync({
    '[Content_Types].xml': strToU8(`<Types xmlns="${SCHEMAS_URL}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Override PartName="/word/document.xml"
        ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>
    </Types>`),
    '_rels/.rels': strToU8(`<Relationships xmlns="${SCHEMAS_URL}/package/2006/relationships">
      <Relationship Id="rId1" Target="word/document.xml"
        Type="${SCHEMAS_URL}/officeDocument/2006/relationships/officeDocument"/>
    </Relationships>`),
    'word/document.xml': strToU8(
      `<w:document xmlns:w="${SCHEMAS_URL}/wordprocessingml/2006/main"><w:body>${body}</w:body></w:document>`,
    ),
  });
  return Buffer.from(archive);
}

/** `photoNames` are JPEG fixtures, without their extension. */
export async function choosePhotos(page: Page, device: Device, photoNames: string[]): Promise<void> {
  await openCreateTab(page);
  await device.pickFile(
    page.getByRole('button', { name: 'Photos', exact: true }),
    photoNames.map((name) => path.join(FIXTURES_DIRECTORY, `${name}.jpg`)),
  );
  await expect(page.getByText(`${photoNames.length} photos`)).toBeVisible();
}

/** Picks a PDF with two levels of bookmarks. Each of its 412 pages names its number and its topic. */
export function chooseTextbook(page: Page, device: Device): Promise<void> {
  const content = readFileSync(path.join(FIXTURES_DIRECTORY, 'physiology.pdf'));
  return chooseFile(page, device, 'Human Physiology.pdf', content);
}
