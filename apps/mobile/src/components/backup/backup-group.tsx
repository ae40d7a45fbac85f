import { useValue } from '@legendapp/state/react';
import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderDown from 'lucide-react-native/icons/folder-down';
import { type PropsWithChildren, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { showErrorToast } from '@/components/ui/error-toast';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Spinner } from '@/components/ui/progress-ring';
import { showToast } from '@/components/ui/toast';
import { SPACING } from '@/constants/layout';
import type { BackupState } from '@/data/archive/archive-exporter';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppData } from '@/hooks/use-app-data';
import { useColors } from '@/hooks/use-colors';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSettings } from '@/hooks/use-settings';
import { formatCount, formatDate } from '@/lib/format';

import { ProgressRow } from './progress-row';
import { RestoreSheet } from './restore-sheet';
import { getOpenedFileHref } from './use-opened-file';

function BackupRow({ disabled }: { disabled: boolean }) {
  const { exporter } = useAppData();
  const { lastBackupAt } = useSettings();
  const currentTime = useCurrentTime();

  return (
    <ListRow
      label="Back up library"
      icon={Archive}
      description={
        lastBackupAt
          ? `Last backup file made ${formatDate(new Date(lastBackupAt), currentTime, 'long')}`
          : 'Not backed up yet'
      }
      disabled={disabled}
      onPress={() => void exporter.backUpLibrary()}
    />
  );
}

function DirectoryBackupRow({ disabled }: { disabled: boolean }) {
  const { exporter } = useAppData();
  const [isSaving, setIsSaving] = useState(false);

  function saveBackup(): void {
    setIsSaving(true);
    void exporter
      .backUpToDirectory()
      .then((isSaved) => isSaved && showToast('Backup saved to your folder'), showErrorToast)
      .finally(() => setIsSaving(false));
  }

  return (
    <ListRow
      label="Back up to a folder"
      icon={FolderDown}
      disabled={disabled || isSaving}
      onPress={saveBackup}
    />
  );
}

function RestoreRow({ disabled }: { disabled: boolean }) {
  const { importer } = useAppData();
  const router = useRouter();
  const colors = useColors();
  const [isPicking, setIsPicking] = useState(false);

  function pickBackup(): void {
    setIsPicking(true);
    void importer
      .pickArchive()
      .then((file) => file && router.navigate(getOpenedFileHref(file)), showErrorToast)
      .finally(() => setIsPicking(false));
  }

  return (
    <ListRow
      label="Restore from a backup"
      icon={ArchiveRestore}
      trailing={isPicking && <Spinner size={20} color={colors.textSecondary} />}
      disabled={disabled || isPicking}
      onPress={pickBackup}
    />
  );
}

/** Why the backup failed, or what it lacks. */
function listProblems(backup: BackupState | null): { title: string; message: string }[] {
  if (backup?.status === 'failed') {
    const { message, advice } = describeErrorCode(backup.errorCode);
    return [{ title: 'The backup file wasn’t made', message: `${message}. ${advice}` }];
  }
  if (backup?.status !== 'done') return [];
  return [
    backup.omittedCount > 0 && {
      title: `${formatCount(backup.omittedCount, 'lesson isn’t', 'lessons aren’t')} in that backup`,
      message: 'A lesson is left out if its story is unfinished or it can’t be opened.',
    },
    backup.corruptDeckCount > 0 && {
      title: `The cards of ${formatCount(backup.corruptDeckCount, 'lesson')} aren’t in that backup`,
      message: 'They were damaged on this phone. Make new cards, then back up again.',
    },
    backup.areCoursesOmitted && {
      title: 'Your courses aren’t in that backup',
      message: 'They were damaged on this phone. Keep any earlier backup, which can bring them back.',
    },
  ].filter((problem) => problem !== false);
}

interface BackupGroupProps {
  /** Receives the position of banners that have just appeared, which can be below the viewport. */
  onShowProblems: (y: number) => void;
}

function ProblemBanners({ children, onShowProblems }: PropsWithChildren<BackupGroupProps>) {
  const isReported = useRef(false);

  function reportFirstLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (!isReported.current) onShowProblems(nativeEvent.layout.y);
    isReported.current = true;
  }

  return (
    <View onLayout={reportFirstLayout} style={styles.banners}>
      {children}
    </View>
  );
}

export function BackupGroup({ onShowProblems }: BackupGroupProps) {
  const { exporter, importer, lessons } = useAppData();
  const backup = useValue(exporter.backup$);
  const file = useValue(importer.openedFile$);
  const hasCompleteLesson = useValue(() =>
    Object.values(lessons.records$.get()).some((record) => record.isContentComplete),
  );
  const isRunning = backup?.status === 'running';
  const problems = listProblems(backup);
  useAnnouncement(
    backup?.status === 'done' ? `Backup file made with ${formatCount(backup.lessonCount, 'lesson')}` : null,
  );

  return (
    <>
      <ListGroup
        title="Backup"
        footnote="One file with your lessons, cards, courses and progress. Save it somewhere other than this phone."
      >
        {isRunning ? (
          <ProgressRow {...backup} label="Backing up…" icon={Archive} onCancel={exporter.cancelBackup} />
        ) : (
          <BackupRow disabled={!hasCompleteLesson} />
        )}
        {exporter.canPickDirectory && <DirectoryBackupRow disabled={isRunning || !hasCompleteLesson} />}
        <RestoreRow disabled={isRunning} />
      </ListGroup>
      {problems.length > 0 && (
        <ProblemBanners onShowProblems={onShowProblems}>
          {problems.map((problem) => (
            <Banner
              key={problem.title}
              tone={backup?.status === 'failed' ? 'danger' : 'warning'}
              {...problem}
            />
          ))}
        </ProblemBanners>
      )}
      {file?.type === 'backup' && <RestoreSheet key={file.path} file={file} />}
    </>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.sm },
});
