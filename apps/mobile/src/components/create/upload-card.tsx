import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PanelThumbnail } from '@/components/art/panel-thumbnail';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { getHardShadow } from '@/constants/shadows';
import { getThemeArt } from '@/constants/theme-art';
import type { Theme } from '@/constants/themes';
import { useColors } from '@/hooks/use-colors';
import { useIsNarrow } from '@/hooks/use-is-narrow';

import { DocumentIcon } from './document-icon';
import type { SourcePickers } from './use-source-pickers';

/** In a shorter window, the illustration would push the buttons out of view. */
const MIN_WINDOW_HEIGHT_WITH_ILLUSTRATION = 640;

/** The state before a file or a photo is chosen. */
export function UploadCard({ theme, pickers }: { theme: Theme; pickers: SourcePickers }) {
  const colors = useColors();
  const hasIllustration = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_WITH_ILLUSTRATION;
  const isNarrow = useIsNarrow();
  const photoButtonProps = {
    variant: 'plain',
    size: 'medium',
    style: [styles.button, { backgroundColor: colors.surfaceStrong }],
  } as const;

  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.borderStrong }]}>
      {hasIllustration && (
        <View style={styles.illustration}>
          <DocumentIcon formatLabel="PDF" color={colors.outline} width={54} />
          <ArrowRight size={22} strokeWidth={2.5} color={colors.textPrimary} />
          <PanelThumbnail
            theme={theme}
            imageSource={getThemeArt(theme).celebration}
            size={72}
            style={styles.panel}
          />
        </View>
      )}
      <View style={[styles.buttons, !isNarrow && styles.buttonRow]}>
        <Button {...pickers.file} aria-label="Choose a file" size="medium" style={styles.button} />
        <Button {...pickers.camera} {...photoButtonProps} />
        <Button {...pickers.photos} {...photoButtonProps} />
      </View>
      <Text variant="footnote" color="textSecondary" align="center">
        PDF, DOCX, PPTX, TXT or MD, up to 20 MB
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 10,
    padding: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
  },
  illustration: { flexDirection: 'row', alignItems: 'center', gap: 14, marginVertical: 5 },
  buttons: { alignSelf: 'stretch', gap: 6 },
  buttonRow: { flexDirection: 'row' },
  button: { flexGrow: 1, minWidth: '28%', paddingHorizontal: SPACING.xs },
  panel: {
    borderWidth: 2,
    borderColor: FIXED_COLORS.outline,
    boxShadow: getHardShadow(4),
    transform: [{ rotate: '4deg' }],
  },
});
