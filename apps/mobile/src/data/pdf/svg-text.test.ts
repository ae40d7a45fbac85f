import { TEXT_STYLES } from '@/constants/typography';

import { layOutText } from './svg-text';

const STYLE = TEXT_STYLES.bubble;

describe('layOutText', () => {
  it('wraps between words', () => {
    expect(layOutText('Plants make sugar', 'comic', STYLE, 120).lines).toEqual(['Plants make', 'sugar']);
  });

  it('keeps a line break', () => {
    expect(layOutText('Light\r\nWater', 'comic', STYLE, 300).lines).toEqual(['Light', 'Water']);
  });

  it('starts no Japanese line with closing punctuation', () => {
    expect(layOutText('光と水。葉', 'comic', STYLE, 3.2 * STYLE.fontSize).lines).toEqual(['光と', '水。葉']);
  });

  it('reduces fontSize until an unbreakable word fits maxWidth', () => {
    const { width, style } = layOutText('Photophosphorylation', 'comic', STYLE, 100);

    expect(width).toBeCloseTo(100);
    expect(style.fontSize).toBeLessThan(STYLE.fontSize);
  });
});
