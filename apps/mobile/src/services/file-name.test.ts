import { createSafeFileName } from './file-name';

describe('createSafeFileName', () => {
  it.each([
    ['keeps a plain title', 'The Water Cycle', 'The Water Cycle.pdf'],
    ['keeps letters of any script', 'Célula 光合成 الخلية', 'Célula 光合成 الخلية.pdf'],
    ['replaces path separators', '../notes\\week/1', 'notes week 1.pdf'],
    [
      'replaces characters that a file URI reserves',
      'Why? 50% [draft] #2: a|b^c',
      'Why 50 draft 2 a b c.pdf',
    ],
    ['replaces line breaks', 'Cells\r\nand tissues', 'Cells and tissues.pdf'],
    ['does not repeat the extension', 'notes.pdf', 'notes.pdf'],
    ['falls back to the app name when nothing is left', '🌱 ?', 'Panelwise.pdf'],
  ])('%s', (_title, name, expected) => {
    expect(createSafeFileName(name, '.pdf')).toBe(expected);
  });

  it('truncates 4-byte characters to fit in 255 bytes', () => {
    const fileName = createSafeFileName('𠮷'.repeat(80), '.txt');

    expect(fileName).toBe(`${'𠮷'.repeat(60)}.txt`);
  });
});
