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
import { findPreferredVoice, groupVoices, type VoiceGroup } from '@/data/speech/voice-selection';
import { useAppData } from '@/hooks/use-app-data';
import { useColors } from '@/hooks/use-colors';
import { useModal } from '@/hooks/use-modal';
import { useSettings } from '@/hooks/use-settings';
import { formatCount } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';
import { getLanguageName } from '@/lib/language-tags';
import type { Voice } from '@/services/speech-engine';

import { VOICE_LABEL_INSET, VoiceOption } from './voice-option';

interface VoiceSheetProps {
  voices: Voice[];
  onClose: () => void;
}

/** A phone can have 200 voices, so only the system language and one other are expanded. */
export function VoiceSheet({ voices, onClose }: VoiceSheetProps) {
  const colors = useColors();
  const modal = useModal(onClose);
  const { settings, system } = useAppData();
  const { voiceIds } = useSettings();
  const [expandedLanguageCode, setExpandedLanguageCode] = useState<string | null>(null);
  const [saveError, setSaveError] = useState<unknown>(null);
  const systemLanguageTag = system.getLanguageTag();
  const { systemVoices, otherGroups } = groupVoices(voices, systemLanguageTag);

  function saveVoice(voice: Voice | null, languageVoices: Voice[]): void {
    const languageVoiceIds = languageVoices.map(({ id }) => id);
    playHaptic('selection');
    setSaveError(null);
    settings.saveVoice(voice?.id ?? null, languageVoiceIds).catch(setSaveError);
  }

  function renderOptions(languageTag: string, languageVoices: Voice[]) {
    const selectedVoice = findPreferredVoice(languageVoices, voiceIds);
    return [null, ...languageVoices].map((voice) => (
      <VoiceOption
        key={voice?.id ?? `${languageTag}-default`}
        voice={voice}
        languageTag={voice?.languageTag ?? languageTag}
        isSelected={voice?.id === selectedVoice?.id}
        onSelect={() => saveVoice(voice, languageVoices)}
      />
    ));
  }

  function renderGroup({ languageCode, voices: languageVoices }: VoiceGroup) {
    const isExpanded = languageCode === expandedLanguageCode;
    const Chevron = isExpanded ? ChevronUp : ChevronDown;
    const selectedVoice = findPreferredVoice(languageVoices, voiceIds);
    return [
      <ListRow
        key={languageCode}
        aria-expanded={isExpanded}
        label={getLanguageName(languageCode)}
        value={selectedVoice?.name ?? formatCount(languageVoices.length, 'voice')}
        trailing={<Chevron size={18} color={colors.textSecondary} />}
        onPress={() => setExpandedLanguageCode(isExpanded ? null : languageCode)}
      />,
      ...(isExpanded ? renderOptions(languageCode, languageVoices) : []),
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
      <ListGroup dividerInset={VOICE_LABEL_INSET}>{renderOptions(systemLanguageTag, systemVoices)}</ListGroup>
      {otherGroups.length > 0 && (
        <View style={styles.otherLanguages}>
          <ListGroup
            title="Other languages"
            footnote="Each language keeps its own voice. A lesson is read by the voice of its language."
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
