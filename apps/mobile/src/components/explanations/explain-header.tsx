import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { PanelThumbnail } from '@/components/art/panel-thumbnail';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useLessonTheme, usePanelImageUri } from '@/hooks/use-lesson';

interface ExplainHeaderProps {
  panel: Panel;
  title: string;
  subtitle: string;
  onClose: () => void;
}

export function ExplainHeader({ panel, title, subtitle, onClose }: ExplainHeaderProps) {
  const theme = useLessonTheme(panel.lessonId);
  const imageUri = usePanelImageUri(panel);
  const isNarrow = useIsNarrow();

  return (
    <View style={styles.header}>
      {!isNarrow && (
        <PanelThumbnail theme={theme} imageSource={imageUri} size={48} style={styles.thumbnail} />
      )}
      <View style={styles.titles}>
        <Text variant="title2" role="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </Text>
        <Text
          variant="footnote"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {subtitle}
        </Text>
      </View>
      <IconButton icon={X} label="Close" variant="tonal" size={36} iconSize={20} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { borderRadius: RADII.thumbnail },
  titles: { flex: 1 },
});
