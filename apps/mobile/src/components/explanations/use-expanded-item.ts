import { useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollViewInstance } from 'react-native';

/** Tracks the one expanded item of a scrolling list. A new `newestId` replaces the learner's choice. */
export function useExpandedItem(newestId: string | null) {
  const [choice, setChoice] = useState({ newestId, expandedId: newestId });
  const scrollRef = useRef<ScrollViewInstance>(null);
  const scrolledChoice = useRef<typeof choice>(null);
  if (choice.newestId !== newestId) setChoice({ newestId, expandedId: newestId });

  /** Scrolls to the start of an item once it has expanded, but not when it later changes size. */
  function handleItemLayout(id: string, { nativeEvent }: LayoutChangeEvent): void {
    if (id !== choice.expandedId || scrolledChoice.current === choice) return;
    scrolledChoice.current = choice;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return {
    expandedId: choice.expandedId,
    setExpandedId: (expandedId: string | null) => setChoice({ newestId, expandedId }),
    scrollRef,
    handleItemLayout,
  };
}
