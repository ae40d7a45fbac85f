import {
  LegendList,
  type LegendListProps,
  type LegendListRef,
  type LegendListRenderItemProps,
} from '@legendapp/list/react-native';
import type { Observable } from '@legendapp/state';
import { type ReactNode, type Ref, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextMarkContext } from '@/components/ui/text-mark';
import type { LessonTarget } from '@/data/lessons/lesson-target';
import { useBottomInsets } from '@/hooks/use-bottom-insets';
import { useRecordField } from '@/hooks/use-lesson';
import { applyScrollEvent, createScrollState, type ScrollState } from '@/lib/scroll-state';

import { LessonHeader } from './lesson-header';
import { useSearchMark } from './use-search-mark';

/**
 * LegendList sizes its container pool once, from the row count and the estimated row height. A list that
 * opens with fewer rows than this and then grows needs a low estimate to get spare containers.
 */
const MIN_POOL_SIZE = 8;
const POOL_RESERVING_ROW_HEIGHT = 32;

/** The props that the viewer passes to each mode. The target is the part to open at. */
export interface ModeProps extends LessonTarget {
  lessonId: string;
  scrollState$: Observable<ScrollState>;
}

export interface ModeListOptions extends Omit<ModeProps, keyof LessonTarget> {
  /** The row to open at. Below 1, the list opens at the lesson's header. */
  initialIndex?: number;
  /** Shown between the lesson's header and the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  onEndChange?: (isAtEnd: boolean) => void;
}

type ForwardedProp =
  'alwaysRender' | 'estimatedItemSize' | 'drawDistance' | 'viewabilityConfig' | 'onViewableItemsChanged';

interface ModeListProps<Item> extends ModeListOptions, Pick<LegendListProps<Item>, ForwardedProp> {
  ref?: Ref<LegendListRef>;
  data: Item[];
  renderItem: (props: LegendListRenderItemProps<Item>) => ReactNode;
}

/** The scrolling page of a mode. Rows are keyed by index: a lesson only ever appends them. */
export function ModeList<Item>({
  ref,
  lessonId,
  scrollState$,
  initialIndex = 0,
  estimatedItemSize,
  onEndChange,
  header,
  footer,
  renderItem,
  ...listProps
}: ModeListProps<Item>) {
  const { barInset } = useBottomInsets();
  const { textMark, scrollToMark } = useSearchMark(lessonId);
  const listRef = useRef<LegendListRef>(null);
  const isReady = useRef(false);
  const [opensAtLastRow] = useState(initialIndex === listProps.data.length - 1);
  const isContentComplete = useRecordField(lessonId, 'isContentComplete');
  const [needsSpareContainers] = useState(!isContentComplete && listProps.data.length < MIN_POOL_SIZE);
  useImperativeHandle<LegendListRef | null, LegendListRef | null>(ref, () => listRef.current);

  useLayoutEffect(() => {
    scrollState$.set(createScrollState(initialIndex > 0, opensAtLastRow));
  }, [initialIndex, opensAtLastRow, scrollState$]);

  /** LegendList anchors the first row that starts on screen, so a touched row above it would grow upward. */
  function renderRow(rowProps: LegendListRenderItemProps<Item>) {
    return (
      <View onTouchStart={() => listRef.current?.anchorVisibleContent({ key: String(rowProps.index) })}>
        {renderItem(rowProps)}
      </View>
    );
  }

  return (
    <TextMarkContext value={textMark}>
      <LegendList
        {...listProps}
        ref={listRef}
        keyExtractor={(_item, index) => String(index)}
        renderItem={renderRow}
        recycleItems={false}
        estimatedItemSize={needsSpareContainers ? POOL_RESERVING_ROW_HEIGHT : estimatedItemSize}
        // Given a plain number, LegendList aligns the last row with the bottom of the footer.
        initialScrollIndex={initialIndex > 0 ? { index: initialIndex, viewPosition: 0 } : undefined}
        ListHeaderComponent={
          <View>
            <LessonHeader lessonId={lessonId} />
            {header}
          </View>
        }
        ListFooterComponent={<View style={{ paddingBottom: barInset }}>{footer}</View>}
        onReady={() => {
          isReady.current = true;
          if (listRef.current) void scrollToMark(listRef.current);
        }}
        onScroll={(event) => {
          // The scroll to initialIndex is not the learner's.
          if (!isReady.current) return;
          scrollState$.set((state) => applyScrollEvent(state, event.nativeEvent));
          onEndChange?.(scrollState$.isAtEnd.peek());
        }}
        style={styles.list}
      />
    </TextMarkContext>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
