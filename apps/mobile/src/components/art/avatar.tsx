import { Image } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { getThemeArt } from '@/constants/theme-art';
import type { CharacterRole, Theme } from '@/constants/themes';
import { useColors } from '@/hooks/use-colors';

interface AvatarProps extends Pick<ViewProps, 'style'> {
  theme: Theme;
  characterRole?: CharacterRole;
  size: number;
}

/** A character's face. Decorative. */
export function Avatar({ theme, characterRole = 'guide', size, style }: AvatarProps) {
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
      <Image
        accessibilityLabel=""
        source={getThemeArt(theme)[`${characterRole}Avatar`]}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { padding: 2, borderRadius: RADII.round, backgroundColor: FIXED_COLORS.outline },
  image: { flex: 1, borderRadius: RADII.round },
});
