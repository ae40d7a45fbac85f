import FileIcon from 'lucide-react-native/icons/file';
import type { PropsWithChildren } from 'react';

import { Button } from '@/components/ui/button';
import { CenteredScrollView } from '@/components/ui/centered-scroll-view';
import { Chip } from '@/components/ui/chip';
import { Footer } from '@/components/ui/footer';
import { MessageBlock } from '@/components/ui/message-block';
import { Spinner } from '@/components/ui/progress-ring';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import type { CutoutPose } from '@/constants/theme-art';
import type { AppErrorCode } from '@/data/errors/app-error';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useColors } from '@/hooks/use-colors';

import { FileIllustration } from './file-illustration';

interface FileMessageProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Without one, a spinner is shown. */
  pose?: CutoutPose;
  fileName?: string;
}

/** A full screen about the opened file. `children` are its buttons. */
export function FileMessage({ title, message, pose, fileName, children }: FileMessageProps) {
  const { goBack } = useAppNavigation();
  const colors = useColors();
  useAnnouncement(title);

  return (
    <Screen testID="import-screen">
      <TopBar backVariant="close" onBack={goBack} />
      <CenteredScrollView>
        <MessageBlock
          title={title}
          titleVariant="title1"
          message={message}
          illustration={
            pose ? <FileIllustration pose={pose} /> : <Spinner size={36} color={colors.textSecondary} />
          }
        >
          {fileName && <Chip label={fileName} icon={FileIcon} />}
        </MessageBlock>
      </CenteredScrollView>
      <Footer>{children}</Footer>
    </Screen>
  );
}

export function OpeningFile() {
  return <FileMessage title="Opening your file…" message="A large one can take a moment." />;
}

function describeFileError(errorCode: AppErrorCode): FileMessageProps {
  if (errorCode === 'data_corrupt') {
    return {
      title: 'This file is damaged',
      message: 'Download it again, or ask for a new copy.\nYour Library hasn’t changed.',
    };
  }
  if (errorCode === 'data_newer') {
    return {
      title: 'Update Panelwise first',
      message: 'This file is from a newer version.\nUpdate the app, then open the file again.',
      pose: 'guideExplaining',
    };
  }
  const { message, advice } = describeErrorCode(errorCode);
  return { title: 'This file didn’t open', message: `${message}. ${advice}` };
}

export function FileError({ errorCode, fileName }: { errorCode: AppErrorCode; fileName?: string }) {
  const { goToLibrary } = useAppNavigation();
  return (
    <FileMessage pose="learnerThinking" fileName={fileName} {...describeFileError(errorCode)}>
      <Button label="Go to Library" onPress={goToLibrary} />
    </FileMessage>
  );
}
