import { useScrollToTop } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import { type ComponentRef, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BackupGroup } from '@/components/backup/backup-group';
import { AutoplayStepper } from '@/components/settings/autoplay-stepper';
import { DefaultThemeCard } from '@/components/settings/default-theme-card';
import { ReminderGroup } from '@/components/settings/reminder-group';
import { SettingsLoadBanner } from '@/components/settings/settings-notices';
import { StorageGroup } from '@/components/settings/storage-group';
import { SpeechRateControl } from '@/components/speech/speech-rate-control';
import { VoiceRow } from '@/components/speech/voice-row';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenTitle } from '@/components/ui/screen-title';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBottomInsets } from '@/hooks/use-bottom-insets';
import { useMotion } from '@/hooks/use-motion';

const BANNER_SCROLL_MARGIN = 120;

export default function SettingsScreen() {
  const { pushRoute } = useAppNavigation();
  const { barInset } = useBottomInsets();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { isReduced } = useMotion();
  useScrollToTop(scrollViewRef);

  function scrollToBanner(y: number): void {
    scrollViewRef.current?.scrollTo({ y: y - BANNER_SCROLL_MARGIN, animated: !isReduced });
  }

  return (
    <Screen testID="settings-screen">
      <ScreenTitle title="Settings" />
      <ScrollView ref={scrollViewRef} contentContainerStyle={[styles.content, { paddingBottom: barInset }]}>
        <SettingsLoadBanner />
        <DefaultThemeCard onPress={() => pushRoute('/default-theme')} />
        <ListGroup title="Narration and slideshow">
          <VoiceRow />
          <ListRow
            label="Speed"
            icon={Gauge}
            trailing={<SpeechRateControl isInset />}
            style={styles.controlRow}
          />
          <ListRow label="Autoplay" icon={Timer} trailing={<AutoplayStepper />} style={styles.controlRow} />
        </ListGroup>
        <ReminderGroup />
        <BackupGroup onShowProblems={scrollToBanner} />
        <StorageGroup />
        <ListGroup footnote="No account, no analytics. Lessons stay on this phone.">
          <ListRow
            label="About and privacy"
            icon={ShieldCheck}
            hasChevron
            onPress={() => pushRoute('/about')}
          />
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18, paddingTop: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
  controlRow: { paddingEnd: 10 },
});
