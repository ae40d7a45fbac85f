import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { describeFileRejection, type FileRejection } from '@/data/sources/file-rejections';
import { useColors } from '@/hooks/use-colors';

import { DocumentIcon } from './document-icon';

interface DocumentCardProps extends PropsWithChildren {
  theme: Theme;
  formatLabel: string;
  name: string;
  details: string;
  rejection: FileRejection | null;
  removeButton: ReactNode;
}

/** A file or pasted notes, followed by the reason for a rejection. `children` go under a divider. */
export function DocumentCard({
  theme,
  formatLabel,
  name,
  details,
  rejection,
  removeButton,
  children,
}: DocumentCardProps) {
  const colors = useColors();
  const error = rejection && describeFileRejection(rejection);
  const borderColor = error ? colors.danger : colors.surface;

  return (
    <>
      <View style={[styles.card, { borderColor, backgroundColor: colors.surface }]}>
        <View style={styles.header}>
          <DocumentIcon
            formatLabel={formatLabel}
            color={error ? colors.destructiveFill : theme.primaryColor}
            width={48}
          />
          <View style={styles.text}>
            <Text variant="headline" numberOfLines={2} align="left">
              {name}
            </Text>
            <Text variant="footnote" color={error ? 'danger' : 'textSecondary'}>
              {details}
            </Text>
          </View>
          {removeButton}
        </View>
        {children ? <Divider inset={SPACING.lg} /> : null}
        {children}
      </View>
      {error && <Banner tone="danger" title={error.message} message={error.advice} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: SPACING.lg - 1 },
  text: { flex: 1, gap: 2 },
});
