import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { zipSync } from 'fflate';

import type { PdfOutlineResponse } from '@/data/api/generated';

export const MEBIBYTE = 1024 * 1024;
export const LONG_NOTES = 'The heart pumps blood through the body. '.repeat(150).trim();

export const TEXTBOOK_OUTLINE: PdfOutlineResponse = {
  pageCount: 412,
  overlayPages: [],
  bookmarks: [
    { title: 'Cells', firstPage: 1, lastPage: 34, children: [] },
    {
      title: 'Circulation',
      firstPage: 81,
      lastPage: 156,
      children: [
        { title: 'The heart', firstPage: 83, lastPage: 105 },
        { title: 'Blood pressure', firstPage: 105, lastPage: 120 },
        { title: 'Vessels', firstPage: 121, lastPage: 156 },
      ],
    },
  ],
};

export function readSourceFixture(fileName: string): Buffer {
  return readFileSync(join(__dirname, '../../../server/tests/fixtures/sources', fileName));
}

export function createArchive(entryName: string): Uint8Array {
  return zipSync({ [entryName]: new Uint8Array(1) });
}
