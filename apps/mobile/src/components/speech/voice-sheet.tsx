import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/layout';
import { groupVoices, type VoiceGroup } from '@/data/speech/voice-selection';
import { useAppData } from '@/hooks/use-app-data';
import { useColors } from '@/hooks/use-colors';
import { useModal } from '@/hooks/use-modal';
import { formatCount } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';
import type { Voice } from '@/services/speech-engine';

import { VOICE_LABEL_INSET, VoiceOption } from './voice-option';

interface VoiceSheetProps {
  voices: Voice[];
  selectedVoice: Voice | null;
  onClose: () => void;
}

/** A phone can have 200 voices, so only the system language and one other are expanded. */
export function VoiceSheet({ voices, selectedVoice, onClose }: VoiceSheetProps) {
  const colors = useColors();
  const modal = useModal(onClose);
  const { settings, speech } = useAppData();
  const [expandedLanguageName, setExpandedLanguageName] = useState<string | null>(null);
  const [saveError, setSaveError] = useState<unknown>(null);
  const { systemVoices, otherGroups } = groupVoices(voices, speech.systemLanguageTag);

  function saveVoice(voice: Voice | null): void {
    playHaptic('selection');
    setSaveError(null);
    settings.updateSettings({ voiceId: voice?.id ?? null }).catch(setSaveError);
  }

  function renderOption(voice: Voice | null) {
    return (
      <VoiceOption
        key={voice?.id}
        voice={voice}
        isSelected={voice?.id === selectedVoice?.id}
        onSelect={() => saveVoice(voice)}
      />
    );
  }

  function renderGroup(group: VoiceGroup) {
    const isExpanded = group.languageName === expandedLanguageName;
    const Chevron = isExpanded ? ChevronUp : ChevronDown;
    const selectedName = group.voices.find((voice) => voice.id === selectedVoice?.id)?.name;
    return [
      <ListRow
        key={group.languageName}
        aria-expanded={isExpanded}
        label={group.languageName}
        value={selectedName ?? formatCount(group.voices.length, 'voice')}
        trailing={<Chevron size={18} color={colors.textSecondary} />}
        onPress={() => setExpandedLanguageName(isExpanded ? null : group.languageName)}
      />,
      ...(isExpanded ? group.voices.map(renderOption) : []),
    ];
  }

  return (
    <Sheet
      modal={modal}
      title="Narration voice"
      footer={
        <View style={styles.footer}>
          {saveError !== null && <ErrorBanner error={saveError} />}
          <Button label="Done" onPress={modal.dismiss} />
        </View>
      }
    >
      <ListGroup dividerInset={VOICE_LABEL_INSET}>
        {renderOption(null)}
        {systemVoices.map(renderOption)}
      </ListGroup>
      {otherGroups.length > 0 && (
        <View style={styles.otherLanguages}>
          <ListGroup
            title="Other languages"
            footnote="A voice only reads lessons in its own language. Other lessons get a matching voice."
            dividerInset={SPACING.lg}
          >
            {otherGroups.flatMap(renderGroup)}
          </ListGroup>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  otherLanguages: { marginTop: SPACING.sm },
});
