import { fitFontSize } from './text-wrap';

describe('fitFontSize', () => {
  it.each(['Leaves make sugar', '植物は光合成で水と二酸化炭素から糖を作ります', ''])(
    'keeps the size of "%s"',
    (text) => {
      expect(fitFontSize(text, 30, 200)).toBe(30);
    },
  );

  it('shrinks until the longest word fits', () => {
    expect(fitFontSize('Why Photosynthesis?', 30, 200)).toBeCloseTo(22.5, 1);
  });

  it('stays legible for a word that no line could hold', () => {
    expect(fitFontSize('W'.repeat(60), 30, 200)).toBe(12);
  });
});
