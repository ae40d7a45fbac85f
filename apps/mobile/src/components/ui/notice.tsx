import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

import { Button, type ButtonProps } from './button';
import { Text } from './text';

const TONES = {
  neutral: { fill: 'surfaceElevated', accent: 'textPrimary', borderRadius: RADII.card },
  warning: { fill: 'warningSurface', accent: 'warning', borderRadius: RADII.banner },
} as const;

interface NoticeProps extends Pick<ViewProps, 'style' | 'testID'> {
  icon: LucideIcon;
  title?: string;
  message: string;
  tone?: keyof typeof TONES;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** A compact statement of fact. Unlike a Banner, it reports no problem and is not announced. */
export function Notice({ icon: Icon, title, message, tone = 'neutral', action, style, testID }: NoticeProps) {
  const colors = useColors();
  const { fill, accent, borderRadius } = TONES[tone];

  return (
    <View testID={testID} style={[styles.notice, { borderRadius, backgroundColor: colors[fill] }, style]}>
      <Icon size={18} color={colors[accent]} />
      <View accessible style={styles.text}>
        {title ? (
          <Text variant="chipLabel" color={accent} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </Text>
        ) : null}
        <Text variant="footnote" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {message}
        </Text>
      </View>
      {action && (
        <Button {...action} variant="plain" size="small" style={{ backgroundColor: colors.surfaceStrong }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingStart: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
