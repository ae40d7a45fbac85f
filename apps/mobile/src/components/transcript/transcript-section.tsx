import FileText from 'lucide-react-native/icons/file-text';
import Headphones from 'lucide-react-native/icons/headphones';
import { StyleSheet, View } from 'react-native';

import { NumberBox } from '@/components/art/number-box';
import { EditButton } from '@/components/lesson/edit-button';
import { Chip } from '@/components/ui/chip';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { formatSourcePages } from '@/data/lessons/lesson-outline';
import type { Section } from '@/data/lessons/lesson-schemas';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLessonTheme, useRecordField } from '@/hooks/use-lesson';
import { useLessonDirection } from '@/hooks/use-lesson-direction';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { getMaxHeadingScale } from '@/lib/comic/heading-scale';
import { getRowDirectionStyle } from '@/lib/text-style';

/** The page margins, the number box, the edit button and their gaps. */
const HEADING_INSET = 112;

interface TranscriptSectionProps {
  section: Section;
  hasDivider: boolean;
  onEdit: (section: Section) => void;
}

export function TranscriptSection({ section, hasDivider, onEdit }: TranscriptSectionProps) {
  const { id, lessonId, order, heading, bodyText, sourcePages } = section;
  const isWritten = bodyText !== '';
  const { pushRoute } = useAppNavigation();
  const theme = useLessonTheme(lessonId);
  const sourceFormat = useRecordField(lessonId, 'sourceFormat') ?? null;
  const sourceLabel = formatSourcePages(sourcePages, sourceFormat);
  const rowDirection = getRowDirectionStyle(useLessonDirection());
  const headingWidth = usePageMetrics().pageWidth - HEADING_INSET;
  const maxScale = getMaxHeadingScale(heading, TEXT_STYLES.title2.fontSize, headingWidth);

  return (
    <View testID="transcript-section" style={styles.section}>
      <View style={[styles.header, rowDirection]}>
        <NumberBox value={order + 1} theme={theme} size={28} />
        <Text variant="title2" role="heading" maxFontSizeMultiplier={maxScale} style={styles.heading}>
          {heading}
        </Text>
        {isWritten && <EditButton label={`Edit chapter ${order + 1}`} onPress={() => onEdit(section)} />}
      </View>
      {isWritten ? (
        <Text selectable>{bodyText}</Text>
      ) : (
        <Text color="textSecondary">This chapter’s text isn’t written yet.</Text>
      )}
      <View style={[styles.chips, rowDirection]}>
        {sourceLabel && <Chip label={sourceLabel} icon={FileText} theme={theme} />}
        {isWritten && (
          <Chip
            label="Listen from here"
            icon={Headphones}
            onPress={() => pushRoute(`/lesson/${lessonId}/audio?sectionId=${id}`)}
          />
        )}
      </View>
      {hasDivider && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  header: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  heading: { flex: 1 },
  chips: { flexWrap: 'wrap', gap: SPACING.sm, paddingTop: 10, paddingBottom: SPACING.xl },
});
