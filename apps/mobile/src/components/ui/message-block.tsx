import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { PAGE_MARGIN, RADII, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { Text } from './text';

const MAX_TEXT_WIDTH = 320;

interface MessageBlockProps extends Pick<ViewProps, 'children' | 'style'> {
  title: string;
  titleVariant?: 'title1' | 'title2';
  message: string;
  icon?: LucideIcon;
  illustration?: ReactNode;
  /** Colors the icon red and announces the text. */
  isError?: boolean;
}

/** An empty or error state. `children` are the buttons that say what to do next. */
export function MessageBlock({
  title,
  titleVariant = 'title2',
  message,
  icon: Icon,
  illustration,
  isError = false,
  children,
  style,
}: MessageBlockProps) {
  const colors = useColors();
  const { fontScale, isLargeText } = usePageMetrics();
  useAnnouncement(isError ? `${title}. ${message}` : null);

  return (
    <View style={[styles.block, style]}>
      {illustration}
      {Icon && (
        <View
          style={[styles.iconCircle, { backgroundColor: isError ? colors.dangerSurface : colors.surface }]}
        >
          <Icon size={32} color={isError ? colors.danger : colors.textSecondary} />
        </View>
      )}
      <View style={[styles.text, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}>
        <Text variant={isLargeText ? 'title2' : titleVariant} role="heading" align="center">
          {title}
        </Text>
        <Text variant="callout" color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xl, padding: PAGE_MARGIN },
  iconCircle: { padding: SPACING.xl, borderRadius: RADII.round },
  text: { width: '100%', gap: SPACING.sm },
  actions: { maxWidth: '100%', gap: SPACING.sm },
});
