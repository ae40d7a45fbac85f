import { TEXT_STYLES } from '@/constants/typography';

import { serializeMarkup } from './markup';
import { layOutText, renderParagraph } from './svg-text';

const STYLE = TEXT_STYLES.bubble;

describe('layOutText', () => {
  it('wraps between words', () => {
    expect(layOutText('Plants make sugar', STYLE, 120).lines).toEqual(['Plants make', 'sugar']);
  });

  it('keeps a formula on one line, with plain spaces', () => {
    expect(layOutText('Plants need x = 5', STYLE, 130).lines).toEqual(['Plants need', 'x = 5']);
  });

  it('keeps fontSize for a formula that just fits', () => {
    expect(layOutText('x = 5', STYLE, 45).style.fontSize).toBe(STYLE.fontSize);
  });

  it('keeps a line break', () => {
    expect(layOutText('Light\r\nWater', STYLE, 300).lines).toEqual(['Light', 'Water']);
  });

  it('starts no Japanese line with closing punctuation', () => {
    expect(layOutText('光と水。葉', STYLE, 3.2 * STYLE.fontSize).lines).toEqual(['光と', '水。葉']);
  });

  it('keeps a long word whole', () => {
    const word = 'Donaudampfschifffahrtsgesellschaftskapitän';

    expect(layOutText(`Der ${word}`, STYLE, 280).lines).toEqual(['Der', word]);
  });

  it('wraps Thai, which has no spaces', () => {
    expect(layOutText('การสังเคราะห์ด้วยแสง'.repeat(3), STYLE, 280).style.fontSize).toBe(STYLE.fontSize);
  });

  it('reduces fontSize until an unbreakable word fits maxWidth', () => {
    const { width, style } = layOutText('Photophosphorylation', STYLE, 100);

    expect(width).toBeCloseTo(100);
    expect(style.fontSize).toBeLessThan(STYLE.fontSize);
  });
});

describe('renderParagraph', () => {
  it('marks both parts of a key term that wraps', () => {
    const text = 'The  Calvin cycle runs';

    const { elements } = renderParagraph(text, STYLE, 110, { keyTerms: { terms: ['Calvin cycle'], text } });

    expect(serializeMarkup(elements).match(/(?<=class="term">)[^<]+/g)).toEqual(['Calvin', 'cycle']);
  });

  it('lays out Arabic that starts with a Latin word from right to left', () => {
    const { elements } = renderParagraph('DNA polymerase إنزيم', STYLE, 300, { languageTag: 'ar' });

    expect(serializeMarkup(elements)).toContain('direction="rtl"');
  });
});
