import { useValue } from '@legendapp/state/react';
import { useRouter } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ListGroup } from '@/components/ui/list-group';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/layout';
import type { OpenedFileOfType } from '@/data/archive/file-importer';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { useAppData } from '@/hooks/use-app-data';
import { useModal } from '@/hooks/use-modal';
import { formatCount } from '@/lib/format';

import { ProgressRow } from './progress-row';
import { hasAdditions } from './restore-descriptions';
import { RestorePreview, RestoreResult } from './restore-views';

/** A backup's preview, progress and result. Closing it closes the file. */
export function RestoreSheet({ file }: { file: OpenedFileOfType<'backup'> }) {
  const { preview, getProgress, cancelRestore } = file.restore;
  const { importer } = useAppData();
  const router = useRouter();
  const modal = useModal(() => void importer.closeFile(file));
  const progress = useValue(getProgress);
  const { status, doneCount, addedCount, errorCode } = progress;
  const hasEnded = status === 'done' || status === 'cancelled';

  function renderFooter() {
    if (status === 'running') {
      return (
        <ListGroup>
          <ProgressRow
            label="Restoring…"
            icon={ArchiveRestore}
            doneCount={doneCount}
            lessonCount={preview.newLessons.length}
            onCancel={cancelRestore}
          />
        </ListGroup>
      );
    }
    if (hasEnded) {
      return <Button label="Go to Library" onPress={() => modal.dismiss(() => router.navigate('/'))} />;
    }
    if (!hasAdditions(preview)) return <Button label="Done" onPress={modal.dismiss} />;
    return (
      <View style={styles.actions}>
        {errorCode && (
          <Banner
            tone="danger"
            title={
              addedCount > 0 ? `Stopped after ${formatCount(addedCount, 'lesson')}` : 'No lessons were added'
            }
            message={describeErrorCode(errorCode).advice}
          />
        )}
        <ButtonRow>
          <Button
            label={errorCode ? 'Close' : 'Cancel'}
            variant="tonal"
            size="dialog"
            onPress={modal.dismiss}
          />
          <Button
            label={errorCode ? 'Try again' : 'Restore'}
            size="dialog"
            onPress={() => void importer.restoreBackup(file.restore)}
          />
        </ButtonRow>
      </View>
    );
  }

  return (
    <Sheet
      modal={modal}
      title="Restore from a backup"
      header={false}
      footer={renderFooter()}
      onRequestClose={() => status !== 'running' && modal.dismiss()}
    >
      {hasEnded ? (
        <RestoreResult preview={preview} progress={progress} />
      ) : (
        <RestorePreview preview={preview} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md },
});
