import type { Figure } from '@/data/lessons/figure-schemas';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { createSegment, type Segment } from '@/data/speech/playlist';

const FIGURE_AUTOPLAY_FACTOR = 2;

export interface Slide {
  panel: Panel;
  /** `null` shows the panel's image. */
  figure: Figure | null;
  segment: Segment;
}

/** A slide per panel, followed by one for its figure. */
export function listSlides(panels: Panel[]): Slide[] {
  return panels.flatMap((panel): Slide[] => {
    const { figure } = panel;
    const imageSlide = { panel, figure: null, segment: createSegment(panel.narration) };
    if (!figure) return [imageSlide];
    return [imageSlide, { panel, figure, segment: createSegment(figure.narration, FIGURE_AUTOPLAY_FACTOR) }];
  });
}
