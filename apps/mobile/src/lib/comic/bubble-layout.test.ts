import { getTheme } from '@/constants/themes';

import { getBubbleLayouts, getBubbleLeft, getBubbleTail } from './bubble-layout';
import { getPanelFrame } from './panel-frame';

const GUIDE = 'Captain Marlow';
const LEARNER = 'Finn';
const FRAME = getPanelFrame(0, 390);

function createLayouts(speakers: string[], hasArt = true) {
  const bubbles = speakers.map((speaker) => ({ speaker, text: 'Ahoy.' }));
  const layouts = getBubbleLayouts(bubbles, FRAME, { characters: getTheme('pirates').characters, hasArt });
  return { ...layouts, allBubbles: [...layouts.topBubbles, ...layouts.bottomBubbles] };
}

it.each([
  [0, 0],
  [1, 1],
  [1, 2],
  [2, 3],
])('puts %i of %i bubbles above the art', (topCount, bubbleCount) => {
  expect(createLayouts(Array(bubbleCount).fill(GUIDE)).topBubbles).toHaveLength(topCount);
});

it('puts the guide at the left and the learner at the right', () => {
  const { allBubbles } = createLayouts([LEARNER, GUIDE, GUIDE]);

  expect(allBubbles.map((bubble) => bubble.side)).toEqual(['right', 'left', 'left']);
});

it('puts a speaker outside the cast opposite the previous bubble', () => {
  const { allBubbles } = createLayouts([GUIDE, 'Parrot', 'Crab']);

  expect(allBubbles.map((bubble) => bubble.side)).toEqual(['left', 'right', 'left']);
});

it('limits the overlap, tails included, to the top 20% and bottom 10% of the art', () => {
  const { allBubbles } = createLayouts([GUIDE, LEARNER, GUIDE]);

  expect(allBubbles).toMatchObject([{ marginBottom: 4 }, { marginBottom: 22 - 71 }, { marginTop: 22 - 35 }]);
});

it.each([
  ['the first of two top bubbles', [GUIDE, LEARNER, GUIDE], true, [GUIDE, null, null]],
  ['a speaker outside the cast', [GUIDE, 'Parrot'], true, [null, 'Parrot']],
  ['every bubble while the art is missing', [GUIDE, LEARNER], false, [GUIDE, LEARNER]],
])('labels %s', (_description, speakers, hasArt, expectedLabels) => {
  const { allBubbles } = createLayouts(speakers, hasArt);

  expect(allBubbles.map((bubble) => bubble.speakerLabel)).toEqual(expectedLabels);
});

it('centers a narrow bubble in its slot', () => {
  expect(getBubbleLeft('left', 116, 400)).toBeCloseTo(8 + 50);
});

it('aligns a wide bubble with its side of the page', () => {
  expect(getBubbleLeft('right', 300, 400)).toBe(92);
});

it.each([
  ['top', 'bottom'],
  ['bottom', 'top'],
] as const)('points the tail of a %s bubble at the speaker, from its %s edge', (position, expectedEdge) => {
  const tail = getBubbleTail({ side: 'left', position }, 240, FRAME);

  const speakerPosition = 16 + 0.29 * 358 - 8;
  expect(tail).toEqual({
    edge: expectedEdge,
    basePosition: expect.closeTo(speakerPosition + 28),
    tipOffset: -18,
  });
});

it('leans the tail of a stacked bubble outward', () => {
  const tail = getBubbleTail({ side: 'right', position: 'stacked' }, 240, FRAME);

  expect(tail).toEqual({ edge: 'bottom', basePosition: 188, tipOffset: 14 });
});
