import { Avatar } from '@/components/art/avatar';
import { Button } from '@/components/ui/button';
import { CenteredScrollView } from '@/components/ui/centered-scroll-view';
import { MessageBlock } from '@/components/ui/message-block';
import { Screen } from '@/components/ui/screen';
import { getTheme } from '@/constants/themes';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export default function NotFoundScreen() {
  const { goToLibrary } = useAppNavigation();
  return (
    <Screen testID="not-found-screen">
      <CenteredScrollView>
        <MessageBlock
          title="There’s nothing here"
          titleVariant="title1"
          message="This link doesn’t lead anywhere in Panelwise. Your lessons are in the Library."
          illustration={<Avatar theme={getTheme('detective')} size={132} />}
        >
          <Button label="Go to Library" onPress={goToLibrary} />
        </MessageBlock>
      </CenteredScrollView>
    </Screen>
  );
}
