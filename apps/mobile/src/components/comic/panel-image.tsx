import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/constants/themes';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useMotion } from '@/hooks/use-motion';
import {
  MIRROR_OVERLAP,
  MIRROR_TINT_OPACITY,
  MIRRORED_IMAGE_RATIO,
  type PanelFrame,
} from '@/lib/comic/panel-frame';
import { applyAlpha } from '@/lib/theme-colors';

interface PanelImageProps {
  uri: string;
  frame: PanelFrame;
  theme: Theme;
  onError?: () => void;
}

/** Fills its parent: the image at the bottom, and its stretched mirror image above. */
export function PanelImage({ uri, frame, theme, onError }: PanelImageProps) {
  const { timingConfig } = useMotion();
  const { size: mirrorSize, onLayout } = useLayoutSize();
  const imageProps = {
    accessibilityLabel: '',
    source: uri,
    transition: timingConfig.duration,
    style: { width: frame.width, height: frame.imageHeight },
  };

  return (
    <>
      <View onLayout={onLayout} style={styles.mirrorArea}>
        {mirrorSize && (
          <View
            style={[
              styles.mirror,
              {
                top: mirrorSize.height + MIRROR_OVERLAP,
                transform: [{ scaleY: -mirrorSize.height / (MIRRORED_IMAGE_RATIO * frame.imageHeight) }],
              },
            ]}
          >
            <Image {...imageProps} />
          </View>
        )}
        <LinearGradient
          colors={[applyAlpha(theme.primaryColor, MIRROR_TINT_OPACITY), applyAlpha(theme.primaryColor, 0)]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Image {...imageProps} testID="panel-image" onError={onError} />
    </>
  );
}

const styles = StyleSheet.create({
  mirrorArea: { flex: 1 },
  mirror: { position: 'absolute', transformOrigin: 'top' },
});
