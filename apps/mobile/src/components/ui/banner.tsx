import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';

import { Text } from './text';

interface BannerProps extends Pick<ViewProps, 'children' | 'style'> {
  tone: 'danger' | 'warning';
  title: string;
  message?: string;
  icon?: LucideIcon;
}

/** A notice that screen readers announce when it appears. `children` are its buttons. */
export function Banner({ tone, title, message, icon: Icon = CircleAlert, children, style }: BannerProps) {
  const colors = useColors();
  useAnnouncement(message ? `${title}. ${message}` : title);

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[`${tone}Surface`] }, style]}>
      <Icon size={20} color={colors[tone]} />
      <View style={styles.content}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {message ? <Text variant="footnote">{message}</Text> : null}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.banner,
  },
  content: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
