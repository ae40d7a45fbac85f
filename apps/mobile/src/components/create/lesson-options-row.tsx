import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { RADII, SPACING } from '@/constants/layout';
import { useAppData } from '@/hooks/use-app-data';
import { useColors } from '@/hooks/use-colors';
import { useDraft } from '@/hooks/use-draft';
import { useModal } from '@/hooks/use-modal';
import { playHaptic } from '@/lib/haptics';

import { getLanguageLabel, LEVEL_OPTIONS, listLanguageTags } from './lesson-options';

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onSelect: () => void;
}

function OptionRow({ isSelected, onSelect, ...labels }: OptionRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...labels}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Check size={20} strokeWidth={2.5} color={colors.textPrimary} />}
      onPress={() => {
        playHaptic('selection');
        onSelect();
      }}
    />
  );
}

function LanguageGroup() {
  const colors = useColors();
  const { draft, system } = useAppData();
  const { languageTag, lastLanguageTag } = useDraft();
  const [isExpanded, setIsExpanded] = useState(false);
  // The row of the language that was last used stays when the learner selects another.
  const [previousTag] = useState(lastLanguageTag);
  const { suggestedTags, otherTags } = listLanguageTags(system.getLanguageTag(), [
    previousTag,
    lastLanguageTag,
    languageTag,
  ]);

  function selectLanguage(tag: string | null): void {
    draft.updateDraft({ languageTag: tag, lastLanguageTag: tag ?? lastLanguageTag });
    setIsExpanded(false);
  }

  return (
    <ListGroup title="Language" dividerInset={SPACING.lg}>
      {[...suggestedTags, ...(isExpanded ? otherTags : [])].map((tag) => (
        <OptionRow
          key={tag}
          label={getLanguageLabel(tag)}
          isSelected={tag === languageTag}
          onSelect={() => selectLanguage(tag)}
        />
      ))}
      {!isExpanded && (
        <ListRow
          label="More languages"
          trailing={<ChevronDown size={18} color={colors.textSecondary} />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}

function LessonOptionsSheet({ onClose }: { onClose: () => void }) {
  const { updateDraft } = useAppData().draft;
  const { educationLevel } = useDraft();
  const modal = useModal(onClose);

  return (
    <Sheet modal={modal} title="Language and level" footer={<Button label="Done" onPress={modal.dismiss} />}>
      <LanguageGroup />
      <ListGroup title="Level" footnote="We’ll remember both for your next lesson." dividerInset={SPACING.lg}>
        {LEVEL_OPTIONS.map(({ level, ...labels }) => (
          <OptionRow
            key={level}
            {...labels}
            isSelected={level === educationLevel}
            onSelect={() => updateDraft({ educationLevel: level })}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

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
