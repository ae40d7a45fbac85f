import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type ImageRequireSource, type ViewProps } from 'react-native';

import type { Theme } from '@/constants/themes';
import { useMotion } from '@/hooks/use-motion';

import { Halftone } from './halftone';
import { ThemeIcon } from './theme-icon';

const ICON_SIZE_RATIO = 0.4;

export interface PanelThumbnailProps extends Pick<ViewProps, 'style'> {
  theme: Theme;
  /** An image URI or bundled art. */
  imageSource: string | ImageRequireSource | null | undefined;
  size: number;
}

/** A decorative square image. It shows the theme's icon when the image is missing or fails to load. */
export function PanelThumbnail({ theme, imageSource, size, style }: PanelThumbnailProps) {
  const { timingConfig } = useMotion();
  const [failedSource, setFailedSource] = useState<PanelThumbnailProps['imageSource']>(null);
  const squareSize = { width: size, height: size };

  return (
    <View aria-hidden style={[styles.thumbnail, squareSize, { backgroundColor: theme.tintColor }, style]}>
      {imageSource && imageSource !== failedSource ? (
        <Image
          testID="thumbnail-image"
          accessibilityLabel=""
          source={imageSource}
          recyclingKey={String(imageSource)}
          transition={timingConfig.duration}
          onError={() => setFailedSource(imageSource)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View testID="thumbnail-placeholder" style={styles.placeholder}>
          <Halftone
            size={squareSize}
            color={theme.primaryColor}
            direction="bottomRight"
            pitch={7}
            opacity={0.18}
          />
          <ThemeIcon theme={theme} size={size * ICON_SIZE_RATIO} color={theme.primaryColor} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', pointerEvents: 'none' },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
