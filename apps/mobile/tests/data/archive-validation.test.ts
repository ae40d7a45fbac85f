import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { corruptEntry, editJsonEntries } from '@tests/support/archive-bytes';
import {
  createBackupFile,
  createLessonFile,
  launchWithLessons,
  openFile,
} from '@tests/support/archive-files';
import { EXPLANATION } from '@tests/support/study-lesson';
import { launchApp, pickFile } from '@tests/support/test-app';

const DAMAGED_FILE = { type: 'unusable', errorCode: 'data_corrupt' };
const LONG_EXPLANATION_JSON = JSON.stringify({ ...EXPLANATION, bubbles: Array(51).fill('a') });

let lessonId: string;
let lessonFile: Uint8Array;
let backupFile: Uint8Array;

beforeAll(async () => {
  const { app, lessonIds } = await launchWithLessons(1);
  lessonId = lessonIds[0]!;
  await app.data.flashcards.generateDeck(lessonId, 10);
  lessonFile = await createLessonFile(app, lessonId);
  backupFile = await createBackupFile(app);
});

async function openOnEmptyInstall(bytes: Uint8Array, name?: string) {
  return openFile(await launchApp(), bytes, name);
}

describe('opening a file', () => {
  it('recognizes a renamed archive by its content', async () => {
    expect(await openOnEmptyInstall(lessonFile, 'download.bin')).toMatchObject({ type: 'lesson' });
  });

  it('leaves the draft alone when an archive is picked on Create', async () => {
    const app = await launchApp();

    await pickFile(app, 'Plants.panelwise', lessonFile);

    expect(app.data.importer.openedFile$.peek()?.type).toBe('lesson');
    expect(app.data.draft.draft$.peek().file).toBeNull();
  });

  it('refuses an empty file', async () => {
    expect(await openOnEmptyInstall(new Uint8Array())).toMatchObject(DAMAGED_FILE);
  });

  it('refuses a truncated archive that has lost its extension', async () => {
    expect(await openOnEmptyInstall(lessonFile.slice(0, 5_000), 'download')).toMatchObject(DAMAGED_FILE);
  });

  it('refuses compressed entries', async () => {
    expect(await openOnEmptyInstall(zipSync(unzipSync(lessonFile)))).toMatchObject(DAMAGED_FILE);
  });

  it('refuses an image that does not match its checksum', async () => {
    expect(await openOnEmptyInstall(corruptEntry(lessonFile, /webp/))).toMatchObject(DAMAGED_FILE);
  });

  it.each(['../draft', 'a-b/c', 'a-b:cards', 'constructor', '__proto__', ''])(
    'refuses lessonId=%j',
    async (id) => {
      const file = await editJsonEntries(lessonFile, (text) => text.replaceAll(lessonId, id));

      expect(await openOnEmptyInstall(file)).toMatchObject(DAMAGED_FILE);
    },
  );

  it.each([
    ['an image name that is a path', /"imageName":"/, '"imageName":"../'],
    ['a part of another lesson', /"lessonId":"/, '"lessonId":"other-'],
    ['a reference to a missing section', /"sectionId":"/, '"sectionId":"other-'],
    ['two panels with one ID', /-panel-1"/, '-panel-0"'],
    ['a negative reading position', /"lastPanelIndex":null/, '"lastPanelIndex":-5'],
    ['a gap in the order', /"order":3/, '"order":30'],
    ['too many bubbles', /"bubbles":\[\{/, `"bubbles":[${'{"speaker":"a","text":"b"},'.repeat(50)}{`],
    ['unfinished content', /"summary":"[^"]*"/, '"summary":""'],
    ['a title that no record can hold', /"generatedTitle":"/, `"generatedTitle":"${'a'.repeat(80)}`],
    ['a card ID that is an inherited property', /"[^"]*-card-0"/, '"constructor"'],
    ['a language tag that is an inherited property', /"languageTag":"[^"]*"/, '"languageTag":"constructor"'],
    [
      'an explanation with too many bubbles',
      /"explanations":\[\]/,
      `"explanations":[${LONG_EXPLANATION_JSON}]`,
    ],
    ['a value that is too large to store', /"summary":"/, `"summary":"${'a'.repeat(2_000_000)}`],
  ])('refuses %s', async (_description, pattern, replacement) => {
    const file = await editJsonEntries(backupFile, (text) => text.replace(pattern, replacement));

    expect(await openOnEmptyInstall(file)).toMatchObject(DAMAGED_FILE);
  });

  it.each(['manifest', 'settings', 'courses', 'record', 'content', 'cards'])(
    'asks for an update for a newer %s',
    async (valueName) => {
      const file = await editJsonEntries(backupFile, (text, name) =>
        name.endsWith(`${valueName}.json`) ? text.replace(/"schemaVersion":\d+/, '"schemaVersion":99') : text,
      );

      expect(await openOnEmptyInstall(file)).toMatchObject({ type: 'unusable', errorCode: 'data_newer' });
    },
  );

  it('either refuses a file with one changed byte or reads the same lesson', async () => {
    const app = await launchApp();
    const readLesson = async (bytes: Uint8Array) => {
      const file = await openFile(app, bytes);
      if (file?.type !== 'lesson') return file?.type === 'unusable' && file.errorCode;
      const { record, content, deck, images } = file.lesson;
      return JSON.stringify([record.title, content, deck, [...images]]);
    };
    const expectedLesson = await readLesson(lessonFile);
    const offsetArbitrary = fc.noBias(fc.nat(lessonFile.length - 1));

    await fc.assert(
      fc.asyncProperty(offsetArbitrary, fc.nat(255), async (offset, byte) => {
        expect([expectedLesson, 'data_corrupt']).toContain(await readLesson(lessonFile.with(offset, byte)));
      }),
      { seed: 17, numRuns: 200 },
    );
  });
});
