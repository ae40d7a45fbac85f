import { StyleSheet, View } from 'react-native';

import type { CharacterRole, Theme } from '@/constants/themes';
import { BUBBLE_AVATAR_OVERLAP, BUBBLE_AVATAR_SIZE } from '@/lib/comic/bubble-metrics';
import type { Side } from '@/lib/comic/bubble-tail';

import { Avatar } from './avatar';
import { SpeechBubble, type SpeechBubbleProps } from './speech-bubble';

interface AvatarBubbleProps extends Omit<SpeechBubbleProps, 'getTail'> {
  theme: Theme;
  characterRole: CharacterRole;
  /** The avatar's side of the bubble. */
  side: Side;
}

/** A bubble whose speaker is shown by an avatar instead of a tail. */
export function AvatarBubble({ theme, characterRole, side, style, ...bubbleProps }: AvatarBubbleProps) {
  return (
    <View style={[styles.row, { flexDirection: side === 'left' ? 'row' : 'row-reverse' }, style]}>
      <Avatar
        theme={theme}
        characterRole={characterRole}
        size={BUBBLE_AVATAR_SIZE}
        style={side === 'left' ? styles.leftAvatar : styles.rightAvatar}
      />
      <SpeechBubble {...bubbleProps} style={styles.bubble} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', alignItems: 'center' },
  leftAvatar: { zIndex: 1, marginRight: -BUBBLE_AVATAR_OVERLAP },
  rightAvatar: { zIndex: 1, marginLeft: -BUBBLE_AVATAR_OVERLAP },
  bubble: { flexShrink: 1 },
});
