import { z } from 'zod';

const baseFigureSchema = z.object({
  title: z.string(),
  guideComment: z.string(),
  /** The figure as it is spoken, and its screen-reader text. */
  narration: z.string(),
});

const pointSchema = z.object({ x: z.number(), y: z.number() });

/** An equation as one filled SVG path, in points at a font size of 22. */
const typesetSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  pathData: z.string().regex(/^[MLHVQCZ\d\s.,-]*$/i),
});

export const figureSchema = z.discriminatedUnion('kind', [
  baseFigureSchema.extend({
    kind: z.literal('equations'),
    lines: z
      .array(
        z.object({
          latex: z.string(),
          plainText: z.string(),
          note: z.string(),
          /** `null` shows `plainText`. */
          typeset: typesetSchema.nullable(),
        }),
      )
      .min(1),
    symbols: z.array(z.object({ symbol: z.string(), meaning: z.string() })),
  }),
  baseFigureSchema.extend({
    kind: z.literal('process'),
    steps: z.array(z.object({ label: z.string(), detail: z.string() })).min(1),
    isCycle: z.boolean(),
  }),
  baseFigureSchema.extend({
    kind: z.literal('timeline'),
    events: z.array(z.object({ date: z.string(), label: z.string() })).min(1),
  }),
  baseFigureSchema.extend({
    kind: z.literal('comparison'),
    columns: z.array(z.string()).min(1),
    rows: z.array(z.object({ label: z.string(), cells: z.array(z.string()) })).min(1),
  }),
  baseFigureSchema.extend({
    kind: z.literal('line_chart'),
    xLabel: z.string(),
    yLabel: z.string(),
    series: z
      .array(z.object({ name: z.string(), isCurved: z.boolean(), points: z.array(pointSchema).min(2) }))
      .min(1),
    markers: z.array(pointSchema.extend({ label: z.string() })),
  }),
  baseFigureSchema.extend({
    kind: z.literal('bar_chart'),
    unit: z.string(),
    bars: z.array(z.object({ label: z.string(), value: z.number() })).min(1),
  }),
]);

export type Figure = z.infer<typeof figureSchema>;
export type FigureOfKind<Kind> = Extract<Figure, { kind: Kind }>;
