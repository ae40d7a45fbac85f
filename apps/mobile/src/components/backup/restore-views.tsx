import { useValue } from '@legendapp/state/react';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { MessageBlock } from '@/components/ui/message-block';
import { Transition } from '@/components/ui/transition';
import { SPACING } from '@/constants/layout';
import type { BackupPreview } from '@/data/archive/backup-preview';
import type { RestoreProgress } from '@/data/archive/backup-restore';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppData } from '@/hooks/use-app-data';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSettings } from '@/hooks/use-settings';
import { formatByteSize, formatCount, formatDate } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';
import { preventLineBreaks } from '@/lib/text';

import { CoverStack } from './cover-stack';
import { FileIllustration } from './file-illustration';
import {
  describeAdditions,
  describeDamage,
  describeResult,
  getPreviewTitle,
  hasAdditions,
} from './restore-descriptions';

function DamageBanner({ preview, lessonCount }: { preview: BackupPreview; lessonCount: number }) {
  const title = describeDamage(preview, lessonCount);
  if (title === null) return null;
  return <Banner tone="warning" title={title} message="Download the file again, or try another backup." />;
}

/** A backup restores the reminder's setting, but not the phone's permission. */
function ReminderBanner() {
  const { reminders } = useAppData();
  const { isReminderEnabled } = useSettings();
  const permission = useValue(reminders.permission$);
  if (!isReminderEnabled || permission === 'granted') return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Your daily reminder is off on this phone"
      message="Switch it on again in Settings."
    />
  );
}

export function RestorePreview({ preview }: { preview: BackupPreview }) {
  const { createdAt, lessonCount, sizeBytes, storedCount, damagedCount, covers } = preview;
  const currentTime = useCurrentTime();
  const details = [
    formatDate(new Date(createdAt), currentTime, 'long'),
    formatCount(lessonCount, 'lesson'),
    formatByteSize(sizeBytes),
  ];

  return (
    <>
      <MessageBlock
        title={getPreviewTitle(preview)}
        titleVariant="title1"
        message={`Backup from ${details.map(preventLineBreaks).join(' · ')}`}
        illustration={
          covers.length > 0 ? <CoverStack covers={covers} /> : <FileIllustration pose="guideExplaining" />
        }
        style={styles.message}
      />
      <ListGroup>
        {hasAdditions(preview) && <ListRow icon={CirclePlus} {...describeAdditions(preview)} />}
        {storedCount > 0 && (
          <ListRow
            icon={CircleCheck}
            label={formatCount(storedCount, 'lesson stays as it is', 'lessons stay as they are')}
            description="Nothing on this phone is replaced"
          />
        )}
      </ListGroup>
      <DamageBanner preview={preview} lessonCount={damagedCount} />
    </>
  );
}

export function RestoreResult({ preview, progress }: { preview: BackupPreview; progress: RestoreProgress }) {
  const { title, message } = describeResult(preview, progress);
  const hasOnlyCourses = preview.newLessons.length === 0;
  const isSuccess = hasOnlyCourses || progress.addedCount > 0;
  useAnnouncement(`${title}. ${message}`);
  useEffect(() => playHaptic(isSuccess ? 'success' : 'error'), [isSuccess]);

  return (
    <>
      <Transition>
        <MessageBlock
          title={title}
          titleVariant="title1"
          message={message}
          illustration={<FileIllustration pose={isSuccess ? 'learnerCheering' : 'learnerThinking'} />}
          style={styles.message}
        />
      </Transition>
      <DamageBanner
        preview={preview}
        lessonCount={preview.damagedCount + progress.doneCount - progress.addedCount}
      />
      <ReminderBanner />
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 0, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
