import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { getGlowShadow } from '@/constants/shadows';
import { useThemeColors } from '@/hooks/use-colors';

import { CoverHeader, type CoverHeaderProps } from './cover-header';
import { PanelThumbnail, type PanelThumbnailProps } from './panel-thumbnail';

export const COVER_HEIGHT_RATIO = 1.5;
const SPINE_WIDTH_RATIO = 0.085;
const CORNER_RADIUS_RATIO = 0.045;
const SPINE_CORNER_RADIUS = 2;

const SPINE_GRADIENT = {
  colors: ['#00000059', '#FFFFFF4D', '#00000014', '#00000052', '#FFFFFF2E', '#FFFFFF00'],
  locations: [0, 0.22, 0.48, 0.62, 0.78, 1],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 0 },
} as const;

type LessonCoverProps = CoverHeaderProps & Pick<PanelThumbnailProps, 'imageSource' | 'style'>;

/** A decorative 2:3 comic book. Screen readers skip it, so show the title beside it. */
export function LessonCover({ imageSource, style, ...headerProps }: LessonCoverProps) {
  const { theme, width } = headerProps;
  const { themeShadow } = useThemeColors(theme);
  const shapeStyle = {
    width,
    height: COVER_HEIGHT_RATIO * width,
    borderRadius: SPINE_CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS_RATIO * width,
    borderBottomRightRadius: CORNER_RADIUS_RATIO * width,
  };

  return (
    <View
      aria-hidden
      style={[styles.cover, shapeStyle, { boxShadow: getGlowShadow(themeShadow, width) }, style]}
    >
      <View style={[styles.clip, shapeStyle]}>
        <CoverHeader {...headerProps} />
        <PanelThumbnail theme={theme} imageSource={imageSource} size={width} />
        <LinearGradient {...SPINE_GRADIENT} style={[styles.spine, { width: SPINE_WIDTH_RATIO * width }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { pointerEvents: 'none' },
  clip: { overflow: 'hidden' },
  spine: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
