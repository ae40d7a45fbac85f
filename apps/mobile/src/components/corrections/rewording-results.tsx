import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { MessageBlock } from '@/components/ui/message-block';
import { Spinner } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { describeError } from '@/data/errors/error-descriptions';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePrivacyNote } from '@/hooks/use-provider-notice';
import { formatCount } from '@/lib/format';

import { CorrectionList, CorrectionListSkeleton, type SelectionProps } from './correction-list';
import type { RewordingSearch } from './use-rewording-search';

interface ResultHeadingProps {
  title: string;
  announcement?: string;
  icon?: ReactNode;
  note?: string;
}

function ResultHeading({ title, announcement = title, icon, note }: ResultHeadingProps) {
  useAnnouncement(announcement);
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        {icon}
        <Text variant="label" role="heading" style={styles.titleText}>
          {title}
        </Text>
      </View>
      {note ? (
        <Text variant="footnote" color="textSecondary">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

function NoResultsMessage({ isCompact }: { isCompact: boolean }) {
  const { success } = useColors();
  const title = 'No more found';
  useAnnouncement(isCompact ? null : title);
  if (isCompact) return <ResultHeading title={title} icon={<Check size={18} color={success} />} />;
  return (
    <MessageBlock
      icon={Check}
      title={title}
      message="Nothing else in this lesson seems to need the change."
      style={styles.noResults}
    />
  );
}

interface RewordingResultsProps extends SelectionProps {
  search: RewordingSearch;
  hasExactCorrections: boolean;
  onSearch: () => void;
}

export function RewordingResults({
  search,
  hasExactCorrections,
  onSearch,
  ...selectionProps
}: RewordingResultsProps) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const privacyNote = usePrivacyNote('The lesson’s text is sent to OpenAI.');

  if (!isOnline && search.status !== 'found') {
    return (
      <Banner
        tone="warning"
        icon={WifiOff}
        title="Exact matches only"
        message="You’re offline, so we can’t look for places that say it another way."
      />
    );
  }
  switch (search.status) {
    case 'idle':
      return (
        <ListGroup>
          <ListRow
            label="Look for other wordings"
            description={privacyNote}
            icon={Search}
            hasChevron
            onPress={onSearch}
          />
        </ListGroup>
      );
    case 'searching':
      return (
        <>
          <ResultHeading title="Looking for more…" icon={<Spinner size={18} color={colors.textPrimary} />} />
          <CorrectionListSkeleton />
          <Text variant="footnote" color="textSecondary" align="center">
            {privacyNote}
          </Text>
        </>
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          title="Couldn’t look for more"
          message={`${describeError(search.error).message}.`}
        >
          <Button label="Retry" size="small" onPress={onSearch} />
        </Banner>
      );
    case 'found':
      if (search.corrections.length === 0) {
        return <NoResultsMessage isCompact={hasExactCorrections} />;
      }
      return (
        <>
          <ResultHeading
            title="Said another way"
            announcement={`Found ${formatCount(search.corrections.length, 'more place')}`}
            note="Check the ones to fix"
          />
          <CorrectionList corrections={search.corrections} {...selectionProps} />
        </>
      );
  }
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  noResults: { paddingTop: SPACING.xxxl },
  titleText: { flexShrink: 1 },
});
