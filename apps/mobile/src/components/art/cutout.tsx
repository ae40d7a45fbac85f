import { Image } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type CutoutPose, getThemeArt } from '@/constants/theme-art';
import type { Theme } from '@/constants/themes';
import { useLessonDirection } from '@/hooks/use-lesson-direction';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { getCutoutSize } from '@/lib/comic/bubble-metrics';

interface CutoutProps extends Pick<ViewProps, 'style' | 'children'> {
  theme: Theme;
  pose: CutoutPose;
}

/** A decorative full-length character, mirrored in a right-to-left lesson. `children` are drawn behind it. */
export function Cutout({ theme, pose, style, children }: CutoutProps) {
  const size = getCutoutSize(usePageMetrics().pageWidth);
  const direction = useLessonDirection();

  return (
    <View aria-hidden style={[size, direction === 'rtl' && styles.mirrored, style]}>
      {children}
      <Image
        testID={`cutout-${pose}`}
        accessibilityLabel=""
        source={getThemeArt(theme)[pose]}
        contentFit="contain"
        style={size}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
