import { getOuterTail, getSpeakerTail } from './bubble-tail';

const BUBBLE = { edge: 'bottom', bubbleLeft: 10, bubbleWidth: 200, pageWidth: 390 } as const;

it('puts the base 28 nearer the page center than the speaker', () => {
  expect(getSpeakerTail({ ...BUBBLE, speakerX: 110 }).basePosition).toBe(128);
});

it('clamps the base to 70% of the bubble width', () => {
  expect(getSpeakerTail({ ...BUBBLE, speakerX: 300 }).basePosition).toBe(140);
});

it('offsets the tip at most 18 toward the speaker', () => {
  expect(getSpeakerTail({ ...BUBBLE, speakerX: 110 }).tipOffset).toBe(-18);
});

it.each([
  ['left', 52, -14],
  ['right', 148, 14],
] as const)('points an outer tail outward on the %s', (side, basePosition, tipOffset) => {
  expect(getOuterTail(side, 200)).toEqual({ edge: 'bottom', basePosition, tipOffset });
});
