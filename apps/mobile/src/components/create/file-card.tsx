import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import type { DraftFile } from '@/data/draft/draft';
import { useColors } from '@/hooks/use-colors';
import { getFileExtension } from '@/lib/file-extension';
import { formatByteSize } from '@/lib/format';

import { DocumentIcon } from './document-icon';

const MAX_FORMAT_LABEL_LENGTH = 4;

function getFormatLabel(fileName: string): string {
  const extension = getFileExtension(fileName);
  return extension && extension.length <= MAX_FORMAT_LABEL_LENGTH ? extension.toUpperCase() : 'File';
}

interface FileCardProps {
  file: DraftFile;
  theme: Theme;
  disabled: boolean;
  onRemove: () => void;
}

export function FileCard({ file, theme, disabled, onRemove }: FileCardProps) {
  const colors = useColors();
  const formatLabel = getFormatLabel(file.name);
  const borderColor = file.rejection ? colors.danger : colors.surface;

  return (
    <View style={[styles.card, { borderColor, backgroundColor: colors.surface }]}>
      <DocumentIcon
        formatLabel={formatLabel}
        color={file.rejection ? colors.destructiveFill : theme.primaryColor}
        width={48}
      />
      <View style={styles.details}>
        <Text variant="headline" numberOfLines={2} align="left">
          {file.name}
        </Text>
        <Text variant="footnote" color={file.rejection ? 'danger' : 'textSecondary'}>
          {`${formatLabel} · ${formatByteSize(file.sizeBytes)}`}
        </Text>
      </View>
      <IconButton
        icon={X}
        label="Remove file"
        variant="plain"
        size={36}
        iconSize={18}
        disabled={disabled}
        onPress={onRemove}
        style={{ backgroundColor: colors.surfaceStrong }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACING.lg - 1,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  details: { flex: 1, gap: 2 },
});
