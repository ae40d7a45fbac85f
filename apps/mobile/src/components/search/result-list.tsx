import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_HEIGHT } from '@/components/library/row-frame';
import { Spinner } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { SearchResult } from '@/data/search/search-document';
import type { SearchQuery } from '@/data/search/search-query';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useBottomInsets } from '@/hooks/use-bottom-insets';
import { formatCount } from '@/lib/format';

import { SearchResultRow } from './search-result-row';

interface ResultListProps {
  /** Scrolls with the results. */
  banner: ReactNode;
  results: SearchResult[];
  query: SearchQuery;
  /** More results can follow. */
  isLoading: boolean;
  onShowActions: (lessonId: string) => void;
}

export function ResultList({ banner, results, query, isLoading, onShowActions }: ResultListProps) {
  const { pageInset } = useBottomInsets();
  const listRef = useRef<LegendListRef>(null);
  const countLabel = formatCount(results.length, 'lesson');
  const termsKey = query.terms.join(' ');
  useAnnouncement(isLoading ? null : countLabel);

  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [termsKey]);

  return (
    <LegendList
      ref={listRef}
      data={results}
      extraData={query}
      keyExtractor={({ document }) => document.lessonId}
      renderItem={({ item }) => <SearchResultRow result={item} query={query} onShowActions={onShowActions} />}
      recycleItems
      estimatedItemSize={ROW_HEIGHT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          {banner}
          <View style={styles.header}>
            <Text variant="overline" color="textSecondary" role="heading">
              {isLoading ? `${countLabel} so far` : countLabel}
            </Text>
            {isLoading && <Spinner size={12} />}
          </View>
        </>
      }
      contentContainerStyle={{ paddingBottom: pageInset }}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: 14,
    paddingBottom: SPACING.xs,
    paddingHorizontal: PAGE_MARGIN,
  },
});
