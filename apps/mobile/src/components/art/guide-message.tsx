import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { getSideTail, SIDE_TAIL_LENGTH } from '@/lib/comic/bubble-tail';

import { Avatar } from './avatar';
import { SpeechBubble } from './speech-bubble';

interface GuideMessageProps extends Pick<ViewProps, 'style'> {
  theme: Theme;
  text: string;
  overline?: string;
  avatarSize?: number;
}

/** The theme's guide with a speech bubble that fills the rest of the row. */
export function GuideMessage({ theme, text, overline, avatarSize = 92, style }: GuideMessageProps) {
  return (
    <View style={[styles.row, style]}>
      <Avatar theme={theme} size={avatarSize} />
      <SpeechBubble
        text={text}
        getTail={(size) => getSideTail('left', size)}
        overline={overline ? { text: overline, style: { color: theme.primaryColor } } : undefined}
        style={styles.bubble}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SIDE_TAIL_LENGTH + SPACING.xs },
  bubble: { flex: 1, maxWidth: 300 },
});
