import { useValue } from '@legendapp/state/react';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { LessonActions } from '@/components/library/lesson-actions';
import { SkeletonRows } from '@/components/library/skeleton-rows';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { MessageBlock } from '@/components/ui/message-block';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { searchDocuments } from '@/data/search/search-document';
import { parseQuery } from '@/data/search/search-query';
import { useAppData } from '@/hooks/use-app-data';

import { NoMatches } from './no-matches';
import { ResultList } from './result-list';

/** `queryText` is trimmed. */
export function SearchResults({ queryText }: { queryText: string }) {
  const { search } = useAppData();
  const { documents } = useValue(search.index$);
  const loadStatus = useValue(search.loadStatus$);
  const [selectedLessonId, setSelectedLessonId] = useState<string | null>(null);
  const query = parseQuery(queryText);
  const results = searchDocuments(documents, query);
  const hasQuery = queryText !== '';

  useEffect(() => {
    void search.loadIndex();
  }, [search]);

  const errorBanner = loadStatus === 'failed' && (
    <Banner
      tone="danger"
      title={describeErrorCode('storage_read_failed').message}
      message="Some lessons may be missing from the results."
      style={styles.banner}
    >
      <Button label="Try again" size="small" onPress={() => void search.loadIndex()} />
    </Banner>
  );

  return (
    <>
      {results.length > 0 ? (
        <ResultList
          banner={errorBanner}
          results={results}
          query={query}
          isLoading={loadStatus === 'loading'}
          onShowActions={setSelectedLessonId}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          {errorBanner}
          {!hasQuery && (
            <MessageBlock
              icon={Search}
              title="Find a lesson"
              message="Type part of its title, a key term, or any words from its story or figures."
              style={styles.introduction}
            />
          )}
          {hasQuery && loadStatus === 'loading' && <SkeletonRows label="Searching lessons" />}
          {hasQuery && loadStatus === 'loaded' && <NoMatches queryText={queryText} />}
        </ScrollView>
      )}
      {selectedLessonId !== null && (
        <LessonActions lessonId={selectedLessonId} onClose={() => setSelectedLessonId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.sm, marginHorizontal: PAGE_MARGIN },
  introduction: { marginTop: SPACING.xxl },
});
