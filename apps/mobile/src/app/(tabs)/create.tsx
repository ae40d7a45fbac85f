import { useValue } from '@legendapp/state/react';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Keyboard } from 'react-native';

import { CreateForm } from '@/components/create/create-form';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Screen } from '@/components/ui/screen';
import { getTheme } from '@/constants/themes';
import { isDraftValid } from '@/data/draft/draft';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDraft } from '@/hooks/use-draft';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSettings } from '@/hooks/use-settings';

export default function CreateScreen() {
  const { pushRoute } = useAppNavigation();
  const draft = useDraft();
  const requestNumber = useValue(useAppData().draft.requestNumber$);
  const isOnline = useIsOnline();
  const theme = getTheme(useSettings().defaultThemeId);

  function openThemePicker(): void {
    Keyboard.dismiss();
    pushRoute('/theme-picker');
  }

  return (
    <Screen testID="create-screen" avoidsKeyboard>
      {/* Each request starts at the top, with Focus collapsed. */}
      <CreateForm key={requestNumber} theme={theme} disabled={!isOnline} />
      <Footer isAboveTabBar>
        <Button
          label="Choose a theme"
          icon={ArrowRight}
          iconPosition="trailing"
          disabled={!isOnline || !isDraftValid(draft)}
          onPress={openThemePicker}
        />
      </Footer>
    </Screen>
  );
}
