import { z } from 'zod';

import { figureSchema } from './figure-schemas';

export const MAX_QUESTION_LENGTH = 300;

/** A saved answer of the guide. It is stored in the panel under which it is shown. */
export const explanationSchema = z.object({
  id: z.string(),
  subjectKind: z.enum(['panel', 'figure', 'card']),
  /** The card that the learner asked about, which may have been deleted since. */
  subjectCardId: z.string().nullable(),
  mode: z.enum(['simpler', 'example', 'step_by_step', 'question']),
  /** The learner's own words; `null` unless `mode` is `question`. */
  question: z.string().nullable(),

  bubbles: z.array(z.string()).min(1),
  figure: figureSchema.nullable(),
  isBeyondLesson: z.boolean(),
  /** `null` if the answer has nothing to test. */
  card: z
    .object({ question: z.string(), answer: z.string(), explanation: z.string(), hint: z.string() })
    .nullable(),
  /** The copy of `card` in the deck, which may have been deleted since. */
  addedCardId: z.string().nullable(),
});

export type Explanation = z.infer<typeof explanationSchema>;
export type ExplanationMode = Explanation['mode'];
