import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Keyboard, StyleSheet, View } from 'react-native';

import { GuideMessage } from '@/components/art/guide-message';
import { CreateForm } from '@/components/create/create-form';
import { getGuideLine } from '@/components/create/guide-lines';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenTitle } from '@/components/ui/screen-title';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { isDraftValid } from '@/data/draft/draft';
import { getTheme } from '@/data/themes/themes';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDraft } from '@/hooks/use-draft';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSettings } from '@/hooks/use-settings';

export default function CreateScreen() {
  const { pushRoute } = useAppNavigation();
  const draft = useDraft();
  const isOnline = useIsOnline();
  const theme = getTheme(useSettings().defaultThemeId);

  function openThemePicker(): void {
    Keyboard.dismiss();
    pushRoute('/theme-picker');
  }

  const header = (
    <>
      <ScreenTitle title="Create" />
      <View style={styles.guide}>
        {isOnline ? <GuideMessage theme={theme} text={getGuideLine(draft)} /> : <OfflineBanner />}
      </View>
    </>
  );

  return (
    <Screen testID="create-screen" avoidsKeyboard>
      <CreateForm header={header} theme={theme} disabled={!isOnline} />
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

const styles = StyleSheet.create({
  guide: {
    minHeight: 92,
    justifyContent: 'center',
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    marginHorizontal: PAGE_MARGIN,
  },
});
