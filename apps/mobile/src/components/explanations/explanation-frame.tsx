import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import type { ExplanationQuery } from '@/data/explanations/explanation-subject';
import { useThemeColors } from '@/hooks/use-colors';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { EXPLANATION_MODES } from './explanation-modes';

/** The tinted card around a saved or pending answer. */
export function ExplanationFrame({ theme, children }: PropsWithChildren<{ theme: Theme }>) {
  const { themeSurface } = useThemeColors(theme);
  return <View style={[styles.frame, { backgroundColor: themeSurface }]}>{children}</View>;
}

interface ExplanationHeaderProps extends PropsWithChildren {
  theme: Theme;
  query: ExplanationQuery;
  /** The start of a collapsed answer. */
  previewText?: string;
}

/** `children` follow the title. */
export function ExplanationHeader({ theme, query, previewText, children }: ExplanationHeaderProps) {
  const { themeText } = useThemeColors(theme);
  const { isLargeText } = usePageMetrics();
  const { icon: Icon, label } = EXPLANATION_MODES[query.mode];

  return (
    <View style={styles.header}>
      {!isLargeText && <Icon size={20} color={themeText} />}
      <View style={styles.title}>
        <Text variant="label" numberOfLines={previewText ? 2 : undefined}>
          {query.question ?? label}
        </Text>
        {previewText ? (
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {previewText}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.md, borderRadius: RADII.card },
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
});
