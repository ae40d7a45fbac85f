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
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatByteSize, formatCount, formatDate } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';
import { preventLineBreaks } from '@/lib/text';

import { CoverStack } from './cover-stack';
import { FileIllustration } from './file-illustration';
import { describeAdditions, describeResult, getPreviewTitle, hasAdditions } from './restore-descriptions';

function DamageBanner({ damagedCount }: { damagedCount: number }) {
  if (damagedCount === 0) return null;
  return (
    <Banner
      tone="warning"
      title={`${formatCount(damagedCount, 'lesson was', 'lessons were')} damaged`}
      message="Download the file again, or try another backup."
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
      <DamageBanner damagedCount={damagedCount} />
    </>
  );
}

export function RestoreResult({ preview, progress }: { preview: BackupPreview; progress: RestoreProgress }) {
  const { title, message } = describeResult(preview, progress);
  const isSuccess = progress.addedCount > 0;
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
      <DamageBanner damagedCount={preview.damagedCount + progress.doneCount - progress.addedCount} />
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 0, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
