import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, RADII, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

export function SourceErrors({ sourceErrors }: { sourceErrors: string[] }) {
  const colors = useColors();

  return (
    <View style={[styles.card, { backgroundColor: colors.warningSurface }]}>
      <View style={styles.header}>
        <TriangleAlert size={19} color={colors.warning} />
        <Text variant="headline" color="warning" role="heading" style={styles.title}>
          Check your notes
        </Text>
      </View>
      {sourceErrors.map((sourceError, errorIndex) => (
        <Text key={errorIndex} variant="callout" selectable>
          {sourceError}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    marginTop: SPACING.md,
    marginHorizontal: PAGE_MARGIN,
    padding: SPACING.lg,
    paddingTop: 14,
    borderRadius: RADII.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
