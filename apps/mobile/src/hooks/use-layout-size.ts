import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/lib/geometry';

/** `size` is null until the view that receives `onLayout` has a non-empty layout. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    const hasChanged = width !== size?.width || height !== size.height;
    if (hasChanged && width > 0 && height > 0) setSize({ width, height });
  }

  return { size, onLayout: handleLayout };
}
