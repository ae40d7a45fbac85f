import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import { SPRING_CONFIG } from '@/constants/motion';
import { useAppData } from '@/hooks/use-app-data';
import { useColors } from '@/hooks/use-colors';

const CARD_PHOTO_WIDTH = 84;
const SHEET_PHOTO_WIDTH = 44;
const ASPECT_RATIO = 3 / 4;
const RING_OFFSET = 6;
/** The count of photos that stay visible before the selected one. */
const LEADING_PHOTO_COUNT = 2;
const REORDER_TRANSITION = LinearTransition.springify()
  .damping(SPRING_CONFIG.damping)
  .stiffness(SPRING_CONFIG.stiffness)
  .mass(SPRING_CONFIG.mass);

interface PhotoStripProps {
  paths: string[];
  /** With a selection, the photos are small and unnumbered. */
  selectedPath?: string;
  onSelect: (path: string) => void;
}

export function PhotoStrip({ paths, selectedPath, onSelect }: PhotoStripProps) {
  const colors = useColors();
  const { getPhotoUri } = useAppData().draft;
  const scrollView = useRef<ScrollViewInstance>(null);
  const selectedIndex = selectedPath === undefined ? null : paths.indexOf(selectedPath);
  const width = selectedIndex === null ? CARD_PHOTO_WIDTH : SHEET_PHOTO_WIDTH;

  useEffect(() => {
    if (selectedIndex === null) return;
    scrollView.current?.scrollTo({
      x: Math.max(0, selectedIndex - LEADING_PHOTO_COUNT) * (width + SPACING.sm),
    });
  }, [selectedIndex, width]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.strip, selectedIndex !== null && styles.centeredStrip]}
    >
      {paths.map((path, photoIndex) => (
        <Animated.View key={path} layout={REORDER_TRANSITION}>
          <PressableScale
            aria-label={`Photo ${photoIndex + 1} of ${paths.length}`}
            onPress={() => onSelect(path)}
          >
            <Image
              source={getPhotoUri(path)}
              accessibilityLabel=""
              cachePolicy="memory"
              style={[styles.photo, { width, backgroundColor: colors.surfaceStrong }]}
            />
            {photoIndex === selectedIndex && (
              <View style={[styles.ring, { borderColor: colors.textPrimary }]} />
            )}
            {selectedIndex === null && (
              <View style={[styles.badge, { backgroundColor: colors.outline }]}>
                <Text variant="chipLabel" color="textOnColor" allowFontScaling={false}>
                  {photoIndex + 1}
                </Text>
              </View>
            )}
          </PressableScale>
        </Animated.View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  centeredStrip: { flexGrow: 1, justifyContent: 'center', paddingVertical: RING_OFFSET },
  photo: { aspectRatio: ASPECT_RATIO, borderRadius: RADII.thumbnail },
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderWidth: 3,
    borderRadius: RADII.thumbnail + RING_OFFSET,
  },
  badge: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
