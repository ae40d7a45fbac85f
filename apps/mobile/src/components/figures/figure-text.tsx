import type { ComponentProps } from 'react';

import { Text } from '@/components/ui/text';
import { useLessonDirection } from '@/hooks/use-lesson-direction';
import { START_SIDES } from '@/lib/text';

/** Ink on a figure's paper, which is light in both schemes. A formula or a date aligns like the lesson's words. */
export function FigureText(textProps: ComponentProps<typeof Text>) {
  return <Text variant="caption" color="outline" align={START_SIDES[useLessonDirection()]} {...textProps} />;
}
