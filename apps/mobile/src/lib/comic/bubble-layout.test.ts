import { getTheme } from '@/constants/themes';

import { getBubbleLayouts, getBubbleLeft, getBubbleTail } from './bubble-layout';
import { getPanelFrame } from './panel-frame';
import type { Shot } from './shots';

const GUIDE = 'Captain Marlow';
const LEARNER = 'Finn';
const FRAME = getPanelFrame('two_shot', 390);

function createLayouts(speakers: string[], { hasArt = true, shot = 'two_shot' as Shot } = {}) {
  const bubbles = speakers.map((speaker) => ({ speaker, text: 'Ahoy.' }));
  const layouts = getBubbleLayouts(bubbles, getPanelFrame(shot, 390), {
    characters: getTheme('pirates').characters,
    hasArt,
    fontScale: 1,
  });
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

  expect(allBubbles).toMatchObject([{ marginBottom: 4 }, { marginBottom: 22 - 71 }, { marginTop: -10 }]);
});

it.each([
  ['the first of two top bubbles', [GUIDE, LEARNER, GUIDE], true, [GUIDE, null, null]],
  ['a speaker outside the cast', [GUIDE, 'Parrot'], true, [null, 'Parrot']],
  ['every bubble while the art is missing', [GUIDE, LEARNER], false, [GUIDE, LEARNER]],
])('labels %s', (_description, speakers, hasArt, expectedLabels) => {
  const { allBubbles } = createLayouts(speakers, { hasArt });

  expect(allBubbles.map((bubble) => bubble.speakerLabel)).toEqual(expectedLabels);
});

it('takes the height of a speaker’s name from the missing art', () => {
  const { allBubbles } = createLayouts([GUIDE, LEARNER], { hasArt: false });

  expect(allBubbles).toMatchObject([{ marginBottom: 22 - 71 - 14 }, { marginTop: -10 - 14 }]);
});

it('centers a narrow bubble in its slot', () => {
  expect(getBubbleLeft(createLayouts([GUIDE]).allBubbles[0]!, 116, 400)).toBeCloseTo(8 + 50);
});

it('aligns a wide bubble with its side of the page', () => {
  expect(getBubbleLeft(createLayouts([LEARNER]).allBubbles[0]!, 300, 400)).toBe(92);
});

it.each([
  ['top', 'bottom'],
  ['bottom', 'top'],
] as const)('points the tail of a %s bubble at the speaker, from its %s edge', (position, expectedEdge) => {
  const bubble = createLayouts([GUIDE, GUIDE]).allBubbles.find((layout) => layout.position === position);

  const tail = getBubbleTail(bubble!, 240, FRAME);

  const speakerPosition = 16 + 0.29 * 358 - 8;
  expect(tail).toEqual({
    edge: expectedEdge,
    basePosition: expect.closeTo(speakerPosition + 28),
    tipOffset: -18,
  });
});

it('leans the tail of a stacked bubble outward', () => {
  const tail = getBubbleTail(createLayouts([LEARNER, GUIDE, LEARNER]).allBubbles[0]!, 240, FRAME);

  expect(tail).toEqual({ edge: 'bottom', basePosition: 188, tipOffset: 14 });
});

it('gives the bubbles of an insert avatars instead of tails', () => {
  const { allBubbles } = createLayouts([GUIDE, LEARNER], { shot: 'insert', hasArt: false });

  expect(allBubbles).toMatchObject([
    { avatarRole: 'guide', hasTail: false, speakerLabel: null },
    { avatarRole: 'learner', hasTail: false, speakerLabel: null },
  ]);
});

it('stacks the bubbles of an insert below the art', () => {
  const { bottomBubbles } = createLayouts([GUIDE, LEARNER], { shot: 'insert', hasArt: false });

  expect(bottomBubbles).toMatchObject([{ marginTop: -16 }, { marginTop: 4 }]);
});

it('gives only the top bubble of a splash an avatar', () => {
  expect(createLayouts([LEARNER, GUIDE], { shot: 'splash' })).toMatchObject({
    topBubbles: [{ avatarRole: 'learner', hasTail: false }],
    bottomBubbles: [{ avatarRole: null, hasTail: true, marginTop: -24 }],
  });
});

it('joins the second bubble of a close-up to the first', () => {
  expect(createLayouts([LEARNER, LEARNER], { shot: 'close_up' }).bottomBubbles).toMatchObject([
    { hasTail: true },
    { hasTail: false, avatarRole: null, marginTop: -8 },
  ]);
});

it('leaves room for an avatar at the page’s edge', () => {
  const [bubble] = createLayouts([GUIDE], { shot: 'insert' }).allBubbles;

  expect(getBubbleLeft(bubble!, 116, 400)).toBe(8 + 40);
});
