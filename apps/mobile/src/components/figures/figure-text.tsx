import { ComicText, type ComicTextProps } from '@/components/art/comic-text';
import { useLessonDirection } from '@/hooks/use-lesson-direction';
import { START_SIDES } from '@/lib/text';

/** Aligns a formula or a date like the lesson's words. */
export function FigureText(textProps: ComicTextProps) {
  return <ComicText align={START_SIDES[useLessonDirection()]} {...textProps} />;
}
