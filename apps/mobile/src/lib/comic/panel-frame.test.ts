import { getCaptionLayout, getPanelFrame } from './panel-frame';

const CAPTION_OPTIONS = { hasBubbles: true, fontScale: 1 };
const CENTERED_FRAME = getPanelFrame(0, 390);
const FULL_BLEED_FRAME = getPanelFrame(2, 390);

it.each([
  { panelIndex: 0, left: 16, imageSize: 358 },
  { panelIndex: 1, left: 44, imageSize: 330 },
  { panelIndex: 2, left: 0, imageSize: 390 },
  { panelIndex: 3, left: 16, imageSize: 330 },
  { panelIndex: 4, left: 16, imageSize: 358 },
])('positions panel $panelIndex at left=$left with imageSize=$imageSize', ({ panelIndex, ...expected }) => {
  expect(getPanelFrame(panelIndex, 390)).toMatchObject(expected);
});

it('slants and lowers the full-bleed frame', () => {
  expect(FULL_BLEED_FRAME).toMatchObject({ top: 16, slant: 20 });
});

it('aligns the caption with the left edge of its frame', () => {
  const layout = getCaptionLayout('Short.', getPanelFrame(1, 390), CAPTION_OPTIONS);

  expect(layout).toEqual({ marginLeft: 44, marginBottom: 10, maxWidth: 298, rotationDegrees: 0 });
});

it('insets and rotates the caption of a full-bleed panel', () => {
  const layout = getCaptionLayout('a'.repeat(200), FULL_BLEED_FRAME, CAPTION_OPTIONS);

  expect(layout).toMatchObject({ marginLeft: 12, maxWidth: 366, rotationDegrees: -1.5 });
});

it.each([
  { length: 100, fontScale: 1, maxWidth: 310 },
  { length: 101, fontScale: 1, maxWidth: 358 },
  { length: 70, fontScale: 1.6, maxWidth: 358 },
])('limits $length characters at fontScale=$fontScale to $maxWidth', ({ length, fontScale, maxWidth }) => {
  const layout = getCaptionLayout('a'.repeat(length), CENTERED_FRAME, { hasBubbles: true, fontScale });

  expect(layout.maxWidth).toBe(maxWidth);
});

it('overlaps the art with the caption when there are no bubbles', () => {
  const layout = getCaptionLayout('Short.', CENTERED_FRAME, { hasBubbles: false, fontScale: 1 });

  expect(layout.marginBottom).toBe(-32);
});
