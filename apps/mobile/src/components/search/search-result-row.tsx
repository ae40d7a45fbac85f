import { Keyboard, StyleSheet } from 'react-native';

import { getLessonHref } from '@/components/library/lesson-href';
import { LessonStatus } from '@/components/library/lesson-status';
import { RecordCover } from '@/components/library/record-cover';
import { RowFrame } from '@/components/library/row-frame';
import { ThemeLine, TitleLine } from '@/components/library/row-lines';
import { Text, TextSpan } from '@/components/ui/text';
import { listSearchedTexts, type SearchedText } from '@/data/lessons/searched-texts';
import { findMatchingLine } from '@/data/search/matching-line';
import type { SearchResult } from '@/data/search/search-document';
import type { SearchQuery } from '@/data/search/search-query';
import { splitByMatches, type TextSegment } from '@/data/search/text-segments';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLessonContent, useLessonLoadState, useLessonRecord } from '@/hooks/use-lesson';
import { LanguageTagContext } from '@/hooks/use-lesson-direction';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { getMatchHref } from './match-href';

/** These texts are not statements of the lesson, or not whole ones, so the row says what they are. */
const KIND_LABELS: Partial<Record<SearchedText['kind'], string>> = {
  keyTerm: 'Key term',
  definition: 'Definition',
  figure: 'Figure',
  question: 'Question',
  choice: 'Answer choice',
  omittedTopic: 'Not covered',
  sourceError: 'Check your notes',
};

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
  result: SearchResult;
  query: SearchQuery;
  onShowActions: (lessonId: string) => void;
}

export function SearchResultRow({ result, query, onShowActions }: SearchResultRowProps) {
  const { lessonId } = result.document;
  const { pushRoute } = useAppNavigation();
  const { isLargeText } = usePageMetrics();
  const record = useLessonRecord(lessonId);
  const loadState = useLessonLoadState(lessonId);
  const content = useLessonContent(lessonId);
  if (!record) return null;

  const line = content && !result.isTitleMatch ? findMatchingLine(listSearchedTexts(content), query) : null;
  const isLineLoading = !result.isTitleMatch && loadState.status === 'loading';
  const kindLabel = line && KIND_LABELS[line.source.kind];
  const href = line ? getMatchHref(lessonId, line.source, query) : getLessonHref(record);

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
        <LanguageTagContext value={content?.languageTag ?? ''}>
          <Text
            testID="matching-line"
            variant="footnote"
            color="textSecondary"
            numberOfLines={isLargeText ? 4 : 2}
          >
            {kindLabel && `${kindLabel} · `}
            {renderSegments(line.segments)}
          </Text>
        </LanguageTagContext>
      ) : (
        !isLineLoading && <LessonStatus record={record} />
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  match: { fontWeight: '700' },
  context: { fontWeight: '400' },
});
