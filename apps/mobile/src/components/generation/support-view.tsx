import { ScrollView, StyleSheet } from 'react-native';

import { Footer } from '@/components/ui/footer';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { HelplineButton, SupportMessage } from './support-message';

/** Replaces Generating after `learner_at_risk`. It has no theme, steps or Retry: nothing has failed. */
export function SupportView() {
  const { goBack } = useAppNavigation();
  return (
    <Screen testID="support-screen">
      <TopBar backVariant="close" onBack={goBack} />
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <SupportMessage />
      </ScrollView>
      <Footer>
        <HelplineButton />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: SPACING.xl,
  },
});
