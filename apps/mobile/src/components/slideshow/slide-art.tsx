import { Image } from 'expo-image';
import { useEffect } from 'react';
import { type ImageRequireSource, StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { CharacterRole } from '@/constants/themes';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useMotion } from '@/hooks/use-motion';
import { MIRROR_OVERLAP, MIRRORED_IMAGE_RATIO } from '@/lib/comic/panel-frame';
import type { Shot } from '@/lib/comic/shots';

import { getPanningLayout, getStillLayout, type SlideArtLayout } from './slide-art-layout';

const PAN_DURATION_MS = 6_000;

interface PanningImageProps {
  /** An image URI or bundled art. */
  source: string | ImageRequireSource;
  layout: SlideArtLayout;
  isPanning: boolean;
  onError?: () => void;
}

function PanningImage({ source, layout, isPanning, onError }: PanningImageProps) {
  const { width, height, start, end } = layout;
  const { timingConfig } = useMotion();
  const progress = useSharedValue(0);
  const panStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * (end.x - start.x) },
      { translateY: progress.get() * (end.y - start.y) },
    ],
  }));
  const imageProps = {
    accessibilityLabel: '',
    source,
    transition: timingConfig.duration,
    style: { width, height },
  };
  const mirrorScale = (start.y + MIRROR_OVERLAP) / (MIRRORED_IMAGE_RATIO * height);

  useEffect(() => {
    if (!isPanning) return;
    progress.set(0);
    progress.set(withRepeat(withTiming(1, { duration: PAN_DURATION_MS }), -1, true));
    return () => cancelAnimation(progress);
  }, [isPanning, progress]);

  return (
    <Animated.View style={[styles.image, { left: start.x, top: start.y }, panStyle]}>
      {start.y > 0 && (
        <View style={[styles.mirror, { transform: [{ scaleY: -mirrorScale }] }]}>
          <Image {...imageProps} />
        </View>
      )}
      <Image {...imageProps} testID="slide-image" onError={onError} />
    </Animated.View>
  );
}

interface SlideArtProps extends Omit<PanningImageProps, 'layout'> {
  shot: Shot;
  speakerRole?: CharacterRole | null;
}

/** Fills its parent: the image at the bottom, and its stretched mirror image above. */
export function SlideArt({ shot, speakerRole, ...imageProps }: SlideArtProps) {
  const { isReduced } = useMotion();
  const { size, onLayout } = useLayoutSize();

  return (
    <View aria-hidden onLayout={onLayout} style={[StyleSheet.absoluteFill, styles.area]}>
      {size && (
        <PanningImage
          {...imageProps}
          layout={isReduced ? getStillLayout(shot, size) : getPanningLayout(shot, size, speakerRole)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { overflow: 'hidden', pointerEvents: 'none' },
  image: { position: 'absolute' },
  mirror: { position: 'absolute', top: MIRROR_OVERLAP, transformOrigin: 'top' },
});
