import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { LessonCover } from '@/components/art/lesson-cover';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { TintedCard } from '@/components/ui/tinted-card';
import { getTheme } from '@/constants/themes';
import { wouldLoseEdits } from '@/data/draft/lesson-requests';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useColors } from '@/hooks/use-colors';
import { useIsNarrow } from '@/hooks/use-is-narrow';

/** Says which lesson Generate replaces, and offers to leave that lesson as it is. */
export function EditingCard({ record }: { record: LessonRecord }) {
  const { draft$, cancelEditing } = useAppData().draft;
  const { goToLibrary } = useAppNavigation();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const theme = getTheme(record.themeId);
  const [isConfirming, setIsConfirming] = useState(false);
  const discardEdits = () => void cancelEditing().then(goToLibrary);

  function handleCancel(): void {
    if (wouldLoseEdits(draft$.peek(), record)) setIsConfirming(true);
    else discardEdits();
  }

  return (
    <>
      <TintedCard
        theme={theme}
        overline={record.status === 'failed' ? 'Editing a failed lesson' : 'Editing a stopped lesson'}
        title={record.title}
        description="The new one will replace it"
        leading={
          !isNarrow && <LessonCover theme={theme} title={record.title} width={40} imageSource={null} />
        }
        trailing={
          <Button
            label="Cancel"
            variant="plain"
            style={{ backgroundColor: colors.background }}
            size="small"
            onPress={handleCancel}
          />
        }
        style={styles.card}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Discard your changes?"
          message="What you typed or added here will be lost. The lesson stays in your Library."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onConfirm={discardEdits}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
