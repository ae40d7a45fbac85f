import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

import { useMotion } from '@/hooks/use-motion';
import { useScrollIntoView } from '@/hooks/use-scroll-into-view';

type FieldName = 'prompt' | 'focus';

/** Keeps the field that is being edited above the keyboard. */
export function useFieldScroll() {
  const { isReduced } = useMotion();
  const [editedField, setEditedField] = useState<FieldName | null>(null);
  const [layouts, setLayouts] = useState<Record<FieldName, LayoutRectangle | null>>({
    prompt: null,
    focus: null,
  });
  const scrollViewProps = useScrollIntoView(editedField && layouts[editedField], { isAnimated: !isReduced });

  /** `event` must come from a direct child of the ScrollView. */
  function storeFieldLayout(fieldName: FieldName, event: LayoutChangeEvent): void {
    const { layout } = event.nativeEvent;
    setLayouts((previousLayouts) => ({ ...previousLayouts, [fieldName]: layout }));
  }

  return { scrollViewProps, storeFieldLayout, editedField, setEditedField };
}
