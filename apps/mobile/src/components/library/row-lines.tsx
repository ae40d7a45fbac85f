import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemeIcon } from '@/components/art/theme-icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text, TextSpan } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { getTheme } from '@/constants/themes';
import { TEXT_STYLES } from '@/constants/typography';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { useCurrentTime } from '@/hooks/use-current-time';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { formatRelativeTime } from '@/lib/format';
import { preventLineBreaks } from '@/lib/text';

const ICON_SIZE = 14;

function IconLine({ icon, children }: PropsWithChildren<{ icon: ReactNode }>) {
  const { fontScale } = usePageMetrics();
  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height: TEXT_STYLES.footnote.lineHeight * fontScale }]}>{icon}</View>
      <Text variant="footnote" color="textSecondary" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

export function TitleLine({ children }: PropsWithChildren) {
  const { isLargeText } = usePageMetrics();
  return (
    <Text variant="headline" numberOfLines={isLargeText ? 4 : 2} style={styles.title}>
      {children}
    </Text>
  );
}

export function ThemeLine({ themeId, createdAt }: Pick<LessonRecord, 'themeId' | 'createdAt'>) {
  const currentTime = useCurrentTime();
  const theme = getTheme(themeId);
  return (
    <IconLine icon={<ThemeIcon theme={theme} size={ICON_SIZE} />}>
      {`${theme.name} · ${preventLineBreaks(formatRelativeTime(createdAt, currentTime))}`}
    </IconLine>
  );
}

interface StatusLineProps {
  icon: LucideIcon;
  color: string;
  label: string;
  detail?: string;
}

export function StatusLine({ icon: Icon, color, label, detail }: StatusLineProps) {
  return (
    <IconLine icon={<Icon size={ICON_SIZE} color={color} />}>
      <TextSpan style={{ color }}>{label}</TextSpan>
      {detail ? ` · ${detail}` : null}
    </IconLine>
  );
}

/** Decorative: the status line above it gives the numbers. */
export function ProgressLine(props: ComponentProps<typeof ProgressBar>) {
  return (
    <View aria-hidden style={styles.progress}>
      <ProgressBar {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A short right-to-left title stays beside its cover.
  title: { alignSelf: 'flex-start' },
  line: { flexDirection: 'row', gap: 5 },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
  progress: { paddingVertical: SPACING.xs, paddingEnd: SPACING.md },
});
