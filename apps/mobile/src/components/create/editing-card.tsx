import { StyleSheet } from 'react-native';

import { LessonCover } from '@/components/art/lesson-cover';
import { Button } from '@/components/ui/button';
import { TintedCard } from '@/components/ui/tinted-card';
import { getTheme } from '@/constants/themes';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useColors } from '@/hooks/use-colors';
import { useIsNarrow } from '@/hooks/use-is-narrow';

/** Says which lesson Generate replaces, and offers to leave that lesson as it is. */
export function EditingCard({ record }: { record: LessonRecord }) {
  const { cancelEditing } = useAppData().draft;
  const { goToLibrary } = useAppNavigation();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const theme = getTheme(record.themeId);

  return (
    <TintedCard
      theme={theme}
      overline={record.status === 'failed' ? 'Editing a failed lesson' : 'Editing a stopped lesson'}
      title={record.title}
      description="The new one will replace it"
      leading={!isNarrow && <LessonCover theme={theme} title={record.title} width={40} imageSource={null} />}
      trailing={
        <Button
          label="Cancel"
          variant="plain"
          style={{ backgroundColor: colors.background }}
          size="small"
          onPress={() => void cancelEditing().then(goToLibrary)}
        />
      }
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
