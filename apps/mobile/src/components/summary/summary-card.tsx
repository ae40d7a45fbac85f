import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/art/avatar';
import { EditButton } from '@/components/lesson/edit-button';
import { Text, TextSpan } from '@/components/ui/text';
import { PAGE_MARGIN, RADII, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import type { Section } from '@/data/lessons/lesson-schemas';
import { useThemeColors } from '@/hooks/use-colors';
import { findTermRanges } from '@/lib/term-ranges';
import { replaceTextRanges } from '@/lib/text-children';

interface SummaryCardProps {
  theme: Theme;
  summary: string;
  keyTerms: Section['keyTerms'];
  onEdit: () => void;
}

export function SummaryCard({ theme, summary, keyTerms, onEdit }: SummaryCardProps) {
  const { themeSurface } = useThemeColors(theme);
  const terms = keyTerms.map((keyTerm) => keyTerm.term);

  return (
    <View style={[styles.card, { backgroundColor: themeSurface }]}>
      <View style={styles.header}>
        <Avatar theme={theme} size={40} />
        <Text variant="title2" role="heading" style={styles.title}>
          In short
        </Text>
        <EditButton label="Edit summary" onPress={onEdit} />
      </View>
      <Text selectable>
        {replaceTextRanges(summary, findTermRanges([summary], terms), (term, key) => (
          <TextSpan key={key} style={styles.term}>
            {term}
          </TextSpan>
        ))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    marginTop: SPACING.md,
    marginHorizontal: PAGE_MARGIN,
    paddingTop: 14,
    paddingBottom: SPACING.lg,
    paddingHorizontal: 18,
    borderRadius: RADII.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
  term: { fontWeight: '700' },
});
