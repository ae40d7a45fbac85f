import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';

import { CHECKBOX_LABEL_INSET, CheckboxRow } from '@/components/ui/checkbox-row';
import { Divider } from '@/components/ui/divider';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import type { Bookmark, PdfOutlineResponse } from '@/data/api/generated';
import { formatNumberRanges } from '@/data/lessons/lesson-outline';
import { isOverPageLimit, listPages } from '@/data/sources/pdf-pages';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { formatCount } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';

interface BookmarkRowProps {
  bookmark: Bookmark;
  outline: PdfOutlineResponse;
  checked: boolean | 'mixed';
  onToggle: () => void;
  /** Set for a bookmark that has children. */
  expansion?: { isExpanded: boolean; onToggle: () => void };
}

export function BookmarkRow({ bookmark, outline, checked, onToggle, expansion }: BookmarkRowProps) {
  const { isLargeText } = usePageMetrics();
  const pages = listPages([bookmark]);
  const rangeLabel = formatNumberRanges('Page', pages);
  const countLabel = formatCount(pages.length, 'page');
  const checkedColor = isOverPageLimit([bookmark], outline) ? 'warning' : 'textPrimary';

  const count = (
    <Text
      variant={checked === true ? 'chipLabel' : 'footnote'}
      color={checked === true ? checkedColor : 'textSecondary'}
    >
      {countLabel}
    </Text>
  );
  const chevron = expansion && (
    <IconButton
      icon={expansion.isExpanded ? ChevronUp : ChevronDown}
      label={`Parts of ${bookmark.title}`}
      aria-expanded={expansion.isExpanded}
      variant="plain"
      iconSize={18}
      iconColor="textSecondary"
      onPress={() => {
        playHaptic('selection');
        expansion.onToggle();
      }}
    />
  );

  return (
    <>
      <CheckboxRow
        label={bookmark.title}
        description={isLargeText ? `${rangeLabel} (${countLabel})` : rangeLabel}
        checked={checked}
        detail={!isLargeText && count}
        trailing={<View style={styles.chevron}>{chevron}</View>}
        onToggle={onToggle}
        style={styles.row}
      />
      <Divider inset={CHECKBOX_LABEL_INSET} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginEnd: -SPACING.md },
  chevron: { width: MIN_TOUCH_TARGET },
});
