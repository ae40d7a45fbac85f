import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { PASTED_NOTES_NAME, type PastedNotes } from '@/data/draft/draft';
import { useAppData } from '@/hooks/use-app-data';
import { formatCount } from '@/lib/format';

import { DocumentCard } from './document-card';
import { RemoveButton } from './remove-button';

interface PastedNotesCardProps {
  notes: PastedNotes;
  theme: Theme;
  disabled: boolean;
}

export function PastedNotesCard({ notes, theme, disabled }: PastedNotesCardProps) {
  const { removePastedNotes } = useAppData().draft;
  return (
    <DocumentCard
      theme={theme}
      formatLabel="Text"
      name={PASTED_NOTES_NAME}
      details={formatCount(notes.characterCount, 'character')}
      rejection={notes.rejection}
      removeButton={
        <RemoveButton
          label="Remove pasted notes"
          disabled={disabled}
          onPress={() => void removePastedNotes()}
        />
      }
    >
      <Text variant="callout" color="textSecondary" numberOfLines={3} style={styles.excerpt}>
        {notes.excerpt}
      </Text>
    </DocumentCard>
  );
}

const styles = StyleSheet.create({
  excerpt: { marginVertical: SPACING.md, marginHorizontal: SPACING.lg - 1 },
});
