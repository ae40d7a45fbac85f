import ScrollText from 'lucide-react-native/icons/scroll-text';
import { ScrollView, StyleSheet } from 'react-native';

import { AppIdentity } from '@/components/settings/app-identity';
import { PrivacyStatement } from '@/components/settings/privacy-statement';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBottomInsets } from '@/hooks/use-bottom-insets';

export default function AboutScreen() {
  const { goBack, pushRoute } = useAppNavigation();
  const { pageInset } = useBottomInsets();

  return (
    <Screen testID="about-screen">
      <TopBar title="About and privacy" onBack={goBack} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: pageInset }]}>
        <AppIdentity />
        <PrivacyStatement />
        <ListGroup>
          <ListRow
            label="Open-source licenses"
            icon={ScrollText}
            hasChevron
            onPress={() => pushRoute('/licenses')}
          />
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: PAGE_MARGIN },
});
