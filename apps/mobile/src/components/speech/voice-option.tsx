import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/layout';
import { createSegment } from '@/data/speech/playlist';
import { useAppData } from '@/hooks/use-app-data';
import { useColors } from '@/hooks/use-colors';
import { usePlayer } from '@/hooks/use-player';
import { getLocaleName, isSameLanguage } from '@/lib/language-tags';
import type { Voice } from '@/services/speech-engine';

import { PlaybackErrorBanner } from './playback-error-banner';

const PREVIEW_BUTTON_SIZE = 36;
const ENGLISH_PREVIEW = [createSegment('This is how your lessons will sound.')];
// Every voice reads digits in its own language.
const NEUTRAL_PREVIEW = [createSegment('1, 2, 3, 4, 5')];

export const DEFAULT_VOICE_NAME = 'Phone default';
export const VOICE_LABEL_INSET = PREVIEW_BUTTON_SIZE + 2 * SPACING.md;

function describeVoice(voice: Voice | null, isSystemLanguage: boolean) {
  if (voice) return { name: voice.name, description: getLocaleName(voice.languageTag) };
  return isSystemLanguage
    ? { name: DEFAULT_VOICE_NAME, description: 'Follows your phone’s settings' }
    : { name: 'Automatic', description: 'Picks a voice to match the lesson' };
}

interface VoiceOptionProps {
  /** `null` is the default voice for `languageTag`. */
  voice: Voice | null;
  languageTag: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function VoiceOption({ voice, languageTag, isSelected, onSelect }: VoiceOptionProps) {
  const colors = useColors();
  const { system } = useAppData();
  const { name, description } = describeVoice(voice, isSameLanguage(languageTag, system.getLanguageTag()));
  const preview = usePlayer({
    segments: isSameLanguage(languageTag, 'en') ? ENGLISH_PREVIEW : NEUTRAL_PREVIEW,
    languageTag,
    voiceIds: voice ? [voice.id] : [],
  });

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={preview.isPlaying ? Square : Play}
          label={preview.isPlaying ? `Stop preview of ${name}` : `Preview ${name}`}
          variant="inset"
          size={PREVIEW_BUTTON_SIZE}
          iconSize={14}
          isIconFilled
          onPress={preview.togglePlayback}
        />
        <ListRow
          role="radio"
          aria-checked={isSelected}
          label={name}
          description={description}
          trailing={isSelected && <Check size={20} strokeWidth={2.5} color={colors.textPrimary} />}
          onPress={onSelect}
          style={styles.radio}
        />
      </View>
      <PlaybackErrorBanner errorCode={preview.errorCode} style={styles.banner} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.md },
  radio: { flex: 1, minHeight: 64, paddingStart: SPACING.md },
  banner: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
});
