import { Keyboard, StyleSheet } from 'react-native';

import { getLessonHref } from '@/components/library/lesson-href';
import { LessonStatus } from '@/components/library/lesson-status';
import { RecordCover } from '@/components/library/record-cover';
import { RowFrame } from '@/components/library/row-frame';
import { ThemeLine, TitleLine } from '@/components/library/row-lines';
import { Text, TextSpan } from '@/components/ui/text';
import { findMatchingLine } from '@/data/search/matching-line';
import { isTitleMatch, type SearchDocument } from '@/data/search/search-document';
import type { SearchQuery } from '@/data/search/search-query';
import { splitByMatches, type TextSegment } from '@/data/search/text-segments';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLessonRecord } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';

/** Returns spans rather than a component, because Text reads its direction from its children. */
function renderSegments(segments: TextSegment[]) {
  const hasMatch = segments.some((segment) => segment.isMatch);
  return segments.map(({ text, isMatch }, index) => (
    <TextSpan
      key={index}
      color={isMatch ? 'textPrimary' : undefined}
      style={hasMatch && (isMatch ? styles.match : styles.context)}
    >
      {text}
    </TextSpan>
  ));
}

interface SearchResultRowProps {
  document: SearchDocument;
  query: SearchQuery;
  onShowActions: (lessonId: string) => void;
}

export function SearchResultRow({ document, query, onShowActions }: SearchResultRowProps) {
  const { lessonId, sections = [] } = document;
  const { pushRoute } = useAppNavigation();
  const { isLargeText } = usePageMetrics();
  const record = useLessonRecord(lessonId);
  if (!record) return null;

  const line = findMatchingLine(sections, query);
  const href =
    line && !isTitleMatch(document, query)
      ? `/lesson/${lessonId}?mode=transcript&sectionId=${line.sectionId}`
      : getLessonHref(record);

  function openLesson(): void {
    Keyboard.dismiss();
    pushRoute(href);
  }

  function showActions(): void {
    Keyboard.dismiss();
    onShowActions(lessonId);
  }

  return (
    <RowFrame
      title={record.title}
      cover={<RecordCover record={record} />}
      onPress={openLesson}
      onShowActions={showActions}
    >
      <TitleLine>{renderSegments(splitByMatches(record.title, query))}</TitleLine>
      <ThemeLine themeId={record.themeId} createdAt={record.createdAt} />
      {line ? (
        <Text variant="footnote" color="textSecondary" numberOfLines={isLargeText ? 4 : 2}>
          {renderSegments(line.segments)}
        </Text>
      ) : (
        <LessonStatus record={record} />
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  match: { fontWeight: '700' },
  context: { fontWeight: '400' },
});
