import { createArchive, readSourceFixture } from '@tests/support/source-files';

import { inspectFile } from './file-inspection';
import { decodeSourceText } from './source-text';

const PDF = readSourceFixture('water-cycle.pdf');
const COMPOUND_FILE_HEADER = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const ENCRYPTED_DOCUMENT = Buffer.concat([COMPOUND_FILE_HEADER, Buffer.from('EncryptedPackage', 'utf16le')]);

describe('inspectFile', () => {
  it.each([
    { name: 'lecture-1.2-osmosis', content: PDF, format: 'pdf' },
    { name: 'a PDF.txt', content: PDF, format: 'pdf' },
    { name: 'download.pdf', content: Buffer.concat([Buffer.from('<br>Warning\n'), PDF]), format: 'pdf' },
    { name: 'slide-show.ppsx', content: readSourceFixture('forces.pptx'), format: 'pptx' },
    { name: 'a DOCX.doc', content: createArchive('word/document.xml'), format: 'docx' },
    { name: 'notes', content: 'BMI is mass over height squared', format: 'text' },
    { name: 'file-formats.md', content: 'A PDF starts with %PDF-1.7', format: 'text' },
    { name: 'a JPEG.pdf', content: Buffer.from('ffd8ffe000104a464946', 'hex'), format: 'photos' },
    { name: 'IMG_0001.HEIC', content: '\0\0\0\x18ftypheic', format: 'photos' },
    { name: 'embedded.md', content: `![Cell](data:image/png;base64,${'A'.repeat(500_000)})`, format: 'text' },
  ])('accepts $name as $format', async ({ name, content, format }) => {
    expect(await inspectFile(new Uint8Array(Buffer.from(content)), name)).toEqual({
      format,
      rejection: null,
    });
  });

  it.each([
    { name: 'essay.doc', content: COMPOUND_FILE_HEADER, rejection: 'legacy_format' },
    { name: 'encrypted.docx', content: ENCRYPTED_DOCUMENT, rejection: 'password_protected' },
    { name: 'truncated.pptx', content: readSourceFixture('truncated.pptx'), rejection: 'unreadable_file' },
    { name: 'login-page.pdf', content: readSourceFixture('login-page.pdf'), rejection: 'unreadable_file' },
    { name: 'grades.xlsx', content: createArchive('xl/workbook.xml'), rejection: 'unsupported_type' },
    { name: 'notes.rtf', content: '{\\rtf1\\ansi Notes}', rejection: 'unsupported_type' },
    { name: 'lecture.m4a', content: '\0\0\0\x18ftypM4A ', rejection: 'unsupported_type' },
    { name: 'empty.pdf', content: '', rejection: 'empty' },
    { name: 'whitespace.txt', content: readSourceFixture('whitespace.txt'), rejection: 'empty' },
    { name: 'cp1252.txt', content: readSourceFixture('celula-cp1252.txt'), rejection: 'not_utf8' },
    { name: 'utf16-without-bom.txt', content: Buffer.from('ASCII notes', 'utf16le'), rejection: 'not_utf8' },
    { name: 'novel.txt', content: 'a'.repeat(400_001), rejection: 'source_too_large' },
  ])('rejects $name as $rejection', async ({ name, content, rejection }) => {
    expect(await inspectFile(new Uint8Array(Buffer.from(content)), name)).toEqual({
      format: null,
      rejection,
    });
  });
});

describe('decodeSourceText', () => {
  it.each(['celula.md', 'CELULA-WINDOWS.TXT', 'celula-utf16.txt'])('reads the same text from %s', (name) => {
    expect(decodeSourceText(readSourceFixture(name))).toBe(readSourceFixture('celula.md').toString().trim());
  });

  it('replaces an embedded image and keeps its alt text', () => {
    const bytes = Buffer.from('See ![A cell](data:image/png;base64,iVBORw0KGgo=) here');

    expect(decodeSourceText(bytes)).toBe('See ![A cell]([Omitted image]) here');
  });
});
