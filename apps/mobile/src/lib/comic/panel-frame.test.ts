import { getCaptionLayout, getPanelFrame } from './panel-frame';
import { countShotRepeats } from './shots';

const CAPTION_OPTIONS = { hasTopBubbles: true, fontScale: 1, direction: 'ltr' } as const;
const TWO_SHOT_FRAME = getPanelFrame('two_shot', 390);

it.each([
  { shot: 'two_shot', left: 16, width: 358, imageHeight: 358, slant: 0 },
  { shot: 'wide', left: 0, width: 390, imageHeight: 260, slant: 0 },
  { shot: 'close_up', left: 0, width: 346, imageHeight: 231, slant: 0 },
  { shot: 'insert', left: 28, width: 334, imageHeight: 334, slant: 0 },
  { shot: 'splash', left: 0, width: 390, imageHeight: 585, slant: 20 },
] as const)('gives a $shot art of $width by $imageHeight', (expected) => {
  expect(getPanelFrame(expected.shot, 390)).toMatchObject(expected);
});

it('bleeds a close-up off its speaker’s side', () => {
  expect(getPanelFrame('close_up', 390, { speakerSide: 'right' })).toMatchObject({ left: 44, right: 0 });
});

it('varies the frames of two-shots from the third in a row', () => {
  const panels = [{ shot: 'insert' }, ...Array(6).fill({ shot: 'two_shot' })];

  const frames = panels.map(({ shot }, index) =>
    getPanelFrame(shot, 390, { repeatCount: countShotRepeats(panels, index) }),
  );

  expect(frames.map(({ left, right }) => `${left}/${right}`).join(' ')).toBe(
    '28/28 16/16 16/16 0/0 16/44 16/16 44/16',
  );
});

it('aligns the caption with the left edge of its frame', () => {
  const layout = getCaptionLayout('Short.', getPanelFrame('insert', 390), CAPTION_OPTIONS);

  expect(layout).toEqual({ side: 'left', inset: 28, marginBottom: 10, maxWidth: 302, rotationDegrees: 0 });
});

it('starts a right-to-left caption at the right', () => {
  expect(getCaptionLayout('ضوء', TWO_SHOT_FRAME, { ...CAPTION_OPTIONS, direction: 'rtl' }).side).toBe(
    'right',
  );
});

it('puts the caption of a close-up opposite the speaker', () => {
  const frame = getPanelFrame('close_up', 390, { speakerSide: 'left' });

  expect(getCaptionLayout('Short.', frame, CAPTION_OPTIONS).side).toBe('right');
});

it.each(['wide', 'splash'] as const)('keeps the caption of a %s clear of the page’s edges', (shot) => {
  const layout = getCaptionLayout('a'.repeat(200), getPanelFrame(shot, 390), CAPTION_OPTIONS);

  expect(layout).toMatchObject({ inset: 12, maxWidth: 366 });
});

it.each(['wide', 'splash'] as const)('rotates the caption of a %s', (shot) => {
  const layout = getCaptionLayout('Short.', getPanelFrame(shot, 390), CAPTION_OPTIONS);

  expect(layout.rotationDegrees).toBeLessThan(0);
});

it.each([
  { length: 100, fontScale: 1, maxWidth: 310 },
  { length: 101, fontScale: 1, maxWidth: 358 },
  { length: 70, fontScale: 1.6, maxWidth: 358 },
])('limits $length characters at fontScale=$fontScale to $maxWidth', ({ length, fontScale, maxWidth }) => {
  const layout = getCaptionLayout('a'.repeat(length), TWO_SHOT_FRAME, { ...CAPTION_OPTIONS, fontScale });

  expect(layout.maxWidth).toBe(maxWidth);
});

it('overlaps the art with the caption when there is no top bubble', () => {
  const layout = getCaptionLayout('Short.', TWO_SHOT_FRAME, { ...CAPTION_OPTIONS, hasTopBubbles: false });

  expect(layout.marginBottom).toBe(-32);
});
