import { Image } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { getThemeArt } from '@/constants/theme-art';
import type { Theme } from '@/constants/themes';
import { useColors } from '@/hooks/use-colors';

interface AvatarProps extends Pick<ViewProps, 'style'> {
  theme: Theme;
  size: number;
}

/** The face of the theme's guide. Decorative. */
export function Avatar({ theme, size, style }: AvatarProps) {
  const { outerOutline } = useColors();
  return (
    <View
      aria-hidden
      style={[
        styles.outline,
        { width: size, height: size, boxShadow: `0px 0px 0px 1.5px ${outerOutline}` },
        style,
      ]}
    >
      <Image accessibilityLabel="" source={getThemeArt(theme).avatar} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { padding: 2, borderRadius: RADII.round, backgroundColor: FIXED_COLORS.outline },
  image: { flex: 1, borderRadius: RADII.round },
});
