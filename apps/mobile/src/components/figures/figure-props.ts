import type { FigureOfKind } from '@/data/lessons/figure-schemas';
import type { FigureLayout } from '@/lib/figures/figure-layout';

export interface FigureBodyProps<Kind> {
  figure: FigureOfKind<Kind>;
  layout: FigureLayout;
}
