import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useState } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { filterVoicesByLanguage, findPreferredVoice } from '@/data/speech/voice-selection';
import { useAppData } from '@/hooks/use-app-data';
import { useSettings } from '@/hooks/use-settings';
import { useVoices } from '@/hooks/use-voices';

import { DEFAULT_VOICE_NAME } from './voice-option';
import { VoiceSheet } from './voice-sheet';

export function VoiceRow() {
  const voices = useVoices();
  const { system } = useAppData();
  const { voiceIds } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (voices === null) return <ListRow label="Voice" icon={AudioLines} value="Loading…" />;
  if (voices.length === 0) {
    return (
      <ListRow
        label="Voice"
        icon={AudioLines}
        description="Add a voice in your phone’s settings"
        value="None"
      />
    );
  }

  const selectedVoice = findPreferredVoice(filterVoicesByLanguage(voices, system.getLanguageTag()), voiceIds);
  return (
    <>
      <ListRow
        label="Voice"
        icon={AudioLines}
        value={selectedVoice?.name ?? DEFAULT_VOICE_NAME}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <VoiceSheet voices={voices} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
