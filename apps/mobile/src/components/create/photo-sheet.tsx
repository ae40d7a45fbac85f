import { Image } from 'expo-image';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Sheet } from '@/components/ui/sheet';
import { RADII, SPACING } from '@/constants/layout';
import { useAppData } from '@/hooks/use-app-data';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useModal } from '@/hooks/use-modal';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { announceMessage } from '@/lib/announce';
import { clampValue } from '@/lib/geometry';
import { playHaptic } from '@/lib/haptics';

import { PhotoStrip } from './photo-strip';

const MAX_PREVIEW_HEIGHT = 376;
const MIN_PREVIEW_HEIGHT = 160;
/** The status bar and the rest of the sheet, whose buttons stack when the text is large. */
const RESERVED_HEIGHTS = { default: 360, largeText: 530 };

interface PhotoSheetProps {
  paths: string[];
  selectedPath: string;
  onSelect: (path: string) => void;
  onClose: () => void;
}

function PhotoPreview({ path }: { path: string }) {
  const { getPhotoUri } = useAppData().draft;
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const reservedHeight = RESERVED_HEIGHTS[usePageMetrics().isLargeText ? 'largeText' : 'default'];
  const height = clampValue(
    useWindowDimensions().height - reservedHeight,
    MIN_PREVIEW_HEIGHT,
    MAX_PREVIEW_HEIGHT,
  );
  return (
    <View style={[styles.preview, { height }]}>
      <Image
        source={getPhotoUri(path)}
        accessibilityLabel=""
        cachePolicy="memory"
        contentFit="contain"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={[styles.image, { width: height * aspectRatio, aspectRatio }]}
      />
    </View>
  );
}

export function PhotoSheet({ paths, selectedPath, onSelect, onClose }: PhotoSheetProps) {
  const { movePhoto, removePhotos } = useAppData().draft;
  const modal = useModal(onClose);
  const isNarrow = useIsNarrow();
  const photoIndex = paths.indexOf(selectedPath);

  function moveSelectedPhoto(toIndex: number): void {
    playHaptic('selection');
    announceMessage(`Now photo ${toIndex + 1} of ${paths.length}`);
    void movePhoto(selectedPath, toIndex);
  }

  function removeSelectedPhoto(): void {
    const removePhoto = () => void removePhotos([selectedPath]);
    const nextPath = paths[photoIndex + 1] ?? paths[photoIndex - 1];
    // Removing the only photo unmounts this sheet.
    if (nextPath === undefined) return modal.dismiss(removePhoto);
    onSelect(nextPath);
    removePhoto();
  }

  const footer = (
    <View style={styles.footer}>
      <ButtonRow>
        <Button
          label="Move earlier"
          icon={isNarrow ? undefined : ArrowLeft}
          variant="tonal"
          size="dialog"
          disabled={photoIndex === 0}
          onPress={() => moveSelectedPhoto(photoIndex - 1)}
        />
        <Button
          label="Move later"
          icon={isNarrow ? undefined : ArrowRight}
          iconPosition="trailing"
          variant="tonal"
          size="dialog"
          disabled={photoIndex === paths.length - 1}
          onPress={() => moveSelectedPhoto(photoIndex + 1)}
        />
      </ButtonRow>
      <ButtonRow>
        <Button
          label="Remove"
          icon={Trash2}
          variant="tonalDestructive"
          size="dialog"
          onPress={removeSelectedPhoto}
        />
        <Button label="Done" size="dialog" onPress={modal.dismiss} />
      </ButtonRow>
    </View>
  );

  return (
    <Sheet modal={modal} title={`Photo ${photoIndex + 1} of ${paths.length}`} footer={footer}>
      <PhotoPreview path={selectedPath} />
      <PhotoStrip paths={paths} selectedPath={selectedPath} onSelect={onSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center' },
  image: { maxWidth: '100%', borderRadius: RADII.banner },
  footer: { gap: SPACING.sm },
});
