import { type Figure, figureSchema } from '@/data/lessons/figure-schemas';

import type { Device } from './device';
import { seedDrawnLesson } from './seed-drawn-lesson';
import type { SeededLesson } from './seed-lessons';

interface FigureText {
  languageTag: string;
  /** One short word. */
  word: string;
  /** About as long as a label may be. */
  label: string;
  /** About as long as a detail may be. */
  detail: string;
  date: string;
}

export const STRESS_FIGURE_TEXTS = {
  english: {
    languageTag: 'en',
    word: 'Mercury',
    label: 'Photophosphorylation in the thylakoid’s membranes',
    detail:
      'Carbon dioxide leaves the blood in the capillaries of the lungs, where oxygen binds to hemoglobin.',
    date: 'September 476',
  },
  japanese: {
    languageTag: 'ja',
    word: '光合成',
    label: '光合成と呼吸をくらべよう',
    detail: '植物は両方するんだ。育つには、使うより多くの糖を作らないとね。',
    date: '1868年',
  },
  arabic: {
    languageTag: 'ar',
    word: 'التبخر',
    label: 'دورة الماء في الطبيعة',
    detail: 'H₂O لا يختفي، بل يغيّر شكله ومكانه ثم يعود من جديد.',
    date: '622 م',
  },
} satisfies Record<string, FigureText>;

/** One figure of each kind, with long and short text in turn. */
function createStressFigures({ word, label, detail, date }: FigureText, equations: Figure): Figure[] {
  const getLabel = (index: number) => (index % 2 === 0 ? word : label);
  const createPoints = (getY: (x: number) => number) => [0, 10, 20, 30].map((x) => ({ x, y: getY(x) }));
  const lines = equations.kind === 'equations' ? equations.lines.slice(1, 4) : [];
  const bodies = [
    {
      kind: 'equations',
      lines: lines.map((line, index) => ({
        ...line,
        note: detail,
        typeset: index < 2 ? line.typeset : null,
      })),
      symbols: ['θ', 'C₆H₁₂O₆'].map((symbol, index) => ({ symbol, meaning: getLabel(index) })),
    },
    { kind: 'process', isCycle: true, steps: [0, 1, 2].map((index) => ({ label: getLabel(index), detail })) },
    {
      kind: 'timeline',
      events: ['395', date, '1453'].map((date, index) => ({ date, label: getLabel(index) })),
    },
    {
      kind: 'comparison',
      columns: [word, word, word],
      rows: [0, 1].map((index) => ({ label: getLabel(index), cells: [word, label, '10 µm'] })),
    },
    {
      kind: 'line_chart',
      xLabel: label,
      yLabel: word,
      series: [(x: number) => 1000 * 1.06 ** x, (x: number) => 1000 + 60 * x, () => 1000].map(
        (getY, index) => ({
          name: getLabel(index),
          isCurved: true,
          points: createPoints(getY),
        }),
      ),
      markers: [
        { x: 12, y: 2012, label: word },
        { x: 30, y: 5743, label },
        { x: 30, y: 2800, label: word },
      ],
    },
    {
      kind: 'bar_chart',
      unit: word,
      bars: [167, 464, 1.5, -65, -200].map((value, index) => ({ label: getLabel(index), value })),
    },
  ];
  return bodies.map((body) =>
    figureSchema.parse({ title: label, guideComment: detail, narration: detail, ...body }),
  );
}

/** Stores a lesson whose first six panels have one figure of each kind. */
export function seedStressFigures(device: Device, text: FigureText): Promise<SeededLesson> {
  return seedDrawnLesson(device, 'quadratics', {
    transformContent: (content) => {
      const equations = content.panels.findLast((panel) => panel.figure?.kind === 'equations')!.figure!;
      const figures = createStressFigures(text, equations);
      const panels = content.panels.map((panel) => ({ ...panel, figure: figures[panel.order] ?? null }));
      return { ...content, languageTag: text.languageTag, panels };
    },
  });
}
