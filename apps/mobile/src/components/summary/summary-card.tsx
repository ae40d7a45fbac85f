import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/art/avatar';
import { EditButton } from '@/components/lesson/edit-button';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, RADII, SPACING } from '@/constants/layout';
import { useThemeColors } from '@/hooks/use-colors';
import { useLessonTheme } from '@/hooks/use-lesson';

interface SummaryCardProps {
  lessonId: string;
  summary: string;
  onEdit: () => void;
}

export function SummaryCard({ lessonId, summary, onEdit }: SummaryCardProps) {
  const theme = useLessonTheme(lessonId);
  const { themeSurface } = useThemeColors(theme);

  return (
    <View style={[styles.card, { backgroundColor: themeSurface }]}>
      <View style={styles.header}>
        <Avatar theme={theme} size={40} />
        <Text variant="title2" role="heading" style={styles.title}>
          In short
        </Text>
        <EditButton label="Edit summary" onPress={onEdit} />
      </View>
      <Text selectable>{summary}</Text>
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
});
