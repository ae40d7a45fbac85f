import FileX from 'lucide-react-native/icons/file-x';

import { OutlineLoader } from '@/components/pages/outline-loader';
import { PageChooser } from '@/components/pages/page-chooser';
import { Button } from '@/components/ui/button';
import { CenteredScrollView } from '@/components/ui/centered-scroll-view';
import { MessageBlock } from '@/components/ui/message-block';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { describeFileRejection } from '@/data/sources/file-rejections';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDraft } from '@/hooks/use-draft';
import { formatCount } from '@/lib/format';

const MISSING_PDF = { message: 'There’s no PDF to choose from', advice: 'Go back to choose a file.' };

export default function ChoosePagesScreen() {
  const { goToCreate } = useAppNavigation();
  const { file } = useDraft();
  const pdf = file?.format === 'pdf' && !file.rejection ? file : null;
  const { message, advice } = file?.rejection ? describeFileRejection(file.rejection) : MISSING_PDF;

  return (
    <Screen testID="choose-pages-screen" avoidsKeyboard>
      <TopBar
        title="Choose pages"
        subtitle={
          file?.outline ? `${file.name} · ${formatCount(file.outline.pageCount, 'page')}` : file?.name
        }
        onBack={goToCreate}
      />
      {pdf?.outline && <PageChooser file={pdf} outline={pdf.outline} onDone={goToCreate} />}
      {pdf && !pdf.outline && <OutlineLoader path={pdf.path} />}
      {!pdf && (
        <CenteredScrollView>
          <MessageBlock isError icon={FileX} title={message} message={advice}>
            <Button label="Back to Create" onPress={goToCreate} />
          </MessageBlock>
        </CenteredScrollView>
      )}
    </Screen>
  );
}
