import { getPanningLayout, getStillLayout } from './slide-art-layout';

const AREA = { width: 400, height: 480 };

describe('getPanningLayout', () => {
  it.each([
    ['two_shot', 460, 460],
    ['wide', 560, 373],
    ['close_up', 560, 373],
    ['insert', 420, 420],
    ['splash', 400, 600],
  ] as const)('sizes a %s image as %d by %d', (shot, width, height) => {
    expect(getPanningLayout(shot, AREA)).toMatchObject({ width, height });
  });

  it('pans rightward along the bottom of the area', () => {
    expect(getPanningLayout('two_shot', AREA, 'guide')).toMatchObject({
      start: { x: 0, y: 20 },
      end: { x: -60, y: 20 },
    });
  });

  it.each([
    ['guide', 0],
    ['learner', -160],
  ] as const)('ends a close_up of the %s at x=%d', (speakerRole, expectedX) => {
    expect(getPanningLayout('close_up', AREA, speakerRole).end.x).toBe(expectedX);
  });

  it('pans down an image that is taller than the area', () => {
    expect(getPanningLayout('splash', AREA)).toMatchObject({
      start: { x: 0, y: -40 },
      end: { x: 0, y: -120 },
    });
  });

  it('shrinks a square image to the width of a short area', () => {
    expect(getPanningLayout('two_shot', { width: 320, height: 240 }).width).toBe(320);
  });

  it('centers a tall image in a short area', () => {
    expect(getPanningLayout('splash', { width: 320, height: 240 })).toEqual({
      width: 200,
      height: 300,
      start: { x: 60, y: -20 },
      end: { x: 60, y: -60 },
    });
  });
});

describe('getStillLayout', () => {
  it.each([
    ['wide', { width: 400, height: 266 }, { x: 0, y: 214 }],
    ['splash', { width: 320, height: 480 }, { x: 40, y: 0 }],
  ] as const)('fits a whole %s image in the area', (shot, size, position) => {
    expect(getStillLayout(shot, AREA)).toEqual({ ...size, start: position, end: position });
  });
});
