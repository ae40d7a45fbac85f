export type Shot = 'two_shot' | 'wide' | 'close_up' | 'insert' | 'splash';

interface ShotLayout {
  /** The image's width divided by its height. */
  aspectRatio: number;
  /** The space between the previous row and the panel. */
  gapAbove: number;
  /** Whether the frame also encloses the caption and the top bubbles. */
  enclosesLettering: boolean;
  hasTopBubbles: boolean;
  /** How far the body of the first bottom bubble covers the art. */
  bottomOverlap: number;
}

export const SHOT_LAYOUTS: Record<Shot, ShotLayout> = {
  two_shot: { aspectRatio: 1, gapAbove: 24, enclosesLettering: true, hasTopBubbles: true, bottomOverlap: 10 },
  wide: {
    aspectRatio: 3 / 2,
    gapAbove: 40,
    enclosesLettering: false,
    hasTopBubbles: true,
    bottomOverlap: 10,
  },
  close_up: {
    aspectRatio: 3 / 2,
    gapAbove: 16,
    enclosesLettering: false,
    hasTopBubbles: false,
    bottomOverlap: 10,
  },
  insert: { aspectRatio: 1, gapAbove: 24, enclosesLettering: true, hasTopBubbles: false, bottomOverlap: 16 },
  splash: {
    aspectRatio: 2 / 3,
    gapAbove: 80,
    enclosesLettering: true,
    hasTopBubbles: true,
    bottomOverlap: 24,
  },
};

/** Counts the panels directly before `panelIndex` that have its shot. */
export function countShotRepeats(panels: { shot: Shot }[], panelIndex: number): number {
  const shot = panels[panelIndex]?.shot;
  return panelIndex - 1 - panels.slice(0, panelIndex).findLastIndex((panel) => panel.shot !== shot);
}
