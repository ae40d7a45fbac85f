import type { Panel } from '@/data/lessons/lesson-schemas';

const MAX_BUBBLE_COUNT = 3;

/**
 * Returns the bubbles of `panel`, with empty ones in which a removed bubble can be written again.
 * A single bubble has one on each side, because the removed one can have been before or after it.
 */
export function listBubbleSlots(
  { bubbles, shot }: Pick<Panel, 'bubbles' | 'shot'>,
  characterNames: string[],
): Panel['bubbles'] {
  const [firstBubble] = bubbles;
  if (!firstBubble) return characterNames.map((speaker) => ({ speaker, text: '' }));
  if (bubbles.length >= MAX_BUBBLE_COUNT) return bubbles;
  if (bubbles.length > 1) return [...bubbles, { speaker: firstBubble.speaker, text: '' }];
  // A close-up shows only one character.
  const otherName =
    shot === 'close_up' ? undefined : characterNames.find((name) => name !== firstBubble.speaker);
  const emptyBubble = { speaker: otherName ?? firstBubble.speaker, text: '' };
  return [emptyBubble, firstBubble, emptyBubble];
}
