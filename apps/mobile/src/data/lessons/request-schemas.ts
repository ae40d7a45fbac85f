import { z } from 'zod';

/** Detected from a source's content, never from its name. */
export const sourceFormatSchema = z.enum(['pdf', 'pptx', 'docx', 'text', 'pasted_text', 'photos']);

/** Both ends are included, and the file's first page is 1. */
export const pageRangeSchema = z.object({ firstPage: z.int(), lastPage: z.int() });

export const educationLevelSchema = z.enum(['beginner', 'high_school', 'university']);

export type SourceFormat = z.infer<typeof sourceFormatSchema>;
export type PageRange = z.infer<typeof pageRangeSchema>;
export type EducationLevel = z.infer<typeof educationLevelSchema>;
