import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PanelThumbnail } from '@/components/art/panel-thumbnail';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { getHardShadow } from '@/constants/shadows';
import { getThemeArt } from '@/constants/theme-art';
import type { Theme } from '@/constants/themes';
import { useColors } from '@/hooks/use-colors';

import { DocumentIcon } from './document-icon';

/** In a shorter window, the illustration would push the button out of view. */
const MIN_WINDOW_HEIGHT_WITH_ILLUSTRATION = 640;

/** The state before a file is chosen. `children` is the button that opens the picker. */
export function UploadCard({ theme, children }: PropsWithChildren<{ theme: Theme }>) {
  const colors = useColors();
  const hasIllustration = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_WITH_ILLUSTRATION;
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.borderStrong }]}>
      {hasIllustration && (
        <View style={styles.illustration}>
          <DocumentIcon formatLabel="PDF" color={colors.outline} width={64} />
          <ArrowRight size={22} strokeWidth={2.5} color={colors.textPrimary} />
          <PanelThumbnail
            theme={theme}
            imageSource={getThemeArt(theme).celebration}
            size={88}
            style={styles.panel}
          />
        </View>
      )}
      {children}
      <Text variant="footnote" color="textSecondary" align="center">
        {'PDF, PPTX, TXT or MD\nUp to 20 MB, and 60 pages for a PDF'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
  },
  illustration: { flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: SPACING.sm },
  panel: {
    borderWidth: 2,
    borderColor: FIXED_COLORS.outline,
    boxShadow: getHardShadow(4),
    transform: [{ rotate: '4deg' }],
  },
});
