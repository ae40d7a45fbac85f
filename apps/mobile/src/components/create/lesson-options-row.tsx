import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useDraft } from '@/hooks/use-draft';

import { getLanguageLabel, LEVEL_OPTIONS } from './lesson-options';
import { LessonOptionsSheet } from './lesson-options-sheet';

export function LessonOptionsRow({ disabled }: { disabled: boolean }) {
  const colors = useColors();
  const { languageTag, educationLevel } = useDraft();
  const [isOpen, setIsOpen] = useState(false);
  const levelLabel = LEVEL_OPTIONS.find(({ level }) => level === educationLevel)?.label;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        label="Language and level"
        description={`${getLanguageLabel(languageTag)} · ${levelLabel}`}
        hasChevron
        onPress={disabled ? undefined : openSheet}
        style={[styles.row, { borderColor: colors.border }]}
      />
      {isOpen && <LessonOptionsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: 3, borderWidth: 1, borderRadius: RADII.card },
});
