import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBottomInsets } from '@/hooks/use-bottom-insets';

import { SupportMessage } from './support-message';

/** Replaces Generating after `learner_at_risk`. It has no theme, steps or Retry: nothing has failed. */
export function SupportView() {
  const { goBack } = useAppNavigation();
  const { pageInset } = useBottomInsets();
  return (
    <Screen testID="support-screen">
      <TopBar backVariant="close" onBack={goBack} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: pageInset + SPACING.xxxl }]}
      >
        <SupportMessage />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: PAGE_MARGIN },
});
