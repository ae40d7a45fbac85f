import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Text, TextSpan } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_PHOTO_COUNT } from '@/data/draft/draft';
import { useAppData } from '@/hooks/use-app-data';
import { useColors } from '@/hooks/use-colors';
import { formatCount } from '@/lib/format';
import type { StoredFile } from '@/services/file-store';

import { PhotoSheet } from './photo-sheet';
import { PhotoStrip } from './photo-strip';
import { RemoveButton } from './remove-button';
import type { SourcePickers } from './use-source-pickers';

interface PhotosCardProps {
  photos: StoredFile[];
  pickers: SourcePickers;
  disabled: boolean;
}

export function PhotosCard({ photos, pickers, disabled }: PhotosCardProps) {
  const colors = useColors();
  const { removePhotos } = useAppData().draft;
  const [openModal, setOpenModal] = useState<'add' | 'remove' | null>(null);
  const [selectedPath, setSelectedPath] = useState<string | null>(null);
  const paths = photos.map(({ path }) => path);
  const closeModal = () => setOpenModal(null);

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.header}>
        <View style={styles.text}>
          <Text variant="headline">
            {formatCount(paths.length, 'photo')}
            <TextSpan color="textSecondary" style={styles.limit}>{` (up to ${MAX_PHOTO_COUNT})`}</TextSpan>
          </Text>
          <Text variant="footnote" color="textSecondary">
            {paths.length === 1 ? 'Tap it to check or remove it' : 'Tap one to move or remove it'}
          </Text>
        </View>
        <View style={styles.buttons}>
          <Button
            label="Add"
            aria-label="Add photos"
            icon={Plus}
            variant="plain"
            size="small"
            isLoading={pickers.camera.isLoading || pickers.photos.isLoading}
            disabled={disabled || paths.length >= MAX_PHOTO_COUNT}
            onPress={() => setOpenModal('add')}
            style={{ backgroundColor: colors.surfaceStrong }}
          />
          <RemoveButton
            label="Remove all photos"
            disabled={disabled}
            onPress={() => setOpenModal('remove')}
          />
        </View>
      </View>
      <PhotoStrip paths={paths} onSelect={setSelectedPath} />
      {selectedPath !== null && (
        <PhotoSheet
          paths={paths}
          selectedPath={selectedPath}
          onSelect={setSelectedPath}
          onClose={() => setSelectedPath(null)}
        />
      )}
      {openModal === 'add' && (
        <ActionSheet
          title="Add photos"
          actions={[pickers.camera, pickers.photos].map(({ label, icon, onPress }) => ({
            label,
            icon,
            onPress,
          }))}
          onClose={closeModal}
        />
      )}
      {openModal === 'remove' && (
        <ConfirmDialog
          icon={Trash2}
          title={paths.length === 1 ? 'Remove this photo?' : `Remove all ${paths.length} photos?`}
          message="Photos that you took here aren’t saved anywhere else."
          cancelLabel="Keep"
          confirmLabel="Remove"
          onConfirm={() => void removePhotos(paths)}
          onClose={closeModal}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: 14, borderRadius: RADII.card, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  limit: { fontWeight: '400' },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
