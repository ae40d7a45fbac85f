import { useLocalSearchParams } from 'expo-router';

import { FileError, FileMessage, OpeningFile } from '@/components/backup/file-message';
import { IncomingSource } from '@/components/backup/incoming-source';
import { LessonFile } from '@/components/backup/lesson-file';
import { useOpenedFile } from '@/components/backup/use-opened-file';
import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** `receivedAt` is set for a file from another app, and absent for a picked one. */
export default function ImportScreen() {
  const { receivedAt } = useLocalSearchParams<{ receivedAt?: string }>();
  const { goBack } = useAppNavigation();
  const { file, errorCode } = useOpenedFile(receivedAt);

  if (errorCode) return <FileError errorCode={errorCode} />;
  if (!file || file.type === 'backup') return <OpeningFile />;
  if (file.type === 'unusable') return <FileError errorCode={file.errorCode} fileName={file.name} />;
  if (file.type === 'lesson') return <LessonFile key={file.path} file={file} />;
  if (receivedAt) return <IncomingSource key={file.path} file={file} />;
  return (
    <FileMessage
      title="This isn’t a backup"
      message="Choose a file whose name ends in .panelwise. To make a lesson from this one, add it in Create."
      pose="learnerThinking"
      fileName={file.name}
    >
      <Button label="Back to Settings" onPress={goBack} />
    </FileMessage>
  );
}
