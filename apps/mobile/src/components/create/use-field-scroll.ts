import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

import { useMotion } from '@/hooks/use-motion';
import { useScrollIntoView } from '@/hooks/use-scroll-into-view';

type FieldName = 'file' | 'prompt' | 'focus';

/** Keeps the field that is being edited above the keyboard, and otherwise `invalidField` in view. */
export function useFieldScroll(invalidField: FieldName | null) {
  const { isReduced } = useMotion();
  const [editedField, setEditedField] = useState<FieldName | null>(null);
  const [layouts, setLayouts] = useState<Record<FieldName, LayoutRectangle | null>>({
    file: null,
    prompt: null,
    focus: null,
  });
  const targetField = editedField ?? invalidField;
  const scrollViewProps = useScrollIntoView(targetField && layouts[targetField], { isAnimated: !isReduced });

  /** `event` must come from a direct child of the ScrollView. */
  function storeFieldLayout(fieldName: FieldName, event: LayoutChangeEvent): void {
    const { layout } = event.nativeEvent;
    setLayouts((previousLayouts) => ({ ...previousLayouts, [fieldName]: layout }));
  }

  return { scrollViewProps, storeFieldLayout, editedField, setEditedField };
}
