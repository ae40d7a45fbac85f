import { z } from 'zod';

/** The route parameters that name a part of a lesson. An invalid one is ignored. */
export const lessonTargetSchema = z.object({
  sectionId: z.string().optional().catch(undefined),
  panelIndex: z.coerce.number().int().optional().catch(undefined),
  /** `figure` needs `panelIndex`, and `question` needs `sectionId`. The others are parts of Summary. */
  anchor: z
    .enum(['figure', 'question', 'keyTerms', 'omittedTopics', 'sourceErrors'])
    .optional()
    .catch(undefined),
});

export type LessonTarget = z.infer<typeof lessonTargetSchema>;
