import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Halftone } from '@/components/art/halftone';
import { type CutoutPose, getThemeArt } from '@/constants/theme-art';
import { getTheme } from '@/constants/themes';
import { useThemeColors } from '@/hooks/use-colors';
import { useSettings } from '@/hooks/use-settings';

const MAX_HEIGHT = 200;
const WINDOW_HEIGHT_RATIO = 0.23;

/** A character of the default theme on a halftone. */
export function FileIllustration({ pose }: { pose: CutoutPose }) {
  const theme = getTheme(useSettings().defaultThemeId);
  const { themeText } = useThemeColors(theme);
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const height = Math.min(MAX_HEIGHT, (WINDOW_HEIGHT_RATIO * windowHeight) / fontScale);

  return (
    <View aria-hidden style={styles.illustration}>
      <Halftone direction="center" color={themeText} pitch={10} />
      <Image
        accessibilityLabel=""
        source={getThemeArt(theme)[pose]}
        contentFit="contain"
        style={{ height, width: 1.3 * height }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', marginVertical: -10, paddingVertical: 10 },
});
